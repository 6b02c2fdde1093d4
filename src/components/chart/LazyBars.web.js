/** @import { BarsProps } from './Bars' */
import { useQuery } from '@tanstack/react-query';

/**
 * Keeps the charts library out of the first load. React.lazy would remember a failed fetch for good.
 * @param {BarsProps} props
 */
export function LazyBars(props) {
  const { data: Bars } = useQuery({
    queryKey: ['charts-library'],
    queryFn: async () => (await import('./Bars')).Bars,
    staleTime: 'static',
    retry: true,
  });
  return Bars ? <Bars {...props} /> : null;
}

/** @import { ReactNode } from 'react' */
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useKeptData } from '../../data/queries/kept-data';

/**
 * Stands in for a screen until the data that its title and actions depend on has come.
 * @template Data
 * @param {object} props
 * @param {string} props.title
 * @param {{ data: Data | undefined, error: unknown, refetch: () => unknown }} props.query
 * @param {(data: Data) => ReactNode} props.children A whole Screen.
 */
export function WhenLoaded({ title, query, children }) {
  const data = useKeptData(query);
  if (data !== undefined) return children(data);
  return <LoadingScreen title={title} error={query.error} onRetry={query.refetch} />;
}

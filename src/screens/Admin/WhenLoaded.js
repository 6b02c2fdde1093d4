/** @import { ReactNode } from 'react' */
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/layout/States';
import { isFailure } from '../../data/http/failure';

/**
 * Stands in for a screen until the data that its title and actions depend on has come.
 * @template Data
 * @param {object} props
 * @param {string} props.title
 * @param {{ data: Data | undefined, error: unknown, refetch: () => unknown }} props.query
 * @param {(data: Data) => ReactNode} props.children A whole Screen.
 */
export function WhenLoaded({ title, query, children }) {
  const isGone = isFailure(query.error, 'not_found');
  if (query.data !== undefined && !isGone) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={{ data: undefined, error: query.error, refetch: query.refetch }}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

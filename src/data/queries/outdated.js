/** @import { Query, QueryKey } from '@tanstack/react-query' */
import { matchQuery } from '@tanstack/react-query';

/**
 * The queries under these keys, and those that also follow one of these resources, as Home's does.
 * A query names them with `meta.follows`, a function of its data.
 * @type {(queryKeys: QueryKey[]) => (query: Query) => boolean}
 */
export const dependsOn = (queryKeys) => (query) => {
  const follows = query.meta?.follows;
  /** @type {unknown[]} */
  const followed = typeof follows === 'function' ? follows(query.state.data) : [];
  return queryKeys.some(
    (queryKey) => matchQuery({ queryKey }, query) || followed.includes(queryKey[0]),
  );
};

/** @import { Query, QueryKey } from '@tanstack/react-query' */
import { matchQuery } from '@tanstack/react-query';

/**
 * The queries under these keys, and those whose `meta` says that they also follow one of these
 * resources, as Home's does.
 * @type {(queryKeys: QueryKey[]) => (query: Query) => boolean}
 */
export const dependsOn = (queryKeys) => (query) => {
  const follows = query.meta?.follows;
  return queryKeys.some(
    (queryKey) =>
      matchQuery({ queryKey }, query) || (Array.isArray(follows) && follows.includes(queryKey[0])),
  );
};

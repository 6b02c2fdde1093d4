/** @import { Colleague } from '../../../domain/accounts/account-schemas.js' */
import { useStoredQuery } from './queries';

/**
 * The council's active members with their open load. The server answers those who may assign
 * tasks, see the office's tasks, enter money or manage users, and signs anyone else out.
 * @param {{ enabled?: boolean }} [options]
 */
export function usePeople({ enabled } = {}) {
  /** @type {ReturnType<typeof useStoredQuery<{ items: Colleague[] }>>} */
  const { data, error, refetch } = useStoredQuery({
    queryKey: ['people'],
    path: '/people',
    enabled,
  });
  return { data: data?.items, error, refetch };
}

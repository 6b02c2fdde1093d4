/** @import { Colleague } from '../../../domain/accounts/account-schemas.js' */
import { useStoredQuery } from './queries';

export const peopleKey = ['people'];
// Here and not in users.js, since users and roles each outdate the other.
export const usersKey = ['users'];

/**
 * The council's active members with their open load. The server answers those who may assign
 * tasks, see the office's tasks, enter money or manage users, and signs anyone else out.
 * @param {{ enabled?: boolean }} [options]
 */
export function usePeople({ enabled } = {}) {
  /** @type {ReturnType<typeof useStoredQuery<{ items: Colleague[] }>>} */
  const { data, error, refetch } = useStoredQuery({
    queryKey: peopleKey,
    path: '/people',
    enabled,
  });
  return { data: data?.items, error, refetch };
}

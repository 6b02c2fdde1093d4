/** @import { Colleague } from '../../../domain/accounts/account-schemas.js' */
import { useStoredQuery } from './queries';
import { tasksKey } from './tasks';

/** Under the tasks' key, since whatever changes a task can change someone's load. */
export const peopleKey = [...tasksKey, 'people'];
// Here and not in users.js, since users and roles each outdate the other.
export const usersKey = ['users'];

/**
 * The council's active members with their open load. The server answers those who may assign
 * tasks, see the office's tasks, enter money or manage users, and signs anyone else out.
 * @param {{ enabled?: boolean, includeLeft?: true, includeErased?: true }} [options] These add
 *   the deactivated, and the deleted members who still hold open tasks.
 */
export function usePeople({ enabled, ...params } = {}) {
  /** @type {ReturnType<typeof useStoredQuery<{ items: Colleague[] }>>} */
  const { data, error, refetch } = useStoredQuery({
    queryKey: peopleKey,
    path: '/people',
    params,
    enabled,
  });
  return { data: data?.items, error, refetch };
}

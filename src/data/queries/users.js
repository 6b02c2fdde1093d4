/** @import { User, UserFilter, UserInput, UserPatch } from '../../../domain/accounts/admin-schemas.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Page } from './queries' */
import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '../../../domain/limits.js';
import { isFinished } from '../../../domain/tasks/task-filter.js';
import { compareTasks } from '../../../domain/tasks/task-order.js';
import { TASK_STATUSES } from '../../../domain/tasks/task-schemas.js';
import { isOver } from '../../../domain/tasks/task-steps.js';
import { fetchAllPages } from './all-pages';
import { api } from '../http/api';
import { auditKey } from './audit';
import { casesKey } from './cases';
import { peopleKey, usersKey } from './people';
import { usePagedQuery } from './queries';
import { rolesKey } from './roles';
import { tasksKey } from './tasks';
import { useWrite } from './write';

/** What shows a person's name, role or tasks. */
export const SHOWING_PEOPLE = [usersKey, peopleKey, rolesKey, tasksKey, casesKey, auditKey];

/** @type {(filter: UserFilter) => ReturnType<typeof usePagedQuery<User>>} */
export const useUsers = (params) => usePagedQuery({ queryKey: usersKey, path: '/users', params });

/** Everyone, deactivated people included, for a picker. */
export function useAllUsers() {
  return useQuery({
    queryKey: [...usersKey, 'all'],
    async queryFn({ signal }) {
      /** @type {{ items: User[] }} */
      const { items } = await fetchAllPages('/users', { signal });
      return items;
    },
  });
}

/** @param {string} id */
export function useUser(id) {
  return useQuery({
    queryKey: [...usersKey, 'one', id],
    /** @returns {Promise<User>} */
    queryFn: ({ signal }) => api.get(`/users/${id}`, { signal }),
  });
}

export function useCreateUser() {
  return useWrite(
    /** @type {(input: UserInput, options: { key: string }) => Promise<User>} */
    (input, options) => api.post('/users', input, options),
    { invalidates: SHOWING_PEOPLE },
  );
}

/** @param {string} id */
export function useChangeUser(id) {
  return useWrite(
    /** @type {(patch: UserPatch, options: { key: string }) => Promise<User>} */
    (patch, options) => api.patch(`/users/${id}`, patch, options),
    { invalidates: SHOWING_PEOPLE },
  );
}

/** @param {string} id */
export function useInviteAgain(id) {
  return useWrite(
    /** @type {(input: void, options: { key: string }) => Promise<User>} */
    (_, options) => api.post(`/users/${id}/invitation`, {}, options),
    { invalidates: [usersKey, auditKey] },
  );
}

/**
 * A person's unfinished tasks, which unlike the open ones include those on closed cases.
 * @param {string} assigneeId @param {boolean} enabled
 */
export function useTasksToHandOver(assigneeId, enabled) {
  const params = { scope: 'office', assigneeId, limit: LIMITS.pageSize };
  return useQuery({
    queryKey: [...tasksKey, 'to-hand-over', assigneeId],
    async queryFn({ signal }) {
      /** @type {Page<Task>[]} */
      const pages = await Promise.all(
        TASK_STATUSES.filter((status) => !isFinished(status)).map((status) =>
          api.get('/tasks', { params: { ...params, status }, signal }),
        ),
      );
      const tasks = pages.flatMap(({ items }) => items).filter((task) => !isOver(task));
      return { tasks: tasks.sort(compareTasks), hasMore: pages.some(({ next }) => next) };
    },
    enabled,
    staleTime: 0,
  });
}

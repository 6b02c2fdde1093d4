/** @import { Role, RolePatch } from '../../../domain/accounts/admin-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import { reportAs } from '../../device/report-error.js';
import { api } from '../http/api';
import { refreshUser } from '../session/session';
import { auditKey } from './audit';
import { peopleKey, usersKey } from './people';
import { useWrite } from './write';

export const rolesKey = ['roles'];

const invalidates = [rolesKey, usersKey, peopleKey, auditKey];

/** @param {string} [councilId] Another council in which the person manages users. */
export function useRoles(councilId) {
  return useQuery({
    queryKey: [...rolesKey, { councilId }],
    /** @returns {Promise<Role[]>} */
    queryFn: async ({ signal }) =>
      (await api.get('/roles', { params: { councilId }, signal })).items,
  });
}

/** @param {string} id */
export function useRole(id) {
  return useQuery({
    queryKey: [...rolesKey, 'one', id],
    /** @returns {Promise<Role>} */
    queryFn: ({ signal }) => api.get(`/roles/${id}`, { signal }),
  });
}

/** @param {string} [id] Left out for a new role. */
export function useSaveRole(id) {
  return useWrite(
    /** @type {(input: RolePatch, options: { key: string }) => Promise<Role>} */
    (input, options) =>
      id ? api.patch(`/roles/${id}`, input, options) : api.post('/roles', input, options),
    // It may be the person's own role.
    { invalidates, onSuccess: () => refreshUser().catch(reportAs('account.refresh')) },
  );
}

/** @param {string} id */
export function useDeleteRole(id) {
  return useWrite((_, options) => api.delete(`/roles/${id}`, options), { invalidates });
}

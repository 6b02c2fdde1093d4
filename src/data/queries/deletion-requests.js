/** @import { DeletionAnswer, DeletionRequest, DeletionStatus } from '../../../domain/accounts/privacy-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import { api } from '../http/api';
import { auditKey } from './audit';
import { financeKey } from './finance';
import { notificationsKey } from './notifications';
import { usePagedQuery } from './queries';
import { SHOWING_PEOPLE } from './users';
import { useWrite } from './write';

export const deletionRequestsKey = ['deletion-requests'];

/** @type {(options: { status?: DeletionStatus, enabled?: boolean }) => ReturnType<typeof usePagedQuery<DeletionRequest>>} */
export const useDeletionRequests = ({ status, enabled }) =>
  usePagedQuery({
    queryKey: deletionRequestsKey,
    path: '/deletion-requests',
    params: { status },
    enabled,
  });

/** @param {string} id */
export function useDeletionRequest(id) {
  return useQuery({
    queryKey: [...deletionRequestsKey, 'one', id],
    /** @returns {Promise<DeletionRequest>} */
    queryFn: ({ signal }) => api.get(`/deletion-requests/${id}`, { signal }),
  });
}

/** The person's latest request, or null. */
export function useOwnDeletionRequest() {
  return useQuery({
    queryKey: [...deletionRequestsKey, 'own'],
    /** @returns {Promise<DeletionRequest | null>} */
    queryFn: async ({ signal }) =>
      (await api.get('/me/deletion-requests', { params: { limit: 1 }, signal })).items[0] ?? null,
    staleTime: 0,
  });
}

/** @param {string} [userId] A deactivated person, on whose behalf it is recorded. */
export function useRequestDeletion(userId) {
  const path = userId ? `/users/${userId}/deletion-request` : '/deletion-requests';
  return useWrite(
    /** @type {(input: void, options: { key: string }) => Promise<DeletionRequest>} */
    (_, options) => api.post(path, {}, options),
    { invalidates: [deletionRequestsKey, auditKey] },
  );
}

/** @param {string} id */
export function useAnswerDeletion(id) {
  return useWrite(
    /** @type {(answer: DeletionAnswer, options: { key: string }) => Promise<DeletionRequest>} */
    (answer, options) => api.patch(`/deletion-requests/${id}`, answer, options),
    { invalidates: [deletionRequestsKey, financeKey, notificationsKey, ...SHOWING_PEOPLE] },
  );
}

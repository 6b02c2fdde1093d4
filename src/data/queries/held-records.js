/** @import { HeldRecord, HeldStatus } from '../../../domain/held/held-schemas.js' */
import { reviewsHeldRecords } from '../../../domain/held/held-schemas.js';
import { api } from '../http/api';
import { useActor } from '../session/actor';
import { ATTACHMENT_QUERIES } from './attachments';
import { auditKey } from './audit';
import { usePagedQuery } from './queries';
import { tasksKey } from './tasks';
import { useWrite } from './write';

export const heldKey = ['held'];

/** @type {(status: HeldStatus) => ReturnType<typeof usePagedQuery<HeldRecord>>} */
export const useHeldRecords = (status) =>
  usePagedQuery({
    queryKey: heldKey,
    path: '/held-records',
    params: { status },
    enabled: reviewsHeldRecords(useActor()),
  });

/**
 * @param {HeldRecord} record
 * @param {'file' | 'dismiss'} action
 */
export function useSettleHeld({ id, entries }, action) {
  return useWrite(
    /** @type {(input: { taskId: string } | { reason: string }, options: { key: string }) => Promise<HeldRecord>} */
    (input, options) =>
      api.post(`/held-records/${id}/${action}`, { ...input, entryCount: entries.length }, options),
    { invalidates: [heldKey, tasksKey, auditKey, ...ATTACHMENT_QUERIES] },
  );
}

/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { insertRows, newId } from '../db/rows.js';

/** @typedef {Pick<Tables['case_events'], 'caseId' | 'kind'> & Partial<Tables['case_events']>} CaseEvent */

/** @type {(work: Work, events: CaseEvent[]) => Promise<void>} */
export const recordCaseEvents = ({ db, actor, now }, events) =>
  insertRows(
    db,
    'case_events',
    events.map((event) => ({ id: newId(), userId: actor.id, at: now, ...event })),
  );

/**
 * A case is in progress from the start of its first task. Its version stays, since no form edits this.
 * @type {(work: Work, caseId: string) => Promise<void>}
 */
export async function markCaseStarted(work, caseId) {
  const status = 'in_progress';
  await work.db
    .updateTable('cases')
    .set({ status, updatedAt: work.now })
    .where('id', '=', caseId)
    .execute();
  await recordCaseEvents(work, [{ caseId, kind: 'status', fromStatus: 'open', toStatus: status }]);
}

/** @type {(work: Work, caseId: string, reason: string) => Promise<void>} */
export async function markPositionCorrected(work, caseId, reason) {
  await work.db
    .updateTable('cases')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', caseId)
    .execute();
  const changes = JSON.stringify([{ field: 'position' }]);
  await recordCaseEvents(work, [{ caseId, kind: 'edited', changes, note: reason }]);
}

/** @import { CaseHistoryEntry, FieldChange } from '../../domain/cases/case-detail.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import groupBy from 'lodash/groupBy.js';
import { isRestrictedField } from '../../domain/cases/case-fields.js';
import { canReadWorkOf } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { insertRows, newId } from '../db/rows.js';
import { raisedVersion } from '../restore/epoch.js';

/** @typedef {Pick<Tables['case_events'], 'caseId' | 'kind'> & Partial<Tables['case_events']>} CaseEvent */
/** @typedef {{ field: FieldChange['field'], from?: string | null, to?: string | null }} StoredChange */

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
    .set({ version: raisedVersion(work.context) })
    .where('id', '=', caseId)
    .execute();
  const changes = JSON.stringify([{ field: 'position' }]);
  await recordCaseEvents(work, [{ caseId, kind: 'edited', changes, note: reason }]);
}

/** @type {(change: StoredChange, actor: Member) => FieldChange} */
const presentChange = ({ field, from = null, to = null }, actor) =>
  isRestrictedField(actor, field)
    ? { field, from: null, to: null, restricted: true }
    : { field, from, to, restricted: false };

/**
 * Who changed what on each of these cases, newest first. The caller has checked that they are visible.
 * @type {(db: Db, actor: Member, caseIds: string[]) => Promise<Record<string, CaseHistoryEntry[]>>}
 */
export async function readHistories(db, actor, caseIds) {
  const rows = await db
    .selectFrom('case_events as e')
    .leftJoin('memberships as m', (join) =>
      join.on('m.councilId', '=', actor.councilId).onRef('m.userId', '=', 'e.userId'),
    )
    .selectAll('e')
    .select('m.fullName')
    .where('e.caseId', 'in', caseIds)
    .orderBy('e.at', 'desc')
    .orderBy('e.id', 'desc')
    .execute();
  const entries = rows.map((row) => {
    const readable = canReadWorkOf(actor, row.userId);
    /** @type {StoredChange[]} */
    const changes = JSON.parse(row.changes ?? '[]');
    return {
      ...row,
      user: { id: row.userId, fullName: row.fullName },
      at: toIso(row.at),
      changes: changes.map((change) => presentChange(change, actor)),
      note: readable ? row.note : null,
      restricted: !readable && row.note !== null,
    };
  });
  return groupBy(entries, 'caseId');
}

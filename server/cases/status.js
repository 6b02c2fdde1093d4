/** @import { CaseStatus } from '../../domain/cases/case-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { isCaseActive, statusRefusal } from '../../domain/cases/case-rules.js';
import { isFinished, rankOf } from '../../domain/tasks/task-filter.js';
import { toIso } from '../../domain/time.js';
import { audit } from '../audit/record.js';
import { refuse } from '../http/refusal.js';
import { announceTasksOfCase } from '../notifications/announce.js';
import { recordCaseEvents } from './history.js';

/**
 * A reopened case takes up the active status that it last had.
 * @type {(work: Work, caseId: string) => Promise<CaseStatus>}
 */
async function lastActiveStatus({ db }, caseId) {
  const started = await db
    .selectFrom('case_events')
    .select('id')
    .where('caseId', '=', caseId)
    .where('fromStatus', '=', 'in_progress')
    .executeTakeFirst();
  return started ? 'in_progress' : 'open';
}

/**
 * Closes, archives or reopens a locked case. Its unfinished tasks keep their status and version,
 * and leave or rejoin the open lists. Withdrawn ones stay out of them either way.
 * @type {(work: Work, record: Tables['cases'], change: { status: CaseStatus, reason?: string | null }) => Promise<void>}
 */
export async function changeCaseStatus(work, { id, reference, status: fromStatus }, change) {
  const { db, now } = work;
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'status', 'dueAt', 'assigneeId'])
    .where('caseId', '=', id)
    .where('withdrawn', '=', 0)
    .execute();
  const unfinished = tasks.filter((task) => !isFinished(task.status));
  const refusal = statusRefusal({ status: fromStatus, unfinishedTasks: unfinished.length }, change);
  if (refusal) throw refuse(refusal, refusal === 'closing_needs_a_reason' ? 'reason' : 'status');

  const reopens = isCaseActive(change.status);
  const status = reopens ? await lastActiveStatus(work, id) : change.status;
  await db.updateTable('cases').set({ status }).where('id', '=', id).execute();
  for (const task of unfinished) {
    const rank = rankOf({
      ...task,
      withdrawn: false,
      caseStatus: status,
      dueAt: toIso(task.dueAt),
    });
    await db.updateTable('tasks').set({ rank, updatedAt: now }).where('id', '=', task.id).execute();
  }
  if (reopens !== isCaseActive(fromStatus)) {
    await announceTasksOfCase(work, reopens ? 'case_reopened' : 'case_closed', unfinished);
  }
  const note = change.reason || undefined;
  await recordCaseEvents(work, [
    { caseId: id, kind: 'status', fromStatus, toStatus: status, note },
  ]);
  const action = reopens ? 'case.reopened' : `case.${status}`;
  await audit(work, action, { targetId: id, details: { reference }, note });
}

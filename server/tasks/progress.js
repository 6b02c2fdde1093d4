/** @import { Progress, VisitOutcome } from '../../domain/tasks/progress.js' */
/** @import { Work } from '../http/write.js' */
import { isHandedOver, lastVisitTime, withVisit } from '../../domain/tasks/progress.js';
import { MINUTE, toIso } from '../../domain/time.js';

/** @typedef {{ userId: string, outcome: VisitOutcome, at: number }} Visit */

export const NO_VISITS = { attempts: 0, lastOutcome: null, lastVisitAt: 0 };

/** @type {(row: { attempts: number, lastOutcome: VisitOutcome | null, lastVisitAt: number }) => Progress} */
export const progressOf = ({ attempts, lastOutcome, lastVisitAt }) => ({
  attempts,
  lastOutcome,
  lastVisitAt: lastVisitAt === 0 ? null : toIso(lastVisitAt),
});

/** @type {(work: Work, table: 'tasks' | 'cases', id: string, visit: Visit) => Promise<unknown>} */
async function addAttempt({ db }, table, id, { outcome, at }) {
  const row = db
    .selectFrom(table)
    .select(['attempts', 'lastOutcome', 'lastVisitAt'])
    .where('id', '=', id);
  const next = withVisit(progressOf(await row.executeTakeFirstOrThrow()), {
    outcome,
    at: toIso(at),
  });
  const served = table === 'cases' && isHandedOver(outcome) && { served: /** @type {const} */ (1) };
  return db
    .updateTable(table)
    .set({ ...next, lastVisitAt: lastVisitTime(next), ...served })
    .where('id', '=', id)
    .execute();
}

/**
 * Counts a new visit for its task and its locked case. One call at a door can be saved on several
 * of a case's tasks, and is one attempt for the case.
 * @type {(work: Work, task: { id: string, caseId: string }, visit: Visit) => Promise<void>}
 */
export async function countVisit(work, task, visit) {
  await addAttempt(work, 'tasks', task.id, visit);
  const sameCall = await work.db
    .selectFrom('tasks as t')
    .innerJoin('visits as v', 'v.taskId', 't.id')
    .select('v.id')
    .where('t.caseId', '=', task.caseId)
    .where('t.id', '<>', task.id)
    .where('v.userId', '=', visit.userId)
    .where('v.outcome', '=', visit.outcome)
    .where((eb) => eb.between('v.at', visit.at - MINUTE, visit.at + MINUTE))
    .executeTakeFirst();
  if (!sameCall) await addAttempt(work, 'cases', task.caseId, visit);
}

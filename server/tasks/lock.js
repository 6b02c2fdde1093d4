/** @import { Work } from '../http/write.js' */
/** @import { StoredTaskDetail } from './read.js' */
import { lockCasesAmong } from '../cases/access.js';
import { found } from '../http/refusal.js';
import { readTaskUnchecked } from './read.js';

/**
 * Holds the tasks' cases until the commit. Read the tasks afterwards, in a statement of their own.
 * @type {(work: Work, ids: string[]) => Promise<unknown>}
 */
export function lockTasks(work, ids) {
  const caseIds = work.db.selectFrom('tasks').select('caseId').where('id', 'in', ids);
  return lockCasesAmong(work, work.actor.councilId, caseIds);
}

/**
 * Locks and reads any task of the council: the caller decides what this person may do with it.
 * @type {(work: Work, id: string) => Promise<StoredTaskDetail>}
 */
export async function holdTask(work, id) {
  await lockTasks(work, [id]);
  return found(await readTaskUnchecked(work.db, work.actor, id));
}

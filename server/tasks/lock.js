/** @import { Work } from '../http/write.js' */
/** @import { StoredTask, StoredTaskDetail } from './read.js' */
import { lockCasesAmong } from '../cases/access.js';
import { found, notFound } from '../http/refusal.js';
import { readTaskUnchecked, readVisibleTasks } from './read.js';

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
export async function lockTaskUnchecked(work, id) {
  await lockTasks(work, [id]);
  return found(await readTaskUnchecked(work.db, work.actor, id));
}

/**
 * Locks and reads tasks that a manager is about to change, all or none.
 * @type {(work: Work, ids: string[]) => Promise<StoredTask[]>}
 */
export async function lockVisibleTasks(work, ids) {
  await lockTasks(work, ids);
  const tasks = await readVisibleTasks(work.db, work.actor, 't.id', ids);
  if (tasks.length < new Set(ids).size) throw notFound();
  return tasks;
}

/** @import { Work } from '../http/write.js' */
/** @import { StoredTaskDetail } from './read.js' */
import { inCouncil } from '../db/in-council.js';
import { found } from '../http/refusal.js';
import { readTaskUnchecked } from './read.js';

/**
 * Holds the tasks' cases until the commit. Read the tasks afterwards, in a statement of their own.
 * @type {(work: Work, ids: string[]) => Promise<unknown>}
 */
export function lockTasks({ context, db, actor }, ids) {
  const cases = db
    .selectFrom('cases')
    .select('id')
    .where(inCouncil('councilId', actor.councilId))
    .where('id', 'in', db.selectFrom('tasks').select('caseId').where('id', 'in', ids))
    .orderBy('id');
  return context.database.forUpdate(cases).execute();
}

/**
 * Locks and reads any task of the council: the caller decides what this person may do with it.
 * @type {(work: Work, id: string) => Promise<StoredTaskDetail>}
 */
export async function holdTask(work, id) {
  await lockTasks(work, [id]);
  return found(await readTaskUnchecked(work.db, work.actor, id));
}

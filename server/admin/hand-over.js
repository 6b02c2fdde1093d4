/** @import { Work } from '../http/write.js' */
import chunk from 'lodash/chunk.js';
import { canHandOver } from '../../domain/accounts/admin-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { FINISHED_STATUSES } from '../../domain/tasks/task-filter.js';
import { isOver } from '../../domain/tasks/task-steps.js';
import { lockCasesAmong } from '../cases/access.js';
import { refuse } from '../http/refusal.js';
import { reassignTasks } from '../tasks/assign.js';
import { readUsers } from './read-users.js';
import { refuseChange } from './refuse.js';

/**
 * Gives a colleague all of a person's unfinished tasks, on closed cases too, and answers how many
 * there were. The caller holds both memberships, so no task is being given to the person meanwhile.
 * @type {(work: Work, fromId: string, toId: string | undefined) => Promise<number>}
 */
export async function handOverTasks(work, fromId, toId) {
  const { db, actor } = work;
  if (!toId) return 0;
  if (!canHandOver(actor)) throw refuse('not_allowed', 'handOverTo');
  const [successor] = await readUsers(db, actor.councilId, toId);
  if (!successor?.active || toId === fromId) throw refuseChange('hand_over_unknown', 'handOverTo');

  const unfinished = db
    .selectFrom('tasks as t')
    .where('t.assigneeId', '=', fromId)
    .where('t.councilId', '=', actor.councilId)
    .where('t.status', 'not in', FINISHED_STATUSES);
  // All the cases at once, in order, and only then the versions: the person may still be at work.
  await lockCasesAmong(work, actor.councilId, unfinished.select('t.caseId'));
  const rows = await unfinished
    .innerJoin('cases as c', 'c.id', 't.caseId')
    .select(['t.id', 't.version', 't.status', 'c.status as caseStatus'])
    .execute();

  const tasks = rows.filter((task) => !isOver(task));
  for (const some of chunk(tasks, LIMITS.bulk)) await reassignTasks(work, some, toId);
  return tasks.length;
}

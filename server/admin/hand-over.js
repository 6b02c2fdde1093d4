/** @import { Work } from '../http/write.js' */
import chunk from 'lodash/chunk.js';
import { canHandOver } from '../../domain/accounts/admin-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { refuse } from '../http/refusal.js';
import { reassignTasks } from '../tasks/assign.js';
import { readUsers } from './read-users.js';
import { refuseChange } from './refuse.js';

/**
 * Gives all of a person's open tasks to a colleague, and answers how many there were.
 * @type {(work: Work, fromId: string, toId: string | undefined) => Promise<number>}
 */
export async function handOverTasks(work, fromId, toId) {
  const { context, db, actor } = work;
  if (!toId) return 0;
  if (!canHandOver(actor)) throw refuse('not_allowed', 'handOverTo');
  const [successor] = await readUsers(db, actor.councilId, toId);
  if (!successor?.active || toId === fromId) throw refuseChange('hand_over_unknown', 'handOverTo');

  // Waits for any task that is being given to them at this moment.
  const leaver = db
    .selectFrom('memberships')
    .select('userId')
    .where('councilId', '=', actor.councilId)
    .where('userId', '=', fromId);
  await context.database.forUpdate(leaver).execute();
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'version'])
    .where('assigneeId', '=', fromId)
    .where('councilId', '=', actor.councilId)
    .where('rank', '<=', LAST_OPEN_RANK)
    .execute();
  for (const some of chunk(tasks, LIMITS.bulk)) await reassignTasks(work, some, toId);
  return tasks.length;
}

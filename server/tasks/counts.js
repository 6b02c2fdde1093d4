/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { TaskCounts } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
import { dueRanks } from '../../domain/tasks/task-filter.js';
import { tasksInScope } from './matching.js';

/** @type {(context: Context, actor: Member, scope: TaskFilter['scope']) => Promise<TaskCounts>} */
export async function countTasks(context, actor, scope) {
  const { db } = context.database;
  const now = context.now();
  const inScope = tasksInScope(db, actor, scope).select(({ fn }) => fn.countAll().as('count'));
  const counts = /** @type {const} */ (['open', 'overdue', 'today']).map((due) => {
    const [first, last] = dueRanks(due, now, actor.timeZone);
    return inScope.where('rank', '>=', first).where('rank', '<=', last).as(due);
  });
  const { open, overdue, today } = await db.selectNoFrom(counts).executeTakeFirstOrThrow();
  return { open: Number(open), overdue: Number(overdue), today: Number(today) };
}

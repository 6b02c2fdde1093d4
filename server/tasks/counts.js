/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { TaskCounts } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { dueRanks, LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { DAY } from '../../domain/time.js';
import { holderIn } from './list.js';

/**
 * @typedef {{ councilId: string, holderId?: string, now: number, endOfToday: number,
 *   day: number, dayStart: number }} Values `day` is the row of `open_tasks_by_day` that holds now.
 */

/** @param {Db} db @param {Values} values */
function selectCounts(db, { councilId, holderId, now, endOfToday, day, dayStart }) {
  const tasks = db
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('councilId', '=', councilId);
  const days = db
    .selectFrom('open_tasks_by_day')
    .select(sql`coalesce(sum(count), 0)`.as('count'))
    .where('councilId', '=', councilId);
  const inScope = holderId ? tasks.where('assigneeId', '=', holderId) : tasks;
  const late = inScope.where('rank', '<', now);
  // An office has too many to count one by one, so it adds up whole days.
  const open = holderId ? inScope.where('rank', '<=', LAST_OPEN_RANK) : days;
  const overdue = holderId
    ? sql`${late}`
    : sql`${days.where('day', '<', day)} + ${late.where('rank', '>=', dayStart)}`;
  const today = inScope.where('rank', '>=', now).where('rank', '<=', endOfToday);
  return db.selectNoFrom([open.as('open'), overdue.as('overdue'), today.as('today')]).execute();
}

/** @type {(context: Context, actor: Member, scope: TaskFilter['scope']) => Promise<TaskCounts>} */
export async function countTasks(context, actor, scope) {
  const [now, endOfToday] = dueRanks('today', context.now(), actor.timeZone);
  const day = Math.floor(now / DAY);
  const [{ open, overdue, today }] = await selectCounts(context.database.db, {
    councilId: actor.councilId,
    holderId: holderIn(actor, scope),
    now,
    endOfToday,
    day,
    dayStart: day * DAY,
  });
  return { open: Number(open), overdue: Number(overdue), today: Number(today) };
}

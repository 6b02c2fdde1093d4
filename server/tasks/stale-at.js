/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
import { dueRanks } from '../../domain/tasks/task-filter.js';
import { toIso } from '../../domain/time.js';
import { tasksInScope } from './matching.js';

/**
 * When time alone will next change a scope's counts or due filters: just after its next due time,
 * or else at the council's midnight. An app that knows it has no need to poll.
 * @type {(context: Context, actor: Member, scope: TaskFilter['scope']) => Promise<string>}
 */
export async function readStaleAt({ database, now }, actor, scope) {
  const [start, endOfToday] = dueRanks('today', now(), actor.timeZone);
  const next = await tasksInScope(database.db, actor, scope)
    .select('rank')
    .where('rank', '>=', start)
    .where('rank', '<=', endOfToday)
    .orderBy('rank')
    .limit(1)
    .executeTakeFirst();
  return toIso((next?.rank ?? endOfToday) + 1);
}

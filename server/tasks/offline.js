/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../domain/limits.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { dateAt, endOfDay, startOfDay } from '../../domain/time.js';
import { holderIn } from './matching.js';

/**
 * The tasks that a phone keeps, by priority: the person's own for today, their other open ones,
 * then the head of their list.
 * @type {(db: Db, actor: Member, now: number, scope?: TaskFilter['scope'], most?: number) => Promise<{ id: string, caseId: string }[]>}
 */
export async function tasksToCache(db, actor, now, scope = 'office', most = LIMITS.copiedItems) {
  const head = db
    .selectFrom('tasks')
    .select(['id', 'caseId'])
    .where('councilId', '=', actor.councilId)
    .orderBy('rank')
    .orderBy('id')
    .limit(most);
  const own = head.where('assigneeId', '=', actor.id);
  const today = dateAt(now, actor.timeZone);
  const ownToday = own
    .where('rank', '>=', startOfDay(today, actor.timeZone))
    .where('rank', '<=', endOfDay(today, actor.timeZone));
  const others = holderIn(actor, scope) ? [own] : [own.where('rank', '<=', LAST_OPEN_RANK), head];
  const lists = await Promise.all([ownToday, ...others].map((query) => query.execute()));
  return uniqBy(lists.flat(), 'id').slice(0, most);
}

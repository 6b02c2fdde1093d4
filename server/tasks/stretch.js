/** @import { SelectQueryBuilder } from 'kysely' */
/** @import { TaskFilter } from '../../domain/task-inputs.js' */
/** @import { Tables } from '../db/tables.js' */
import { rowCount } from '../db/prepare.js';

/**
 * A part of the task list, between two ranks.
 * @typedef {Pick<TaskFilter, 'status' | 'type' | 'assigneeId'> & { councilId: string,
 *   holderId?: string, afterRank: number, afterId: string, lastRank: number, limit: number }} Stretch
 */

/**
 * Keeps a query of tasks (`t`) to one stretch, in the list's order.
 * @template Row
 * @param {SelectQueryBuilder<{ t: Tables['tasks'] }, 't', Row>} tasks
 * @param {Stretch} values
 */
export function inStretch(tasks, values) {
  let query = tasks
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('t.rank', 't.id'), '>', tuple(values.afterRank, values.afterId)),
    )
    .where('t.rank', '<=', values.lastRank);
  if (values.holderId) query = query.where('t.assigneeId', '=', values.holderId);
  if (values.assigneeId) query = query.where('t.assigneeId', '=', values.assigneeId);
  if (values.status) query = query.where('t.status', '=', values.status);
  if (values.type) query = query.where('t.type', '=', values.type);
  return query.orderBy('t.rank').orderBy('t.id').limit(rowCount(values.limit));
}

/** @import { SelectQueryBuilder } from 'kysely' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Tables } from '../db/tables.js' */
import { throughIndex } from '../db/through-index.js';

/**
 * A part of the task list, between two ranks. `ofFinished` says that the status is a finished one.
 * @typedef {Pick<TaskFilter, 'status' | 'type' | 'assigneeId'> & { councilId: string,
 *   holderId?: string, afterRank: number, afterId: string, lastRank: number, limit: number,
 *   ofFinished: boolean, onSqlite: boolean }} Stretch
 */

/**
 * Most tasks are finished, so a type narrows the list more than such a status does.
 * @param {Stretch} values
 */
function indexFor({ holderId, assigneeId, status, type, ofFinished }) {
  if (holderId || assigneeId) return status ? 'tasks_by_assignee_status' : 'tasks_by_assignee';
  if (type && (ofFinished || !status)) return 'tasks_by_type';
  return status ? 'tasks_by_status' : 'tasks_by_council';
}

/** @param {Stretch} values */
export const tasksInOrder = (values) => throughIndex(values.onSqlite, 'tasks', indexFor(values));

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
  return query.orderBy('t.rank').orderBy('t.id').limit(values.limit);
}

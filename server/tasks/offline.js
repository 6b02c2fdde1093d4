/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import uniqBy from 'lodash/uniqBy.js';
import { id as idField } from '../../domain/fields.js';
import { LIMITS } from '../../domain/limits.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { readCursor, toPage } from '../http/paging.js';
import { holderIn } from './list.js';

/**
 * The tasks that a phone keeps, by priority: the person's own open ones, then the head of their list.
 * @type {(db: Db, actor: Member, scope?: TaskFilter['scope'], most?: number) => Promise<{ id: string, caseId: string }[]>}
 */
export async function tasksToCache(db, actor, scope = 'office', most = LIMITS.cachedRecords) {
  const head = db
    .selectFrom('tasks')
    .select(['id', 'caseId'])
    .where('councilId', '=', actor.councilId)
    .orderBy('rank')
    .orderBy('id')
    .limit(most);
  const own = head.where('assigneeId', '=', actor.id);
  if (holderIn(actor, scope)) return own.execute();
  const ownOpen = await own.where('rank', '<=', LAST_OPEN_RANK).execute();
  return uniqBy([...ownOpen, ...(await head.execute())], 'id').slice(0, most);
}

/**
 * Pages by id, so that a record which changes between two pages is neither missed nor repeated.
 * @param {string[]} ids
 * @param {{ cursor?: string, limit: number }} page
 */
export function pageOfIds(ids, { cursor, limit }) {
  const after = readCursor(cursor, idField) ?? '';
  return toPage(ids.filter((id) => id > after).sort(), limit, (id) => id);
}

/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { StoredTask } from './read.js' */
/** @import { Stretch } from './stretch.js' */
import { NIL } from 'uuid';
import * as z from 'zod';
import { id as idField } from '../../domain/fields.js';
import { can } from '../../domain/permissions.js';
import {
  compareTasks,
  isFinished,
  rankOf,
  rankRanges,
  taskMatcher,
} from '../../domain/tasks/task-filter.js';
import { planSearch } from '../cases/plan-search.js';
import { readCursor, toPage } from '../http/paging.js';
import { presentTask, readVisibleTasks, selectTasks } from './read.js';
import { searchStretch } from './search.js';
import { inStretch, tasksInOrder } from './stretch.js';

const position = z.tuple([z.int(), idField]);

/**
 * Whose tasks a scope covers: everyone's only for those who may see them.
 * @type {(actor: Member, scope: TaskFilter['scope']) => string | undefined}
 */
export const holderIn = (actor, scope) =>
  scope === 'office' && can(actor, 'task.view_all') ? undefined : actor.id;

/** @param {Db} db @param {Stretch} values */
const readStretch = (db, values) =>
  inStretch(selectTasks(db, values.councilId, tasksInOrder(values)), values).execute();

/**
 * @typedef {TaskFilter & { limit: number, after?: z.infer<typeof position> }} Query
 * @typedef {(context: Context, actor: Member, query: Query) => Promise<StoredTask[]>} Finder
 */

/** @type {Finder} */
async function walkList({ database, now }, actor, query) {
  const { status, type, assigneeId, limit, after } = query;
  const { search } = await planSearch(database, actor, query, {
    hasText: !status && !type,
    needsTasks: true,
  });
  const ofFinished = status !== undefined && isFinished(status);
  const scope = { councilId: actor.councilId, holderId: holderIn(actor, query.scope) };
  const read = search.words.length > 0 ? searchStretch : readStretch;
  /** @type {StoredTask[]} */
  const tasks = [];
  for (const [firstRank, lastRank] of rankRanges(query, now(), actor.timeZone)) {
    if (tasks.length > limit) break;
    const [afterRank, afterId] = after && after[0] >= firstRank ? after : [firstRank, NIL];
    const stretch = { afterRank, afterId, lastRank, limit: limit + 1 - tasks.length };
    const values = { ...scope, ...search, status, ofFinished, type, assigneeId, ...stretch };
    for (const row of await read(database.db, values)) tasks.push(presentTask(row, actor));
  }
  return tasks;
}

/**
 * A case has few tasks, and a planner that is asked for them in order walks the council's instead.
 * @type {(caseId: string) => Finder}
 */
const siftCase =
  (caseId) =>
  async ({ database, now }, actor, query) => {
    const [afterRank, afterId] = query.after ?? [0, NIL];
    return (await readVisibleTasks(database.db, actor, 't.caseId', [caseId]))
      .filter(taskMatcher(query, { userId: actor.id, now: now(), zone: actor.timeZone }))
      .filter(
        (task) => rankOf(task) > afterRank || (rankOf(task) === afterRank && task.id > afterId),
      )
      .sort(compareTasks);
  };

/** @param {Context} context @param {Member} actor @param {TaskFilter & { cursor?: string, limit: number }} filter */
export async function listTasks(context, actor, filter) {
  const find = filter.caseId ? siftCase(filter.caseId) : walkList;
  const tasks = await find(context, actor, {
    ...filter,
    after: readCursor(filter.cursor, position),
  });
  return toPage(tasks, filter.limit, (task) => [rankOf(task), task.id]);
}

/** @import { RawBuilder } from 'kysely' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { StoredTask } from './read.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import * as z from 'zod';
import { id as idField } from '../../domain/fields.js';
import { can } from '../../domain/permissions.js';
import { isFinished, rankOf, rankRanges } from '../../domain/tasks/task-filter.js';
import { searchWords } from '../../domain/text.js';
import { holdsWords } from '../cases/search.js';
import { readCursor, toPage } from '../http/paging.js';
import { presentTask, selectTasks } from './read.js';

const position = z.tuple([z.int(), idField]);

/**
 * Up to this many cases, it is quicker to fetch their tasks and sort them. With more, the list is
 * read in its own order until the page is full.
 */
export const FEW_CASES = 2000;

/** How many tasks have their cases looked up one by one, before all the cases are gathered. */
export const FIRST_TASKS = 2000;

/**
 * Whose tasks a scope covers: everyone's only for those who may see them.
 * @type {(actor: Member, scope: TaskFilter['scope']) => string | undefined}
 */
export const holderIn = (actor, scope) =>
  scope === 'office' && can(actor, 'task.view_all') ? undefined : actor.id;

/** @param {Db} db @param {Member} actor @param {TaskFilter['scope']} scope */
export function tasksInScope(db, actor, scope) {
  const holderId = holderIn(actor, scope);
  const inCouncil = db.selectFrom('tasks').where('councilId', '=', actor.councilId);
  return holderId ? inCouncil.where('assigneeId', '=', holderId) : inCouncil;
}

/** @typedef {Awaited<ReturnType<typeof findCases>>} FoundCases */

/**
 * The cases that the filter's words and case leave: their ids if they are few, or else a query.
 * @param {Db} db @param {Member} actor @param {TaskFilter} filter
 */
async function findCases(db, actor, { q, caseId }) {
  const words = searchWords(q);
  if (words.length === 0) return { few: caseId ? [caseId] : undefined };
  const inCouncil = db
    .selectFrom('cases as c')
    .select('c.id')
    .where('c.councilId', '=', actor.councilId);
  const cases = (caseId ? inCouncil.where('c.id', '=', caseId) : inCouncil).where(
    holdsWords(actor, words),
  );
  const first = await cases.limit(FEW_CASES + 1).execute();
  return first.length > FEW_CASES ? { many: cases } : { few: first.map(({ id }) => id) };
}

/**
 * Materialized, or the database would read the council's tasks in order and look for these.
 * @type {(condition: RawBuilder<unknown>) => RawBuilder<Tables['tasks']>}
 */
const fewTasks = (condition) =>
  sql`(with found as materialized (select * from tasks where ${condition}) select * from found)`;

/** @type {(caseIds: string[], holderId?: string) => RawBuilder<Tables['tasks']>} */
const tasksOfCases = (caseIds, holderId) =>
  fewTasks(sql`"caseId" in (${sql.join([NIL, ...caseIds])})
    and ${holderId ? sql`"assigneeId" = ${holderId}` : sql`true`}`);

/**
 * Most tasks are finished, so a type narrows the list more than such a status does.
 * @type {(filter: TaskFilter, holderId?: string) => string}
 */
function indexFor({ assigneeId, status, type }, holderId) {
  if (holderId || assigneeId) return status ? 'tasks_by_assignee_status' : 'tasks_by_assignee';
  if (type && (!status || isFinished(status))) return 'tasks_by_type';
  return status ? 'tasks_by_status' : 'tasks_by_council';
}

/**
 * The tasks (`t`) that a person may see and a filter keeps, apart from its words and due times.
 * @param {Database} database @param {Member} actor @param {TaskFilter} filter
 * @param {string[]} [caseIds] Only those of these cases.
 */
function filteredTasks({ db, throughIndex }, actor, filter, caseIds) {
  const holderId = holderIn(actor, filter.scope);
  const tasks = caseIds
    ? tasksOfCases(caseIds, holderId)
    : throughIndex('tasks', indexFor(filter, holderId));

  let query = db.selectFrom(tasks.as('t')).where('t.councilId', '=', actor.councilId);
  if (holderId) query = query.where('t.assigneeId', '=', holderId);
  if (filter.assigneeId) query = query.where('t.assigneeId', '=', filter.assigneeId);
  if (filter.status) query = query.where('t.status', '=', filter.status);
  if (filter.type) query = query.where('t.type', '=', filter.type);
  return query;
}

/**
 * The first of these ordered tasks that belong to one of many cases. Common words fill the page from
 * the head of the list, which spares gathering the cases. The index alone answers for the ids.
 * @param {Db} db
 * @param {ReturnType<typeof filteredTasks>} ordered
 * @param {NonNullable<FoundCases['many']>} cases
 * @param {number} limit
 */
async function firstOfMany(db, ordered, cases, limit) {
  const inHead = await db
    .selectFrom(ordered.select(['t.id', 't.rank', 't.caseId']).limit(FIRST_TASKS).as('t'))
    .select('t.id')
    .where(cases.where('c.id', '=', sql`t."caseId"`.$castTo()), 'is not', null)
    .orderBy('t.rank')
    .orderBy('t.id')
    .limit(limit)
    .execute();
  // `is true` makes PostgreSQL gather the cases once, instead of looking up each task's.
  const inWholeList = ordered
    .select('t.id')
    .where(sql`(t."caseId" in ${cases}) is true`.$castTo())
    .limit(limit);
  const pastHead = ordered.select('t.id').limit(1).offset(FIRST_TASKS);
  const mayHaveMore = inHead.length < limit && (await pastHead.executeTakeFirst());
  const found = mayHaveMore ? await inWholeList.execute() : inHead;
  return fewTasks(sql`id in (${sql.join([NIL, ...found.map(({ id }) => id)])})`);
}

/** @param {Context} context @param {Member} actor @param {TaskFilter & { cursor?: string, limit: number }} filter */
export async function listTasks({ database, now }, actor, filter) {
  const after = readCursor(filter.cursor, position);
  const { few, many } = await findCases(database.db, actor, filter);
  const filtered = filteredTasks(database, actor, filter, few);
  /** @type {StoredTask[]} */
  const tasks = [];
  for (const [firstRank, lastRank] of rankRanges(filter, now(), actor.timeZone)) {
    if (tasks.length > filter.limit) break;
    const [afterRank, afterId] = after && after[0] >= firstRank ? after : [firstRank, NIL];
    const ordered = filtered
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('t.rank', 't.id'), '>', tuple(afterRank, afterId)),
      )
      .where('t.rank', '<=', lastRank)
      .orderBy('t.rank')
      .orderBy('t.id');
    const limit = filter.limit + 1 - tasks.length;
    const page = many
      ? await firstOfMany(database.db, ordered, many, limit)
      : ordered.selectAll('t').limit(limit);
    const rows = await selectTasks(database.db, actor.councilId, sql`${page}`)
      .orderBy('t.rank')
      .orderBy('t.id')
      .execute();
    tasks.push(...rows.map((row) => presentTask(row, actor)));
  }
  return toPage(tasks, filter.limit, (task) => [rankOf(task), task.id]);
}

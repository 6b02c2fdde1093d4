/** @import { RawBuilder } from 'kysely' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Part } from '../../domain/tasks/task-order.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Paging, Position } from '../http/sorted-lists.js' */
/** @import { StoredTask } from './read.js' */
import { sql } from 'kysely';
import { MAX, NIL } from 'uuid';
import * as z from 'zod';
import { can } from '../../domain/permissions.js';
import { isFinished, rankRanges } from '../../domain/tasks/task-filter.js';
import { partOf, partsOfList, TASK_KEYS } from '../../domain/tasks/task-order.js';
import { searchWords } from '../../domain/text.js';
import { startOfWeek } from '../../domain/time.js';
import { FEW_CASES, holdsWords } from '../cases/search.js';
import { readCursor, toPage } from '../http/paging.js';
import { comesAfter, inOrder, positionBy, withTotal } from '../http/sorted-lists.js';
import { inGroup } from '../notifications/groups.js';
import { presentTask, selectTasks } from './read.js';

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
function indexFor({ assigneeId, status, type, sort }, holderId) {
  if (holderId || assigneeId) return status ? 'tasks_by_assignee_status' : 'tasks_by_assignee';
  if (sort === 'reference') return 'tasks_by_reference';
  if (sort === 'lastVisit') return 'tasks_by_visit';
  if (type && (!status || isFinished(status))) return 'tasks_by_type';
  return status ? 'tasks_by_status' : 'tasks_by_council';
}

/**
 * The tasks (`t`) that a person may see and a filter keeps, apart from its words and due times.
 * @param {Source} source @param {Member} actor @param {TaskFilter} filter
 * @param {string[]} [caseIds] Only those of these cases.
 */
function filteredTasks({ database: { db, throughIndex }, now }, actor, filter, caseIds) {
  const holderId = holderIn(actor, filter.scope);
  const doneSince = filter.done && startOfWeek(now(), actor.timeZone);

  function narrowest() {
    if (caseIds) return tasksOfCases(caseIds, holderId);
    if (filter.groupId) return fewTasks(inGroup('id', filter.groupId));
    if (!doneSince) return throughIndex('tasks', indexFor(filter, holderId));
    return fewTasks(sql`"councilId" = ${actor.councilId} and "doneAt" >= ${doneSince}`);
  }

  let query = db.selectFrom(narrowest().as('t')).where('t.councilId', '=', actor.councilId);
  if (filter.groupId) query = query.where(inGroup('t.id', filter.groupId));
  if (doneSince) query = query.where('t.doneAt', '>=', doneSince);
  if (holderId) query = query.where('t.assigneeId', '=', holderId);
  if (filter.assigneeId) query = query.where('t.assigneeId', '=', filter.assigneeId);
  if (filter.status) query = query.where('t.status', '=', filter.status);
  if (filter.type) query = query.where('t.type', '=', filter.type);
  return query;
}

/** @typedef {ReturnType<typeof filteredTasks>} Tasks */

/**
 * `is true` makes PostgreSQL gather the cases once, instead of looking up each task's.
 * @type {(tasks: Tasks, cases: FoundCases['many']) => Tasks}
 */
const amongMany = (tasks, cases) =>
  cases ? tasks.where(sql`(t."caseId" in ${cases}) is true`.$castTo()) : tasks;

/** @type {(tasks: Tasks, ranges: [number, number][]) => Tasks} */
const withinRanks = (tasks, ranges) =>
  tasks.where((eb) => eb.or(ranges.map(([first, last]) => eb.between('t.rank', first, last))));

/**
 * The first of these ordered tasks that belong to one of many cases. Common words fill the page from
 * the head of the list, which spares gathering the cases. The index alone answers for the ids.
 * @param {Db} db
 * @param {Tasks} tasks
 * @param {Part} part
 * @param {NonNullable<FoundCases['many']>} cases
 * @param {number} limit
 */
async function firstOfMany(db, tasks, part, cases, limit) {
  const ordered = tasks.orderBy(orderOf(part));
  const head = ordered.select(['t.id', `t.${part.key}`, 't.caseId']).limit(FIRST_TASKS);
  const inHead = await db
    .selectFrom(head.as('t'))
    .select('t.id')
    .where(cases.where('c.id', '=', sql`t."caseId"`.$castTo()), 'is not', null)
    .orderBy(orderOf(part))
    .limit(limit)
    .execute();
  const inWholeList = amongMany(ordered, cases).select('t.id').limit(limit);
  const pastHead = ordered.select('t.id').limit(1).offset(FIRST_TASKS);
  const mayHaveMore = inHead.length < limit && (await pastHead.executeTakeFirst());
  const found = mayHaveMore ? await inWholeList.execute() : inHead;
  return fewTasks(sql`id in (${sql.join([NIL, ...found.map(({ id }) => id)])})`);
}

/** @param {Part} part */
const orderOf = ({ key, descending }) => inOrder('t', key, descending);

/**
 * The reads that make up a part of the list, each of which follows one stretch of an index.
 * @type {(tasks: Tasks, part: Part, ranges: [number, number][], after?: Position) => Tasks[]}
 */
function readsOf(tasks, { ranks, key, descending }, ranges, after) {
  /** @param {Position} start */
  const from = (start) => tasks.where(comesAfter('t', key, descending, start));
  if (key !== 'rank') return [withinRanks(after ? from(after) : tasks, ranges)];
  return ranges.flatMap((range) => {
    const [first, last] = [Math.max(range[0], ranks[0]), Math.min(range[1], ranks[1])];
    if (first > last) return [];
    // Given both a range and a cursor, SQLite would start from the range's edge.
    const rank = Number(after?.[0]);
    return descending
      ? from(after && rank <= last ? after : [last, MAX]).where('t.rank', '>=', first)
      : from(after && rank >= first ? after : [first, NIL]).where('t.rank', '<=', last);
  });
}

/** @typedef {Pick<Context, 'database' | 'now'>} Source */

/**
 * All the tasks (`t`) of a list, in no order.
 * @param {Source} source @param {Member} actor @param {TaskFilter} filter @param {FoundCases} found
 */
function wholeList({ database, now }, actor, filter, { few, many }) {
  const unsorted = filteredTasks({ database, now }, actor, { ...filter, sort: undefined }, few);
  return amongMany(withinRanks(unsorted, rankRanges(filter, now(), actor.timeZone)), many);
}

/** @param {Source} source @param {Member} actor @param {TaskFilter} filter */
export const matchingTasks = async (source, actor, filter) =>
  wholeList(source, actor, filter, await findCases(source.database.db, actor, filter));

/** @param {Source} source @param {Member} actor @param {TaskFilter & Paging} filter */
export async function listTasks({ database, now }, actor, filter) {
  const { db } = database;
  const parts = partsOfList(filter);
  const position = z.tuple([z.int(), positionBy(parts[0].key)]);
  const [firstPart, after] = readCursor(filter.cursor, position) ?? [0];
  const ranges = rankRanges(filter, now(), actor.timeZone);
  const found = await findCases(db, actor, filter);
  const { few, many } = found;
  const filtered = filteredTasks({ database, now }, actor, filter, few);

  /** @type {StoredTask[]} */
  const tasks = [];
  for (const [index, part] of parts.entries()) {
    if (index < firstPart) continue;
    for (const read of readsOf(filtered, part, ranges, index === firstPart ? after : undefined)) {
      const limit = filter.limit + 1 - tasks.length;
      if (limit === 0) break;
      const page = many
        ? await firstOfMany(db, read, part, many, limit)
        : read.selectAll('t').orderBy(orderOf(part)).limit(limit);
      const rows = await selectTasks(db, page, sql`order by ${orderOf(part)}`);
      tasks.push(...rows.map((row) => presentTask(row, actor)));
    }
  }

  const page = toPage(tasks, filter.limit, (task) => {
    const index = partOf(parts, task);
    return [index, [TASK_KEYS[parts[index].key](task), task.id]];
  });
  return withTotal(db, page, filter, () => wholeList({ database, now }, actor, filter, found));
}

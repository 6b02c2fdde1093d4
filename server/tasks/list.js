/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Part } from '../../domain/tasks/task-order.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Paging, Position } from '../http/sorted-lists.js' */
/** @import { FoundCases, Source, Tasks } from './matching.js' */
/** @import { StoredTask } from './read.js' */
import { sql } from 'kysely';
import { MAX, NIL } from 'uuid';
import * as z from 'zod';
import { rankRanges } from '../../domain/tasks/task-filter.js';
import { partOf, partsOfList, TASK_KEYS } from '../../domain/tasks/task-order.js';
import { readCursor, toPage } from '../http/paging.js';
import { comesAfter, inOrder, positionBy, withTotal } from '../http/sorted-lists.js';
import {
  amongMany,
  fewTasks,
  filteredTasks,
  findCases,
  wholeList,
  withinRanks,
} from './matching.js';
import { presentTask, selectTasks } from './read.js';

/** How many tasks have their cases looked up one by one, before all the cases are gathered. */
export const FIRST_TASKS = 2000;

/**
 * The first of these tasks that belong to one of many cases. Common words fill a page from the head
 * of the list, which spares gathering the cases. The index alone answers for the ids.
 * @param {Db} db
 * @param {Tasks} tasks
 * @param {Part} part
 * @param {NonNullable<FoundCases['many']>} cases
 * @param {number} limit
 */
async function firstOfMany(db, tasks, part, cases, limit) {
  const ordered = tasks.orderBy(orderOf(part));
  const inWholeList = amongMany(ordered, cases).select('t.id').limit(limit);
  const head = ordered.select(['t.id', `t.${part.key}`, 't.caseId']).limit(FIRST_TASKS);
  const inHead = await db
    .selectFrom(head.as('t'))
    .select('t.id')
    .where(cases.where('c.id', '=', sql`t."caseId"`.$castTo()), 'is not', null)
    .orderBy(orderOf(part))
    .limit(limit)
    .execute();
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

/** @param {Source} source @param {Member} actor @param {TaskFilter & Paging} filter */
export async function listTasks({ database, now }, actor, filter) {
  const { db } = database;
  const parts = partsOfList(filter);
  const position = z.tuple([z.int(), positionBy(parts[0].key)]);
  const [firstPart, after] = readCursor(filter.cursor, position) ?? [0];
  const ranges = rankRanges(filter, now(), actor.timeZone);
  const found = await findCases(db, actor, filter);
  const filtered = filteredTasks({ database, now }, actor, filter, found.few);
  const reads = parts.flatMap((part, index) =>
    index < firstPart
      ? []
      : readsOf(filtered, part, ranges, index === firstPart ? after : undefined).map((tasks) => ({
          part,
          tasks,
        })),
  );

  /** @type {StoredTask[]} */
  const items = [];
  for (const { part, tasks } of reads) {
    const room = filter.limit + 1 - items.length;
    if (room === 0) break;
    const page = found.many
      ? await firstOfMany(db, tasks, part, found.many, room)
      : tasks.selectAll('t').orderBy(orderOf(part)).limit(room);
    const rows = await database.readPage(db, selectTasks(page, sql`order by ${orderOf(part)}`));
    items.push(...rows.map((row) => presentTask(row, actor)));
  }

  const page = toPage(items, filter.limit, (task) => {
    const index = partOf(parts, task);
    return [index, [TASK_KEYS[parts[index].key](task), task.id]];
  });
  // Counting would gather the many cases again and then read the whole list.
  if (found.many && page.next && filter.total && !filter.cursor)
    return { ...page, uncounted: true };
  return withTotal(db, page, filter, () => wholeList({ database, now }, actor, filter, found));
}

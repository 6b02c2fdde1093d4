/** @import { CaseFilter } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Page, Values } from './page.js' */
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { NIL } from 'uuid';
import * as z from 'zod';
import { openingRange } from '../../domain/cases/case-filter.js';
import { id as idField } from '../../domain/fields.js';
import { inPeriods, periodAt } from '../db/search-index.js';
import { readCursor, toPage } from '../http/paging.js';
import { caseHolder } from './access.js';
import { filtersOf, readPage } from './page.js';
import { presentCase } from './read.js';
import { planSearch } from './plan-search.js';

const MANY_TASKS = 1000;
const MOST_PERIODS = 40;

const position = z.tuple([z.int(), idField]);

/** @param {Db} db @param {{ councilId: string, holderId: string }} values */
const readTaskPastMany = (db, { councilId, holderId }) =>
  db
    .selectFrom('tasks')
    .select('rank')
    .where('assigneeId', '=', holderId)
    .where('councilId', '=', councilId)
    .limit(sql.lit(1))
    .offset(sql.lit(MANY_TASKS))
    .execute();

/**
 * Someone who sees only their own cases starts from those, unless they are many and a filter has
 * an index to offer.
 * @type {(db: Db, page: Pick<Page, 'councilId' | 'holderId'>, unfiltered: boolean) => Promise<boolean>}
 */
async function startsFromHolder(db, { councilId, holderId }, unfiltered) {
  if (!holderId) return false;
  if (unfiltered) return true;
  return (await readTaskPastMany(db, { councilId, holderId })).length === 0;
}

/** @param {Db} db @param {{ councilId: string, beforeTime: number }} values */
const readNewest = (db, { councilId, beforeTime }) =>
  db
    .selectFrom('cases')
    .select('createdAt')
    .where('councilId', '=', councilId)
    .where('createdAt', '<=', beforeTime)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1))
    .execute();

/**
 * A search's page, if the cases opened since a period are enough to fill it.
 * @param {Database} database @param {Values} values @param {number | undefined} firstPeriod
 */
async function readFromLatest({ db, kind }, values, firstPeriod) {
  const { councilId, beforeTime, keys, limit } = values;
  if (!keys || firstPeriod === undefined) return undefined;
  const [newest] = await readNewest(db, { councilId, beforeTime });
  const count = periodAt(newest?.createdAt ?? 0) - firstPeriod + 1;
  if (count < 1 || count > MOST_PERIODS) return undefined;
  const latest = inPeriods(kind, keys, councilId, range(firstPeriod, firstPeriod + count));
  const rows = await readPage(db, { ...values, keys: latest });
  return rows.length === limit ? rows : undefined;
}

/** @param {Database} database @param {Member} actor @param {CaseFilter & { cursor?: string, limit: number }} filter */
export async function listCases(database, actor, filter) {
  const { limit } = filter;
  const [since, until] = openingRange(filter, actor.timeZone);
  const after = readCursor(filter.cursor, position);
  const [beforeTime, beforeId] = after && after[0] <= until ? after : [until + 1, NIL];
  const page = {
    councilId: actor.councilId,
    holderId: caseHolder(actor),
    status: filter.status,
    court: filter.court,
    addressToVerify: Boolean(filter.addressToVerify),
    withoutTask: Boolean(filter.withoutTask),
    since,
    beforeTime,
    beforeId,
    limit: limit + 1,
  };
  const unfiltered = filtersOf(page).length === 0;
  const { search, firstPeriod } = await planSearch(database, actor, filter, {
    // Only on SQLite does the index of all cases by age hold their text.
    hasText: unfiltered && (!!page.holderId || database.kind === 'sqlite'),
    needsTasks: !!page.holderId,
    allBefore: unfiltered && !page.holderId ? beforeTime : undefined,
  });
  const fromHolder = !search.keys && (await startsFromHolder(database.db, page, unfiltered));
  const values = { ...page, ...search, fromHolder };
  const rows =
    (await readFromLatest(database, values, firstPeriod)) ?? (await readPage(database.db, values));
  const { items, next } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => presentCase(row, actor)), next };
}

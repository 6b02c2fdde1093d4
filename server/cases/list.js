/** @import { RawBuilder } from 'kysely' */
/** @import { CaseFilter, CaseStatus } from '../../domain/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import * as z from 'zod';
import { openingRange } from '../../domain/case-filter.js';
import { id as idField } from '../../domain/fields.js';
import { can } from '../../domain/permissions.js';
import { searchWords } from '../../domain/text.js';
import { prepare, rowCount } from '../db/prepare.js';
import { searchIndex } from '../db/search-index.js';
import { readCursor, toPage } from '../http/paging.js';
import { caseHolder, casesOf, heldBy } from './access.js';
import { presentCase, withAddresses } from './read.js';
import { holdsWords, keysIfRare, MANY } from './search.js';

/**
 * @typedef {object} Values
 * @property {boolean} onSqlite
 * @property {boolean} inParties
 * @property {string} councilId
 * @property {string} [holderId]
 * @property {CaseStatus} [status]
 * @property {string} [court]
 * @property {boolean} addressToVerify
 * @property {boolean} withoutTask
 * @property {number} since
 * @property {number} beforeTime
 * @property {string} beforeId
 * @property {string} [firstWord]
 * @property {string} [secondWord]
 * @property {number} limit
 * @property {boolean} [fromHolder] Start from the holder's own cases.
 * @property {string} [keys] Start from the search index's answers.
 */

/**
 * Word for word the condition of the index `cases_to_verify`, which is not used otherwise.
 * @type {RawBuilder<boolean>}
 */
const TO_VERIFY = sql`c."addressVerified" = 0 and c.status in ('open', 'in_progress')`;

/** @type {RawBuilder<boolean>} */
const WITHOUT_TASK = sql`c.status = 'open' and not exists (select 1 from tasks where "caseId" = c.id)`;

const position = z.tuple([z.int(), idField]);

/** @type {(values: Values) => RawBuilder<Tables['cases']>} */
function sourceOf({ onSqlite, keys, fromHolder, holderId, councilId }) {
  if (keys) return searchIndex[onSqlite ? 'sqlite' : 'postgres'].candidates(keys);
  return fromHolder && holderId ? casesOf(holderId, councilId) : sql`cases`;
}

/** @param {Db} db @param {Values} values @param {string[]} [moreWords] */
function selectPage(db, values, moreWords = []) {
  const { firstWord, secondWord, onSqlite } = values;
  const words = [firstWord, secondWord, ...moreWords].filter((word) => word !== undefined);
  let page = db
    .selectFrom(sourceOf(values).as('c'))
    .selectAll('c')
    .where('c.councilId', '=', values.councilId)
    .where('c.createdAt', '>=', values.since)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('c.createdAt', 'c.id'), '<', tuple(values.beforeTime, values.beforeId)),
    );
  if (values.status) page = page.where('c.status', '=', values.status);
  if (values.court) page = page.where('c.court', '=', values.court);
  if (values.addressToVerify) page = page.where(TO_VERIFY);
  if (values.withoutTask) page = page.where(WITHOUT_TASK);
  if (words.length > 0)
    page = page.where(holdsWords(onSqlite ? 'sqlite' : 'postgres', values.inParties, words));
  if (values.holderId) page = page.where(heldBy(values.holderId));
  page = page.orderBy('c.createdAt', 'desc').orderBy('c.id', 'desc').limit(rowCount(values.limit));
  return withAddresses(db.selectFrom(page.as('c')))
    .orderBy('c.createdAt', 'desc')
    .orderBy('c.id', 'desc');
}

const readPage = prepare(selectPage);

const readTaskPastMany = prepare(
  /** @param {Db} db @param {{ councilId: string, holderId: string }} values */
  (db, { councilId, holderId }) =>
    db
      .selectFrom('tasks')
      .select('rank')
      .where('assigneeId', '=', holderId)
      .where('councilId', '=', councilId)
      .limit(sql.lit(1))
      .offset(sql.lit(MANY)),
);

/**
 * Starts from whatever is few: the cases that hold the words, or else the person's own. When
 * both are many, walking back from the newest case soon fills a page.
 * @param {Database} database @param {Member} actor @param {Values} values @param {string[]} words
 */
async function findRows(database, actor, values, words) {
  const { db } = database;
  const { councilId, holderId } = values;
  const [firstWord, secondWord, ...moreWords] = words;
  // A holder passes over most matches, and PostgreSQL visits each row that it passes.
  const walkIsDear = Boolean(holderId) && !values.onSqlite;
  const keys = firstWord && (await keysIfRare(database, actor, words, walkIsDear));
  const fromHolder =
    !keys && !!holderId && (await readTaskPastMany(db, { councilId, holderId })).length === 0;
  const plan = { ...values, firstWord, secondWord, keys, fromHolder };
  return moreWords.length === 0 ? readPage(db, plan) : selectPage(db, plan, moreWords).execute();
}

/** @param {Database} database @param {Member} actor @param {CaseFilter & { cursor?: string, limit: number }} filter */
export async function listCases(database, actor, filter) {
  const { q, limit } = filter;
  const [since, until] = openingRange(filter, actor.timeZone);
  const after = readCursor(filter.cursor, position);
  const [beforeTime, beforeId] = after && after[0] <= until ? after : [until + 1, NIL];
  const values = {
    onSqlite: database.kind === 'sqlite',
    inParties: can(actor, 'case.view_parties'),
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
  const rows = await findRows(database, actor, values, searchWords(q));
  const { items, next } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => presentCase(row, actor)), next };
}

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
import { findsMany, holdsWords, keysFor } from './search.js';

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
 * @property {boolean} isNarrowed By anything but the words.
 * @property {number} since
 * @property {number} beforeTime
 * @property {string} beforeId
 * @property {string} [firstWord]
 * @property {string} [secondWord]
 * @property {number} limit
 * @property {number} [depth] Look only among this many of the newest cases.
 * @property {string} [keys] Look only among the search index's answers.
 */

/** How many of the newest cases show whether matches are common, and how far to walk if they are. */
const SAMPLE = 300;
const LONG_WALK = 4000;

/**
 * Word for word the condition of the index `cases_to_verify`, which is not used otherwise.
 * @type {RawBuilder<boolean>}
 */
const TO_VERIFY = sql`c."addressVerified" = 0 and c.status in ('open', 'in_progress')`;

const position = z.tuple([z.int(), idField]);

/**
 * The cases (`c`) that pass the filters which an ordered index serves, newest first.
 * @param {Db} db @param {RawBuilder<Tables['cases']>} source @param {Values} values
 */
function newestOf(db, source, values) {
  let query = db
    .selectFrom(source.as('c'))
    .where('c.councilId', '=', values.councilId)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('c.createdAt', 'c.id'), '<', tuple(values.beforeTime, values.beforeId)),
    );
  if (values.status) query = query.where('c.status', '=', values.status);
  if (values.court) query = query.where('c.court', '=', values.court);
  if (values.withoutTask) query = query.where('c.status', '=', 'open');
  if (values.addressToVerify) query = query.where(TO_VERIFY);
  return query.orderBy('c.createdAt', 'desc').orderBy('c.id', 'desc');
}

/** @param {Db} db @param {Values} values @param {string[]} [moreWords] */
function selectPage(db, values, moreWords = []) {
  const { holderId, depth, keys, since } = values;
  const kind = values.onSqlite ? 'sqlite' : 'postgres';
  /** @type {RawBuilder<Tables['cases']>} */
  let source = sql`cases`;
  if (keys) source = searchIndex[kind].candidates(keys);
  else if (holderId && !depth) source = casesOf(holderId, values.councilId);

  let page = newestOf(db, source, values);
  if (depth) {
    const deepest = newestOf(db, source, values)
      .select('c.createdAt')
      .where('c.createdAt', '>=', since)
      .limit(sql.lit(1))
      .offset(rowCount(depth));
    page = page.where('c.createdAt', '>=', sql`coalesce(${deepest}, ${since})`.$castTo());
  } else page = page.where('c.createdAt', '>=', since);

  const words = [values.firstWord, values.secondWord, ...moreWords].filter(
    (word) => word !== undefined,
  );
  if (words.length > 0) page = page.where(holdsWords(kind, values.inParties, words));
  if (holderId) page = page.where(heldBy(holderId));
  if (values.withoutTask)
    page = page.where(sql`not exists (select 1 from tasks where "caseId" = c.id)`.$castTo());
  return withAddresses(db.selectFrom(page.selectAll('c').limit(rowCount(values.limit)).as('c')))
    .orderBy('c.createdAt', 'desc')
    .orderBy('c.id', 'desc');
}

const readPage = prepare(selectPage);

/**
 * Common matches are found soonest by walking back from the newest case, and rare ones through the
 * search index or the person's own tasks. A sample tells which these are; the answer is the same.
 * @param {Database} database @param {Member} actor @param {Values} values @param {string[]} words
 */
async function findRows(database, actor, values, words) {
  const [firstWord, secondWord, ...moreWords] = words;
  /** @param {Pick<Values, 'depth' | 'keys'>} plan */
  function read(plan) {
    const all = { ...values, firstWord, secondWord, ...plan };
    if (moreWords.length === 0) return readPage(database.db, all);
    return selectPage(database.db, all, moreWords).execute();
  }

  if (!firstWord && !values.holderId) return read({});
  let rows = await read({ depth: SAMPLE });
  const expected = (rows.length * LONG_WALK) / SAMPLE;
  if (rows.length < values.limit && expected > 2 * values.limit)
    rows = await read({ depth: LONG_WALK });
  if (rows.length === values.limit) return rows;
  if (!firstWord) return read({});

  // Under a narrow filter a common word also has few matches, and the index is the long way to them.
  const keys = keysFor(database, actor, words);
  return read(values.isNarrowed && (await findsMany(database, keys)) ? {} : { keys });
}

/** @param {Database} database @param {Member} actor @param {CaseFilter & { cursor?: string, limit: number }} filter */
export async function listCases(database, actor, filter) {
  const { q, limit, ...narrowing } = filter;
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
    isNarrowed: Boolean(caseHolder(actor)) || Object.values(narrowing).some(Boolean),
    since,
    beforeTime,
    beforeId,
    limit: limit + 1,
  };
  const rows = await findRows(database, actor, values, searchWords(q));
  const { items, next } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => presentCase(row, actor)), next };
}

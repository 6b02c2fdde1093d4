/** @import { RawBuilder } from 'kysely' */
/** @import { CaseFilter } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import * as z from 'zod';
import { openingRange } from '../../domain/cases/case-filter.js';
import { id as idField } from '../../domain/fields.js';
import { searchWords } from '../../domain/text.js';
import { readCursor, toPage } from '../http/paging.js';
import { amongCasesOf, caseHolder } from './access.js';
import { presentCase, withAddresses } from './read.js';
import { holdsWords } from './search.js';

const position = z.tuple([z.int(), idField]);

/**
 * Word for word the condition of the index `cases_to_verify`, which is not used otherwise.
 * @type {RawBuilder<boolean>}
 */
const TO_VERIFY = sql`c."addressVerified" = 0 and c.status in ('open', 'in_progress')`;

/** @type {RawBuilder<boolean>} */
const WITHOUT_TASK = sql`c.status = 'open' and not exists (select 1 from tasks where "caseId" = c.id)`;

/**
 * The cases (`c`) that a person may see and a filter keeps, in no order.
 * @param {Database} database @param {Member} actor @param {CaseFilter} filter
 */
function filteredCases({ db, throughIndex }, actor, filter) {
  const words = searchWords(filter.q);
  const holderId = caseHolder(actor);
  const [since, until] = openingRange(filter, actor.timeZone);
  // On SQLite this index holds the text and the author, so it passes over a case without reading it.
  /** @type {RawBuilder<Tables['cases']>} */
  const cases = words.length > 0 || holderId ? throughIndex('cases', 'cases_by_age') : sql`cases`;

  let query = db.selectFrom(cases.as('c')).where('c.councilId', '=', actor.councilId);
  if (words.length > 0) query = query.where(holdsWords(actor, words));
  if (holderId) query = query.where(amongCasesOf(holderId, actor.councilId));
  if (filter.from) query = query.where('c.createdAt', '>=', since);
  if (filter.to) query = query.where('c.createdAt', '<=', until);
  if (filter.status) query = query.where('c.status', '=', filter.status);
  if (filter.court) query = query.where('c.court', '=', filter.court);
  if (filter.addressToVerify) query = query.where(TO_VERIFY);
  if (filter.withoutTask) query = query.where(WITHOUT_TASK);
  return query;
}

/** @param {Database} database @param {Member} actor @param {CaseFilter & { cursor?: string, limit: number }} filter */
export async function listCases(database, actor, filter) {
  const after = readCursor(filter.cursor, position);
  let cases = filteredCases(database, actor, filter);
  if (after) {
    cases = cases.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('c.createdAt', 'c.id'), '<', tuple(after[0], after[1])),
    );
  }
  const rows = await withAddresses(cases)
    .orderBy('c.createdAt', 'desc')
    .orderBy('c.id', 'desc')
    .limit(filter.limit + 1)
    .execute();
  const { items, next } = toPage(rows, filter.limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => presentCase(row, actor)), next };
}

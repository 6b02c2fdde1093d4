/** @import { RawBuilder } from 'kysely' */
/** @import { CaseFilter } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Paging } from '../http/sorted-lists.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { isRestrictedField } from '../../domain/cases/case-fields.js';
import { caseOrder, openingRange } from '../../domain/cases/case-filter.js';
import { creditorKey } from '../../domain/cases/case-rules.js';
import { searchWords } from '../../domain/text.js';
import { inCouncil } from '../db/in-council.js';
import { readCursor, toPage } from '../http/paging.js';
import { comesAfter, inOrder, positionBy, withTotal } from '../http/sorted-lists.js';
import { inGroup } from '../notifications/groups.js';
import { amongCasesOf, caseHolder } from './access.js';
import { AWAITS_TASK, IS_ACTIVE, presentCase, withAddresses } from './read.js';
import { FEW_CASES, holdsWords } from './search.js';

/**
 * Word for word the condition of the index `cases_to_verify`, which is not used otherwise.
 * @type {RawBuilder<boolean>}
 */
const TO_VERIFY = sql`c."addressVerified" = 0 and ${IS_ACTIVE}`;

const SORTED_INDEXES = { referenceOrder: 'cases_by_reference', lastVisitAt: 'cases_by_visit' };

/** @type {(outcome: NonNullable<CaseFilter['lastOutcome']>) => RawBuilder<boolean>} */
function hasOutcome(outcome) {
  if (outcome === 'unserved') return sql`c.served = 0`;
  return outcome === 'none' ? sql`c."lastOutcome" is null` : sql`c."lastOutcome" = ${outcome}`;
}

/**
 * On SQLite `cases_by_age` holds the text and the author, so it passes over a case without reading it.
 * @param {Member} actor @param {CaseFilter} filter
 */
function narrowestIndex(actor, { addressToVerify, creditor, groupId, q }) {
  if (groupId) return undefined;
  if (creditor) return 'cases_by_creditor';
  if (addressToVerify) return 'cases_to_verify';
  return searchWords(q).length > 0 || caseHolder(actor) ? 'cases_by_age' : undefined;
}

/**
 * The cases (`c`) that a person may see and a filter keeps, in no order.
 * @param {Database} database @param {Member} actor @param {CaseFilter} filter @param {string} [index]
 */
export function filteredCases(
  { db, throughIndex },
  actor,
  filter,
  index = narrowestIndex(actor, filter),
) {
  const words = searchWords(filter.q);
  const holderId = caseHolder(actor);
  const [since, until] = openingRange(filter, actor.timeZone);
  /** @type {RawBuilder<Tables['cases']>} */
  const cases = index ? throughIndex('cases', index) : sql`cases`;

  const all = db.selectFrom(cases.as('c'));
  let query =
    filter.groupId && !index
      ? all.where(inCouncil('c.councilId', actor.councilId))
      : all.where('c.councilId', '=', actor.councilId);
  if (filter.groupId) query = query.where(inGroup('c.id', filter.groupId));
  if (words.length > 0) query = query.where(holdsWords(actor, words));
  if (holderId) query = query.where(amongCasesOf(holderId, actor.councilId));
  if (filter.from) query = query.where('c.createdAt', '>=', since);
  if (filter.to) query = query.where('c.createdAt', '<=', until);
  if (filter.status) query = query.where('c.status', '=', filter.status);
  if (filter.court) query = query.where('c.court', '=', filter.court);
  if (filter.creditor) {
    query = isRestrictedField(actor, 'creditorName')
      ? query.where(sql.lit(false))
      : query.where('c.creditorKey', '=', creditorKey(filter.creditor));
  }
  if (filter.lastOutcome) query = query.where(hasOutcome(filter.lastOutcome));
  if (filter.addressToVerify) query = query.where(TO_VERIFY);
  if (filter.withoutTask) query = query.where(AWAITS_TASK);
  return query;
}

/**
 * The same cases, ready to be put in the filter's order. Every filter's index is by age.
 * @param {Database} database @param {Member} actor @param {CaseFilter} filter
 */
async function casesToSort(database, actor, filter) {
  const filtered = filteredCases(database, actor, filter);
  const { column } = caseOrder(filter);
  if (column === 'createdAt') return filtered;
  const first = await filtered
    .select('c.id')
    .limit(FEW_CASES + 1)
    .execute();
  if (first.length > FEW_CASES)
    return filteredCases(database, actor, filter, SORTED_INDEXES[column]);
  return database.db
    .selectFrom('cases as c')
    .where('c.id', 'in', [NIL, ...first.map(({ id }) => id)]);
}

/** @param {Database} database @param {Member} actor @param {CaseFilter & Paging} filter */
export async function listCases(database, actor, filter) {
  const { column, keyOf, descending } = caseOrder(filter);
  const after = readCursor(filter.cursor, positionBy(column));
  const cases = await casesToSort(database, actor, filter);
  const rows = await withAddresses(
    after ? cases.where(comesAfter('c', column, descending, after)) : cases,
    actor,
  )
    .orderBy(inOrder('c', column, descending))
    .limit(filter.limit + 1)
    .execute();
  const items = rows.map((row) => presentCase(row, actor));
  const page = toPage(items, filter.limit, (theCase) => [keyOf(theCase), theCase.id]);
  return withTotal(database.db, page, filter, () => filteredCases(database, actor, filter));
}

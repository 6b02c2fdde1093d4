// The query for one page of cases, newest first, from whichever start `list.js` has chosen.
/** @import { RawBuilder } from 'kysely' */
/** @import { CaseStatus } from '../../domain/cases/case-schemas.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Search } from './search.js' */
import { sql } from 'kysely';
import { throughIndex } from '../db/through-index.js';
import { heldBy } from './access.js';
import { withAddresses } from './read.js';
import { caseMatches, indexOf, textMatches } from './search.js';

/**
 * @typedef {object} Page
 * @property {string} councilId
 * @property {string} [holderId]
 * @property {boolean} fromHolder Start from the holder's own cases.
 * @property {CaseStatus} [status]
 * @property {string} [court]
 * @property {boolean} addressToVerify
 * @property {boolean} withoutTask
 * @property {number} since
 * @property {number} beforeTime
 * @property {string} beforeId
 * @property {number} limit
 */

/**
 * @typedef {Page & Search} Values
 * @typedef {Parameters<typeof withAddresses>[0]} Cases
 */

/** Word for word the condition of the index `cases_to_verify`, which is not used otherwise. */
const TO_VERIFY = sql`c."addressVerified" = 0 and c.status in ('open', 'in_progress')`;

const WITHOUT_TASK = sql`c.status = 'open' and not exists (select 1 from tasks where "caseId" = c.id)`;

/**
 * What the filters ask of a case (`c`), apart from its words and its date.
 * @param {Omit<Page, 'fromHolder'>} page
 */
export const filtersOf = ({ status, court, addressToVerify, withoutTask }) => [
  ...(status ? [sql`c.status = ${status}`] : []),
  ...(court ? [sql`c.court = ${court}`] : []),
  ...(addressToVerify ? [TO_VERIFY] : []),
  ...(withoutTask ? [WITHOUT_TASK] : []),
];

/** @type {(conditions: RawBuilder<unknown>[]) => RawBuilder<boolean>} */
const allOf = (conditions) => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;

/** @type {(db: Db, source: RawBuilder<Tables['cases']>, page: Page) => Cases} */
const newestOf = (db, source, { councilId, since, beforeTime, beforeId, limit }) =>
  db
    .selectFrom(source.as('c'))
    .where('c.councilId', '=', councilId)
    .where('c.createdAt', '>=', since)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('c.createdAt', 'c.id'), '<', tuple(beforeTime, beforeId)),
    )
    .orderBy('c.createdAt', 'desc')
    .orderBy('c.id', 'desc')
    .limit(limit);

/** @param {Values} values */
const isWanted = (values) =>
  allOf([...filtersOf(values), ...(values.words.length > 0 ? [caseMatches(values)] : [])]);

/**
 * A page of the cases that the holder has a task on, with a page of those that they opened.
 * @type {(db: Db, values: Values) => Cases}
 */
function fromHolder(db, values) {
  const filters = filtersOf(values);
  const conditions = [sql`x."assigneeId" = ${values.holderId}`];
  if (values.words.length > 0) conditions.push(textMatches(values, sql`x."caseId"`));
  if (filters.length > 0)
    conditions.push(sql`(select ${allOf(filters)} from cases as c where c.id = x."caseId")`);
  /** @type {RawBuilder<Tables['cases']>[]} */
  const sources = [
    sql`(select "councilId", "caseCreatedAt" as "createdAt", "caseId" as id
      from task_texts as x where ${allOf(conditions)})`,
    sql`(select * from ${throughIndex(values.onSqlite, 'cases', 'cases_by_author')} as c
      where "createdBy" = ${values.holderId} and ${isWanted(values)})`,
  ];
  const [assigned, opened] = sources.map((source) =>
    newestOf(db, source, values).select(['c.createdAt', 'c.id']).distinct(),
  );
  const ids = sql`(select id from ${assigned} as a union all select id from ${opened} as o)`;
  return db.selectFrom('cases as c').where(indexOf(values).among('c.id', ids));
}

/** @type {(db: Db, values: Values) => Cases} */
function fromCouncil(db, values) {
  const { keys, holderId } = values;
  /** @type {RawBuilder<Tables['cases']>} */
  const source = keys ? indexOf(values).candidates(keys) : sql`cases`;
  const wanted = newestOf(db, source, values).selectAll('c').where(isWanted(values));
  return db.selectFrom((holderId ? wanted.where(heldBy(holderId)) : wanted).as('c'));
}

/**
 * Its rows can be more than the limit, and start with the page.
 * @param {Db} db @param {Values} values
 */
export const readPage = (db, values) =>
  withAddresses((values.fromHolder ? fromHolder : fromCouncil)(db, values))
    .orderBy('c.createdAt', 'desc')
    .orderBy('c.id', 'desc')
    .execute();

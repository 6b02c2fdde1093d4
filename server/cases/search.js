/** @import { RawBuilder } from 'kysely' */
import { sql } from 'kysely';
import { searchIndex } from '../db/search-index.js';

/**
 * How to search, as values for a prepared query. The rarest word comes first.
 * @typedef {object} Search
 * @property {boolean} onSqlite
 * @property {boolean} inParties
 * @property {string[]} words
 * @property {string} [keys] Start from the cases that the search index finds for these.
 */

/** @param {Pick<Search, 'onSqlite'>} search */
export const indexOf = ({ onSqlite }) => searchIndex[onSqlite ? 'sqlite' : 'postgres'];

/** @type {(search: Search, column: string) => RawBuilder<boolean>} */
function holdsWords(search, column) {
  const conditions = search.words.map((word) => indexOf(search).contains(sql.ref(column), word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * The case (`c`) holds every word, in what the reader may see of it.
 * @param {Search} search
 */
export const caseMatches = (search) =>
  holdsWords(search, search.inParties ? 'c.searchAll' : 'c.searchRestricted');

/**
 * The same for a row (`x`) of `task_texts`, which visits the case only where its own text leaves doubt.
 * @type {(search: Search, caseId: RawBuilder<unknown>) => RawBuilder<boolean>}
 */
export function textMatches(search, caseId) {
  const inText = holdsWords(search, 'x.text');
  const inCase = sql`(select ${caseMatches(search)} from cases as c where c.id = ${caseId})`;
  const settled = search.inParties ? sql`x.text is not null` : sql`false`;
  return sql`(coalesce(${inText}, true) and (${settled} or ${inCase}))`;
}

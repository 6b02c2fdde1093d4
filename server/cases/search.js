/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { can } from '../../domain/permissions.js';
import { matchesWords, searchWords } from '../../domain/text.js';
import { indexQuery, searchIndex } from '../db/search-index.js';
import { sampleOf } from './sample.js';

const INDEXED_WORDS = 4;

/** What each step costs, roughly, where fetching a case that the search index names costs 1. */
const COST = { rowWithText: 1 / 20, rowWithoutText: 1 / 3, indexEntry: 1 / 60 };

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

/**
 * Walking a list fills a page soon when the words are common. When they are rare, it is quicker to
 * fetch every case that has them, and sort. The answer is the same either way.
 * @param {Database} database
 * @param {Member} actor
 * @param {{ q?: string, limit: number }} filter
 * @param {boolean} walkHasText The list's own index holds the text, so walking it fetches no case.
 * @returns {Promise<Search>}
 */
export async function planSearch(database, actor, { q, limit }, walkHasText) {
  const { councilId } = actor;
  const inParties = can(actor, 'case.view_parties');
  const words = searchWords(q);
  const search = { onSqlite: database.kind === 'sqlite', inParties, words };
  if (words.length === 0) return search;

  const sample = await sampleOf(database, councilId);
  const texts = inParties ? sample.searchAll : sample.searchRestricted;
  const found = sortBy(
    words.map((word) => ({ word, hits: texts.filter((text) => text.includes(word)) })),
    [({ hits }) => hits.length, ({ word }) => -word.length],
  );
  search.words = found.map(({ word }) => word);
  const rarest = found[0].hits;
  // Looking up a far commoner word would cost more than the fetches that it spares.
  const telling = found
    .filter(({ hits }) => hits.length * COST.indexEntry <= Math.max(rarest.length, 0.5))
    .slice(0, INDEXED_WORDS);
  const lookedUp = telling.map(({ word }) => word);

  /** @param {string[]} some */
  const hitsOf = (some) => rarest.filter((text) => matchesWords(text, some)).length;
  const rowsWalked = (limit * texts.length) / hitsOf(words);
  const walkCost = rowsWalked * (walkHasText ? COST.rowWithText : COST.rowWithoutText);
  const costInSample = hitsOf(lookedUp) + sumBy(telling, 'hits.length') * COST.indexEntry;
  if (walkCost < (costInSample * sample.cases) / texts.length) return search;
  return { ...search, keys: indexQuery(database.kind, { councilId, inParties, words: lookedUp }) };
}

/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { can } from '../../domain/permissions.js';
import { matchesWords } from '../../domain/text.js';
import { indexQuery, searchIndex } from '../db/search-index.js';
import { sampleOf } from './sample.js';

const INDEXED_WORDS = 4;

/** Fetching one case that the index names costs as much as passing over this many entries. */
const ENTRIES_PER_FETCH = 20;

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
  return search.inParties
    ? sql`coalesce(${inText}, ${inCase})`
    : sql`(coalesce(${inText}, true) and ${inCase})`;
}

/**
 * Walking a list fills a page soon when the words are common. When they are rare, it is quicker to
 * fetch every case that has them, and sort. The answer is the same either way.
 * @type {(database: Database, actor: Member, words: string[], pageSize: number) => Promise<Search>}
 */
export async function planSearch(database, actor, words, pageSize) {
  const { councilId } = actor;
  const inParties = can(actor, 'case.view_parties');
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
  const share = rarest.filter((text) => matchesWords(text, words)).length / texts.length;
  if (pageSize / share < share * sample.cases * ENTRIES_PER_FETCH) return search;

  // Reading a far commoner word's entries would cost more than the fetches that it spares.
  const telling = found
    .filter(({ hits }) => hits.length <= Math.max(rarest.length, 0.5) * ENTRIES_PER_FETCH)
    .slice(0, INDEXED_WORDS)
    .map(({ word }) => word);
  return { ...search, keys: indexQuery(database.kind, { councilId, inParties, words: telling }) };
}

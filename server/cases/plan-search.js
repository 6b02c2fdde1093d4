// Walking a list fills a page soon when the words are common. When they are rare, it is quicker to
// fetch the cases that the search index names, and sort them. The answer is the same either way.
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Sample } from './sample.js' */
/** @import { Search } from './search.js' */
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { can } from '../../domain/permissions.js';
import { matchesWords, searchWords } from '../../domain/text.js';
import { entryCost, indexQuery, periodAt } from '../db/search-index.js';
import { sampleOf } from './sample.js';

const INDEXED_WORDS = 4;

// Rough costs, where fetching a case costs 1.
const ROW_COST = { withText: 1 / 20, withoutText: 1 / 3 };
const PERIOD_CHECK_COST = 1 / 5;

/** The latest periods are tried first where they should hold this many pages. */
const PAGES_IN_PERIODS = 1.5;

/** @typedef {{ word: string, hits: string[] }} Found The sample's texts that have the word. */

/**
 * How many of the sample's cases can be counted on to have every word. A few hits may be chance,
 * and the words' own shares are surer than the share of all together.
 * @type {(found: Found[], sampleSize: number) => number}
 */
function sureHits([{ hits }, ...others], sampleSize) {
  const words = others.map(({ word }) => word);
  const ifUnrelated = others.reduce(
    (count, other) => (count * other.hits.length) / sampleSize,
    hits.length - Math.sqrt(hits.length),
  );
  return Math.min(ifUnrelated, hits.filter((text) => matchesWords(text, words)).length);
}

/**
 * The latest periods before a time that hold at least this share of all cases, if they are not most.
 * @type {(sample: Sample, before: number, wanted: number) => { firstPeriod?: number, share: number }}
 */
function latestPeriods({ periods }, before, wanted) {
  const earlier = periods.filter((period) => period < periodAt(before));
  const firstPeriod = earlier[Math.floor(wanted * periods.length)];
  const share =
    periods.filter((period) => period >= firstPeriod && period <= periodAt(before)).length /
    periods.length;
  return firstPeriod !== undefined && share < 0.6 ? { firstPeriod, share } : { share: 1 };
}

/**
 * @param {Database} database
 * @param {Member} actor
 * @param {{ q?: string, limit: number }} filter
 * @param {object} list
 * @param {boolean} list.hasText Its own index holds the text, so walking it fetches no case.
 * @param {number} [list.allBefore] It holds every case opened before this time, newest first.
 * @returns {Promise<{ search: Search, firstPeriod?: number }>} The page is likely to be filled by
 *   the cases opened since `firstPeriod`.
 */
export async function planSearch(database, actor, { q, limit }, { hasText, allBefore }) {
  const { kind } = database;
  const { councilId } = actor;
  const inParties = can(actor, 'case.view_parties');
  const search = { onSqlite: kind === 'sqlite', inParties, words: searchWords(q) };
  if (search.words.length === 0) return { search };

  const sample = await sampleOf(database, councilId);
  const texts = inParties ? sample.searchAll : sample.searchRestricted;
  const casesPerHit = sample.cases / texts.length;
  const found = sortBy(
    search.words.map((word) => ({ word, hits: texts.filter((text) => text.includes(word)) })),
    [({ hits }) => hits.length, ({ word }) => -word.length],
  );
  search.words = found.map(({ word }) => word);
  const rarest = found[0].hits;
  const rowsPerPage = (limit * texts.length) / sureHits(found, texts.length);
  const { firstPeriod, share } = allBefore
    ? latestPeriods(sample, allBefore, (PAGES_IN_PERIODS * rowsPerPage) / sample.cases)
    : { share: 1 };

  /** @param {Found} found */
  const lookUpCost = ({ word, hits }) => hits.length * entryCost(kind, word);
  // Looking up a far commoner word would cost more than the fetches that it spares.
  const telling = found
    .filter((one, place) => place === 0 || lookUpCost(one) <= Math.max(rarest.length * share, 0.5))
    .slice(0, INDEXED_WORDS);
  const words = telling.map(({ word }) => word);
  const candidates = rarest.filter((text) => matchesWords(text, words)).length;
  const fetches = candidates * (firstPeriod === undefined ? 1 : share + PERIOD_CHECK_COST);
  const walkCost = rowsPerPage * (hasText ? ROW_COST.withText : ROW_COST.withoutText);
  if (walkCost < (fetches + sumBy(telling, lookUpCost)) * casesPerHit) return { search };
  const keys = indexQuery(kind, { councilId, inParties, words });
  return { search: { ...search, keys }, firstPeriod };
}

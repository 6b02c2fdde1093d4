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
import { countPrefixes, indexQuery, periodAt } from '../db/search-index.js';
import { sampleOf } from './sample.js';

const INDEXED_WORDS = 4;

/** A word that this many cases have is worth the longer query that `indexQuery` has for it. */
const FREQUENT = 2500;

/** Rough costs, where fetching a case costs 1. */
const COST = {
  rowWithText: 1 / 10,
  rowWithoutText: 1 / 3,
  caseWithTasks: 2.5,
  prefixEntry: 1 / 12,
  // For each case that has the rarest word, inside the index.
  wordCheck: 1 / 16,
  periodCheck: 1 / 16,
  frequentWord: 100,
};

/** The latest periods are tried first where they should hold this many pages. */
const PAGES_IN_PERIODS = 1.2;

/** @typedef {{ word: string, hits: string[], frequent: boolean }} Found `hits` are the sample's texts that have it. */

/** @typedef {{ firstPeriod?: number, share: number }} Periods `share` is of all cases. */

/** @type {Periods} */
const ALL_PERIODS = { share: 1 };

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
  return Math.min(ifUnrelated, hits.filter((text) => matchesWords(text, words)).length + 1);
}

/**
 * The latest periods before a time that hold at least this share of all cases, if they are not most.
 * @type {(sample: Sample, before: number, wanted: number) => Periods | undefined}
 */
function latestPeriods({ periods }, before, wanted) {
  const lastPeriod = periodAt(before);
  const earlier = periods.filter((period) => period < lastPeriod);
  const firstPeriod = earlier[Math.floor(wanted * periods.length)];
  if (firstPeriod === undefined) return undefined;
  const within = periods.filter((period) => period >= firstPeriod && period <= lastPeriod);
  const share = within.length / periods.length;
  return share < 0.6 ? { firstPeriod, share } : undefined;
}

/**
 * The words worth looking up, and the cost of the search with them.
 * @param {Found[]} found
 * @param {number} casesPerHit
 * @param {number} share Of all cases, that the periods hold.
 */
function weighLookUp([rarest, ...others], casesPerHit, share) {
  const cases = Math.max(rarest.hits.length, 0.5) * casesPerHit;
  /** @param {Found} found */
  const costOf = ({ word, hits, frequent }) =>
    countPrefixes(hits, word) * casesPerHit * COST.prefixEntry + (frequent ? COST.frequentWord : 0);
  const telling = others
    .filter((other) => costOf(other) + cases * COST.wordCheck < cases * share)
    .slice(0, INDEXED_WORDS - 1);
  const words = telling.map(({ word }) => word);
  const fetches =
    rarest.hits.filter((text) => matchesWords(text, words)).length * casesPerHit * share;
  const checks = cases * (telling.length * COST.wordCheck + (share < 1 ? COST.periodCheck : 0));
  const lookedUp = [rarest, ...telling];
  return { words: lookedUp, cost: fetches + checks + sumBy(lookedUp, costOf) };
}

/**
 * @param {Database} database
 * @param {Member} actor
 * @param {{ q?: string, limit: number }} filter
 * @param {object} list
 * @param {boolean} list.hasText Its own index holds the text, so walking it fetches no case.
 * @param {boolean} list.needsTasks A case's tasks decide what it shows of the case.
 * @param {number} [list.allBefore] It holds every case opened before this time, newest first.
 * @returns {Promise<{ search: Search, firstPeriod?: number }>} The page is likely to be filled by
 *   the cases opened since `firstPeriod`.
 */
export async function planSearch(database, actor, { q, limit }, list) {
  const { hasText, needsTasks, allBefore } = list;
  const { kind } = database;
  const { councilId } = actor;
  const inParties = can(actor, 'case.view_parties');
  const search = { onSqlite: kind === 'sqlite', inParties, words: searchWords(q) };
  if (search.words.length === 0) return { search };

  const sample = await sampleOf(database, councilId);
  const texts = inParties ? sample.searchAll : sample.searchRestricted;
  const casesPerHit = sample.cases / texts.length || 1;
  const found = sortBy(
    search.words.map((word) => {
      const hits = texts.filter((text) => text.includes(word));
      return { word, hits, frequent: hits.length * casesPerHit > FREQUENT };
    }),
    [({ hits }) => hits.length, ({ word }) => -word.length],
  );
  search.words = found.map(({ word }) => word);
  const rowsPerPage = (limit * texts.length) / sureHits(found, texts.length);
  const wanted = (PAGES_IN_PERIODS * rowsPerPage) / sample.cases;
  const latest = allBefore && latestPeriods(sample, allBefore, wanted);
  const ranges = latest ? [ALL_PERIODS, latest] : [ALL_PERIODS];
  const [{ words, cost, firstPeriod }] = sortBy(
    ranges.map((range) => ({ ...range, ...weighLookUp(found, casesPerHit, range.share) })),
    'cost',
  );
  const walkCost = rowsPerPage * (hasText ? COST.rowWithText : COST.rowWithoutText);
  if (walkCost < cost * (needsTasks ? COST.caseWithTasks : 1)) return { search };
  const keys = indexQuery(kind, { councilId, inParties, words });
  return { search: { ...search, keys }, firstPeriod };
}

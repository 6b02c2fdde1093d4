/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from '../db/dialect.js' */
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../domain/time.js';
import { LOTS, periodAt, searchIndex } from '../db/search-index.js';

const SAMPLE_SIZE = 2000;
const COUNCILS_KEPT = 32;

/**
 * The search texts of some of a council's cases, drawn at random, and about how many it has in all.
 * @typedef {{ searchAll: string[], searchRestricted: string[], periods: number[], cases: number }} Sample
 *   `periods` are those in which they were opened, latest first.
 */

/** @type {(database: Database, councilId: string) => Promise<Sample>} */
async function drawSample({ db, kind }, councilId) {
  /** @type {RawBuilder<string>} */
  const lot = sql.raw(searchIndex[kind].lot);
  const rows = await db
    .selectFrom('cases')
    .select(['searchAll', 'searchRestricted', 'createdAt', lot.as('lot')])
    .where('councilId', '=', councilId)
    .orderBy(lot)
    .limit(SAMPLE_SIZE)
    .execute();
  const lotsRead = rows.length < SAMPLE_SIZE ? LOTS : parseInt(rows[SAMPLE_SIZE - 1].lot, 16) + 1;
  return {
    searchAll: rows.map((row) => row.searchAll),
    searchRestricted: rows.map((row) => row.searchRestricted),
    periods: rows.map((row) => periodAt(row.createdAt)).sort((a, b) => b - a),
    cases: (rows.length * LOTS) / lotsRead,
  };
}

/** @type {WeakMap<Database, LRUCache<string, Sample>>} */
const samples = new WeakMap();

/**
 * It only chooses between ways to the same answer, so an old one will do.
 * @type {(database: Database, councilId: string) => Promise<Sample>}
 */
export function sampleOf(database, councilId) {
  const kept =
    samples.get(database) ??
    new LRUCache({
      max: COUNCILS_KEPT,
      ttl: 10 * MINUTE,
      allowStale: true,
      // Being pushed out by other councils must not fail the search that waits for it.
      ignoreFetchAbort: true,
      fetchMethod: (id) => drawSample(database, id),
    });
  samples.set(database, kept);
  return kept.forceFetch(councilId);
}

/** @import { Http } from '../http/http.js' */
/** @import { RecordCache } from './record-cache.js' */
import { LIMITS } from '../../../domain/limits.js';
import { isFailure } from '../http/failure.js';

/** A page of 200 records with their history is far larger than any answer that a screen waits for. */
const PAGE_TIMEOUT_MS = 60_000;

/** @typedef {'tasks' | 'cases'} Resource */

/**
 * Fetches one record's detail and keeps the cache in step, also when the record is gone.
 * @template {{id: string}} T
 * @param {Http} http
 * @param {RecordCache<T>} cache
 * @param {Resource} resource
 * @param {string} id
 * @returns {Promise<T>}
 */
export async function fetchRecord(http, cache, resource, id) {
  const askedAt = cache.mark();
  try {
    const record = await http({ url: `/${resource}/${encodeURIComponent(id)}` });
    await cache.put(id, record, askedAt);
    return record;
  } catch (error) {
    if (isFailure(error, 'not_found')) await cache.put(id, null, askedAt);
    throw error;
  }
}

/**
 * Replaces the cache with the records that the server says are most needed offline. Only those
 * that differ travel: each kept record bears the digest that the server gave it.
 * @template {{id: string, digest?: string}} T
 * @param {Http} http
 * @param {RecordCache<T>} cache
 * @param {Resource} resource
 */
export async function fetchAhead(http, cache, resource) {
  const askedAt = cache.mark();
  const digested = [...cache.records().values()].filter(({ digest }) => digest);
  const held = new Map(digested.slice(0, LIMITS.cachedRecords).map((each) => [each.digest, each]));
  /** @type {T[]} */
  const records = [];
  /** @type {string | null} */
  let cursor = null;
  do {
    /** @type {{items: T[], digests: string[], next: string | null}} */
    const page = await http({
      url: `/offline/${resource}`,
      params: { limit: LIMITS.pageSize, cursor, have: [...held.keys()].join('') },
      timeout: PAGE_TIMEOUT_MS,
    });
    const sent = page.items.values();
    for (const digest of page.digests) {
      records.push(held.get(digest) ?? /** @type {T} */ ({ ...sent.next().value, digest }));
      held.delete(digest);
    }
    cursor = page.next;
  } while (cursor && records.length < LIMITS.cachedRecords);
  await cache.replaceAll(records.slice(0, LIMITS.cachedRecords), askedAt);
}

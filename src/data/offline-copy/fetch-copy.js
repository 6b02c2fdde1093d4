/** @import { Http } from '../http/http.js' */
/** @import { OfflineCopy } from './copy.js' */
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../../domain/limits.js';
import { isFailure } from '../http/failure.js';

/** Nobody waits for these pages, and the server has up to 500 items to compare for each. */
const PAGE_TIMEOUT_MS = 20_000;

/** @typedef {'tasks' | 'cases'} Resource */

/**
 * Fetches one task's or case's detail and keeps the cache in step, also when it is gone.
 * @template {{id: string}} T
 * @param {Http} http
 * @param {OfflineCopy<T>} cache
 * @param {Resource} resource
 * @param {string} id
 * @returns {Promise<T>}
 */
export async function fetchDetail(http, cache, resource, id) {
  const askedAt = cache.mark();
  try {
    const item = await http({ url: `/${resource}/${encodeURIComponent(id)}` });
    await cache.put(id, item, askedAt);
    return item;
  } catch (error) {
    if (isFailure(error, 'not_found')) await cache.put(id, null, askedAt);
    throw error;
  }
}

/**
 * Brings the offline copy up to date, the most urgent items first. Each bears the digest that the
 * server gave it, and each page is kept as it comes, so an attempt goes on where the last one ended.
 * @template {{id: string, digest?: string}} T
 * @param {Http} http
 * @param {OfflineCopy<T>} cache
 * @param {Resource} resource
 */
export async function fetchAhead(http, cache, resource) {
  let held = [...cache.items().values()].filter(({ digest }) => digest);
  while (!cache.isClosed()) {
    held = held.slice(0, LIMITS.copiedItems);
    const have = held.map(({ digest }) => digest).join('');
    const askedAt = cache.mark();
    /** @type {{items: T[], digests: string[], outdated?: string[]}} */
    const page = await http({
      url: `/offline/${resource}`,
      params: { missing: true, limit: LIMITS.pageSize, have },
      timeout: PAGE_TIMEOUT_MS,
    });
    const received = page.items.map((item, index) => ({ ...item, digest: page.digests[index] }));
    held = uniqBy([...received, ...held], 'id');
    if (page.outdated) {
      const outdated = new Set(page.outdated);
      const current = held.filter(({ digest = '' }) => !outdated.has(digest));
      return cache.replaceAll(current, askedAt);
    }
    await cache.putPage(received, askedAt);
  }
}

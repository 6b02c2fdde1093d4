/** @import { Http, Request } from '../http/http.js' */

/**
 * Each list's rows by digest, as the server sent them: a query's own data can be edited in place.
 * @type {WeakMap<object, Map<string, unknown>>}
 */
const rowsByList = new WeakMap();

/**
 * Fetches a whole page, of which only the rows that have changed since the last time travel.
 * @param {Http} http
 * @param {Request} request
 * @param {object} list its rows are remembered for as long as it lives
 */
export async function fetchChangedRows(http, request, list) {
  const known = rowsByList.get(list) ?? new Map();
  // A proxy may drop an empty header.
  const headers = { 'X-Held': [...known.keys()].join('') || 'none' };
  const { digests, ...page } = await http({ ...request, headers });
  const sent = page.items.values();
  /** @type {[string, unknown][]} */
  const rows = digests.map((/** @type {string} */ digest) => [
    digest,
    known.get(digest) ?? sent.next().value,
  ]);
  rowsByList.set(list, new Map(rows));
  return { ...page, items: rows.map(([, row]) => row) };
}

import { reportAs, reportError } from '../device/report-error.js';
import { ApiFailure } from './http/failure.js';

/**
 * The part of AsyncStorage that the app uses.
 * @typedef {object} Storage
 * @property {() => Promise<readonly string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<readonly (readonly [string, string | null])[]>} multiGet
 * @property {(rows: [string, string][]) => Promise<void>} multiSet
 * @property {(keys: string[]) => Promise<void>} multiRemove
 *
 * @typedef {{userId: string, councilId: string}} Owner
 */

/** Rows that can be fetched again. They go at sign-out, and whenever unsent work needs the room. */
export const CACHE_AREA = 'cache/';

/**
 * @param {'cache' | 'outbox' | 'sent' | 'draft' | 'series'} area
 * @param {Owner} owner
 */
export function prefixOf(area, { userId, councilId }) {
  return `${area}/${userId}/${councilId}/`;
}

/**
 * @param {Storage} storage
 * @param {string} prefix
 */
async function keysUnder(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/**
 * @param {Storage} storage
 * @param {string} prefix
 */
export async function rowsUnder(storage, prefix) {
  return storage.multiGet(await keysUnder(storage, prefix));
}

/**
 * @param {Storage} storage
 * @param {string[]} keys
 */
export async function removeRows(storage, keys) {
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * @param {Storage} storage
 * @param {string} prefix
 */
export async function removeUnder(storage, prefix) {
  await removeRows(storage, await keysUnder(storage, prefix));
}

/**
 * One damaged row must not keep the others from loading.
 * @param {string | null | undefined} text
 */
export function parseRow(text) {
  try {
    return JSON.parse(text ?? 'null');
  } catch (error) {
    reportError('storage.parse', error);
    return null;
  }
}

/**
 * @param {Storage} storage
 * @param {string} key
 */
export async function readRow(storage, key) {
  const [row] = await storage.multiGet([key]);
  return parseRow(row?.[1]);
}

/**
 * Whether the rows were written. Platforms word "disk full" differently, so any failure counts.
 * @param {Storage} storage
 * @param {[string, string][]} rows
 */
export async function tryToWrite(storage, rows) {
  try {
    if (rows.length > 0) await storage.multiSet(rows);
    return true;
  } catch (error) {
    reportError('storage.write', error);
    return false;
  }
}

/**
 * Writes rows that exist nowhere else. When there is no room, cached cases make way, then the
 * whole cache; only then is the storage reported full.
 * @param {Storage} storage
 * @param {[string, string][]} rows
 */
export async function saveWork(storage, rows) {
  if (await tryToWrite(storage, rows)) return;
  const cached = await keysUnder(storage, CACHE_AREA).catch(reportAs('storage.list', []));
  for (const keys of [cached.filter((key) => key.includes('/cases/')), cached]) {
    await removeRows(storage, keys).catch(reportAs('storage.makeRoom'));
    if (await tryToWrite(storage, rows)) return;
  }
  throw new ApiFailure('storage_full');
}

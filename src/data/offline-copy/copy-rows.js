/** @import { Storage } from '../storage.js' */
import { Mutex } from 'async-mutex';
import { reportAs } from '../../device/report-error.js';
import { MAX_ROW_BYTES, fitRow, fitRows, rowOf } from './fit-rows.js';
import { parseRow, removeRows, rowsUnder, tryToWrite } from '../storage.js';

/**
 * The disk side of an offline copy: one row per item, within a budget. It never throws, because
 * whatever it fails to keep can be fetched again.
 * @template {{id: string}} T
 * @param {object} options
 * @param {Storage} options.storage
 * @param {string} options.prefix
 * @param {number} options.maxItems
 * @param {number} options.budgetBytes
 * @param {(item: T) => T | null} options.shorten
 * @param {(a: T, b: T) => number} options.byNeed sorts the most needed first
 */
export function createCopyRows(options) {
  const { storage, prefix, maxItems, budgetBytes, shorten, byNeed } = options;
  const mutex = new Mutex();
  /** @type {Map<string, number>} */
  let bytesById = new Map();

  /** @param {() => Promise<unknown>} job */
  const inTurn = (job) => mutex.runExclusive(job).catch(reportAs('copy.write'));

  /** @param {string} id */
  async function remove(id) {
    bytesById.delete(id);
    await removeRows(storage, [prefix + id]);
  }

  /**
   * @param {T[]} items
   * @param {number} budget
   */
  async function writeWithin(items, budget) {
    const rows = fitRows(items, budget, shorten);
    const wanted = new Map(rows.map(({ id, text }) => [prefix + id, text]));
    const stored = new Map(await rowsUnder(storage, prefix));
    const unwanted = [...stored.keys()].filter((key) => !wanted.has(key));
    await removeRows(storage, unwanted);
    bytesById = new Map(rows.map(({ id, bytes }) => [id, bytes]));
    const changed = [...wanted].filter(([key, text]) => stored.get(key) !== text);
    if (!(await tryToWrite(storage, changed))) await writeWithin(items, Math.floor(budget / 2));
  }

  return {
    /** @returns {Promise<T[]>} */
    async read() {
      const rows = await mutex
        .runExclusive(() => rowsUnder(storage, prefix))
        .catch(reportAs('copy.read', []));
      return rows.flatMap(([, text]) => {
        const item = parseRow(text);
        if (item) bytesById.set(item.id, rowOf(item, text ?? undefined).bytes);
        return item ?? [];
      });
    },

    /** @param {T[]} items */
    replace: (items) =>
      inTurn(() => writeWithin([...items].sort(byNeed).slice(0, maxItems), budgetBytes)),

    /** @param {T} item */
    write: (item) =>
      inTurn(async () => {
        bytesById.delete(item.id);
        const used = [...bytesById.values()].reduce((sum, bytes) => sum + bytes, 0);
        const room = bytesById.size < maxItems ? budgetBytes - used : 0;
        const { text, bytes } = fitRow(item, Math.min(room, MAX_ROW_BYTES), shorten);
        const isKept = bytes <= room && (await tryToWrite(storage, [[prefix + item.id, text]]));
        if (isKept) bytesById.set(item.id, bytes);
        else await remove(item.id);
      }),

    /** @param {string} id */
    remove: (id) => inTurn(() => remove(id)),

    idle: () => mutex.waitForUnlock(),
  };
}

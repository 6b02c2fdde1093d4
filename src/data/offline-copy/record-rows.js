/** @import { Storage } from '../storage.js' */
import { Mutex } from 'async-mutex';
import { MAX_ROW_BYTES, fitRow, fitRows, rowOf } from './fit-rows.js';
import { parseRow, removeRows, rowsUnder, tryToWrite } from '../storage.js';

/**
 * The disk side of a record cache: one row per record, within a budget. It never throws, because
 * whatever it fails to keep can be fetched again.
 * @template {{id: string}} T
 * @param {object} options
 * @param {Storage} options.storage
 * @param {string} options.prefix
 * @param {number} options.maxRecords
 * @param {number} options.budgetBytes
 * @param {(record: T) => T | null} options.shorten
 * @param {(a: T, b: T) => number} options.byNeed sorts the most needed first
 */
export function createRecordRows(options) {
  const { storage, prefix, maxRecords, budgetBytes, shorten, byNeed } = options;
  const mutex = new Mutex();
  /** @type {Map<string, number>} */
  let bytesById = new Map();

  /** @param {() => Promise<unknown>} job */
  const inTurn = (job) => mutex.runExclusive(job).catch(() => {});

  /** @param {string} id */
  async function remove(id) {
    bytesById.delete(id);
    await removeRows(storage, [prefix + id]);
  }

  /**
   * @param {T[]} records
   * @param {number} budget
   */
  async function writeWithin(records, budget) {
    const rows = fitRows(records, budget, shorten);
    const wanted = new Map(rows.map(({ id, text }) => [prefix + id, text]));
    const stored = new Map(await rowsUnder(storage, prefix));
    const unwanted = [...stored.keys()].filter((key) => !wanted.has(key));
    await removeRows(storage, unwanted);
    bytesById = new Map(rows.map(({ id, bytes }) => [id, bytes]));
    const changed = [...wanted].filter(([key, text]) => stored.get(key) !== text);
    if (!(await tryToWrite(storage, changed))) await writeWithin(records, Math.floor(budget / 2));
  }

  return {
    /** @returns {Promise<T[]>} */
    async read() {
      const rows = await mutex.runExclusive(() => rowsUnder(storage, prefix)).catch(() => []);
      return rows.flatMap(([, text]) => {
        const record = parseRow(text);
        if (record) bytesById.set(record.id, rowOf(record, text ?? undefined).bytes);
        return record ?? [];
      });
    },

    /** @param {T[]} records */
    replace: (records) =>
      inTurn(() => writeWithin([...records].sort(byNeed).slice(0, maxRecords), budgetBytes)),

    /** @param {T} record */
    write: (record) =>
      inTurn(async () => {
        bytesById.delete(record.id);
        const used = [...bytesById.values()].reduce((sum, bytes) => sum + bytes, 0);
        const room = bytesById.size < maxRecords ? budgetBytes - used : 0;
        const { text, bytes } = fitRow(record, Math.min(room, MAX_ROW_BYTES), shorten);
        const isKept = bytes <= room && (await tryToWrite(storage, [[prefix + record.id, text]]));
        if (isKept) bytesById.set(record.id, bytes);
        else await remove(record.id);
      }),

    /** @param {string} id */
    remove: (id) => inTurn(() => remove(id)),

    idle: () => mutex.waitForUnlock(),
  };
}

import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createRecordRows } from './record-rows.js';

/**
 * @template {{id: string}} T
 * @typedef {ReturnType<typeof createRecordCache<T>>} RecordCache
 */

/** @param {object | null | undefined} record */
const contentOf = (record) => (record ? { ...record, digest: undefined } : null);

/**
 * The records kept for reading offline, in memory and on disk.
 *
 * Answers can arrive out of order. A reader takes a `mark()` before it asks and hands it back with
 * the answer, so that a slow answer never replaces what was learned after it was asked for.
 * @template {{id: string}} T
 * @param {Parameters<typeof createRecordRows<T>>[0]} options
 */
export function createRecordCache(options) {
  const rows = createRecordRows(options);
  const store = createStore(() => ({
    records: /** @type {ReadonlyMap<string, T>} */ (new Map()),
    isLoaded: false,
  }));
  const records = () => store.getState().records;

  let latestMark = 0;
  let wholeCacheMark = 0;
  /** @type {Map<string, number>} */
  const markById = new Map();
  const mark = () => ++latestMark;

  /**
   * @param {string} id
   * @param {T | null} record null when it is gone, or no longer this person's to see
   * @param {number} askedAt
   */
  async function put(id, record, askedAt = mark()) {
    if (askedAt < (markById.get(id) ?? 0) || askedAt < wholeCacheMark) return;
    markById.set(id, askedAt);
    if (isEqual(contentOf(records().get(id)), contentOf(record))) return;
    const next = new Map(records());
    if (record) next.set(id, record);
    else next.delete(id);
    store.setState({ records: next });
    await (record ? rows.write(record) : rows.remove(id));
  }

  /**
   * @param {T[]} fetched
   * @param {number} askedAt
   */
  async function replaceAll(fetched, askedAt = mark()) {
    if (askedAt < wholeCacheMark) return;
    wholeCacheMark = askedAt;
    const next = new Map(fetched.map((record) => [record.id, record]));
    for (const [id, learnedAt] of markById) {
      const newer = records().get(id);
      if (learnedAt < askedAt) markById.delete(id);
      else if (newer) next.set(id, newer);
      else next.delete(id);
    }
    if (!shallow(records(), next)) store.setState({ records: next });
    await rows.replace([...next.values()]);
  }

  return {
    store,
    records,
    mark,
    put,
    replaceAll,

    async load() {
      const stored = await rows.read();
      const unheardOf = wholeCacheMark > 0 ? [] : stored.filter(({ id }) => !markById.has(id));
      const loaded = new Map(unheardOf.map((record) => [record.id, record]));
      store.setState({ records: new Map([...loaded, ...records()]), isLoaded: true });
    },

    /** Ignores every later answer, so that nothing is written after a sign-out has cleared the disk. */
    async close() {
      wholeCacheMark = Infinity;
      await rows.idle();
    },
  };
}

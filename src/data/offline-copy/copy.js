import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createCopyRows } from './copy-rows.js';

/**
 * @template {{id: string}} T
 * @typedef {ReturnType<typeof createOfflineCopy<T>>} OfflineCopy
 */

/** @param {object | null | undefined} item */
const contentOf = (item) => (item ? { ...item, digest: undefined } : null);

/**
 * The tasks, or the cases, kept for reading offline, in memory and on disk.
 *
 * Answers can arrive out of order. A reader takes a `mark()` before it asks and hands it back with
 * the answer, so that a slow answer never replaces what was learned after it was asked for.
 * @template {{id: string}} T
 * @param {Parameters<typeof createCopyRows<T>>[0] & {noDetails: Partial<NoInfer<T>>, upgrade?: (stored: NoInfer<T>) => NoInfer<T>}} options
 *   `noDetails` completes an item that is known only from its row in a list, and `upgrade` one
 *   that an earlier release kept
 */
export function createOfflineCopy(options) {
  const rows = createCopyRows(options);
  const store = createStore(() => ({
    items: /** @type {ReadonlyMap<string, T>} */ (new Map()),
    isLoaded: false,
  }));
  const items = () => store.getState().items;

  let latestMark = 0;
  let wholeCacheMark = 0;
  /** @type {Map<string, number>} */
  const markById = new Map();
  /** @type {Map<string, {row: T, askedAt: number}>} */
  const listedById = new Map();
  const mark = () => ++latestMark;

  /** @type {(id: string, askedAt: number) => boolean} */
  const isOvertaken = (id, askedAt) => askedAt < Math.max(wholeCacheMark, markById.get(id) ?? 0);

  /** @type {(item: T | null | undefined, row: T) => T} */
  function withRow(item, row) {
    if (item && isEqual(pick(item, Object.keys(row)), row)) return item;
    return { ...(item ?? options.noDetails), ...row, digest: undefined };
  }

  /**
   * Details that arrive after a newer row from a list are kept, with that row's values on top.
   * @type {(item: T, askedAt: number) => T}
   */
  function withLaterRow(item, askedAt) {
    const listed = listedById.get(item.id);
    return listed && listed.askedAt > askedAt ? withRow(item, listed.row) : item;
  }

  /** @param {Map<string, T>} next */
  async function save(next) {
    if (!shallow(items(), next)) store.setState({ items: next });
    await rows.replace([...next.values()]);
  }

  /** @param {T[]} added */
  async function add(added) {
    if (added.length === 0) return;
    const next = new Map(items());
    for (const item of added) next.set(item.id, item);
    await save(next);
  }

  /**
   * @param {string} id
   * @param {T | null} fetched null when it is gone, or no longer this person's to see
   * @param {number} askedAt
   */
  async function put(id, fetched, askedAt = mark()) {
    if (isOvertaken(id, askedAt)) return;
    markById.set(id, askedAt);
    const item = fetched && withLaterRow(fetched, askedAt);
    if (isEqual(contentOf(items().get(id)), contentOf(item))) return;
    const next = new Map(items());
    if (item) next.set(id, item);
    else next.delete(id);
    store.setState({ items: next });
    await (item ? rows.write(item) : rows.remove(id));
  }

  /** @type {(fetched: T[], askedAt: number) => Promise<void>} */
  function putPage(fetched, askedAt) {
    const news = fetched.filter(({ id }) => !isOvertaken(id, askedAt));
    for (const { id } of news) markById.set(id, askedAt);
    return add(news.map((item) => withLaterRow(item, askedAt)));
  }

  /**
   * Keeps what a list has shown, until the details come. A full copy takes only the rows that are
   * more needed than its last.
   * @type {(listed: T[], askedAt: number) => Promise<void>}
   */
  function putListed(listed, askedAt) {
    const { maxItems, byNeed } = options;
    const held = items();
    const leastNeeded = [...held.values()].sort(byNeed)[maxItems - 1];
    const news = listed
      .filter((row) => held.has(row.id) || !leastNeeded || byNeed(row, leastNeeded) < 0)
      .filter(({ id }) => !isOvertaken(id, askedAt))
      .filter(({ id }) => askedAt > (listedById.get(id)?.askedAt ?? 0));
    for (const row of news) listedById.set(row.id, { row, askedAt });
    const updated = news.map((row) => withRow(held.get(row.id), row));
    return add(updated.filter((item) => item !== held.get(item.id)));
  }

  /**
   * @param {T[]} fetched
   * @param {number} askedAt
   */
  async function replaceAll(fetched, askedAt = mark()) {
    if (askedAt < wholeCacheMark) return;
    wholeCacheMark = askedAt;
    const next = new Map(fetched.map((item) => [item.id, item]));
    for (const [id, listed] of listedById) {
      if (listed.askedAt < askedAt) listedById.delete(id);
      else next.set(id, withRow(next.get(id), listed.row));
    }
    for (const [id, learnedAt] of markById) {
      const newer = items().get(id);
      if (learnedAt < askedAt) markById.delete(id);
      else if (newer) next.set(id, newer);
      else next.delete(id);
    }
    await save(next);
  }

  return {
    store,
    items,
    mark,
    put,
    putPage,
    putListed,
    replaceAll,

    async load() {
      const stored = (await rows.read()).map((item) => options.upgrade?.(item) ?? item);
      const unheardOf = wholeCacheMark > 0 ? [] : stored.filter(({ id }) => !markById.has(id));
      const loaded = new Map(unheardOf.map((item) => [item.id, item]));
      store.setState({ items: new Map([...loaded, ...items()]), isLoaded: true });
    },

    isClosed: () => wholeCacheMark === Infinity,

    /** Ignores every later answer, so that nothing is written after a sign-out has cleared the disk. */
    async close() {
      wholeCacheMark = Infinity;
      await rows.idle();
    },
  };
}

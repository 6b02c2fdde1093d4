/** @import { Refusal } from '../http/failure.js' */
/** @import { Entry, NewEntry } from './outbox-entry.js' */
/** @import { Owner, Storage } from '../storage.js' */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { moveOlderUploads } from './older-uploads.js';
import { FORMAT, readEntry } from './outbox-entry.js';
import { prefixOf, readRow, removeRows, rowsUnder, saveWork } from '../storage.js';

/** @typedef {ReturnType<typeof createOutbox>} Outbox */

/**
 * @param {Entry} a
 * @param {Entry} b
 */
const inOrder = (a, b) => a.position - b.position || (a.key < b.key ? -1 : 1);

/**
 * One person's unsent work in one council. Memory changes only after the disk has, and each entry
 * is its own row, so two browser tabs never overwrite each other's entries.
 * @param {{storage: Storage, owner: Owner}} options
 */
export function createOutbox({ storage, owner }) {
  const prefix = prefixOf('outbox', owner);
  const store = createStore(() => ({ entries: /** @type {Entry[]} */ ([]) }));
  const mutex = new Mutex();
  const entries = () => store.getState().entries;

  /** @param {Entry[]} written */
  const write = (written) =>
    saveWork(
      storage,
      written.map((entry) => [prefix + entry.key, JSON.stringify(entry)]),
    );

  /** @param {string} key */
  const forget = (key) => store.setState({ entries: entries().filter((each) => each.key !== key) });

  return {
    prefix,
    store,
    entries,
    /** The file that is being sent, and how much of it has gone. */
    upload: createStore(() => ({ key: '', progress: 0 })),

    load: () =>
      mutex.runExclusive(async () => {
        // On a full device they stay where they are until the next start.
        await moveOlderUploads(storage, owner).catch(() => {});
        const rows = await rowsUnder(storage, prefix);
        store.setState({
          entries: rows.flatMap(([, text]) => readEntry(text) ?? []).sort(inOrder),
        });
      }),

    /**
     * Saves all of the entries or none.
     * @param {NewEntry[]} newEntries
     */
    add: (newEntries) =>
      mutex.runExclusive(async () => {
        const position = (entries().at(-1)?.position ?? 0) + 1;
        /** @type {Entry[]} */
        const added = newEntries.map((entry, index) => ({
          ...entry,
          format: FORMAT,
          position: position + index,
        }));
        try {
          await write(added);
        } catch (failure) {
          const halfWritten = added.map(({ key }) => prefix + key);
          await removeRows(storage, halfWritten).catch(() => {});
          throw failure;
        }
        store.setState({ entries: [...entries(), ...added] });
      }),

    /**
     * @param {string} key
     * @param {Refusal} refusal
     */
    markRefused: (key, { code, message, params }) =>
      mutex.runExclusive(async () => {
        // Another tab may have sent or dismissed it since.
        const entry = await readRow(storage, prefix + key);
        if (!entry) return forget(key);
        const refused = { ...entry, refusal: { code, message, params } };
        // With no room the row stays as it was, and the server repeats its refusal after a restart.
        await write([refused]).catch(() => {});
        store.setState({ entries: entries().map((each) => (each.key === key ? refused : each)) });
      }),

    /** @param {string} key */
    remove: (key) =>
      mutex.runExclusive(async () => {
        await removeRows(storage, [prefix + key]);
        forget(key);
      }),
  };
}

/** @import { Attachment } from '../../../domain/cases/attachment-schemas.js' */
/** @import { OfflineWork } from '../offline-work.js' */
import { createStore } from 'zustand/vanilla';
import { filesToKeep, keptSizeOf } from '../../../domain/cases/attachment-rules.js';
import { isOpen } from '../../../domain/tasks/task-filter.js';
import { keepFile, listKeptFiles, readKeptText, removeKeptFile } from '../../device/kept-files';
import { reportAs, reportError } from '../../device/report-error.js';
import { isOffline } from '../http/failure.js';
import { getBytes } from '../http/get-bytes.js';
import { parseRow } from '../storage.js';
import { clearOtherShelves, fileTurns } from './shelves';

/** The list is a file too: it would take the room of unsent work in the app's small database. */
const LIST = 'list';

/** @typedef {{ digest: string, items: Attachment[] }} List */
/** @type {List} */
const NO_LIST = { digest: '', items: [] };

/**
 * The files of the person's open tasks, kept on the device for as long as the offline copy says
 * that those tasks are hers.
 * @param {object} parts
 * @param {OfflineWork} parts.work
 * @param {() => string} parts.shelf
 * @param {number} parts.budgetBytes
 */
export function createKeptDocuments({ work, shelf, budgetBytes }) {
  const store = createStore(() => ({
    list: NO_LIST,
    /** The ids of the files that there is room for. */
    wanted: /** @type {ReadonlySet<string>} */ (new Set()),
    /** The address on this device of each file that is ready, by id. */
    uris: /** @type {ReadonlyMap<string, string>} */ (new Map()),
    isFull: false,
  }));
  let isLoaded = false;

  function ownCaseIds() {
    const tasks = [...work.caches.tasks.items().values()];
    const own = tasks.filter((task) => task.assigneeId === work.owner.userId && isOpen(task));
    return new Set(own.map(({ caseId }) => caseId));
  }

  /** @type {(name: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string) => Promise<void>} */
  const write = (name, bytes, mimeType) =>
    keepFile(shelf() + name, bytes, mimeType).catch((error) => {
      reportError('documents.keep', error);
      store.setState({ isFull: true });
    });

  /** @param {() => Promise<void>} change */
  const inTurn = (change) =>
    fileTurns.runExclusive(async () => {
      if (work.isOpen()) await change();
    });

  /** Removes from the shelf what is not wanted, and notes what is there. */
  async function takeStock() {
    const { list, wanted } = store.getState();
    const uris = new Map();
    for (const [key, uri] of await listKeptFiles()) {
      if (!key.startsWith(shelf())) continue;
      const name = key.slice(shelf().length);
      if (wanted.has(name)) uris.set(name, uri);
      else if (name !== LIST || list.items.length === 0) {
        await removeKeptFile(key);
        if (!name.endsWith('.part')) store.setState({ isFull: false });
      }
    }
    store.setState({ uris });
  }

  /**
   * Keeps only the files of tasks that are still hers.
   * @param {List} [fetched]
   */
  const settle = (fetched) =>
    inTurn(async () => {
      const held = isLoaded
        ? store.getState().list
        : (parseRow(
            await readKeptText(shelf() + LIST).catch(reportAs('documents.readList', null)),
          ) ?? NO_LIST);
      /** @type {List} */
      const whole = fetched ?? held;
      const own = ownCaseIds();
      const items = whole.items.filter(({ caseId }) => own.has(caseId));
      const list = items.length === whole.items.length ? whole : { digest: '', items };
      if (isLoaded && list === held) return;
      isLoaded = true;
      store.setState({
        list,
        wanted: new Set(filesToKeep(items, budgetBytes).map(({ id }) => id)),
      });
      await takeStock();
      if (list === held || items.length === 0) return;
      await write(LIST, new TextEncoder().encode(JSON.stringify(list)), 'application/json');
    });

  return {
    store,
    settle,
    /** @param {string} id */
    keyOf: (id) => shelf() + id,

    /** Gives the room up to work that exists nowhere else. */
    async makeRoom() {
      store.setState({ isFull: true, uris: new Map() });
      await clearOtherShelves(null);
    },

    /** @param {AbortSignal} signal */
    async fetchList(signal) {
      await settle();
      if (ownCaseIds().size === 0) return;
      const askedOn = shelf();
      const params = { have: store.getState().list.digest || undefined };
      const { digest, items } = await work.http({ url: '/offline/attachments', params, signal });
      if (items && askedOn === shelf()) await settle({ digest, items });
    },

    /**
     * One at a time, the most urgent first. A file that the server cannot give holds up none of
     * the others, and is asked for again after the next refresh.
     * @param {AbortSignal} signal
     */
    async fetchFiles(signal) {
      await inTurn(takeStock);
      for (const file of store.getState().list.items) {
        const { wanted, uris, isFull } = store.getState();
        if (isFull || !wanted.has(file.id) || uris.has(file.id)) continue;
        try {
          const url = `/attachments/${file.id}/${keptSizeOf(file)}`;
          const bytes = await getBytes(work.http, { url, signal });
          await inTurn(async () => {
            if (store.getState().wanted.has(file.id)) await write(file.id, bytes, file.mime);
            await takeStock();
          });
        } catch (error) {
          if (signal.aborted || isOffline(error)) throw error;
          reportError('documents.download', error);
        }
      }
    },
  };
}

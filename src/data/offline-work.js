/** @import { Account, Membership } from '../../domain/accounts/account-schemas.js' */
/** @import { CaseDetail } from '../../domain/cases/case-detail.js' */
/** @import { Author } from '../../domain/tasks/task-change.js' */
/** @import { Http } from './http/http.js' */
/** @import { ServerClock } from './http/server-clock.js' */
/** @import { Leaver } from './session/leavers.js' */
/** @import { Owner, Storage } from './storage.js' */
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { shortenCase, shortenTask } from '../../domain/offline-copy.js';
import { can } from '../../domain/permissions.js';
import { NOT_VISITED } from '../../domain/tasks/progress.js';
import { compareTasks } from '../../domain/tasks/task-order.js';
import { fetchAhead } from './offline-copy/fetch-copy.js';
import { createOutbox } from './outbox/outbox.js';
import { createOfflineCopy } from './offline-copy/copy.js';
import { createRecorder } from './outbox/recorder.js';
import { sendPhotos } from './outbox/send-photos.js';
import { sendFieldWork } from './outbox/send-field-work.js';
import { prefixOf } from './storage.js';

/**
 * All that the offline work and the session need of a phone or a browser.
 * @typedef {object} Device
 * @property {Storage} storage
 * @property {Keychain} keychain
 * @property {{read: (id: string) => Promise<ArrayBuffer | null>, remove: (id: string) => Promise<void>}} photos
 * @property {typeof import('./http/connection').connect} connect
 * @property {() => number} now
 * @property {(milliseconds: number) => Promise<void>} pause
 * @property {() => string} newKey
 * @property {<T>(work: () => Promise<T>) => Promise<T>} exclusively in turn with other tabs
 *
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} readToken
 * @property {(token: string) => Promise<void>} saveToken
 * @property {() => Promise<void>} eraseToken
 * @property {() => Promise<Leaver[]>} readLeavers
 * @property {(leavers: Leaver[]) => Promise<void>} saveLeavers
 *
 * @typedef {ReturnType<typeof createOfflineWork>} OfflineWork
 */

/** @type {(user: Account, membership: Membership) => Author} */
export const authorOf = ({ id }, { fullName, permissions }) => ({ id, fullName, permissions });

/** Together half of Android's default 6 MB, and within a browser's 5 MB. */
const BUDGET_BYTES = { tasks: 1_800_000, cases: 1_200_000 };

/** @type {(a: CaseDetail, b: CaseDetail) => number} */
const activeFirst = (a, b) => Number(isCaseActive(b.status)) - Number(isCaseActive(a.status));

/**
 * A task or case that 1.1.0 kept has no progress, and must still open without a network.
 * @type {<T extends object>(item: T) => T}
 */
const withProgress = (item) => ({ progress: NOT_VISITED, ...item });

/**
 * Everything that one person needs to work without a network in one council. It knows nothing of
 * React or of the device, so the fault simulation runs this very code.
 * @param {object} parts
 * @param {Device} parts.device
 * @param {Http} parts.http tied to the owner's sign-in
 * @param {ServerClock} parts.clock
 * @param {Owner} parts.owner
 * @param {() => Author} parts.author
 * @param {number} parts.epoch the server's
 * @param {() => boolean} [parts.isWanted] once it is false, sending stops as it does at `close`
 * @param {number} [parts.councilCount] the person's councils share the room
 */
export function createOfflineWork({
  device,
  http,
  clock,
  owner,
  author,
  epoch,
  isWanted = () => true,
  councilCount = 1,
}) {
  const { storage, newKey } = device;
  /** @param {keyof typeof BUDGET_BYTES} resource */
  const cacheOptions = (resource) => ({
    storage,
    prefix: `${prefixOf('cache', owner)}${resource}/`,
    maxItems: LIMITS.copiedItems,
    budgetBytes: BUDGET_BYTES[resource] / councilCount,
  });
  const tasks = createOfflineCopy({
    ...cacheOptions('tasks'),
    shorten: shortenTask,
    byNeed: compareTasks,
    noDetails: { events: [], shortened: true },
    upgrade: withProgress,
  });
  const cases = createOfflineCopy({
    ...cacheOptions('cases'),
    shorten: shortenCase,
    byNeed: activeFirst,
    noDetails: { tasks: [], history: [], shortened: true },
    upgrade: (theCase) => ({ ...withProgress(theCase), tasks: theCase.tasks.map(withProgress) }),
  });
  const seesParties = () => can(author(), 'case.view_parties');
  const outbox = createOutbox({ device, owner, epoch, seesParties });
  let open = true;
  const isOpen = () => open && isWanted();

  return {
    owner,
    http,
    clock,
    outbox,
    caches: { tasks, cases },
    record: createRecorder({ outbox, clock, author, newKey }),
    isOpen,

    /** The outbox comes first, so that no task is ever shown without its waiting changes. */
    async load() {
      await Promise.all([outbox.load(), clock.load()]);
      await tasks.load();
      await cases.load();
    },

    sendFieldWork: () => sendFieldWork({ outbox, http, device, tasks, isOpen }),

    /** @param {() => Promise<unknown>} [onArrival] */
    sendPhotos: (onArrival) => sendPhotos({ outbox, http, device, author, isOpen, onArrival }),

    async fetchAhead() {
      await fetchAhead(http, tasks, 'tasks');
      await fetchAhead(http, cases, 'cases');
    },

    async close() {
      open = false;
      await Promise.all([tasks.close(), cases.close()]);
    },
  };
}

/** @import { CaseDetail } from '../../domain/cases/case-detail.js' */
/** @import { Author } from '../../domain/tasks/task-change.js' */
/** @import { Http } from './http/http.js' */
/** @import { ServerClock } from './http/server-clock.js' */
/** @import { Owner, Storage } from './storage.js' */
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { shortenCase, shortenTask } from '../../domain/offline-copy.js';
import { compareTasks } from '../../domain/tasks/task-filter.js';
import { fetchAhead } from './offline-copy/fetch-records.js';
import { createOutbox } from './outbox/outbox.js';
import { createRecordCache } from './offline-copy/record-cache.js';
import { createRecorder } from './outbox/recorder.js';
import { sendRecords } from './outbox/send-records.js';
import { prefixOf } from './storage.js';

/** Together half of Android's default 6 MB, and within a browser's 5 MB. */
const BUDGET_BYTES = { tasks: 1_800_000, cases: 1_200_000 };

/** @type {(a: CaseDetail, b: CaseDetail) => number} */
const activeFirst = (a, b) => Number(isCaseActive(b.status)) - Number(isCaseActive(a.status));

/**
 * Everything that one person needs to work without a network in one council. It knows nothing of
 * React or of the device, so the fault simulation runs this very code.
 * @param {object} parts
 * @param {Storage} parts.storage
 * @param {Http} parts.http tied to the owner's sign-in
 * @param {ServerClock} parts.clock
 * @param {Owner} parts.owner
 * @param {() => Author} parts.author
 * @param {() => string} parts.newKey
 * @param {number} [parts.councilCount] the person's councils share the room
 */
export function createOfflineWork({
  storage,
  http,
  clock,
  owner,
  author,
  newKey,
  councilCount = 1,
}) {
  /** @param {keyof typeof BUDGET_BYTES} resource */
  const cacheOptions = (resource) => ({
    storage,
    prefix: `${prefixOf('cache', owner)}${resource}/`,
    maxRecords: LIMITS.cachedRecords,
    budgetBytes: BUDGET_BYTES[resource] / councilCount,
  });
  const tasks = createRecordCache({
    ...cacheOptions('tasks'),
    shorten: shortenTask,
    byNeed: compareTasks,
    noDetails: { events: [], shortened: true },
  });
  const cases = createRecordCache({
    ...cacheOptions('cases'),
    shorten: shortenCase,
    byNeed: activeFirst,
    noDetails: { tasks: [], history: [], shortened: true },
  });
  const outbox = createOutbox({ storage, owner });
  let open = true;
  const isOpen = () => open;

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

    sendRecords: () => sendRecords({ outbox, http, tasks, isOpen }),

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

// Runs in its own thread, so that a large export holds up nobody's requests.
/** @import { Database } from '../db/dialect.js' */
/** @import { Progress, Sheet, Table } from './sheet.js' */
/** @import { Commission } from './thread.js' */
import { constants, getPriority, setPriority } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../db/dialect.js';
import { openFileStore } from '../outside/files.js';
import { contentNameOf } from './coverage.js';
import { cellsOf } from './sheet.js';

const PROGRESS_EVERY = 500;
/** In per cent of the main thread's time. */
const BUSY = 50;
const LONGEST_PAUSE = 25;

/**
 * @template Row
 * @param {() => Promise<{ openSheet: (database: Database, order: Commission['order']) => Sheet<Row> }>} load
 */
const sheetFrom = (load) => async (/** @type {Database} */ source) =>
  cellsOf((await load()).openSheet(source, order));

const SHEETS = {
  finance: sheetFrom(() => import('./sheets/finance.js')),
  creditors: sheetFrom(() => import('./sheets/creditors.js')),
  cases: sheetFrom(() => import('./sheets/cases.js')),
  tasks: sheetFrom(() => import('./sheets/tasks.js')),
};

const FORMATS = {
  csv: () => import('./formats/csv.js'),
  xlsx: () => import('./formats/xlsx.js'),
};

// When cores are short, requests come first. Only Linux gives a thread a priority of its own.
if (process.platform === 'linux') {
  setPriority(Math.min(getPriority() + 7, constants.priority.PRIORITY_LOW));
}

/** @type {Commission & { load: Int32Array }} */
const { settings, order, load } = workerData;
const database = openDatabase(settings, { readOnly: true });

/**
 * A database server does its part of a page at full priority, so a busy server's export also pauses
 * between pages, for twice as long as the last one took.
 * @param {number} pageTime
 */
async function giveWay(pageTime) {
  if (Atomics.load(load, 0) > BUSY) await setTimeout(Math.min(2 * pageTime, LONGEST_PAUSE));
}

/** @param {Table['pages']} pages @param {Progress} progress */
async function* reported(pages, progress) {
  let reportedAt = performance.now();
  let resumedAt = reportedAt;
  for await (const page of pages) {
    yield page;
    await giveWay(performance.now() - resumedAt);
    resumedAt = performance.now();
    progress.rowsWritten += page.length;
    if (performance.now() - reportedAt < PROGRESS_EVERY) continue;
    parentPort?.postMessage(progress);
    reportedAt = performance.now();
  }
}

try {
  const [{ writeTable }, files] = await Promise.all([
    FORMATS[order.format](),
    openFileStore(settings),
  ]);
  // A task that is finished between two pages would otherwise change places, and come twice.
  await database.atOneInstant(async (db) => {
    const { count, headings, pages } = await SHEETS[order.scope]({ ...database, db });
    const progress = { rowsWritten: 0, rowCount: await count() };
    const table = { name: contentNameOf(order), headings, pages: reported(pages, progress) };
    await files.put(order.fileKey, writeTable(table, order));
    parentPort?.postMessage(progress);
  });
} finally {
  await database.close();
}

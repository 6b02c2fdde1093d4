// Runs in its own thread, so that a large export holds up nobody's requests.
/** @import { Progress, Sheet } from './sheet.js' */
/** @import { Commission } from './thread.js' */
import { constants, getPriority, setPriority } from 'node:os';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { openDatabase } from '../db/dialect.js';
import { openFileStore } from '../outside/files.js';
import { countRows, csvPages } from './sheet.js';

const PROGRESS_EVERY = 500;
/** In per cent of the main thread's time. */
const BUSY = 50;
const LONGEST_PAUSE = 25;

const SHEETS = {
  finance: () => import('./sheets/finance.js'),
  cases: () => import('./sheets/cases.js'),
  tasks: () => import('./sheets/tasks.js'),
};

// When cores are short, requests come first. Only Linux gives a thread a priority of its own.
if (process.platform === 'linux') {
  setPriority(Math.min(getPriority() + 7, constants.priority.PRIORITY_LOW));
}

/** @type {Commission & { load: Int32Array }} */
const { settings, order, fileKey, load } = workerData;
const { db, close } = openDatabase(settings, { readOnly: true });

/**
 * A database server does its part of a page at full priority, so a busy server's export also pauses
 * between pages, for twice as long as the last one took.
 * @param {number} pageTime
 */
async function giveWay(pageTime) {
  if (Atomics.load(load, 0) > BUSY) await setTimeout(Math.min(2 * pageTime, LONGEST_PAUSE));
}

/** @param {Sheet<any>} sheet @param {Progress} progress */
async function* reportedPages(sheet, progress) {
  let reportedAt = performance.now();
  let resumedAt = reportedAt;
  for await (const { csv, rows } of csvPages(sheet, order.dialect)) {
    yield csv;
    await giveWay(performance.now() - resumedAt);
    resumedAt = performance.now();
    progress.rowsWritten += rows;
    progress.rowCount = Math.max(progress.rowCount, progress.rowsWritten);
    if (performance.now() - reportedAt < PROGRESS_EVERY) continue;
    parentPort?.postMessage(progress);
    reportedAt = performance.now();
  }
}

try {
  const { openSheet } = await SHEETS[order.scope]();
  const sheet = openSheet(db, order);
  const progress = { rowsWritten: 0, rowCount: await countRows(sheet) };
  const files = await openFileStore(settings);
  await files.put(fileKey, Readable.from(reportedPages(sheet, progress), { objectMode: false }));
  parentPort?.postMessage(progress);
} finally {
  await close();
}

/** @import { Settings } from '../settings.js' */
/** @import { Order, Progress } from './sheet.js' */
import { on } from 'node:events';
import { performance } from 'node:perf_hooks';
import { Worker } from 'node:worker_threads';

/** @typedef {{ settings: Settings, order: Order }} Commission */

const LOAD_EVERY = 50;

/**
 * Writes an export to the file store from a thread of its own, and tells how far it is.
 * @param {Commission} commission
 * @returns {AsyncGenerator<Progress>} The last one comes once the file is stored.
 */
export async function* writeInThread(commission) {
  // The share of its time, in per cent, that this thread has lately spent on requests.
  const load = new Int32Array(new SharedArrayBuffer(4));
  let before = performance.eventLoopUtilization();
  const gauge = setInterval(() => {
    const now = performance.eventLoopUtilization();
    Atomics.store(load, 0, 100 * performance.eventLoopUtilization(now, before).utilization);
    before = now;
  }, LOAD_EVERY);
  const thread = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { ...commission, load },
    // A page is dropped once it is written, so a small heap is enough and keeps memory low.
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 96 },
  });
  // The loop below reports an error. One that comes after it would end the process if nobody listened.
  thread.on('error', () => {});
  const exitCode = new Promise((resolve) => thread.once('exit', resolve));
  try {
    for await (const [progress] of on(thread, 'message', { close: ['exit'] })) yield progress;
    if ((await exitCode) !== 0) throw new Error('The export thread stopped before the end.');
  } finally {
    clearInterval(gauge);
    await thread.terminate();
  }
}

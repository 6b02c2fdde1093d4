/** @import { Settings } from '../settings.js' */
/** @import { Order, Progress } from './sheet.js' */
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

/** @typedef {{ settings: Settings, order: Order, fileKey: string }} Commission */

/**
 * Writes an export to the file store from a thread of its own, and tells how far it is.
 * @param {Commission} commission
 * @returns {AsyncGenerator<Progress>} The last one comes once the file is stored.
 */
export async function* writeInThread(commission) {
  const thread = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: commission,
    // Each page is garbage at once, and a larger heap would only hold more of it.
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 96 },
  });
  const exitCode = new Promise((resolve) => thread.once('exit', resolve));
  try {
    for await (const [progress] of on(thread, 'message', { close: ['exit'] })) yield progress;
    if ((await exitCode) !== 0) throw new Error('The export thread stopped before the end.');
  } finally {
    await thread.terminate();
  }
}

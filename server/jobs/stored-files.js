// Keeps the file store in step with the rows that name its files, whenever the process dies.
/** @import { Context } from '../context.js' */
/** @import { Transaction } from '../db/transact.js' */
import * as z from 'zod';
import { HOUR } from '../../domain/time.js';
import { transact } from '../db/transact.js';
import { Refusal } from '../http/refusal.js';
import { cancelJob, enqueue, finishJob, isWaiting } from './queue.js';

/** Logos use it too. The name is stored in the jobs that are waiting. */
const JOB = 'attachments.remove_files';
/** Far longer than storing a file and saving its row can take. */
const GRACE = HOUR;

/** @type {(context: Context, keys: string[]) => Promise<void>} */
async function removeNow({ files }, keys) {
  await Promise.all(keys.map((key) => files.remove(key)));
}

/** @param {Context} context */
export const removeUnusedFiles = (context) =>
  context.jobs.handle(JOB, (keys) => removeNow(context, z.array(z.string()).parse(keys)));

/** @type {(transaction: Transaction, keys: string[]) => Promise<unknown>} */
export const removeAfterCommit = (transaction, keys) => enqueue(transaction, JOB, keys);

/**
 * Stores the bytes first, so that no row ever names a missing file. Their removal is ordered before
 * that, and stands unless `record` calls `keep` in the transaction that saves their row: it may be
 * refused, be a repeat, or be cut short.
 * @template T
 * @param {Context} context
 * @param {Record<string, Buffer>} contents By key.
 * @param {(keep: (transaction: Transaction) => Promise<void>) => Promise<T>} record
 */
export async function withStoredFiles(context, contents, record) {
  const keys = Object.keys(contents);
  const removal = await transact(context, (work) => enqueue(work, JOB, keys, work.now + GRACE));

  /** @param {Transaction} transaction */
  async function keep(transaction) {
    if (await cancelJob(transaction, removal)) return;
    throw new Refusal(503, 'unavailable', {
      message: 'Storing the file took too long. Send it again.',
    });
  }

  async function removeUnlessKept() {
    if (!(await isWaiting(context, removal))) return;
    await removeNow(context, keys);
    await finishJob(context, removal);
  }

  try {
    for (const key of keys) await context.files.put(key, contents[key]);
    return await record(keep);
  } finally {
    // What fails here is left to the job.
    await removeUnlessKept().catch(() => {});
  }
}

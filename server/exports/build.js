/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Progress } from './sheet.js' */
import { HOUR } from '../../domain/time.js';
import { isDiskFull } from '../db/dialect.js';
import { transact } from '../db/transact.js';
import { writeReports } from '../documents/reports-job.js';
import { Refusal } from '../http/refusal.js';
import { enqueue } from '../jobs/queue.js';
import { shapingFlagsOf } from './coverage.js';
import { entitledOwner } from './owner.js';
import { findExport } from './read.js';
import { REMOVE_FILE_JOB } from './remove.js';
import { writeInThread } from './thread.js';

const ATTEMPTS = 3;
const LINK_LIFE = HOUR;

/**
 * @param {Context} context @param {Tables['exports']} job @param {Member} actor
 * @returns {Promise<number>} How many rows the file has.
 */
async function writeFile(context, job, actor) {
  /** @param {Progress} progress */
  const saveProgress = (progress) =>
    transact(context, ({ db }) =>
      db.updateTable('exports').set(progress).where('id', '=', job.id).execute(),
    );
  const { scope, format } = job;
  if (scope === 'reports' || format === 'pdf')
    return writeReports(context, job, actor, saveProgress);

  const order = { ...job, scope, format, actor, now: context.now() };
  let rows = 0;
  for await (const progress of writeInThread({ settings: context.settings, order })) {
    rows = progress.rowsWritten;
    await saveProgress(progress);
  }
  return rows;
}

/** @type {(context: Context, job: Tables['exports'], outcome: Partial<Tables['exports']>) => Promise<void>} */
const finish = (context, job, outcome) =>
  transact(context, async (transaction) => {
    const { db, now } = transaction;
    const expiresAt = now + LINK_LIFE;
    const kept = await db
      .updateTable('exports')
      .set({ ...outcome, expiresAt })
      .where('id', '=', job.id)
      .returning('status')
      .executeTakeFirst();
    // The row is gone if someone's data was deleted meanwhile.
    const removeAt = kept?.status === 'ready' ? expiresAt : now;
    await enqueue(transaction, REMOVE_FILE_JOB, job.fileKey, removeAt);
  });

/**
 * After a restart it runs again from the start, and overwrites what it had written.
 * @type {(context: Context, id: string, attempts: number) => Promise<void>}
 */
export async function buildExport(context, id, attempts) {
  const job = await findExport(context.database.db, id);
  if (job?.status !== 'queued') return;
  /** @param {string} failure */
  const fail = (failure) => finish(context, job, { status: 'failed', failure });
  if (attempts > ATTEMPTS) return fail('server_error');
  const actor = await entitledOwner(context.database.db, job);
  if (!actor) return fail('not_allowed');

  try {
    const rows = await writeFile(context, job, actor);
    const permissions = shapingFlagsOf(actor, job.scope);
    await finish(context, job, { status: 'ready', rowsWritten: rows, rowCount: rows, permissions });
  } catch (error) {
    // A selection was sound when it was asked for, and has since gone out of sight or grown.
    if (error instanceof Refusal)
      return fail(error.status === 404 ? 'not_allowed' : 'selection_grew');
    if (isDiskFull(error)) await fail('storage_full');
    else if (attempts === ATTEMPTS) await fail('server_error');
    throw error;
  }
}

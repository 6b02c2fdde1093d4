/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { newId } from '../db/rows.js';
import { transact } from '../db/transact.js';

/** A claimed job is pushed this far into the future, so it comes back if its process dies. */
export const LEASE = 15_000;

/**
 * The job is saved with the change that calls for it, and runs at least once after the commit.
 * @param {Transaction} transaction
 * @param {string} kind
 * @param {unknown} payload Ids only: a job outlives a deletion of personal data.
 * @param {number} [runAt]
 */
export async function enqueue({ context, db, now, afterCommit }, kind, payload, runAt = now) {
  const id = newId();
  await db
    .insertInto('jobs')
    .values({ id, kind, payload: JSON.stringify(payload), runAt, attempts: 0 })
    .execute();
  if (runAt <= now) afterCommit(() => context.jobs.wake());
  return id;
}

/**
 * Answers whether the job was cancelled: one that has begun is not.
 * @type {(transaction: Transaction, id: string) => Promise<boolean>}
 */
export async function cancelJob({ db }, id) {
  const unbegun = db.deleteFrom('jobs').where('id', '=', id).where('attempts', '=', 0);
  return (await unbegun.executeTakeFirstOrThrow()).numDeletedRows > 0;
}

/**
 * The lock waits out a cancellation whose commit is still on its way.
 * @type {(context: Context, id: string) => Promise<boolean>}
 */
export async function isWaiting({ database }, id) {
  const job = database.db.selectFrom('jobs').select('id').where('id', '=', id);
  return Boolean(await database.forUpdate(job).executeTakeFirst());
}

/** @type {(context: Context, kind: string, count: number) => Promise<Tables['jobs'][]>} */
export async function claimJobs(context, kind, count) {
  /** @param {Db} db */
  const due = (db) =>
    db
      .selectFrom('jobs')
      .select('id')
      .where('kind', '=', kind)
      .where('runAt', '<=', context.now())
      .orderBy('runAt')
      .limit(count);
  // Looking first keeps an idle server from writing.
  if (!(await due(context.database.db).executeTakeFirst())) return [];
  return transact(context, async ({ db, now }) => {
    const ids = (await context.database.forClaim(due(db)).execute()).map(({ id }) => id);
    if (ids.length === 0) return [];
    return db
      .updateTable('jobs')
      .set((eb) => ({ runAt: now + LEASE, attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      .returningAll()
      .execute();
  });
}

/** @type {(context: Context, id: string, delay: number) => Promise<unknown>} */
export const postponeJob = (context, id, delay) =>
  transact(context, ({ db, now }) =>
    db
      .updateTable('jobs')
      .set({ runAt: now + delay })
      .where('id', '=', id)
      .execute(),
  );

/** @type {(context: Context, id: string) => Promise<unknown>} */
export const finishJob = (context, id) =>
  transact(context, ({ db }) => db.deleteFrom('jobs').where('id', '=', id).execute());

// A restore starts an epoch, named by its time in milliseconds. It is 0 until the first restore.
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';

/** @param {Db} db */
export async function readEpoch(db) {
  return (await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow()).epoch;
}

/**
 * Run on a restored database before any server opens it. A sign-in or a code in the backup may have
 * been ended since, so all of them end. Phones learn of the epoch when they sign in again.
 * @type {(db: Db, now: number) => Promise<void>}
 */
export async function startEpoch(db, now) {
  const epoch = Math.max(now, (await readEpoch(db)) + 1);
  await db.updateTable('installation').set({ epoch }).execute();
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('sign_in_codes').execute();
}

/**
 * Phones still hold versions that a restore has undone. Going on from the epoch never gives one of
 * them out again, even when one backup is restored twice.
 * @type {(context: Context, version: number) => number}
 */
export const nextVersion = ({ epoch }, version) => Math.max(version, epoch) + 1;

/**
 * `nextVersion` of the row that is being updated.
 * @type {(context: Context) => import('kysely').RawBuilder<number>}
 */
export const raisedVersion = ({ epoch }) =>
  sql`(case when version < ${epoch} then ${epoch} else version end) + 1`;

/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */

/**
 * The devices (`d`) whose sign-in (`s`) stands. Signing out deletes the row with the sign-in.
 * @param {Db} db
 */
export const signedInDevices = (db) =>
  db
    .selectFrom('devices as d')
    .innerJoin('sessions as s', 's.id', 'd.sessionId')
    .where('s.ended', '=', 0);

/**
 * A phone keeps its token when someone else signs in on it, so the token moves to them.
 * @type {(transaction: Transaction, sessionId: string, pushToken: string) => Promise<void>}
 */
export async function registerDevice({ context, db, now }, sessionId, pushToken) {
  await context.database.lock(db, `device ${pushToken}`);
  await db.deleteFrom('devices').where('pushToken', '=', pushToken).execute();
  await db
    .insertInto('devices')
    .values({ sessionId, pushToken, lastSeenAt: now })
    .onConflict((clash) => clash.column('sessionId').doUpdateSet({ pushToken, lastSeenAt: now }))
    .execute();
}

/**
 * Removes a person's notifications in a council. Their devices go too, unless another council
 * still reaches them there.
 * @type {(transaction: Transaction, member: { councilId: string, userId: string }) => Promise<void>}
 */
export async function forgetRecipient({ db }, { councilId, userId }) {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('councilId', '=', councilId)
    .execute();
  const elsewhere = db
    .selectFrom('memberships')
    .select('councilId')
    .where('userId', '=', userId)
    .where('councilId', '!=', councilId)
    .where('active', '=', 1);
  await db
    .deleteFrom('devices')
    .where('sessionId', 'in', db.selectFrom('sessions').select('id').where('userId', '=', userId))
    .where((eb) => eb.not(eb.exists(elsewhere)))
    .execute();
}

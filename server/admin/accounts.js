// An account spans councils, so what one council does to it depends on the others.
/** @import { Transaction } from '../db/transact.js' */
import { endSignIns } from '../auth/sessions.js';
import { grantHandIns } from '../held/hand-ins.js';

/**
 * Holds the account until the commit, and answers the memberships that it has elsewhere.
 * @type {(transaction: Transaction, userId: string, councilId: string) => Promise<{ active: 0 | 1 }[]>}
 */
export async function lockOtherMemberships({ context, db }, userId, councilId) {
  const account = db.selectFrom('users').select('id').where('id', '=', userId);
  await context.database.forUpdate(account).execute();
  return db
    .selectFrom('memberships')
    .select('active')
    .where('userId', '=', userId)
    .where('councilId', '!=', councilId)
    .where('roleId', 'is not', null)
    .execute();
}

/**
 * Someone who still works in another council stays signed in there.
 * @type {(transaction: Transaction, userId: string, councilId: string) => Promise<void>}
 */
export async function endSignInsOnLeaving(transaction, userId, councilId) {
  const others = await lockOtherMemberships(transaction, userId, councilId);
  await grantHandIns(transaction, userId, councilId);
  if (!others.some(({ active }) => active)) await endSignIns(transaction.db, userId);
}

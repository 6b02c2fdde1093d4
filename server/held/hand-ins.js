// What is left of a leaver's sign-in: the right to hand in, once, the work that was waiting.
/** @import { SignIn } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { DAY } from '../../domain/time.js';
import { hashToken, liveSessions, newToken } from '../auth/sessions.js';
import { insertRows } from '../db/rows.js';

const HAND_IN_PERIOD = 30 * DAY;

/**
 * Stands in for a token's hash, to keep a hand-in for someone who proves who she is after leaving.
 * @param {string} userId
 */
const laterSignInOf = (userId) => `account ${hashToken(userId)}`;

/**
 * Called before the membership and its sign-ins end. Deleting someone who was already deactivated
 * grants nothing new.
 * @type {(transaction: Transaction, userId: string, councilId: string) => Promise<void>}
 */
export async function grantHandIns({ db, now }, userId, councilId) {
  const membership = await db
    .selectFrom('memberships')
    .select('active')
    .where('userId', '=', userId)
    .where('councilId', '=', councilId)
    .executeTakeFirst();
  if (!membership?.active) return;
  const sessions = await liveSessions(db, now)
    .select('tokenHash')
    .where('userId', '=', userId)
    .execute();
  const holders = [laterSignInOf(userId), ...sessions.map(({ tokenHash }) => tokenHash)];
  const grant = /** @type {const} */ ({ userId, until: now + HAND_IN_PERIOD, spent: 0 });
  await db
    .insertInto('hand_ins')
    .values(holders.map((holder) => ({ holder, councilId, ...grant })))
    .onConflict((clash) => clash.columns(['holder', 'councilId']).doUpdateSet(grant))
    .execute();
}

/** @param {Db} db @param {string[]} holders @param {number} now */
const selectHandIns = (db, holders, now) =>
  db
    .selectFrom('hand_ins as h')
    .innerJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'h.councilId').onRef('m.userId', '=', 'h.userId'),
    )
    .selectAll('h')
    .where('h.holder', 'in', holders)
    .where('h.until', '>=', now)
    .where('m.active', '=', 0);

/**
 * This token's hand-ins, spent or not, in the councils that its owner has not come back to.
 * @param {Context} context
 * @param {string} token
 * @param {SignIn} [signIn] When the token still opens another council.
 */
export function findHandIns({ database, now }, token, signIn) {
  const holders = [hashToken(token), ...(signIn ? [laterSignInOf(signIn.userId)] : [])];
  return selectHandIns(database.db, holders, now()).execute();
}

/** @type {(transaction: Transaction, userId: string) => Promise<HandIn[]>} */
export const findLaterHandIns = ({ db, now }, userId) =>
  selectHandIns(db, [laterSignInOf(userId)], now)
    .where('h.spent', '=', 0)
    .execute();

/**
 * For a leaver whose device had no sign-in left, once she has shown by a code who she is.
 * @type {(transaction: Transaction, userId: string) => Promise<string | null>}
 * @returns A token that can only hand in, while she still may.
 */
export async function startHandIn(transaction, userId) {
  const open = await findLaterHandIns(transaction, userId);
  if (open.length === 0) return null;
  const token = newToken();
  const holder = hashToken(token);
  await insertRows(
    transaction.db,
    'hand_ins',
    open.map((handIn) => ({ ...handIn, holder })),
  );
  return token;
}

/** @typedef {Awaited<ReturnType<typeof findHandIns>>[number]} HandIn */

/** @type {(transaction: Transaction, handIns: HandIn[]) => Promise<void>} */
export async function spendHandIns({ db }, handIns) {
  for (const { holder, councilId } of handIns) {
    const own = db.updateTable('hand_ins').where('holder', '=', holder);
    await own.where('councilId', '=', councilId).set({ spent: 1 }).execute();
  }
}

/** @param {Transaction} transaction */
export async function forgetExpiredHandIns({ db, now }) {
  await db.deleteFrom('hand_ins').where('until', '<', now).execute();
}

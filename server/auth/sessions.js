/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { hash, randomBytes } from 'node:crypto';
import { DAY } from '../../domain/time.js';
import { newId } from '../db/rows.js';
import { THROTTLE_WINDOW } from './throttle.js';

export const SESSION_IDLE_LIMIT = 30 * DAY;

export const newToken = () => randomBytes(32).toString('base64url');

/** @param {string} token */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/**
 * The sign-ins (`s`) that have neither been ended nor lain idle too long.
 * @param {Db} db @param {number} now
 */
export const liveSessions = (db, now) =>
  db
    .selectFrom('sessions as s')
    .where('s.ended', '=', 0)
    .where('s.lastSeenAt', '>=', now - SESSION_IDLE_LIMIT);

/** @type {(transaction: Transaction, userId: string, deviceName?: string | null, appVersion?: string) => Promise<string>} */
export async function startSession({ db, now }, userId, deviceName, appVersion) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: newId(),
      userId,
      tokenHash: hashToken(token),
      deviceName: deviceName || null,
      appVersion: appVersion ?? null,
      ended: 0,
      createdAt: now,
      lastSeenAt: now,
    })
    .execute();
  return token;
}

/**
 * Ends all of a person's sign-ins and codes. The rows stay until they are idle, so that a
 * deactivated person is told "Access disabled." and not merely asked to sign in.
 * @type {(db: Db, userId: string) => Promise<void>}
 */
export async function endSignIns(db, userId) {
  await db.updateTable('sessions').set({ ended: 1 }).where('userId', '=', userId).execute();
  await db.deleteFrom('sign_in_codes').where('userId', '=', userId).execute();
}

/** @param {Transaction} transaction */
export async function forgetExpired({ db, now }) {
  await db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<', now - SESSION_IDLE_LIMIT)
    .execute();
  await db.deleteFrom('sign_in_codes').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('sign_in_attempts')
    .where('at', '<', now - THROTTLE_WINDOW)
    .execute();
}

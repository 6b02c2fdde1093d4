/** @import { Transaction } from '../db/transact.js' */
import { HOUR } from '../../domain/time.js';
import { Refusal } from '../http/refusal.js';
import { keyedHash } from './secret.js';

export const THROTTLE_WINDOW = HOUR;

/** In a rolling hour. A client may be a whole office behind one IP address. */
const ALLOWANCES = {
  requestsForAddress: 20,
  failuresForAddress: 20,
  requestsFromClient: 1000,
  failuresFromClient: 300,
  unknownAddressesFromClient: 60,
};

/** @typedef {Partial<Record<keyof typeof ALLOWANCES, string>>} Subjects */

/** @type {(transaction: Transaction, subjects: Subjects) => { bucket: string, allowance: number }[]} */
const bucketsOf = ({ context }, subjects) =>
  Object.entries(subjects).map(([kind, subject]) => ({
    bucket: keyedHash(context.secret, `${kind} ${subject}`),
    allowance: ALLOWANCES[/** @type {keyof Subjects} */ (kind)],
  }));

/**
 * Holds the buckets until the commit, so that attempts made at once are counted one by one.
 * @type {(transaction: Transaction, subjects: Subjects) => Promise<void>}
 */
export async function checkAllowances(transaction, subjects) {
  const { context, db, now } = transaction;
  for (const { bucket, allowance } of bucketsOf(transaction, subjects)) {
    await context.database.lock(db, bucket);
    const { count, oldest } = await db
      .selectFrom('sign_in_attempts')
      .select(({ fn }) => [fn.countAll().as('count'), fn.min('at').as('oldest')])
      .where('bucket', '=', bucket)
      .where('at', '>', now - THROTTLE_WINDOW)
      .executeTakeFirstOrThrow();
    if (Number(count) >= allowance) {
      const retryAfterSeconds = Math.ceil((oldest + THROTTLE_WINDOW - now) / 1000);
      throw new Refusal(429, 'too_many_requests', { retryAfterSeconds });
    }
  }
}

/** @type {(transaction: Transaction, subjects: Subjects) => Promise<unknown>} */
export const countAttempt = (transaction, subjects) =>
  transaction.db
    .insertInto('sign_in_attempts')
    .values(bucketsOf(transaction, subjects).map(({ bucket }) => ({ bucket, at: transaction.now })))
    .execute();

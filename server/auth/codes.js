/** @import { Transaction } from '../db/transact.js' */
import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../domain/accounts/account-schemas.js';
import { MINUTE } from '../../domain/time.js';
import { newId } from '../db/rows.js';
import { keyedHash } from './secret.js';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** @type {(transaction: Transaction, userId: string, code: string) => string} */
const hashCode = ({ context }, userId, code) => keyedHash(context.secret, `${userId} ${code}`);

/** @type {(transaction: Transaction, userId: string) => Promise<string>} */
export async function issueCode(transaction, userId) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await transaction.db
    .insertInto('sign_in_codes')
    .values({
      id: newId(),
      userId,
      codeHash: hashCode(transaction, userId, code),
      tries: 0,
      expiresAt: transaction.now + CODE_MINUTES * MINUTE,
    })
    .execute();
  return code;
}

/**
 * A wrong guess is a try at every code in flight, since any of them would have let it in.
 * @type {(transaction: Transaction, userId: string, code: string) => Promise<boolean>}
 */
export async function spendCode(transaction, userId, code) {
  const { db, now } = transaction;
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('userId', '=', userId)
    .where('codeHash', '=', hashCode(transaction, userId, code))
    .where('expiresAt', '>', now)
    .where('tries', '<', TRIES_PER_CODE)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return true;
  await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
  return false;
}

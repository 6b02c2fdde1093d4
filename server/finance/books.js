/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { firstOpenDayFrom } from '../../domain/finance/books.js';
import { dateAt } from '../../domain/time.js';

/** @typedef {{ timeZone: string, closedThrough: string | null }} Books */
/** @typedef {Books & { today: string }} LockedBooks */

/** @type {(db: Db, councilId: string) => Promise<Books>} */
export const readBooks = (db, councilId) =>
  db
    .selectFrom('councils')
    .leftJoin('closed_books', 'closed_books.councilId', 'councils.id')
    .select(['timeZone', 'through as closedThrough'])
    .where('councils.id', '=', councilId)
    .executeTakeFirstOrThrow();

/**
 * Writers of one council's money take turns, so each sees the others' lines, closing and time zone.
 * Lock any cases first.
 * @type {(transaction: Transaction, councilId: string) => Promise<unknown>}
 */
export const lockFinance = ({ context, db }, councilId) =>
  context.database.lock(db, `finance:${councilId}`);

/**
 * Never a closed day, even for a write that began before midnight and has waited.
 * @type {(books: Books, now: number) => string}
 */
export const todayIn = ({ timeZone, closedThrough }, now) =>
  firstOpenDayFrom(dateAt(now, timeZone), closedThrough);

/** @type {(transaction: Transaction, councilId: string) => Promise<LockedBooks>} */
export async function lockBooks(transaction, councilId) {
  await lockFinance(transaction, councilId);
  const books = await readBooks(transaction.db, councilId);
  return { ...books, today: todayIn(books, transaction.now) };
}

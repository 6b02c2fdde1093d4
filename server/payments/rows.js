/** @import { PaymentInput } from '../../domain/finance/payment-schemas.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Work } from '../http/write.js' */
import { toCents } from '../../domain/finance/money.js';
import { isWithAgent, mayVoidPayment } from '../../domain/finance/payment-rules.js';
import { readReceiptNumber } from '../../domain/finance/receipt-numbers.js';
import { newId } from '../db/rows.js';
import { refuse } from '../http/refusal.js';
import { audience, hint } from '../live/hints.js';

/** @typedef {Tables['payments']} PaymentRow */

/** @type {(transaction: Transaction, payments: Pick<PaymentRow, 'councilId' | 'agentId'>[]) => void} */
export function announcePayments(transaction, payments) {
  const concerned = payments.flatMap(({ councilId, agentId }) => [
    audience.member(councilId, agentId),
    audience.holders(councilId, 'finance.view'),
  ]);
  hint(transaction, concerned, ['finance']);
}

/**
 * Notes a receipt as it arrives, booked or not, so that its cash and its number are accounted for.
 * @param {Transaction} transaction
 * @param {PaymentInput} payment
 * @param {Pick<PaymentRow, 'councilId' | 'agentId' | 'key' | 'at' | 'caseReference'>
 *   & Partial<Pick<PaymentRow, 'caseId' | 'visitId' | 'entryId'>>} origin
 */
export async function insertPayment(transaction, { amount, method, receiptNumber }, origin) {
  const row = await transaction.db
    .insertInto('payments')
    .values({
      ...origin,
      ...readReceiptNumber(receiptNumber),
      id: newId(),
      amount: toCents(amount),
      method,
      receiptNumber,
      status: 'held',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  announcePayments(transaction, [row]);
  return row;
}

/** @type {(db: Db, agent: { id: string, councilId: string }, receiptNumber: string) => Promise<boolean>} */
export async function isNumberUsed(db, { id, councilId }, receiptNumber) {
  const parts = readReceiptNumber(receiptNumber);
  const same = db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ councilId, agentId: id, receiptNumber, ...parts }));
  return Boolean(await same.executeTakeFirst());
}

/**
 * Voids the receipt, if there is one, of a reversed line or a dismissed held entry.
 * @type {(work: Work, column: 'lineId' | 'entryId', id: string) => Promise<void>}
 */
export async function voidPayment(work, column, id) {
  const { db, actor } = work;
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where(column, '=', id)
    .executeTakeFirst();
  if (!payment) return;
  if (!mayVoidPayment(actor, { ...payment, withAgent: isWithAgent(payment) })) {
    throw refuse(
      'own_payment',
      undefined,
      'Someone else must cancel a payment that you still hold.',
    );
  }
  await db.updateTable('payments').set({ status: 'void' }).where('id', '=', payment.id).execute();
  announcePayments(work, [payment]);
}

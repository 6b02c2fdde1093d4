/** @import { Actor } from '../permissions.js' */
/** @import { Holding, Payment, Tender } from './payment-schemas.js' */
import sumBy from 'lodash/sumBy.js';
import { can } from '../permissions.js';
import { toCents, toDecimal } from './money.js';

/** A card payment or a transfer never passes through the agent's hands. */
export const CARRIED_METHODS = /** @type {const} */ (['cash', 'cheque']);

/** @param {{ method: string | null, status?: string | null, handedOverAt?: unknown }} payment */
export const isWithAgent = ({ method, handedOverAt, status }) =>
  CARRIED_METHODS.some((carried) => carried === method) && !handedOverAt && status !== 'void';

/**
 * A cheque can bounce and a transfer may never come, so their receipts make a reservation.
 * @param {Pick<Payment, 'method'> & { status: string }} payment
 */
export const isSubjectToClearing = ({ method, status }) =>
  (method === 'cheque' || method === 'transfer') && status !== 'void';

/** @type {(actor: Actor, agentId: string) => boolean} */
export const canSeePayment = (actor, agentId) => actor.id === agentId || can(actor, 'finance.view');

/**
 * Whoever takes money in, or decides on a held payment, must be able to read it too.
 * @param {Pick<Actor, 'permissions'>} actor
 */
export const keepsTheBooks = (actor) => can(actor, 'finance.view') && can(actor, 'finance.edit');

/** @type {(actor: Actor, agentId: string) => boolean} */
export const mayConfirmHandOver = (actor, agentId) => keepsTheBooks(actor) && actor.id !== agentId;

/**
 * A void payment leaves what its agent holds, so that takes a second person, as a hand-over does.
 * @type {(actor: Actor, payment: { agentId: string | null, withAgent: boolean }) => boolean}
 */
export const mayVoidPayment = (actor, { agentId, withAgent }) => !withAgent || actor.id !== agentId;

/** @param {{ amount: string }[]} payments */
export const totalCents = (payments) => sumBy(payments, ({ amount }) => toCents(amount));

/** @type {Holding} */
export const NO_HOLDING = { cash: '0.00', cheque: '0.00', count: 0 };

/** @type {(holding: Holding, carried: Tender[]) => Holding} */
export function addToHolding(holding, carried) {
  /** @param {(typeof CARRIED_METHODS)[number]} method */
  const sumOf = (method) =>
    toDecimal(toCents(holding[method]) + totalCents(carried.filter((it) => it.method === method)));
  return { cash: sumOf('cash'), cheque: sumOf('cheque'), count: holding.count + carried.length };
}

/** @type {(balance: string, paid: Tender[]) => string} */
export const leftAfter = (balance, paid) =>
  toDecimal(Math.max(0, toCents(balance) - totalCents(paid)));

/**
 * By how much a payment passes what is left to pay, if it does.
 * @type {(amount: string, balance: string | null) => string | null}
 */
export function excessOver(amount, balance) {
  const cents = balance === null ? 0 : toCents(amount) - toCents(balance);
  return cents > 0 ? toDecimal(cents) : null;
}

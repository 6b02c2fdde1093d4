/** @import { CaseStatus } from '../cases/case-schemas.js' */
/** @import { LineKind, Totals } from './finance-schemas.js' */
/** @import { Period } from './periods.js' */
import { isCaseActive } from '../cases/case-rules.js';
import { LINE_KINDS } from './finance-schemas.js';
import { toDecimal } from './money.js';

/** The total that each kind of line adds to. */
export const TOTAL_OF_KIND = /** @type {const} */ ({
  fee: 'billed',
  cost: 'costs',
  collection: 'collected',
});

/** The totals in the order that reports show them. */
export const MEASURES = /** @type {const} */ (['billed', 'collected', 'costs']);

/** @typedef {(typeof MEASURES)[number]} Measure */

/** @param {Measure} measure */
export const kindOf = (measure) => LINE_KINDS.find((kind) => TOTAL_OF_KIND[kind] === measure);

/** @type {(whole: Totals, parts: Totals[]) => Totals} */
export function remainderOf(whole, parts) {
  /** @param {string} decimal A sum, which can pass what `toCents` holds. */
  const cents = (decimal) => BigInt(decimal.replace('.', ''));
  /** @param {Measure} measure */
  const rest = (measure) =>
    toDecimal(parts.reduce((left, part) => left - cents(part[measure]), cents(whole[measure])));
  return { billed: rest('billed'), costs: rest('costs'), collected: rest('collected') };
}

/**
 * What a line adds to the debt on its case.
 * @param {{ kind: LineKind, amount: number }} line
 */
export const effectOnBalance = ({ kind, amount }) =>
  BigInt(kind === 'collection' ? -amount : amount);

/**
 * An overpayment is no debt, and never offsets another case's.
 * @param {bigint} balance
 */
export const owed = (balance) => (balance > 0n ? balance : 0n);

/** @param {{ reversesId: string | null, reversedById: string | null }} line */
export function reversalRefusal({ reversesId, reversedById }) {
  if (reversesId) return 'line_is_a_reversal';
  return reversedById ? 'line_already_reversed' : null;
}

/**
 * Today, which is also the last day that a reversal may have. Earlier releases took lines dated in
 * the future: such a line is reversed on its own day, so that the two never count apart.
 * @type {(line: { date: string }, today: string) => string}
 */
export const defaultReversalDate = (line, today) => (today < line.date ? line.date : today);

/**
 * @typedef {object} DebtHistory
 * @property {number} amountDue As it stands now.
 * @property {{ date: string, cents: number }[]} corrections What each one added to the amount due.
 * @property {{ date: string, status: CaseStatus }[]} statuses In order, from the case's creation.
 * @property {{ date: string, kind: LineKind, amount: number }[]} lines
 */

/**
 * The days on which a case moves the outstanding total, and by how much. Their sum up to any day
 * is what the case owed that evening, or nothing if it did not exist yet or was not active.
 * @param {DebtHistory} history
 * @returns {[date: string, change: bigint][]}
 */
export function outstandingChanges({ amountDue, corrections, statuses, lines }) {
  const activeOn = new Map(statuses.map(({ date, status }) => [date, isCaseActive(status)]));
  /** @type {Map<string, bigint>} */
  const movedOn = new Map();
  /** @type {(date: string, cents: bigint) => unknown} */
  const move = (date, cents) => movedOn.set(date, (movedOn.get(date) ?? 0n) + cents);
  for (const line of lines) move(line.date, effectOnBalance(line));
  for (const { date, cents } of corrections) move(date, BigInt(cents));

  /** @type {[string, bigint][]} */
  const changes = [];
  let balance = corrections.reduce((due, { cents }) => due - BigInt(cents), BigInt(amountDue));
  let active = false;
  let counted = 0n;
  for (const date of [...new Set([...activeOn.keys(), ...movedOn.keys()])].sort()) {
    balance += movedOn.get(date) ?? 0n;
    active = activeOn.get(date) ?? active;
    const outstanding = active ? owed(balance) : 0n;
    if (outstanding !== counted) changes.push([date, outstanding - counted]);
    counted = outstanding;
  }
  return changes;
}

/**
 * A case's debt on the evening of a day. `leftToPay` is its part of the outstanding total.
 * @param {DebtHistory} history
 * @param {string} day
 */
export function standingOn(history, day) {
  const { amountDue, corrections, statuses, lines } = history;
  /** @param {bigint[]} amounts */
  const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0n);
  const later = corrections.filter(({ date }) => date > day);
  const collections = lines.filter(({ date, kind }) => date <= day && kind === 'collection');
  const changes = outstandingChanges(history).filter(([date]) => date <= day);
  return {
    active: isCaseActive(statuses.findLast(({ date }) => date <= day)?.status ?? 'open'),
    amountDue: BigInt(amountDue) - sum(later.map(({ cents }) => BigInt(cents))),
    collectedToDate: sum(collections.map(({ amount }) => BigInt(amount))),
    leftToPay: sum(changes.map(([, change]) => change)),
  };
}

/** @type {(history: DebtHistory, period: Period) => boolean} */
export const wasActiveDuring = ({ statuses }, { from, to }) =>
  statuses.some(
    ({ date, status }, index) =>
      isCaseActive(status) && date <= to && (statuses[index + 1]?.date ?? to) >= from,
  );

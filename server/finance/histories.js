// What happened to a case's debt, day by day. An event counts on the day of its time in the
// council's zone, unless that would move closed books: then it carries its own day, `bookedOn`.
/** @import { DebtHistory } from '../../domain/finance/finance-rules.js' */
/** @import { StoredChange } from '../cases/history.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { LockedBooks } from './books.js' */
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { isClosed } from '../../domain/finance/books.js';
import { toCents } from '../../domain/finance/money.js';
import { addDays, dateAt } from '../../domain/time.js';

export const CASES_AT_ONCE = 500;

/** @param {string | null} changes Of an event. */
function correctionIn(changes) {
  /** @type {StoredChange[]} */
  const fields = JSON.parse(changes ?? '[]');
  const { from, to } = fields.find(({ field }) => field === 'amountDue') ?? {};
  return from && to ? toCents(to) - toCents(from) : 0;
}

/**
 * @param {Db} db
 * @param {string[]} caseIds No more than `CASES_AT_ONCE`.
 * @param {string} timeZone
 */
export async function readDebtHistories(db, caseIds, timeZone) {
  const cases = await db
    .selectFrom('cases')
    .select(['id', 'amountDue', 'createdAt'])
    .where('id', 'in', caseIds)
    .execute();
  const events = await db
    .selectFrom('case_events')
    .select(['caseId', 'kind', 'at', 'bookedOn', 'fromStatus', 'toStatus', 'changes'])
    .where('caseId', 'in', caseIds)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const lines = await db
    .selectFrom('finance_lines')
    .select(['caseId', 'date', 'kind', 'amount', 'creditorKey'])
    .where('caseId', 'in', caseIds)
    .execute();
  const eventsOf = groupBy(events, 'caseId');
  const linesOf = groupBy(lines, 'caseId');

  return cases.map(({ id, amountDue, createdAt }) => {
    const creation = eventsOf[id]?.find(({ kind }) => kind === 'created');
    /** @type {DebtHistory['statuses']} */
    const statuses = [{ date: creation?.bookedOn ?? dateAt(createdAt, timeZone), status: 'open' }];
    /** @type {DebtHistory['corrections']} */
    const corrections = [];
    for (const { kind, at, bookedOn, fromStatus, toStatus, changes } of eventsOf[id] ?? []) {
      const date = () => bookedOn ?? dateAt(at, timeZone);
      // Starting leaves a case active. Its event is skipped: on a server whose clock is ahead, it
      // could sort after the closing, and seem to reopen the case.
      const isStart = fromStatus === 'open' && toStatus === 'in_progress';
      if (kind === 'status' && toStatus && !isStart)
        statuses.push({ date: date(), status: toStatus });
      const cents = kind === 'edited' && correctionIn(changes);
      if (cents) corrections.push({ date: date(), cents });
    }
    return { id, amountDue, statuses, corrections, lines: linesOf[id] ?? [] };
  });
}

/**
 * A write can begin before midnight, and reach the books only after that day has been closed.
 * @type {(transaction: Transaction, books: LockedBooks, caseIds: string[]) => Promise<void>}
 */
export async function bookLateEvents({ db, now }, books, caseIds) {
  if (!isClosed(dateAt(now, books.timeZone), books.closedThrough)) return;
  await db
    .updateTable('case_events')
    .set({ bookedOn: books.today })
    .where('caseId', 'in', caseIds)
    .where('at', '=', now)
    .execute();
}

/**
 * Before a change of zone: no event may leave its closed day, or enter one.
 * @param {Db} db
 * @param {string} councilId
 * @param {{ closedThrough: string, timeZone: string, newZone: string }} change
 */
export async function pinClosedDays(db, councilId, { closedThrough, timeZone, newZone }) {
  const events = await db
    .selectFrom('case_events as e')
    .innerJoin('cases as c', 'c.id', 'e.caseId')
    .select(['e.id', 'e.at'])
    .where('c.councilId', '=', councilId)
    .where('e.bookedOn', 'is', null)
    .execute();
  const pins = events.flatMap(({ id, at }) => {
    const [before, after] = [dateAt(at, timeZone), dateAt(at, newZone)];
    if (before === after) return [];
    if (isClosed(before, closedThrough)) return { id, day: before };
    return isClosed(after, closedThrough) ? { id, day: addDays(closedThrough, 1) } : [];
  });
  for (const [bookedOn, ofDay] of Object.entries(groupBy(pins, 'day'))) {
    for (const some of chunk(ofDay, CASES_AT_ONCE)) {
      const ids = some.map(({ id }) => id);
      await db.updateTable('case_events').set({ bookedOn }).where('id', 'in', ids).execute();
    }
  }
}

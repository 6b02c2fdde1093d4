// Until now, a case's present amount due was counted from the day of its creation. This counts each
// correction from its own day. The rule is repeated here, so that later changes to it leave this alone.
/** @import { Db } from '../tables.js' */
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment-timezone';

/** @typedef {{ date: string, cents: bigint, active?: boolean }} Move */

/** @param {string} decimal */
const toCents = (decimal) => BigInt(decimal.replace('.', ''));

/** @param {string | null} changes */
function correctionIn(changes) {
  /** @type {{ field: string, from: string, to: string }[]} */
  const fields = JSON.parse(changes ?? '[]');
  const amount = fields.find(({ field }) => field === 'amountDue');
  return amount ? toCents(amount.to) - toCents(amount.from) : 0n;
}

/** @type {(opening: bigint, moves: Move[]) => [date: string, cents: string][]} */
function outstandingChanges(opening, moves) {
  /** @type {[string, string][]} */
  const changes = [];
  let [balance, counted, active] = [opening, 0n, false];
  for (const [date, ofDay] of Object.entries(groupBy(sortBy(moves, 'date'), 'date'))) {
    for (const move of ofDay) {
      balance += move.cents;
      active = move.active ?? active;
    }
    const outstanding = active && balance > 0n ? balance : 0n;
    if (outstanding !== counted) changes.push([date, String(outstanding - counted)]);
    counted = outstanding;
  }
  return changes;
}

/** @param {Db} db @param {string} caseId */
async function recountCase(db, caseId) {
  const { councilId, timeZone, amountDue, createdAt, before } = await db
    .selectFrom('cases as c')
    .innerJoin('councils', 'councils.id', 'c.councilId')
    .innerJoin('case_outstanding as o', 'o.caseId', 'c.id')
    .select(['c.councilId', 'timeZone', 'amountDue', 'c.createdAt', 'o.changes as before'])
    .where('c.id', '=', caseId)
    .executeTakeFirstOrThrow();
  const events = await db
    .selectFrom('case_events')
    .select(['kind', 'fromStatus', 'toStatus', 'changes', 'at'])
    .where('caseId', '=', caseId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const lines = await db
    .selectFrom('finance_lines')
    .select(['date', 'kind', 'amount'])
    .where('caseId', '=', caseId)
    .execute();

  const dateAt = (/** @type {number} */ time) => moment.tz(time, timeZone).format('YYYY-MM-DD');
  /** @type {Move[]} */
  const moves = [{ date: dateAt(createdAt), cents: 0n, active: true }];
  let opening = BigInt(amountDue);
  for (const { kind, fromStatus, toStatus, changes, at } of events) {
    const cents = correctionIn(changes);
    opening -= cents;
    const isStart = fromStatus === 'open' && toStatus === 'in_progress';
    const active = toStatus === 'open' || toStatus === 'in_progress';
    moves.push({ date: dateAt(at), cents, ...(kind === 'status' && !isStart && { active }) });
  }
  for (const { date, kind, amount } of lines) {
    moves.push({ date, cents: BigInt(kind === 'collection' ? -amount : amount) });
  }

  const after = outstandingChanges(opening, moves);
  await db
    .updateTable('case_outstanding')
    .set({ changes: JSON.stringify(after) })
    .where('caseId', '=', caseId)
    .execute();
  await addToTotals(db, councilId, JSON.parse(before), -1n);
  await addToTotals(db, councilId, after, 1n);
}

/** @type {(db: Db, councilId: string, changes: [string, string][], sign: bigint) => Promise<void>} */
async function addToTotals(db, councilId, changes, sign) {
  /** @type {Map<string, bigint>} */
  const byPeriod = new Map();
  for (const [date, cents] of changes) {
    for (const period of [date, date.slice(0, 7)]) {
      byPeriod.set(period, (byPeriod.get(period) ?? 0n) + sign * BigInt(cents));
    }
  }
  for (const some of chunk([...byPeriod], 500)) {
    await db
      .insertInto('outstanding_changes')
      .values(
        some.map(([period, change]) => ({
          councilId,
          span: period.length === 7 ? 'month' : 'day',
          period,
          change,
        })),
      )
      .onConflict((clash) =>
        clash.columns(['councilId', 'span', 'period']).doUpdateSet((eb) => ({
          change: eb('outstanding_changes.change', '+', eb.ref('excluded.change')).$castTo(),
        })),
      )
      .execute();
  }
}

/** @param {Db} db */
export async function recountCorrectedCases(db) {
  const corrected = await db
    .selectFrom('case_events')
    .select('caseId')
    .distinct()
    .where('changes', 'like', '%"field":"amountDue"%')
    .execute();
  for (const { caseId } of corrected) await recountCase(db, caseId);
}

/** @type {import('../tables.js').Statements} */
export const statements = () => [recountCorrectedCases];

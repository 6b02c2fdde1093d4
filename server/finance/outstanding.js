// Keeps each day's change to the outstanding total, so that a report never walks the cases.
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { outstandingChanges } from '../../domain/finance/finance-rules.js';
import { lockBooks } from './books.js';
import { bookLateEvents, CASES_AT_ONCE, readDebtHistories } from './histories.js';
import { periodsOf } from './sums.js';

const BATCH = 500;

/** @type {(stored: string | null) => [date: string, cents: string][]} */
export const readChanges = (stored) => JSON.parse(stored ?? '[]');

/**
 * The cases whose history no longer gives what is stored for them.
 * @param {Db} db @param {string[]} caseIds @param {string} timeZone
 */
async function findStale(db, caseIds, timeZone) {
  const rows = await db
    .selectFrom('case_outstanding')
    .selectAll()
    .where('caseId', 'in', caseIds)
    .execute();
  const stored = new Map(rows.map(({ caseId, changes }) => [caseId, changes]));
  return (await readDebtHistories(db, caseIds, timeZone)).flatMap((history) => {
    const before = stored.get(history.id) ?? null;
    const changes = outstandingChanges(history);
    const after = JSON.stringify(changes.map(([date, cents]) => [date, String(cents)]));
    return after === before ? [] : [{ id: history.id, before, after }];
  });
}

/** @type {(db: Db, councilId: string, moves: Map<string, bigint>) => Promise<void>} */
async function applyMoves(db, councilId, moves) {
  /** @type {Map<string, { councilId: string, span: 'day' | 'month', period: string, change: bigint }>} */
  const rows = new Map();
  for (const [date, cents] of moves) {
    if (cents === 0n) continue;
    for (const key of periodsOf(date)) {
      const change = cents + (rows.get(key.period)?.change ?? 0n);
      rows.set(key.period, { councilId, ...key, change });
    }
  }
  for (const some of chunk([...rows.values()], BATCH)) {
    await db
      .insertInto('outstanding_changes')
      .values(some)
      .onConflict((clash) =>
        clash.columns(['councilId', 'span', 'period']).doUpdateSet((eb) => ({
          change: eb('outstanding_changes.change', '+', eb.ref('excluded.change')).$castTo(),
        })),
      )
      .execute();
  }
}

/**
 * Call it last in any transaction that creates cases, or changes their lines, amount due or status.
 * @param {Transaction & { actor: { councilId: string } }} work
 * @param {string[]} caseIds
 */
export async function refreshOutstanding(work, caseIds) {
  const { db, actor } = work;
  const books = await lockBooks(work, actor.councilId);

  /** @type {Map<string, bigint>} */
  const moves = new Map();
  /** @type {(stored: string | null, sign: bigint) => void} */
  const move = (stored, sign) => {
    for (const [date, cents] of readChanges(stored)) {
      moves.set(date, (moves.get(date) ?? 0n) + sign * BigInt(cents));
    }
  };
  for (const [index, some] of chunk(caseIds, CASES_AT_ONCE).entries()) {
    if (index > 0) await setImmediate();
    await bookLateEvents(work, books, some);
    const stale = await findStale(db, some, books.timeZone);
    if (stale.length === 0) continue;
    for (const { before, after } of stale) {
      move(before, -1n);
      move(after, 1n);
    }
    await db
      .insertInto('case_outstanding')
      .values(stale.map(({ id, after }) => ({ caseId: id, changes: after })))
      .onConflict((clash) =>
        clash.column('caseId').doUpdateSet((eb) => ({ changes: eb.ref('excluded.changes') })),
      )
      .execute();
  }
  await applyMoves(db, actor.councilId, moves);
}

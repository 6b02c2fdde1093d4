// Keeps each day's change to the outstanding total, so that a report never walks the cases.
/** @import { StoredChange } from '../cases/history.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { outstandingChanges } from '../../domain/finance/finance-rules.js';
import { toCents } from '../../domain/finance/money.js';
import { dateAt } from '../../domain/time.js';
import { periodsOf } from './sums.js';

const BATCH = 500;

/** @type {(stored: string | null) => [date: string, cents: string][]} */
export const readChanges = (stored) => JSON.parse(stored ?? '[]');

/**
 * Writers of one council's roll-ups take turns, so each sees the others' lines and time zone.
 * @type {(transaction: Transaction, councilId: string) => Promise<unknown>}
 */
export const lockFinance = ({ context, db }, councilId) =>
  context.database.lock(db, `finance:${councilId}`);

/** @type {(db: Db, councilId: string) => Promise<string>} */
export async function readTimeZone(db, councilId) {
  const council = db.selectFrom('councils').select('timeZone').where('id', '=', councilId);
  return (await council.executeTakeFirstOrThrow()).timeZone;
}

/**
 * What each edit of these cases added to their amount due, from their history.
 * @param {Db} db @param {string[]} caseIds @param {string} timeZone
 */
async function readCorrections(db, caseIds, timeZone) {
  const edits = await db
    .selectFrom('case_events')
    .select(['caseId', 'at', 'changes'])
    .where('caseId', 'in', caseIds)
    .where('kind', '=', 'edited')
    .execute();
  return edits.flatMap(({ caseId, at, changes }) => {
    /** @type {StoredChange[]} */
    const fields = JSON.parse(changes ?? '[]');
    const { from, to } = fields.find(({ field }) => field === 'amountDue') ?? {};
    if (!from || !to) return [];
    return { caseId, date: dateAt(at, timeZone), cents: toCents(to) - toCents(from) };
  });
}

/**
 * The cases whose history no longer gives what is stored for them.
 * @param {Db} db @param {string[]} caseIds @param {string} timeZone
 */
async function findStale(db, caseIds, timeZone) {
  const cases = await db
    .selectFrom('cases as c')
    .leftJoin('case_outstanding as o', 'o.caseId', 'c.id')
    .select(['c.id', 'c.amountDue', 'c.createdAt', 'o.changes'])
    .where('c.id', 'in', caseIds)
    .execute();
  const events = await db
    .selectFrom('case_events')
    .select((eb) => ['caseId', 'at', eb.ref('toStatus').$notNull().as('status')])
    .where('caseId', 'in', caseIds)
    .where('kind', '=', 'status')
    // Starting leaves a case active. Its event is skipped: on a server whose clock is ahead, it
    // could sort after the closing, and seem to reopen the case.
    .where((eb) => eb('toStatus', '!=', 'in_progress').or('fromStatus', '!=', 'open'))
    .orderBy('at')
    .orderBy('id')
    .execute();
  const lines = await db
    .selectFrom('finance_lines')
    .select(['caseId', 'date', 'kind', 'amount'])
    .where('caseId', 'in', caseIds)
    .execute();
  const eventsOf = groupBy(events, 'caseId');
  const linesOf = groupBy(lines, 'caseId');
  const correctionsOf = groupBy(await readCorrections(db, caseIds, timeZone), 'caseId');

  return cases.flatMap(({ id, amountDue, createdAt, changes: before }) => {
    const opening = { at: createdAt, status: /** @type {const} */ ('open') };
    const statuses = [opening, ...(eventsOf[id] ?? [])].map(({ at, status }) => ({
      date: dateAt(at, timeZone),
      status,
    }));
    const changes = outstandingChanges({
      amountDue,
      corrections: correctionsOf[id] ?? [],
      statuses,
      lines: linesOf[id] ?? [],
    });
    const after = JSON.stringify(changes.map(([date, cents]) => [date, String(cents)]));
    return after === before ? [] : [{ id, before, after }];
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
  await lockFinance(work, actor.councilId);
  const timeZone = await readTimeZone(db, actor.councilId);

  /** @type {Map<string, bigint>} */
  const moves = new Map();
  /** @type {(stored: string | null, sign: bigint) => void} */
  const move = (stored, sign) => {
    for (const [date, cents] of readChanges(stored)) {
      moves.set(date, (moves.get(date) ?? 0n) + sign * BigInt(cents));
    }
  };
  for (const [index, some] of chunk(caseIds, BATCH).entries()) {
    if (index > 0) await setImmediate();
    const stale = await findStale(db, some, timeZone);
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

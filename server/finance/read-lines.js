/** @import { InferResult } from 'kysely' */
/** @import { CaseBalance, FinanceLine, LineFilter } from '../../domain/finance/finance-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import * as z from 'zod';
import { date, id as idField } from '../../domain/fields.js';
import { effectOnBalance, owed, TOTAL_OF_KIND } from '../../domain/finance/finance-rules.js';
import { NO_AGENT } from '../../domain/finance/finance-schemas.js';
import { toDecimal } from '../../domain/finance/money.js';
import { isWithAgent } from '../../domain/finance/payment-rules.js';
import { canReadWorkOf } from '../../domain/permissions.js';
import { dateAt, toIso } from '../../domain/time.js';
import { visibleCases } from '../cases/access.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';
import { isOfCreditor, visibleLines, withAgent } from './access.js';
import { noTotals, presentTotals } from './totals.js';

const position = z.tuple([date, idField]);

/** @param {Db} db @param {Member} actor */
const selectLines = (db, actor) =>
  withAgent(visibleLines(db, actor))
    .leftJoin('finance_lines as reversal', 'reversal.reversesId', 'l.id')
    .leftJoin('payments as p', 'p.lineId', 'l.id')
    .selectAll('l')
    .select(['p.id as paymentId', 'p.receiptNumber', 'p.status', 'p.handedOverAt'])
    .select(['c.reference as caseReference', 'reversal.id as reversedById']);

/** @type {(row: InferResult<ReturnType<typeof selectLines>>[number], actor: Member) => FinanceLine} */
const presentLine = (row, actor) => ({
  ...row,
  amount: toDecimal(row.amount),
  agent: row.agentId ? { id: row.agentId, fullName: row.agentName } : null,
  label: canReadWorkOf(actor, row.createdBy) ? row.label : null,
  reason: canReadWorkOf(actor, row.createdBy) ? row.reason : null,
  payment:
    row.paymentId && row.receiptNumber
      ? { id: row.paymentId, receiptNumber: row.receiptNumber }
      : null,
  withAgent: row.paymentId !== null && isWithAgent(row),
  createdAt: toIso(row.createdAt),
});

/** @param {Db} db @param {Member} actor @param {string} id */
export const findLine = async (db, actor, id) =>
  found(await selectLines(db, actor).where('l.id', '=', id).executeTakeFirst());

/** @type {(db: Db, actor: Member, id: string) => Promise<FinanceLine>} */
export const readLine = async (db, actor, id) => presentLine(await findLine(db, actor, id), actor);

/** @param {Db} db @param {Member} actor @param {LineFilter & { cursor?: string, limit: number }} filter */
export async function listLines(db, actor, filter) {
  const { caseId, creditor, agentId, kind, from, to, cursor, limit } = filter;
  const before = readCursor(cursor, position);
  let query = selectLines(db, actor);
  if (caseId) query = query.where('l.caseId', '=', caseId);
  if (agentId === NO_AGENT) query = query.where('l.agentId', 'is', null);
  else if (agentId) query = query.where('l.agentId', '=', agentId);
  if (creditor) query = query.where(isOfCreditor(actor, creditor));
  if (kind) query = query.where('l.kind', '=', kind);
  // With both ends of a period, SQLite picks the date index over the agent's, which is far slower.
  // For one agent or creditor, the start is therefore applied to the rows below.
  if (from && !agentId && !creditor) query = query.where('l.date', '>=', from);
  if (before) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('l.date', 'l.id'), '<', tuple(...before)),
    );
  } else if (to) query = query.where('l.date', '<=', to);
  const rows = await query
    .orderBy('l.date', 'desc')
    .orderBy('l.id', 'desc')
    .limit(limit + 1)
    .execute();
  const lines = rows
    .filter((row) => !from || row.date >= from)
    .map((row) => presentLine(row, actor));
  return toPage(lines, limit, (line) => [line.date, line.id]);
}

/**
 * As in the reports, a line that an earlier release took with a future date counts from that day.
 * @type {(db: Db, actor: Member, caseId: string, now: number) => Promise<CaseBalance>}
 */
export async function readBalance(db, actor, caseId, now) {
  const rows = await visibleCases(db, actor)
    .leftJoin('finance_lines as l', (join) =>
      join.onRef('l.caseId', '=', 'c.id').on('l.date', '<=', dateAt(now, actor.timeZone)),
    )
    .select(['c.amountDue', 'l.kind', 'l.amount'])
    .where('c.id', '=', caseId)
    .execute();
  const { amountDue } = found(rows[0]);
  const totals = noTotals();
  let balance = BigInt(amountDue);
  for (const { kind, amount } of rows) {
    if (!kind || !amount) continue;
    totals[TOTAL_OF_KIND[kind]] += BigInt(amount);
    balance += effectOnBalance({ kind, amount });
  }
  return {
    ...presentTotals(totals),
    amountDue: toDecimal(amountDue),
    balance: toDecimal(owed(balance)),
    overpaid: toDecimal(owed(-balance)),
  };
}

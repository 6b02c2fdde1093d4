/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { CashReport, Payment, PaymentPage } from '../../domain/finance/payment-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { restrict } from '../../domain/cases/case-fields.js';
import { id as idField } from '../../domain/fields.js';
import { toDecimal } from '../../domain/finance/money.js';
import { NO_HOLDING } from '../../domain/finance/payment-rules.js';
import { gapsIn, receiptNumberOf } from '../../domain/finance/receipt-numbers.js';
import { can } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { caseHolder, isCaseOf } from '../cases/access.js';
import { creditorNameOfLine } from '../finance/attribution.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';

/**
 * `isWithAgent`, worded as its index is.
 * @type {RawBuilder<boolean>}
 */
const WITH_AGENT = sql`p."handedOverAt" is null and p.status <> 'void'
  and p.method in ('cash', 'cheque')`;

/**
 * A person's own payments (`p`) and, with `finance.view`, those of the cases that she sees. `m` is
 * the agent, and `c` the case if the reader sees it: an agent keeps her receipts when her task goes.
 * @param {Db} db
 * @param {Pick<Member, 'id' | 'councilId' | 'permissions'>} actor
 */
function visiblePayments(db, actor) {
  const isKeptToOwnCases = Boolean(caseHolder(actor));
  const all = db
    .selectFrom('payments as p')
    .leftJoin('cases as c', (join) => {
      const ofPayment = join.onRef('c.id', '=', 'p.caseId');
      return isKeptToOwnCases ? ofPayment.on(isCaseOf(actor.id)) : ofPayment;
    })
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'p.councilId').onRef('m.userId', '=', 'p.agentId'),
    )
    .where('p.councilId', '=', actor.councilId);
  if (!can(actor, 'finance.view')) return all.where('p.agentId', '=', actor.id);
  if (!isKeptToOwnCases) return all;
  return all.where((eb) => eb('p.agentId', '=', actor.id).or('c.id', 'is not', null));
}

/**
 * A receipt names the creditor whose statement has its money.
 * @type {RawBuilder<string | null>}
 */
const creditorName = sql`coalesce(${creditorNameOfLine}, c."creditorName")`;

/** @param {Db} db @param {Member} actor */
const selectPayments = (db, actor) =>
  visiblePayments(db, actor)
    .leftJoin('finance_lines as l', 'l.id', 'p.lineId')
    .selectAll('p')
    .select(['m.fullName', 'c.reference', 'c.debtorName', creditorName.as('creditorName')]);

/** @type {(row: InferResult<ReturnType<typeof selectPayments>>[number], actor: Member) => Payment} */
function presentPayment(row, actor) {
  return {
    ...row,
    key: row.agentId === actor.id ? row.key : null,
    amount: toDecimal(row.amount),
    at: toIso(row.at),
    agent: { id: row.agentId, fullName: row.fullName },
    caseId: row.reference === null ? null : row.caseId,
    caseReference: row.reference ?? row.caseReference,
    ...restrict(actor, { creditorName: row.creditorName, debtorName: row.debtorName }),
    handedOverAt: row.handedOverAt === null ? null : toIso(row.handedOverAt),
  };
}

/** @type {(db: Db, actor: Member, ids: string[]) => Promise<Payment[]>} */
export async function readPayments(db, actor, ids) {
  const rows = await selectPayments(db, actor).where('p.id', 'in', ids).execute();
  return rows.map((row) => presentPayment(row, actor));
}

/** @type {(db: Db, actor: Member, id: string) => Promise<Payment>} */
export const readPayment = async (db, actor, id) => found((await readPayments(db, actor, [id]))[0]);

/** @type {(db: Db, actor: Member, agentId?: string) => Promise<CashReport['byAgent']>} */
async function readHoldings(db, actor, agentId) {
  /** @type {(method: string) => RawBuilder<string>} */
  const sumOf = (method) =>
    sql`cast(sum(case when p.method = ${method} then p.amount else 0 end) as text)`;
  const carried = visiblePayments(db, actor).where(WITH_AGENT);
  const rows = await (agentId ? carried.where('p.agentId', '=', agentId) : carried)
    .select(['p.agentId', 'm.fullName', sumOf('cash').as('cash'), sumOf('cheque').as('cheque')])
    .select(({ fn }) => fn.countAll().as('count'))
    .groupBy(['p.agentId', 'm.fullName'])
    .orderBy('p.agentId')
    .execute();
  return rows.map((row) => ({
    agent: { id: row.agentId, fullName: row.fullName },
    cash: toDecimal(BigInt(row.cash)),
    cheque: toDecimal(BigInt(row.cheque)),
    count: Number(row.count),
  }));
}

/**
 * One agent's payments, the latest to arrive first.
 * @param {Db} db
 * @param {Member} actor
 * @param {{ agentId?: string, withAgent?: boolean, cursor?: string, limit: number }} query
 * @returns {Promise<PaymentPage>}
 */
export async function listPayments(db, actor, { agentId = actor.id, withAgent, cursor, limit }) {
  const before = readCursor(cursor, idField);
  let query = selectPayments(db, actor).where('p.agentId', '=', agentId);
  if (withAgent) query = query.where(WITH_AGENT);
  if (before) query = query.where('p.id', '<', before);
  const rows = await query
    .orderBy('p.id', 'desc')
    .limit(limit + 1)
    .execute();
  const payments = rows.map((row) => presentPayment(row, actor));
  const [holding = NO_HOLDING] = await readHoldings(db, actor, agentId);
  return { ...toPage(payments, limit, ({ id }) => id), holding };
}

/** @type {(db: Db, councilId: string) => Promise<CashReport['gaps']>} */
async function readGaps(db, councilId) {
  const numbered = db
    .selectFrom('payments')
    .where('councilId', '=', councilId)
    .where('counter', '>', 0);
  // With `count(distinct …)`, PostgreSQL would sort every payment.
  const broken = await db
    .selectFrom(numbered.select(['agentId', 'series', 'counter']).distinct().as('numbers'))
    .select(['agentId', 'series'])
    .groupBy(['agentId', 'series'])
    .having(sql`count(*)`, '<', sql`max(counter)`)
    .execute();
  const gaps = [];
  for (const { agentId, series } of broken) {
    const ofSeries = numbered.where('agentId', '=', agentId).where('series', '=', series);
    const arrived = await ofSeries.select('counter').orderBy('counter').execute();
    const agent = await db
      .selectFrom('memberships')
      .select(['userId as id', 'fullName'])
      .where('councilId', '=', councilId)
      .where('userId', '=', agentId)
      .executeTakeFirstOrThrow();
    for (const run of gapsIn(arrived.map(({ counter }) => Number(counter)))) {
      const [first, last] = run.map((counter) => receiptNumberOf(series ?? '', counter));
      gaps.push({ agent, first, last });
    }
  }
  return gaps;
}

/**
 * A series runs across cases, so its gaps are for those who see them all.
 * @type {(db: Db, actor: Member) => Promise<CashReport>}
 */
export const readCashReport = async (db, actor) => ({
  byAgent: await readHoldings(db, actor),
  gaps: caseHolder(actor) ? [] : await readGaps(db, actor.councilId),
});

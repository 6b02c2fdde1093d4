/** @import { RawBuilder } from 'kysely' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { addMonths, monthOf } from '../../domain/finance/periods.js';
import { addDays } from '../../domain/time.js';
import { caseIdsOf } from '../cases/access.js';
import { readChanges } from './outstanding.js';
import { lineAsTotals } from './sums.js';

/**
 * Cents come as text, since their sums can pass 2^53.
 * @typedef {{ part: 'month' | 'agent', key: string, fullName: string | null,
 *   billed: string, costs: string, collected: string }} ReportRow
 * @typedef {{ rows: ReportRow[], outstanding: bigint }} ReportRows
 */

const sums = sql`cast(sum(billed) as text) as billed, cast(sum(costs) as text) as costs,
  cast(sum(collected) as text) as collected`;

/**
 * One statement, so that the two breakdowns always agree.
 * @type {(figures: RawBuilder<unknown>, councilId: string) => RawBuilder<ReportRow>}
 */
const byMonthAndAgent = (figures, councilId) => sql`
  with figures as (${figures})
  select 'month' as part, month as key, null as "fullName", ${sums} from figures group by month
  union all
  select 'agent', cast(f."agentId" as text), (
      select "fullName" from memberships
      where "councilId" = ${councilId} and "userId" = f."agentId"), ${sums}
  from figures as f group by f."agentId"`;

/**
 * Cuts a period into whole months and the odd days before and after them. Each range stops short
 * of its second bound, and may be empty.
 * @param {Period} period
 */
function cutPeriod({ from, to }) {
  const end = addDays(to, 1);
  const firstMonth = addMonths(monthOf(addDays(from, -1)), 1);
  const endMonth = monthOf(end);
  const hasWholeMonths = firstMonth < endMonth;
  const headEnd = hasWholeMonths ? `${firstMonth}-01` : end;
  const tailStart = hasWholeMonths ? `${endMonth}-01` : end;
  return { from, headEnd, firstMonth, endMonth, tailStart, end };
}

/** @param {Db} db @param {ReturnType<typeof cutPeriod> & { councilId: string }} values */
async function selectRolledUp(
  db,
  { councilId, from, headEnd, firstMonth, endMonth, tailStart, end },
) {
  /** @type {(span: 'day' | 'month', start: string, stop: string) => RawBuilder<unknown>} */
  const within = (span, start, stop) =>
    sql`"councilId" = ${councilId} and span = ${sql.lit(span)}
        and period >= ${start} and period < ${stop}`;
  const columns = sql`"agentId", billed, costs, collected from finance_sums`;
  const figures = sql`
      select period as month, ${columns} where ${within('month', firstMonth, endMonth)}
      union all select substr(period, 1, 7), ${columns} where ${within('day', from, headEnd)}
      union all select substr(period, 1, 7), ${columns} where ${within('day', tailStart, end)}`;
  // '2027-03' sorts just before '2027-03-01', so a month also serves as a bound for days.
  /** @type {RawBuilder<ReportRow | { part: 'outstanding', key: string | null }>} */
  const report = sql`
      ${byMonthAndAgent(figures, councilId)}
      union all
      select 'outstanding', cast(sum(change) as text), null, null, null, null from (
        select change from outstanding_changes where ${within('month', '', endMonth)}
        union all
        select change from outstanding_changes where ${within('day', endMonth, end)}) as changes`;
  return (await report.execute(db)).rows;
}

/**
 * The whole council's figures, from its roll-ups.
 * @type {(db: Db, actor: Member, period: Period) => Promise<ReportRows>}
 */
export async function councilRows(db, { councilId }, period) {
  const rows = await selectRolledUp(db, { councilId, ...cutPeriod(period) });
  return {
    rows: rows.filter((row) => row.part !== 'outstanding'),
    outstanding: BigInt(rows.find((row) => row.part === 'outstanding')?.key ?? 0),
  };
}

/**
 * The figures of the cases that one person may see, which no roll-up can give.
 * @type {(db: Db, actor: Member, period: Period) => Promise<ReportRows>}
 */
export async function ownRows(db, actor, { from, to }) {
  const held = db.selectFrom(caseIdsOf(actor.id, actor.councilId).as('c'));
  const lines = held
    .innerJoin('finance_lines as l', 'l.caseId', 'c.id')
    .select(['l.date', 'l.agentId', 'l.kind', 'l.amount'])
    .where('l.date', '>=', from)
    .where('l.date', '<=', to);
  const figures = sql`
    select substr(date, 1, 7) as month, coalesce("agentId", ${NIL}) as "agentId", ${lineAsTotals}
    from ${lines.as('l')}`;
  const { rows } = await byMonthAndAgent(figures, actor.councilId).execute(db);
  const cases = await held
    .innerJoin('case_outstanding as o', 'o.caseId', 'c.id')
    .select('o.changes')
    .execute();
  const outstanding = cases
    .flatMap(({ changes }) => readChanges(changes))
    .reduce((total, [date, cents]) => (date <= to ? total + BigInt(cents) : total), 0n);
  return { rows, outstanding };
}

/** @import { RawBuilder } from 'kysely' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { RollUp } from './sums.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { addMonths, monthOf } from '../../domain/finance/periods.js';
import { addDays } from '../../domain/time.js';
import { caseIdsOf } from '../cases/access.js';
import { readChanges } from './outstanding.js';
import { lineAsTotals, ROLL_UPS } from './sums.js';

/**
 * Cents come as text, since their sums can pass 2^53.
 * @typedef {{ part: 'month' | 'agent', key: string, fullName: string | null,
 *   billed: string, costs: string, collected: string }} ReportRow
 * @typedef {{ rows: ReportRow[], outstanding: bigint }} ReportRows
 */

export const sums = sql`cast(sum(billed) as text) as billed, cast(sum(costs) as text) as costs,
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

/** @type {(councilId: string, span: 'day' | 'month', start: string, stop: string) => RawBuilder<unknown>} */
const within = (councilId, span, start, stop) =>
  sql`"councilId" = ${councilId} and span = ${sql.lit(span)}
      and period >= ${start} and period < ${stop}`;

/**
 * The rows of a roll-up that add up to a period, each with its month.
 * @type {(rollUp: RollUp, councilId: string, period: Period) => RawBuilder<unknown>}
 */
export function rolledUp(rollUp, councilId, period) {
  const { from, headEnd, firstMonth, endMonth, tailStart, end } = cutPeriod(period);
  const rows = sql`select substr(period, 1, 7) as month, ${ROLL_UPS[rollUp].column},
    billed, costs, collected from ${sql.table(rollUp)}`;
  return sql`${rows} where ${within(councilId, 'month', firstMonth, endMonth)}
    union all ${rows} where ${within(councilId, 'day', from, headEnd)}
    union all ${rows} where ${within(councilId, 'day', tailStart, end)}`;
}

/** @param {Db} db @param {string} councilId @param {Period} period */
async function selectRolledUp(db, councilId, period) {
  const { endMonth, end } = cutPeriod(period);
  const figures = rolledUp('finance_sums', councilId, period);
  // '2027-03' sorts just before '2027-03-01', so a month also serves as a bound for days.
  /** @type {RawBuilder<ReportRow | { part: 'outstanding', key: string | null }>} */
  const report = sql`
      ${byMonthAndAgent(figures, councilId)}
      union all
      select 'outstanding', cast(sum(change) as text), null, null, null, null from (
        select change from outstanding_changes where ${within(councilId, 'month', '', endMonth)}
        union all
        select change from outstanding_changes where ${within(councilId, 'day', endMonth, end)}) as changes`;
  return (await report.execute(db)).rows;
}

/**
 * The whole council's figures, from its roll-ups.
 * @type {(db: Db, actor: Member, period: Period) => Promise<ReportRows>}
 */
export async function councilRows(db, { councilId }, period) {
  const rows = await selectRolledUp(db, councilId, period);
  return {
    rows: rows.filter((row) => row.part !== 'outstanding'),
    outstanding: BigInt(rows.find((row) => row.part === 'outstanding')?.key ?? 0),
  };
}

/** @param {Db} db @param {Pick<Member, 'id' | 'councilId'>} actor */
const ownCases = (db, actor) => db.selectFrom(caseIdsOf(actor.id, actor.councilId).as('c'));

/**
 * A period's lines (`l`) on the cases that a person created or has a task on.
 * @param {Db} db @param {Pick<Member, 'id' | 'councilId'>} actor @param {Period} period
 */
export const ownLines = (db, actor, { from, to }) =>
  ownCases(db, actor)
    .innerJoin('finance_lines as l', 'l.caseId', 'c.id')
    .select(['l.date', 'l.agentId', 'l.creditorKey', 'l.kind', 'l.amount'])
    .where('l.date', '>=', from)
    .where('l.date', '<=', to)
    .as('l');

/**
 * The figures of the cases that one person may see, which no roll-up can give.
 * @type {(db: Db, actor: Member, period: Period) => Promise<ReportRows>}
 */
export async function ownRows(db, actor, { from, to }) {
  const figures = sql`
    select substr(date, 1, 7) as month, coalesce("agentId", ${NIL}) as "agentId", ${lineAsTotals}
    from ${ownLines(db, actor, { from, to })}`;
  const { rows } = await byMonthAndAgent(figures, actor.councilId).execute(db);
  const cases = await ownCases(db, actor)
    .innerJoin('case_outstanding as o', 'o.caseId', 'c.id')
    .select('o.changes')
    .execute();
  const outstanding = cases
    .flatMap(({ changes }) => readChanges(changes))
    .reduce((total, [date, cents]) => (date <= to ? total + BigInt(cents) : total), 0n);
  return { rows, outstanding };
}

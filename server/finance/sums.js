/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { TOTAL_OF_KIND } from '../../domain/finance/finance-rules.js';
import { LINE_KINDS } from '../../domain/finance/finance-schemas.js';
import { monthOf } from '../../domain/finance/periods.js';

/**
 * Each amount goes into its day's row and its month's, so that a year's report reads twelve rows.
 * @param {string} date
 */
export const periodsOf = (date) =>
  /** @type {const} */ ([
    { span: 'day', period: date },
    { span: 'month', period: monthOf(date) },
  ]);

/** The amount of a line (`l`) under `billed`, `costs` or `collected`, with 0 under the other two. */
export const lineAsTotals = sql.join(
  LINE_KINDS.map(
    (kind) =>
      sql`case l.kind when ${sql.lit(kind)} then l.amount else 0 end as ${sql.ref(TOTAL_OF_KIND[kind])}`,
  ),
);

/** Each roll-up, with the column that divides it, and that column's value for a line (`l`). */
export const ROLL_UPS = {
  finance_sums: { column: sql.ref('agentId'), ofLine: sql`coalesce(l."agentId", ${sql.lit(NIL)})` },
  creditor_sums: { column: sql.ref('creditorKey'), ofLine: sql.ref('l.creditorKey') },
};

/** @typedef {keyof typeof ROLL_UPS} RollUp */

const TABLES = /** @type {RollUp[]} */ (Object.keys(ROLL_UPS));

/**
 * @param {Db} db
 * @param {RollUp} rollUp
 * @param {RawBuilder<unknown>} which A condition on stored lines (`l`).
 * @param {1 | -1} [sign] Minus takes them out again.
 */
export function addToRollUp(db, rollUp, which, sign = 1) {
  const { column, ofLine } = ROLL_UPS[rollUp];
  const totals = Object.values(TOTAL_OF_KIND).map((name) => sql.ref(name));
  const table = sql.table(rollUp);
  return sql`
    insert into ${table} ("councilId", span, period, ${column}, ${sql.join(totals)})
    select "councilId", span, period, owner,
      ${sql.join(totals.map((total) => sql`${sql.lit(sign)} * sum(${total})`))}
    from (
      select l."councilId", span, ${ofLine} as owner, ${lineAsTotals},
        case span when 'day' then l.date else substr(l.date, 1, 7) end as period
      from finance_lines as l cross join (select 'day' as span union all select 'month') as spans
      where ${which}) as lines
    group by "councilId", span, period, owner
    on conflict ("councilId", span, period, ${column}) do update
    set ${sql.join(totals.map((total) => sql`${total} = ${table}.${total} + excluded.${total}`))}`.execute(
    db,
  );
}

/** @type {(db: Db, lineIds: string[]) => Promise<void>} */
export async function addToSums(db, lineIds) {
  for (const table of TABLES) await addToRollUp(db, table, sql`l.id in (${sql.join(lineIds)})`);
}

/** @type {(db: Db, councilId: string) => Promise<void>} */
export async function rebuildSums(db, councilId) {
  for (const table of TABLES) {
    await db.deleteFrom(table).where('councilId', '=', councilId).execute();
    await addToRollUp(db, table, sql`l."councilId" = ${councilId}`);
  }
}

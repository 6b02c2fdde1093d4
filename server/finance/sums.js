/** @import { Db, Tables } from '../db/tables.js' */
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

/** @typedef {Pick<Tables['finance_lines'], 'councilId' | 'agentId' | 'date' | 'kind' | 'amount'>} SummedLine */

/** @type {(db: Db, line: SummedLine, count: number) => Promise<unknown>} */
export function addToSums(db, { councilId, agentId, date, kind, amount }, count) {
  const total = TOTAL_OF_KIND[kind];
  const cents = BigInt(amount) * BigInt(count);
  const sums = { billed: 0n, costs: 0n, collected: 0n, [total]: cents };
  return db
    .insertInto('finance_sums')
    .values(periodsOf(date).map((key) => ({ councilId, agentId: agentId ?? NIL, ...key, ...sums })))
    .onConflict((clash) =>
      clash
        .columns(['councilId', 'span', 'period', 'agentId'])
        .doUpdateSet({ [total]: sql`${sql.ref(`finance_sums.${total}`)} + ${cents}` }),
    )
    .execute();
}

/** @type {(db: Db, councilId: string) => Promise<void>} */
export async function rebuildSums(db, councilId) {
  await db.deleteFrom('finance_sums').where('councilId', '=', councilId).execute();
  await sql`
    insert into finance_sums
    select "councilId", 'day', date, coalesce("agentId", ${NIL}), sum(billed), sum(costs), sum(collected)
    from (
      select "councilId", date, "agentId", ${lineAsTotals}
      from finance_lines as l where "councilId" = ${councilId}) as lines
    group by "councilId", date, "agentId"`.execute(db);
  await sql`
    insert into finance_sums
    select "councilId", 'month', substr(period, 1, 7), "agentId", sum(billed), sum(costs), sum(collected)
    from finance_sums where "councilId" = ${councilId}
    group by "councilId", substr(period, 1, 7), "agentId"`.execute(db);
}

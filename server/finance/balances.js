// Each case carries the total of its lines, so that a list shows what is left to pay at no cost.
/** @import { RawBuilder } from 'kysely' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { sql } from 'kysely';
import { owed } from '../../domain/finance/finance-rules.js';
import { toDecimal } from '../../domain/finance/money.js';
import { dateAt, startOfDay } from '../../domain/time.js';
import { enqueue } from '../jobs/queue.js';
import { readBooks } from './books.js';

export const RECOUNT_JOB = 'recount_balance';

/**
 * As in the reports, a line that an earlier release took with a future date counts from that day.
 * @type {(db: Db, column: 'id' | 'councilId', values: string[], today: string) => Promise<unknown>}
 */
export function recountBalances(db, column, values, today) {
  /** @type {RawBuilder<number | null>} */
  const linesTotal = sql`(select sum(case when kind = 'collection' then -amount else amount end)
    from finance_lines where "caseId" = cases.id and date <= ${today})`;
  return db
    .updateTable('cases')
    .set({ linesTotal })
    .where(column, 'in', values)
    .where('linesTotal', 'is distinct from', linesTotal)
    .execute();
}

/**
 * The job of a case that has such lines: it comes back on the day of each.
 * @type {(transaction: Transaction, caseId: string) => Promise<void>}
 */
export async function followFutureLines(transaction, caseId) {
  const { context, db, now } = transaction;
  const theCase = db.selectFrom('cases').select('councilId').where('id', '=', caseId);
  const { councilId } = await context.database.forUpdate(theCase).executeTakeFirstOrThrow();
  const { timeZone: zone } = await readBooks(db, councilId);
  const today = dateAt(now, zone);
  await recountBalances(db, 'id', [caseId], today);
  const next = await db
    .selectFrom('finance_lines')
    .select('date')
    .where('caseId', '=', caseId)
    .where('date', '>', today)
    .orderBy('date')
    .executeTakeFirst();
  if (next) await enqueue(transaction, RECOUNT_JOB, caseId, startOfDay(next.date, zone));
}

/** @param {Pick<Tables['cases'], 'amountDue' | 'linesTotal'>} theCase */
export const balanceOf = ({ amountDue, linesTotal }) =>
  toDecimal(owed(BigInt(amountDue + (linesTotal ?? 0))));

// Each case carries the total of its lines, so that a list shows what is left to pay at no cost.
/** @import { RawBuilder } from 'kysely' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { owed } from '../../domain/finance/finance-rules.js';
import { toDecimal } from '../../domain/finance/money.js';

/** @type {RawBuilder<number | null>} */
const LINES_TOTAL = sql`(select sum(case when kind = 'collection' then -amount else amount end)
  from finance_lines where "caseId" = cases.id)`;

/** @type {(db: Db, column: 'id' | 'councilId', value: string) => Promise<unknown>} */
export const recountBalances = (db, column, value) =>
  db
    .updateTable('cases')
    .set({ linesTotal: LINES_TOTAL })
    .where(column, '=', value)
    .where('linesTotal', 'is distinct from', LINES_TOTAL)
    .execute();

/** @param {Pick<Tables['cases'], 'amountDue' | 'linesTotal'>} theCase */
export const balanceOf = ({ amountDue, linesTotal }) =>
  toDecimal(owed(BigInt(amountDue + (linesTotal ?? 0))));

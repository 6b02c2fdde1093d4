/** @import { FinanceReport } from '../../domain/finance/finance-schemas.js' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { ReportRow } from './report-rows.js' */
import { NIL } from 'uuid';
import { toDecimal } from '../../domain/finance/money.js';
import { monthsIn } from '../../domain/finance/periods.js';
import { can } from '../../domain/permissions.js';
import { councilRows, ownRows } from './report-rows.js';
import { noTotals, presentTotals } from './totals.js';

/** @type {(a: ReportRow, b: ReportRow) => number} */
const mostBilledFirst = (a, b) =>
  Number(b.billed) - Number(a.billed) ||
  Number(b.collected) - Number(a.collected) ||
  (a.key < b.key ? 1 : -1);

/** @param {ReportRow} row */
function presentAgent(row) {
  const agent = row.key === NIL ? null : { id: row.key, fullName: row.fullName };
  return { agentId: agent?.id ?? null, agent, ...presentTotals(row) };
}

/** @type {(db: Db, actor: Member, period: Period) => Promise<FinanceReport>} */
export async function readReport(db, actor, period) {
  const read = can(actor, 'case.view_all') ? councilRows : ownRows;
  const { rows, outstanding } = await read(db, actor, period);
  const months = new Map(rows.filter((row) => row.part === 'month').map((row) => [row.key, row]));
  const totals = noTotals();
  for (const { billed, costs, collected } of months.values()) {
    totals.billed += BigInt(billed);
    totals.costs += BigInt(costs);
    totals.collected += BigInt(collected);
  }
  return {
    ...period,
    ...presentTotals(totals),
    outstanding: toDecimal(outstanding),
    byMonth: monthsIn(period).map((month) => ({
      month,
      ...presentTotals(months.get(month) ?? noTotals()),
    })),
    byAgent: rows
      .filter((row) => row.part === 'agent')
      .sort(mostBilledFirst)
      .map(presentAgent),
  };
}

/** @import { Generated } from 'kysely' */
/** @import { PaymentMethod } from '../../../domain/finance/finance-schemas.js' */
/** @import { Sum } from './07-finance.js' */

/**
 * @typedef {object} Tables
 * @property {{ method: PaymentMethod | null, label: string | null, creditorKey: Generated<string> }} finance_lines
 *   `creditorKey` is derived: see server/finance/attribution.js.
 * @property {{ bookedOn: string | null }} case_events
 *   The day on which it counts in the books, where that is not the day of `at`.
 * @property {{ councilId: string, through: string }} closed_books
 * @property {{ caseId: string, through: string, councilId: string, creditorKey: string,
 *   creditorName: string }} former_creditors
 *   Whose a case was up to a closed day, where it has since passed to another.
 * @property {{ councilId: string, span: 'month' | 'day', period: string, creditorKey: string,
 *   billed: Sum, costs: Sum, collected: Sum }} creditor_sums
 *   Derived, as `finance_sums` is.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => {
  const bytewise = kind === 'sqlite' ? 'text' : 'text collate "C"';
  const clustered = kind === 'sqlite' ? 'without rowid' : '';
  /** @param {string} lineKind */
  const total = (lineKind) => `sum(case kind when '${lineKind}' then amount else 0 end)`;
  return [
    `alter table finance_lines add column method text`,
    `alter table finance_lines add column label text`,
    `alter table finance_lines add column "creditorKey" ${bytewise} not null default ''`,
    `update finance_lines set "creditorKey" = c."creditorKey" from cases as c where c.id = "caseId"`,
    `create index finance_lines_by_creditor on finance_lines ("councilId", "creditorKey", date, id)`,
    `alter table case_events add column "bookedOn" text`,
    `create table closed_books (
      "councilId" ${uuid} primary key references councils (id), through ${bytewise} not null)`,
    `create table former_creditors (
      "caseId" ${uuid} not null references cases (id), through ${bytewise} not null,
      "councilId" ${uuid} not null, "creditorKey" ${bytewise} not null, "creditorName" text not null,
      primary key ("caseId", through))`,
    `create index former_creditors_by_key on former_creditors ("councilId", "creditorKey")`,
    `create table creditor_sums (
      "councilId" ${uuid} not null, span text not null, period ${bytewise} not null,
      "creditorKey" ${bytewise} not null, billed bigint not null, costs bigint not null,
      collected bigint not null, primary key ("councilId", span, period, "creditorKey")) ${clustered}`,
    `insert into creditor_sums
      select "councilId", 'day', date, "creditorKey",
        ${total('fee')}, ${total('cost')}, ${total('collection')}
      from finance_lines group by "councilId", date, "creditorKey"`,
    `insert into creditor_sums
      select "councilId", 'month', substr(period, 1, 7), "creditorKey",
        sum(billed), sum(costs), sum(collected)
      from creditor_sums group by "councilId", substr(period, 1, 7), "creditorKey"`,
    ...(kind === 'postgres' ? ['analyze finance_lines', 'analyze creditor_sums'] : []),
  ];
};

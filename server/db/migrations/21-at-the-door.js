/**
 * @typedef {object} Tables
 * @property {{ instructions: string | null, returnOn: string | null }} tasks
 *   `returnOn` is that of the task's latest visit.
 * @property {{ returnOn: string | null }} visits
 * @property {{ linesTotal: number | null }} cases
 *   What its finance lines add to the amount due, if it has any. Derived: see `recountBalances`.
 */

/** @type {import('../tables.js').Statements} */
export const statements = () => [
  `alter table tasks add column instructions text`,
  `alter table tasks add column "returnOn" text`,
  `alter table visits add column "returnOn" text`,
  `alter table cases add column "linesTotal" bigint`,
  `update cases set "linesTotal" = (
      select sum(case when kind = 'collection' then -amount else amount end)
      from finance_lines where "caseId" = cases.id)
    where id in (select "caseId" from finance_lines)`,
];

/**
 * @typedef {object} Tables
 * @property {{ instructions: string | null, returnOn: string | null }} tasks
 *   `returnOn` is that of the task's latest visit.
 * @property {{ returnOn: string | null }} visits
 * @property {{ linesTotal: number | null }} cases
 *   What its finance lines add to the amount due, if it has any. Derived: see `recountBalances`.
 */

/**
 * Earlier releases took lines dated in the future. A job then counts each from its own day.
 * @param {string} today In UTC, which is at most a day ahead of any council's.
 */
export const orderRecounts = (today) => `insert into jobs (id, kind, payload, "runAt", attempts)
  select distinct "caseId", 'recount_balance', '"' || "caseId" || '"', 0, 0
  from finance_lines where date >= '${today}'`;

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
  orderRecounts(new Date().toISOString().slice(0, 10)),
];

/** @import { PaymentMethod, PaymentStatus } from '../../../domain/finance/payment-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, agentId: string, key: string | null,
 *   receiptNumber: string, series: string | null, counter: number | null, amount: number,
 *   method: PaymentMethod, at: number, status: PaymentStatus, caseReference: string,
 *   caseId: string | null, visitId: string | null, lineId: string | null, entryId: string | null,
 *   handedOverAt: number | null, handedOverTo: string | null }} payments
 *   Every receipt that has reached the server. `at` is the time at the door, and `key` its visit's.
 *   `lineId` is its collection, once it is booked. `entryId` is the held entry that it came in or
 *   became, and it has no `caseId` or `visitId` while its whole visit is held.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table payments (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    "agentId" ${uuid} not null, key ${uuid}, "receiptNumber" text not null, series text,
    counter integer, amount bigint not null, method text not null, at bigint not null,
    status text not null, "caseReference" text not null, "caseId" ${uuid} references cases (id),
    "visitId" ${uuid}, "lineId" ${uuid} references finance_lines (id),
    "entryId" ${uuid} references held_entries (id), "handedOverAt" bigint, "handedOverTo" ${uuid})`,
  `create index payments_by_agent on payments ("councilId", "agentId", id)`,
  `create index payments_by_number on payments ("councilId", "agentId", series, counter)`,
  `create index payments_with_agents on payments ("councilId", "agentId", id)
    where "handedOverAt" is null and status <> 'void' and method in ('cash', 'cheque')`,
  `create unique index payments_by_visit on payments ("visitId")`,
  `create unique index payments_by_line on payments ("lineId")`,
  `create unique index payments_by_entry on payments ("entryId") where "entryId" is not null`,
];

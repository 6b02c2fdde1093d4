/**
 * @typedef {object} Tables
 * @property {{ taskId: string, until: number, lat: number, lon: number }} former_positions
 *   Where a task's address stood before each of its moves.
 * @property {{ arrivedVoid: 0 | 1 }} location_checks
 *   It was judged against a position that the address had already left.
 * @property {{ photosToCome: number }} visits
 * @property {{ caseReferences: string | null }} notifications
 *   Of tasks that left the reader's list, as they were then: she may never read them again.
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ uuid }) => [
  `create table former_positions (
    "taskId" ${uuid} not null references tasks (id), until bigint not null,
    lat double precision not null, lon double precision not null, primary key ("taskId", until))`,
  `alter table location_checks add column "arrivedVoid" smallint not null default 0`,
  `alter table visits add column "photosToCome" integer not null default 0`,
  `alter table notifications add column "caseReferences" text`,
];

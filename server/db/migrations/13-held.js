/** @import { HeldCause, HeldKind, HeldStatus } from '../../../domain/held/held-schemas.js' */
/** @import { TaskType } from '../../../domain/tasks/task-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ epoch: import('kysely').Generated<number> }} installation
 * @property {{ id: string, councilId: string, userId: string, cause: HeldCause, originId: string,
 *   caseReference: string, taskType: TaskType, status: HeldStatus, taskId: string | null,
 *   reason: string | null, settledBy: string | null }} held_records
 *   One person's work on the task `originId`, which may not exist. `taskId` is where it was filed.
 * @property {{ id: string, councilId: string, recordId: string, key: string, kind: HeldKind,
 *   body: string, at: number, timeUnconfirmed: 0 | 1, receivedAt: number, fileKey: string | null,
 *   thumbnailKey: string | null }} held_entries
 *   `body` is JSON. A photo's files pass to `attachments` when it is filed.
 * @property {{ holder: string, councilId: string, userId: string, until: number, spent: 0 | 1 }} hand_ins
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => [
  `alter table installation add column epoch bigint not null default 0`,
  // After a restore, versions go on from the epoch. SQLite's integers are wide enough already.
  ...(kind === 'postgres' ? ['tasks', 'cases', 'receipts'] : []).map(
    (table) => `alter table ${table} alter column version type bigint`,
  ),
  `create table held_records (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    "userId" ${uuid} not null, cause text not null, "originId" ${uuid} not null,
    "caseReference" text not null, "taskType" text not null, status text not null,
    "taskId" ${uuid} references tasks (id), reason text, "settledBy" ${uuid})`,
  `create index held_records_by_status on held_records ("councilId", status, id)`,
  `create index held_records_by_author on held_records ("userId", "originId")`,
  `create table held_entries (
    id ${uuid} primary key, "councilId" ${uuid} not null,
    "recordId" ${uuid} not null references held_records (id), key ${uuid} not null,
    kind text not null, body text not null, at bigint not null,
    "timeUnconfirmed" smallint not null, "receivedAt" bigint not null, "fileKey" text,
    "thumbnailKey" text)`,
  `create index held_entries_by_record on held_entries ("recordId")`,
  `create table hand_ins (
    holder text not null, "councilId" ${uuid} not null, "userId" ${uuid} not null,
    until bigint not null, spent smallint not null, primary key (holder, "councilId"))`,
];

/**
 * @typedef {object} Tables
 * @property {{ councilId: string, userId: string, key: string, fingerprint: string,
 *   recordId: string, version: number | null, refusal: string | null }} receipts
 * @property {{ id: string, kind: string, payload: string, runAt: number, attempts: number }} jobs
 * @property {{ id: string, councilId: string, userId: string | null, action: string,
 *   targetId: string | null, details: string, note: string | null, at: number }} audit_log
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => [
  `create table receipts (
    "councilId" ${uuid} not null, "userId" ${uuid} not null, key ${uuid} not null,
    fingerprint text not null, "recordId" ${uuid} not null, version integer, refusal text,
    primary key ("userId", "councilId", key)) ${kind === 'sqlite' ? 'without rowid' : ''}`,
  `create table jobs (
    id ${uuid} primary key, kind text not null, payload text not null,
    "runAt" bigint not null, attempts integer not null)`,
  `create index jobs_by_time on jobs (kind, "runAt")`,
  `create table audit_log (
    id ${uuid} primary key, "councilId" ${uuid} not null references councils (id),
    "userId" ${uuid}, action text not null, "targetId" ${uuid}, details text not null, note text,
    at bigint not null)`,
  `create index audit_log_by_council on audit_log ("councilId", id)`,
];

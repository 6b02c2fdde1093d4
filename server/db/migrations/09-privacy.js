/** @import { DeletionStatus } from '../../../domain/accounts/privacy-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, userId: string, status: DeletionStatus, at: number,
 *   answeredAt: number | null, reason: string | null }} deletion_requests
 */

const REFUSAL = "'The audit log is append-only.'";

const APPEND_ONLY = {
  sqlite: ['update', 'delete'].map(
    (verb) => `create trigger audit_log_no_${verb} before ${verb} on audit_log
      begin select raise(abort, ${REFUSAL}); end`,
  ),
  postgres: [
    `create function refuse_audit_change() returns trigger language plpgsql
      as $$ begin raise exception ${REFUSAL}; end $$`,
    `create trigger audit_log_append_only before update or delete or truncate on audit_log
      for each statement execute function refuse_audit_change()`,
  ],
};

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => [
  `create table deletion_requests (
    id ${uuid} primary key, "councilId" ${uuid} not null, "userId" ${uuid} not null,
    status text not null, at bigint not null, "answeredAt" bigint, reason text,
    foreign key ("councilId", "userId") references memberships ("councilId", "userId"))`,
  `create index deletion_requests_by_council on deletion_requests ("councilId", id)`,
  `create unique index deletion_requests_pending on deletion_requests ("councilId", "userId")
    where status = 'pending'`,
  `drop index if exists audit_log_by_council`,
  `create index audit_log_by_time on audit_log ("councilId", at, id)`,
  `create index audit_log_by_action on audit_log ("councilId", action, at, id)`,
  `create index audit_log_by_author on audit_log ("councilId", "userId", at, id)`,
  `create index audit_log_by_target on audit_log ("councilId", "targetId", at, id)`,
  ...APPEND_ONLY[kind],
];

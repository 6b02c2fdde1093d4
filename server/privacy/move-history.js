/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';

/** Every column that names a member in a record that stays, apart from the append-only audit log. */
const MEMBER_COLUMNS = {
  cases: ['createdBy'],
  case_events: ['userId'],
  attachments: ['userId'],
  tasks: ['assigneeId', 'createdBy'],
  task_events: ['userId', 'assigneeId'],
  location_checks: ['userId'],
  visits: ['userId'],
  imports: ['userId'],
  finance_lines: ['agentId', 'createdBy'],
  finance_sums: ['agentId'],
  payments: ['agentId', 'handedOverTo'],
  notifications: ['actorId'],
  held_records: ['userId', 'settledBy'],
  hand_ins: ['userId'],
  deletion_requests: ['userId'],
};

/** @type {(table: string, councilId: string) => import('kysely').RawBuilder<unknown>} */
function belongsTo(table, councilId) {
  const own = sql`"councilId" = ${councilId}`;
  if (table === 'task_events') return sql`"taskId" in (select id from tasks where ${own})`;
  const viaCase = table === 'case_events' || table === 'attachments';
  return viaCase ? sql`"caseId" in (select id from cases where ${own})` : own;
}

/** @type {(db: Db, councilId: string, fromId: string, toId: string) => Promise<void>} */
export async function moveHistory(db, councilId, fromId, toId) {
  for (const [table, columns] of Object.entries(MEMBER_COLUMNS)) {
    for (const column of columns.map((name) => sql.id(name))) {
      await sql`update ${sql.id(table)} set ${column} = ${toId}
        where ${column} = ${fromId} and ${belongsTo(table, councilId)}`.execute(db);
    }
  }
}

/** @import { Generated } from 'kysely' */
/** @import { Thread } from '../../notifications/concerns.js' */

/**
 * @typedef {object} Tables
 * @property {{ thread: Thread | null, notes: Generated<number>, trouble: Generated<0 | 1>,
 *   groupId: string | null }} notifications
 *   A person has one row for each `thread` of a task, and `notes` counts the notes that it took in.
 * @property {{ groupId: string, recordId: string }} notification_groups
 *   The tasks or cases of a notification that is about several.
 * @property {{ doneAt: number | null }} tasks The time of the tap on Done.
 */

const REMEDIES = ['position_corrected', 'location_lifted'];

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => [
  `alter table tasks add column "doneAt" bigint`,
  `update tasks set "doneAt" = (select max(at) from task_events
      where "taskId" = tasks.id and kind = 'status' and "toStatus" = 'done')
    where status = 'done'`,
  `create index tasks_by_done on tasks ("councilId", "doneAt", "assigneeId")
    where "doneAt" is not null`,

  'alter table notifications add column thread text',
  'alter table notifications add column notes integer not null default 0',
  'alter table notifications add column trouble smallint not null default 0',
  `alter table notifications add column "groupId" ${uuid}`,
  `update notifications set trouble = 1 where "eventType" in
    ('task_blocked', 'check_in_failed', 'change_not_applied', 'record_held', 'overdue')`,
  `create unique index notifications_by_thread on notifications ("targetId", "userId", thread)
    where thread is not null`,
  `create index notifications_of_trouble on notifications ("userId", "councilId", at)
    where trouble = 1`,
  `create table notification_groups (
    "groupId" ${uuid} not null, "recordId" ${uuid} not null,
    primary key ("groupId", "recordId")) ${kind === 'sqlite' ? 'without rowid' : ''}`,

  `update notifications set "eventType" = detail, detail = null
    where "eventType" = 'note_added' and detail is not null`,
  // "Note added" used to rule these too, so what a council had silenced stays silent.
  ...REMEDIES.map(
    (eventType) => `insert into notification_rules
      select "councilId", '${eventType}', 0 from notification_rules
      where "eventType" = 'note_added' and enabled = 0`,
  ),
];

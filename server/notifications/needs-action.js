/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
import { sql } from 'kysely';
import { reviewsHeldRecords } from '../../domain/held/held-schemas.js';
import { can } from '../../domain/permissions.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { DAY } from '../../domain/time.js';

/** Older trouble is found in the lists. The limit keeps the filter quick after years of work. */
const NEEDS_ACTION_FOR = 30 * DAY;

const NO_REMEDY_SINCE = sql`not exists (
  select 1 from task_events as e left join location_checks as l on l.id = e.id
  where e."taskId" = t.id and e.id > n.id
    and (l.passed = 1 or e.kind in ('location_lifted', 'position_corrected')))`;

/**
 * Whether a notification (`n`) tells of trouble that still stands. Where no record can say so, as
 * for a change that was not applied, reading it settles it.
 * @type {(reader: Member, now: number) => RawBuilder<boolean>}
 */
export function needsAction(reader, now) {
  const inSight = can(reader, 'task.view_all') ? sql`true` : sql`t."assigneeId" = ${reader.id}`;
  /** @param {RawBuilder<unknown>} condition */
  const itsOpenTask = (condition) => sql`exists (select 1 from tasks as t
    where t.id = n."targetId" and t.rank <= ${LAST_OPEN_RANK} and ${inSight} and ${condition})`;
  const isOverdue = sql`t.rank < ${now}`;
  const anyOverdueInGroup = sql`exists (select 1 from notification_groups as g
    where g."groupId" = n."groupId"
      and (select ${isOverdue} and ${inSight} from tasks as t where t.id = g."recordId"))`;
  const isHeld = sql`(select status from held_records where id = n."targetId") = 'held'`;

  return sql`(n.trouble = 1 and n.at > ${now - NEEDS_ACTION_FOR} and case n."eventType"
    when 'task_blocked' then ${itsOpenTask(sql`t.status = 'blocked'`)}
    when 'check_in_failed' then ${itsOpenTask(NO_REMEDY_SINCE)}
    when 'overdue' then ${itsOpenTask(isOverdue)} or ${anyOverdueInGroup}
    when 'record_held' then ${reviewsHeldRecords(reader) ? isHeld : sql`false`}
    else n.read = 0 end)`;
}

/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { StoredTask } from '../tasks/read.js' */
/** @import { Notice } from './notify.js' */
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { can } from '../../domain/permissions.js';

/**
 * @typedef {{ task: StoredTask, event: TaskEvent, previousAssigneeId?: string }} Happening
 * @typedef {Pick<Notice, 'eventType' | 'detail' | 'assigneeId' | 'followerId' | 'managers'>} Concern
 */

const NOBODY = { detail: null, assigneeId: null, followerId: null, managers: false };

/**
 * A record that arrives after its task was reassigned, cancelled or closed needs a manager's eye.
 * @type {(task: StoredTask, actor: Member) => boolean}
 */
const isLate = (task, actor) =>
  task.status === 'cancelled' ||
  !isCaseActive(task.caseStatus) ||
  (task.assigneeId !== actor.id && !can(actor, 'task.assign'));

/**
 * Who hears of an event on a task, and as what.
 * @type {(happening: Happening, actor: Member) => Concern[]}
 */
export function concernsOf({ task, event, previousAssigneeId }, actor) {
  const assignee = { ...NOBODY, assigneeId: task.assigneeId };
  const assigneeAndAuthor = { ...assignee, followerId: task.createdBy };
  const managers = { ...NOBODY, managers: true };

  switch (event.kind) {
    case 'assigned':
      if (!previousAssigneeId) return [{ ...assignee, eventType: 'task_assigned' }];
      return [
        { ...assignee, eventType: 'task_assigned' },
        { ...NOBODY, assigneeId: previousAssigneeId, eventType: 'task_assigned', detail: 'taken' },
      ];
    case 'status':
      return event.toStatus === 'blocked'
        ? [{ ...assigneeAndAuthor, managers: true, eventType: 'task_blocked' }]
        : [{ ...assigneeAndAuthor, eventType: 'status_changed', detail: statusDetail(event) }];
    case 'not_applied':
      return [{ ...managers, eventType: 'change_not_applied' }];
    case 'note':
      return [{ ...assigneeAndAuthor, managers: isLate(task, actor), eventType: 'note_added' }];
    case 'visit':
      return [{ ...assigneeAndAuthor, managers: isLate(task, actor), eventType: 'visit_recorded' }];
    case 'check_in':
      if (!event.check?.passed) return [{ ...managers, eventType: 'check_in_failed' }];
      if (!isLate(task, actor)) return [];
      return [{ ...managers, eventType: 'visit_recorded', detail: 'late_check_in' }];
    case 'position_corrected':
    case 'location_lifted':
    case 'instructions_changed':
      return [{ ...assignee, eventType: 'note_added', detail: event.kind }];
  }
}

/** @type {(event: TaskEvent) => Concern['detail']} */
function statusDetail({ fromStatus, toStatus }) {
  if (toStatus === 'done' || toStatus === 'cancelled') return toStatus;
  return fromStatus === 'blocked' ? 'resumed' : 'started';
}

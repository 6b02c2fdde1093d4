/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { StoredTask } from '../tasks/read.js' */
/** @import { Notice } from './notify.js' */
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { can } from '../../domain/permissions.js';
import { isOpen } from '../../domain/tasks/task-filter.js';

/**
 * @typedef {{ task: StoredTask, event: TaskEvent, previousAssigneeId?: string }} Happening
 * @typedef {Pick<Notice, 'eventType' | 'detail' | 'assigneeId' | 'followerId' | 'managers' | 'thread'>} Concern
 * @typedef {'door' | 'check_in' | 'not_applied'} Thread A person has one notification in each for a task.
 */

const NOBODY = { detail: null, assigneeId: null, followerId: null, managers: false };

/**
 * A record that arrives after its task was reassigned, called off or closed needs a manager's eye.
 * @type {(task: StoredTask, actor: Member) => boolean}
 */
const isLate = (task, actor) =>
  task.status === 'cancelled' ||
  task.withdrawn ||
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
  const thread = task.assigneeId === actor.id ? 'door' : undefined;

  switch (event.kind) {
    case 'assigned': {
      /** @type {Concern} */
      const given = { ...assignee, eventType: 'task_assigned' };
      if (!previousAssigneeId) return [given];
      /** @type {Concern} */
      const taken = { ...given, assigneeId: previousAssigneeId, detail: 'taken' };
      // A task that is withdrawn, or on a closed case, gives her no work. She is told if it comes back.
      return isOpen(task) ? [given, taken] : [taken];
    }
    case 'status':
      return event.toStatus === 'blocked'
        ? [{ ...assigneeAndAuthor, thread, managers: true, eventType: 'task_blocked' }]
        : [
            {
              ...assigneeAndAuthor,
              thread,
              eventType: 'status_changed',
              detail: statusDetail(event),
            },
          ];
    case 'not_applied':
      return [{ ...managers, thread: 'not_applied', eventType: 'change_not_applied' }];
    case 'note':
    case 'visit': {
      const eventType = event.kind === 'note' ? 'note_added' : 'visit_recorded';
      if (isLate(task, actor)) return [{ ...assigneeAndAuthor, managers: true, eventType }];
      // It must not take the place of the news that the task is blocked.
      if (task.status === 'blocked') return [{ ...assigneeAndAuthor, eventType }];
      return [{ ...assigneeAndAuthor, thread, eventType }];
    }
    case 'check_in':
      if (!event.check?.passed)
        return [{ ...managers, thread: 'check_in', eventType: 'check_in_failed' }];
      if (!isLate(task, actor)) return [];
      return [{ ...managers, eventType: 'visit_recorded', detail: 'late_check_in' }];
    case 'position_corrected':
    case 'location_lifted':
    case 'instructions_changed':
      return [{ ...assignee, eventType: event.kind }];
    case 'rescheduled':
    case 'withdrawn':
    case 'reinstated':
      return [{ ...assignee, eventType: 'plan_changed', detail: event.kind }];
  }
}

/** @type {(event: TaskEvent) => Concern['detail']} */
function statusDetail({ fromStatus, toStatus }) {
  if (toStatus === 'done' || toStatus === 'cancelled') return toStatus;
  return fromStatus === 'blocked' ? 'resumed' : 'started';
}

// A manager's changes of plan. Only the cancelling of unstarted work raises a task's version, so
// what waits on the agent's phone is not put in conflict by the others.
/** @import { RefusalCode } from '../refusals.js' */
/** @import { Task } from './task-schemas.js' */
import * as z from 'zod';
import { caseRefusal } from '../cases/case-rules.js';
import * as field from '../fields.js';
import { isFinished } from './task-filter.js';

/** @typedef {'reschedule' | 'withdraw' | 'reinstate'} PlanChange */

export const planInput = z.object({ taskIds: field.ids, reason: field.reason });
export const rescheduleInput = planInput.extend({ dueAt: field.dateOrTime });

/**
 * Why the change does not apply to this task, if so.
 * @type {(task: Pick<Task, 'status' | 'caseStatus' | 'withdrawn'>, change: PlanChange) => RefusalCode | null}
 */
export function planRefusal(task, change) {
  if (isFinished(task.status)) return 'task_finished';
  const ended = caseRefusal(task.caseStatus);
  if (ended) return ended;
  if (change === 'reinstate') return task.withdrawn ? null : 'task_not_withdrawn';
  return task.withdrawn ? 'task_withdrawn' : null;
}

/**
 * Withdrawing cancels a task that the table of statuses lets be cancelled, and that is final.
 * @param {Pick<Task, 'status'>} task
 */
export const isCancelledByWithdrawing = ({ status }) => status === 'assigned';

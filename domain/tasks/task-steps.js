/** @import { Actor } from '../permissions.js' */
/** @import { TaskDetail, TaskStatus, VisitOutcome } from './task-schemas.js' */
import { archivedRefusal } from '../cases/case-rules.js';
import { holdsPass, positionOf } from './check-in.js';
import { isHandedOver } from './progress.js';
import { managesTask, offeredStatuses, recordRefusal } from './task-change.js';
import { isFinished, isOpen } from './task-filter.js';

/** @typedef {Exclude<TaskStatus, 'assigned'> | 'check_in' | 'visit' | 'reassign'} Step */

/** @type {(task: TaskDetail, actor: Actor, time: number) => boolean} */
export const awaitsCheckIn = (task, actor, time) =>
  task.requiresLocation && !holdsPass(task.events, actor.id, time);

/**
 * The latest check-in at the address as it stands, if that one failed.
 * @param {TaskDetail} task
 */
export function lastFailedCheck({ events }) {
  const latest = events.filter(({ check }) => check && !check.voided).pop()?.check;
  return latest?.passed === false ? latest : null;
}

/** @param {TaskDetail} task */
export const isStuckAtCheckIn = (task) =>
  !positionOf(task.address) || lastFailedCheck(task) !== null;

/**
 * Why no manager can reassign or remedy the task any more, if so.
 * @param {Pick<TaskDetail, 'status' | 'caseStatus'>} task
 */
export const overRefusal = (task) =>
  isFinished(task.status) ? 'task_finished' : archivedRefusal(task.caseStatus);

/** @param {Pick<TaskDetail, 'status' | 'caseStatus'>} task */
export const isOver = (task) => overRefusal(task) !== null;

/**
 * Whether this person may still reassign the task, correct its position or lift its check-in.
 * @type {(task: TaskDetail, actor: Actor) => boolean}
 */
export const mayDirect = (task, actor) => managesTask(task, actor) && !isOver(task);

/** @type {(task: TaskDetail, actor: Actor, time: number) => Step[]} */
function likeliestFirst(task, actor, time) {
  if (task.assigneeId !== actor.id) return ['reassign'];
  const mustCheckIn = awaitsCheckIn(task, actor, time) && positionOf(task.address) !== null;
  const atTheDoor = mustCheckIn ? 'check_in' : 'visit';
  if (task.status !== 'in_progress') return ['in_progress', atTheDoor];
  const lastVisit = task.events.filter((event) => event.visit).pop()?.visit;
  const isServed = isHandedOver(lastVisit?.outcome);
  return isServed && !mustCheckIn ? ['done', 'visit'] : [atTheDoor, 'done'];
}

/**
 * Everything that this person can do with the task now: the one or two likeliest steps, and the rest.
 * @type {(task: TaskDetail, actor: Actor, time: number) => { next: Step[], others: Step[] }}
 */
export function stepsOf(task, actor, time) {
  const takesVisits = isOpen(task) && !recordRefusal(task, 'visit', actor);
  /** @type {Step[]} */
  const steps = [];
  if (takesVisits && task.requiresLocation) steps.push('check_in');
  if (takesVisits) steps.push('visit');
  steps.push(...offeredStatuses(task, actor).filter((status) => status !== 'assigned'));
  if (mayDirect(task, actor)) steps.push('reassign');
  const next = likeliestFirst(task, actor, time).filter((step) => steps.includes(step));
  return { next, others: steps.filter((step) => !next.includes(step)) };
}

/**
 * The statuses that can be set together with a visit.
 * @type {(task: TaskDetail, actor: Actor, time: number) => Exclude<TaskStatus, 'assigned' | 'cancelled'>[]}
 */
export const statusesAfterVisit = (task, actor, time) =>
  offeredStatuses(task, actor)
    .filter((status) => status !== 'assigned' && status !== 'cancelled')
    .filter((status) => status !== 'done' || !awaitsCheckIn(task, actor, time));

/**
 * The status that usually follows this outcome, if any.
 * @type {(status: TaskStatus, outcome: VisitOutcome | undefined) => TaskStatus | null}
 */
export function usualStatusAfter(status, outcome) {
  if (status === 'assigned') return 'in_progress';
  if (isHandedOver(outcome)) return status === 'blocked' ? 'in_progress' : 'done';
  return outcome === 'not_at_address' ? 'blocked' : null;
}

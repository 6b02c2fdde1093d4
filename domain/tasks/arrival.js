/** @import { Actor } from '../permissions.js' */
/** @import { TaskDetail, TaskEvent, VisitOutcome } from './task-schemas.js' */
import maxBy from 'lodash/maxBy.js';
import { nameKey } from '../text.js';
import { dateAt, MINUTE, startOfDay } from '../time.js';
import { holdsPass, judgeFix, PASS_LIFETIME, positionOf } from './check-in.js';
import { firstAssignment, offeredStatuses } from './task-change.js';
import { isOpen } from './task-filter.js';

/** An older pass still allows Done, but does not show that she has come to the door again. */
const SAME_CALL = 30 * MINUTE;

/** @type {(task: TaskDetail, actor: Actor) => boolean} */
export const mayArrive = (task, actor) => task.assigneeId === actor.id && isOpen(task);

/**
 * Whether the task was visited, finished or blocked between these times.
 * @type {(task: TaskDetail, from: number, to: number) => boolean}
 */
export const isWorked = ({ events, status }, from, to) =>
  events.some(({ kind, toStatus, at }) => {
    const ends = kind === 'status' && toStatus === status && ['done', 'blocked'].includes(status);
    return (ends || kind === 'visit') && Date.parse(at) >= from && Date.parse(at) <= to;
  });

/**
 * Whether she has visited, finished or blocked her task today, and so may move on from it.
 * @type {(task: TaskDetail, actor: Actor, time: number, zone: string) => boolean}
 */
export const hasCalledToday = (task, actor, time, zone) =>
  task.assigneeId === actor.id && isWorked(task, startOfDay(dateAt(time, zone), zone), Infinity);

/** @type {(task: TaskDetail, actor: Actor) => boolean} */
export const mustStart = (task, actor) => offeredStatuses(task, actor).includes('in_progress');

/**
 * Whether the task asks for a check-in that is possible, and has no pass made since `since`.
 * @type {(task: TaskDetail, actor: Actor, since: number, time: number) => boolean}
 */
function lacksPassSince({ requiresLocation, address, events }, actor, since, time) {
  const recent = events.filter(({ at }) => Date.parse(at) >= since);
  return requiresLocation && positionOf(address) !== null && !holdsPass(recent, actor.id, time);
}

/** @type {(task: TaskDetail, actor: Actor, time: number) => boolean} */
export const checksInOnArrival = (task, actor, time) =>
  lacksPassSince(task, actor, time - SAME_CALL, time);

/** @param {TaskEvent} event */
export function fixOf({ check, at }) {
  const point = check && positionOf(check);
  if (!point) return null;
  const mocked = check.failure === 'mocked';
  return { ...point, accuracyM: check.accuracyM, mocked, takenAt: Date.parse(at) };
}

/**
 * The position that she last took for another task at this door, if this one needs it too. It keeps
 * its own time, and is judged against this task's address.
 * @param {TaskDetail} task
 * @param {TaskDetail[]} atDoor
 * @param {Actor} actor
 * @param {number} time
 */
export function sharedFix(task, atDoor, actor, time) {
  const own = atDoor.flatMap(({ events }) => events).filter(({ userId }) => userId === actor.id);
  const latest = maxBy(own.filter(({ check }) => check).reverse(), 'at');
  // An earlier save at this door may have given her that position already.
  const hasIt = latest && task.events.some(({ check, at }) => check && at === latest.at);
  const fix = latest && !hasIt ? fixOf(latest) : null;
  const assignedAt = Date.parse(firstAssignment(task, actor.id)?.at ?? '') || 0;
  if (!fix || fix.takenAt < Math.max(assignedAt, time - PASS_LIFETIME)) return null;
  return lacksPassSince(task, actor, fix.takenAt - SAME_CALL, time) ? fix : null;
}

/**
 * Whether the task would still lack its pass after sharing the door's position.
 * @type {(task: TaskDetail, atDoor: TaskDetail[], actor: Actor, time: number) => boolean}
 */
export function needsOwnCheckIn(task, atDoor, actor, time) {
  const fix = sharedFix(task, atDoor, actor, time);
  return lacksPassSince(task, actor, 0, time) && !(fix && judgeFix(fix, task.address).passed);
}

/**
 * A door can be a whole building's. Where names are restricted, only the case can tell.
 * @type {(a: TaskDetail, b: TaskDetail) => boolean}
 */
export const isSameDebtor = (a, b) =>
  a.caseId === b.caseId ||
  Boolean(a.debtorName && b.debtorName && nameKey(a.debtorName) === nameKey(b.debtorName));

/**
 * The first of the other tasks for which this outcome would be untrue: an act handed to one debtor
 * in person has not been handed to another.
 * @type {(task: TaskDetail, others: TaskDetail[], outcome?: VisitOutcome) => TaskDetail | undefined}
 */
export const needsOwnVisit = (task, others, outcome) =>
  outcome === 'handed_to_person' ? others.find((other) => !isSameDebtor(task, other)) : undefined;

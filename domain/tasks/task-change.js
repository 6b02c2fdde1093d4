/** @import { Fix, Point } from './check-in.js' */
/** @import { Actor } from '../permissions.js' */
/** @import { RefusalCode } from '../refusals.js' */
/** @import { VisitInput } from './task-inputs.js' */
/** @import { TaskDetail, TaskEvent, TaskStatus } from './task-schemas.js' */
import sortBy from 'lodash/sortBy.js';
import { archivedRefusal, caseRefusal } from '../cases/case-rules.js';
import { holdsPass, judgeFix, PASS_LIFETIME } from './check-in.js';
import { CLOCK_TOLERANCE } from './clock.js';
import { isLongEnough } from '../limits.js';
import { can, canSeeTask } from '../permissions.js';
import { toIso } from '../time.js';
import { withVisit } from './progress.js';

/** @type {Record<TaskStatus, TaskStatus[]>} */
const TRANSITIONS = {
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['blocked', 'done'],
  blocked: ['in_progress'],
  done: [],
  cancelled: [],
};

/**
 * @typedef {{ kind: 'status', status: TaskStatus, note?: string | null }} StatusChange
 * @typedef {StatusChange
 *   | { kind: 'note', note: string }
 *   | ({ kind: 'check_in', door?: Point } & Fix)
 *   | ({ kind: 'visit' } & VisitInput)} Change
 * @typedef {Actor & { fullName: string }} Author
 * @typedef {{ id: string, key: string | null, at: number, receivedAt?: number, timeUnconfirmed?: boolean }} Stamp
 *   The new event's id, the write's key, and the time of the tap.
 */

/** @param {TaskStatus} status */
const needsNote = (status) => status === 'blocked' || status === 'cancelled';

/**
 * The event by which the task first came to this person, if it ever did.
 * @type {(task: TaskDetail, userId: string) => TaskEvent | undefined}
 */
export const firstAssignment = (task, userId) =>
  task.events.find((event) => event.assignee?.id === userId);

/** @type {(task: TaskDetail, actor: Actor) => boolean} */
export const managesTask = (task, actor) => can(actor, 'task.assign') && canSeeTask(actor, task);

/** @type {(task: TaskDetail, change: StatusChange, actor: Actor, time: number) => RefusalCode | null} */
function statusRefusal(task, { status, note }, actor, time) {
  const mayChange = task.assigneeId === actor.id && status !== 'cancelled';
  if (!mayChange && !managesTask(task, actor)) return 'not_allowed';
  if (!TRANSITIONS[task.status].includes(status)) return 'transition_not_allowed';
  const ended = caseRefusal(task.caseStatus);
  if (ended) return ended;
  if (task.withdrawn) return 'task_withdrawn';
  if (needsNote(status) && !isLongEnough(note)) return 'note_required';
  if (status === 'done' && task.requiresLocation && !holdsPass(task.events, actor.id, time)) {
    return 'check_in_required';
  }
  return null;
}

/**
 * Why this person may not add a note, check-in or visit, if so. Whoever once held the task always
 * may: their field work can arrive days after the task has moved on.
 * @type {(task: TaskDetail, kind: Change['kind'], actor: Actor) => RefusalCode | null}
 */
export function recordRefusal(task, kind, actor) {
  if (task.assigneeId === actor.id || firstAssignment(task, actor.id)) return null;
  const allowed = kind === 'note' ? canSeeTask(actor, task) : managesTask(task, actor);
  if (!allowed) return 'not_allowed';
  return archivedRefusal(task.caseStatus);
}

/**
 * The status buttons to show: the allowed ones, and those that only lack a note or a check-in.
 * @type {(task: TaskDetail, actor: Actor) => TaskStatus[]}
 */
export const offeredStatuses = (task, actor) =>
  TRANSITIONS[task.status].filter((status) => {
    const refusal = statusRefusal(task, { kind: 'status', status }, actor, 0);
    return refusal === null || refusal === 'note_required' || refusal === 'check_in_required';
  });

/**
 * @param {string} taskId
 * @param {{ id: string, fullName: string }} author
 * @param {Stamp} stamp
 * @param {Partial<TaskEvent> & Pick<TaskEvent, 'kind'>} facts
 * @returns {TaskEvent}
 */
export const makeEvent = (taskId, author, stamp, facts) => ({
  id: stamp.id,
  taskId,
  userId: author.id,
  user: { id: author.id, fullName: author.fullName },
  key: stamp.key,
  at: toIso(stamp.at),
  receivedAt: toIso(stamp.receivedAt ?? stamp.at),
  timeUnconfirmed: stamp.timeUnconfirmed ?? false,
  fromStatus: null,
  toStatus: null,
  note: null,
  restricted: false,
  refusal: null,
  assignee: null,
  check: null,
  visit: null,
  ...facts,
});

/**
 * A visit can arrive after a later check-in, which proves nothing about it.
 * @type {(task: TaskDetail, userId: string, time: number) => string | null}
 */
const latestCheckId = (task, userId, time) =>
  task.events
    .filter((event) => event.check && event.userId === userId)
    .filter((event) => time - Date.parse(event.at) <= PASS_LIFETIME)
    .filter((event) => Date.parse(event.at) - time <= CLOCK_TOLERANCE)
    .pop()?.id ?? null;

/** @type {(task: TaskDetail, change: Change, actor: Actor, stamp: Stamp) => Partial<TaskEvent>} */
function factsOf(task, change, actor, { id, at }) {
  switch (change.kind) {
    case 'status':
      return { fromStatus: task.status, toStatus: change.status, note: change.note || null };
    case 'note':
      return { note: change.note };
    case 'check_in': {
      // A check-in is measured from the address that its author saw, and stops counting if that moves.
      const { lat, lon, accuracyM = null, door = task.address } = change;
      const voided = door.lat !== task.address.lat || door.lon !== task.address.lon;
      return { check: { id, lat, lon, accuracyM, voided, ...judgeFix(change, door) } };
    }
    case 'visit': {
      const toOther = change.outcome === 'handed_to_other';
      const visit = {
        id,
        outcome: change.outcome,
        recipientName: (toOther && change.recipientName) || null,
        recipientCapacity: (toOther && change.recipientCapacity) || null,
        checkId: latestCheckId(task, actor.id, at),
        returnOn: change.returnOn ?? null,
        photosToCome: change.photoCount ?? 0,
        ...(change.payment && { payment: change.payment }),
      };
      return { note: change.note || null, visit };
    }
  }
}

/**
 * The one rule for field work. It decides what the phone shows offline and what the server accepts.
 * It ignores versions: the server checks and raises them around this call.
 * @param {TaskDetail} task
 * @param {Change} change
 * @param {Author} actor
 * @param {Stamp} stamp
 * @returns {{ task: TaskDetail, event: TaskEvent } | { refusal: RefusalCode }}
 */
export function applyChange(task, change, actor, stamp) {
  const refusal =
    change.kind === 'status'
      ? statusRefusal(task, change, actor, stamp.at)
      : recordRefusal(task, change.kind, actor);
  if (refusal) return { refusal };

  const facts = { kind: change.kind, ...factsOf(task, change, actor, stamp) };
  const event = makeEvent(task.id, actor, stamp, facts);
  const next = { ...task, events: [...task.events, event] };
  if (change.kind === 'status') {
    next.status = change.status;
    next.blockedReason = change.status === 'blocked' ? event.note : null;
    next.updatedAt = event.receivedAt;
    if (change.status === 'done') next.doneAt = event.at;
    if (change.status === 'in_progress') next.caseStatus = 'in_progress';
  }
  if (event.visit) {
    next.returnOn = returnDayOf(next.events);
    next.progress = withVisit(task.progress, { outcome: event.visit.outcome, at: event.at });
  }
  return { task: next, event };
}

/**
 * The day that the latest visit named. A visit can arrive after a later one.
 * @param {TaskEvent[]} events
 */
export const returnDayOf = (events) =>
  sortBy(events, 'at').findLast(({ visit }) => visit)?.visit?.returnOn ?? null;

/** @import { TaskDetail, TaskEvent } from './task-schemas.js' */
import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
import { firstAssignment } from './task-change.js';

/** As a `Prefer` header, asks that the tasks in an answer carry only their latest events. */
export const LATEST_EVENTS_ONLY = 'timeline=latest';

const LATEST = { events: 30, letters: 20_000 };

/** @param {TaskEvent[]} events */
function latestOf(events) {
  const latest = [];
  let letters = 0;
  for (const event of events.slice(-LATEST.events).reverse()) {
    if (letters >= LATEST.letters) break;
    letters += event.note?.length ?? 0;
    latest.push(event);
  }
  return latest;
}

/**
 * The events that decide what this person may do next, however old they are.
 * @param {TaskDetail} task
 * @param {string} userId
 */
function decisiveEvents(task, userId) {
  const checks = task.events.filter(({ check }) => check && !check.voided);
  const passes = checks.filter((event) => event.userId === userId && event.check?.passed);
  return [
    firstAssignment(task, userId),
    findLast(task.events, ({ kind }) => kind === 'status' || kind === 'assigned'),
    maxBy(passes, 'at'),
    checks.at(-1),
    findLast(task.events, 'visit'),
  ].flatMap((event) => event ?? []);
}

/**
 * The task with a timeline of bounded size, on which the rules give this person the same answers.
 * @template {TaskDetail} T
 * @param {T} task
 * @param {string} userId
 * @returns {T}
 */
export function withLatestEvents(task, userId) {
  const wanted = [...latestOf(task.events), ...decisiveEvents(task, userId)];
  const ids = new Set(wanted.flatMap(({ id, visit }) => [id, visit?.checkId]));
  const events = task.events.filter(({ id }) => ids.has(id));
  return events.length === task.events.length ? task : { ...task, events, shortened: true };
}

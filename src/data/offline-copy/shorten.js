/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { TaskView } from '../outbox/task-view.js' */

// What a cached record gives up when the cache is short of room, a quarter at a time.

/** @param {unknown[]} list */
const quarterOf = (list) => Math.ceil(list.length / 4);

/**
 * Drops the oldest events. Passed check-ins stay, because Done depends on them.
 * @param {TaskView} task
 * @returns {TaskView | null}
 */
export function shortenTask(task) {
  const droppable = task.events.filter((event) => !event.check?.passed);
  if (droppable.length === 0) return null;
  const dropped = new Set(droppable.slice(0, quarterOf(droppable)));
  return { ...task, events: task.events.filter((event) => !dropped.has(event)), shortened: true };
}

/**
 * @template T
 * @param {T[]} list
 */
const withoutItsEnd = (list) => list.slice(0, list.length - quarterOf(list));

/**
 * Drops the oldest visits, which the tasks' own timelines also hold, then history, then tasks.
 * @param {CaseDetail} record
 * @returns {(CaseDetail & {shortened: true}) | null}
 */
export function shortenCase(record) {
  const { tasks, history } = record;
  const shorter = { ...record, shortened: /** @type {const} */ (true) };
  if (tasks.some(({ visits }) => visits.length > 0)) {
    const withFewerVisits = tasks.map((task) => ({ ...task, visits: withoutItsEnd(task.visits) }));
    return { ...shorter, tasks: withFewerVisits };
  }
  if (history.length > 0) return { ...shorter, history: withoutItsEnd(history) };
  return tasks.length > 0 ? { ...shorter, tasks: withoutItsEnd(tasks) } : null;
}

/** @import { Case } from '../../../domain/case-schemas.js' */
/** @import { TaskView } from './task-view.js' */
import maxBy from 'lodash/maxBy.js';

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
 * Drops the end of whichever of the case's lists takes the most room.
 * @param {Case} record
 * @returns {(Case & {shortened: true}) | null}
 */
export function shortenCase(record) {
  const lists = Object.entries(record).flatMap(([name, list]) =>
    Array.isArray(list) && list.length > 0 ? [{ name, list }] : [],
  );
  const largest = maxBy(lists, ({ list }) => JSON.stringify(list).length);
  if (!largest) return null;
  const { name, list } = largest;
  return { ...record, [name]: list.slice(0, -quarterOf(list)), shortened: true };
}

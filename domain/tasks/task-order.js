/** @import { TaskFilter } from './task-inputs.js' */
/** @import { Task } from './task-schemas.js' */
import { referenceOrder } from '../cases/case-rules.js';
import { byKey } from '../sorting.js';
import { lastVisitTime } from './progress.js';
import { LAST_OPEN_RANK, LAST_RANK, rankOf } from './task-filter.js';

/** Each is stored in the column of its name. */
export const TASK_KEYS = {
  rank: rankOf,
  referenceOrder: (/** @type {Task} */ task) => referenceOrder(task.caseReference),
  lastVisitAt: (/** @type {Task} */ task) => lastVisitTime(task.progress),
};

/**
 * A part of a list: the tasks within these ranks, by one key.
 * @typedef {{ ranks: [number, number], key: keyof typeof TASK_KEYS, descending: boolean }} Part
 */

/**
 * A list's parts, in order. By due date, the open tasks always come first.
 * @type {(filter: Pick<TaskFilter, 'sort' | 'order'>) => Part[]}
 */
export function partsOfList({ sort, order }) {
  const descending = order === 'desc';
  if (!sort) return [{ ranks: [0, LAST_RANK], key: 'rank', descending: false }];
  if (sort === 'reference') return [{ ranks: [0, LAST_RANK], key: 'referenceOrder', descending }];
  if (sort === 'lastVisit') return [{ ranks: [0, LAST_RANK], key: 'lastVisitAt', descending }];
  return [
    { ranks: [0, LAST_OPEN_RANK], key: 'rank', descending },
    { ranks: [LAST_OPEN_RANK + 1, LAST_RANK], key: 'rank', descending: !descending },
  ];
}

/** @type {(parts: Part[], task: Task) => number} */
export const partOf = (parts, task) => parts.findIndex(({ ranks }) => rankOf(task) <= ranks[1]);

/** @type {(filter: Pick<TaskFilter, 'sort' | 'order'>) => (a: Task, b: Task) => number} */
export function compareTasksBy(filter) {
  const parts = partsOfList(filter);
  const within = parts.map(({ key, descending }) => byKey(TASK_KEYS[key], descending));
  if (parts.length === 1) return within[0];
  return (a, b) => partOf(parts, a) - partOf(parts, b) || within[partOf(parts, a)](a, b);
}

export const compareTasks = compareTasksBy({});

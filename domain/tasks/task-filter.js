/** @import { TaskFilter } from './task-inputs.js' */
/** @import { Task, TaskCounts, TaskStatus } from './task-schemas.js' */
import { caseSearchText, isCaseActive } from '../cases/case-rules.js';
import { matchesWords, searchWords } from '../text.js';
import { addDays, dateAt, endOfDay, startOfDay, startOfWeek } from '../time.js';

/** Ranks up to this one belong to open tasks. It lies beyond any due time. */
export const LAST_OPEN_RANK = 1e14;
export const LAST_RANK = 2 * LAST_OPEN_RANK;

/** @type {readonly TaskStatus[]} */
export const FINISHED_STATUSES = ['done', 'cancelled'];

/** @param {TaskStatus} status */
export const isFinished = (status) => FINISHED_STATUSES.includes(status);

/** @param {Pick<Task, 'status' | 'caseStatus' | 'withdrawn'>} task */
export const isOpen = (task) =>
  !isFinished(task.status) && !task.withdrawn && isCaseActive(task.caseStatus);

/** @type {(task: Pick<Task, 'status' | 'caseStatus' | 'withdrawn' | 'dueAt'>, now: number) => boolean} */
export const isOverdue = (task, now) => isOpen(task) && Date.parse(task.dueAt) < now;

/**
 * A task's place in every list: open tasks by due time, then the others, latest first.
 * One index on it serves the order, the due filters and Home's counts.
 * @param {Pick<Task, 'status' | 'caseStatus' | 'withdrawn' | 'dueAt'>} task
 */
export const rankOf = (task) =>
  isOpen(task) ? Date.parse(task.dueAt) : LAST_RANK - Date.parse(task.dueAt);

/**
 * The ranks that a due filter keeps, both ends included.
 * @type {(due: NonNullable<TaskFilter['due']>, now: number, zone: string) => [number, number]}
 */
export function dueRanks(due, now, zone) {
  if (due === 'open') return [0, LAST_OPEN_RANK];
  if (due === 'overdue') return [0, now - 1];
  return [now, endOfDay(addDays(dateAt(now, zone), due === 'week' ? 6 : 0), zone)];
}

/**
 * The ranges of ranks that a filter can keep, in order, both ends included.
 * @type {(filter: Partial<TaskFilter>, now: number, zone: string) => [number, number][]}
 */
export function rankRanges({ due, dueFrom, dueTo, status }, now, zone) {
  const from = dueFrom ? startOfDay(dueFrom, zone) : 0;
  const to = dueTo ? endOfDay(dueTo, zone) : LAST_OPEN_RANK - 1;
  if (due) {
    const [first, last] = dueRanks(due, now, zone);
    return [[Math.max(first, from), Math.min(last, to)]];
  }
  /** @type {[number, number]} */
  const noLongerOpen = [LAST_RANK - to, LAST_RANK - from];
  if (status && isFinished(status)) return [noLongerOpen];
  return dueFrom || dueTo ? [[from, to], noLongerOpen] : [[0, LAST_RANK]];
}

/** @type {(value: number, range: [number, number]) => boolean} */
const within = (value, [from, to]) => value >= from && value <= to;

/** @param {Task} task */
const textOfCase = (task) =>
  caseSearchText({
    ...task,
    reference: task.caseReference,
    address: { text: task.caseAddress ?? task.address.text },
  });

/** @typedef {{ userId: string, now: number, zone: string }} Viewpoint */

/**
 * The offline twin of the server's list query.
 * @type {(filter: Partial<TaskFilter>, viewpoint: Viewpoint) => (task: Task) => boolean}
 */
export function taskMatcher(filter, { userId, now, zone }) {
  const words = searchWords(filter.q);
  const ranges = rankRanges(filter, now, zone);
  const weekStart = startOfWeek(now, zone);
  const exact = /** @type {const} */ (['status', 'type', 'caseId', 'assigneeId']);
  return (task) =>
    (filter.scope === 'office' || task.assigneeId === userId) &&
    exact.every((key) => !filter[key] || filter[key] === task[key]) &&
    (!filter.done || Date.parse(task.doneAt ?? '') >= weekStart) &&
    (!filter.withdrawn || task.withdrawn) &&
    ranges.some((range) => within(rankOf(task), range)) &&
    (words.length === 0 || matchesWords(textOfCase(task), words));
}

/** @type {(tasks: Task[], scope: TaskFilter['scope'], viewpoint: Viewpoint) => TaskCounts} */
export function countTasks(tasks, scope, viewpoint) {
  /** @param {TaskFilter['due']} due */
  const count = (due) => tasks.filter(taskMatcher({ scope, due }, viewpoint)).length;
  return { open: count('open'), overdue: count('overdue'), today: count('today') };
}

/** @import { CaseDetail } from './cases/case-detail.js' */
/** @import { TaskDetail } from './tasks/task-schemas.js' */
import * as z from 'zod';
import { pageOf, pageQuery, text } from './fields.js';
import { DIGEST_LENGTH, LIMITS } from './limits.js';

export const copyQuery = pageQuery.extend({
  have: text(LIMITS.copiedItems * DIGEST_LENGTH, 0)
    .optional()
    .describe('The digests of the items that the caller holds, joined without a separator.'),
  missing: z
    .stringbool()
    .optional()
    .describe('Gives the most urgent items that `have` lacks. Ask again until `outdated` comes.'),
});

/**
 * @template {z.ZodType} T
 * @param {T} item
 */
export const copyPageOf = (item) =>
  pageOf(item).extend({
    digests: z
      .array(z.string())
      .describe('One for each item of the page, in order. `items` leaves out those in `have`.'),
    outdated: z
      .array(z.string())
      .optional()
      .describe('With `missing`, once nothing more is: the digests in `have` to throw away.'),
  });

// What a task or a case gives up when the copy is short of room, a quarter at a time.

/** @param {unknown[]} list */
const quarterOf = (list) => Math.ceil(list.length / 4);

/**
 * Drops the oldest events. Passed check-ins stay, because Done depends on them.
 * @type {(task: TaskDetail) => TaskDetail | null}
 */
export function shortenTask(task) {
  const droppable = task.events.filter((event) => !event.check?.passed);
  if (droppable.length === 0) return null;
  const dropped = new Set(droppable.slice(0, quarterOf(droppable)));
  return { ...task, events: task.events.filter((event) => !dropped.has(event)), shortened: true };
}

/** @type {<T>(list: T[]) => T[]} */
const withoutItsEnd = (list) => list.slice(0, list.length - quarterOf(list));

/**
 * Drops the oldest visits, which the tasks' own timelines also hold, then history, then tasks.
 * @type {(theCase: CaseDetail) => CaseDetail | null}
 */
export function shortenCase(theCase) {
  const { tasks, history } = theCase;
  const shorter = { ...theCase, shortened: /** @type {const} */ (true) };
  if (tasks.some(({ visits }) => visits.length > 0)) {
    const withFewerVisits = tasks.map((task) => ({ ...task, visits: withoutItsEnd(task.visits) }));
    return { ...shorter, tasks: withFewerVisits };
  }
  if (history.length > 0) return { ...shorter, history: withoutItsEnd(history) };
  return tasks.length > 0 ? { ...shorter, tasks: withoutItsEnd(tasks) } : null;
}

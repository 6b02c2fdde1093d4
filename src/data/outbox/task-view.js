/** @import { Author, Change } from '../../../domain/tasks/task-change.js' */
/** @import { TaskDetail, TaskEvent } from '../../../domain/tasks/task-schemas.js' */
/** @import { Entry, NewEntry, FieldWorkEntry } from './outbox-entry.js' */
import { leftAfter } from '../../../domain/finance/payment-rules.js';
import { applyChange, makeEvent } from '../../../domain/tasks/task-change.js';
import { hasPayment, isWaiting, isWaitingFieldWork, recordedAt } from './outbox-entry.js';

/**
 * A task as its screen shows it.
 * @typedef {Omit<TaskDetail, 'events'> & ViewMarks} TaskView
 *
 * @typedef {object} ViewMarks
 * @property {(TaskEvent & {unsent?: boolean})[]} events
 * @property {boolean} [unsent] something of it is not sent yet
 * @property {string} [after] the key of the waiting change that gave it this status
 * @property {boolean} [shortened] older events were left out of the offline copy to save room
 *
 * @typedef {Exclude<NewEntry, {kind: 'photo' | 'photo_dropped' | 'case_file'}>} NewFieldWork
 */

/**
 * Runs an entry through the rule that the server will apply to it.
 * @param {TaskView} task
 * @param {NewFieldWork} entry
 * @param {Author} author
 * @returns {{task: TaskView, event: TaskEvent} | {refusal: string}}
 */
export function applyEntry(task, entry, author) {
  const change = /** @type {Change} */ ({ kind: entry.kind, ...entry.body });
  const result = applyChange(task, change, author, stampOf(entry));
  if ('refusal' in result) return result;
  const event = { ...result.event, unsent: true };
  const after = entry.kind === 'status' ? entry.key : task.after;
  return { task: { ...result.task, events: [...task.events, event], after }, event };
}

/**
 * The key of the change that gave the task its version, if that was the reader's own.
 * @param {TaskView} task
 */
export const ownLatestChange = ({ events }) =>
  events.filter(({ kind, unsent }) => !unsent && (kind === 'status' || kind === 'assigned')).pop()
    ?.key ?? undefined;

/** @param {NewFieldWork} entry */
const stampOf = (entry) => ({ id: entry.key, key: entry.key, at: recordedAt(entry) });

/**
 * @param {TaskView} task
 * @param {FieldWorkEntry} entry
 * @param {Author} author
 * @returns {TaskView}
 */
function withEntry(task, entry, author) {
  if (entry.kind === 'photo_dropped') return task;
  // The server has it already; only its answer was lost.
  if (task.events.some((event) => event.key === entry.key)) return task;

  const result = applyEntry(task, entry, author);
  if (entry.kind !== 'status') return 'task' in result ? result.task : task;

  const { version = task.version, follows, status, note } = entry.body;
  const isBehind =
    version < task.version && !(follows && follows === (task.after ?? ownLatestChange(task)));
  const isOvertaken = isBehind || entry.fromStatus !== task.status;
  if ('task' in result && !isOvertaken) return result.task;

  // The server is going to refuse it. It stays in sight, but the status shown is the true one.
  const event = makeEvent(task.id, author, stampOf(entry), {
    kind: 'status',
    fromStatus: entry.fromStatus,
    toStatus: status,
    note: note || null,
  });
  return { ...task, events: [...task.events, { ...event, unsent: true }] };
}

/**
 * Takes her unsent payments on the case off what is left to pay, whichever task they went with.
 * @type {(task: TaskDetail, entries: Entry[]) => TaskDetail}
 */
function withPayments(task, entries) {
  const unsent = entries
    .filter(hasPayment)
    .filter((entry) => isWaiting(entry) && entry.task.caseId === task.caseId)
    .filter((entry) => !task.events.some(({ key }) => key === entry.key))
    .map(({ body }) => body.payment);
  return task.balance && unsent.length > 0
    ? { ...task, balance: leftAfter(task.balance, unsent) }
    : task;
}

/**
 * The task with this person's waiting changes applied and marked.
 * @param {TaskDetail} task
 * @param {Entry[]} entries
 * @param {Author} author
 * @returns {TaskView}
 */
export function viewOf(task, entries, author) {
  const waiting = entries.filter(isWaitingFieldWork).filter((entry) => entry.task.id === task.id);
  const paid = withPayments(task, entries);
  if (waiting.length === 0) return paid;
  /** @type {TaskView} */
  const marked = { ...paid, unsent: true };
  return waiting.reduce((view, entry) => withEntry(view, entry, author), marked);
}

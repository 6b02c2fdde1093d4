/** @import { Tender } from '../../../domain/finance/payment-schemas.js' */
/** @import { Fix } from '../../../domain/tasks/check-in.js' */
/** @import { Author } from '../../../domain/tasks/task-change.js' */
/** @import { VisitInput } from '../../../domain/tasks/task-inputs.js' */
/** @import { TaskStatus } from '../../../domain/tasks/task-schemas.js' */
/** @import { Outbox } from './outbox.js' */
/** @import { KeptPhoto, NewEntry } from './outbox-entry.js' */
/** @import { ServerClock } from '../http/server-clock.js' */
/** @import { NewFieldWork, TaskView } from './task-view.js' */
import { mustStart, sharedFix } from '../../../domain/tasks/arrival.js';
import { judgeFix, positionOf } from '../../../domain/tasks/check-in.js';
import { readProblem } from '../../../domain/refusals.js';
import { statusesAfterVisit } from '../../../domain/tasks/task-steps.js';
import { toIso } from '../../../domain/time.js';
import { ApiFailure } from '../http/failure.js';
import { kindOf } from './kinds.js';
import { applyEntry, ownLatestChange } from './task-view.js';

/**
 * @param {string} problem
 * @param {string} [field]
 */
const refusalOf = (problem, field) => new ApiFailure('refused', { ...readProblem(problem), field });

/**
 * Turns taps into outbox entries. Each function takes the task as the person saw it, and resolves
 * once the entries are on disk. What the server would refuse is refused here, while the person
 * can still put it right.
 * @param {{outbox: Outbox, clock: ServerClock, author: () => Author, newKey: () => string}} parts
 */
export function createRecorder({ outbox, clock, author, newKey }) {
  /** @param {TaskView} task */
  const envelope = ({ id, caseId, caseReference, type }) => ({
    key: newKey(),
    task: { id, caseId, caseReference, type },
  });

  /**
   * @param {TaskView} task
   * @param {NewFieldWork} entry
   */
  function checked(task, entry) {
    const issue = kindOf(entry).schema?.safeParse(entry.body).error?.issues[0];
    if (issue) throw refusalOf(issue.message, issue.path.join('.'));
    const result = applyEntry(task, entry, author());
    if ('refusal' in result) throw refusalOf(result.refusal);
    return entry;
  }

  /**
   * @param {TaskView} task
   * @param {TaskStatus} status
   * @param {string | null} [note]
   */
  function statusEntry(task, status, note) {
    // Either the version that the person saw, or their own waiting change. Never a guess.
    const basis = task.after
      ? { after: task.after }
      : { version: task.version, follows: ownLatestChange(task) };
    const body = { ...basis, status, note: note?.trim() || undefined, ...clock.capture() };
    return checked(task, { ...envelope(task), kind: 'status', fromStatus: task.status, body });
  }

  /**
   * @param {TaskView} task
   * @param {Fix} fix
   * @param {number} [takenAt] by the server's clock; now by default
   */
  function checkInEntry(task, { lat, lon, accuracyM, mocked }, takenAt) {
    const door = positionOf(task.address);
    if (!door) throw refusalOf('address_not_verified');
    const captured = clock.capture();
    if (takenAt) captured.capturedAt = toIso(takenAt - captured.clockOffsetMs);
    const body = { taskId: task.id, lat, lon, accuracyM, mocked, door, ...captured };
    return checked(task, { ...envelope(task), kind: 'check_in', body });
  }

  /**
   * All that one call at a door means for another task there: its start, the door's check-in, the
   * visit, and the same next status where that is allowed.
   * @param {TaskView} other
   * @param {object} call
   * @param {TaskView[]} call.atDoor
   * @param {Extract<NewEntry, {kind: 'visit'}>['body']} call.body
   * @param {TaskStatus | null} [call.nextStatus]
   * @param {string | null} [call.reason]
   */
  function sameCallEntries(other, { atDoor, body, nextStatus, reason }) {
    const now = clock.now().getTime();
    /** @type {NewFieldWork[]} */
    const entries = [];
    let task = other;
    /** @param {NewFieldWork} entry */
    function add(entry) {
      entries.push(entry);
      const result = applyEntry(task, entry, author());
      if ('task' in result) task = result.task;
    }

    if (mustStart(task, author())) add(statusEntry(task, 'in_progress'));
    const fix = sharedFix(task, atDoor, author(), now);
    if (fix) add(checkInEntry(task, fix, fix.takenAt));
    add(checked(task, { ...envelope(task), kind: 'visit', body: { ...body, photoCount: 0 } }));
    const status = statusesAfterVisit(task, author(), now).find((it) => it === nextStatus);
    if (status) add(statusEntry(task, status, reason));
    return entries;
  }

  return {
    /** @param {{task: TaskView, status: TaskStatus, note?: string | null}} input */
    async changeStatus({ task, status, note }) {
      await outbox.add([statusEntry(task, status, note)]);
    },

    /** @param {{task: TaskView, note: string}} input */
    async addNote({ task, note }) {
      const body = { note: note.trim(), ...clock.capture() };
      await outbox.add([checked(task, { ...envelope(task), kind: 'note', body })]);
    },

    /** @param {{task: TaskView, fix: Fix, starts?: boolean}} input `starts` the task if need be */
    async checkIn({ task, fix, starts }) {
      const start = starts && mustStart(task, author()) ? [statusEntry(task, 'in_progress')] : [];
      await outbox.add([...start, checkInEntry(task, fix)]);
      return judgeFix(fix, task.address);
    },

    /**
     * @param {object} input
     * @param {TaskView} input.task
     * @param {VisitInput} input.visit
     * @param {Tender | null} [input.tender] what the debtor pays
     * @param {KeptPhoto[]} [input.photos]
     * @param {TaskStatus | null} [input.nextStatus]
     * @param {string | null} [input.statusNote] the reason for "blocked"; the visit's note by default
     * @param {TaskView[]} [input.others] tasks at the same door, which get the visit without its photos
     *   or its payment
     * @returns the visit's key and, for a payment, its receipt's number
     */
    async recordVisit({ task, visit, tender, photos = [], nextStatus, statusNote, others = [] }) {
      const captured = clock.capture();
      const body = { ...visit, photoCount: photos.length, ...captured };
      const record = envelope(task);
      checked(task, { ...record, kind: 'visit', body });
      const reason = statusNote ?? (nextStatus === 'blocked' ? visit.note : null);
      /** @type {NewEntry[]} */
      const photoEntries = photos.map((photo) => ({
        ...envelope(task),
        kind: 'photo',
        photo,
        body: { visitKey: record.key, ...captured },
      }));
      const status = nextStatus ? [statusEntry(task, nextStatus, reason)] : [];
      const call = { atDoor: [task, ...others], body, nextStatus, reason };
      const alongside = others.flatMap((other) => sameCallEntries(other, call));
      const rest = [...status, ...alongside, ...photoEntries];
      if (!tender) {
        await outbox.add([{ ...record, kind: 'visit', body }, ...rest]);
        return { key: record.key, receiptNumber: null };
      }
      const receiptNumber = await outbox.addWithReceipt((receiptNumber) => {
        const paid = { ...body, payment: { ...tender, receiptNumber } };
        return [checked(task, { ...record, kind: 'visit', body: paid }), ...rest];
      });
      return { key: record.key, receiptNumber };
    },
  };
}

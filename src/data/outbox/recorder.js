/** @import { Fix } from '../../../domain/tasks/check-in.js' */
/** @import { Author } from '../../../domain/tasks/task-change.js' */
/** @import { VisitInput } from '../../../domain/tasks/task-inputs.js' */
/** @import { TaskStatus } from '../../../domain/tasks/task-schemas.js' */
/** @import { Outbox } from './outbox.js' */
/** @import { KeptPhoto, NewEntry } from './outbox-entry.js' */
/** @import { ServerClock } from '../http/server-clock.js' */
/** @import { NewFieldWork, TaskView } from './task-view.js' */
import { judgeFix, positionOf } from '../../../domain/tasks/check-in.js';
import { readProblem } from '../../../domain/refusals.js';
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
  const envelope = ({ id, caseReference, type }) => ({
    key: newKey(),
    task: { id, caseReference, type },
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

    /** @param {{task: TaskView, fix: Fix}} input */
    async checkIn({ task, fix: { lat, lon, accuracyM, mocked } }) {
      const door = positionOf(task.address);
      if (!door) throw refusalOf('address_not_verified');
      const body = { taskId: task.id, lat, lon, accuracyM, mocked, door, ...clock.capture() };
      await outbox.add([checked(task, { ...envelope(task), kind: 'check_in', body })]);
      return judgeFix(body, task.address);
    },

    /**
     * @param {object} input
     * @param {TaskView} input.task
     * @param {VisitInput} input.visit
     * @param {KeptPhoto[]} [input.photos]
     * @param {TaskStatus | null} [input.nextStatus]
     * @param {string | null} [input.statusNote] the reason for "blocked"; the visit's note by default
     */
    async recordVisit({ task, visit, photos = [], nextStatus, statusNote }) {
      const captured = clock.capture();
      const body = { ...visit, photoCount: photos.length, ...captured };
      const saved = checked(task, { ...envelope(task), kind: 'visit', body });
      const reason = statusNote ?? (nextStatus === 'blocked' ? visit.note : null);
      /** @type {NewEntry[]} */
      const photoEntries = photos.map((photo) => ({
        ...envelope(task),
        kind: 'photo',
        photo,
        body: { visitKey: saved.key, ...captured },
      }));
      const status = nextStatus ? [statusEntry(task, nextStatus, reason)] : [];
      await outbox.add([saved, ...status, ...photoEntries]);
    },
  };
}

/** @import { Fix } from '../../../domain/tasks/check-in.js' */
/** @import { VisitInput } from '../../../domain/tasks/task-inputs.js' */
/** @import { TaskStatus, TaskType } from '../../../domain/tasks/task-schemas.js' */
/** @import { Refusal } from '../http/failure.js' */
import { parseRow } from '../storage.js';

/**
 * Phones hold entries across upgrades. A release that changes their shape raises this number and
 * converts the older shapes in `readEntry`; tests/faults/samples has one file per format.
 */
export const FORMAT = 2;

/**
 * @typedef {{capturedAt: string, clockOffsetMs: number}} Captured
 * @typedef {{id: string, name: string, mimeType: string}} KeptPhoto
 * @typedef {{status: TaskStatus, note?: string | null, version?: number, after?: string}} StatusBody
 *
 * @typedef {{kind: 'status', body: Captured & StatusBody, fromStatus: TaskStatus}
 *   | {kind: 'note', body: Captured & {note: string}}
 *   | {kind: 'check_in', body: Captured & Fix & {taskId: string}}
 *   | {kind: 'visit', body: Captured & VisitInput}
 *   | {kind: 'photo', body: Captured & {visitKey: string}, photo: KeptPhoto}} Content
 *
 * @typedef {object} Envelope
 * @property {string} key the Idempotency-Key
 * @property {{id: string, caseReference: string, type: TaskType}} task enough to name it without the cache
 *
 * @typedef {{kind: 'case_file', key: string, task?: undefined, photo: KeptPhoto,
 *   body: Captured & {caseId: string, reference?: string}}} CaseFile
 *
 * @typedef {(Envelope & Content) | CaseFile} NewEntry
 * @typedef {NewEntry & {format: number, position: number, refusal?: Refusal}} Entry
 * @typedef {Extract<Entry, {kind: 'photo'}>} PhotoEntry
 * @typedef {Extract<Entry, {kind: 'case_file'}>} CaseFileEntry
 * @typedef {PhotoEntry | CaseFileEntry} FileEntry
 * @typedef {Exclude<Entry, FileEntry>} RecordEntry
 */

/**
 * A row of a later format is left on disk, untouched, for the release that can read it.
 * @param {string | null} text
 * @returns {Entry | null}
 */
export function readEntry(text) {
  const entry = parseRow(text);
  // Format 2 only added kinds and fields.
  return entry?.format <= FORMAT ? entry : null;
}

/** @param {Entry} entry */
export const isWaiting = (entry) => !entry.refusal;

/**
 * @param {Entry} entry
 * @returns {entry is RecordEntry}
 */
export const isWaitingRecord = (entry) => isWaiting(entry) && !('photo' in entry);

/**
 * @param {Entry} entry
 * @returns {entry is FileEntry}
 */
export const isWaitingFile = (entry) => isWaiting(entry) && 'photo' in entry;

/**
 * The server keeps a refused status change as "not applied". Everything else in the outbox exists
 * on this device alone.
 * @param {Entry} entry
 */
export const isOnlyHere = (entry) => isWaiting(entry) || entry.kind !== 'status';

/**
 * When it was recorded, by the server's clock as far as the phone knew it.
 * @param {Pick<Entry, 'body'>} entry
 */
export const recordedAt = ({ body }) => Date.parse(body.capturedAt) + body.clockOffsetMs;

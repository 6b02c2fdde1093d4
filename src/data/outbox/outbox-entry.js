/** @import { PaymentInput } from '../../../domain/finance/payment-schemas.js' */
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
 * @typedef {{status: TaskStatus, note?: string | null, version?: number, after?: string,
 *   follows?: string}} StatusBody
 *
 * @typedef {{kind: 'status', body: Captured & StatusBody, fromStatus: TaskStatus}
 *   | {kind: 'note', body: Captured & {note: string}}
 *   | {kind: 'check_in', body: Captured & Fix & {taskId: string}}
 *   | {kind: 'visit', body: Captured & VisitInput}
 *   | {kind: 'photo', body: Captured & {visitKey: string}, photo: KeptPhoto}
 *   | {kind: 'photo_dropped', body: Captured & {visitKey: string}}} Content
 *
 * @typedef {object} Envelope
 * @property {string} key the Idempotency-Key
 * @property {{id: string, caseReference: string, type: TaskType, caseId?: string}} task enough to name
 *   it without the cache
 *
 * @typedef {{kind: 'case_file', key: string, task?: undefined, photo: KeptPhoto,
 *   body: Captured & {caseId: string, reference?: string}}} CaseFile
 *
 * @typedef {(Envelope & Content) | CaseFile} NewEntry
 * @typedef {NewEntry & Marks} Entry
 * @typedef {Extract<Entry, {kind: 'photo'}>} PhotoEntry
 * @typedef {Extract<Entry, {kind: 'case_file'}>} CaseFileEntry
 * @typedef {Extract<Entry, {kind: 'visit'}> & {body: {payment: PaymentInput}}} PaymentEntry
 * @typedef {PhotoEntry | CaseFileEntry} FileEntry
 * @typedef {Exclude<Entry, FileEntry>} FieldWorkEntry
 */

/**
 * @typedef {object} Marks
 * @property {number} format
 * @property {number} position
 * @property {Refusal} [refusal]
 * @property {{epoch: number, at: number, seesParties: boolean}} [sent] once the server has it
 * @property {true} [dismissed] its refusal has been read, and is not shown again after a restore
 * @property {string} [formerId] its author's id before a restore undid that account
 */

/**
 * A notification, or all up to one, marked read. It waits like an entry, but is nobody's work: it
 * is never listed, counted or kept once sent.
 * @typedef {{kind: 'reading', key: string, body: {id: string} | {upTo: string}}} Reading
 */

/**
 * A row of a later format is left on disk, untouched, for the release that can read it.
 * @param {string | null} text
 * @returns {Entry | null}
 */
export function readEntry(text) {
  const entry = parseRow(text);
  // Format 2 only added kinds and fields.
  return entry?.format <= FORMAT && entry.kind !== 'reading' ? entry : null;
}

/** @type {(text: string | null) => Reading | null} */
export function readReading(text) {
  const row = parseRow(text);
  return row?.format <= FORMAT && row.kind === 'reading' ? row : null;
}

/** @type {(a: Entry, b: Entry) => number} */
export const inOrder = (a, b) => a.position - b.position || (a.key < b.key ? -1 : 1);

/** @param {Entry} entry */
export const isHeld = (entry) => entry.refusal?.code === 'held';

/** @param {Entry} entry */
export const isWaiting = (entry) => !entry.refusal;

/**
 * @param {Entry} entry
 * @returns {entry is FieldWorkEntry}
 */
export const isWaitingFieldWork = (entry) => isWaiting(entry) && !('photo' in entry);

/**
 * @param {Entry} entry
 * @returns {entry is FileEntry}
 */
export const isWaitingFile = (entry) => isWaiting(entry) && 'photo' in entry;

/**
 * @param {Entry} entry
 * @returns {entry is PaymentEntry}
 */
export const hasPayment = (entry) => entry.kind === 'visit' && Boolean(entry.body.payment);

/**
 * The server keeps held work, and a refused status change as "not applied". All other work in the
 * outbox exists on this device alone.
 * @param {Entry} entry
 */
export function isOnlyHere(entry) {
  if (entry.kind === 'photo_dropped') return false;
  return isWaiting(entry) || !(entry.kind === 'status' || isHeld(entry));
}

/** @param {Entry[]} entries */
export function countEntries(entries) {
  const waiting = entries.filter(isWaiting).length;
  return { waiting, refused: entries.length - waiting };
}

/**
 * When it was recorded, by the server's clock as far as the phone knew it.
 * @param {Pick<Entry, 'body'>} entry
 */
export const recordedAt = ({ body }) => Date.parse(body.capturedAt) + body.clockOffsetMs;

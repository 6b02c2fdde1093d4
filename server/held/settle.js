/** @import { VisitInput } from '../../domain/tasks/task-inputs.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTaskDetail } from '../tasks/read.js' */
/** @import { HeldRow } from './read.js' */
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import { keepsTheBooks } from '../../domain/finance/payment-rules.js';
import { applyChange, makeEvent, returnDayOf } from '../../domain/tasks/task-change.js';
import { visitInput } from '../../domain/tasks/task-inputs.js';
import { lockCouncil } from '../admin/administer.js';
import { stopExpectingPhoto } from '../attachments/save.js';
import { audit } from '../audit/record.js';
import { insertRows, newId } from '../db/rows.js';
import { conflict, found, refuse } from '../http/refusal.js';
import { announceCases } from '../notifications/announce.js';
import { voidPayment } from '../payments/rows.js';
import { fileHeldPayment } from '../payments/take.js';
import { lockTaskUnchecked } from '../tasks/lock.js';
import { saveFieldEvent, saveReturnDay } from '../tasks/save-events.js';
import { announceHeld } from './hold.js';
import { readHeldEntries, selectHeldRecords } from './read.js';

/** @typedef {Tables['held_entries']} Entry */

/** @param {Entry} entry */
const holdsPayment = ({ body }) => Boolean(JSON.parse(body).payment);

/** @param {Work} work @param {string} id @param {number} entryCount */
async function lockRecord(work, id, entryCount) {
  const { db, actor } = work;
  await lockCouncil(work, actor.councilId);
  const query = selectHeldRecords(db, actor.councilId).where('r.id', '=', id);
  const record = found(await query.executeTakeFirst());
  const entries = await readHeldEntries(db, [id]);
  if (record.status !== 'held' || entries.length !== entryCount) throw conflict();
  if (entries.some(holdsPayment) && !keepsTheBooks(actor)) {
    throw refuse('holds_a_payment', undefined, 'It needs finance.view and finance.edit.');
  }
  announceHeld(work, actor.councilId);
  return { record, entries };
}

/**
 * A draft is a visit if it was complete. Otherwise what was typed is a note.
 * @param {Partial<VisitInput>} draft
 */
function changeIn(draft) {
  const visit = visitInput.safeParse(draft).data;
  if (visit) return { ...visit, kind: 'visit' };
  const note = compact([draft.recipientName, draft.recipientCapacity, draft.note]).join('\n');
  return note ? { note, kind: 'note' } : null;
}

/**
 * An entry as an event under its author's name. A status change is kept as not applied: the task
 * that it was meant for has been elsewhere since. A check-in without a position makes none,
 * nor does a payment whose visit was kept.
 * @param {StoredTaskDetail} task @param {HeldRow} record @param {Entry} entry
 */
function eventOf(task, { userId, fullName }, { kind, key, at, receivedAt, ...entry }) {
  const body = JSON.parse(entry.body);
  const author = { id: userId, fullName: fullName ?? '', permissions: [] };
  const timeUnconfirmed = Boolean(entry.timeUnconfirmed);
  const stamp = { id: newId(), key, at, receivedAt, timeUnconfirmed };
  if (kind === 'status') {
    const facts = { toStatus: body.status, note: body.note || null, refusal: 'held' };
    return makeEvent(task.id, author, stamp, { kind: 'not_applied', ...facts });
  }
  if (kind === 'payment' || (kind === 'check_in' && body.lat === undefined)) return null;
  const change = kind === 'draft' ? changeIn(body) : { ...body, kind };
  if (!change) return null;
  // The manager's filing stands in for the author's right to add to this task.
  const result = applyChange({ ...task, assigneeId: userId }, change, author, stamp);
  if ('refusal' in result) throw refuse(result.refusal);
  return result.event;
}

/**
 * Finds a held photo's visit on this task, which then no longer waits for it.
 * @param {Work} work @param {string} taskId @param {Entry} photo
 */
async function releaseVisit(work, taskId, { body }) {
  const visit = await work.db
    .selectFrom('visits')
    .select(['taskId', 'id as visitId'])
    .where('councilId', '=', work.actor.councilId)
    .where('taskId', '=', taskId)
    .where('key', '=', JSON.parse(body).visitKey)
    .executeTakeFirst();
  if (visit) await stopExpectingPhoto(work, visit.visitId);
  return visit;
}

/**
 * The photo joins its visit on this task. Without one, it becomes a file of the case.
 * @type {(work: Work, task: StoredTaskDetail, userId: string, entry: Entry) => Promise<void>}
 */
async function filePhoto(work, task, userId, photo) {
  const { db } = work;
  const { id, body, fileKey, thumbnailKey, receivedAt } = photo;
  const { name, mime, size } = JSON.parse(body);
  const visit = await releaseVisit(work, task.id, photo);
  const file = { id, name, mime, size, fileKey: found(fileKey), thumbnailKey };
  await insertRows(db, 'attachments', [
    { ...file, ...visit, caseId: task.caseId, userId, createdAt: receivedAt },
  ]);
  const entry = db.updateTable('held_entries').where('id', '=', id);
  await entry.set({ fileKey: null, thumbnailKey: null }).execute();
}

/** @type {(work: Work, id: string, input: { taskId: string, entryCount: number }) => Promise<{ id: string }>} */
export async function fileRecord(work, id, { taskId, entryCount }) {
  const { record, entries } = await lockRecord(work, id, entryCount);
  const task = await lockTaskUnchecked(work, taskId);
  const [photos, others] = partition(entries, { kind: 'photo' });
  for (const entry of others) {
    const event = eventOf(task, record, entry);
    if (event) {
      await saveFieldEvent(work, task, event);
      // A later visit looks for its check-in among the task's events.
      task.events.push(event);
    }
    if (holdsPayment(entry)) await fileHeldPayment(work, task, entry, event?.id);
  }
  await saveReturnDay(work, task, returnDayOf(task.events));
  for (const photo of photos) await filePhoto(work, task, record.userId, photo);

  const settled = work.db.updateTable('held_records').where('id', '=', id);
  await settled.set({ status: 'filed', taskId, settledBy: work.actor.id }).execute();
  await announceCases(work, 'changed', [{ id: task.caseId, reference: task.caseReference }]);
  await audit(work, 'held.filed', { targetId: id, details: { caseId: task.caseId } });
  return { id };
}

/** @type {(work: Work, id: string, input: { reason: string, entryCount: number }) => Promise<{ id: string }>} */
export async function dismissRecord(work, id, { reason, entryCount }) {
  const { record, entries } = await lockRecord(work, id, entryCount);
  for (const entry of entries) {
    if (entry.kind === 'photo') await releaseVisit(work, record.originId, entry);
    if (holdsPayment(entry)) await voidPayment(work, 'entryId', entry.id);
  }
  const settled = work.db.updateTable('held_records').where('id', '=', id);
  await settled.set({ status: 'dismissed', reason, settledBy: work.actor.id }).execute();
  const details = { reference: record.caseReference };
  await audit(work, 'held.dismissed', { targetId: id, details, note: reason });
  return { id };
}

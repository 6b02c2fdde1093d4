/** @import { Context } from '../context.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { PreparedFile } from './prepare-file.js' */
import { canDeleteAttachment } from '../../domain/attachment-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { audit } from '../audit/record.js';
import { lockCases } from '../cases/access.js';
import { newId } from '../db/rows.js';
import { refuse } from '../http/refusal.js';
import { enqueue } from '../jobs/queue.js';
import { announceCases } from '../notifications/announce.js';
import { newFileKey } from '../outside/files.js';
import { lockTasks } from '../tasks/lock.js';
import { findAttachment } from './read.js';
import { caseFull, isEvidence, visitUnknown } from './refusals.js';

/**
 * @typedef {Pick<Tables['attachments'], 'id' | 'name' | 'mime' | 'size' | 'fileKey' | 'thumbnailKey'>} StoredFile
 * @typedef {{ caseId: string, reference: string, taskId: string | null, visitId: string | null }} Place
 */

export const REMOVE_FILES = 'attachments.remove_files';

/** @param {StoredFile} file */
const keysOf = ({ fileKey, thumbnailKey }) => (thumbnailKey ? [fileKey, thumbnailKey] : [fileKey]);

/** @type {(context: Context, keys: string[]) => Promise<void>} */
export async function removeFiles({ files }, keys) {
  await Promise.all(keys.map((key) => files.remove(key)));
}

/**
 * Stores the bytes first, so that no row ever names a missing file, and removes them again unless
 * `record` has made a row of them: it may have been refused, or have been a repeat.
 * @template T
 * @param {Context} context
 * @param {PreparedFile} file
 * @param {(stored: StoredFile) => Promise<T>} record
 */
export async function withStoredFile(context, { name, mime, content, thumbnail }, record) {
  const fileKey = newFileKey('attachments');
  const thumbnailKey = thumbnail && newFileKey('attachments');
  const stored = { id: newId(), name, mime, size: content.length, fileKey, thumbnailKey };
  try {
    await context.files.put(fileKey, content);
    if (thumbnail && thumbnailKey) await context.files.put(thumbnailKey, thumbnail);
    return await record(stored);
  } finally {
    const row = context.database.db
      .selectFrom('attachments')
      .select('id')
      .where('id', '=', stored.id);
    if (!(await row.executeTakeFirst())) await removeFiles(context, keysOf(stored));
  }
}

/** @type {(work: Work, caseId: string) => Promise<Place>} */
export async function lockEditableCase(work, caseId) {
  const [{ status, reference }] = await lockCases(work, [caseId]);
  if (status === 'archived') throw refuse('case_archived');
  return { caseId, reference, taskId: null, visitId: null };
}

/**
 * A visit's photo is a late field record: its author may add it whatever became of the task.
 * @type {(work: Work, taskId: string, visitKey: string) => Promise<Place>}
 */
export async function lockOwnVisit(work, taskId, visitKey) {
  await lockTasks(work, [taskId]);
  const visit = await work.db
    .selectFrom('visits as v')
    .innerJoin('tasks as t', 't.id', 'v.taskId')
    .innerJoin('cases as c', 'c.id', 't.caseId')
    .select(['t.caseId', 'c.reference', 'v.taskId', 'v.id as visitId'])
    .where('v.taskId', '=', taskId)
    .where('v.councilId', '=', work.actor.councilId)
    .where('v.userId', '=', work.actor.id)
    .where((eb) => eb.or([eb('v.key', '=', visitKey), eb('v.id', '=', visitKey)]))
    .executeTakeFirst();
  if (!visit) throw visitUnknown();
  return visit;
}

/**
 * The case is locked, so of two uploads for its last place the second counts the first.
 * @type {(work: Work, place: Place, file: StoredFile) => Promise<{ id: string }>}
 */
export async function insertAttachment(work, { reference, ...place }, file) {
  const { db, actor, now } = work;
  const held = await db
    .selectFrom('attachments')
    .select('id')
    .where('caseId', '=', place.caseId)
    .execute();
  if (held.length >= LIMITS.attachmentsPerCase) throw caseFull();
  await db
    .insertInto('attachments')
    .values({ ...file, ...place, userId: actor.id, createdAt: now })
    .execute();
  await announceCases(work, 'changed', [{ id: place.caseId, reference }]);
  return { id: file.id };
}

/** @type {(work: Work, id: string) => Promise<{ id: string }>} */
export async function deleteAttachment(work, id) {
  const attachment = await findAttachment(work.db, work.actor, id);
  if (!canDeleteAttachment(work.actor, attachment)) throw isEvidence();
  const { caseId, reference } = await lockEditableCase(work, attachment.caseId);
  await work.db.deleteFrom('attachments').where('id', '=', id).execute();
  await enqueue(work, REMOVE_FILES, keysOf(attachment));
  await audit(work, 'attachment.deleted', { targetId: caseId, details: { attachmentId: id } });
  await announceCases(work, 'changed', [{ id: caseId, reference }]);
  return { id };
}

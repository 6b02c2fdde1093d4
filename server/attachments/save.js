/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { PreparedFile } from './prepare-file.js' */
import compact from 'lodash/compact.js';
import { canDeleteAttachment } from '../../domain/cases/attachment-rules.js';
import { archivedRefusal } from '../../domain/cases/case-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { audit } from '../audit/record.js';
import { lockCases } from '../cases/access.js';
import { newId } from '../db/rows.js';
import { refuseIf } from '../http/refusal.js';
import { removeAfterCommit } from '../jobs/stored-files.js';
import { announceCases } from '../notifications/announce.js';
import { newFileKey } from '../outside/files.js';
import { lockTasks } from '../tasks/lock.js';
import { findAttachment } from './read.js';
import { caseFull, isEvidence, visitFull, visitUnknown } from './refusals.js';

/**
 * @typedef {Pick<Tables['attachments'], 'id' | 'name' | 'mime' | 'size' | 'fileKey' | 'thumbnailKey'>} StoredFile
 * @typedef {{ caseId: string, reference: string, taskId: string | null, visitId: string | null }} Place
 */

/**
 * The columns of a file's row, and the bytes to store under the keys that they name.
 * @type {(file: PreparedFile) => { stored: StoredFile, contents: Record<string, Buffer> }}
 */
export function assignKeys({ name, mime, content, thumbnail }) {
  const fileKey = newFileKey('attachments');
  const thumbnailKey = thumbnail && newFileKey('attachments');
  return {
    stored: { id: newId(), name, mime, size: content.length, fileKey, thumbnailKey },
    contents: { [fileKey]: content, ...(thumbnailKey && { [thumbnailKey]: thumbnail }) },
  };
}

/** @type {(work: Work, caseId: string) => Promise<Place>} */
export async function lockEditableCase(work, caseId) {
  const [{ status, reference }] = await lockCases(work, [caseId]);
  refuseIf(archivedRefusal(status));
  return { caseId, reference, taskId: null, visitId: null };
}

/**
 * A visit's photo is a late field record: its author may add it whatever became of the task.
 * @type {(work: Work, taskId: string, visitKey: string) => Promise<Place & { visitId: string }>}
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
 * A case's own documents are counted apart from each visit's photos. The case is locked, so of two
 * uploads for the last place the second counts the first.
 * @type {(work: Work, place: Pick<Place, 'caseId' | 'visitId'>) => Promise<void>}
 */
async function requireRoom({ db }, { caseId, visitId }) {
  const held = await db
    .selectFrom('attachments')
    .select('id')
    .where('caseId', '=', caseId)
    .where('visitId', visitId ? '=' : 'is', visitId)
    .execute();
  if (visitId && held.length >= LIMITS.photosPerVisit) throw visitFull();
  if (!visitId && held.length >= LIMITS.attachmentsPerCase) throw caseFull();
}

/**
 * One of the visit's photos has arrived, or never will.
 * @type {(work: Work, visitId: string) => Promise<void>}
 */
export async function stopExpectingPhoto({ db }, visitId) {
  await db
    .updateTable('visits')
    .set((eb) => ({ photosToCome: eb('photosToCome', '-', 1) }))
    .where('id', '=', visitId)
    .where('photosToCome', '>', 0)
    .execute();
}

/** @type {(work: Work, taskId: string, visitKey: string) => Promise<{ id: string }>} */
export async function dropVisitPhoto(work, taskId, visitKey) {
  const { caseId, reference, visitId } = await lockOwnVisit(work, taskId, visitKey);
  await stopExpectingPhoto(work, visitId);
  await announceCases(work, 'changed', [{ id: caseId, reference }]);
  return { id: visitId };
}

/** @type {(work: Work, place: Place, file: StoredFile) => Promise<{ id: string }>} */
export async function insertAttachment(work, { reference, ...place }, file) {
  const { db, actor, now } = work;
  await requireRoom(work, place);
  await db
    .insertInto('attachments')
    .values({ ...file, ...place, userId: actor.id, createdAt: now })
    .execute();
  if (place.visitId) await stopExpectingPhoto(work, place.visitId);
  await announceCases(work, 'changed', [{ id: place.caseId, reference }]);
  return { id: file.id };
}

/** @type {(work: Work, id: string) => Promise<{ id: string }>} */
export async function deleteAttachment(work, id) {
  const attachment = await findAttachment(work.db, work.actor, id);
  if (!canDeleteAttachment(work.actor, attachment)) throw isEvidence();
  const { caseId, reference } = await lockEditableCase(work, attachment.caseId);
  await work.db.deleteFrom('attachments').where('id', '=', id).execute();
  await removeAfterCommit(work, compact([attachment.fileKey, attachment.thumbnailKey]));
  await audit(work, 'attachment.deleted', { targetId: caseId, details: { attachmentId: id } });
  await announceCases(work, 'changed', [{ id: caseId, reference }]);
  return { id };
}

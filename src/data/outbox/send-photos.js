/** @import { Outbox } from './outbox.js' */
/** @import { FileEntry } from './outbox-entry.js' */
import { ApiFailure, isRefusal } from '../http/failure.js';
import { isWaitingFile, isWaitingRecord } from './outbox-entry.js';

/**
 * @typedef {object} Parts
 * @property {Outbox} outbox
 * @property {() => boolean} isOpen
 * @property {(entry: FileEntry) => Promise<unknown>} upload
 * @property {(photoId: string) => Promise<void>} removeFile
 */

/**
 * @param {Parts} parts
 * @param {FileEntry} entry
 */
async function send({ outbox, upload, removeFile }, entry) {
  try {
    const visitKey = entry.kind === 'photo' && entry.body.visitKey;
    const visit = outbox.entries().find(({ key }) => key === visitKey);
    if (visit?.refusal) throw new ApiFailure('refused', { code: 'visit_refused' });
    await upload(entry);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await outbox.markRefused(entry.key, error);
    return;
  }
  await outbox.remove(entry.key);
  await removeFile(entry.photo.id);
}

/**
 * Uploads waiting photos and files, giving way whenever a record waits. One that fails does not stop the
 * others: the failure is thrown at the end, for the caller to try again later.
 * @param {Parts} parts
 */
export async function sendPhotos(parts) {
  const failures = [];
  for (const entry of parts.outbox.entries().filter(isWaitingFile)) {
    if (!parts.isOpen() || parts.outbox.entries().some(isWaitingRecord)) break;
    try {
      await send(parts, entry);
    } catch (failure) {
      failures.push(failure);
    }
  }
  if (failures.length > 0) throw failures[0];
}

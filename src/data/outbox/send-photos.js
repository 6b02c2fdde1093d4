/** @import { Actor } from '../../../domain/permissions.js' */
/** @import { Http } from '../http/http.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { Outbox } from './outbox.js' */
/** @import { FileEntry } from './outbox-entry.js' */
import { can } from '../../../domain/permissions.js';
import { ApiFailure, isRefusal } from '../http/failure.js';
import { deliver } from './deliver.js';
import { kindOf } from './kinds.js';
import { isHeldUp, nextFieldWork } from './next-entry.js';
import { isHeld, isWaitingFile } from './outbox-entry.js';

/**
 * @typedef {object} Parts
 * @property {Outbox} outbox
 * @property {Http} http
 * @property {Device} device
 * @property {() => Actor} author
 * @property {() => boolean} isOpen
 * @property {() => Promise<unknown>} [onArrival] awaited before a file leaves the outbox
 */

/** @type {(parts: Parts, entry: FileEntry) => string | undefined} */
function obstacleTo({ outbox, author }, entry) {
  const { needs } = kindOf(entry);
  if (needs && !can(author(), needs)) return 'not_allowed';
  const visitKey = entry.kind === 'photo' && entry.body.visitKey;
  const visit = outbox.entries().find(({ key }) => key === visitKey);
  return visit?.refusal && !isHeld(visit) ? 'visit_refused' : undefined;
}

/**
 * @param {Parts} parts
 * @param {FileEntry} entry
 */
async function send(parts, entry) {
  const { outbox } = parts;
  /** @param {number} progress */
  const onProgress = (progress) => outbox.upload.setState({ progress });
  outbox.upload.setState({ key: entry.key, progress: 0 });
  try {
    const code = obstacleTo(parts, entry);
    if (code) throw new ApiFailure('refused', { code });
    await deliver({ ...parts, onProgress }, entry);
    await parts.onArrival?.();
    if (parts.isOpen()) await outbox.markSent(entry);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (parts.isOpen()) await outbox.markRefused(entry.key, error);
  } finally {
    outbox.upload.setState({ key: '' });
  }
}

/**
 * Uploads waiting photos and files, giving way whenever other work waits. One that fails does not
 * stop the others: the failure is thrown at the end, for the caller to try again later.
 * @param {Parts} parts
 */
export async function sendPhotos(parts) {
  const waiting = () => parts.outbox.entries().filter(isWaitingFile);
  /** @type {unknown[]} */
  const failures = [];
  for (const entry of waiting()) {
    if (!parts.isOpen() || nextFieldWork(parts.outbox)) break;
    const isRemoved = !waiting().some(({ key }) => key === entry.key);
    if (isRemoved || isHeldUp(parts.outbox, entry)) continue;
    await send(parts, entry).catch((failure) => failures.push(failure));
  }
  if (failures.length > 0) throw failures[0];
}

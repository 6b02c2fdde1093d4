/** @import { Http, Request } from '../http/http.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { Entry, KeptPhoto } from './outbox-entry.js' */
import { ApiFailure, isRefusal } from '../http/failure.js';
import { uploadBytes } from '../http/resumable-upload.js';
import { handInRequestOf, requestOf } from './kinds.js';

/** The refusals which mean that the server knows no such task or visit of this person's. */
const UNPLACED = ['not_found', 'not_allowed', 'case_archived', 'visit_unknown'];

/**
 * Makes a request for an entry, with its file if it has one.
 * @param {{http: Http, device: Device, onProgress?: (fraction: number) => void}} parts
 * @param {{key: string, photo?: KeptPhoto}} entry
 * @param {Request} request
 */
export async function transmit({ http, device, onProgress }, entry, request) {
  if (!entry.photo) return http(request);
  const bytes = await device.photos.read(entry.photo.id);
  if (!bytes) throw new ApiFailure('refused', { code: 'photo_missing' });
  const { url = '', key, params } = request;
  const file = { uploadId: entry.key, name: entry.photo.name, bytes };
  return uploadBytes(http, url, file, { key, params, onProgress, pause: device.pause });
}

/**
 * Sends an entry. Field work that the server cannot place is left with the managers, and then
 * counts as refused, with the code `held`.
 * @param {Parameters<typeof transmit>[0]} parts
 * @param {Entry} entry
 * @returns the server's answer, or nothing for work that it had under the author's former id
 */
export async function deliver(parts, entry) {
  const handIn = handInRequestOf(entry);
  if (!handIn) return transmit(parts, entry, requestOf(entry));

  const insistOnPlace = async () => {
    const { held } = await transmit(parts, entry, handIn);
    if (held) throw new ApiFailure('refused', { code: 'held' });
  };
  if (entry.formerId) return insistOnPlace();
  try {
    return await transmit(parts, entry, requestOf(entry));
  } catch (error) {
    if (isRefusal(error) && UNPLACED.includes(error.code)) await insistOnPlace();
    throw error;
  }
}

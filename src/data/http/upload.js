/** @import { LocalFile } from '../../device/local-file' */
/** @import { Http } from './http.js' */
/** @import { UploadOptions } from './resumable-upload.js' */
import { randomUUID } from 'expo-crypto';
import { readBytes } from '../../device/local-file';
import { uploadBytes } from './resumable-upload.js';

/**
 * Called again with the same `key`, even after a restart, it sends only what has not arrived.
 * @param {Http} http
 * @param {string} url
 * @param {LocalFile} file
 * @param {UploadOptions} [options]
 */
export async function uploadFile(http, url, { uri, name }, options = {}) {
  const uploadId = options.key ?? randomUUID();
  return uploadBytes(http, url, { uploadId, name, bytes: await readBytes(uri) }, options);
}

/** @import { LocalFile } from '../../device/file-form' */
/** @import { Http, Request } from './http.js' */
import { fileForm } from '../../device/file-form';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/**
 * @param {Http} http
 * @param {string} url
 * @param {LocalFile} file
 * @param {Pick<Request, 'params' | 'signal' | 'key' | 'method'>
 *   & {onProgress?: (fraction: number) => void}} [options]
 */
export async function uploadFile(http, url, file, { onProgress, ...options } = {}) {
  return http({
    method: 'post',
    ...options,
    url,
    data: await fileForm(file),
    // Without this, axios labels the body as a URL-encoded form on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });
}

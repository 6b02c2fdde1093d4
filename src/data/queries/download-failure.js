import { reportError } from '../../device/report-error.js';
import { ApiFailure } from '../http/failure';

/**
 * For `.catch` on handing a file to the device: logs the cause, and throws what a screen can word.
 * @type {(error: unknown) => never}
 */
export function failDownload(error) {
  reportError('download', error);
  throw new ApiFailure('offline', { code: 'download_failed' });
}

/** @import { Http, Request } from './http.js' */
import clamp from 'lodash/clamp.js';
import { MINUTE } from '../../../domain/time.js';
import { MAX_PART_BYTES, MAX_UPLOAD_BYTES } from '../../../domain/uploads.js';
import { ApiFailure, isFailure } from './failure.js';

const MIN_PART_BYTES = 8 * 1024;
const FIRST_PART_BYTES = 16 * 1024;
/** A drop loses the part on its way, and each part costs a round trip. */
const PART_DURATION_MS = 6_000;
/** A phone reports a part as sent once the system has taken it, so a slow one looks stalled. */
const PART_TIMEOUT_MS = 30_000;
/** The server says nothing while it reads a large spreadsheet. */
const FINISH_TIMEOUT_MS = 2 * MINUTE;
const RESUME_AFTER_MS = 1_000;
const RESUMES_WITHOUT_PROGRESS = 10;

/**
 * @typedef {Pick<Request, 'params' | 'signal' | 'key' | 'method'>
 *   & {onProgress?: (fraction: number) => void, pause?: typeof wait}} UploadOptions
 */

/** @type {(milliseconds: number) => Promise<void>} */
export const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * Sends what the server lacks, in parts that follow the link's speed.
 * @param {Http} http
 * @param {Request} upload its address
 * @param {ArrayBuffer} bytes
 * @param {(received: number) => void} onPart
 */
async function sendParts(http, upload, bytes, onPart) {
  let { received } = await http(upload);
  let size = FIRST_PART_BYTES;
  while (received < bytes.byteLength) {
    const began = Date.now();
    ({ received } = await http({
      ...upload,
      method: 'put',
      params: { offset: received },
      // Of a view, axios would send the whole buffer. Android refuses a body without a type.
      data: bytes.slice(received, received + size),
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: PART_TIMEOUT_MS,
    }));
    onPart(received);
    const growth = clamp(PART_DURATION_MS / (Date.now() - began), 0.25, 4);
    size = clamp(Math.round(size * growth), MIN_PART_BYTES, MAX_PART_BYTES);
  }
}

/**
 * Sends a file to a route that takes one. While it makes progress it rides out short drops; after
 * a longer one, a call with the same `uploadId` goes on from what the server has.
 * @param {Http} http
 * @param {string} url
 * @param {{uploadId: string, name: string, bytes: ArrayBuffer}} file
 * @param {UploadOptions} [options]
 */
export async function uploadBytes(http, url, { uploadId, name, bytes }, options = {}) {
  const { onProgress, pause = wait, key = uploadId, ...request } = options;
  const upload = { url: `/uploads/${uploadId}`, signal: request.signal };
  const data = { uploadId, name, size: bytes.byteLength };
  let resumesLeft = 0;

  /** @param {number} received */
  function onPart(received) {
    resumesLeft = RESUMES_WITHOUT_PROGRESS;
    onProgress?.(received / bytes.byteLength);
  }

  for (;;) {
    try {
      // The route refuses a file that is too large by its size alone, and names its own limit.
      if (data.size <= MAX_UPLOAD_BYTES) await sendParts(http, upload, bytes, onPart);
      return await http({ method: 'post', ...request, url, key, data, timeout: FINISH_TIMEOUT_MS });
    } catch (error) {
      // The server has lost some parts. That is no refusal: the next attempt sends them again.
      if (isFailure(error, 'conflict') && error.code === 'upload_incomplete') {
        throw new ApiFailure('server');
      }
      if (!isFailure(error, 'offline') || resumesLeft === 0) throw error;
      resumesLeft -= 1;
      await pause(RESUME_AFTER_MS);
    }
  }
}

/** @import { Credentials } from './http.js' */
import { randomUUID } from 'expo-crypto';
import { APP_VERSION, noteNeededVersion } from './app-version';
import { createHttp } from './http.js';
import { reportReachable } from './reachability';
import { serverUrl } from './server-address';

/** @typedef {Pick<Parameters<typeof createHttp>[0], 'onAnswer' | 'onFailure'>} Listeners */

/**
 * A client for the office's API whose every call also tells whether the server can be reached.
 * @param {Credentials} [credentials]
 * @param {Listeners} [listeners]
 */
export function connect(credentials = {}, { onAnswer, onFailure } = {}) {
  return createHttp({
    baseUrl: serverUrl('/api'),
    credentials,
    appVersion: APP_VERSION,
    now: () => Date.now(),
    newKey: randomUUID,
    onAnswer(headers, sentAt) {
      reportReachable(true);
      noteNeededVersion(headers['x-app-update']);
      onAnswer?.(headers, sentAt);
    },
    onFailure(failure, request) {
      // A part of a file can fail on a link that still carries smaller calls.
      const isUpload = request.data instanceof ArrayBuffer;
      if (failure.kind === 'offline' && !isUpload) reportReachable(false);
      onFailure?.(failure, request);
    },
  });
}

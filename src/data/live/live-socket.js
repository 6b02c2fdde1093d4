/** @import { LiveMessage, Topic } from '../../../domain/live-protocol.js' */
/** @import { Credentials } from '../http/http.js' */
import { HEARTBEAT, REFUSED, TOPICS } from '../../../domain/live-protocol.js';
import { ApiFailure } from '../http/failure.js';
import { retrying } from '../http/retrying.js';
import { serverUrl } from '../http/server-address';

const OPENING_TIMEOUT_MS = 15_000;
/** A phone that changes network keeps a socket that looks open and carries nothing. */
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT;
/** A server that restarts must not get all its phones back in the same instant. */
const RETURN_SPREAD_MS = 2_000;
/** The first screen starts fetching a little before the socket is asked for. */
const HEAD_START_MS = 500;

/**
 * Keeps a socket open for as long as there is a server to reach.
 * @param {Credentials} credentials
 * @param {(topics: readonly Topic[]) => void} onHint also told of whatever a gap may have hidden
 */
export function keepSocketOpen(credentials, onHint) {
  const fetchedAt = Date.now() - HEAD_START_MS;
  let hadGap = false;
  let isReady = false;
  /** @type {(() => void) | undefined} */
  let hangUp;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  /** @type {(onReady: () => void, onFailure: () => void) => void} */
  function open(onReady, onFailure) {
    const socket = new WebSocket(serverUrl('/api/live').replace(/^http/, 'ws'));

    function drop() {
      clearTimeout(timer);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      hangUp = undefined;
      hadGap = true;
      if (isReady) timer = setTimeout(attempts.run, Math.random() * RETURN_SPREAD_MS);
      else onFailure();
      isReady = false;
    }

    /** @param {number} limit */
    function expectWordWithin(limit) {
      clearTimeout(timer);
      timer = setTimeout(drop, limit);
    }

    hangUp = drop;
    expectWordWithin(OPENING_TIMEOUT_MS);
    socket.onopen = () =>
      socket.send(JSON.stringify({ ...credentials, fetchedMsAgo: Date.now() - fetchedAt }));
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      drop();
      // Fetching the account ends a refused sign-in in the usual way, with its reason.
      if (code === REFUSED + 401 || code === REFUSED + 403) onHint(['account']);
    };
    socket.onmessage = ({ data }) => {
      expectWordWithin(SILENCE_LIMIT_MS);
      /** @type {LiveMessage} */
      const message = JSON.parse(data);
      if (message.type === 'hint') onHint(message.topics);
      if (message.type !== 'ready') return;
      isReady = true;
      onReady();
      if (hadGap || message.missed) onHint(TOPICS);
    };
  }

  const attempts = retrying(async () => {
    if (!hangUp)
      await new Promise((resolve, reject) =>
        open(
          () => resolve(null),
          () => reject(new ApiFailure('offline')),
        ),
      );
  });
  attempts.run();

  return {
    /** Skips the wait, when there is a reason to think that the server is back. */
    retryNow: attempts.run,
    isReady: () => isReady,
    stop() {
      attempts.stop();
      hangUp?.();
      clearTimeout(timer);
    },
  };
}

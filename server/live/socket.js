/** @import { WebSocket } from 'ws' */
/** @import { LiveMessage } from '../../domain/live-protocol.js' */
/** @import { Context } from '../context.js' */
/** @import { Hub, Listener } from './hub.js' */
import { greeting, HEARTBEAT, REFUSED } from '../../domain/live-protocol.js';
import { MINUTE } from '../../domain/time.js';
import { identify, memberOf } from '../auth/identify.js';
import { Refusal } from '../http/refusal.js';
import { audience } from './hints.js';

const GREETING_TIMEOUT = 10_000;
const SOCKETS_PER_SIGN_IN = 20;
const TRY_AGAIN_LATER = 1013;

/** Catches what no transaction of a server announces, such as an operator's command. */
const RECHECK = 5 * MINUTE;

/** @param {string} text */
function readGreeting(text) {
  try {
    return greeting.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Serves one app until it leaves, or until its person may no longer listen.
 * @type {(context: Context, hub: Hub, socket: WebSocket) => void}
 */
export function serveSocket(context, hub, socket) {
  /** @type {{ token?: string, councilId?: string }} */
  let credentials = {};
  let isAdmitted = false;
  let hasAnswered = true;
  let turn = Promise.resolve();

  /** @param {LiveMessage} message */
  const send = (message) => socket.send(JSON.stringify(message));

  /** @param {unknown} error */
  function close(error) {
    hub.leave(listener);
    if (error instanceof Refusal) socket.close(REFUSED + error.status, error.code);
    else socket.close(TRY_AGAIN_LATER, 'unavailable');
  }

  async function joinAudiences() {
    const signIn = await identify(context, credentials.token);
    const { id, councilId, permissions } = memberOf(signIn, credentials.councilId);
    const device = audience.signIn(signIn.sessionId);
    if (!isAdmitted && hub.size(device) >= SOCKETS_PER_SIGN_IN) {
      throw new Refusal(429, 'too_many_requests');
    }
    if (socket.readyState !== socket.OPEN) return;
    isAdmitted = true;
    hub.join(listener, [
      audience.everyone,
      device,
      audience.council(councilId),
      audience.person(id),
      audience.member(councilId, id),
      ...permissions.map((flag) => audience.holders(councilId, flag)),
    ]);
  }

  /**
   * Checks take turns, so that a slow one cannot bring back older rights.
   * @param {() => void} [then] Runs if the person may still listen.
   */
  function check(then) {
    turn = turn.then(joinAudiences).then(then).catch(close);
  }

  /** @type {Listener} */
  const listener = {
    tell(topics) {
      if (topics.includes('account')) check(() => send({ type: 'hint', topics }));
      else send({ type: 'hint', topics });
    },
  };

  const patience = setTimeout(() => close(new Refusal(408, 'signed_out')), GREETING_TIMEOUT);
  const recheck = setInterval(check, RECHECK);
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
    send({ type: 'heartbeat' });
  }, HEARTBEAT);

  socket.once('message', (data) => {
    clearTimeout(patience);
    const greeted = readGreeting(String(data));
    if (!greeted) return close(new Refusal(400, 'bad_request'));
    credentials = greeted;
    const fetchedAt = performance.now() - greeted.fetchedMsAgo;
    check(() => {
      const missed = hub.hadHintsSince(listener, fetchedAt);
      // What was missed may have been the end of this very sign-in.
      if (missed) check(() => send({ type: 'ready', missed }));
      else send({ type: 'ready', missed });
    });
  });
  socket.on('pong', () => (hasAnswered = true));
  socket.on('close', () => {
    hub.leave(listener);
    clearTimeout(patience);
    clearInterval(recheck);
    clearInterval(heartbeat);
  });
}

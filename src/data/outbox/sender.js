/** @import { Topic } from '../../../domain/live-protocol.js' */
/** @import { Workspace } from '../session/workspace' */
import { Mutex } from 'async-mutex';
import uniq from 'lodash/uniq.js';
import { ApiFailure, isRefusal } from '../http/failure.js';
import { device } from '../session/this-device';
import { kindOf, requestOf } from './kinds.js';
import { sendForOtherCouncils } from './other-councils.js';
import { isWaiting } from './outbox-entry.js';

/**
 * A topic heads the keys of its queries.
 * @param {Topic[]} topics
 */
const keysOf = (topics) => uniq(topics).map((topic) => [topic]);

/**
 * The queries that the server's answers have outdated.
 * @param {Parameters<typeof kindOf>[0][]} answered
 */
const outdatedBy = (answered) => keysOf(answered.flatMap((entry) => kindOf(entry).refreshes));

/** @param {Workspace} workspace */
function createSender(workspace) {
  const { outbox, store, http } = workspace;
  const waiting = () => outbox.entries().filter(isWaiting);
  let busyLanes = 0;

  /** @param {() => Promise<void>} send */
  function lane(send) {
    const turns = new Mutex();
    return () =>
      turns.runExclusive(async () => {
        await workspace.loaded.catch(workspace.load);
        await send();
      });
  }

  /** @param {unknown} error */
  function noteFailure(error) {
    const code = error instanceof ApiFailure ? error.kind : 'fault';
    store.setState({ lastFailure: { code, at: workspace.clock.now().toISOString() } });
    return Promise.reject(error);
  }

  /** @param {() => Promise<void>} send */
  async function sendOwn(send) {
    const before = waiting();
    if (before.length === 0) return;
    store.setState({ isSending: ++busyLanes > 0 });
    try {
      await send().catch(noteFailure);
    } finally {
      store.setState({ isSending: --busyLanes > 0 });
      const left = new Set(waiting().map(({ key }) => key));
      workspace.invalidate(outdatedBy(before.filter(({ key }) => !left.has(key))));
    }
  }

  // Once something has got through, the last failure is no longer why the rest waits.
  outbox.store.subscribe(({ entries }, before) => {
    const hasMoved = entries.length < before.entries.length;
    if (hasMoved && outbox.passedOver.size === 0) store.setState({ lastFailure: null });
  });

  return {
    fieldWork: lane(() => sendOwn(workspace.sendFieldWork)),
    photos: lane(() =>
      sendOwn(() => workspace.sendPhotos(() => workspace.invalidate(keysOf(['attachments'])))),
    ),

    readings: lane(async () => {
      const readings = outbox.readings.getState();
      if (readings.length === 0) return;
      for (const reading of readings) {
        await http(requestOf(reading)).catch((error) => {
          if (!isRefusal(error)) throw error;
        });
      }
      // The list is fetched before they are forgotten, so that nothing shows as unread again.
      await workspace.invalidate(outdatedBy(readings));
      await outbox.removeReadings(readings);
    }),

    otherCouncils: lane(async () => {
      await outbox.tidy();
      await sendForOtherCouncils({
        device: {
          ...device,
          connect: (credentials) => workspace.untilClosed(device.connect(credentials)),
        },
        token: workspace.credentials.token,
        user: store.getState().user,
        open: workspace,
        report: (elsewhere) => store.setState({ elsewhere }),
      }).catch(noteFailure);
      if (waiting().length === 0) store.setState({ lastFailure: null });
    }),
  };
}

/** @type {WeakMap<Workspace, ReturnType<typeof createSender>>} */
const senders = new WeakMap();

/**
 * A workspace's one sender, for the open app and the background task alike. Each lane makes one try,
 * after any that is under way. Files have their own, so that no upload holds up other work.
 * @param {Workspace} workspace
 */
export function senderOf(workspace) {
  const sender = senders.get(workspace) ?? createSender(workspace);
  senders.set(workspace, sender);
  return sender;
}

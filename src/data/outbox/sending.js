/** @import { Workspace } from '../session/workspace' */
import uniq from 'lodash/uniq.js';
import { isRefusal } from '../http/failure.js';
import { retrying } from '../http/retrying.js';
import { attachmentsKey } from '../queries/attachments';
import { device } from '../session/this-device';
import { kindOf, requestOf } from './kinds.js';
import { sendForOtherCouncils } from './other-councils.js';
import { isWaiting } from './outbox-entry.js';

/**
 * The queries that the server's answers have outdated. A topic heads its queries' keys.
 * @param {Parameters<typeof kindOf>[0][]} answered
 */
const outdatedBy = (answered) =>
  uniq(answered.flatMap((entry) => kindOf(entry).refreshes)).map((topic) => [topic]);

/** @param {Workspace} workspace */
async function sendReadings(workspace) {
  const { outbox, http } = workspace;
  await workspace.loaded.catch(workspace.load);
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
}

/**
 * Files go in a lane of their own, so that no upload ever holds up other work.
 * @param {Workspace} workspace
 */
export function startSending(workspace) {
  const { outbox, store } = workspace;
  const waiting = () => outbox.entries().filter(isWaiting);
  let busyLanes = 0;

  /** @param {() => Promise<void>} send */
  const lane = (send) =>
    retrying(async () => {
      await workspace.loaded.catch(workspace.load);
      const before = waiting();
      if (before.length === 0) return;
      store.setState({ isSending: ++busyLanes > 0 });
      try {
        await send();
      } finally {
        store.setState({ isSending: --busyLanes > 0 });
        const left = new Set(waiting().map(({ key }) => key));
        workspace.invalidate(outdatedBy(before.filter(({ key }) => !left.has(key))));
      }
    });

  const photos = lane(() => workspace.sendPhotos(() => workspace.invalidate([attachmentsKey])));
  const fieldWork = lane(async () => {
    await workspace.sendFieldWork();
    photos.run();
  });
  const readings = retrying(() => sendReadings(workspace));
  const upkeep = retrying(async () => {
    await workspace.loaded.catch(workspace.load);
    await outbox.tidy();
    await sendForOtherCouncils({
      device,
      token: workspace.credentials.token,
      user: store.getState().user,
      open: workspace,
      report: (elsewhere) => store.setState({ elsewhere }),
    });
  });

  const stopWatchingEntries = outbox.store.subscribe(({ entries }, before) => {
    const known = new Set(before.entries.filter(isWaiting).map(({ key }) => key));
    // The screen shows the tap first.
    if (entries.filter(isWaiting).some(({ key }) => !known.has(key))) setTimeout(fieldWork.run);
  });
  const stopWatchingReadings = outbox.readings.subscribe(() => readings.run());
  const stopWatchingRights = store.subscribe((now, before) => {
    if (now.user !== before.user) upkeep.run();
  });

  function run() {
    fieldWork.run();
    readings.run();
    upkeep.run();
  }

  function stop() {
    stopWatchingReadings();
    stopWatchingEntries();
    stopWatchingRights();
    [fieldWork, photos, readings, upkeep].forEach((each) => each.stop());
  }

  run();
  return { run, stop };
}

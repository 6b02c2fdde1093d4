/** @import { Workspace } from '../session/workspace' */
import { reportAs } from '../../device/report-error.js';
import { retrying } from '../http/retrying.js';
import { nextFieldWork } from './next-entry.js';
import { isWaiting } from './outbox-entry.js';
import { senderOf } from './sender';

/**
 * Sends whenever there is something new, and after a failure tries again.
 * @param {Workspace} workspace
 */
export function startSending(workspace) {
  const { outbox, store } = workspace;
  const sender = senderOf(workspace);

  const photos = retrying(sender.photos, reportAs('outbox.photos'));
  const fieldWork = retrying(
    () => sender.fieldWork().finally(() => void (nextFieldWork(outbox) ?? photos.run())),
    reportAs('outbox.fieldWork'),
  );
  const readings = retrying(sender.readings, reportAs('outbox.readings'));
  const upkeep = retrying(sender.otherCouncils, reportAs('outbox.otherCouncils'));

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

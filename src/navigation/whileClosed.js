// Importing this file sets up what a phone does while the app is closed: sending, and the reminder.
// It uses no React, since Android runs it with no screen.
/** @import { Workspace } from '../data/session/workspace' */
import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { watchShelves } from '../data/documents/shelves';
import { isWaiting } from '../data/outbox/outbox-entry.js';
import { hasWaitingWork, reminderTime, sendWhileClosed } from '../data/outbox/while-closed';
import { sessionStore } from '../data/session/session-store';
import {
  defineBackgroundTask,
  dropBackgroundTask,
  wantBackgroundTask,
} from '../device/background-task';
import { clearReminder, setReminder } from '../device/reminder';
import { reportAs } from '../device/report-error.js';
import { currentLanguage, restoreLanguage } from '../i18n/language';
import { wording } from '../i18n/translate';

const turns = new Mutex();

/** @param {number | null} at */
function remind(at) {
  if (at === null) return clearReminder();
  const { t } = wording[currentLanguage()];
  return setReminder(at, {
    title: t('phones.reminder.title'),
    body: t('phones.reminder.body'),
    channel: t('phones.reminder.channel'),
  });
}

/** Asks the system for the task and the reminder while her work waits, and for neither otherwise. */
function followWaitingWork() {
  return turns
    .runExclusive(async () => {
      const { user } = sessionStore.getState();
      if (!user) return;
      const at = await reminderTime(user);
      await Promise.all([wantBackgroundTask(at !== null), remind(at)]);
    })
    .catch(reportAs('background.plan'));
}

/** @param {Workspace} workspace */
function watch({ outbox, store }) {
  outbox.store.subscribe(({ entries }, before) => {
    if (entries.some(isWaiting) !== before.entries.some(isWaiting)) followWaitingWork();
  });
  store.subscribe(({ elsewhere }, before) => elsewhere !== before.elsewhere && followWaitingWork());
  followWaitingWork();
}

sessionStore.subscribe(({ status, workspace, endedBecause }, before) => {
  if (workspace && workspace !== before.workspace) watch(workspace);
  if (status !== 'signedOut' || before.status === 'signedOut' || endedBecause === 'unreadable')
    return;
  // Someone whose sign-in has merely run out still needs the reminder, and a leaver the task.
  const hasGone = before.user && (endedBecause === null || endedBecause === 'disabled');
  turns
    .runExclusive(async () => {
      if (hasGone) await clearReminder();
      if (endedBecause !== 'disabled') await wantBackgroundTask(false);
    })
    .catch(reportAs('background.stop'));
});

// The reminder is set again on leaving: the language, the permission or the work may have changed.
AppState.addEventListener('change', (state) => state === 'background' && followWaitingWork());

defineBackgroundTask(async () => {
  if (!(await hasWaitingWork())) return clearReminder().then(dropBackgroundTask);
  const stopWatching = watchShelves();
  try {
    await restoreLanguage();
    await sendWhileClosed();
  } finally {
    stopWatching();
    await followWaitingWork();
  }
});

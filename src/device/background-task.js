import { Mutex } from 'async-mutex';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { reportError } from './report-error.js';

/** The system keeps this name across updates, and drops a task that the app no longer defines. */
const NAME = 'send-waiting-work';
/** The least that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;
/**
 * The next run is planned only once this one has ended, and iOS's warning of expiry never reaches
 * JavaScript in this release of the library. So the task ends itself.
 */
const TIME_LIMIT_MS = 3 * 60_000;

const turns = new Mutex();
let isRunning = false;

/**
 * Call it while the bundle is first run: the system's event may be waiting already.
 * @param {() => Promise<unknown>} job may be frozen or killed at any moment
 */
export function defineBackgroundTask(job) {
  defineTask(NAME, async () => {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    isRunning = true;
    try {
      await Promise.race([job(), new Promise((end) => (timer = setTimeout(end, TIME_LIMIT_MS)))]);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportError('background', error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      isRunning = false;
    }
  });
}

/**
 * Ends the task from inside a run, or Android would start the whole app every quarter of an hour
 * until she next opens it. Call it last: Android may stop the run at once.
 */
export async function dropBackgroundTask() {
  if (Platform.OS === 'android')
    await turns.runExclusive(() => BackgroundTask.unregisterTaskAsync(NAME));
}

/** @param {boolean} isWanted */
export const wantBackgroundTask = (isWanted) =>
  turns.runExclusive(async () => {
    if (isWanted) await BackgroundTask.registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES });
    // iOS would never hear of the end of a task that was unregistered while it ran.
    else if (!isRunning) await BackgroundTask.unregisterTaskAsync(NAME);
  });

/** @import { PushData } from '../../../domain/notification-schemas.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { reportAs } from '../../device/report-error.js';
import { readRow, tryToWrite } from '../storage.js';

const ROW = 'tapped-pushes';
const MOST_KEPT = 100;

const inOrder = new Mutex();

/**
 * Firebase and Expo each report a tap. Android also reports the one that started the app again,
 * whenever it brings the app back after killing it.
 * @param {PushData} tap
 */
export async function isFirstReport({ notificationId, count }) {
  if (!notificationId) return true;
  // A notification that gathers more is pushed again.
  const key = `${notificationId} ${count}`;
  return inOrder.runExclusive(async () => {
    /** @type {string[]} */
    const known = (await readRow(AsyncStorage, ROW).catch(reportAs('push.taps'))) ?? [];
    if (known.includes(key)) return false;
    await tryToWrite(AsyncStorage, [[ROW, JSON.stringify([...known, key].slice(-MOST_KEPT))]]);
    return true;
  });
}

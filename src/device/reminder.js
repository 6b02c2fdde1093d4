// A notification that the phone itself shows. It needs no Firebase, no network and no running app.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { permissionOf } from './push';

/** Scheduling under the same name replaces the earlier one. */
const NAME = 'unsent-work';

export const reminderPermission = async () =>
  permissionOf(await Notifications.getPermissionsAsync());

/**
 * @param {number} at by the phone's clock
 * @param {{title: string, body: string, channel: string}} words
 */
export async function setReminder(at, { title, body, channel }) {
  if ((await reminderPermission()) !== 'granted') return;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(NAME, {
      name: channel,
      importance: Notifications.AndroidImportance.DEFAULT,
      // It may fall due at night.
      sound: null,
      enableVibrate: false,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: NAME,
    content: { title, body, sound: false },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: NAME },
  });
}

export async function clearReminder() {
  await Notifications.cancelScheduledNotificationAsync(NAME);
  await Notifications.dismissNotificationAsync(NAME);
}

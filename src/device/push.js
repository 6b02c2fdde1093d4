// Firebase gives tokens and messages. Expo gives the permission, channels and foreground display.
/** @import { RemoteMessage } from '@react-native-firebase/messaging' */
import { getApps } from '@react-native-firebase/app';
import * as Firebase from '@react-native-firebase/messaging';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { reportAs } from './report-error.js';

/** @typedef {'unavailable' | 'granted' | 'can_ask' | 'blocked'} PushPermission */

/** A build without Google's files has no Firebase app, and every call to messaging would throw. */
const messaging = () => (getApps().length > 0 ? Firebase.getMessaging() : null);

const atStart = messaging();
// The system shows a push that comes in the background, but Android wants a handler all the same.
if (atStart) Firebase.setBackgroundMessageHandler(atStart, async () => {});

/** @type {(answer: Notifications.NotificationPermissionsStatus) => PushPermission} */
export const permissionOf = ({ granted, canAskAgain }) =>
  granted ? 'granted' : canAskAgain ? 'can_ask' : 'blocked';

/** @returns {Promise<PushPermission>} */
export async function pushPermission() {
  return messaging() ? permissionOf(await Notifications.getPermissionsAsync()) : 'unavailable';
}

/** @returns {Promise<PushPermission>} */
export async function askPushPermission() {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** @param {Record<'activity' | 'progress' | 'reminders', string>} names as Android's settings list them */
export async function nameChannels({ activity, progress, reminders }) {
  if (Platform.OS !== 'android' || !messaging()) return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('activity', { name: activity, importance: HIGH });
  await Notifications.setNotificationChannelAsync('progress', { name: progress, importance: LOW });
  await Notifications.setNotificationChannelAsync('reminders', {
    name: reminders,
    importance: LOW,
  });
}

export const pushToken = () => Firebase.getToken(Firebase.getMessaging());

/** @param {() => void} listener */
export function onPushTokenChange(listener) {
  const service = messaging();
  return service ? Firebase.onTokenRefresh(service, listener) : () => {};
}

/** Clears the tray, and stops pushes even if the server never heard of the sign-out. */
export async function forgetPush() {
  const service = messaging();
  if (!service) return;
  await Notifications.dismissAllNotificationsAsync();
  await Firebase.deleteToken(service);
}

/**
 * The system shows nothing while the app is in front, so the app shows the push itself.
 * @param {RemoteMessage} message
 */
function showInForeground({ notification, data = {} }) {
  const channelId = notification?.android?.channelId;
  return Notifications.scheduleNotificationAsync({
    identifier: typeof data.tag === 'string' ? data.tag : undefined,
    content: { title: notification?.title, body: notification?.body, data },
    trigger: channelId ? { channelId } : null,
  });
}

/**
 * Reports the data of each push that is tapped, including the one that started the app. One tap
 * may be reported several times.
 * @param {(data: unknown) => void} listener
 * @returns {() => void} stops listening
 */
export function onPushTap(listener) {
  const service = messaging();
  if (!service) return () => {};

  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // iOS also offers Firebase's own copy here.
      const { trigger } = request;
      const isOurs = !(trigger && 'type' in trigger && trigger.type === 'push');
      return {
        shouldShowBanner: isOurs,
        shouldShowList: isOurs,
        shouldPlaySound: isOurs,
        shouldSetBadge: false,
      };
    },
  });

  /** @param {RemoteMessage | null} message */
  const onRemote = (message) => message && listener(message.data);
  /** @param {Notifications.NotificationResponse | null} response */
  function onLocal(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  Firebase.getInitialNotification(service).then(onRemote, reportAs('push.initial'));
  onLocal(Notifications.getLastNotificationResponse());
  const local = Notifications.addNotificationResponseReceivedListener(onLocal);
  const stops = [
    Firebase.onNotificationOpenedApp(service, onRemote),
    Firebase.onMessage(service, (message) =>
      showInForeground(message).catch(reportAs('push.show')),
    ),
    () => local.remove(),
  ];
  return () => stops.forEach((stop) => stop());
}

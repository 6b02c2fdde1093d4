// Notifications and Firebase. Firebase's JavaScript is replaced too, after its native sources.
import { Platform } from 'react-native';
import { standInFor } from './native-modules';

const isAndroid = Platform.OS === 'android';
let lastResponse = null;

const mockPush = {
  listeners: { message: new Set(), opened: new Set(), token: new Set() },
  listen(name, listener) {
    mockPush.listeners[name].add(listener);
    return () => mockPush.listeners[name].delete(listener);
  },
  emit: (name, value) => mockPush.listeners[name].forEach((listener) => listener(value)),
};

/** What the phone's library makes of a message that Firebase was given. */
const asReceived = ({ notification, data, android }) => ({
  messageId: `message-${data.notificationId}`,
  notification: { ...notification, android: android?.notification },
  data,
});

function tellExpo(request) {
  lastResponse = { notification: { request } };
  emitter.emit('onDidReceiveNotificationResponse', lastResponse);
}

/** Expo hears of a tap on Firebase's message too: by Android's intent, or iOS's delegate. */
function tellExpoOfPush(message) {
  const { messageId, data } = asReceived(message);
  tellExpo({ identifier: messageId, content: { data }, trigger: { type: 'push' } });
}

function resetTo(hasFirebase) {
  lastResponse = null;
  Object.assign(mockPush, {
    hasFirebase,
    token: 'phone-token',
    permission: { granted: true, canAskAgain: true },
    /** What the person answers when the system asks. */
    answer: { granted: true, canAskAgain: true },
    /** The app's own notifications: those shown, and those that wait for their time. */
    tray: [],
    scheduled: [],
    channels: {},
    launchedBy: null,
    intent: null,
  });
}

export const push = Object.assign(mockPush, {
  /** Makes this a phone whose app was built with Google's files. */
  reset: () => resetTo(true),
  arriveInForeground: (message) => mockPush.emit('message', asReceived(message)),
  tapShownByApp: tellExpo,
  tapInBackground(message) {
    mockPush.emit('opened', asReceived(message));
    tellExpoOfPush(message);
  },
  tapWhileKilled(message) {
    Object.assign(mockPush, { launchedBy: asReceived(message), intent: message });
    tellExpoOfPush(message);
  },
  /** Android starts a killed app from its list of recent ones with the intent that first began it. */
  openFromRecents: () => isAndroid && mockPush.intent && push.tapWhileKilled(mockPush.intent),
});

resetTo(false);
beforeEach(() => resetTo(false));

jest.mock('@react-native-firebase/app', () => ({
  getApps: () => (mockPush.hasFirebase ? [{}] : []),
}));

jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging() {
    if (!mockPush.hasFirebase) throw new Error("No Firebase App '[DEFAULT]' has been created");
    return {};
  },
  setBackgroundMessageHandler() {},
  getToken: async () => mockPush.token,
  deleteToken: async () => void (mockPush.token = null),
  onTokenRefresh: (_, listener) => mockPush.listen('token', listener),
  onMessage: (_, listener) => mockPush.listen('message', listener),
  onNotificationOpenedApp: (_, listener) => mockPush.listen('opened', listener),
  async getInitialNotification() {
    const message = mockPush.launchedBy;
    mockPush.launchedBy = null;
    return message;
  },
}));

const without = (requests, identifier) => requests.filter((each) => each.identifier !== identifier);

const emitter = standInFor('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

standInFor('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => push.permission,
  requestPermissionsAsync: async () => (push.permission = push.answer),
});

standInFor('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(identifier, content, trigger) {
    const list = !trigger || trigger.type === 'channel' ? 'tray' : 'scheduled';
    push[list] = [...without(push[list], identifier), { identifier, content, trigger }];
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => push.scheduled,
  cancelScheduledNotificationAsync: async (id) =>
    void (push.scheduled = without(push.scheduled, id)),
  cancelAllScheduledNotificationsAsync: async () => void (push.scheduled = []),
});

standInFor('ExpoNotificationPresenter', {
  dismissNotificationAsync: async (id) => void (push.tray = without(push.tray, id)),
  dismissAllNotificationsAsync: async () => void (push.tray = []),
});

standInFor('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id, channel) => (push.channels[id] = channel),
});

standInFor('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
standInFor('ExpoNotificationChannelGroupManager', {});

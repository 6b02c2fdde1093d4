// A phone built with Google's files. Import this before the app, in place of the default stand-ins.
const mockPush = {
  listeners: { message: new Set(), opened: new Set(), token: new Set(), response: new Set() },
  listen(name, listener) {
    mockPush.listeners[name].add(listener);
    return () => mockPush.listeners[name].delete(listener);
  },
  emit: (name, value) => mockPush.listeners[name].forEach((listener) => listener(value)),
};

/** What the phone's library makes of a message that Firebase was given. */
const asReceived = ({ notification, data, android }) => ({
  messageId: data.notificationId,
  notification: { ...notification, android: android?.notification },
  data,
});

export const push = Object.assign(mockPush, {
  reset: () =>
    Object.assign(mockPush, {
      token: 'phone-token',
      permission: { granted: true, canAskAgain: true },
      /** What the person answers when the system asks. */
      answer: { granted: true, canAskAgain: true },
      tray: [],
      launchedBy: null,
    }),
  arriveInForeground: (message) => mockPush.emit('message', asReceived(message)),
  tapShownByApp: (request) => mockPush.emit('response', { notification: { request } }),
  tapInBackground: (message) => mockPush.emit('opened', asReceived(message)),
  tapWhileKilled: (message) => void (mockPush.launchedBy = asReceived(message)),
});

jest.mock('@react-native-firebase/app', () => ({ getApps: () => [{}] }));

jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: () => ({}),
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

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => mockPush.permission,
  requestPermissionsAsync: async () => (mockPush.permission = mockPush.answer),
  scheduleNotificationAsync: async (request) => mockPush.tray.push(request),
  dismissAllNotificationsAsync: async () => void (mockPush.tray = []),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) => ({
    remove: mockPush.listen('response', listener),
  }),
}));

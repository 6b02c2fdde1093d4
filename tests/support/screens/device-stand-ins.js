// What only a phone can do. A test file that needs more gives its own `jest.mock` for that module.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { WebSocket } from 'ws';
import { phone as mockPhone } from './phone';

globalThis.WebSocket = WebSocket;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: mockPhone.language }],
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    deviceName: 'Test phone',
    get expoConfig() {
      return { scheme: 'owm', extra: { serverUrl: mockPhone.serverUrl } };
    },
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

// iOS presents one modal at a time, and a logged error fails the test.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useLayoutEffect } = require('react');
  let presented = 0;
  function Modal(props) {
    useLayoutEffect(() => {
      if (++presented > 1) console.error('Two native modals are open at once.');
      return () => void presented--;
    }, []);
    return createElement('Modal', props);
  }
  return { __esModule: true, default: Modal };
});

NativeModules.RNCNetInfo.getCurrentState = async () => mockPhone.network();

jest.mock('expo-location', () => {
  async function permission() {
    const granted = mockPhone.locationPermission !== 'denied';
    const exact = mockPhone.locationPermission === 'granted';
    return {
      status: granted ? 'granted' : 'denied',
      granted,
      canAskAgain: granted,
      ios: { accuracy: exact ? 'full' : 'reduced' },
      android: { accuracy: exact ? 'fine' : 'coarse' },
    };
  }
  async function position() {
    if (!mockPhone.position) return new Promise(() => {});
    const { lat, lon, accuracyM = 10, mocked = false } = mockPhone.position;
    const coords = { latitude: lat, longitude: lon, accuracy: accuracyM };
    return { coords, mocked, timestamp: Date.now() };
  }
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    hasServicesEnabledAsync: jest.fn(async () => true),
    getCurrentPositionAsync: jest.fn(position),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// A build without Google's files, in which push is off.
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/messaging', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));

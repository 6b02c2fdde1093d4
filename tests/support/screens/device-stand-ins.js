// What only a phone can do. Each stand-in behaves as its library's source does.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { WebSocket } from 'ws';
import './files';
import './gps';
import './keychain';
import { phone as mockPhone } from './phone';
import './push-stand-ins';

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

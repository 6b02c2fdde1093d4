import './device-stand-ins';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { phone } from './phone';
import { office, startOfficeProcess, stopOfficeProcess } from './remote-office';

configure({ asyncUtilTimeout: 15_000 });

// The query cache waits minutes before it tidies up, which would keep jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearInterval: (timer) => clearInterval(timer),
});

// A real server answers when it likes, so updates cannot all be wrapped in act().
const outsideAct = /\bact\(/;
const loggedErrors = [];
console.error = (...parts) => {
  const message = format(...parts);
  if (!outsideAct.test(message)) loggedErrors.push(message);
};

// The stack navigator mentions this once per file.
const { warn } = console;
console.warn = (...parts) => /^InteractionManager/.test(parts[0]) || warn(...parts);

beforeAll(async () => {
  startOfficeProcess();
  await phone.switchOn();
});

beforeEach(async () => {
  phone.reset();
  await AsyncStorage.clear();
  await office.open();
});

afterEach(async () => {
  await cleanupAsync();
  // Stops whatever the sign-in was still fetching or writing, before the next test's phone exists.
  // Forgetting the token keeps a late answer from /me from saving the session again.
  const { NO_SESSION } = require('../../../src/data/session/create-session');
  const { sessionStore } = require('../../../src/data/session/session-store');
  const { workspace } = sessionStore.getState();
  sessionStore.setState(NO_SESSION);
  await workspace?.close();
  if (loggedErrors.length > 0) throw new Error(`Logged:\n${loggedErrors.splice(0).join('\n\n')}`);
});

afterAll(async () => {
  phone.switchOff();
  await stopOfficeProcess();
});

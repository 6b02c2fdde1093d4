import { act } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { refreshUser, signOut, verifyCode } from '../../src/data/session/session';
import { keepFile, listKeptFiles } from '../../src/device/kept-files';
import { readLeavers, readToken, saveLeavers } from '../../src/device/token-store';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  waitFor,
} from '../support/screens/app';
import { rowsOn } from '../support/screens/disk';

const copyRows = (name) => rowsOn(`cache/${office.people[name].id}/`);

async function agentWithCopy() {
  const task = await office.newTask();
  await renderApp('agent');
  await savedOnPhone(task.id);
  return task;
}

async function startWithFailingKeychain(path) {
  phone.keychainFails = true;
  await restartApp({ path });
  await screen.findByText(/^This device could not read your sign-in/);
}

test('a keychain that fails at the start erases nothing, and the next try opens the offline copy', async () => {
  const task = await agentWithCopy();
  const { id, councilId } = office.people.agent;
  await act(async () => phone.goOffline());
  await keepFile(`${id}_${councilId}_all_act`, new Uint8Array(1), 'application/pdf');
  await startWithFailingKeychain(`/tasks/${task.id}`);
  await press('Try again');
  await screen.findByText(/^This device could not read your sign-in/);
  expect([...(await listKeptFiles()).keys()]).toContain(`${id}_${councilId}_all_act`);

  phone.keychainFails = false;
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('an app that the system started before the keychain opened signs in once it is in front', async () => {
  await agentWithCopy();
  await startWithFailingKeychain();
  phone.keychainFails = false;
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onChange('active'));
  await screen.findByTestId('tab-Tasks');
});

test('a keychain that fails while the account is refreshed leaves the sign-in and the copy', async () => {
  const task = await agentWithCopy();
  phone.keychainFails = true;
  await act(refreshUser);
  phone.keychainFails = false;
  await act(async () => phone.goOffline());
  await restartApp({ path: `/tasks/${task.id}` });
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a sign-out erases the copy although the keychain cannot be read', async () => {
  await agentWithCopy();
  phone.keychainFails = true;
  await act(signOut);
  expect(await copyRows('agent')).toEqual([]);
  phone.keychainFails = false;
  expect(await readToken()).toBeNull();
});

test('once a colleague has signed in over an unreadable sign-in, it never comes back', async () => {
  await agentWithCopy();
  await startWithFailingKeychain();
  const email = 'agent2@demo.example';
  await office.nobody.ok.post('/auth/request', { email });
  const code = await waitFor(async () => (await office.read('mails')).at(-1).signInCode);
  await act(() => verifyCode({ email, code }));
  expect(await copyRows('agent')).toEqual([]);
  phone.keychainFails = false;
  await restartApp();
  await screen.findByLabelText('Work e-mail');
});

test('the leavers who have yet to hand in are never read as none', async () => {
  await saveLeavers([{ token: 'left', userId: 'someone', epoch: 0 }]);
  phone.keychainFails = true;
  await expect(readLeavers()).rejects.toThrow();
});

test('the token that release 1.1.0 saved is moved to where a locked iPhone can read it', async () => {
  await SecureStore.setItemAsync('session-token', 'older', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(await readToken()).toBe('older');
  phone.isLocked = true;
  expect(await readToken()).toBe('older');
  expect(phone.keychain.size).toBe(1);
});

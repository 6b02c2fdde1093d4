import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { chooseCouncil, countUnsentWork, signOut } from '../../src/data/session/session';
import {
  office,
  openLink,
  openTab,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { rowsOn, textOnDisk } from '../support/screens/disk';
import { onServer, serverHas, startedTask } from '../support/screens/tasks';

/** Opens the task only once the signal is gone, so that it can only come from the offline copy. */
async function openOffline(task, name = 'agent', options = {}) {
  await renderApp(name, options);
  await savedOnPhone(task.id);
  await act(async () => phone.goOffline());
  await openLink(`/tasks/${task.id}`);
}

async function signIn(email) {
  await type('Work e-mail', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  await type('Sign-in code', (await office.read('mails')).at(-1).signInCode);
  await waitFor(() => expect(screen.queryAllByText('Check your e-mail').length).toBe(0));
}

async function block(note) {
  await press('Mark as blocked');
  await type('Note', note);
  await press('Save');
}

test('Acceptance check 9: a task blocked offline with a note is blocked on the server after reconnecting', async () => {
  const task = await startedTask();
  await openOffline(task);
  await block('The gate is locked.');
  await screen.findByText('Offline · 1 change waiting');
  expect((await onServer(task)).status).toBe('in_progress');

  await act(async () => phone.goOnline());
  await serverHas(task, { status: 'blocked' });
  expect((await onServer(task)).events.at(-1).note).toBe('The gate is locked.');
  await waitFor(() => expect(screen.queryAllByTestId('sync-banner').length).toBe(0));
});

test('a waiting change survives a restart, and shows in the list and under Unsent work', async () => {
  const task = await startedTask();
  await openOffline(task);
  await block('A dog in the yard.');
  await screen.findByText('Offline · 1 change waiting');

  await restartApp();
  await openTab('Tasks');
  expect(await screen.findAllByText('Not sent yet')).not.toHaveLength(0);
  await press('Offline · 1 change waiting');
  await screen.findByText('Status: Blocked');
  expect(screen.getByText('A dog in the yard.')).toBeOnTheScreen();

  await act(async () => phone.goOnline());
  await screen.findByText('Everything is sent');
});

test('a change to a task that was reassigned meanwhile is listed with its reason and note', async () => {
  const task = await startedTask();
  await openOffline(task);
  await block('The gate is locked.');
  const reassignment = { version: task.version, assigneeId: office.people.agent2.id };
  await office.as('manager').ok.patch(`/tasks/${task.id}`, reassignment);

  await act(async () => phone.goOnline());
  await press('1 change not applied');
  await screen.findByText('Not applied');
  expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
  expect(screen.getByText('The gate is locked.')).toBeOnTheScreen();
  await press('Dismiss');
  await screen.findByText('Everything is sent');
});

test('with the storage full, Start says so and the task stays as it was', async () => {
  const task = await office.newTask();
  await openOffline(task);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  try {
    await press('Start');
    await screen.findByText('Storage is full, so this was not saved.');
    expect(screen.queryByText('Not sent yet')).toBeNull();
  } finally {
    AsyncStorage.multiSet.mockImplementation(write);
  }
});

test('after a 401 the cache is gone; the waiting change is hidden from a colleague and goes when its author returns', async () => {
  const task = await office.newTask();
  await openOffline(task);
  await press('Start');
  await screen.findByText('Offline · 1 change waiting');
  await office.as('agent').ok.post('/auth/sign-out');
  await act(async () => phone.goOnline());
  await screen.findByText('Your sign-in has ended. Sign in again.');
  expect(await rowsOn('cache/')).toEqual([]);

  await signIn('manager@demo.example');
  await savedOnPhone(task.id);
  await openLink('/unsent');
  await screen.findByText('Everything is sent');
  expect((await onServer(task)).status).toBe('assigned');

  await act(signOut);
  await signIn('agent@demo.example');
  await serverHas(task, { status: 'in_progress' });
  expect((await onServer(task)).events.at(-1).userId).toBe(office.people.agent.id);
});

test('signing out counts the unsent work and keeps it, and clears everything else', async () => {
  await openOffline(await office.newTask());
  await press('Start');
  await screen.findByText('Offline · 1 change waiting');
  expect(await countUnsentWork()).toBe(1);

  await act(signOut);
  await screen.findByLabelText('Work e-mail');
  expect(await rowsOn('outbox/')).toHaveLength(1);
  expect([...(await rowsOn('cache/')), ...(await rowsOn('session'))]).toEqual([]);
  expect(phone.keychain.has('sign-in')).toBe(false);
});

test('work recorded in one council is sent while the other is open', async () => {
  const task = await office.newTask({ assignee: 'both' });
  await openOffline(task, 'both', { council: 'first' });
  await press('Start');
  await screen.findByText('Offline · 1 change waiting');
  await act(() => chooseCouncil(office.councils.second.id));
  await act(async () => phone.goOnline());
  await serverHas(task, { status: 'in_progress' });
});

test('when a role loses the right to see parties, their names leave the screen and the disk', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await screen.findAllByText(task.debtorName);
  await savedOnPhone(task.id);

  const { roleId } = await office.as('agent').ok.get('/me');
  await office.as('admin').ok.patch(`/roles/${roleId}`, { permissions: [] });
  await press('Start');
  await screen.findAllByText('Restricted');
  await waitFor(async () => {
    expect(await textOnDisk()).not.toContain(task.debtorName);
  });
});

test('an app that was killed while signing out deletes the offline copy when it starts again', async () => {
  const task = await office.newTask();
  await renderApp('agent');
  await savedOnPhone(task.id);
  await AsyncStorage.removeItem('session');

  await restartApp();
  await waitFor(async () => expect(await rowsOn('cache/')).toEqual([]));
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import manifest from '../../package.json';
import { readErrorLog } from '../../src/data/error-log';
import { reportError } from '../../src/device/report-error';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  screen,
  tap,
  type,
  waitFor,
} from '../support/screens/app';
import { files } from '../support/screens/files';
import { openTask, serverRecords, startedTask } from '../support/screens/tasks';

const transport = axios.defaults.adapter;
afterEach(() => void (axios.defaults.adapter = transport));

/** Stands between the app and the network. */
function intercept(handle) {
  axios.defaults.adapter = (request) => handle(request, () => axios.getAdapter(transport)(request));
}

/** Makes the server answer as a later release might. */
const rewriteAnswers = (change) =>
  intercept(async (_request, pass) => {
    const answer = await pass();
    return typeof answer.data === 'string' ? { ...answer, data: change(answer.data) } : answer;
  });

async function addNote(note) {
  await press('Add note');
  await type('Note', note);
  await press('Save');
}

test('Unsent work says why the last try failed, and no longer once the work has gone', async () => {
  const task = await openTask(await startedTask());
  await act(async () => phone.goOffline());
  await addNote('Third floor, left.');
  await openLink('/unsent');
  await screen.findByText('The server did not answer.');
  expect(screen.getByText(/^Last try: /)).toBeTruthy();
  await act(async () => phone.goOnline());
  await serverRecords(task, 'note');
  await screen.findByText('Everything is sent');
  expect(screen.queryByText(/^Last try: /)).toBeNull();
});

test('a day on which nothing fails leaves the log empty', async () => {
  const task = await openTask(await startedTask());
  await addNote('Third floor, left.');
  await serverRecords(task, 'note');
  expect(await readErrorLog()).toContain('No failures.');
});

test('a fault of the app’s is shown on Unsent work, and Profile shares a log of it that names nobody', async () => {
  const task = await openTask(await startedTask());
  intercept((request, pass) => {
    if (!request.data?.includes?.('Témoin')) return pass();
    throw new TypeError(`${request.url} ${request.data} ${request.headers.Authorization}`);
  });
  await addNote('Madame Témoin was out.');
  await screen.findByText('Madame Témoin was out.');
  await addNote('Came back at noon.');
  expect((await serverRecords(task, 'note')).note).toBe('Came back at noon.');
  await openLink('/unsent');
  await screen.findByText(/^A fault in the app keeps some of this work from going/);

  await openLink('/profile');
  await press(/^Share the error log/);
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  const log = files.handedOver[0].bytes.toString();
  expect(log).toContain(`${manifest.version} outbox.entry TypeError`);
  for (const secret of ['Témoin', 'Bearer', task.id]) expect(log).not.toContain(secret);
});

test('the log keeps the latest hundred failures, counts one that repeats, and works on a full device', async () => {
  for (let number = 1; number <= 120; number += 1) reportError(`place${number}`, {});
  for (let times = 0; times < 500; times += 1) reportError('again', {});
  const log = await readErrorLog();
  expect(log).toMatch(/again Error \(500 times since .*\n\n.* place120 /);
  expect([log.includes('place21 '), log.includes('place22 ')]).toEqual([false, true]);
  expect(JSON.parse(await AsyncStorage.getItem('error-log'))).toHaveLength(100);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  reportError('whileFull', {});
  expect(await readErrorLog()).toContain('whileFull');
});

test('an app that is too old is asked to update, and goes on sending', async () => {
  intercept((request, pass) => {
    request.headers.set('X-App-Version', '1.0.0');
    return pass();
  });
  const task = await openTask(await startedTask());
  await screen.findByText(/^Update this app to 1\.\d+\.\d+ or later/);
  await addNote('Third floor, left.');
  await serverRecords(task, 'note');
});

test('an administrator sees the version that each device states', async () => {
  await office.as('agent').ok.get('/me', { headers: { 'x-app-version': '1.0.0' } });
  await renderApp('admin', { path: '/admin' });
  await press(/^Devices/);
  const [first] = await screen.findAllByTestId('device-row');
  expect(first).toHaveTextContent(/To update.*Test phone · Version 1\.0\.0.*Last contact: /);
  expect(screen.getByText(`Test phone · Version ${manifest.version}`)).toBeTruthy();
  expect(screen.queryByText(/^Update this app/)).toBeNull();
});

test('events of a kind that this app does not know are worded neutrally', async () => {
  const task = await startedTask();
  await office.as('manager').ok.post(`/tasks/${task.id}/notes`, { note: 'Seals were set.' });
  rewriteAnswers((text) => text.replaceAll(/"kind":"(?:note|status|created)"/g, '"kind":"sealed"'));
  await openTask(task, 'manager');
  await screen.findByText('Seals were set.');
  expect(screen.getAllByText('Other activity')).toHaveLength(2);
  expect(screen.queryByText(/Former member/)).toBeNull();
  await openLink(`/cases/${task.caseId}`);
  await screen.findByText('History');
  expect(screen.getAllByText('Other activity')).toHaveLength(2);
});

test('a notification about something that this app does not know is shown, and opens no wrong record', async () => {
  await office.newTask();
  rewriteAnswers((text) =>
    text
      .replaceAll('"task_assigned"', '"auction_set"')
      .replaceAll('"targetType":"task"', '"targetType":"auction"'),
  );
  await renderApp('agent', { path: '/notifications' });
  await tap((await screen.findAllByTestId('notification')).at(-1));
  await screen.findByText('Update the app to open this.');
});

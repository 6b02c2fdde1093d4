import { system } from '../support/screens/background-task';
import '../../index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Platform } from 'react-native';
import { HOUR, MINUTE } from '../../domain/time';
import { NO_SESSION } from '../../src/data/session/create-session';
import { chooseCouncil, signOut } from '../../src/data/session/session';
import { currentWorkspace, sessionStore } from '../../src/data/session/session-store';
import { keepPhoto } from '../../src/data/outbox/photos';
import { setLanguage } from '../../src/i18n/language';
import { office, openLink, phone, press, renderApp, screen, waitFor } from '../support/screens/app';
import { rowsOn } from '../support/screens/disk';
import { photoOnPhone } from '../support/screens/files';
import { push } from '../support/screens/push-stand-ins';
import { onServer, serverRecords } from '../support/screens/tasks';
import { watchTimers } from '../support/screens/timers';

const [SUCCESS, NOTE] = [1, 'Madame Témoin was out.'];
const [[, onAppState]] = AppState.addEventListener.mock.calls.slice(-1);
const transport = axios.defaults.adapter;
afterEach(() => void (axios.defaults.adapter = transport));

const notesOn = async (task) => (await onServer(task)).events.flatMap(({ note }) => note ?? []);
const outboxRows = () => rowsOn('outbox/');

/** An agent who has lost her signal, and then written a note. */
async function noteOffline(name = 'agent', options) {
  const task = await office.advance(
    await office.newTask({ assignee: name }),
    ['in_progress'],
    name,
  );
  await renderApp(name, options);
  await act(async () => phone.goOffline());
  await act(() => currentWorkspace().record.addNote({ task, note: NOTE }));
  await waitFor(() => expect(system.tasks.size).toBe(1));
  return task;
}

/** The next start has only the disk, and no screen. */
async function killApp() {
  screen.unmount();
  const { workspace } = sessionStore.getState();
  sessionStore.setState(NO_SESSION);
  await workspace.close();
}

/** Watches the calls that carry a note. */
function watchNotes() {
  const calls = { total: 0, open: 0, mostAtOnce: 0 };
  axios.defaults.adapter = async (request) => {
    const count = request.url.endsWith('/notes') ? 1 : 0;
    calls.total += count;
    calls.open += count;
    calls.mostAtOnce = Math.max(calls.mostAtOnce, calls.open);
    return axios
      .getAdapter(transport)(request)
      .finally(() => (calls.open -= count));
  };
  return calls;
}

test('a note, a visit and its photo are sent from a locked phone with no screen, and the reminder goes', async () => {
  const task = await noteOffline();
  const photos = [await keepPhoto(photoOnPhone('door.png'))];
  const visit = { outcome: 'nobody_there' };
  await act(() => currentWorkspace().record.recordVisit({ task, visit, photos }));
  await waitFor(() => expect(push.scheduled).toHaveLength(1));
  await killApp();
  push.tray = push.scheduled.splice(0);

  phone.isLocked = true;
  phone.goOnline();
  expect(await system.wake()).toEqual([SUCCESS]);
  expect(await notesOn(task)).toEqual([NOTE]);
  expect((await onServer(task)).events.at(-1).visit).toMatchObject({ photosToCome: 0 });
  expect([await outboxRows(), push.scheduled, push.tray]).toEqual([[], [], []]);
});

test('once all is sent, Android stops starting the app; iOS must first hear of the end', async () => {
  await noteOffline();
  await killApp();
  phone.goOnline();
  await system.wake();
  expect(await system.wake()).toEqual([SUCCESS]);
  expect(system.tasks.size).toBe(Platform.OS === 'android' ? 0 : 1);
});

test('the reminder is set for four hours after the oldest work, in her language, and names nobody', async () => {
  const task = await noteOffline();
  await waitFor(() => expect(push.scheduled).toHaveLength(1));
  const [{ content, trigger }] = push.scheduled;
  const [{ body }] = currentWorkspace().outbox.entries();
  expect(trigger.timestamp).toBe(Date.parse(body.capturedAt) + 4 * HOUR);
  expect(content).toEqual({
    title: 'Some of your work is not sent yet',
    body: 'Open the app where you have a connection.',
    sound: false,
  });

  await act(() => setLanguage('fr'));
  await onAppState('background');
  expect(push.scheduled).toMatchObject([{ trigger }]);
  expect(push.scheduled[0].content.title).toMatch(/^Une partie de votre travail/);

  await act(async () => phone.goOnline());
  await serverRecords(task, 'note');
  await waitFor(() => expect([push.scheduled, system.tasks.size]).toEqual([[], 0]));
});

test('a reminder whose time has passed comes again the next day, not at once', async () => {
  await noteOffline();
  const [row] = await outboxRows();
  const entry = JSON.parse(await AsyncStorage.getItem(row));
  const then = Date.now() - 5 * HOUR;
  entry.body.capturedAt = new Date(then).toISOString();
  await AsyncStorage.setItem(row, JSON.stringify(entry));
  await onAppState('background');
  expect(push.scheduled.map(({ trigger }) => trigger.timestamp)).toEqual([then + 28 * HOUR]);
});

test('signing out takes the reminder and the task away, and keeps the work', async () => {
  await noteOffline();
  await waitFor(() => expect(push.scheduled).toHaveLength(1));
  await act(signOut);
  await waitFor(() => expect([push.scheduled, system.tasks.size]).toEqual([[], 0]));
  expect(await outboxRows()).toHaveLength(1);
});

test('a build without Firebase asks for leave to remind her once work is stuck', async () => {
  push.permission = { granted: false, canAskAgain: true };
  await noteOffline();
  expect(push.scheduled).toEqual([]);
  await openLink('/unsent');
  await press('Remind me');
  await waitFor(() => expect(screen.queryByText('Remind me')).toBeNull());
  await onAppState('background');
  expect(push.scheduled).toHaveLength(1);
});

test('the task waits its turn behind an app that is already sending', async () => {
  const task = await noteOffline();
  const calls = watchNotes();
  phone.holdsBack = /notes/;
  await act(async () => phone.goOnline());
  await waitFor(() => expect(calls.open).toBe(1));
  const woken = system.wake();
  await onServer(task);
  phone.letThrough();
  await act(() => woken);
  expect([calls.mostAtOnce, await notesOn(task), await outboxRows()]).toEqual([1, [NOTE], []]);
});

test('opening the app takes over from a task in mid-call, and never sends beside it', async () => {
  const task = await noteOffline();
  await killApp();
  const calls = watchNotes();
  phone.holdsBack = /notes/;
  phone.goOnline();
  const woken = system.wake();
  await waitFor(() => expect(calls.open).toBe(1));
  await renderApp();
  await waitFor(() => expect(calls.total).toBeGreaterThan(1));
  phone.letThrough();
  await act(() => woken);
  await waitFor(async () => expect(await outboxRows()).toEqual([]));
  expect([calls.mostAtOnce, await notesOn(task)]).toEqual([1, [NOTE]]);
});

test('with no server, or a keychain that fails, the task ends, wipes nothing and stays planned', async () => {
  const task = await noteOffline();
  await killApp();
  phone.keychainFails = true;
  await system.wake();
  phone.keychainFails = false;
  await system.wake();
  expect([system.tasks.size, push.scheduled.length, await notesOn(task)]).toEqual([1, 1, []]);
  phone.goOnline();
  await system.wake();
  expect(await notesOn(task)).toEqual([NOTE]);
});

test('when her sign-in has run out meanwhile, the work and the reminder stay', async () => {
  await noteOffline();
  await killApp();
  await office.as('agent').ok.post('/auth/sign-out', {});
  phone.goOnline();
  await system.wake();
  expect(sessionStore.getState().endedBecause).toBe('expired');
  expect([(await outboxRows()).length, push.scheduled.length]).toEqual([1, 1]);
});

test('a leaver’s work is handed in while the app is closed', async () => {
  await noteOffline();
  await killApp();
  const handOver = { active: false, handOverTo: office.people.agent2.id };
  await office.as('admin').ok.patch(`/users/${office.people.agent.id}`, handOver);
  phone.goOnline();
  await system.wake();
  const { items } = await office.as('manager').ok.get('/held-records');
  expect(items).toMatchObject([{ entries: [{ note: NOTE }] }]);
  expect([await outboxRows(), push.scheduled]).toEqual([[], []]);
});

test('work left in her other council is sent too', async () => {
  const task = await noteOffline('both', { council: 'first' });
  await act(() => chooseCouncil(office.councils.second.id));
  await killApp();
  phone.goOnline();
  await system.wake();
  expect([await notesOn(task), push.scheduled]).toEqual([[NOTE], []]);
});

test('a task whose call hangs ends itself, so that the system plans the next', async () => {
  await noteOffline();
  await killApp();
  const calls = watchNotes();
  phone.holdsBack = /notes/;
  phone.goOnline();
  const timers = watchTimers();
  const woken = system.wake();
  await waitFor(() => expect(calls.open).toBe(1));
  const [timeIsUp] = timers.set.find(([, delay]) => delay === 3 * MINUTE);
  timers.stop();
  timeIsUp();
  await woken;
  expect([calls.open, (await outboxRows()).length, system.tasks.size]).toEqual([1, 1, 1]);
});

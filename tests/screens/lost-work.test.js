import { files, photoOnPhone } from '../support/screens/files';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { addDays, dateAt } from '../../domain/time.js';
import { chooseCouncil, signOut } from '../../src/data/session/session';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { onServer, serverHas, startedTask } from '../support/screens/tasks';

const rowsWith = async (text) =>
  (await AsyncStorage.getAllKeys()).filter((row) => row.includes(text));
const heldRecords = async () => (await office.as('manager').ok.get('/held-records')).items;
const photosOf = async ({ id }) =>
  (await office.as('manager').ok.get(`/tasks/${id}/attachments`)).items;
const deactivate = (name) =>
  office.as('admin').ok.patch(`/users/${office.people[name].id}`, { active: false });

async function open(task, name = 'agent', options = {}) {
  await renderApp(name, { path: `/tasks/${task.id}`, ...options });
  await savedOnPhone(task.id);
}

async function draftVisitWithPhoto(task) {
  await openLink(`/tasks/${task.id}/visit`);
  await press('Nobody there', 'radio');
  files.next = [photoOnPhone('door.png')];
  await press('Gallery');
  await screen.findByText('door.jpg');
}

async function recordVisitWithPhoto(task) {
  await draftVisitWithPhoto(task);
  await press('Save visit');
  await screen.findByText('Visit saved.');
}

async function restoreAndSignIn(backup) {
  await office.call('restore', backup);
  await office.signIn('manager');
  await restartApp();
  await signInByCode();
}

async function askForCode() {
  await type('Work e-mail', 'agent@demo.example');
  await press('Send me a code');
}

async function signInByCode() {
  await askForCode();
  await screen.findByText('Check your e-mail');
  await type('Sign-in code', (await office.read('mails')).at(-1).signInCode);
}

test('after a restore the phone sends its start, visit and photo again, and signing out ends the keeping', async () => {
  const task = await office.newTask();
  const backup = await office.call('backUp');
  await open(task);
  await press('Start');
  await recordVisitWithPhoto(task);
  await waitFor(async () => expect(await rowsWith('sent/')).toHaveLength(3));

  await restoreAndSignIn(backup);
  await waitFor(async () => expect(await photosOf(task)).toHaveLength(1));
  const { events } = await serverHas(task, { status: 'in_progress' });
  expect(events.map(({ kind }) => kind)).toEqual(['assigned', 'status', 'visit']);

  await waitFor(async () => expect(await rowsWith('outbox/')).toEqual([]));
  await act(signOut);
  expect(await rowsWith('sent/')).toEqual([]);
});

test('work on a task that a restore undid is left with the manager, who files it', async () => {
  const theCase = await office.newCase();
  const backup = await office.call('backUp');
  const lost = await startedTask({ caseId: theCase.id });
  await open(lost);
  await recordVisitWithPhoto(lost);
  await restoreAndSignIn(backup);
  await press('2 changes not applied');
  await screen.findByText('Left with your manager');
  await press('Dismiss');
  await screen.findByText('Everything is sent');

  const again = await office.newTask({ caseId: theCase.id });
  await act(signOut);
  screen.unmount();
  await renderApp('manager');
  await press('Review');
  await screen.findByText('Visit: Nobody there');
  await press('File on a task');
  await press(new RegExp(`${theCase.reference} · Service`));
  await press('File');
  await screen.findByText('Nothing to review');
  expect((await onServer(again)).events.at(-1).userId).toBe(office.people.agent.id);
  expect(await photosOf(again)).toHaveLength(1);
});

test('a deactivated agent hands in her visit, is told so, and keeps nothing', async () => {
  const task = await startedTask();
  await open(task);
  await act(async () => phone.goOffline());
  await recordVisitWithPhoto(task);
  await deactivate('agent');
  await act(async () => phone.goOnline());

  await screen.findByText(/^Your 2 unsent changes were handed in/);
  const [{ entries }] = await heldRecords();
  expect(entries.map(({ kind }) => kind)).toEqual(['visit', 'photo']);
  await waitFor(async () => expect(await rowsWith(office.people.agent.id)).toEqual([]));
  expect([...files.disk.keys()].filter((uri) => uri.includes('unsent-photos'))).toEqual([]);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('a leaver’s drafts are handed in with their photos, and she is told what could not be', async () => {
  const task = await startedTask();
  const { id, councilId } = office.people.agent;
  await open(task);
  await draftVisitWithPhoto(task);
  await press('Tomorrow', 'radio');
  await screen.findByRole('radio', { name: 'Tomorrow', checked: true });
  await AsyncStorage.setItem(`draft/${id}/${councilId}/case/new`, '{"reference":"N-1"}');
  await deactivate('agent');
  await restartApp();

  await screen.findByText(/^Your unsent change was handed in.* 1 item could not be handed in/);
  const [record] = await heldRecords();
  expect(record.entries).toMatchObject([
    { kind: 'draft', outcome: 'nobody_there' },
    { kind: 'photo' },
  ]);
  await waitFor(async () => expect(await rowsWith(id)).toEqual([]));
  const filing = { taskId: task.id, entryCount: 2 };
  await office.as('manager').ok.post(`/held-records/${record.id}/file`, filing);
  expect((await onServer(task)).returnOn).toBe(addDays(dateAt(Date.now(), 'Europe/Paris'), 1));
});

async function signOutWithUnsentVisit() {
  const task = await startedTask();
  await open(task);
  await act(async () => phone.goOffline());
  await recordVisitWithPhoto(task);
  await act(signOut);
  await act(async () => phone.goOnline());
}

test('a leaver who was already signed out hands in with a code', async () => {
  await signOutWithUnsentVisit();
  await deactivate('agent');
  await signInByCode();

  await screen.findByText(/^Your 2 unsent changes were handed in/);
  expect((await heldRecords())[0].entries).toHaveLength(2);
  await waitFor(async () => expect(await rowsWith(office.people.agent.id)).toEqual([]));
});

test('someone whose account was deleted while she was signed out can delete her work from the phone', async () => {
  const request = await office.as('agent').ok.post('/deletion-requests');
  await signOutWithUnsentVisit();
  await office.as('admin').ok.patch(`/deletion-requests/${request.id}`, { status: 'done' });
  await askForCode();
  await press('Delete it from this device');
  expect(await rowsWith('outbox/')).toHaveLength(2);
  await press('Delete');

  await waitFor(async () => expect(await rowsWith(office.people.agent.id)).toEqual([]));
  expect([...files.disk.keys()].filter((uri) => uri.includes('unsent-photos'))).toEqual([]);
});

test('work in her other council is counted, and handed in when she has left only that one', async () => {
  const task = await office.newTask({ assignee: 'both' });
  await open(task, 'both', { council: 'first' });
  await act(async () => phone.goOffline());
  await press('Start');
  await screen.findByText('Offline · 1 change waiting');
  await act(() => chooseCouncil(office.councils.second.id));
  await press('Offline · 1 change waiting');
  await screen.findByText('In your other councils');
  expect(screen.queryByText('Everything is sent')).toBeNull();

  await deactivate('both');
  await act(async () => phone.goOnline());
  await restartApp();
  await waitFor(async () => expect(await heldRecords()).toHaveLength(1));
  await waitFor(async () => expect(await rowsWith(office.councils.first.id)).toEqual([]));
  expect(await screen.findByText('Karim Factice')).toBeOnTheScreen();
  expect((await onServer(task)).status).toBe('assigned');
});

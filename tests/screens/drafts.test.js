import { rowsOn } from '../support/screens/disk';
import { files, photoOnPhone } from '../support/screens/files';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { openTask, serverHas, serverRecords, startedTask } from '../support/screens/tasks';

const draftRows = () => rowsOn('draft/');
const draftsKept = (count) => waitFor(async () => expect(await draftRows()).toHaveLength(count));

const reassign = ({ id, version }) =>
  office.as('manager').ok.patch(`/tasks/${id}`, { version, assigneeId: office.people.agent2.id });

async function draftVisitWithPhoto(task) {
  await openTask(task);
  await press('Record visit');
  await press('Nobody there', 'radio');
  files.next = [photoOnPhone('door.png')];
  await press('Gallery');
  await screen.findByTestId('file-tile');
  await draftsKept(1);
}

test('a visit draft whose task was reassigned is reached from Home, and is sent with its photo', async () => {
  const task = await startedTask();
  await draftVisitWithPhoto(task);
  await reassign(task);
  await restartApp();

  await screen.findByText(`${task.caseReference} · Marc Modèle · What you recorded is kept.`);
  await press('1 draft to finish');
  await screen.findByText(`Service · ${task.caseReference} · 1 file`);
  await press('Continue it');
  await screen.findByText(/^This task is no longer visible to you/);
  await press('Save visit');

  await screen.findByText('Everything is sent');
  const { items } = await office.as('manager').ok.get(`/tasks/${task.id}/attachments`);
  expect(items).toMatchObject([{ visitId: (await serverRecords(task, 'visit')).id }]);
});

test('a draft can be discarded from Unsent work, after a question', async () => {
  await draftVisitWithPhoto(await startedTask());
  await restartApp({ path: '/unsent' });
  await press('Discard the draft');
  expect(await draftRows()).toHaveLength(1);
  await press('Discard');
  await screen.findByText('Everything is sent');
  expect(await draftRows()).toEqual([]);
});

test('signing out warns of the drafts in every council', async () => {
  const task = await office.newTask({ assignee: 'both' });
  await renderApp('both', { council: 'first', path: `/tasks/${task.id}/visit` });
  await press('Refused', 'radio');
  await draftsKept(1);

  screen.unmount();
  await renderApp('both', { council: 'second', path: '/unsent' });
  const { memberships } = await office.as('agent').ok.get('/me');
  await screen.findByText(`Service · ${task.caseReference} · ${memberships[0].council.name}`);
  await openLink('/profile');
  await press('Sign out');
  await screen.findByText('1 draft is not finished');
});

test('a new case with its files is one draft', async () => {
  await renderApp('secretary', { path: '/case-form' });
  await type('Reference', 'D-204');
  files.next = [photoOnPhone('writ.png')];
  await press('Gallery');
  await screen.findByTestId('file-tile');
  await draftsKept(2);
  await restartApp();
  await press('1 draft to finish');
  await screen.findByText('D-204 · 1 file');
  await press('Continue it');
  await screen.findByDisplayValue('D-204');
});

test('the reason for blocking is still there after the sign-in has ended', async () => {
  const task = await openTask(await startedTask());
  await press('Mark as blocked');
  await type('Note', 'A dog in the yard.');
  await draftsKept(1);
  await office.as('agent').ok.post('/auth/sign-out', {});
  await act(async () => phone.goOffline());
  await act(async () => phone.goOnline());
  await screen.findByLabelText('Work e-mail');
  expect(await AsyncStorage.getItem((await draftRows())[0])).not.toContain(task.debtorName);

  screen.unmount();
  await openTask(task);
  await press('Continue it');
  await screen.findByDisplayValue('A dog in the yard.');
  await press('Save');
  const { events } = await serverHas(task, { status: 'blocked' });
  expect(events.at(-1).note).toBe('A dog in the yard.');
  await draftsKept(0);
});

test('a reason whose task was reassigned is saved as a note', async () => {
  const task = await openTask(await startedTask());
  await press('Mark as blocked');
  await type('Note', 'A dog in the yard.');
  await draftsKept(1);
  await reassign(task);
  await restartApp({ path: '/unsent' });
  await screen.findByText('A dog in the yard.');
  await press('Continue it');
  await screen.findByText('This task is no longer visible');
  await press('Continue it');
  await press('Save');
  expect((await serverRecords(task, 'note')).note).toBe('A dog in the yard.');
  await draftsKept(0);
});

test('closing a restored note asks first, and discarding deletes it', async () => {
  const task = await openTask(await startedTask());
  await press('Add note');
  await type('Note', 'Ring twice.');
  await draftsKept(1);
  await restartApp({ path: `/tasks/${task.id}` });
  await press('Add note');
  await screen.findByDisplayValue('Ring twice.');
  await press('Cancel');
  await press('Discard');
  await draftsKept(0);
});

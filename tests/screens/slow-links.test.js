import { fileOnPhone, files } from '../support/screens/files';
import { act } from '@testing-library/react-native';
import { randomBytes } from 'node:crypto';
import times from 'lodash/times';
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
  waitFor,
} from '../support/screens/app';

test('a task that the list has shown stays when the signal goes before the copy has it', async () => {
  const first = await office.newTask();
  await renderApp('agent');
  await savedOnPhone(first.caseId);
  phone.cutsAt = /^GET \/api\/offline\//;
  const task = await office.newTask();
  const reference = new RegExp(task.caseReference);
  await screen.findAllByText(reference);

  await act(async () => phone.goOffline());
  await restartApp();
  await openTab('Tasks');
  await waitFor(() => expect(screen.getAllByTestId('task-row')).toHaveLength(2));
  await openLink(`/tasks/${task.id}`);
  await screen.findByText('Older entries need a connection.');
  await press('Start');
  await screen.findByText('Offline · 1 change waiting');
});

test('on a link that is up and carries nothing, Home shows the saved copy without waiting', async () => {
  const task = await office.newTask();
  await renderApp('agent');
  await savedOnPhone(task.id);
  phone.isDead = true;
  await restartApp();
  await screen.findAllByText(new RegExp(task.caseReference));
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});

test('a long timeline opens with its latest entries, and shows the rest when asked', async () => {
  const { id } = await office.newTask();
  const note = (text) => office.as('agent').ok.post(`/tasks/${id}/notes`, { note: text });
  await note('The very first note.');
  await Promise.all(times(35, (index) => note(`Note ${index}`)));
  await renderApp('agent', { path: `/tasks/${id}` });
  await screen.findByText('Note 34');
  expect(screen.queryByText('The very first note.')).not.toBeOnTheScreen();
  await press('Show more entries');
  await screen.findByText('The very first note.');
  expect(screen.getAllByTestId('task-event')).toHaveLength(37);
  expect(screen.queryByText('Show more entries')).not.toBeOnTheScreen();
});

test('a file goes on by itself from where the link dropped', async () => {
  const { id } = await office.newCase();
  const content = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(100_000)]);
  await renderApp('secretary', { path: `/cases/${id}` });
  await screen.findByText('No photos or documents yet.');
  phone.cutsAt = /^PUT \/api\/uploads\/\S+offset=[1-9]/;
  files.next = [fileOnPhone('deed.pdf', content, 'application/pdf')];
  await press('PDF');
  await waitFor(() => expect(phone.cuts).toBeGreaterThan(0));
  phone.cutsAt = /^PUT \/api\/uploads\/\S+offset=0/;

  const { ok } = office.as('secretary');
  const attached = async () => (await ok.get(`/cases/${id}/attachments`)).items;
  await waitFor(async () => expect(await attached()).toHaveLength(1));
  const stored = await ok.get(`/attachments/${(await attached())[0].id}/file`);
  expect(content.equals(Buffer.from(stored))).toBe(true);
});

import { Linking, Platform } from 'react-native';
import { DAY, toIso } from '../../domain/time.js';
import { office, press, renderApp, screen, type } from '../support/screens/app';
import {
  confirmReassignment,
  onServer,
  openTask,
  serverHas,
  serverRecords,
  startedTask,
  statusShown,
} from '../support/screens/tasks';

const offered = () =>
  ['Start', 'Resume', 'Done', 'Mark as blocked', 'Cancel task'].filter((name) =>
    screen.queryByRole('button', { name }),
  );

test.each([
  ['an agent', 'agent', ['Start']],
  ['a manager', 'manager', ['Start', 'Cancel task']],
])(
  'Acceptance check 3: an assigned task does not offer Done to %s',
  async (_who, name, buttons) => {
    await openTask(await office.newTask(), name);
    expect(offered()).toEqual(buttons);
  },
);

test('Acceptance check 11: the second of two people to save is told, and the task is reloaded', async () => {
  const task = await openTask(await startedTask());
  await press('Mark as blocked');
  await type('Note', 'A dog in the yard.');
  await office.advance(task, ['done'], 'manager');
  await press('Save');

  await screen.findByText('Changed by someone else.');
  await statusShown('Done');
  await screen.findByText('Not applied: Blocked');
  expect(screen.getByText('A dog in the yard.')).toBeOnTheScreen();
  expect((await onServer(task)).status).toBe('done');
});

test('a manager who reassigns a task that has just changed is told, and can try again', async () => {
  const task = await openTask(await office.newTask(), 'manager');
  const { id, fullName } = office.people.agent2;
  await press('Reassign');
  await press(new RegExp(fullName), 'radio');
  await office.advance(task, ['in_progress']);
  await confirmReassignment();
  await screen.findByText('Changed by someone else.');
  await statusShown('In progress');

  await press('Reassign');
  await press(new RegExp(fullName), 'radio');
  await confirmReassignment();
  await serverHas(task, { assigneeId: id });
  await screen.findByText(`Reassigned to ${fullName}`);
});

test('blocking needs a note of five characters, and a blocked task can only be resumed', async () => {
  const task = await openTask(await startedTask());
  await press('Mark as blocked');
  await type('Note', '  dog  ');
  await press('Save');
  await screen.findByText('Use at least 5 characters.');
  await type('Note', 'A dog in the yard.');
  await press('Save');
  await serverHas(task, { status: 'blocked' });
  expect(offered()).toEqual(['Resume']);
});

test('a note typed while the task is taken away is kept, and the screen says that the task is gone', async () => {
  const task = await openTask(await startedTask());
  await press('Add note');
  await type('Note', 'Ring twice.');
  const reassignment = { version: task.version, assigneeId: office.people.agent2.id };
  await office.as('manager').ok.patch(`/tasks/${task.id}`, reassignment);
  await press('Save');
  expect(await serverRecords(task, 'note')).toMatchObject({ note: 'Ring twice.' });
  await screen.findByText('This task is no longer visible');
});

test('someone who may not see the parties reads "Restricted" for names and notes', async () => {
  const task = await office.newTask();
  await office.as('agent').ok.post(`/tasks/${task.id}/notes`, { note: 'Met Mrs Lefèvre.' });
  await openTask(task, 'admin');
  await screen.findByText('Note');
  expect(screen.getAllByText('Restricted')).toHaveLength(4);
  expect(screen.queryByText(/Lefèvre/)).toBeNull();
});

test('managers alone see that a time is unconfirmed', async () => {
  const task = await office.newTask();
  const capturedAt = toIso(Date.now() - 2 * DAY);
  await office.as('agent').ok.post(`/tasks/${task.id}/notes`, { note: 'Early.', capturedAt });
  await openTask(task);
  await screen.findByText('Early.');
  expect(screen.queryByText('Time unconfirmed')).toBeNull();

  screen.unmount();
  await renderApp('manager', { path: `/tasks/${task.id}` });
  await screen.findByText('Time unconfirmed');
});

test('the address opens in the phone’s maps app', async () => {
  const { address } = await openTask(await office.newTask());
  Linking.openURL.mockResolvedValue(true);
  await press(`Open in maps: ${address.text}`, 'link');
  const [url] = Linking.openURL.mock.lastCall;
  expect(url).toMatch(Platform.OS === 'ios' ? /^maps:/ : /^geo:/);
  expect(url).toContain(`${address.lat},${address.lon}`);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY } from '../../domain/time.js';
import { DOOR } from '../support/records';
import {
  fireEvent,
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { confirmReassignment, openTask, serverHas, startedTask } from '../support/screens/tasks';

const listed = () => screen.getByTestId('paged-list').props.data;

async function searchFor(name, count = 1) {
  await type('Reference, name or address', name);
  await waitFor(() =>
    expect(listed().map((row) => row.debtorName)).toEqual(Array(count).fill(name)),
  );
}

async function taskOn(debtorName, assignee) {
  return office.newTask({ caseId: (await office.newCase({ debtorName })).id, assignee });
}

async function tickUnderEachSearch(names) {
  await press('Select tasks');
  for (const name of names) {
    await searchFor(name);
    await press('Select the one shown', 'checkbox');
  }
}

async function reassignTo({ fullName }) {
  await press('Reassign');
  await press(fullName, 'radio');
  await confirmReassignment();
}

test('tasks ticked under three searches all move, and the message counts only those that did', async () => {
  const tasks = [await taskOn('Abel'), await taskOn('Bodin'), await taskOn('Caron', 'agent2')];
  const { agent2 } = office.people;
  await renderApp('manager', { path: '/tasks' });
  await tickUnderEachSearch(['Abel', 'Bodin', 'Caron']);
  await screen.findByText('3 selected');

  await reassignTo(agent2);

  await screen.findByText(`2 tasks reassigned to ${agent2.fullName}. 1 other was already theirs.`);
  for (const task of tasks) await serverHas(task, { assigneeId: agent2.id });
});

test('a ticked task that changed out of sight is a conflict once, and then moves', async () => {
  const [hidden] = [await taskOn('Abel'), await taskOn('Bodin')];
  const { agent2 } = office.people;
  await renderApp('manager', { path: '/tasks' });
  await tickUnderEachSearch(['Abel', 'Bodin']);
  await office.advance(hidden, ['in_progress']);

  await reassignTo(agent2);
  await screen.findByText('Changed by someone else.');
  await screen.findByRole('button', { name: 'Reassign', busy: false });
  await reassignTo(agent2);

  await serverHas(hidden, { assigneeId: agent2.id, status: 'in_progress' });
});

test('in Records, Select all adds to the earlier ticks, and unticks only what is shown', async () => {
  for (const debtorName of ['Abel', 'Bodin', 'Bodin']) await office.newCase({ debtorName });
  await renderApp('manager', { path: '/records' });
  await searchFor('Abel');
  fireEvent(screen.getByTestId('case-row'), 'longPress');
  await searchFor('Bodin', 2);

  await press('Select all 2 shown', 'checkbox');
  await screen.findByText('3 selected');
  await press('Select all 2 shown', 'checkbox');
  await screen.findByText('1 selected');
});

test('people’s loads follow a colleague’s assignments', async () => {
  await renderApp('manager', { path: '/tasks' });
  await press('Assigned to');
  await screen.findAllByText('0 open tasks');

  await office.newTask();

  await screen.findByText('1 open task');
});

test('a colleague’s new name reaches an open list', async () => {
  await office.newTask();
  await renderApp('manager', { path: '/tasks' });
  await screen.findByText(office.people.agent.fullName);
  // Once a second task has come by a hint, the fetches of the app's start are over.
  await savedOnPhone((await office.newTask({ assignee: 'agent2' })).id);
  await screen.findByText(office.people.agent2.fullName);

  await office
    .as('admin')
    .ok.patch(`/users/${office.people.agent.id}`, { fullName: 'Amina Neuve' });

  await screen.findByText('Amina Neuve');
});

async function deleteDataOf(name) {
  const { id } = await office.as(name).ok.post('/deletion-requests', {});
  await office.as('admin').ok.patch(`/deletion-requests/${id}`, { status: 'done' });
}

/** The manager's phone has the agent's name in its lists, and her check-in in a task never opened. */
async function managerWhoKnowsTheAgent() {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const fix = { taskId: task.id, ...DOOR, lat: 48.692123, accuracyM: 12 };
  await office.as('agent').ok.post('/location-checks', fix);
  await office.advance(task, ['done']);
  const traces = new RegExp(`${office.people.agent.fullName}|48\\.692123`, 'g');
  const tracesOnDisk = async () =>
    new Set(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).match(traces));
  await renderApp('manager', { path: '/tasks' });
  await screen.findByText(office.people.agent.fullName);
  await waitFor(async () => expect((await tracesOnDisk()).size).toBe(2));
  return {
    hasForgotten: () => waitFor(async () => expect([...(await tracesOnDisk())]).toEqual([])),
  };
}

test('a deleted person’s name and position leave a colleague’s open screen and storage', async () => {
  const { hasForgotten } = await managerWhoKnowsTheAgent();

  await deleteDataOf('agent');

  await screen.findByText('Former member');
  await hasForgotten();
});

test('an app that was closed during the deletion forgets too, even lists that it does not open', async () => {
  const { hasForgotten } = await managerWhoKnowsTheAgent();
  phone.goOffline();
  await restartApp({ path: '/profile' });

  await deleteDataOf('agent');
  phone.goOnline();

  await hasForgotten();
});

test('a colleague’s unfinished note on her task does not keep a deleted person’s name', async () => {
  await openTask(await office.newTask(), 'manager');
  await press('Add note');
  await type('Note', 'Call the creditor first');
  const onDisk = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await onDisk()).toContain('Call the creditor'));

  await deleteDataOf('agent');

  await waitFor(async () => expect(await onDisk()).not.toContain(office.people.agent.fullName));
  expect(await onDisk()).toContain('Call the creditor');
});

test('the demand for a check-in goes when a manager lifts the requirement', async () => {
  const task = await office.advance(await office.newTask({ requiresLocation: true }), [
    'in_progress',
  ]);
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await press('Done');
  await screen.findByText(/Check in at the address first/);

  await office
    .as('manager')
    .ok.post(`/tasks/${task.id}/lift-location`, { reason: 'No signal there.' });

  await waitFor(() =>
    expect(screen.queryAllByText(/Check in at the address first/).length).toBe(0),
  );
});

test('a Done that the server refused says what was missing then, once the requirement is lifted', async () => {
  const task = await startedTask({ requiresLocation: true });
  await office.as('agent').ok.post('/location-checks', { taskId: task.id, ...DOOR, accuracyM: 12 });
  await openTask(task);
  await savedOnPhone(task.id);
  phone.goOffline();
  await press('Done');
  const manager = office.as('manager').ok;
  await manager.post(`/tasks/${task.id}/position`, { lat: 48.7, lon: 6.2, reason: 'Wrong door.' });
  phone.goOnline();
  await screen.findByText(/Check in at the address first/);

  await manager.post(`/tasks/${task.id}/lift-location`, { reason: 'No signal there.' });

  await screen.findByText('A check-in was missing then. You can try again.');
  expect(screen.queryByText(/Check in at the address first/)).toBeNull();
});

test('a phone whose clock is days behind goes by the server’s, also without signal', async () => {
  const task = await office.newTask();
  await office.clock.advance(4 * DAY);
  await renderApp('agent');
  const hasChipAndCount = async () => {
    await screen.findByLabelText('1 Overdue');
    await waitFor(() => expect(screen.getAllByText('Overdue')).toHaveLength(2));
    await screen.findByText(/^Yesterday/);
  };
  await hasChipAndCount();

  await savedOnPhone(task.id);
  phone.goOffline();
  await restartApp();
  await hasChipAndCount();
});

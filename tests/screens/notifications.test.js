import AsyncStorage from '@react-native-async-storage/async-storage';
import { EVENT_TYPES } from '../../domain/notification-schemas.js';
import { currentWorkspace } from '../../src/data/session/session-store';
import {
  fireEvent,
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  waitFor,
  within,
} from '../support/screens/app';

const rows = () => screen.queryAllByTestId('notification');
const list = () => screen.getByTestId('paged-list');
// Without a layout, a list does not draw the rows that it gains.
const expectRows = (count) => waitFor(() => expect(list().props.data).toHaveLength(count));
const expectUnreadOnServer = (count) =>
  waitFor(async () =>
    expect((await office.as('agent').ok.get('/notifications')).unread).toBe(count),
  );

async function assign(count) {
  const { id: caseId } = await office.newCase();
  for (let made = 0; made < count; made += 1) await office.newTask({ caseId });
}

test('Home shows the last five, and the bell counts all that are unread', async () => {
  await assign(7);
  await renderApp('agent');
  expect(await screen.findAllByTestId('recent-notification')).toHaveLength(5);
  await press('Notifications, 7 unread');
  await expectRows(7);
  await press('Mark all read');
  await screen.findByText('You have read everything.');
  expect(screen.queryAllByLabelText('Unread')).toHaveLength(0);
  await expectUnreadOnServer(0);
});

test('a tap opens the task, which then follows a colleague’s change by itself', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: '/notifications' });
  await press(/Task assigned to you/);
  await screen.findByRole('button', { name: 'Start' });
  await expectUnreadOnServer(0);
  await office.as('manager').ok.post(`/tasks/${task.id}/notes`, { note: 'Ring twice.' });
  expect(await screen.findByText('Ring twice.')).toBeOnTheScreen();
});

test('a tap on a new case opens Case detail', async () => {
  await office.newCase();
  await renderApp('manager', { path: '/notifications' });
  await press(/New case/);
  expect(await screen.findByText('Banque Exemple')).toBeOnTheScreen();
});

test('the blocked task stands out from a morning’s doors, and the filter finds it offline too', async () => {
  const { id: caseId } = await office.newCase();
  await office.advance(await office.newTask({ caseId }), ['in_progress', 'blocked']);
  await office.advance(await office.newTask({ caseId }), ['in_progress', 'done']);
  await renderApp('manager', { path: '/notifications' });
  await expectRows(3);
  expect(within(rows()[1]).getByText('Needs action')).toBeOnTheScreen();
  expect(within(rows()[0]).queryByText('Needs action')).toBeNull();
  await press('Needs action', 'radio');
  await expectRows(1);
  expect(within(rows()[0]).getByText('Task blocked')).toBeOnTheScreen();

  phone.goOffline();
  await restartApp({ path: '/notifications' });
  await expectRows(3);
  await press('Needs action', 'radio');
  await expectRows(1);
});

test('a manager who is not told that a task was resumed still sees its mark go', async () => {
  const blocked = await office.advance(await office.newTask(), ['in_progress', 'blocked']);
  await renderApp('admin');
  await screen.findByText('Needs action');
  await office.advance(blocked, ['in_progress']);
  await waitFor(() => expect(screen.queryAllByText('Needs action').length).toBe(0));
  expect(screen.getByText('Task blocked')).toBeOnTheScreen();
});

test('a notification about several tasks opens exactly those, with or without signal', async () => {
  await assign(1);
  const cases = [await office.newCase(), await office.newCase()];
  await office.as('manager').ok.post('/tasks/bulk', {
    caseIds: cases.map(({ id }) => id),
    assigneeIds: [office.people.agent.id],
    type: 'service',
    dueAt: '2099-01-01',
  });
  await renderApp('agent');
  await press(/2 tasks assigned to you/);
  await expectRows(2);
  await press('Remove the filter: From a notification');
  await expectRows(3);

  await savedOnPhone(cases[1].id);
  phone.goOffline();
  await restartApp();
  await press(/2 tasks assigned to you/);
  await expectRows(2);
});

test('the list loads its next page at the end', async () => {
  await assign(32);
  await renderApp('agent', { path: '/notifications' });
  await expectRows(30);
  fireEvent(list(), 'endReached');
  await expectRows(32);
});

test('without signal the list is still there, and catches up when the signal returns', async () => {
  await assign(2);
  await renderApp('agent', { path: '/notifications' });
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain('notifications'),
  );
  phone.goOffline();
  await restartApp({ path: '/notifications' });
  await expectRows(2);
  await press('Mark all read');
  await screen.findByText('You have read everything.');

  await assign(1);
  phone.goOnline();
  await expectRows(3);
  await expectUnreadOnServer(1);
  await screen.findByText('1 unread');
  expect(within(rows()[0]).getByLabelText('Unread')).toBeOnTheScreen();
});

test('what was read without signal stays read after a restart, and is not unsent work', async () => {
  await assign(2);
  await renderApp('agent', { path: '/notifications' });
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain('notifications'),
  );
  phone.goOffline();
  await press('Mark all read');
  await screen.findByText('You have read everything.');
  await restartApp({ path: '/notifications' });
  await expectRows(2);
  await screen.findByText('You have read everything.');
  expect(screen.queryAllByText(/change waiting/).length).toBe(0);

  phone.goOnline();
  await expectUnreadOnServer(0);
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('outbox/'),
  );
});

test('counts that changed while the socket was down are fetched when it is back', async () => {
  await renderApp('agent');
  await assign(1);
  await screen.findByLabelText('1 Open');
  phone.goOffline();
  await assign(1);
  phone.goOnline();
  expect(await screen.findByLabelText('2 Open')).toBeOnTheScreen();
});

test('an administrator switches a rule off, and is told when that fails', async () => {
  await renderApp('admin', { path: '/admin/notification-rules' });
  await press('Note added', 'switch');
  const switchedOff = async () =>
    (await office.as('admin').ok.get('/notification-rules')).items
      .filter(({ enabled }) => !enabled)
      .map(({ eventType }) => eventType);
  await waitFor(async () => expect(await switchedOff()).toEqual(['note_added']));
  // The answer must reach the phone before the signal goes.
  await waitFor(() => expect(currentWorkspace().queryClient.isMutating()).toBe(0));
  expect(screen.getAllByRole('switch')).toHaveLength(EVENT_TYPES.length);

  phone.goOffline();
  await press('Overdue', 'switch');
  await screen.findAllByText(/got no answer, so it may have been saved/);
  expect(await screen.findByRole('switch', { name: 'Overdue', checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Note added', checked: false })).toBeOnTheScreen();
});

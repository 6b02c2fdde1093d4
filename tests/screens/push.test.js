import { push } from '../support/screens/push-stand-ins';
import { act } from '@testing-library/react-native';
import { signOut } from '../../src/data/session/session';
import { startFirebase, startPushingServer } from '../support/firebase';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';

let firebase;
let sender;

// The office writes the push jobs, and a second process sends them with the real firebase-admin.
beforeEach(async () => {
  push.reset();
  firebase = await startFirebase();
  await office.open({ env: firebase.env });
  await office.call('context.jobs.stop');
  sender = await startPushingServer(firebase, await office.read('env'));
});

afterEach(async () => {
  await sender.kill();
  await firebase.close();
});

const registered = (token) =>
  waitFor(async () => expect(await sender.pushTokens()).toEqual(token ? [token] : []));

/** Assigns a task to someone whose phone is registered, and answers it with Firebase's message. */
async function pushedTask(options = {}) {
  await office.as(options.assignee ?? 'agent').ok.put('/me/device', { pushToken: push.token });
  const task = await office.newTask(options);
  return { task, message: await firebase.nextMessage() };
}

async function expectTaskDetail(task) {
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.getAllByText(new RegExp(task.caseReference))).not.toHaveLength(0);
}

test('Acceptance check 12: an administrator assigns a task, and a tap on its push opens Task detail', async () => {
  await renderApp('agent');
  await registered('phone-token');
  const task = await office.newTask({ by: 'admin' });
  const message = await firebase.nextMessage();
  expect(message.token).toBe('phone-token');

  await act(async () => push.tapInBackground(message));
  await expectTaskDetail(task);
  const unread = async () => (await office.as('agent').ok.get('/notifications')).unread;
  await waitFor(async () => expect(await unread()).toBe(0));
});

test('a push that comes while the app is in front is shown, and opens its task', async () => {
  const { task, message } = await pushedTask();
  await renderApp('agent');
  await act(async () => push.arriveInForeground(message));
  expect(push.tray.map(({ content }) => content.title)).toEqual(['Task assigned to you']);
  await act(async () => push.tapShownByApp(push.tray[0]));
  await expectTaskDetail(task);
});

test('a tap starts a killed app at the task, in the task’s own council', async () => {
  const { task, message } = await pushedTask({ assignee: 'both', by: 'other' });
  push.tapWhileKilled(message);
  await renderApp('both', { council: 'first' });
  await expectTaskDetail(task);
});

test('a tap that both libraries report opens its task once, and not again after a restart', async () => {
  const { task, message } = await pushedTask();
  push.tapWhileKilled(message);
  await renderApp('agent');
  await expectTaskDetail(task);
  await press('Back');
  await screen.findByRole('button', { name: 'Notifications' });

  push.openFromRecents();
  await restartApp();
  await screen.findByRole('button', { name: 'Notifications' });
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('a tap waits while its person signs in, and spares them the council picker', async () => {
  const { task, message } = await pushedTask({ assignee: 'both' });
  push.tapWhileKilled(message);
  await renderApp();
  await type('Work e-mail', 'both@demo.example');
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  await type('Sign-in code', (await office.read('mails'))[0].signInCode);
  await expectTaskDetail(task);
});

test('a tap on a task that has gone to someone else says so', async () => {
  const { task, message } = await pushedTask();
  const assigneeId = office.people.agent2.id;
  await office.as('manager').ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId });
  await renderApp('agent');
  await act(async () => push.tapInBackground(message));
  expect(await screen.findByText('This task is no longer visible')).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(task.caseReference))).toBeNull();
});

test('the phone registers once alerts are turned on, follows a new token, and leaves at sign-out', async () => {
  push.permission = { granted: false, canAskAgain: true };
  await renderApp('agent');
  await screen.findByText('Turn on alerts');
  await registered(null);
  await press('Turn on alerts');
  await registered('phone-token');

  push.token = 'renewed-token';
  push.emit('token', push.token);
  await registered('renewed-token');

  await act(signOut);
  await registered(null);
  expect(push.token).toBeNull();
});

test('a sign-out without signal ends the sign-in and its pushes once the signal is back, even after a restart', async () => {
  await renderApp('agent');
  await registered('phone-token');
  await act(async () => phone.goOffline());
  await act(signOut);
  await restartApp();
  await screen.findByLabelText('Work e-mail');
  await registered('phone-token');

  await act(async () => phone.goOnline());
  await registered(null);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test('with permission refused the list still loads, and offers the settings', async () => {
  push.permission = { granted: false, canAskAgain: true };
  push.answer = { granted: false, canAskAgain: false };
  await office.newTask();
  await renderApp('agent');
  await press('Turn on alerts');
  await press('Notifications, 1 unread');
  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  expect(await screen.findAllByTestId('notification')).toHaveLength(1);
  await registered(null);
});

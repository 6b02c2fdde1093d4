import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  DESK,
  openApp,
  press,
  see,
  shown,
  startOffice,
} from '../support/browser.js';
import { startFirebase } from '../support/firebase.js';

test('a manager’s assignment in one window appears on the agent’s open list in another', async () => {
  const office = await startOffice();
  const { id, reference } = await office.newCase();
  const agent = await openApp(office, 'agent', { path: '/tasks' });
  await see(agent, 'No tasks assigned.');

  const manager = await openApp(office, 'manager', { path: `/cases/${id}`, viewport: DESK });
  await press(manager, 'New task');
  await manager.getByRole('radio', { name: /Amina Démo/ }).click();
  await press(manager, 'Create task');

  await see(agent, `Service · ${reference}`);
  await press(agent, 'Notifications, 1 unread');
  await see(agent, '1 unread');
  await assertAccessible(agent);
});

// A browser gets no push, so the tap is on the notification that the push stands for.
test('Acceptance check 12: an administrator assigns a task, its push is sent, and a tap on the notification opens Task detail', async (context) => {
  const firebase = await startFirebase();
  context.after(() => firebase.close());
  const office = await startOffice({ env: firebase.env, outside: firebase.outside });
  await office.as('agent').ok.put('/me/device', { pushToken: 'phone-token' });
  const { id, reference } = await office.newCase();
  const agent = await openApp(office, 'agent');
  const admin = await openApp(office, 'admin', { path: `/cases/${id}`, viewport: DESK });
  await press(admin, 'New task');
  await admin.getByRole('radio', { name: /Amina Démo/ }).click();
  await press(admin, 'Create task');

  const { token, notification, data } = await firebase.nextMessage();
  assert.equal(token, 'phone-token');
  await agent.getByRole('button', { name: notification.title }).click();
  await agent.waitForURL(`/tasks/${data.targetId}`);
  await see(agent, reference);
  await see(agent, 'Start');
});

test('a burst of forty changes costs a watching manager a few requests', async () => {
  const office = await startOffice();
  const { id: caseId } = await office.newCase();
  const page = await openApp(office, 'manager');
  await see(page, 'No open tasks');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await Promise.all(Array.from({ length: 40 }, () => office.newTask({ caseId })));
  await page.getByLabel('40 Open', { exact: true }).waitFor();
  const { length } = requests.filter((url) => url.includes('/api/home'));
  assert.ok(length > 0 && length <= 10, `${length} requests`);
});

test('a deactivated person’s open window returns to sign-in by itself', async () => {
  const office = await startOffice();
  const page = await openApp(office, 'agent');
  await office.newTask();
  await page.getByLabel('1 Open').waitFor();
  await office.as('admin').ok.patch(`/users/${office.people.agent.id}`, { active: false });
  await see(page, 'Access disabled.');
  assert.equal(await shown(page, 'Amina Démo').count(), 0);
});

test('the rules can be switched by keyboard, in French and in the dark', async () => {
  const office = await startOffice();
  const options = { path: '/admin/notification-rules', language: 'fr', colorScheme: 'dark' };
  const page = await openApp(office, 'admin', options);
  const saved = page.waitForResponse('**/notification-rules/overdue');
  await page.getByRole('switch', { name: 'Retard' }).press('Space');
  assert.deepEqual(await (await saved).json(), { eventType: 'overdue', enabled: false });
  await assertAccessible(page);
});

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

test('a burst of forty changes costs a watching manager a few requests', async () => {
  const office = await startOffice();
  const { id: caseId } = await office.newCase();
  const page = await openApp(office, 'manager');
  await see(page, 'No open tasks');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await Promise.all(Array.from({ length: 40 }, () => office.newTask({ caseId })));
  await page.getByLabel('40 Open').waitFor();
  assert.ok(requests.filter((url) => url.includes('/tasks/counts')).length <= 10);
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

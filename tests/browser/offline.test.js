import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appIsKept,
  assertAccessible,
  isCached,
  openApp,
  press,
  see,
  shown,
  startOffice,
} from '../support/browser.js';

const onServer = (office, task) => office.as('manager').ok.get(`/tasks/${task.id}`);

async function block(page, note) {
  await press(page, 'Mark as blocked');
  await page.getByLabel('Note', { exact: true }).fill(note);
  await press(page, 'Save');
}

/** An agent who has a started task open. */
async function atTheDoor() {
  const office = await startOffice();
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}` });
  await isCached(page, 'tasks', task.id);
  return { office, task, page, context: page.context() };
}

const bannerGoes = (page) =>
  page.getByTestId('sync-banner').filter({ visible: true }).waitFor({ state: 'hidden' });

test('Acceptance check 9: a task blocked offline with a note is blocked on the server after reconnecting', async () => {
  const { office, task, page, context } = await atTheDoor();
  await context.setOffline(true);
  await block(page, 'The gate is locked.');
  await see(page, 'Offline · 1 change waiting');
  await see(page, 'Not sent yet');
  assert.equal((await onServer(office, task)).status, 'in_progress');

  await context.setOffline(false);
  await shown(page, 'Not sent yet').first().waitFor({ state: 'hidden' });
  const { status, events } = await onServer(office, task);
  assert.deepEqual([status, events.at(-1).note], ['blocked', 'The gate is locked.']);
  await bannerGoes(page);
});

test('with the server gone, a reload opens the app and a task that was never opened', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent');
  await isCached(page, 'tasks', task.id);
  await appIsKept(page);

  office.app.server.close();
  office.app.server.closeAllConnections();
  await page.goto(`/tasks/${task.id}`);
  await see(page, task.debtorName);
  await see(page, 'Offline · Showing the saved copy');
});

test('a server that does not answer counts as offline, though the network is up', async () => {
  const { page, context } = await atTheDoor();
  await context.route('**/api/**', () => {});
  await page.reload();
  await block(page, 'The gate is locked.');
  await see(page, 'Offline · 1 change waiting');
});

test('a second tab shows the first one’s waiting change, and it is stored once', async () => {
  const { office, task, page, context } = await atTheDoor();
  const second = await context.newPage();
  await second.goto('/unsent');
  await see(second, 'Everything is sent');
  await context.setOffline(true);
  await block(page, 'The gate is locked.');
  await see(second, 'The gate is locked.');
  await assertAccessible(second);

  await context.setOffline(false);
  await see(second, 'Everything is sent');
  const { events } = await onServer(office, task);
  assert.equal(events.filter(({ note }) => note).length, 1);
});

test('a change overtaken by a colleague is listed under Unsent work with its reason', async () => {
  const { office, task, page, context } = await atTheDoor();
  await context.setOffline(true);
  await block(page, 'A dog in the yard.');
  await office.advance(task, ['done'], 'manager');
  await context.setOffline(false);

  await press(page, '1 change not applied');
  await see(page, 'Not applied');
  await see(page, 'Changed by someone else.');
  await see(page, 'A dog in the yard.');
  await assertAccessible(page);
});

test('Home needs two requests and Tasks one more; the offline copy comes behind them', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent');
  await isCached(page, 'tasks', task.id);

  /** Waits for the offline copy's refresh, which comes last, and names the requests besides it. */
  async function screensAsked() {
    const paths = await page.waitForFunction(() => {
      const all = performance
        .getEntriesByType('resource')
        .map(({ name }) => new URL(name).pathname);
      return all.includes('/api/offline/cases') && all;
    });
    return (await paths.jsonValue())
      .filter((path) => /^\/api\/(?!me$|offline\/)/.test(path))
      .sort();
  }

  await page.reload();
  assert.deepEqual(await screensAsked(), ['/api/notifications', '/api/tasks']);
  const listed = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/api/tasks'),
  );
  await page.getByTestId('tab-Tasks').click();
  await listed;
  await page.getByTestId('task-row').waitFor();
  assert.deepEqual(await screensAsked(), ['/api/notifications', '/api/tasks', '/api/tasks']);
});

test('offline, Send now says why nothing went, and only screens with a saved copy speak of one', async () => {
  const { page, context } = await atTheDoor();
  await press(page, 'Back');
  await context.setOffline(true);
  await press(page, 'Profile');
  await see(page, 'Offline');
  await press(page, 'Back');
  await press(page, /^Service · /);
  await block(page, 'The gate is locked.');
  await press(page, 'Offline · 1 change waiting');
  await press(page, 'Send now');
  await see(page, 'Connection needed.');
});

test('an offline sign-out leaves no token and no name in the browser, and ends the sign-in later', async () => {
  const { office, page, context } = await atTheDoor();
  await press(page, 'Back');
  await context.setOffline(true);
  await press(page, 'Profile');
  await press(page, 'Sign out');
  await page.getByLabel('Work e-mail').waitFor();
  const left = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  assert.ok(!left.includes(office.people.agent.token) && !left.includes('Lefèvre'), left);

  await Promise.all([page.waitForResponse('**/auth/sign-out'), context.setOffline(false)]);
  assert.equal((await office.as('agent').get('/me')).status, 401);
});

test('a case shows the change that waits on one of its tasks', async () => {
  const { task, page, context } = await atTheDoor();
  await isCached(page, 'cases', task.caseId);
  await context.setOffline(true);
  await block(page, 'The gate is locked.');
  await page.getByRole('button', { name: task.caseReference }).click();
  await page
    .getByTestId('case-task')
    .filter({ hasText: /Blocked.*Not sent yet/ })
    .waitFor();
});

import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import {
  appIsKept,
  assertAccessible,
  isCached,
  openApp,
  press,
  screenshot,
  see,
  shown,
  startOffice,
} from '../support/browser.js';
import { chooseFiles } from '../support/file-chooser.js';
import { PDF_BYTES } from '../support/uploads.js';

const reference = (page, task) =>
  page.getByText(task.caseReference).filter({ visible: true }).first().waitFor();

test('a task that the list has shown stays when the signal goes before the copy has it', async () => {
  const office = await startOffice();
  const first = await office.newTask();
  const page = await openApp(office, 'agent', { path: '/tasks' });
  await Promise.all([isCached(page, 'cases', first.caseId), appIsKept(page)]);
  await page.context().route('**/api/offline/**', (route) => route.abort());
  const task = await office.newTask();
  await reference(page, task);

  await page.context().setOffline(true);
  await page.reload();
  await page.getByTestId('task-row').filter({ hasText: task.caseReference }).click();
  await see(page, 'Older entries need a connection.');
  await screenshot(page, 'task-known-from-its-row');
});

test('on a link that is up and carries nothing, a reload shows the saved copy', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent');
  await Promise.all([isCached(page, 'tasks', task.id), appIsKept(page)]);
  office.app.server.removeAllListeners('request');
  await page.reload();
  await reference(page, task);
  assert.equal(await page.getByText(/^Offline/).count(), 0);
  office.app.server.closeAllConnections();
});

test('a list behind another tab is not fetched for hints, and catches up when it is shown', async () => {
  const office = await startOffice();
  await office.newTask();
  const page = await openApp(office, 'manager', { path: '/records' });
  await page.getByTestId('case-row').waitFor();
  await page.getByTestId('tab-Tasks').click();
  await page.getByTestId('task-row').waitFor();
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  const task = await office.newTask();
  await reference(page, task);
  assert.ok(!asked.includes('/api/cases'));
  await page.getByTestId('tab-Records').click();
  await page.getByTestId('case-row').filter({ hasText: task.caseReference }).waitFor();
});

test('a long timeline opens with its latest entries, and shows the rest when asked', async () => {
  const office = await startOffice();
  const { id } = await office.newTask();
  const note = (text) => office.as('agent').ok.post(`/tasks/${id}/notes`, { note: text });
  await note('The very first note.');
  await Promise.all(times(120, (index) => note(`Note ${index}`)));
  const page = await openApp(office, 'agent', { path: `/tasks/${id}` });
  await shown(page, 'Show more entries').scrollIntoViewIfNeeded();
  await screenshot(page, 'long-timeline');
  await assertAccessible(page);
  const events = page.getByTestId('task-event');
  assert.equal(await events.count(), 31);
  await press(page, 'Show more entries');
  await events.nth(100).waitFor();
  await press(page, 'Show more entries');
  await see(page, 'The very first note.');
  assert.deepEqual(
    [await events.count(), await shown(page, 'Show more entries').count()],
    [122, 0],
  );
});

test('a file goes on by itself from where the link dropped', async () => {
  const office = await startOffice();
  const { id } = await office.newCase();
  const content = Buffer.concat([PDF_BYTES, randomBytes(100_000)]);
  const page = await openApp(office, 'secretary', { path: `/cases/${id}` });
  const offsets = [];
  await page.context().route(/\/uploads\/.*offset/, (route) => {
    offsets.push(new URL(route.request().url()).searchParams.get('offset'));
    return offsets.length === 2 ? route.abort() : route.continue();
  });
  const arrival = page.waitForResponse((response) => response.request().method() === 'POST');
  await chooseFiles(page, 'PDF', { 'deed.pdf': content });
  const attachment = await (await arrival).json();
  assert.deepEqual(offsets.slice(0, 3), ['0', '16384', '16384']);
  const stored = await office.as('secretary').ok.get(`/attachments/${attachment.id}/file`);
  assert.ok(content.equals(stored));
});

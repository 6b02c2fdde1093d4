import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  isCached,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { chooseFiles } from '../support/file-chooser.js';
import { ON_SQLITE } from '../support/restore.js';
import { phonePhoto } from '../support/uploads.js';

const rowsOn = (page) => page.evaluate(() => Object.keys(localStorage));

const untilRows = (page, area, count) =>
  page.waitForFunction(
    ([prefix, wanted]) =>
      Object.keys(localStorage).filter((row) => row.startsWith(prefix)).length === wanted,
    [area, count],
  );

async function atTheDoor() {
  const office = await startOffice({ env: ON_SQLITE });
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}/visit` });
  await isCached(page, 'tasks', task.id);
  await press(page, 'Nobody there', 'radio');
  await chooseFiles(page, 'Gallery', { 'door.jpg': await phonePhoto(400, 300) });
  await see(page, 'door.jpg');
  return { office, task, page };
}

async function storedOn(office, { id }) {
  const { get } = office.as('manager').ok;
  const visits = (await get(`/tasks/${id}`)).events.filter(({ kind }) => kind === 'visit');
  return [visits.length, (await get(`/tasks/${id}/attachments`)).items.length];
}

test('a visit and its photo, sent after the backup, are there once after the restore', async () => {
  const { office, task, page } = await atTheDoor();
  const backup = await office.backUp();
  await press(page, 'Save visit');
  await untilRows(page, 'sent/', 2);
  await office.restore(backup);
  await office.signIn('manager');
  assert.deepEqual(await storedOn(office, task), [0, 0]);

  await page.reload();
  await page.getByLabel('Work e-mail').fill('agent@demo.example');
  await press(page, 'Send me a code');
  await see(page, 'Check your e-mail');
  const photoArrives = page.waitForResponse(
    (reply) => reply.url().includes('/photos') && reply.ok(),
  );
  await page.getByLabel('Sign-in code').fill(office.mails.at(-1).signInCode);
  await photoArrives;
  assert.deepEqual(await storedOn(office, task), [1, 1]);
});

test('a leaver hands in her visit and keeps nothing, and the manager files it', async () => {
  const { office, task, page } = await atTheDoor();
  const { id } = office.people.agent;
  await page.context().setOffline(true);
  await press(page, 'Save visit');
  await see(page, 'Offline · 2 changes waiting');
  await office.as('admin').ok.patch(`/users/${id}`, { active: false });
  await page.context().setOffline(false);
  await page.getByText(/^Your 2 unsent changes were handed in/).waitFor();
  await screenshot(page, 'hand-in');
  await untilRows(page, 'author/', 0);
  assert.doesNotMatch((await rowsOn(page)).join(), new RegExp(`${id}|leavers|token`));
  assert.deepEqual(await storedOn(office, task), [0, 0]);

  const manager = await openApp(office, 'manager');
  await see(manager, '1 held record waits to be filed.');
  await press(manager, 'Review');
  await see(manager, 'Handed in after this person’s access had ended.');
  await manager
    .getByTestId('file-tile')
    .locator('img')
    .last()
    .evaluate((img) => img.decode());
  await assertAccessible(manager);
  await screenshot(manager, 'held-records');
  await press(manager, 'File on a task');
  await manager.getByTestId('dialog').getByText(`${task.caseReference} · Service`).click();
  await press(manager, 'File');
  await see(manager, 'Nothing to review');
  assert.deepEqual(await storedOn(office, task), [1, 1]);
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { dateAt } from '../../domain/time.js';
import {
  appIsKept,
  assertAccessible,
  isCached,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { DOOR } from '../support/records.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

async function scatteredCases(office, count) {
  const cases = [];
  for (let at = 0; at < count; at++) {
    const position = {
      lat: DOOR.lat + ((at * 7) % 11) / 2000,
      lon: DOOR.lon + ((at * 5) % 13) / 1500,
    };
    const address = { text: `${at + 1} rue des Essais, 54000 Nancy`, ...position, verified: true };
    cases.push(await office.newCase({ address }));
  }
  return cases;
}

async function addressesIn(page, count) {
  const doors = page.getByTestId('round-door');
  await doors.nth(count - 1).waitFor();
  return doors.getByText(/rue des Essais/).allTextContents();
}

const keptKeys = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('kept-documents').onsuccess = ({ target }) => {
          const keys = target.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );

test('the round and its act are there after a reload with no signal, and gone after sign-out', async () => {
  const office = await startOffice();
  const cases = await scatteredCases(office, 6);
  const dueAt = dateAt(office.clock.now(), 'Europe/Paris');
  const tasks = [];
  for (const { id } of cases) tasks.push(await office.newTask({ caseId: id, dueAt }));
  const act = fileForm(PDF_BYTES, 'Act.pdf');
  await office.as('secretary').ok.post(`/cases/${cases[0].id}/attachments`, act);

  const page = await openApp(office, 'agent', { path: '/tasks' });
  await press(page, 'Round', 'radio');
  await see(page, 'Documents ready: 1 of 1');
  const order = await addressesIn(page, 6);
  await assertAccessible(page);
  await screenshot(page, 'round');

  await isCached(page, 'tasks', tasks[0].id);
  await appIsKept(page);
  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'Documents ready: 1 of 1');
  assert.deepEqual(await addressesIn(page, 6), order);
  await press(page, 'Next door');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Open Act.pdf, Ready'),
  ]);
  assert.equal(download.suggestedFilename(), 'Act.pdf');
  assert.deepEqual(await readFile(await download.path()), PDF_BYTES);
  await assertAccessible(page);

  assert.equal((await keptKeys(page)).length, 2);
  await page.goto('/profile');
  await press(page, 'Sign out');
  await see(page, 'Send me a code');
  const deadline = Date.now() + 15_000;
  while ((await keptKeys(page)).length > 0)
    assert.ok(Date.now() < deadline, 'files are still kept');
});

test('a manager sees each district before she shares cases out', async () => {
  const office = await startOffice();
  const cases = await scatteredCases(office, 12);
  const page = await openApp(office, 'manager', {
    path: `/tasks/new?caseIds=${cases.map(({ id }) => id)}`,
  });
  for (const at of [0, 1, 2]) await page.getByRole('checkbox').nth(at).click();
  await page.getByTestId('share').last().scrollIntoViewIfNeeded();
  const shares = await page.getByTestId('share').allTextContents();
  assert.deepEqual(
    shares.map((text) => text.split(' · ')[1]),
    ['4', '4', '4'],
  );
  await assertAccessible(page);
  await screenshot(page, 'districts');
});

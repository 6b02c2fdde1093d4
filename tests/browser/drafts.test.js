import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appIsKept,
  assertAccessible,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { metresFromDoor } from '../support/records.js';
import { phonePhoto } from '../support/uploads.js';

const draftIsKept = (page, text) =>
  page.waitForFunction(
    (part) =>
      Object.entries(localStorage).some(
        ([key, row]) => key.startsWith('draft/') && row.includes(part),
      ),
    text,
  );

async function atStartedTask(changes, options) {
  const office = await startOffice();
  const task = await office.advance(await office.newTask(changes), ['in_progress']);
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}`, ...options });
  return { office, task, page, manager: office.as('manager').ok };
}

test('she is told of a reassignment, warned at sign-out, and can still send her draft', async () => {
  const { office, task, page, manager } = await atStartedTask();
  await press(page, 'Record visit');
  await press(page, 'Handed to someone else', 'radio');
  await page.getByLabel('Name of the recipient').fill('x'.repeat(250));
  await press(page, 'Nobody there', 'radio');
  await page.getByLabel('Note', { exact: true }).fill('Shutters closed.');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Gallery');
  const photo = { name: 'door.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto() };
  await (await chooser).setFiles(photo);
  await draftIsKept(page, 'door');
  const assigneeId = office.people.agent2.id;
  await manager.patch(`/tasks/${task.id}`, { version: task.version, assigneeId });

  await page.goto('/profile');
  await press(page, 'Sign out');
  await see(page, '1 draft is not finished');
  await press(page, 'Stay signed in');
  await press(page, 'Back');
  await see(page, `${task.caseReference} · Marc Modèle · What you recorded is kept.`);
  await screenshot(page, 'home-with-draft');
  await press(page, '1 draft to finish');
  await see(page, 'Shutters closed.');
  await assertAccessible(page);
  await screenshot(page, 'unsent-drafts');
  await press(page, 'Continue it');
  await press(page, 'Save visit');
  await see(page, 'Everything is sent');

  const { note, visit } = (await manager.get(`/tasks/${task.id}`)).events.at(-1);
  assert.deepEqual([note, visit.photosToCome], ['Shutters closed.', 0]);
  assert.equal((await manager.get(`/tasks/${task.id}/attachments`)).items.length, 1);
});

test('a note that was being typed when the sign-in ended is there at the next one', async () => {
  const { office, task, page } = await atStartedTask();
  await press(page, 'Add note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Ring twice.');
  await draftIsKept(page, 'Ring twice.');
  const session = await page.evaluate(() => localStorage.getItem('session'));
  await office.as('agent').ok.post('/auth/sign-out', {});
  await page.getByLabel('Work e-mail').waitFor();

  const rows = { session, 'session-token': await office.signIn('agent') };
  await page.evaluate((signedIn) => Object.assign(localStorage, signedIn) && null, rows);
  await page.goto(`/tasks/${task.id}`);
  await press(page, 'Continue it');
  await press(page, 'Save');
  await see(page, 'Ring twice.');
});

test('a check-in made offline stays true when the address moves, and the timeline says why it is void', async () => {
  const { lat: latitude, lon: longitude } = metresFromDoor(50);
  const { task, page, manager } = await atStartedTask(
    { requiresLocation: true },
    { permissions: ['geolocation'], geolocation: { latitude, longitude, accuracy: 20 } },
  );
  await press(page, 'Check in');
  await page.context().setOffline(true);
  await press(page, 'Use my position');
  await see(page, 'Checked in 50 m from the address');
  await manager.post(`/tasks/${task.id}/position`, { ...metresFromDoor(2600), reason: 'Moved' });
  await page.context().setOffline(false);
  await see(page, 'The address has moved since, so this check-in no longer counts.');
  await page.waitForFunction(() => !document.body.innerText.includes('Not sent'));
  await see(page, 'Check-in passed');
  await see(page, '50 m from the address · accurate to 20 m');
});

test('notifications read offline stay read after a reload', async () => {
  const { page } = await atStartedTask();
  await page.goto('/notifications');
  await see(page, '1 unread');
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('notifications'));
  await appIsKept(page);
  await page.context().setOffline(true);
  await press(page, 'Mark all read');
  await see(page, 'You have read everything.');
  await page.reload();
  await see(page, 'Task assigned to you');
  await see(page, 'You have read everything.');
});

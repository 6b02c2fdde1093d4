import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, DESK, openApp, press, see, startOffice } from '../support/browser.js';
import { metresFromDoor } from '../support/records.js';
import { phonePhoto } from '../support/uploads.js';

function standing(metres) {
  const { lat: latitude, lon: longitude } = metresFromDoor(metres);
  return { permissions: ['geolocation'], geolocation: { latitude, longitude, accuracy: 20 } };
}

const onServer = (office, task) => office.as('manager').ok.get(`/tasks/${task.id}`);

/** Waits until the page shows nothing as unsent. */
const allSent = (page) => page.waitForFunction(() => !document.body.innerText.includes('Not sent'));

async function atTheDoor(options) {
  const office = await startOffice();
  const assigned = await office.newTask({ requiresLocation: true });
  const task = await office.advance(assigned, ['in_progress']);
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}`, ...options });
  await press(page, 'Check in');
  return { office, task, page };
}

test('Acceptance check 4: 500 m away, the check-in fails and Done is refused', async () => {
  const { office, task, page } = await atTheDoor(standing(500));
  await press(page, 'Use my position');
  await see(page, 'The limit is 200 m.');
  await assertAccessible(page);
  await press(page, 'Back to the task');
  await press(page, 'Done');
  await see(page, 'Check in at the address first. A passed check-in lasts 24 hours.');
  await allSent(page);
  const { status, events } = await onServer(office, task);
  assert.deepEqual([status, events.at(-1).check.passed], ['in_progress', false]);
});

test('Acceptance check 5: 50 m away at 20 m accuracy, the check-in passes and Done is recorded', async () => {
  const { office, task, page } = await atTheDoor(standing(50));
  await assertAccessible(page);
  await press(page, 'Use my position');
  await see(page, 'Checked in 50 m from the address');
  await press(page, 'Done');
  await see(page, 'Status: Done');
  await allSent(page);
  const { status, events } = await onServer(office, task);
  assert.deepEqual([status, events.at(-1).toStatus], ['done', 'done']);
});

test('with location blocked, the page says where to allow it and nothing is recorded', async () => {
  const { office, task, page } = await atTheDoor({ permissions: [] });
  await press(page, 'Use my position');
  await page.getByText('Allow it in the browser’s site settings').waitFor();
  assert.equal((await onServer(office, task)).events.length, task.events.length);
});

test('a manager moves the address to a failed check-in, and the agent then passes there', async () => {
  const { office, task, page } = await atTheDoor(standing(500));
  await press(page, 'Use my position');
  await see(page, 'The limit is 200 m.');
  await press(page, 'Back to the task');
  await allSent(page);

  const manager = await openApp(office, 'manager', { path: `/tasks/${task.id}` });
  await press(manager, /^Correct the position/);
  await press(manager, /^Failed check-in by/);
  await manager.getByLabel('Reason').fill('The entrance is on the other street.');
  await assertAccessible(manager);
  await press(manager, 'Save');
  await see(manager, 'Position corrected.');

  await press(page, 'Refresh');
  await see(page, 'The entrance is on the other street.');
  await press(page, 'Check in');
  await press(page, 'Use my position');
  await page.getByText(/^Checked in [01]\sm from the address/).waitFor();
});

test('a manager assigns a task; the agent signs in, checks in, records the visit and finishes; the manager sees it all', async () => {
  const office = await startOffice();
  const { id: caseId, reference } = await office.newCase();
  const { email, fullName } = office.people.agent;
  const manager = await openApp(office, 'manager', { path: `/cases/${caseId}`, viewport: DESK });
  await press(manager, 'New task');
  await press(manager, 'Check-in required', 'switch');
  await press(manager, new RegExp(fullName), 'radio');
  await assertAccessible(manager);
  await press(manager, 'Create task');
  await see(manager, 'Task created.');

  const agent = await openApp(office, null, standing(35));
  await agent.getByLabel('Work e-mail').fill(email);
  await press(agent, 'Send me a code');
  await see(agent, 'Check your e-mail');
  await agent.getByLabel('Sign-in code').fill(office.mails.at(-1).signInCode);
  await press(agent, '1 Open');
  await agent.getByTestId('task-row').click();
  await press(agent, 'Start');
  await see(agent, 'Status: In progress');
  await press(agent, 'Check in');
  await press(agent, 'Use my position');
  await press(agent, 'Record visit');
  await press(agent, 'Handed to someone else', 'radio');
  await agent.getByLabel('Name of the recipient').fill('Paul Lefèvre');
  await agent.getByLabel('Capacity').fill('Spouse');
  const choosing = agent.waitForEvent('filechooser');
  await press(agent, 'Gallery');
  const photo = { name: 'door.jpg', mimeType: 'image/jpeg', buffer: await phonePhoto() };
  await (await choosing).setFiles(photo);
  await see(agent, 'door.jpg');
  await assertAccessible(agent);

  await agent.reload();
  await see(agent, 'Restored from your draft.');
  await see(agent, 'The visit takes the date and time at which you save it.');
  await see(agent, 'door.jpg');
  await press(agent, 'Save and finish');
  await see(agent, 'Status: Done');
  await allSent(agent);

  await manager.goto('/tasks?status=done');
  await press(manager, new RegExp(`^Service · ${reference}`));
  await see(manager, 'door.jpg');
  const entries = await manager.getByTestId('task-event').allInnerTexts();
  assert.deepEqual(
    entries.map((entry) => entry.split('\n')[0]),
    [
      'Status: Done',
      'Visit: Handed to someone else',
      'Check-in passed',
      'Status: In progress',
      `Assigned to ${fullName}`,
    ],
  );
  assert.match(entries[1], /Paul Lefèvre, Spouse/);
  assert.match(entries[2], /35\sm from the address/);
  await assertAccessible(manager);
});

test('a manager who cancels a task straight after reassigning it meets no conflict', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'manager', { path: `/tasks/${task.id}` });
  await press(page, 'Reassign');
  await press(page, /Bruno Fictif/, 'radio');
  await page.route(`**/api/tasks/${task.id}`, async (route) => {
    const isRead = route.request().method() === 'GET';
    setTimeout(() => route.continue().catch(() => {}), isRead ? 1000 : 0);
  });
  await press(page, 'Reassign');
  await see(page, 'Reassigned to Bruno Fictif.');
  await press(page, 'Cancel task');
  await page.getByLabel('Note', { exact: true }).fill('Paid directly.');
  await press(page, 'Cancel task');
  await see(page, 'Status: Cancelled');
  await allSent(page);
  assert.equal((await onServer(office, task)).status, 'cancelled');
});

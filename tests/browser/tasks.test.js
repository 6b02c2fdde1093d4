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

const rows = (page) => page.getByTestId('task-row').filter({ visible: true });
const status = (page, word) => page.getByTestId('task-status').getByText(word).waitFor();

test('Acceptance check 2: an agent with three tasks, in an office of five, sees exactly three', async () => {
  const office = await startOffice();
  const own = [await office.newTask(), await office.newTask(), await office.newTask()];
  await office.newTask({ assignee: 'agent2' });
  await office.newTask({ assignee: 'agent2' });
  const page = await openApp(office, 'agent', { path: '/tasks' });
  for (const task of own) await see(page, `Service · ${task.caseReference}`);
  assert.equal(await rows(page).count(), 3);
  await assertAccessible(page);
});

test('Acceptance check 3: an assigned task offers Start, and Cancel to managers, but not Done', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const name = /^(Start|Resume|Done|Mark as blocked|Cancel task)$/;
  for (const [person, offered] of [
    ['agent', ['Start']],
    ['manager', ['Start', 'Cancel task']],
  ]) {
    const page = await openApp(office, person, { path: `/tasks/${task.id}` });
    await status(page, 'Assigned');
    await page.getByTestId('task-event').waitFor();
    assert.deepEqual(await page.getByRole('button', { name }).allInnerTexts(), offered);
    await assertAccessible(page);
  }
});

test('Acceptance check 11: the second of two people to save is told, and the task is reloaded', async () => {
  const office = await startOffice();
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const path = `/tasks/${task.id}`;
  const agent = await openApp(office, 'agent', { path });
  const manager = await openApp(office, 'manager', { path, viewport: DESK });
  await press(agent, 'Mark as blocked');
  await agent.getByRole('textbox', { name: 'Note' }).fill('A dog in the yard.');
  await press(manager, 'Done');
  await press(manager, 'Finish it');
  await status(manager, 'Done');
  await shown(manager, 'Not sent yet').first().waitFor({ state: 'hidden' });

  await press(agent, 'Save');
  await see(agent, 'Changed by someone else.');
  await status(agent, 'Done');
  await press(manager, 'Refresh');
  await see(manager, 'Not applied: Blocked');
  await see(manager, 'A dog in the yard.');
});

test('a reassignment that meets a conflict reloads the list by itself', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'manager', { path: '/tasks' });
  // A live hint or a fresh offline copy would bring the change too, and neither can be counted on.
  await page.routeWebSocket('**/api/live', () => {});
  await page.route('**/api/offline/**', (route) => route.fulfill({ status: 500 }));
  await Promise.all([page.waitForResponse(/\/api\/tasks\?/), page.reload()]);
  await press(page, 'Select tasks');
  await press(page, /^Service · /, 'checkbox');
  await press(page, 'Reassign');
  await press(page, /Bruno Fictif/, 'radio');
  await office.advance(task, ['in_progress']);
  await press(page, 'Reassign');
  await see(page, 'Changed by someone else.');
  await see(page, 'In progress');
});

test('filters stand in the address, and outlast a reload and a look at another tab', async () => {
  const office = await startOffice();
  await office.newTask();
  const seizure = await office.newTask({ type: 'seizure' });
  const page = await openApp(office, 'manager', { path: '/tasks', viewport: DESK });
  await press(page, 'Type');
  await press(page, 'Seizure', 'radio');
  const search = (typed, asked) =>
    Promise.all([
      page.waitForResponse(asked),
      page.getByRole('searchbox').pressSequentially(typed),
    ]);
  await search('helene ', /q=helene/);
  await search('lefevre', /q=helene(%20|\+)lefevre/);
  await page.reload();
  await press(page, 'Home', 'tab');
  await press(page, 'Tasks', 'tab');
  await page.waitForURL(/type=seizure/);
  await page.getByRole('button', { name: `Seizure · ${seizure.caseReference}` }).waitFor();
  assert.equal(await rows(page).count(), 1);
});

test('scrolling reaches the last of 500 tasks while only a part of them is drawn', async () => {
  const office = await startOffice();
  const cases = await Promise.all(Array.from({ length: 50 }, () => office.newCase()));
  for (let batch = 0; batch < 10; batch += 1) {
    await office.as('manager').ok.post('/tasks/bulk', {
      caseIds: cases.map(({ id }) => id),
      assigneeIds: [office.people.agent.id],
      type: batch === 9 ? 'report' : 'service',
      dueAt: `${2090 + batch}-01-01`,
    });
  }
  const page = await openApp(office, 'agent', { path: '/tasks' });
  await page.waitForFunction(
    () => {
      const list = document.querySelector('[data-testid="paged-list"]');
      list?.scrollBy(0, list.clientHeight);
      return list?.textContent.includes('Report · ');
    },
    null,
    { timeout: 60_000 },
  );
  assert.ok((await rows(page).count()) < 250);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '../../domain/time.js';
import { isCached, openApp, press, see, startOffice } from '../support/browser.js';

/** The agent's new tasks, in the order of their list. */
async function assignTasks(office, count) {
  const caseIds = [];
  for (let made = 0; made < count; made += 1) caseIds.push((await office.newCase()).id);
  const terms = { type: 'service', dueAt: toIso(Date.now() + DAY) };
  const assigneeIds = [office.people.agent.id];
  await office.as('manager').ok.post('/tasks/bulk', { ...terms, assigneeIds, caseIds });
  return (await office.as('agent').ok.get(`/tasks?limit=${count}`)).items;
}

const rowOf = (page, task) => page.getByTestId('task-row').filter({ hasText: task.caseReference });

async function scrollTo(page, task) {
  await page.getByTestId('paged-list').filter({ visible: true }).hover();
  // A row that is drawn far ahead may be dropped again.
  const isReached = () =>
    rowOf(page, task).evaluateAll(
      ([row]) => row?.isConnected && row.getBoundingClientRect().top < window.innerHeight,
    );
  for (let turn = 0; turn < 300 && !(await isReached()); turn += 1) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(50);
  }
  await rowOf(page, task).hover();
}

test('a list draws more rows although the browser grants it no idle time', async () => {
  const office = await startOffice();
  const items = await assignTasks(office, 30);
  const page = await openApp(office, 'agent', { path: '/tasks' });
  await page.addInitScript(() => Object.assign(window, { requestIdleCallback: () => 1 }));
  await page.reload();

  await scrollTo(page, items.at(-1));
  assert.ok(await rowOf(page, items.at(-1)).isVisible());
});

test('a long list keeps its place under a task and under another tab, and scrolls to its end', async () => {
  const office = await startOffice();
  const items = await assignTasks(office, 120);
  const page = await openApp(office, 'agent', { path: '/tasks' });
  async function placeOf(task) {
    await page.waitForTimeout(1000);
    return Math.round((await rowOf(page, task).boundingBox()).y);
  }

  const middle = items[60];
  await scrollTo(page, middle);
  const place = await placeOf(middle);

  await rowOf(page, middle).click();
  await see(page, 'Start');
  await page.waitForTimeout(1000);
  await press(page, 'Back');
  assert.equal(await placeOf(middle), place);

  await page.getByTestId('tab-Home').click();
  await page.waitForTimeout(1000);
  await page.getByTestId('tab-Tasks').click();
  assert.equal(await placeOf(middle), place);

  await scrollTo(page, items.at(-1));
});

test('by keyboard, New case comes before the rows, and a row found by a search opens its own case', async () => {
  const office = await startOffice();
  await office.newCase({ reference: '2027/0101', debtorName: 'Paul Prototype' });
  await office.newCase({ reference: '2027/0102' });
  const page = await openApp(office, 'secretary', { path: '/records' });
  await see(page, '2027/0102');

  await page.getByRole('button', { name: 'New case' }).focus();
  await page.keyboard.press('Tab');
  await page.keyboard.type('prototype\n');
  await page
    .getByTestId('case-row')
    .filter({ hasText: '2027/0102' })
    .waitFor({ state: 'detached' });
  await page.getByTestId('case-row').press('Enter');
  await page.getByRole('heading', { name: '2027/0101' }).waitFor();
});

test('a list left behind another tab loses its names with the right to see them', async () => {
  const office = await startOffice();
  const { debtorName, caseId } = await office.newTask();
  const page = await openApp(office, 'agent', { path: '/records' });
  await isCached(page, 'cases', caseId);
  await page.getByTestId('case-row').filter({ hasText: debtorName }).waitFor();
  await page.getByTestId('tab-Home').click();

  const { roleId } = await office.as('agent').ok.get('/me');
  await office.as('admin').ok.patch(`/roles/${roleId}`, { permissions: [] });
  await page.getByText(debtorName).first().waitFor({ state: 'detached' });
});

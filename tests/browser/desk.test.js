import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import {
  assertAccessible,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';

const viewport = { width: 1440, height: 900 };

const table = (page, name) => page.getByRole('table', { name });
const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });
const hasFocus = (element) => element.and(element.page().locator(':focus')).waitFor();
const references = (page) => page.getByRole('rowheader').allInnerTexts();
const startsWith = (page, reference) =>
  page
    .locator('[aria-rowindex="2"]')
    .filter({ visible: true })
    .getByText(reference, { exact: true })
    .waitFor();

/** and so on, opened in that order, each with a task. */
async function openFiles(office, count, changes = () => ({})) {
  const tasks = [];
  for (let n = 1; n <= count; n += 1) {
    const { id } = await office.newCase({ reference: `A-${n}`, ...changes(n) });
    tasks.push(await office.newTask({ caseId: id }));
  }
  return tasks;
}

const visit = (office, task, outcome) =>
  office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome });

test('which of one client’s files are unserved takes three clicks, and that list as a file two more', async () => {
  const office = await startOffice();
  const spellings = ['Banque Exemple', 'Énergie Démo', 'ENERGIE DEMO'];
  const tasks = await openFiles(office, 9, (n) => ({ creditorName: spellings[n % 3] }));
  await visit(office, tasks[0], 'handed_to_person');
  await visit(office, tasks[1], 'handed_to_person');
  await visit(office, tasks[3], 'nobody_there');
  const page = await openApp(office, 'manager', { viewport });
  await page.evaluate(() => {
    window.clicks = 0;
    document.addEventListener('pointerdown', () => (window.clicks += 1), true);
  });

  await press(page, 'Records', 'tab');
  await press(page, 'Creditor');
  await hasFocus(control(page, 'Search for a creditor', 'searchbox'));
  await page.keyboard.type('energie');
  await assertAccessible(page);
  await press(page, 'Unserved only: Énergie Démo');
  await see(page, '4 cases');
  await see(page, '1 attempt · Nobody there');
  const unserved = ['A-8', 'A-7', 'A-5', 'A-4'];
  assert.deepEqual(await references(page), unserved);
  assert.equal(await page.evaluate('clicks'), 3);
  assert.doesNotMatch(page.url(), /nergie/i);

  await press(page, 'Export');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Export XLSX')]);
  const [sheet] = Object.values(read(await readFile(await file.path())).Sheets);
  const exported = utils.sheet_to_json(sheet).map((row) => row.Reference);
  assert.deepEqual(exported, unserved);
  assert.equal(await page.evaluate('clicks'), 5);
});

test('twenty rows fit, and a heading sorts them, says so, and outlasts a reload', async () => {
  const office = await startOffice();
  const tasks = await openFiles(office, 60);
  await visit(office, tasks[29], 'refused');
  const page = await openApp(office, 'manager', { path: '/tasks', viewport });
  const sortedBy = (order) => page.locator(`[aria-sort=${order}]`).filter({ visible: true });

  for (const [tab, count, usual] of [
    ['Tasks', '60 tasks', ['ascending', 'Due']],
    ['Records', '60 cases', ['descending', 'Opened']],
  ]) {
    await press(page, tab, 'tab');
    await see(page, count);
    assert.equal(await sortedBy(usual[0]).innerText(), usual[1]);
    const frame = await table(page, tab).boundingBox();
    const twentieth = await table(page, tab).getByRole('row').nth(20).boundingBox();
    assert.ok(twentieth.y + twentieth.height <= frame.y + frame.height);
    await assertAccessible(page);
    await screenshot(page, `desk-${tab.toLowerCase()}`);

    await table(page, tab).evaluate((rows) => rows.scrollBy(0, 500));
    await press(page, 'Sort by Last visit');
    await startsWith(page, 'A-30');
    assert.equal(await table(page, tab).evaluate((rows) => rows.scrollTop), 0);
    await press(page, 'Sort by Reference');
    await startsWith(page, 'A-1');
    await control(page, 'Sort by Reference').press('Enter');
    await page.getByRole('status').getByText('Sorted by Reference, descending').waitFor();
    await page.reload();
    await see(page, count);
    assert.deepEqual((await references(page)).slice(0, 3), ['A-60', 'A-59', 'A-58']);
    assert.equal(await sortedBy('descending').innerText(), 'Reference');
  }
});

test('Shift ticks a range, by mouse or by keyboard, and the last untick ends the selection', async () => {
  const office = await startOffice();
  await openFiles(office, 12);
  const page = await openApp(office, 'manager', { path: '/records?sort=reference', viewport });
  const box = (n) => control(page, `A-${n}`, 'checkbox');
  const tickedBoxes = page.getByRole('checkbox', { checked: true, name: /^A-/ });
  const ticked = () =>
    tickedBoxes.evaluateAll((boxes) => boxes.map((each) => each.ariaLabel).join(' '));

  await box(6).click();
  await page
    .getByTestId('case-row')
    .nth(1)
    .click({ modifiers: ['Shift'] });
  await see(page, '5 selected');
  await box(3).click({ modifiers: ['Shift'] });
  await see(page, '3 selected');
  await box(9).press('Space');
  await page.keyboard.press('Shift+ArrowDown');
  await hasFocus(control(page, 'A-10'));
  await box(12).press('Shift+Space');
  await see(page, '7 selected');
  assert.equal(await ticked(), 'A-4 A-5 A-6 A-9 A-10 A-11 A-12');
  await assertAccessible(page);

  await press(page, 'Select all 12 shown', 'checkbox');
  await see(page, '12 selected');
  await tickedBoxes.nth(11).waitFor();
  await press(page, 'Select all 12 shown', 'checkbox');
  await control(page, 'New case').waitFor();
  await tickedBoxes.first().waitFor({ state: 'detached' });
});

test('the rail stays beside a case, and Back returns to the same row under the same search', async () => {
  const office = await startOffice();
  await openFiles(office, 70);
  const page = await openApp(office, 'secretary', { path: '/records?sort=reference', viewport });
  await page.getByRole('searchbox').fill('lefevre');
  await page.waitForResponse(/q=lefevre/);
  await see(page, '70 cases');
  const row = control(page, 'A-60');
  await page.waitForFunction(() => {
    document.querySelector('[role=table]').scrollBy(0, 100);
    return document.querySelector('[aria-label="A-70"]');
  });
  await control(page, 'A-59').press('ArrowDown');
  await hasFocus(row);
  const place = await row.boundingBox();

  for (const back of [
    () => press(page, 'Back'),
    () => page.goBack(),
    () => press(page, 'Records', 'tab'),
  ]) {
    await row.press('Enter');
    await control(page, 'A-60', 'heading').waitFor();
    await page.getByRole('tab', { name: 'Records', selected: true }).waitFor();
    await back();
    await row.waitFor();
    assert.deepEqual(await row.boundingBox(), place);
    assert.equal(await page.getByRole('searchbox').inputValue(), 'lefevre');
  }
});

test('the rail asks before it leaves a form that holds typed text', async () => {
  const office = await startOffice();
  const { id } = await office.newCase();
  const page = await openApp(office, 'manager', { path: `/cases/${id}`, viewport });
  await press(page, 'New task');
  await page.getByRole('textbox', { name: 'Instructions' }).fill('Ring twice.');
  await press(page, 'Finance', 'tab');
  await press(page, 'Discard');
  await page.waitForURL('/finance');
});

test('on a small phone, in French, every filter and every action on a selection is within reach', async () => {
  const office = await startOffice();
  await office.newTask();
  const phone = { width: 320, height: 640 };
  const page = await openApp(office, 'manager', { language: 'fr', viewport: phone });
  const overTheEdge = () =>
    page
      .getByRole('button')
      .evaluateAll((buttons) =>
        buttons
          .filter((button) => button.getBoundingClientRect().right > window.innerWidth)
          .map((button) => button.innerText),
      );

  for (const [tab, lastFilter] of [
    ['Records', 'Sans tâche'],
    ['Tasks', 'Attribuée à'],
  ]) {
    await page.getByTestId(`tab-${tab}`).click();
    await control(page, lastFilter).waitFor();
    assert.deepEqual(await overTheEdge(), []);
  }

  await press(page, /^Sélectionner/);
  await page.getByTestId('task-row').click();
  await see(page, '1 sélection');
  assert.deepEqual(await overTheEdge(), []);
  await screenshot(page, 'selection-on-a-small-phone');
  await press(page, 'Plus');
  await assertAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /échéance/i })
    .click();
  await page.getByRole('dialog', { name: /échéance/i }).waitFor();
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { dateAt } from '../../domain/time.js';
import { assertAccessible, openApp, press, see, startOffice } from '../support/browser.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

const viewport = { width: 1440, height: 900 };
const ZONE = 'Europe/Paris';

/** 150 files of one client, all due on a wrong day, among 15 of other clients. */
async function officeWithBatch(dueAt) {
  const office = await startOffice();
  const manager = office.as('manager');
  const creditor = HEADINGS.findIndex((heading) => /creditor/i.test(heading));
  const rows = caseRows(165).map((row, at) => (at < 150 ? row.with(creditor, 'Régie Démo') : row));
  const { id } = await manager.ok.post('/imports', fileForm(toCsv([HEADINGS, ...rows]), 'a.csv'));
  const { caseIds } = await manager.ok.post(`/imports/${id}/commit`, {});
  const assigneeIds = [office.people.agent.id, office.people.agent2.id];
  await manager.ok.post('/tasks/bulk', { caseIds, assigneeIds, type: 'service', dueAt });
  return office;
}

const countClicks = (page) =>
  page.evaluate(() => {
    window.clicks = 0;
    document.addEventListener('pointerdown', () => (window.clicks += 1), true);
  });

async function search(page, words, found) {
  await page.getByRole('searchbox').filter({ visible: true }).click();
  await page.keyboard.type(words);
  await see(page, found);
}

test('moving 150 due dates takes nine clicks from Home', async () => {
  const office = await officeWithBatch('2099-01-31');
  const today = dateAt(Date.now(), ZONE);
  const page = await openApp(office, 'manager', { viewport });
  await countClicks(page);

  await press(page, 'Tasks', 'tab');
  await search(page, 'regie demo', '150 tasks');
  await press(page, /^Select all/, 'checkbox');
  await press(page, 'Select every match');
  await see(page, '150 selected');
  await press(page, 'Move due date');
  await see(page, 'Move 150 due dates');
  await assertAccessible(page);
  await press(page, /^New due date/);
  const [year, month, day] = today.split('-').map(Number);
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
  await page.getByRole('textbox', { name: 'Reason' }).click();
  await page.keyboard.type('The client wants them served today.');
  await press(page, 'Move');
  await see(page, '150 due dates moved.');
  assert.equal(await page.evaluate('clicks'), 9);

  const dueOn = async (date) => {
    const query = `scope=office&dueFrom=${date}&dueTo=${date}&total=true`;
    return (await office.as('manager').ok.get(`/tasks?${query}`)).total;
  };
  assert.deepEqual([await dueOn(today), await dueOn('2099-01-31')], [150, 15]);
});

test('a search for 150 files is a workbook of 150 rows in two clicks, and its words stay out of the address', async () => {
  const office = await officeWithBatch('2099-01-31');
  const page = await openApp(office, 'manager', { path: '/records?sort=reference', viewport });
  await search(page, 'regie demo', '150 cases');
  await countClicks(page);
  await press(page, 'Export');
  await see(page, 'The list as you left it: its search, its filters and its order.');
  await assertAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export XLSX')]);
  assert.equal(await page.evaluate('clicks'), 2);

  const book = XLSX.read(await readFile(await download.path()));
  const rows = XLSX.utils.sheet_to_json(book.Sheets[book.SheetNames[0]]);
  const listed = await office.as('manager').ok.get('/cases?q=regie&sort=reference&limit=200');
  assert.equal(rows.length, 150);
  assert.deepEqual(
    rows.map((row) => row.Reference),
    listed.items.map(({ reference }) => reference),
  );
  assert.doesNotMatch(page.url(), /regie/);
  await page.reload();
  await page.getByText(/^A reload does not keep the list’s search/).waitFor();
});

test('a list of more than 366 days asks for the period to export', async () => {
  const office = await startOffice();
  await office.newTask({ dueAt: dateAt(Date.now(), ZONE) });
  await office.newTask({ dueAt: '2099-01-31' });
  const page = await openApp(office, 'manager', { path: '/tasks' });
  await press(page, 'Export');
  await press(page, 'Export XLSX');
  await page.getByText(/^This list covers more than 366 days/).waitFor();
  await see(page, 'The tasks due in this period.');
  await Promise.all([page.waitForEvent('download'), press(page, 'Export XLSX')]);
  await page.getByText(/^1 row · ready until/).waitFor();
});

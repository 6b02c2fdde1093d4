import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DOCUMENT_LIMITS } from '../../domain/documents/document-rules.js';
import {
  assertAccessible,
  DESK,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { assertReads } from '../support/documents.js';
import { lineBody } from '../support/finance.js';
import { pay } from '../support/payments.js';
import { readPdf } from '../support/pdf.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

/** The text of the PDF that one press of a button saves. */
async function savedBy(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return (await readPdf(await readFile(await download.path()))).text;
}

test('a report and a receipt are each one tap away, in the reader’s language', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const { id } = await pay(office.as('agent'), task);
  const manager = await openApp(office, 'manager', { path: `/tasks/${task.id}`, language: 'fr' });
  assertReads(await savedBy(manager, 'Rapport de visite (PDF)'), 'Remis en main propre');
  await screenshot(manager, 'task-with-report');
  const agent = await openApp(office, 'agent', { path: `/payments/${id}` });
  assertReads(await savedBy(agent, 'Receipt (PDF)'), 'The sum of €50.00 was received');
});

test('a selection’s reports are saved as one file, which also waits on the Export screen', async () => {
  const office = await startOffice();
  const tasks = [await office.newTask(), await office.newTask()];
  await office.advance(tasks[0], ['in_progress', 'done']);
  const page = await openApp(office, 'manager', { path: '/tasks', viewport: DESK });
  await press(page, 'Select all 2 shown', 'checkbox');
  const text = await savedBy(page, 'Visit reports (PDF)');
  for (const { caseReference } of tasks) assertReads(text, `File ${caseReference}`);
  await see(page, 'The 2 reports are ready, in one file.');
  await assertAccessible(page);
  await screenshot(page, 'reports-ready');
  await page.goto(`${office.url}/export`);
  await see(page, /^2 reports · ready until/);
});

test('an accountant saves a client’s statement, and is told why one is too long', async () => {
  const office = await startOffice({ startAt: '2027-03-15T10:00:00Z' });
  const manager = office.as('manager');
  await manager.ok.post('/finance/lines', lineBody(await office.newCase()));
  const page = await openApp(office, 'accountant', { path: '/finance/creditors' });
  await press(page, /Banque Exemple/);
  assertReads(await savedBy(page, 'Client statement (PDF)'), 'Banque Exemple', '€100.00');

  const sheet = toCsv([HEADINGS, ...caseRows(DOCUMENT_LIMITS.statementFiles)]);
  const { id } = await manager.ok.post('/imports', fileForm(sheet, 'cases.csv'));
  await manager.ok.post(`/imports/${id}/commit`, {});
  await press(page, 'Client statement (PDF)');
  await see(page, /^A statement holds at most 2000 files/);
});

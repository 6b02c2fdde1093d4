import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { DAY } from '../../domain/time.js';
import { openDatabase } from '../../server/db/dialect.js';
import { assertRefused } from '../support/client.js';
import { builtExport, exportedFile, lineBody, readCsv } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

let office, manager;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  manager = office.as('manager');
});
afterEach(() => office.close());

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const fileOf = (body, by = manager) => exportedFile(office, by, { language: 'en', ...body });
const rowsOf = async (body, by) => readCsv(await fileOf(body, by));
const referencesOf = async (body, by) => (await rowsOf(body, by)).map((row) => row.Reference);
const visit = (task, outcome) =>
  office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome });

/** The cells of a workbook as SheetJS reads them, which shares no code with the writer. */
async function cellsOf(body) {
  const book = XLSX.read(await fileOf({ format: 'xlsx', ...body }), { dense: true });
  const [headings, ...rows] = book.Sheets[book.SheetNames[0]]['!data'];
  return rows.map((row) => Object.fromEntries(headings.map(({ v }, at) => [v, row[at]])));
}

async function fourFiles() {
  const tasks = {};
  for (const [reference, creditorName, debtorName, assignee, dueAt] of [
    ['A-10', 'Régie du Parc', 'Zoé Témoin', 'agent', '2027-03-22'],
    ['A-9', 'REGIE DU PARC', 'Paul Essai', 'agent', '2027-03-20'],
    ['B-01', 'Banque Exemple', 'Zoé Modèle', 'agent2', '2027-03-18'],
    ['A-11', 'Régie du Parc', 'Jean Fictif', 'agent', '2027-03-25'],
  ]) {
    const { id: caseId } = await office.newCase({ reference, creditorName, debtorName });
    tasks[reference] = await office.newTask({ caseId, assignee, dueAt });
    office.clock.advance(1000);
  }
  await visit(tasks['A-10'], 'nobody_there');
  await visit(tasks['A-11'], 'handed_to_person');
  await office.advance(tasks['A-9'], ['in_progress', 'done']);
  return tasks;
}

test('an export holds exactly its list, in the list’s order', async () => {
  await fourFiles();
  const lists = [
    ['cases', {}, 'A-11 B-01 A-9 A-10'],
    ['cases', { q: 'zoe' }, 'B-01 A-10'],
    [
      'cases',
      { creditor: 'regie du parc', lastOutcome: 'unserved', sort: 'reference' },
      'A-9 A-10',
    ],
    ['cases', { q: 'nobody of that name' }, ''],
    ['tasks', {}, ''],
    ['tasks', { scope: 'office' }, 'B-01 A-10 A-11 A-9'],
    ['tasks', { scope: 'office', q: 'parc', due: 'open' }, 'A-10 A-11'],
    ['tasks', { scope: 'office', assigneeId: office.as('agent2').id }, 'B-01'],
    ['tasks', { scope: 'office', sort: 'reference', order: 'desc' }, 'B-01 A-11 A-10 A-9'],
    ['tasks', { scope: 'office', dueFrom: '2027-03-20', dueTo: '2027-03-22' }, 'A-10 A-9'],
  ];
  for (const [scope, filter, expected] of lists) {
    const { items } = await manager.ok.get(`/${scope}?${new URLSearchParams(filter)}`);
    const listed = items.map((item) => item.reference ?? item.caseReference);
    const exported = await referencesOf({ scope, filter });
    assert.deepEqual([listed.join(' '), exported.join(' ')], [expected, expected]);
  }
});

test('a list’s period is that of its rows, and a period beside it cuts the list', async () => {
  await fourFiles();
  const list = { scope: 'tasks', language: 'en', filter: { scope: 'office', q: 'parc' } };
  const job = await builtExport(office, manager, list);
  assert.deepEqual(
    [job.fileName, job.ofList, job.rowCount],
    ['tasks-list_2027-03-20_2027-03-25.csv', true, 3],
  );
  const cut = { ...list, filter: { ...list.filter, dueTo: '2027-03-24' } };
  assert.deepEqual(await referencesOf({ ...cut, from: '2027-03-21', to: '2027-03-31' }), ['A-10']);
});

test('a list that covers more than 366 days is refused, never cut unasked', async () => {
  const old = await office.newTask({ dueAt: '2027-03-16' });
  await office.advance(old, ['in_progress', 'done']);
  await office.newTask({ dueAt: '2028-03-15' });
  const tasks = { scope: 'tasks', filter: { scope: 'office' } };
  assert.equal((await rowsOf(tasks)).length, 2);
  await office.newTask({ dueAt: '2028-03-16' });
  assertRefused(await manager.post('/exports', tasks), 422, 'list_too_long');

  office.clock.advance(366 * DAY);
  await office.signIn('manager');
  manager = office.as('manager');
  await office.newCase({ reference: 'LATE' }, 'manager');
  const cases = { scope: 'cases', filter: {} };
  assertRefused(await manager.post('/exports', cases), 422, 'list_too_long');
  assert.deepEqual(await referencesOf({ ...cases, filter: { q: 'late' } }), ['LATE']);
});

test('a filter that would not be followed is refused by name', async () => {
  const refusals = [
    [{ scope: 'cases', filter: { lastOutcome: 'lost' } }, 'filter.lastOutcome'],
    [{ scope: 'cases', filter: { assigneeId: manager.id } }, 'filter'],
    [{ scope: 'creditors', ...MARCH, filter: { q: 'a' } }, 'filter'],
    [{ scope: 'cases', filter: {}, from: MARCH.from }, 'to'],
    [{ scope: 'cases' }, 'from'],
    [{ scope: 'cases', ...MARCH, format: 'ods' }, 'format'],
  ];
  for (const [body, field] of refusals) {
    const { status, body: refusal } = await manager.post('/exports', body);
    assert.deepEqual([status, refusal.field], [422, field]);
  }
});

test('without party names, a filter finds nothing by them, and the log never holds the search', async () => {
  await fourFiles();
  const clerk = await office.addPerson('clerk', ['data.export', 'case.view_all', 'task.view_all']);
  for (const [scope, filter] of [
    ['cases', { q: 'Témoin' }],
    ['cases', { creditor: 'Régie du Parc' }],
    ['tasks', { scope: 'office', q: 'Témoin' }],
  ]) {
    const job = await builtExport(office, clerk, { scope, filter });
    assert.deepEqual([job.rowCount, job.from, job.to], [0, '2027-03-15', '2027-03-15']);
  }
  const [row] = await rowsOf({ scope: 'tasks', filter: { scope: 'office' } }, clerk);
  assert.deepEqual(Object.keys(row).slice(-3), ['Last outcome', 'Last visit', 'Withdrawn']);
  const log = await office.db.selectFrom('audit_log').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(log), /Témoin|Parc/);
});

test('cases and tasks end with where they stand and what is left to pay', async () => {
  const task = await office.newTask();
  await visit(task, 'refused');
  office.clock.advance(DAY);
  await visit(task, 'nobody_there');
  const paid = lineBody({ id: task.caseId }, { kind: 'collection', amount: '250.00' });
  await manager.ok.post('/finance/lines', paid);

  for (const [scope, lastOfBefore] of [
    ['cases', 'Access notes'],
    ['tasks', 'Id'],
  ]) {
    const [row] = await rowsOf({ scope, ...MARCH });
    const start = Object.keys(row).indexOf(lastOfBefore) + 1;
    assert.deepEqual(Object.entries(row).slice(start, start + 4), [
      ['Attempts', '2'],
      ['Last outcome', 'Nobody there'],
      ['Last visit', '2027-03-16 11:00'],
      ['Left to pay', '1000.50'],
    ]);
  }
});

test('a workbook’s cells are typed, and text stays as it was typed', async () => {
  const texts = {
    reference: '0012',
    creditorName: '=1+1',
    debtorName: 'محمد <b> & _x0041_ \uffff',
    accessNotes: 'Door B\n1E5',
  };
  const theCase = await office.newCase(texts);
  await manager.ok.post('/finance/lines', lineBody(theCase, { amount: '0.10' }));
  const typed = (cell) => [cell.t, cell.v, cell.f];

  const [row] = await cellsOf({ scope: 'cases', filter: {} });
  assert.deepEqual(
    [row.Reference, row.Creditor, row.Debtor, row['Access notes']].map(typed),
    Object.values(texts).map((text) => ['s', text, undefined]),
  );
  assert.deepEqual(typed(row['Left to pay']), ['n', 1250.6, undefined]);
  assert.deepEqual(typed(row.Attempts), ['n', 0, undefined]);
  assert.deepEqual([row.Created.t, row.Created.w], ['n', '2027-03-15 11:00']);

  const [line] = await cellsOf({ scope: 'finance', ...MARCH });
  assert.deepEqual([line.Date.t, line.Date.w, line.Billed.v], ['n', '2027-03-10', 0.1]);
});

test('a workbook has its own name and type, and imports again', async () => {
  await office.newCase({ reference: '0012' });
  const body = { scope: 'cases', ...MARCH, format: 'xlsx', language: 'fr', dialect: 'comma' };
  const response = await fetch((await builtExport(office, manager, body)).fileUrl);
  assert.match(response.headers.get('content-type'), /spreadsheetml\.sheet$/);
  assert.match(response.headers.get('content-disposition'), /"dossiers_[\d_-]+\.xlsx"/);

  const form = fileForm(Buffer.from(await response.arrayBuffer()), 'cases.xlsx');
  const [row] = (await office.as('other').ok.post('/imports', form)).rows;
  assert.deepEqual([row.case.reference, row.case.amountDue, row.errors], ['0012', '1250.50', []]);
});

test('a workbook of several pages has every row once', async () => {
  const form = fileForm(toCsv([HEADINGS, ...caseRows(510)]), 'cases.csv');
  await manager.ok.post(`/imports/${(await manager.ok.post('/imports', form)).id}/commit`, {});
  const rows = await cellsOf({ scope: 'cases', filter: { sort: 'lastVisit' } });
  assert.deepEqual([rows.length, new Set(rows.map((row) => row.Reference.v)).size], [510, 510]);
});

test('what is changed between an export’s pages is not seen by the later ones', async () => {
  const task = await office.newTask();
  const database = openDatabase(office.context.settings, { readOnly: true });
  const statuses = await database
    .atOneInstant(async (db) => {
      const read = () => db.selectFrom('tasks').select('status').executeTakeFirst();
      const before = await read();
      await office.advance(task, ['in_progress']);
      return [before.status, (await read()).status];
    })
    .finally(database.close);
  assert.deepEqual(statuses, ['assigned', 'assigned']);
});

import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { insertRows, newId } from '../../server/db/rows.js';
import { transact } from '../../server/db/transact.js';
import { exportedFile, lineBody, readCsv } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

let office, manager;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  manager = office.as('manager');
});
afterEach(() => office.close());

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const fileOf = (scope, { by = manager, ...body } = {}) =>
  exportedFile(office, by, { scope, ...MARCH, language: 'en', ...body });
const rowsOf = async (scope, options) => readCsv(await fileOf(scope, options));

async function importFile(client, content) {
  const { id } = await client.ok.post('/imports', fileForm(content, 'cases.csv'));
  return (await client.ok.post(`/imports/${id}/commit`, {})).caseIds;
}

test('the file suits Excel in the reader’s language, and its dialect can be switched', async () => {
  const record = await office.newCase({ reference: '=1+1' });
  const { id } = await manager.ok.post('/finance/lines', lineBody(record, { amount: '1250.5' }));
  await manager.ok.post(`/finance/lines/${id}/reversal`, { reason: '@wrong; "case"' });
  const linesOf = async (body) => (await fileOf('finance', body)).toString().split('\r\n');

  const french = await linesOf({ language: 'fr' });
  assert.match(french[0], /^\ufeff"Date";"Référence";/);
  assert.match(french[1], /^"2027-03-10";"'=1\+1";.*;"Honoraires";1250,50;/);
  assert.match(french[2], /;-1250,50;.*;"'@wrong; ""case""";/);
  assert.match((await linesOf({ language: 'en' }))[2], /,"Fee",-1250\.50,/);
  assert.match((await linesOf({ language: 'fr', dialect: 'comma' }))[1], /,"Honoraires",1250\.50,/);
});

test('a period without rows gives the headings alone', async () => {
  assert.match((await fileOf('tasks')).toString(), /^\ufeff"Reference",[^\n]+\r\n$/);
});

test('a file holds only the rows and columns that its reader may see', async () => {
  const clerk = await office.addPerson('clerk', ['data.export']);
  const own = await office.newTask({ assignee: 'clerk' });
  await office.newTask();
  await office.newTask({ assignee: 'both', by: 'other' });
  const line = await manager.ok.post('/finance/lines', lineBody({ id: own.caseId }));
  await manager.ok.post(`/finance/lines/${line.id}/reversal`, { reason: 'Mme Lefèvre paid' });

  for (const scope of ['cases', 'tasks']) {
    const rows = await rowsOf(scope, { by: clerk });
    assert.deepEqual(
      rows.map((row) => row.Reference),
      [own.caseReference],
    );
    assert.doesNotMatch(JSON.stringify(rows), /Lefèvre|Banque|1250/);
    assert.deepEqual(
      (await rowsOf(scope)).map((row) => row.Debtor),
      ['Hélène Lefèvre', 'Hélène Lefèvre'],
    );
  }
  const flags = ['finance.view', 'data.export', 'case.view_all'];
  const money = await rowsOf('finance', { by: await office.addPerson('bookkeeper', flags) });
  assert.equal(money.length, 2);
  assert.doesNotMatch(JSON.stringify(money), /Lefèvre|Banque/);
});

test('days and times are the council’s', async () => {
  await office.newTask({ dueAt: '2027-03-31T21:59:00Z' });
  await office.newTask({ dueAt: '2027-03-31T22:00:00Z' });
  assert.deepEqual(
    (await rowsOf('tasks')).map((row) => row.Due),
    ['2027-03-31 23:59'],
  );
});

test('a file of several pages has every row once', async () => {
  const caseIds = await importFile(manager, toCsv([HEADINGS, ...caseRows(510)]));
  const task = { type: 'service', dueAt: '2027-03-20', requiresLocation: false };
  for (const some of [caseIds, caseIds.slice(0, 300), caseIds.slice(0, 300)]) {
    await manager.ok.post('/tasks/bulk', { ...task, caseIds: some, assigneeIds: [manager.id] });
  }
  const author = { councilId: office.councils.first.id, createdBy: manager.id, createdAt: 0 };
  const line = { ...lineBody({ id: caseIds[0] }), ...author, amount: 1 };
  const lines = Array.from({ length: 1000 }, () => ({ ...line, id: newId() }));
  await transact(office.context, ({ db }) => insertRows(db, 'finance_lines', lines));

  for (const [scope, column, count] of [
    ['cases', 'Reference', 510],
    ['tasks', 'Id', 1110],
    ['finance', 'Id', 1000],
  ]) {
    const values = (await rowsOf(scope)).map((row) => row[column]);
    assert.deepEqual([values.length, new Set(values).size], [count, count]);
  }
});

for (const language of ['en', 'fr']) {
  test(`cases exported in ${language} import into another council unchanged`, async () => {
    const awkward = [
      { reference: '=1+1', debtorName: '+33 Dupont', creditorName: '@Banque; "Sud", SA' },
      { reference: '0012', debtorName: 'محمد بن عبد الله', court: "'=already quoted" },
      { reference: '-é-ç-', amountDue: '9999999999.99', debtorName: "L'Haÿ" },
      { reference: 'ZERO', amountDue: '0.00' },
    ];
    const originals = [];
    for (const changes of awkward) originals.push(await office.newCase(changes));

    const other = office.as('other');
    const ids = await importFile(other, await fileOf('cases', { language }));
    const copies = await Promise.all(ids.map((id) => other.ok.get(`/cases/${id}`)));

    const valuesOf = ({ reference, court, creditorName, debtorName, amountDue, address }) =>
      [reference, court, creditorName, debtorName, amountDue, address.text].join('|');
    assert.deepEqual(copies.map(valuesOf), originals.map(valuesOf));
  });
}

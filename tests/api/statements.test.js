import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { DOCUMENT_LIMITS } from '../../domain/documents/document-rules.js';
import { assertRefused } from '../support/client.js';
import { assertReads, auditedDocuments, documentAt } from '../support/documents.js';
import { lineBody } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

let office, manager, accountant;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-02-10T10:00:00Z' });
  manager = office.as('manager');
  accountant = office.as('accountant');
});
afterEach(() => office.close());

const MARCH = 'from=2027-03-01&to=2027-03-31';
const STATEMENT = `/finance/statement?creditor=banque exemple&${MARCH}`;
const addLine = (theCase, kind, amount, date = '2027-03-02') =>
  accountant.ok.post('/finance/lines', lineBody(theCase, { kind, amount, date }));
async function moveTo(time) {
  office.clock.set(time);
  for (const name of Object.keys(office.people)) await office.as(name).ok.get('/me');
}

test('a statement gives each file’s progress and money, and its totals are Finance’s', async () => {
  const first = await office.newCase({ reference: 'A-1', debtorName: 'Zoé Zéro' });
  const second = await office.newCase({ reference: 'A-2', creditorName: 'BANQUE EXEMPLE' });
  await addLine(first, 'collection', '200.00', '2027-02-10');
  await moveTo('2027-03-05T10:00:00Z');
  await addLine(first, 'fee', '85.00');
  await addLine(first, 'cost', '12.40');
  await addLine(first, 'collection', '1000.10');
  const mistake = await addLine(second, 'fee', '999.00');
  await accountant.ok.post(`/finance/lines/${mistake.id}/reversal`, { reason: 'SECRET reason' });
  const task = await office.newTask({ caseId: first.id });
  for (const outcome of ['nobody_there', 'handed_to_person']) {
    await office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome });
    office.clock.advance(60_000);
  }
  await moveTo('2027-04-01T10:00:00Z');

  const statement = await documentAt(accountant, `${STATEMENT}&language=en`);
  assertReads(
    statement.text,
    'Client statement From 1 March 2027 to 31 March 2027',
    'Files Fees Costs Collected Left to pay 2 €85.00 €12.40 €1,000.10 €1,398.30',
    'A-1 Zoé Zéro Handed to the person 2 visits, last on 5 Mar 2027 1,250.50 85.00 12.40 1,000.10 1,200.10 147.80',
    'A-2 Hélène Lefèvre No visit 1,250.50 0.00 0.00 0.00 0.00 1,250.50',
    'Total 2,501.00 85.00 12.40 1,000.10 1,200.10 1,398.30',
    'The books are still open',
    'Made on Thursday 1 April 2027 at 12:00',
    'not a legal act',
  );
  const { billed, costs, collected, outstanding } = await accountant.ok.get(`/finance?${MARCH}`);
  assert.deepEqual(
    [billed, costs, collected, outstanding],
    ['85.00', '12.40', '1000.10', '1398.30'],
  );
  assert.doesNotMatch(statement.text, /SECRET|only the files/);
  assert.equal(statement.standard, 'PDF/A-2B');
  assert.match(statement.name, /^statement_Banque-Exemple_2027-03-01_2027-03-31\.pdf$/i);

  await accountant.ok.post('/finance/close', { through: '2027-03-31' });
  assertReads(
    (await documentAt(accountant, `${STATEMENT}&language=fr`)).text,
    'Relevé client Du 1er mars 2027 au 31 mars 2027',
    'Total 2 501,00 85,00 12,40 1 000,10 1 200,10 1 398,30',
    'Les comptes sont clôturés jusqu’au 31 mars 2027.',
  );
});

test('the audit log names the client only to those who may read names and money', async () => {
  await office.newCase();
  await documentAt(accountant, STATEMENT);
  const entry = {
    action: 'document.statement',
    by: accountant.id,
    from: '2027-03-01',
    to: '2027-03-31',
  };
  assert.deepEqual(await auditedDocuments(office.as('admin')), [{ ...entry, note: null }]);
  const flags = ['admin.roles', 'finance.view', 'case.view_all', 'case.view_parties'];
  assert.deepEqual(await auditedDocuments(await office.addPerson('auditor', flags)), [
    { ...entry, rows: 1, note: 'Banque Exemple' },
  ]);
});

test('someone who sees only her own cases gets a statement that says so', async () => {
  const clerk = await office.addPerson('clerk', [
    'data.export',
    'finance.view',
    'case.view_parties',
  ]);
  await office.newCase({ reference: 'OTHER-1' });
  await office.newTask({
    assignee: 'clerk',
    caseId: (await office.newCase({ reference: 'HERS-1' })).id,
  });
  const { text } = await documentAt(clerk, STATEMENT);
  assertReads(text, 'HERS-1', 'only the files that its author may see');
  assert.doesNotMatch(text, /OTHER-1/);
});

test('a long statement has every file, under headings on every page, and one past the limit is refused', async () => {
  async function importCases(count, prefix) {
    const sheet = toCsv([HEADINGS, ...caseRows(count, prefix)]);
    const { id } = await manager.ok.post('/imports', fileForm(sheet, 'cases.csv'));
    await manager.ok.post(`/imports/${id}/commit`, {});
  }
  await importCases(200, 'IN');
  const widest = {
    reference: 'W'.repeat(30),
    debtorName: 'W'.repeat(200),
    amountDue: '9999999999.99',
  };
  await office.newCase(widest);
  const { text, pages, overflowing } = await documentAt(accountant, STATEMENT);
  assertReads(text, ...caseRows(200).map(([reference, , , debtor]) => `${reference} ${debtor} `));
  assertReads(text, 'Total 10,000,039,999.99');
  for (const page of pages) assertReads(page, 'File Debtor Progress Amount due');
  assert.deepEqual(overflowing, []);

  await importCases(DOCUMENT_LIMITS.statementFiles - 200, 'MORE');
  assertRefused(await accountant.get(STATEMENT), 422, 'statement_too_long');
});

test('a statement for a period that is not over never claims to stand on a day to come', async () => {
  await office.newCase();
  await moveTo('2027-03-05T23:30:00Z');
  const { text } = await documentAt(accountant, `${STATEMENT}&language=en`);
  assertReads(text, 'stand as on 6 March 2027.', 'This period is not over');
});

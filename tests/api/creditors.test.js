import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { exportedFile, lineBody, readCsv, statementFor } from '../support/finance.js';
import { openOffice } from '../support/office.js';

let office, accountant;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  accountant = office.as('accountant');
});
afterEach(() => office.close());

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const reason = 'The wrong client.';
const add = (theCase, changes) => accountant.ok.post('/finance/lines', lineBody(theCase, changes));
const get = (path, query, by = accountant) => by.get(`${path}?${new URLSearchParams(query)}`);
const billedTo = async (query) =>
  (await get('/finance/creditors', query)).body.items.map(
    (it) => `${it.creditorName} ${it.billed}`,
  );
const statement = (creditor, period, limits) =>
  statementFor(office, 'accountant', { creditor, ...period }, limits);
async function edit({ id }, changes) {
  const { version } = await accountant.ok.get(`/cases/${id}`);
  await office.as('manager').ok.patch(`/cases/${id}`, { version, ...changes });
}
async function billedCase(creditorName, amount, fields) {
  const theCase = await office.newCase({ creditorName, ...fields });
  return { ...theCase, fee: await add(theCase, { amount }) };
}

test('names that fold alike are one client, under its oldest spelling, and the most billed comes first', async () => {
  await billedCase('Régie Exemple', '10');
  await billedCase('EXEMPLE  regie', '15');
  await billedCase('Banque 100% Témoin', '30');
  await office.newCase({ creditorName: 'Sans Écriture' });

  assert.deepEqual(await billedTo(MARCH), ['Banque 100% Témoin 30.00', 'Régie Exemple 25.00']);
  assert.deepEqual(await billedTo({ ...MARCH, q: 'RÉG' }), ['Régie Exemple 25.00']);
  assert.deepEqual(await billedTo({ ...MARCH, q: '%' }), ['Banque 100% Témoin 30.00']);
  assert.deepEqual(await billedTo({ ...MARCH, creditor: 'regie exemple' }), [
    'Régie Exemple 25.00',
  ]);
  assert.deepEqual(await billedTo(APRIL), []);
});

test('without party names, no creditor is listed, and none can be guessed from the lines', async () => {
  await billedCase('Régie Exemple', '10');
  await office.addPerson('bookkeeper', ['finance.view', 'case.view_all']);
  const bookkeeper = office.as('bookkeeper');
  assertRefused(await get('/finance/creditors', MARCH, bookkeeper), 403, 'forbidden');
  const guess = { creditor: 'Régie Exemple' };
  assert.deepEqual((await get('/finance/lines', guess, bookkeeper)).body.items, []);
  assert.equal((await get('/finance/lines', guess)).body.items.length, 1);
});

test('a case that passes to another creditor takes its open days along, and its closed days once reopened', async () => {
  const theCase = await billedCase('Ancien Exemple', '10');
  office.clock.set('2027-04-05T10:00:00Z');
  await add(theCase, { amount: '20', date: '2027-04-02' });
  await accountant.ok.post('/finance/close', { through: MARCH.to });
  const reported = await statement('Ancien Exemple', MARCH);

  await edit(theCase, { creditorName: 'Nouveau Exemple' });
  assert.deepEqual(await billedTo(MARCH), ['Ancien Exemple 10.00']);
  assert.deepEqual(await statement('Ancien Exemple', MARCH), reported);
  assert.deepEqual((await statement('Nouveau Exemple', MARCH)).files, []);

  await accountant.ok.post(`/finance/lines/${theCase.fee.id}/reversal`, { reason });
  assert.deepEqual(await billedTo(APRIL), ['Nouveau Exemple 20.00', 'Ancien Exemple -10.00']);

  await accountant.ok.post('/finance/reopen', { from: MARCH.from, reason });
  assert.deepEqual(await billedTo(MARCH), ['Nouveau Exemple 10.00']);
  assert.deepEqual(await billedTo(APRIL), ['Nouveau Exemple 10.00']);
});

test('a statement shows each file as it stood at the end of the period', async () => {
  const creditorName = 'Régie Exemple';
  const visited = await billedCase(creditorName, '50', { reference: 'A-10', amountDue: '1000' });
  const settled = await billedCase(creditorName, '5', { reference: 'A-9', amountDue: '70' });
  await add(visited, { kind: 'collection', amount: '100', date: '2027-02-01' });
  await add(visited, { kind: 'collection', amount: '200' });
  await add(visited, { kind: 'cost', amount: '7,50' });
  await edit(settled, { status: 'closed' });
  const task = await office.newTask({ caseId: visited.id });
  const visit = (outcome) => office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome });
  await visit('nobody_there');

  office.clock.set('2027-04-05T10:00:00Z');
  await visit('refused');
  await edit(visited, { amountDue: '2000' });
  await office.newCase({ creditorName, reference: 'A-11', amountDue: '1' });

  const { files, totals } = await statement('regie exemple', MARCH);
  assert.deepEqual(
    files.map(({ reference, active, progress, leftToPay }) => [
      reference,
      active,
      progress,
      leftToPay,
    ]),
    [
      ['A-9', false, { attempts: 0, lastOutcome: null, lastVisitAt: null }, '0.00'],
      [
        'A-10',
        true,
        { attempts: 1, lastOutcome: 'nobody_there', lastVisitAt: '2027-03-15T10:00:00.000Z' },
        '757.50',
      ],
    ],
  );
  assert.deepEqual(totals, {
    ...{ amountDue: '1070.00', billed: '55.00', costs: '7.50', collected: '200.00' },
    ...{ collectedToDate: '300.00', leftToPay: '757.50' },
  });
  const april = await statement(creditorName, APRIL);
  assert.deepEqual(
    april.files.map(({ reference }) => reference),
    ['A-10', 'A-11'],
  );
  await assert.rejects(statement(creditorName, APRIL, { maxFiles: 1 }), {
    code: 'statement_too_long',
  });
  await assert.rejects(statement('Personne', APRIL), { status: 404 });
});

test('the files of creditors and of one creditor’s lines say what the screens say, closed days included', async () => {
  const passed = await billedCase('=Ancien Exemple', '10');
  await billedCase('Régie Exemple', '30');
  await add(passed, { kind: 'collection', amount: '4', method: 'cheque', label: 'De Zoé Témoin' });
  office.clock.set('2027-04-05T10:00:00Z');
  await accountant.ok.post('/finance/close', { through: MARCH.to });
  await edit(passed, { creditorName: 'Régie Exemple' });
  const rowsOf = async (body, by = accountant) =>
    readCsv(await exportedFile(office, by, { ...MARCH, language: 'en', ...body }));

  assert.deepEqual(await rowsOf({ scope: 'creditors' }), [
    { Creditor: 'Régie Exemple', Billed: '30.00', Costs: '0.00', Collected: '0.00' },
    { Creditor: "'=Ancien Exemple", Billed: '10.00', Costs: '0.00', Collected: '4.00' },
  ]);
  const ofOne = { scope: 'finance', filter: { creditor: 'exemple =ancien' } };
  assert.deepEqual(
    (await rowsOf(ofOne)).map((row) => [row.Creditor, row.Amount, row.Method, row.Label]),
    [
      ["'=Ancien Exemple", '10.00', '', ''],
      ["'=Ancien Exemple", '4.00', 'Cheque', 'De Zoé Témoin'],
    ],
  );
  assertRefused(await accountant.post('/exports', ofOne), 422, 'required');

  await office.addPerson('bookkeeper', ['finance.view', 'case.view_all', 'data.export']);
  const bookkeeper = office.as('bookkeeper');
  assert.deepEqual(await rowsOf(ofOne, bookkeeper), []);
  const { Method, Label } = (await rowsOf({ scope: 'finance' }, bookkeeper)).at(-1);
  assert.deepEqual([Method, Label], ['Cheque', '']);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { MAX_CENTS, toDecimal } from '../../domain/finance/money.js';
import { insertRows, newId } from '../../server/db/rows.js';
import { transact } from '../../server/db/transact.js';
import { rebuildFinance } from '../../server/finance/rebuild.js';
import { assertRefused } from '../support/client.js';
import { lineBody } from '../support/finance.js';
import { openOffice } from '../support/office.js';

let office, accountant, record;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  accountant = office.as('accountant');
  record = await office.newCase({ amountDue: '1000.00' });
});
afterEach(() => office.close());

const MARCH = 'from=2027-03-01&to=2027-03-31';
const add = (changes, to = record) => accountant.ok.post('/finance/lines', lineBody(to, changes));
const reverse = (line, body) =>
  accountant.post(`/finance/lines/${line.id}/reversal`, { reason: 'Typed twice', ...body });
const report = (period = MARCH, by = accountant) => by.ok.get(`/finance?${period}`);
const lines = async (query, by = accountant) => (await by.ok.get(`/finance/lines?${query}`)).items;
async function moveCase(status) {
  const { version } = await accountant.ok.get(`/cases/${record.id}`);
  await office.as('manager').ok.patch(`/cases/${record.id}`, { version, status });
}

test('a case shows its balance, and then its overpayment', async () => {
  await add({ amount: '1 250,50' });
  await add({ kind: 'cost', amount: '49.5' });
  await add({ kind: 'collection', amount: '2000' });
  const balance = () => accountant.ok.get(`/cases/${record.id}/balance`);
  assert.deepEqual(await balance(), {
    amountDue: '1000.00',
    billed: '1250.50',
    costs: '49.50',
    collected: '2000.00',
    balance: '300.00',
    overpaid: '0.00',
  });

  await add({ kind: 'collection', amount: '300.01' });
  const after = await balance();
  assert.deepEqual([after.balance, after.overpaid], ['0.00', '0.01']);
});

test('one debtor’s overpayment never hides another’s debt', async () => {
  await office.newCase({ amountDue: '70.00' });
  await add({ kind: 'collection', amount: '5000.00' });
  assert.equal((await report()).outstanding, '70.00');
});

test('a double tap makes one line, and twenty colleagues at once make twenty', async () => {
  const key = randomUUID();
  const tap = () => accountant.ok.post('/finance/lines', lineBody(record), { key });
  const [first, second] = await Promise.all([tap(), tap()]);
  assert.equal(first.id, second.id);

  const cases = [record, await office.newCase({ amountDue: '0' })];
  await Promise.all(Array.from({ length: 20 }, (_, at) => add({ amount: '1.00' }, cases[at % 2])));
  const { billed, outstanding } = await report();
  assert.deepEqual([billed, outstanding], ['120.00', '1120.00']);
});

test('a reversal counts on its own day, and leaves the earlier month as it was', async () => {
  const line = await add({ date: '2027-02-20', agentId: office.as('agent').id });
  const { body: reversal } = await reverse(line);

  assert.deepEqual(
    [reversal.amount, reversal.date, reversal.reversesId, reversal.agentId, reversal.reason],
    ['-100.00', '2027-03-15', line.id, line.agentId, 'Typed twice'],
  );
  const { byMonth } = await report('from=2027-01-01&to=2027-03-31');
  assert.deepEqual(
    byMonth.map(({ month, billed }) => `${month} ${billed}`),
    ['2027-01 0.00', '2027-02 100.00', '2027-03 -100.00'],
  );
  assert.equal((await lines(`caseId=${record.id}`))[1].reversedById, reversal.id);
});

test('a corrected amount due counts from its day, and leaves earlier periods as they were', async () => {
  office.clock.set('2027-03-31T22:30:00Z');
  await office.as('secretary').ok.patch(`/cases/${record.id}`, { version: 1, amountDue: '9000' });

  assert.equal((await report()).outstanding, '1000.00');
  assert.equal((await report('from=2027-04-01&to=2027-04-01')).outstanding, '9000.00');
});

test('no line or reversal is dated after the council’s today', async () => {
  const dated = (date) => accountant.post('/finance/lines', lineBody(record, { date }));
  assertRefused(await dated('2027-03-16'), 422, 'date_in_future');
  assertRefused(await reverse(await add(), { date: '2027-03-16' }), 422, 'date_in_future');

  office.clock.set('2027-03-15T23:00:00Z');
  assert.equal((await dated('2027-03-16')).status, 200);
});

test('a line stored with a future date counts from that day, and can be reversed on it', async () => {
  const { councilId, id: createdBy } = office.people.accountant;
  const stored = (date) => ({
    ...lineBody(record, { kind: 'collection', amount: 30_000, date }),
    ...{ id: newId(), councilId, createdBy, createdAt: 0 },
  });
  const [early, mistaken] = [stored('2027-03-20'), stored('2028-03-10')];
  await transact(office.context, async (transaction) => {
    await insertRows(transaction.db, 'finance_lines', [early, mistaken]);
    await rebuildFinance(transaction, councilId);
  });
  const owedOn = async (day) => [
    (await accountant.ok.get(`/cases/${record.id}/balance`)).balance,
    (await report(`from=${day}&to=${day}`)).outstanding,
  ];
  assert.deepEqual(await owedOn('2027-03-15'), ['1000.00', '1000.00']);

  assertRefused(await reverse(mistaken, { date: '2028-03-11' }), 422, 'date_in_future');
  assert.equal((await reverse(mistaken)).body.date, '2028-03-10');
  office.clock.set('2027-03-20T10:00:00Z');
  assert.deepEqual(await owedOn('2027-03-20'), ['700.00', '700.00']);
  assert.equal((await report('from=2028-01-01&to=2028-12-31')).collected, '0.00');
});

test('a line is reversed once, with a reason, and never before its own day', async () => {
  const line = await add();
  assertRefused(await reverse(line, { reason: ' no ' }), 422, 'too_short');
  assertRefused(await reverse(line, { date: '2027-03-09' }), 422, 'reversal_before_line');

  const answers = await Promise.all([reverse(line), reverse(line)]);
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  assertRefused(lost, 422, 'line_already_reversed');
  assertRefused(await reverse(won.body), 422, 'line_is_a_reversal');
});

test('a colleague’s reason may name a party, so it is as restricted as the names', async () => {
  const manager = office.as('manager');
  await manager.ok.post(`/finance/lines/${(await add()).id}/reversal`, { reason: 'Mme Lefèvre' });
  await office.addPerson('bookkeeper', ['finance.view', 'case.view_all']);
  assert.equal((await lines(MARCH, office.as('bookkeeper')))[0].reason, null);
  assert.equal((await lines(MARCH, manager))[0].reason, 'Mme Lefèvre');
});

test('a closed case takes payments, and an archived one takes nothing', async () => {
  await moveCase('closed');
  const line = await add({ kind: 'collection' });
  await moveCase('archived');
  assertRefused(await accountant.post('/finance/lines', lineBody(record)), 422, 'case_archived');
  assertRefused(await reverse(line), 422, 'case_archived');
});

test('bad input is refused with its field and its cause', async () => {
  const refusalOf = ({ status, body }) => `${status} ${body.field} ${body.code}`;
  for (const [changes, expected] of [
    [{ amount: '-5' }, '422 amount amount_negative'],
    [{ amount: '1.005' }, '422 amount amount_decimals'],
    [{ amount: '10000000000.00' }, '422 amount amount_too_large'],
    [{ date: '2027-02-30' }, '422 date date_invalid'],
    [{ agentId: office.as('other').id }, '422 agentId agent_unknown'],
  ]) {
    const answer = await accountant.post('/finance/lines', lineBody(record, changes));
    assert.equal(refusalOf(answer), expected);
  }
  for (const [period, expected] of [
    ['from=2027-03-02&to=2027-03-01', '422 to end_before_start'],
    ['from=2027-02-30&to=2027-03-31', '422 from date_invalid'],
    ['from=1900-01-01&to=2199-12-31', '422 to period_too_long'],
    ['to=2027-03-01', '422 from required'],
  ]) {
    assert.equal(refusalOf(await accountant.get(`/finance?${period}`)), expected);
  }
  assert.deepEqual(await lines(MARCH), []);
});

test('money needs its flags, and stays within its council', async () => {
  const line = await add();
  const reader = await office.addPerson('reader', ['finance.view', 'case.view_all']);
  const typist = await office.addPerson('typist', ['finance.edit', 'case.view_all']);
  const other = office.as('other');
  const reversal = [`/finance/lines/${line.id}/reversal`, { reason: 'Not mine' }];

  for (const path of [`/finance?${MARCH}`, '/finance/lines', `/cases/${record.id}/balance`]) {
    assertRefused(await typist.get(path), 403, 'forbidden');
  }
  assertRefused(await typist.post(...reversal), 403, 'forbidden');
  assertRefused(await reader.post('/finance/lines', lineBody(record)), 403, 'forbidden');
  assertRefused(await other.post('/finance/lines', lineBody(record)), 404, 'not_found');
  assertRefused(await other.post(...reversal), 404, 'not_found');
  assertRefused(await other.get(`/cases/${record.id}/balance`), 404, 'not_found');
  assert.deepEqual(await lines(`caseId=${record.id}`, other), []);
  const { billed, outstanding, byAgent } = await report(MARCH, other);
  assert.deepEqual([billed, outstanding, byAgent], ['0.00', '0.00', []]);
});

test('someone who sees only their own cases learns nothing of the others’ money', async () => {
  const bailiff = await office.addPerson('bailiff', ['finance.view']);
  const own = await office.newCase({ amountDue: '10.00' });
  await office.newTask({ caseId: own.id, assignee: 'bailiff' });
  const seen = await add({ amount: '5.00' }, own);
  const before = await report(MARCH, bailiff);

  await add({ agentId: bailiff.id });

  assert.deepEqual(await report(MARCH, bailiff), before);
  assert.deepEqual([before.billed, before.outstanding], ['5.00', '15.00']);
  assert.deepEqual(await lines(MARCH, bailiff), [seen]);
  assertRefused(await bailiff.get(`/cases/${record.id}/balance`), 404, 'not_found');
});

test('a case counts from the council’s own midnight, also after a change of time zone', async () => {
  office.clock.set('2027-03-31T22:30:00Z');
  await office.newCase({ amountDue: '5.00' });
  assert.equal((await report()).outstanding, '1000.00');

  await office.as('admin').ok.patch('/council', { timeZone: 'Africa/Casablanca' });
  assert.equal((await report()).outstanding, '1005.00');
});

test('totals stay exact beyond what a floating-point number holds', async () => {
  const { councilId, id: createdBy } = office.people.accountant;
  const line = { ...lineBody(record), amount: MAX_CENTS, councilId, createdBy, createdAt: 0 };
  await transact(office.context, async (transaction) => {
    const rows = Array.from({ length: 9100 }, () => ({ ...line, id: newId() }));
    await insertRows(transaction.db, 'finance_lines', rows);
    await rebuildFinance(transaction, councilId);
  });
  await add({ amount: '0.01' });

  const billed = 9100n * BigInt(MAX_CENTS) + 1n;
  assert.notEqual(BigInt(Number(billed)), billed);
  const totals = await report();
  assert.deepEqual(
    [totals.billed, totals.byAgent[0].billed, totals.outstanding],
    [billed, billed, billed + 100_000n].map(toDecimal),
  );
});

test('a line keeps its method, which its reversal shares, and a label as restricted as a note', async () => {
  const line = await add({ kind: 'collection', method: 'cheque', label: ' Cheque of Zoé Témoin ' });
  assert.deepEqual([line.method, line.label], ['cheque', 'Cheque of Zoé Témoin']);
  await office.addPerson('bookkeeper', ['finance.view', 'finance.edit', 'case.view_all']);
  const bookkeeper = office.as('bookkeeper');
  await bookkeeper.ok.post(`/finance/lines/${line.id}/reversal`, { reason: 'It bounced' });
  await bookkeeper.ok.post(
    '/finance/lines',
    lineBody(record, { date: '2027-03-01', label: 'Stamp' }),
  );
  assert.deepEqual(
    (await lines(MARCH, bookkeeper)).map(({ method, label }) => [method, label]),
    [
      ['cheque', null],
      ['cheque', null],
      [null, 'Stamp'],
    ],
  );
  assertRefused(
    await accountant.post('/finance/lines', lineBody(record, { method: 'gold' })),
    422,
    'invalid',
  );
});

const addToEach = (cases, changes, options) => {
  const body = { ...lineBody(record, changes), caseIds: cases.map(({ id }) => id) };
  return accountant.post('/finance/lines/bulk', body, options);
};

test('a fee on a selection reaches each case once, also when sent twice', async () => {
  const other = await office.newCase({ amountDue: '5.00' });
  const key = randomUUID();
  const send = () =>
    addToEach([record, other, other], { amount: '25,50', label: 'Service' }, { key });
  for (const { body } of await Promise.all([send(), send()])) assert.deepEqual(body, { count: 2 });

  const { billed, outstanding } = await report();
  assert.deepEqual([billed, outstanding], ['51.00', '1056.00']);
  assert.equal((await accountant.ok.get(`/cases/${other.id}`)).balance, '30.50');
  assert.deepEqual(
    (await lines(MARCH)).map(({ label }) => label),
    ['Service', 'Service'],
  );
});

test('one archived or unknown case stops the whole selection, and a collection is never spread', async () => {
  const other = await office.newCase();
  await moveCase('closed');
  await moveCase('archived');
  const refused = await addToEach([other, record]);
  assertRefused(refused, 422, 'cases_archived');
  assert.ok(refused.body.message.includes(record.reference));
  assertRefused(await addToEach([other, { id: randomUUID() }]), 404, 'not_found');
  assertRefused(await addToEach([other], { kind: 'collection' }), 422, 'invalid');
  assert.deepEqual(await lines(MARCH), []);
});

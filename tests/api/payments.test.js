import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { paidVisit, pay } from '../support/payments.js';

const office = await openOffice({ startAt: '2027-03-10T09:00:00Z' });
after(() => office.close());
const [manager, accountant, admin] = ['manager', 'accountant', 'admin'].map((name) =>
  office.as(name),
);

async function newAgent(permissions = DEFAULT_ROLES.agent.permissions) {
  const name = `agent-${randomUUID().slice(0, 8)}`;
  const agent = await office.addPerson(name, permissions);
  return { agent, task: await office.newTask({ assignee: name }) };
}

const linesOf = async ({ caseId }) =>
  (await accountant.ok.get(`/finance/lines?caseId=${caseId}`)).items;
const holdingOf = async (agent) => (await agent.ok.get('/payments')).holding;
const statusOf = async ({ id }) => (await accountant.ok.get(`/payments/${id}`)).status;
const handOver = (payments, by = accountant, options = {}) =>
  by.post('/finance/hand-overs', { paymentIds: payments.map(({ id }) => id) }, options);
const reverse = ({ id }) =>
  accountant.ok.post(`/finance/lines/${id}/reversal`, { reason: 'Typed wrongly.' });
const heldOf = async ({ id }, reader = manager) =>
  (await reader.ok.get('/held-records')).items.find(({ user }) => user.id === id);
const file = ({ id, entries }, task, by = manager) =>
  by.post(`/held-records/${id}/file`, { taskId: task.id, entryCount: entries.length });
const gapsOf = async ({ id }) =>
  (await accountant.ok.get('/finance/cash')).gaps
    .filter(({ agent }) => agent.id === id)
    .map(({ first, last }) => [first, last]);

async function setCaseStatus({ caseId }, status) {
  const { version } = await manager.ok.get(`/cases/${caseId}`);
  await manager.ok.patch(`/cases/${caseId}`, { version, status, reason: 'The client asked.' });
}

const handIn = (agent, task, body, key = randomUUID()) =>
  agent.ok.post('/hand-in/entries', {
    ...{ key, taskId: task.id, caseReference: task.caseReference, taskType: task.type },
    ...{ kind: 'visit', body },
  });

test('a payment becomes one collection under its agent, however often it is sent, and the accountant is told', async () => {
  const { agent, task } = await newAgent();
  const visit = paidVisit({ amount: '250,5', method: 'cheque', receiptNumber: 'K7M2QX-0001' });
  const key = randomUUID();
  const send = () => agent.ok.post(`/tasks/${task.id}/visits`, visit, { key });
  const answers = [...(await Promise.all([send(), send()])), await send()];

  const [line, ...more] = await linesOf(task);
  assert.deepEqual(
    [line.kind, line.amount, line.method, line.agentId, line.date, more],
    ['collection', '250.50', 'cheque', agent.id, '2027-03-10', []],
  );
  for (const answer of answers) {
    assert.equal(answer.task.balance, '1000.00');
    assert.deepEqual(answer.visit.payment, {
      ...line.payment,
      ...{ amount: '250.50', method: 'cheque', status: 'booked' },
    });
  }
  assert.equal(line.payment.receiptNumber, 'K7M2QX-0001');
  assert.deepEqual(await holdingOf(agent), { cash: '0.00', cheque: '250.50', count: 1 });

  const toldOf = async (reader) =>
    (await reader.ok.get('/notifications')).items.filter(
      ({ eventType, targetId }) => eventType === 'payment_taken' && targetId === task.caseId,
    );
  const [told, ...again] = await toldOf(accountant);
  assert.deepEqual([told.title, again], ['Payment taken at the door', []]);
  assert.doesNotMatch(told.body, /250|Lefèvre/);
  assert.deepEqual(await toldOf(admin), []);
});

test('a payment needs an amount above zero, a known method and a number', async () => {
  const { agent, task } = await newAgent();
  for (const [payment, code] of [
    [{ amount: '0,00' }, 'amount_zero'],
    [{ amount: '-5' }, 'amount_negative'],
    [{ amount: '1.005' }, 'amount_decimals'],
    [{ method: '' }, 'required'],
    [{ receiptNumber: ' ' }, 'required'],
  ]) {
    assertRefused(await agent.post(`/tasks/${task.id}/visits`, paidVisit(payment)), 422, code);
  }
  assert.deepEqual(await linesOf(task), []);
});

test('after a reassignment, and on a closed case, it is still booked, and its agent keeps the receipt', async () => {
  const { agent, task } = await newAgent();
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: manager.id });
  await setCaseStatus(task, 'closed');
  const { id } = await pay(agent, task, { amount: '2000' });
  assert.equal((await linesOf(task))[0].agentId, agent.id);
  const kept = await agent.ok.get(`/payments/${id}`);
  assert.deepEqual(
    [kept.amount, kept.caseReference, kept.caseId, kept.debtorName],
    ['2000.00', task.caseReference, null, null],
  );
  assertRefused(await office.as('agent2').get(`/payments/${id}`), 404, 'not_found');
});

test('the amount on a timeline is for its agent and for those who see finances', async () => {
  const { agent, task } = await newAgent();
  await pay(agent, task);
  const shownTo = async (reader) =>
    (await reader.ok.get(`/tasks/${task.id}`)).events.at(-1).visit.payment?.amount;
  assert.deepEqual(await Promise.all([agent, manager, admin].map(shownTo)), [
    '50.00',
    '50.00',
    undefined,
  ]);
});

test('without the right to collect, the visit is kept and the payment is held, until filing books it once', async () => {
  const { agent, task } = await newAgent(['case.view_parties']);
  const payment = await pay(agent, task);
  assert.deepEqual([payment.status, await linesOf(task)], ['held', []]);
  assert.equal((await holdingOf(agent)).cash, '50.00');

  const record = await heldOf(agent);
  assert.deepEqual([record.cause, record.entries[0].payment.amount], ['may_not_collect', '50.00']);
  const [hidden] = (await heldOf(agent, admin)).entries;
  assert.deepEqual([hidden.payment, hidden.restricted], [null, true]);
  assertRefused(await file(record, task, admin), 422, 'holds_a_payment');

  const filings = await Promise.all([file(record, task), file(record, task)]);
  assert.deepEqual(filings.map(({ status }) => status).sort(), [200, 409]);
  assert.deepEqual(
    (await linesOf(task)).map(({ amount, agentId }) => [amount, agentId]),
    [['50.00', agent.id]],
  );
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).progress.attempts, 1);
  assert.equal(await statusOf(payment), 'booked');
});

test('on an archived case it is held until the case is reopened', async () => {
  const { agent, task } = await newAgent();
  await setCaseStatus(task, 'closed');
  await setCaseStatus(task, 'archived');
  await pay(agent, task);
  const record = await heldOf(agent);
  assert.equal(record.cause, 'case_archived');
  assertRefused(await file(record, task), 422, 'case_archived');
  await setCaseStatus(task, 'open');
  assert.equal((await file(record, task)).status, 200);
  assert.equal((await linesOf(task)).length, 1);
});

test('a receipt number that comes twice is held, and dismissing it voids that receipt', async () => {
  const { agent, task } = await newAgent();
  await pay(agent, task, { receiptNumber: 'paper book' });
  const repeat = await pay(agent, task, { receiptNumber: 'paper book' });
  const { id, cause } = await heldOf(agent);
  assert.equal(cause, 'receipt_repeated');
  await manager.ok.post(`/held-records/${id}/dismiss`, { entryCount: 1, reason: 'Sent twice.' });
  assert.deepEqual([await statusOf(repeat), (await linesOf(task)).length], ['void', 1]);
  assert.equal((await holdingOf(agent)).cash, '50.00');
});

test('a leaver’s payment shows as cash with her at once, and is booked when her visit is filed', async () => {
  const { agent, task } = await newAgent();
  const [arrived, key] = [paidVisit({ amount: '10' }), randomUUID()];
  await agent.ok.post(`/tasks/${task.id}/visits`, arrived, { key });
  await admin.ok.patch(`/users/${agent.id}`, { active: false });
  assert.deepEqual(await handIn(agent, task, arrived, key), { held: false });
  const [waiting, waitingKey] = [paidVisit({ amount: '70' }), randomUUID()];
  await handIn(agent, task, waiting, waitingKey);
  await handIn(agent, task, waiting, waitingKey);
  const cashWithHer = async () =>
    (await accountant.ok.get('/finance/cash')).byAgent.find((row) => row.agent.id === agent.id)
      .cash;
  assert.equal(await cashWithHer(), '80.00');

  await file(await heldOf(agent), task);
  assert.deepEqual((await linesOf(task)).map(({ amount }) => amount).sort(), ['10.00', '70.00']);
  const { events } = await manager.ok.get(`/tasks/${task.id}`);
  assert.equal(events.at(-1).visit.payment.receiptNumber, waiting.payment.receiptNumber);
  assert.equal(await cashWithHer(), '80.00');
});

test('an amount in a leaver’s draft is shown to the manager, and never booked', async () => {
  const { agent, task } = await newAgent();
  const { id: taskId, caseReference, type: taskType } = task;
  const body = { ...paidVisit(), amountTyped: '40,5' };
  const draft = { key: randomUUID(), taskId, caseReference, taskType, kind: 'draft', body };
  await admin.ok.patch(`/users/${agent.id}`, { active: false });
  await agent.ok.post('/hand-in/entries', draft);
  const record = await heldOf(agent);
  assert.equal(record.entries[0].amountTyped, '40,5');
  assert.equal((await heldOf(agent, admin)).entries[0].amountTyped, null);
  assert.equal((await file(record, task)).status, 200);
  assert.deepEqual(await linesOf(task), []);
});

test('a hand-over takes exactly the payments that were counted, once, and needs someone else', async () => {
  const { agent, task } = await newAgent();
  const counted = [await pay(agent, task), await pay(agent, task, { method: 'cheque' })];
  const card = await pay(agent, task, { method: 'card' });
  const later = await pay(agent, task, { amount: '0.01' });
  assertRefused(await handOver(counted, agent), 403, 'forbidden');
  assertRefused(await handOver([...counted, card]), 409, 'conflict');

  const key = randomUUID();
  assert.deepEqual((await handOver(counted, accountant, { key })).body, { count: 2 });
  assert.deepEqual((await handOver(counted, accountant, { key })).body, { count: 2 });
  assertRefused(await handOver([...counted, later], manager), 409, 'conflict');
  assert.deepEqual(await holdingOf(agent), { cash: '0.01', cheque: '0.00', count: 1 });
  const auditor = await office.addPerson('auditor', ['admin.roles', 'finance.view']);
  const [logged] = (await auditor.ok.get('/audit?topic=finance')).items;
  assert.deepEqual(
    [logged.action, logged.subject.id, logged.details],
    ['finance.handed_over', agent.id, { payments: 2 }],
  );

  const own = await pay(manager, task);
  assertRefused(await handOver([own], manager), 422, 'own_hand_over');
  const atOnce = await Promise.all([handOver([later]), handOver([later], manager)]);
  assert.deepEqual(atOnce.map(({ status }) => status).sort(), [200, 409]);
});

test('reversing its line makes a receipt void, which leaves no gap and no cash to hand over', async () => {
  const { agent, task } = await newAgent();
  const mistake = await pay(agent, task, { receiptNumber: 'A-0001', amount: '500' });
  await reverse((await linesOf(task))[0]);
  await pay(agent, task, { receiptNumber: 'A-0002' });
  assert.equal(await statusOf(mistake), 'void');
  assert.deepEqual([(await holdingOf(agent)).cash, await gapsOf(agent)], ['50.00', []]);
  assertRefused(await handOver([mistake]), 409, 'conflict');
});

test('numbers that never arrived are shown as gaps, until they do', async () => {
  const { agent, task } = await newAgent();
  for (const receiptNumber of ['B-0002', 'B-0006', 'C-0001', 'D-999999999']) {
    await pay(agent, task, { receiptNumber });
  }
  await pay(agent, task, { receiptNumber: 'B-0001' });
  assert.deepEqual((await gapsOf(agent)).sort(), [
    ['B-0003', 'B-0005'],
    ['D-0001', 'D-999999998'],
  ]);
});

test('deleting an agent’s data leaves her receipts and her cash, under no name', async () => {
  const { agent, task } = await newAgent();
  const payment = await pay(agent, task);
  const { id } = await agent.ok.post('/deletion-requests');
  await admin.ok.patch(`/deletion-requests/${id}`, { status: 'done' });
  const kept = await accountant.ok.get(`/payments/${payment.id}`);
  assert.deepEqual(kept.agent, (await linesOf(task))[0].agent);
  assert.equal(kept.agent.fullName, null);
  assert.equal((await handOver([payment])).status, 200);
});

test('a payment from a closed day is booked on the first open one, and its receipt keeps the true time', async () => {
  const { agent, task } = await newAgent();
  const capturedAt = '2027-03-10T23:30:00.000Z';
  office.clock.set('2027-03-15T09:00:00Z');
  await pay(agent, task, { amount: '1' }, { capturedAt });
  await accountant.ok.post('/finance/close', { through: '2027-03-12' });
  const { id } = await pay(agent, task, { amount: '2' }, { capturedAt });
  assert.deepEqual(
    (await linesOf(task)).map(({ amount, date }) => [amount, date]),
    [
      ['2.00', '2027-03-13'],
      ['1.00', '2027-03-11'],
    ],
  );
  assert.equal((await agent.ok.get(`/payments/${id}`)).at, capturedAt);
});

test('a payment from a phone whose clock had jumped back is booked on the day of its arrival, held or not', async () => {
  office.clock.set('2027-03-20T09:00:00Z');
  await accountant.ok.post('/finance/reopen', { reason: 'No closed day may stop the date.' });
  const jumped = { capturedAt: '2001-01-01T00:05:00Z', clockOffsetMs: 0 };
  const [booked, held] = [await newAgent(), await newAgent(['case.view_parties'])];
  office.clock.set('2027-03-21T09:00:00Z');
  for (const { agent, task } of [booked, held]) await pay(agent, task, {}, jumped);
  office.clock.set('2027-03-22T09:00:00Z');
  await file(await heldOf(held.agent), held.task);
  const lines = [...(await linesOf(booked.task)), ...(await linesOf(held.task))];
  assert.deepEqual(
    lines.map(({ date }) => date),
    ['2027-03-21', '2027-03-21'],
  );
});

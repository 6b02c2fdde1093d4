import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import keyBy from 'lodash/keyBy.js';
import without from 'lodash/without.js';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { pay } from '../support/payments.js';

const office = await openOffice();
after(() => office.close());
const [agent, manager, accountant] = ['agent', 'manager', 'accountant'].map((name) =>
  office.as(name),
);

const linesOf = async ({ caseId }) =>
  (await manager.ok.get(`/finance/lines?caseId=${caseId}`)).items;
const holdingOf = async (holder) => (await holder.ok.get('/payments')).holding;
const reverse = ({ id }, by = accountant) =>
  by.post(`/finance/lines/${id}/reversal`, { reason: 'Typed wrongly.' });

test('nobody reverses cash or a cheque that she still holds, but may once it is handed over', async () => {
  const task = await office.newTask();
  const cash = await pay(manager, task);
  for (const method of ['cheque', 'card']) await pay(manager, task, { method });
  const lines = keyBy(await linesOf(task), 'method');
  for (const line of [lines.cash, lines.cheque]) {
    assertRefused(await reverse(line, manager), 422, 'own_payment');
  }
  assert.deepEqual(await holdingOf(manager), { cash: '50.00', cheque: '50.00', count: 2 });
  assert.equal((await linesOf(task)).length, 3);

  await accountant.ok.post('/finance/hand-overs', { paymentIds: [cash.id] });
  for (const line of [lines.cash, lines.card])
    assert.equal((await reverse(line, manager)).status, 200);
  await reverse(lines.cheque);
  assert.equal((await holdingOf(manager)).count, 0);
});

test('nobody dismisses a held record whose cash she still holds', async () => {
  const rights = without(DEFAULT_ROLES.manager.permissions, 'finance.collect');
  const keeper = await office.addPerson('keeper', rights);
  const payment = await pay(keeper, await office.newTask({ assignee: 'keeper' }));
  const [{ id }] = (await manager.ok.get('/held-records')).items;
  const dismiss = (by) =>
    by.post(`/held-records/${id}/dismiss`, { reason: 'Never paid.', entryCount: 1 });
  assertRefused(await dismiss(keeper), 422, 'own_payment');
  const status = async () => (await accountant.ok.get(`/payments/${payment.id}`)).status;
  assert.equal(await status(), 'held');
  await dismiss(manager);
  assert.equal(await status(), 'void');
});

test('500 typed for 50 is put right by a reversal and a typed collection, and nothing is left to hand over', async () => {
  const task = await office.newTask();
  await pay(agent, task, { amount: '500' });
  const [{ caseId, date, ...mistake }] = await linesOf(task);
  await reverse(mistake);
  const counted = { kind: 'collection', amount: '50', method: 'cash', agentId: agent.id };
  const line = await accountant.ok.post('/finance/lines', { caseId, date, ...counted });
  assert.deepEqual([mistake.withAgent, line.withAgent], [true, false]);
  assert.equal((await accountant.ok.get(`/cases/${caseId}/balance`)).collected, '50.00');
  assert.equal((await holdingOf(agent)).count, 0);
});

import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { PAYMENT_METHODS } from '../../domain/finance/finance-schemas.js';
import { DAY } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { assertReads, auditedDocuments, documentAt } from '../support/documents.js';
import { openOffice } from '../support/office.js';
import { pay } from '../support/payments.js';

let office, agent, accountant, task;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-30T08:05:00Z' });
  agent = office.as('agent');
  accountant = office.as('accountant');
  task = await office.newTask({ caseId: (await office.newCase({ reference: '2027/0042' })).id });
});
afterEach(() => office.close());

const receiptOf = ({ id }, reader = agent, language = 'en') =>
  documentAt(reader, `/payments/${id}/receipt?language=${language}`);

test('an agent has the receipt that she issued, and a colleague has not', async () => {
  const payment = await pay(agent, task, { amount: '1250.50', receiptNumber: 'K7-0012' });
  const receipt = await receiptOf(payment);
  assertReads(
    receipt.text,
    'Val-Exemple Bailiffs Receipt No. K7-0012',
    'The sum of €1,250.50 was received on file 2027/0042, towards the debt of Hélène Lefèvre to Banque Exemple.',
    'Date Tuesday 30 March 2027 at 10:05 Paid by Cash',
    'Amina Démo Bailiffe Signature',
    'not a legal act',
    'Private product.',
  );
  assert.doesNotMatch(receipt.text, /void|books|Subject to/i);
  assert.deepEqual([receipt.standard, receipt.name], ['PDF/A-2B', 'receipt_K7-0012.pdf']);
  assert.equal((await receiptOf(payment, accountant)).text, receipt.text);
  assertRefused(await office.as('agent2').get(`/payments/${payment.id}/receipt`), 404, 'not_found');
  assert.deepEqual(
    (await auditedDocuments(office.as('admin'))).map(({ action, by }) => [action, by]),
    [agent, accountant].map(({ id }) => ['document.receipt', id]),
  );
});

test('she keeps it when her task goes, without the names that she may no longer read', async () => {
  const payment = await pay(agent, task, { method: 'cheque' });
  const assigneeId = office.as('agent2').id;
  await office.as('manager').ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId });
  const { text } = await receiptOf(payment, agent, 'fr');
  assertReads(text, 'La somme de 50,00 € a été reçue au titre du dossier 2027/0042.', 'Chèque');
  assertReads(text, 'Sous réserve d’encaissement.');
  assert.doesNotMatch(text, /Lefèvre|Banque/);
});

test('a payment that reached closed books keeps its true time, and says when it was booked', async () => {
  office.clock.advance(3 * DAY);
  await accountant.ok.post('/finance/close', { through: '2027-03-31' });
  const payment = await pay(agent, task, {}, { capturedAt: '2027-03-31T15:30:00Z' });
  assertReads(
    (await receiptOf(payment)).text,
    'Date Wednesday 31 March 2027 at 17:30',
    'The payment was entered in the books on 1 April 2027.',
  );
});

test('a reversed payment’s receipt is void, and no longer says that the sum was received', async () => {
  const payment = await pay(agent, task);
  office.clock.advance(DAY);
  const { lineId } = await office.db.selectFrom('payments').select('lineId').executeTakeFirst();
  await accountant.ok.post(`/finance/lines/${lineId}/reversal`, { reason: 'SECRET reason' });
  const { text } = await receiptOf(payment);
  assertReads(text, 'This receipt is void: the payment was reversed on 31 March 2027.');
  assert.doesNotMatch(text, /was received|SECRET/);
});

test('a payment that is held for a manager says that it is not in the books', async () => {
  const permissions = ['case.view_parties'];
  await office
    .as('admin')
    .ok.patch(`/roles/${office.councils.first.roleIds.agent}`, { permissions });
  const { text } = await receiptOf(await pay(agent, task));
  assertReads(text, '€50.00 was received', 'has not yet entered this payment in the books');
});

test('only a cheque or a transfer is subject to clearing, as on the receipt shared at the door', async () => {
  const reserved = [];
  for (const method of PAYMENT_METHODS) {
    const { text } = await receiptOf(await pay(agent, task, { method }));
    if (text.includes('Subject to')) reserved.push(method);
  }
  assert.deepEqual(reserved, ['cheque', 'transfer']);
});

test('a receipt names the creditor whose statement has its money, after the case has passed to another', async () => {
  const closed = await pay(agent, task);
  office.clock.advance(DAY);
  const open = await pay(agent, task);
  await accountant.ok.post('/finance/close', { through: '2027-03-30' });
  const manager = office.as('manager').ok;
  const { version } = await manager.get(`/cases/${task.caseId}`);
  await manager.patch(`/cases/${task.caseId}`, { version, creditorName: 'Rachat Fictif' });
  assertReads((await receiptOf(closed)).text, 'to Banque Exemple.');
  assertReads((await receiptOf(open)).text, 'to Rachat Fictif.');
});

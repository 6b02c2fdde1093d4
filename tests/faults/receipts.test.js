import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Mutex } from 'async-mutex';
import { SENT_AREA } from '../../src/data/outbox/sent-work.js';
import { removeUnder } from '../../src/data/storage.js';
import { openOffice } from '../support/office.js';
import { phoneOf } from '../support/phone.js';
import { memoryStorage } from '../support/phone-storage.js';

const office = await openOffice();
after(() => office.close());

const visit = { outcome: 'handed_to_person' };
const counterOf = (receiptNumber) => Number(receiptNumber.split('-')[1]);
const seriesOf = (receiptNumber) => receiptNumber.split('-')[0];

async function take(phone, { id }, more) {
  const tender = { amount: '20.00', method: 'cash' };
  const saved = await phone.record.recordVisit({ task: phone.view(id), visit, tender, ...more });
  return saved.receiptNumber;
}

const collections = async ({ caseId }) =>
  (await office.as('accountant').ok.get(`/finance/lines?caseId=${caseId}`)).items;

test('a series runs on through sending, restarts and a sign-out, and is one person’s on one device', async () => {
  const task = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  const numbers = [await take(phone, task)];
  await phone.restart();
  numbers.push(await take(phone, task));
  await phone.sendFieldWork();
  await removeUnder(phone.storage, SENT_AREA);
  await phone.restart('manager');
  await phone.fetchAhead();
  const colleagues = await take(phone, task);
  await phone.restart();
  numbers.push(await take(phone, task));

  assert.match(numbers[0], /^[2-9A-Z]{6}-0001$/);
  assert.deepEqual(numbers.map(counterOf), [1, 2, 3]);
  const reinstalled = await take(await phoneOf(office, 'agent'), task);
  assert.deepEqual([colleagues, reinstalled].map(counterOf), [1, 1]);
  assert.equal(new Set([...numbers, colleagues, reinstalled].map(seriesOf)).size, 3);
});

test('a kill after any write leaves neither a gap nor a number given twice', async () => {
  const task = await office.newTask();
  for (let writes = 0, isSpared = false; !isSpared; writes += 1) {
    const disk = memoryStorage();
    let writesLeft = Infinity;
    let kill;
    const killed = new Promise((resolve) => (kill = resolve));
    const mortal = (method) => async (rows) => {
      if (writesLeft-- > 0) return disk[method](rows);
      kill(false);
      await new Promise(() => {});
    };
    const storage = { ...disk, multiSet: mortal('multiSet'), multiRemove: mortal('multiRemove') };
    const first = await phoneOf(office, 'agent', { storage });
    const series = seriesOf(await take(first, task));
    await first.sendFieldWork();
    writesLeft = writes;
    const work = take(first, task).then(first.sendFieldWork);
    isSpared = await Promise.race([killed, work.then(() => true)]);

    const second = await phoneOf(office, 'agent', { storage: disk });
    await second.sendFieldWork();
    await removeUnder(disk, SENT_AREA);
    await take(second, task);
    await second.sendFieldWork();
    const arrived = (await collections(task))
      .map(({ payment }) => payment.receiptNumber)
      .filter((number) => seriesOf(number) === series);
    assert.deepEqual(arrived.map(counterOf).sort(), writes === 0 ? [1, 2] : [1, 2, 3]);
  }
});

test('two tabs share one series, even when both save at once', async () => {
  const task = await office.newTask();
  const lock = new Mutex();
  const browser = { storage: memoryStorage(), exclusively: (work) => lock.runExclusive(work) };
  const tabs = [await phoneOf(office, 'agent', browser), await phoneOf(office, 'agent', browser)];
  const numbers = await Promise.all([...tabs, ...tabs].map((tab) => take(tab, task)));
  assert.deepEqual(numbers.map(counterOf).sort(), [1, 2, 3, 4]);
  await tabs[1].sendFieldWork();
  await tabs[0].sendFieldWork();
  assert.equal(await take(tabs[0], task), `${seriesOf(numbers[0])}-0005`);
});

test('a full device spends no number on a payment that it could not save, and repeats none', async () => {
  const task = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  const shown = phone.view(task.id);
  const first = await take(phone, task);
  await phone.sendFieldWork();
  phone.storage.isFull = true;
  await assert.rejects(take(phone, task, { task: shown }), { kind: 'storage_full' });
  phone.storage.isFull = false;
  assert.equal(await take(phone, task, { task: shown }), `${seriesOf(first)}-0002`);

  phone.storage.isFull = true;
  await phone.sendFieldWork();
  phone.storage.isFull = false;
  assert.notEqual(seriesOf(await take(phone, task, { task: shown })), seriesOf(first));
});

test('one save for several tasks at a door takes the payment once, and each task of its case counts it', async () => {
  const task = await office.newTask();
  const [sibling, neighbour] = [
    await office.newTask({ caseId: task.caseId }),
    await office.newTask(),
  ];
  const phone = await phoneOf(office, 'agent');
  await take(phone, task, { others: [sibling, neighbour].map(({ id }) => phone.view(id)) });
  const balances = () => [task, sibling, neighbour].map(({ id }) => phone.view(id).balance);
  assert.deepEqual(balances(), ['1230.50', '1230.50', '1250.50']);

  await phone.sendFieldWork();
  assert.deepEqual(balances(), ['1230.50', '1230.50', '1250.50']);
  assert.deepEqual([(await collections(task)).length, await collections(neighbour)], [1, []]);
});

test('a payment whose reply was lost is not taken off what is left to pay twice', async () => {
  const task = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  await take(phone, task);
  phone.intercept = (_request, pass) => pass().then(() => ({ status: 502, headers: {}, data: '' }));
  await assert.rejects(phone.sendFieldWork());
  phone.intercept = (_request, pass) => pass();
  await phone.fetchAhead();
  assert.deepEqual([phone.outbox.entries().length, phone.view(task.id).balance], [1, '1230.50']);
});

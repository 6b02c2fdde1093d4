import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { describeError, onErrorReported } from '../../src/device/report-error.js';
import { ApiFailure } from '../../src/data/http/failure.js';
import { retrying } from '../../src/data/http/retrying.js';
import { openOffice } from '../support/office.js';
import { phoneOf } from '../support/phone.js';
import { picture } from '../support/uploads.js';

const office = await openOffice({ startAt: '2027-03-05T09:00:00Z' });
after(() => office.close());

const onServer = (id) => office.as('manager').ok.get(`/tasks/${id}`);
const kindsOn = async (id) => (await onServer(id)).events.map(({ kind }) => kind).slice(1);
const waitingOn = (phone) => phone.outbox.entries().map(({ kind, refusal }) => refusal ?? kind);

function listen(t) {
  const reports = [];
  t.after(onErrorReported((report) => reports.push(report)));
  return reports;
}

/** A mistake in the app's code, which only some requests meet. */
function stumbleOn(phone, isMet) {
  phone.intercept = (request, pass) => (isMet(request) ? request.missing.field : pass());
}

test('a TypeError on one change is reported, holds up only what rests on it, and loses nothing', async (t) => {
  const [first, second] = [await office.newTask(), await office.newTask()];
  const phone = await phoneOf(office, 'agent');
  const tap = (action, { id }, input) => phone.record[action]({ task: phone.view(id), ...input });
  await tap('changeStatus', first, { status: 'in_progress' });
  await tap('changeStatus', first, { status: 'done' });
  await tap('addNote', first, { note: 'Third floor, left.' });
  await tap('changeStatus', second, { status: 'in_progress' });

  const reports = listen(t);
  stumbleOn(phone, ({ url, data }) => url.endsWith(first.id) && data.includes('in_progress'));
  await assert.rejects(phone.sendFieldWork(), TypeError);
  assert.deepEqual(
    reports.map(({ place, type }) => [place, type]),
    [['outbox.entry', 'TypeError']],
  );
  assert.deepEqual(await kindsOn(first.id), ['note']);
  assert.equal((await onServer(second.id)).status, 'in_progress');

  await phone.restart();
  assert.deepEqual(waitingOn(phone), ['status', 'status']);
  stumbleOn(phone, () => false);
  await phone.sendFieldWork();
  assert.deepEqual([(await onServer(first.id)).status, waitingOn(phone)], ['done', []]);
});

test('the photo of a visit that the app fails on waits for it, and another visit’s goes', async () => {
  const tasks = [];
  while (tasks.length < 2)
    tasks.push(await office.advance(await office.newTask(), ['in_progress']));
  const phone = await phoneOf(office, 'agent');
  for (const { id } of tasks) {
    phone.files.set(id, await picture().jpeg().toBuffer());
    const photos = [{ id, name: 'door.jpg', mimeType: 'image/jpeg' }];
    await phone.record.recordVisit({
      task: phone.view(id),
      visit: { outcome: 'nobody_there' },
      photos,
    });
  }
  stumbleOn(phone, ({ url }) => url === `/tasks/${tasks[0].id}/visits`);
  await assert.rejects(phone.sendFieldWork(), TypeError);
  await phone.sendPhotos();
  assert.deepEqual(waitingOn(phone), ['visit', 'photo']);

  stumbleOn(phone, () => false);
  await phone.sendFieldWork();
  await phone.sendPhotos();
  assert.deepEqual(waitingOn(phone), []);
  for (const { id } of tasks)
    assert.equal((await onServer(id)).events.at(-1).visit.photosToCome, 0);
});

const failing = (status, code) => ({ status, headers: {}, data: JSON.stringify({ code }) });

/** On each of two tasks: a visit with a payment and a photo, then a note. */
async function paidAtTwoDoors() {
  const name = `agent-${randomUUID().slice(0, 8)}`;
  const agent = await office.addPerson(name, DEFAULT_ROLES.agent.permissions);
  const tasks = [];
  while (tasks.length < 2) {
    tasks.push(
      await office.advance(await office.newTask({ assignee: name }), ['in_progress'], name),
    );
  }
  const phone = await phoneOf(office, name);
  async function pay({ id }, photos) {
    const [visit, tender] = [{ outcome: 'refused' }, { amount: '10.00', method: 'cash' }];
    const paid = await phone.record.recordVisit({ task: phone.view(id), visit, tender, photos });
    return paid.receiptNumber;
  }
  for (const task of tasks) {
    phone.files.set(task.id, await picture().jpeg().toBuffer());
    await pay(task, [{ id: task.id, name: 'door.jpg', mimeType: 'image/jpeg' }]);
    await phone.record.addNote({ task: phone.view(task.id), note: 'Third floor, left.' });
  }
  return { agent, phone, tasks, pay };
}

test('a 500 for one entry holds up its own task, in order, while other work and payments go', async () => {
  const { agent, phone, tasks, pay } = await paidAtTwoDoors();
  const [stuck, other] = tasks;
  phone.intercept = async ({ url }, pass) =>
    url === `/tasks/${stuck.id}/visits` ? failing(500, 'server_error') : pass();
  await assert.rejects(phone.sendFieldWork(), { code: 'server_error' });
  await phone.sendPhotos();
  assert.deepEqual(waitingOn(phone), ['visit', 'photo', 'note']);
  assert.deepEqual(await kindsOn(stuck.id), ['status']);
  assert.deepEqual(await kindsOn(other.id), ['status', 'visit', 'note']);

  phone.intercept = (_request, pass) => pass();
  await phone.sendFieldWork();
  await phone.sendPhotos();
  assert.deepEqual(waitingOn(phone), []);
  assert.deepEqual(await kindsOn(stuck.id), ['status', 'visit', 'note']);
  const { items } = await agent.ok.get('/payments');
  const counters = items.map(({ receiptNumber }) => receiptNumber.slice(-4));
  assert.deepEqual(counters, ['0001', '0002'], 'the first receipt arrived last');
  assert.match(await pay(other), /-0003$/);
});

test('a receipt that passed a stuck one on a full device does not have its number given again', async () => {
  const { phone, tasks, pay } = await paidAtTwoDoors();
  const [stuck, other] = tasks;
  phone.intercept = async ({ url }, pass) =>
    url === `/tasks/${stuck.id}/visits` ? failing(500, 'server_error') : pass();
  phone.storage.isFull = true;
  await assert.rejects(phone.sendFieldWork());
  assert.ok((await kindsOn(other.id)).includes('visit'));
  phone.storage.isFull = false;
  assert.match(await pay(other), /-0003$/);
});

test('a server without its database is asked once in a round, not once for each task', async () => {
  const { phone } = await paidAtTwoDoors();
  let calls = 0;
  phone.intercept = async () => ((calls += 1), failing(503, 'unavailable'));
  await assert.rejects(phone.sendFieldWork(), { code: 'unavailable' });
  assert.equal(calls, 1);
});

test('a job that is retried reports its failure, unless the server is merely out of reach', async (t) => {
  const reports = listen(t);
  for (const failure of [new ApiFailure('offline'), new RangeError('no')]) {
    const job = retrying(() => Promise.reject(failure));
    await job.run();
    job.stop();
  }
  assert.deepEqual(
    reports.map(({ type }) => type),
    ['RangeError'],
  );
});

test('a report keeps nothing of a message, a URL, a body or a thrown text', () => {
  const secret = 'Témoin';
  const failed = Object.assign(new TypeError(`GET /cases?q=${secret}\n    at ${secret}s (x:1:2)`), {
    code: `Bearer ${secret}`,
    config: { url: `/cases?q=${secret}`, headers: { Authorization: secret } },
  });
  const thrown = [
    failed,
    new Error(`moin@${secret}:3:4`),
    new ApiFailure('refused', { code: 'reference_taken', message: secret, params: { secret } }),
    { name: 'Temoin', message: 7, stack: `at https://office.example/sign-in?code=${secret}:5:6` },
    secret,
    null,
  ];
  assert.doesNotMatch(JSON.stringify(thrown.map((each) => describeError('test', each))), /moin/);
  assert.equal(describeError('test', thrown[2]).code, 'reference_taken');
});

test('a report finds the function and its position in the stacks of Hermes, Chromium and Safari', () => {
  const stack = [
    'TypeError: undefined is not a function',
    '    at send (address at index.android.bundle:1:20480)',
    '    at async Object.run (https://office.example/_expo/index-ab12.js:731:55)',
    '    at https://office.example/_expo/index-ab12.js:12:3',
    'lane@https://office.example/_expo/index-ab12.js:90:7',
  ].join('\n');
  assert.deepEqual(describeError('test', { stack }).frames, [
    'send 1:20480',
    'Object.run 731:55',
    '? 12:3',
    'lane 90:7',
  ]);
});

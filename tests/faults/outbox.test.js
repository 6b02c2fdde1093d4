import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../domain/time.js';
import { endSignIns } from '../../server/auth/sessions.js';
import { transact } from '../../server/db/transact.js';
import { openOffice } from '../support/office.js';
import { networkError, phoneOf } from '../support/phone.js';
import { metresFromDoor } from '../support/records.js';

const office = await openOffice({ startAt: '2027-03-05T09:00:00Z' });
after(() => office.close());

const AT_THE_DOOR = { ...metresFromDoor(30), accuracyM: 15 };
const VISIT = { outcome: 'handed_to_person', note: 'Signed on the doorstep.' };

const onServer = (id) => office.as('manager').ok.get(`/tasks/${id}`);
const fieldEvents = async (id) => (await onServer(id)).events.filter((e) => e.kind !== 'assigned');
const reassign = ({ id, version }, name) =>
  office.as('manager').ok.patch(`/tasks/${id}`, { version, assigneeId: office.people[name].id });

/** An agent's phone that has the task and then loses its signal. */
async function offlineWith({ id }) {
  const phone = await phoneOf(office, 'agent');
  phone.hasSignal = false;
  const tap = (action, input) => phone.record[action]({ task: phone.view(id), ...input });
  async function reconnect() {
    phone.hasSignal = true;
    await phone.sendFieldWork();
  }
  return { id, phone, tap, reconnect };
}

test('start, check-in, note and Done, queued offline from version 4, all apply in order', async () => {
  let task = await office.newTask({ assignee: 'agent2', requiresLocation: true });
  for (const name of ['agent', 'agent2', 'agent']) task = await reassign(task, name);
  assert.equal(task.version, 4);
  const { id, phone, tap, reconnect } = await offlineWith(task);

  await tap('changeStatus', { status: 'in_progress' });
  await tap('checkIn', { fix: AT_THE_DOOR });
  await phone.restart();
  await tap('addNote', { note: 'Third floor, left.' });
  await tap('changeStatus', { status: 'done' });
  assert.deepEqual([phone.view(id).status, phone.view(id).unsent], ['done', true]);
  assert.equal((await onServer(id)).status, 'assigned');

  await reconnect();
  const kinds = (await fieldEvents(id)).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['status', 'check_in', 'note', 'status']);
  assert.deepEqual([phone.view(id).status, phone.view(id).version], ['done', 6]);
  assert.deepEqual(phone.outbox.entries(), []);
});

test('a visit and Done on Friday are accepted on Monday, with Friday as their time', async () => {
  const task = await office.newTask({ requiresLocation: true });
  const { id, tap, reconnect } = await offlineWith(await office.advance(task, ['in_progress']));
  const friday = new Date(office.clock.now()).toISOString();
  await tap('checkIn', { fix: AT_THE_DOOR });
  await tap('recordVisit', { visit: VISIT, nextStatus: 'done' });

  office.clock.advance(3 * DAY);
  await reconnect();
  const [, checkIn, visit, done] = await fieldEvents(id);
  assert.equal(visit.visit.checkId, checkIn.id);
  assert.deepEqual([done.toStatus, done.at, done.timeUnconfirmed], ['done', friday, false]);
});

test('Done tapped 25 hours after the check-in is refused, and its visit is not half saved', async () => {
  const task = await office.newTask({ requiresLocation: true });
  const { phone, tap } = await offlineWith(await office.advance(task, ['in_progress']));
  await tap('checkIn', { fix: AT_THE_DOOR });
  office.clock.advance(25 * HOUR);

  const refusal = { code: 'check_in_required' };
  await assert.rejects(tap('changeStatus', { status: 'done' }), refusal);
  await assert.rejects(tap('recordVisit', { visit: VISIT, nextStatus: 'done' }), refusal);
  assert.equal(phone.outbox.entries().length, 1);
});

test('when the reply is lost after the commit, the change shows once and is stored once', async () => {
  const { id, phone, tap, reconnect } = await offlineWith(await office.newTask());
  await tap('addNote', { note: 'Intercom is broken.' });
  phone.intercept = (request, pass) =>
    request.method === 'get' ? pass() : pass().then(() => Promise.reject(networkError()));
  await assert.rejects(reconnect(), { kind: 'offline' });
  await phone.fetchAhead();
  assert.equal(phone.view(id).events.filter(({ note }) => note).length, 1);

  phone.intercept = (_request, pass) => pass();
  await reconnect();
  assert.equal((await fieldEvents(id)).length, 1);
  assert.deepEqual(phone.outbox.entries(), []);
});

test('visited at 10:00, reassigned at 11:00, sent at 12:00: the visit is kept, Done is not applied', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const other = await office.newTask();
  const { id, phone, tap, reconnect } = await offlineWith(task);
  await tap('recordVisit', { visit: VISIT, nextStatus: 'done' });
  await phone.record.changeStatus({ task: phone.view(other.id), status: 'in_progress' });
  office.clock.advance(HOUR);
  await reassign(task, 'agent2');
  office.clock.advance(HOUR);
  await reconnect();

  const [, visit, refused] = await fieldEvents(id);
  assert.equal(visit.note, VISIT.note);
  assert.deepEqual([refused.kind, refused.toStatus], ['not_applied', 'done']);
  assert.equal((await onServer(other.id)).status, 'in_progress');
  await phone.restart();
  assert.deepEqual(
    phone.outbox.entries().map(({ refusal }) => refusal.message),
    ['Changed by someone else.'],
  );
  assert.equal(phone.view(id), undefined);
});

test('six changes outlive an expired sign-in, unseen and unsent by the next person', async () => {
  const { id, phone, tap, reconnect } = await offlineWith(await office.newTask());
  for (const floor of [1, 2, 3, 4, 5, 6]) await tap('addNote', { note: `Tried floor ${floor}.` });
  await transact(office.context, ({ db }) => endSignIns(db, office.people.agent.id));
  await assert.rejects(reconnect(), { kind: 'unauthorized' });

  await phone.restart('manager');
  assert.deepEqual(phone.outbox.entries(), []);
  await reconnect();
  assert.deepEqual(await fieldEvents(id), []);

  await office.signIn('agent');
  await phone.restart('agent');
  await reconnect();
  const authors = (await fieldEvents(id)).map(({ userId }) => userId);
  assert.deepEqual(authors, Array(6).fill(office.people.agent.id));
});

test('on a phone whose clock is two days slow, times are corrected and marked', async () => {
  const { id, phone, tap, reconnect } = await offlineWith(await office.newTask());
  phone.clockError = -2 * DAY;
  const trueTime = new Date(office.clock.now()).toISOString();
  await tap('addNote', { note: 'Nobody answers.' });
  office.clock.advance(HOUR);
  await reconnect();

  const [note] = await fieldEvents(id);
  assert.deepEqual([note.at, note.timeUnconfirmed], [trueTime, true]);
});

const html = { 'content-type': 'text/html' };
for (const [obstacle, reply] of [
  ["a hotel's sign-in page", { status: 200, headers: html, data: '<p>Welcome</p>' }],
  ["a proxy's 404", { status: 404, headers: html, data: '<p>No such site</p>' }],
  ['a 429', { status: 429, headers: {}, data: '{"code":"too_many_requests"}' }],
  ['a 500', { status: 500, headers: {}, data: '{"code":"server_error"}' }],
]) {
  test(`${obstacle} is taken neither for a receipt nor for a refusal`, async () => {
    const { id, phone, tap, reconnect } = await offlineWith(await office.newTask());
    await tap('changeStatus', { status: 'in_progress' });
    phone.intercept = async () => ({ ...reply });
    await assert.rejects(reconnect());

    phone.intercept = (_request, pass) => pass();
    await reconnect();
    assert.equal((await onServer(id)).status, 'in_progress');
  });
}

test('two browser tabs that record and send at once lose nothing and double nothing', async () => {
  const { id } = await office.newTask();
  const first = await phoneOf(office, 'agent');
  const second = await phoneOf(office, 'agent', { storage: first.storage });
  const tabs = [first, second];
  await Promise.all(tabs.map((tab, n) => tab.record.addNote({ task: tab.view(id), note: `${n}` })));
  await Promise.all(tabs.map((tab) => tab.outbox.load()));
  await Promise.all(tabs.map((tab) => tab.sendFieldWork()));
  assert.deepEqual((await fieldEvents(id)).map(({ note }) => note).sort(), ['0', '1']);
});

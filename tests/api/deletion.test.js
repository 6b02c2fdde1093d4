import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dateAt, MINUTE } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { caseBody } from '../support/records.js';
import { placesHolding, storedRows } from '../support/stored-data.js';
import { caseRows, fileForm, HEADINGS, PDF_BYTES, toCsv } from '../support/uploads.js';

const FIX = { lat: 48.692347, lon: 6.184593, accuracyM: 17.3125 };
const today = () => dateAt(Date.now(), 'Europe/Paris');
const period = () => ({ from: today(), to: today() });

async function start(t) {
  const office = await openOffice();
  t.after(office.close);
  return { office, admin: office.as('admin'), manager: office.as('manager') };
}

/** Leaves this person's mark, in the first council, on every kind of record. */
async function workADay(office, name) {
  const person = office.as(name);
  const keyed = (path, body) => person.ok.post(path, body, { key: randomUUID() });
  const roleId = office.councils.first.roleIds.manager;
  await office.as('admin').ok.patch(`/users/${person.id}`, { roleId }, { key: randomUUID() });

  const { id: caseId } = await keyed('/cases', caseBody());
  await office.newTask({ caseId, by: name });
  const task = await office.newTask({ caseId, assignee: name, requiresLocation: true });
  const started = await office.advance(task, ['in_progress'], name);
  await keyed('/location-checks', { taskId: task.id, ...FIX });
  await keyed(`/tasks/${task.id}/visits`, { outcome: 'handed_to_person', note: 'Second floor.' });
  await person.patch(`/tasks/${task.id}`, { version: 1, status: 'done' }, { key: randomUUID() });
  await office.advance(started, ['done'], name);
  await keyed(`/cases/${caseId}/attachments`, fileForm(PDF_BYTES, 'writ.pdf'));
  const fee = { caseId, kind: 'fee', amount: '80.00', date: today(), agentId: person.id };
  await keyed('/finance/lines', fee);
  const sheet = (prefix) => fileForm(toCsv([HEADINGS, ...caseRows(1, prefix)]), 'cases.csv');
  await keyed(`/imports/${(await keyed('/imports', sheet('A'))).id}/commit`, {});
  await keyed('/imports', sheet('B'));
  await keyed('/exports', { scope: 'tasks', ...period() });
  await office.as('manager').ok.post('/exports', { scope: 'finance', ...period() });
  await person.ok.put('/me/device', { pushToken: 'push-token-of-the-leaver' });
  await office.nobody.ok.post('/auth/request', { email: office.people[name].email });
  await office.context.jobs.catchUp();
  return { task, caseId };
}

async function deleteData(office, name, answer) {
  const { id } = await office.as(name).ok.post('/deletion-requests');
  const path = `/deletion-requests/${id}`;
  const done = await office.as('admin').ok.patch(path, { status: 'done', ...answer });
  office.clock.advance(2 * MINUTE);
  await office.context.jobs.catchUp();
  return done;
}

const totalsOf = async (client) => {
  const { byAgent, ...totals } = await client.ok.get(`/finance?${new URLSearchParams(period())}`);
  return { ...totals, billedByAgent: byAgent.map(({ billed }) => billed) };
};

test('after the last membership is deleted, no table or file holds the person, and the records stand', async (t) => {
  const { office, admin, manager } = await start(t);
  const { id, email, fullName } = office.people.agent2;
  await admin.ok.patch('/council', { supportContact: `Write to ${email}` });
  const { task, caseId } = await workADay(office, 'agent2');
  const marks = [email, fullName, 'push-token-of-the-leaver', ...Object.values(FIX).map(String)];
  const before = await placesHolding(office, marks);
  for (const place of ['users', 'memberships', 'councils', 'location_checks', 'devices']) {
    assert.ok(before.includes(place), place);
  }
  assert.ok(before.some((place) => place.includes('exports/')));
  const totals = await totalsOf(manager);
  const { events } = await manager.ok.get(`/tasks/${task.id}`);
  const { history } = await manager.ok.get(`/cases/${caseId}`);

  const request = await deleteData(office, 'agent2');
  assert.deepEqual([request.status, request.user.fullName], ['done', null]);
  assert.deepEqual(await placesHolding(office, marks), []);
  const rows = await storedRows(office);
  for (const table of [
    'sessions',
    'sign_in_codes',
    'receipts',
    'notifications',
    'import_previews',
  ]) {
    assert.ok(!rows[table].some(({ userId }) => userId === id), table);
  }
  assert.equal(rows.memberships.find(({ userId }) => userId === id).gender, null);
  assertRefused(await office.as('agent2').get('/me'), 401, 'signed_out');
  assertRefused(await office.nobody.post('/auth/request', { email }), 404, 'no_account');

  const nameless = (records) =>
    JSON.parse(JSON.stringify(records), (key, value) =>
      value === fullName || ['lat', 'lon', 'accuracyM', 'distanceM'].includes(key) ? null : value,
    );
  assert.deepEqual((await manager.ok.get(`/tasks/${task.id}`)).events, nameless(events));
  assert.ok(history.length > 1);
  assert.deepEqual((await manager.ok.get(`/cases/${caseId}`)).history, nameless(history));
  assert.deepEqual(await totalsOf(manager), totals);
});

test('deleting one of two memberships leaves the other council untouched, and no link to it', async (t) => {
  const { office, manager } = await start(t);
  const elsewhere = office.as('both', 'second');
  const { id: taskId } = await office.newTask({ assignee: 'both', by: 'other' });
  await elsewhere.ok.post('/location-checks', { taskId, ...FIX }, { key: randomUUID() });
  const paths = [`/tasks/${taskId}`, '/notifications', '/me/devices'];
  const view = () => Promise.all(paths.map((path) => elsewhere.ok.get(path)));
  await workADay(office, 'both');
  const [before, totals] = [await view(), await totalsOf(manager)];
  const holding = async () =>
    Object.entries(await storedRows(office)).flatMap(([table, rows]) =>
      rows
        .filter((row) => JSON.stringify(row).includes(elsewhere.id))
        .filter((row) => row.councilId !== elsewhere.councilId && row.taskId !== taskId)
        .map(() => table),
    );
  assert.ok(new Set(await holding()).size > 15);

  await deleteData(office, 'both');
  assertRefused(await office.as('both', 'first').get('/tasks'), 403, 'access_disabled');
  assert.deepEqual(await view(), before);
  assert.deepEqual(await totalsOf(manager), totals);
  assert.deepEqual([...new Set(await holding())].sort(), [
    'audit_log',
    'receipts',
    'sessions',
    'sign_in_codes',
    'users',
  ]);
});

for (const name of ['agent2', 'both']) {
  test(`inviting ${name} again after a deletion brings neither their name nor their work back`, async (t) => {
    const { office, admin, manager } = await start(t);
    const { email, fullName } = office.people[name];
    const task = await office.advance(
      await office.newTask({ assignee: name }),
      ['in_progress'],
      name,
    );
    await deleteData(office, name);

    const roleId = office.councils.first.roleIds.agent;
    const { id } = await admin.ok.post('/users', { email, fullName, gender: 'male', roleId });
    office.people[name].id = id;
    await office.signIn(name);
    assertRefused(await office.as(name).get(`/tasks/${task.id}`), 404, 'not_found');
    assert.deepEqual((await office.as(name).ok.get('/me/deletion-requests')).items, []);
    assert.ok(!JSON.stringify(await manager.ok.get(`/tasks/${task.id}`)).includes(fullName));
    const actions = ({ items }) => items.map((entry) => [entry.action, entry.subject.fullName]);
    assert.deepEqual(actions(await admin.ok.get('/audit')), [
      ['user.created', fullName],
      ['deletion.completed', null],
      ['deletion.requested', null],
    ]);
    assert.equal((await admin.ok.get(`/audit?userId=${id}`)).items.length, 1);
  });
}

test('a check-in that lands just after the deletion loses its position too', async (t) => {
  const { office, admin } = await start(t);
  const task = await office.newTask();
  const check = await office.as('agent').ok.post('/location-checks', { taskId: task.id, ...FIX });
  const { id } = await office.as('agent').ok.post('/deletion-requests');
  const handOverTo = office.people.agent2.id;
  await admin.ok.patch(`/deletion-requests/${id}`, { status: 'done', handOverTo });
  assert.equal((await admin.ok.get(`/tasks/${task.id}`)).assigneeId, handOverTo);

  const { writer } = office.context.database;
  await writer.updateTable('location_checks').set(FIX).where('id', '=', check.id).execute();
  office.clock.advance(2 * MINUTE);
  await office.context.jobs.catchUp();
  assert.deepEqual(await placesHolding(office, [String(FIX.lat)]), []);
});

test('a person has one request waiting, and is told why it was rejected', async (t) => {
  const { office, admin } = await start(t);
  const agent = office.as('agent');
  const asked = await Promise.all([1, 2].map(() => agent.post('/deletion-requests')));
  const [accepted, refused] = asked.toSorted((a, b) => a.status - b.status);
  assertRefused(refused, 422, 'request_pending');
  const path = `/deletion-requests/${accepted.body.id}`;
  assertRefused(await admin.patch(path, { status: 'rejected' }), 422, 'required');
  const foreign = await office.addPerson('foreign', ['admin.users'], { council: 'second' });
  assertRefused(await foreign.patch(path, { status: 'done' }), 404, 'not_found');

  await admin.ok.patch(path, { status: 'rejected', reason: 'You are still employed.' });
  const [mine] = (await agent.ok.get('/me/deletion-requests')).items;
  assert.deepEqual([mine.status, mine.reason], ['rejected', 'You are still employed.']);
  assert.deepEqual((await office.as('agent2').ok.get('/me/deletion-requests')).items, []);
  assertRefused(await admin.patch(path, { status: 'done' }), 422, 'request_answered');
  await agent.ok.post('/deletion-requests');
  assert.equal((await admin.ok.get('/deletion-requests?status=pending')).items.length, 1);
});

test('a request is recorded for someone who has left, and nobody with half the trust answers their own', async (t) => {
  const { office, admin } = await start(t);
  const path = `/users/${office.people.agent.id}`;
  assertRefused(await admin.post(`${path}/deletion-request`), 422, 'user_active');
  await admin.ok.patch(path, { active: false });
  const recorded = await admin.ok.post(`${path}/deletion-request`);

  const clerk = await office.addPerson('personnel', ['admin.users']);
  const own = await clerk.ok.post('/deletion-requests');
  const complete = ({ id }) => clerk.patch(`/deletion-requests/${id}`, { status: 'done' });
  assertRefused(await complete(own), 422, 'own_membership');
  assert.equal((await complete(recorded)).status, 200);
  assertRefused(await admin.get(path), 404, 'not_found');
});

test('the support contact goes only if it names the deleted person in whole words', async (t) => {
  const { office, admin } = await start(t);
  const contacts = {
    'Test duo1day, 03 00 00 00 00': true,
    'Test duo2-Martin': true,
    'Write to aduo3@test.example or duo3@test.example.org': true,
    'Ask DUO4 Test.': false,
    'Help desk (duo5@test.example).': false,
  };
  for (const [index, [supportContact, stays]] of Object.entries(contacts).entries()) {
    const person = await office.addPerson(`duo${index + 1}`, []);
    await admin.ok.patch('/council', { supportContact });
    const { id } = await person.ok.post('/deletion-requests', {});
    await admin.ok.patch(`/deletion-requests/${id}`, { status: 'done' });
    assert.equal((await admin.ok.get('/council')).supportContact, stays ? supportContact : null);
  }
});

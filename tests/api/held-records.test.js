import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { DAY } from '../../domain/time.js';
import { listFileKeys } from '../../server/backup/copy-files.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { DOOR } from '../support/records.js';
import { placesHolding } from '../support/stored-data.js';
import { fileForm, picture } from '../support/uploads.js';

const office = await openOffice();
after(() => office.close());
const manager = office.as('manager');
const admin = office.as('admin');

const PHOTO = await picture().jpeg().toBuffer();
const VISIT = {
  outcome: 'handed_to_other',
  recipientName: 'Paul Exemple',
  recipientCapacity: 'Spouse',
  note: 'Signed.',
};

/** What a phone sends for one task. Each call can be repeated by naming its key. */
function handInFor(client, taskId = randomUUID()) {
  const caseReference = `H-${randomUUID().slice(0, 8)}`;
  const origin = (key) => ({ key, taskId, caseReference, taskType: 'service' });
  return {
    entry: (kind, body, key = randomUUID()) =>
      client.post('/hand-in/entries', { ...origin(key), kind, body }),
    photo: (visitKey, key = randomUUID()) =>
      client.post(
        `/hand-in/photos?${new URLSearchParams({ ...origin(key), visitKey })}`,
        fileForm(PHOTO, 'door.jpg'),
      ),
    async record(reader = manager, status = 'held') {
      const { items } = await reader.ok.get(`/held-records?status=${status}`);
      return items.find((record) => record.caseReference === caseReference);
    },
  };
}

const file = ({ id, entries }, taskId) =>
  manager.post(`/held-records/${id}/file`, { taskId, entryCount: entries.length });

async function newAgent(name) {
  const agent = await office.addPerson(name, DEFAULT_ROLES.agent.permissions);
  return { agent, task: await office.newTask({ assignee: name }) };
}

const deactivate = ({ id }) => admin.ok.patch(`/users/${id}`, { active: false });

async function erase(client) {
  const { id } = await client.ok.post('/deletion-requests');
  await admin.ok.patch(`/deletion-requests/${id}`, { status: 'done' });
}

test('work on an unknown task waits as one record, and is filed under its author without changing the status', async () => {
  const work = handInFor(office.as('agent'));
  const [visitKey, photoKey] = [randomUUID(), randomUUID()];
  await work.entry('check_in', { taskId: randomUUID(), ...DOOR, accuracyM: 10 });
  for (let time = 0; time < 2; time += 1) {
    assert.deepEqual((await work.entry('visit', { ...VISIT, photoCount: 1 }, visitKey)).body, {
      held: true,
    });
    assert.deepEqual((await work.photo(visitKey, photoKey)).body, { held: true });
  }
  await work.entry('status', { version: 2, status: 'done' });

  const record = await work.record();
  assert.deepEqual(
    record.entries.map(({ kind }) => kind),
    ['check_in', 'visit', 'photo', 'status'],
  );
  const { items: told } = await manager.ok.get('/notifications');
  assert.deepEqual(
    told.filter(({ targetId }) => targetId === record.id).map(({ title }) => title),
    ['Field work to file'],
  );
  const photoPath = `/attachments/${record.entries[2].id}/file`;
  const bytes = await manager.ok.get(photoPath);
  const { fileKey } = await office.db
    .selectFrom('held_entries')
    .select('fileKey')
    .where('key', '=', photoKey)
    .executeTakeFirstOrThrow();
  assert.ok((await listFileKeys(office.db)).includes(fileKey), 'A backup would leave it out.');

  const task = await office.newTask({ assignee: 'agent2' });
  assert.equal((await file(record, task.id)).body.status, 'filed');
  assertRefused(await file(record, task.id), 409, 'conflict');

  const { status, events } = await manager.ok.get(`/tasks/${task.id}`);
  const [, check, visit, done] = events;
  assert.equal(status, 'assigned');
  assert.deepEqual([check.check.passed, visit.visit.checkId], [true, check.id]);
  assert.deepEqual([visit.userId, visit.note], [office.people.agent.id, 'Signed.']);
  assert.equal(visit.visit.photosToCome, 0);
  assert.deepEqual([done.kind, done.refusal], ['not_applied', 'held']);
  const { items: photos } = await manager.ok.get(`/tasks/${task.id}/attachments`);
  assert.deepEqual(
    photos.map(({ visitId }) => visitId),
    [visit.id],
  );
  assert.deepEqual(await manager.ok.get(photoPath), bytes);
  assert.equal((await admin.ok.get('/audit?topic=held')).items[0].action, 'held.filed');
});

test('a record is dismissed only with a reason, and not if more has arrived since it was read', async () => {
  const work = handInFor(office.as('agent'));
  await work.entry('note', { note: 'Third floor.' });
  const path = `/held-records/${(await work.record()).id}/dismiss`;
  await work.entry('note', { note: 'Left door.' });
  const reason = 'Served again since.';
  assertRefused(await manager.post(path, { entryCount: 1, reason }), 409, 'conflict');
  assertRefused(await manager.post(path, { entryCount: 2 }), 422, 'required');
  await manager.ok.post(path, { entryCount: 2, reason });

  const kept = await work.record(manager, 'dismissed');
  assert.deepEqual([kept.reason, kept.entries.length], [reason, 2]);
  assert.equal((await admin.ok.get('/audit?topic=held')).items[0].action, 'held.dismissed');
});

test('a reviewer who may not see parties reads no note, recipient or photo', async () => {
  const work = handInFor(office.as('agent'));
  await work.entry('visit', VISIT);
  await work.photo(randomUUID());
  const record = await work.record(admin);
  assert.doesNotMatch(JSON.stringify(record), /Paul|Spouse|Signed|door\.jpg/);
  assert.ok(record.entries.every(({ restricted }) => restricted));
  for (const reader of [admin, office.as('agent2'), office.as('other')]) {
    assertRefused(await reader.get(`/attachments/${record.entries[1].id}/file`), 404, 'not_found');
  }
});

test('an entry is either on its task or held, whichever call comes first', async () => {
  const agent = office.as('agent');
  const task = await office.newTask();
  const work = handInFor(agent, task.id);
  const [applied, held] = [randomUUID(), randomUUID()];
  const note = { note: 'Rang twice.' };
  await agent.ok.post(`/tasks/${task.id}/notes`, note, { key: applied });
  assert.deepEqual((await work.entry('note', note, applied)).body, { held: false });
  await work.entry('note', note, held);
  assertRefused(await agent.post(`/tasks/${task.id}/notes`, note, { key: held }), 422, 'held');
  assert.equal((await work.record()).entries.length, 1);
});

test('a leaver hands in once, and nothing of it is applied', async () => {
  const { agent, task } = await newAgent('leaver');
  await deactivate(agent);
  const work = handInFor(agent, task.id);
  await work.entry('visit', VISIT);
  assertRefused(await agent.get(`/tasks/${task.id}`), 403, 'access_disabled');
  for (let time = 0; time < 2; time += 1) {
    assert.deepEqual(await agent.ok.post('/hand-in/finish'), { hasLeft: true });
  }
  assertRefused(await work.entry('visit', VISIT), 403, 'access_disabled');

  const { cause, taskId, entries } = await work.record();
  assert.deepEqual([cause, taskId, entries.length], ['author_left', task.id, 1]);
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).events.length, 1);
});

test('a visit stops waiting for a held photo that is dismissed', async () => {
  const { agent, task } = await newAgent('photographer');
  const key = randomUUID();
  await agent.ok.post(`/tasks/${task.id}/visits`, { ...VISIT, photoCount: 2 }, { key });
  await deactivate(agent);
  const work = handInFor(agent, task.id);
  await work.photo(key);
  const dismissal = { entryCount: 1, reason: 'Blurred.' };
  await manager.ok.post(`/held-records/${(await work.record()).id}/dismiss`, dismissal);
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).events.at(-1).visit.photosToCome, 1);
});

test('a complete draft is filed as a visit and an incomplete one as a note, both with a doubtful time', async () => {
  const task = await office.newTask();
  const work = handInFor(office.as('agent'));
  await work.entry('draft', VISIT);
  await work.entry('draft', { ...VISIT, recipientCapacity: '' });
  await work.entry('draft', {});
  await file(await work.record(), task.id);
  const [, ...filed] = (await manager.ok.get(`/tasks/${task.id}`)).events;
  assert.deepEqual(
    filed.map(({ kind, note, timeUnconfirmed }) => [kind, note, timeUnconfirmed]),
    [
      ['visit', 'Signed.', true],
      ['note', 'Paul Exemple\nSigned.', true],
    ],
  );
});

test('a filed visit or draft sets its day to return, unless a later visit stands', async () => {
  const nobody = { outcome: 'nobody_there', returnOn: '2031-05-06' };
  const earlier = new Date(office.clock.now()).toISOString();
  async function returnDayAfter(task, kind, body) {
    const work = handInFor(office.as('agent'));
    await work.entry(kind, body);
    await file(await work.record(), task.id);
    return (await manager.ok.get(`/tasks/${task.id}`)).returnOn;
  }
  assert.equal(await returnDayAfter(await office.newTask(), 'draft', nobody), nobody.returnOn);
  const task = await office.newTask();
  office.clock.advance(60_000);
  assert.equal(await returnDayAfter(task, 'visit', nobody), nobody.returnOn);
  const refusal = { outcome: 'refused', capturedAt: earlier };
  assert.equal(await returnDayAfter(task, 'visit', refusal), nobody.returnOn);
  assert.equal(await returnDayAfter(task, 'visit', { outcome: 'refused' }), null);
});

test('a leaver gets a code only to hand in, and it opens nothing else', async () => {
  const { agent } = await newAgent('signed-out');
  const { email, councilId } = office.people['signed-out'];
  await deactivate(agent);
  const post = (url, payload, token) =>
    office.app.inject({
      method: payload ? 'POST' : 'GET',
      url: `/api${url}`,
      payload,
      headers: token && { authorization: `Bearer ${token}`, 'x-council-id': councilId },
    });
  assert.equal((await post('/auth/request', { email })).statusCode, 403);
  assert.equal((await post('/auth/request', { email, handIn: true })).statusCode, 200);
  const refusal = await post('/auth/verify', { email, code: office.mails.at(-1).signInCode });
  assert.equal(refusal.statusCode, 403);

  const token = refusal.json().params.handIn;
  for (const url of ['/me', '/tasks'])
    assert.equal((await post(url, undefined, token)).statusCode, 401);
  assert.deepEqual((await post('/hand-in/finish', {}, token)).json(), { hasLeft: true });
});

test('a deletion drops the positions that were held, and those handed in afterwards', async () => {
  const { agent, task } = await newAgent('deleted');
  const work = handInFor(agent, task.id);
  const checkIn = (lat) => work.entry('check_in', { taskId: task.id, ...DOOR, lat });
  const noteKey = randomUUID();
  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'Arrived.' }, { key: noteKey });
  await checkIn(48.69217771);
  await erase(agent);
  assert.deepEqual((await agent.get('/me')).body.params, { handIn: 'open' });
  await checkIn(48.69217772);
  assert.deepEqual((await work.entry('note', { note: 'Arrived.' }, noteKey)).body, { held: false });

  const places = await placesHolding(office, ['48.6921777']);
  assert.deepEqual(
    places.filter((place) => !place.includes('sqlite')),
    [],
  );
  const record = await work.record();
  assert.deepEqual([record.user.fullName, record.entries.length], [null, 2]);
  assert.equal((await file(record, task.id)).status, 200);
});

test('someone deleted from one of two councils hands in there, even after signing in again', async () => {
  await erase(office.as('both', 'first'));
  await office.signIn('both');
  const work = handInFor(office.as('both', 'first'));
  await work.entry('note', { note: 'Third floor.' });
  const { user } = await work.record();
  assert.deepEqual([user.fullName, user.id === office.people.both.id], [null, false]);
  assert.deepEqual(await office.as('both', 'second').ok.post('/hand-in/finish'), {
    hasLeft: false,
  });
});

test('after 30 days a leaver can hand in nothing', async () => {
  const { agent } = await newAgent('late');
  await deactivate(agent);
  const send = () => handInFor(agent).entry('note', { note: 'Third floor.' });
  office.clock.advance(30 * DAY - 60_000);
  assert.equal((await send()).status, 200);
  office.clock.advance(120_000);
  assert.equal((await send()).status, 401);
  const request = { email: office.people.late.email, handIn: true };
  assertRefused(await agent.post('/auth/request', request), 403, 'access_disabled');
});

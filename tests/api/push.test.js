import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { EVENT_TYPES } from '../../domain/notification-schemas.js';
import { DAY, MINUTE } from '../../domain/time.js';
import { endSignIns } from '../../server/auth/sessions.js';
import { transact } from '../../server/db/transact.js';
import { LEASE } from '../../server/jobs/queue.js';
import { forgetRecipient } from '../../server/notifications/devices.js';
import { apiClient } from '../support/client.js';
import { startFirebase, startPushingServer } from '../support/firebase.js';
import { openOffice } from '../support/office.js';
import { metresFromDoor } from '../support/records.js';

/** An office that pushes to the stand-in, in which the agent has registered a phone. */
async function openPushingOffice(t, { firebaseIsSetUp = true } = {}) {
  const firebase = await startFirebase();
  const env = firebaseIsSetUp ? firebase.env : {};
  const office = await openOffice({ env, outside: firebase.outside });
  t.after(() => office.close().then(firebase.close));
  const register = (name, pushToken) => office.as(name).ok.put('/me/device', { pushToken });
  const rows = (table) => office.db.selectFrom(table).selectAll().execute();
  async function wait(milliseconds = 0) {
    office.clock.advance(milliseconds);
    await office.context.jobs.catchUp();
  }
  await register('agent', 'agent-phone');
  return { office, firebase, register, rows, wait };
}

test('Acceptance check 12: an administrator assigns a task, and the assignee gets a push for it', async (t) => {
  const { office, firebase } = await openPushingOffice(t);
  const task = await office.newTask({ by: 'admin' });
  const { token, notification, data } = await firebase.nextMessage();
  assert.equal(token, 'agent-phone');
  assert.deepEqual(notification, {
    title: 'Task assigned to you',
    body: `Service · ${task.caseReference}`,
  });
  assert.deepEqual(
    [data.targetType, data.targetId, data.councilId],
    ['task', task.id, office.councils.first.id],
  );
});

test('a push that finds the phone off is dropped after a day, by Google and by Apple', async (t) => {
  const { office, firebase } = await openPushingOffice(t);
  await office.newTask();
  const { android, apns } = await firebase.nextMessage();
  const [{ at }] = (await office.as('agent').ok.get('/notifications')).items;
  assert.equal(android.ttl, '86400s');
  assert.equal(apns.headers['apns-expiration'], String(Math.floor((Date.parse(at) + DAY) / 1000)));
});

test('no push carries a party, an address, a note or a colleague’s name', async (t) => {
  const { office, firebase, register, wait } = await openPushingOffice(t);
  await register('manager', 'manager-phone');
  const agent = office.as('agent');
  const manager = office.as('manager');
  const task = await office.newTask({ requiresLocation: true });
  const path = `/tasks/${task.id}`;
  const started = await office.advance(task, ['in_progress']);
  await wait(MINUTE);
  await office.advance(started, ['blocked']);
  await agent.ok.post(`${path}/notes`, { note: 'Lefèvre hides behind the gate.' });
  await agent.ok.post(`${path}/visits`, {
    outcome: 'handed_to_other',
    recipientName: 'Paul Lefèvre',
    recipientCapacity: 'Son',
    payment: { amount: '50.00', method: 'cash', receiptNumber: 'A-0001' },
  });
  await agent.ok.post('/location-checks', {
    taskId: task.id,
    ...metresFromDoor(900),
    accuracyM: 5,
  });
  const reason = 'The gate is elsewhere.';
  await manager.ok.post(`${path}/position`, { ...metresFromDoor(300), reason });
  await manager.ok.post(`${path}/lift-location`, { reason });
  const dueAt = new Date(Date.parse(task.dueAt) + MINUTE).toISOString();
  await manager.ok.post('/tasks/reschedule', { taskIds: [task.id], reason, dueAt });
  await manager.ok.patch(path, { instructions: 'Lefèvre opens the gate at six.' });
  await agent.patch(path, { version: 1, status: 'blocked', note: 'The gate again.' });
  await agent.ok.post('/hand-in/entries', {
    key: randomUUID(),
    taskId: randomUUID(),
    caseReference: 'LOST-1',
    taskType: 'service',
    kind: 'note',
    body: { note: 'Lefèvre has a new gate.' },
  });
  await wait();
  await wait(2.5 * DAY);
  await wait(DAY);
  assert.equal(
    new Set(firebase.delivered.map(({ data }) => data.eventType)).size,
    EVENT_TYPES.length,
  );
  assert.doesNotMatch(JSON.stringify(firebase.delivered), /Lefèvre|Banque|Essais|Nancy|gate|Amina/);
});

test('sixty tasks assigned together make one push for each phone, in its owner’s language', async (t) => {
  const { office, firebase, register, wait } = await openPushingOffice(t);
  await office.signIn('agent');
  await register('agent', 'agent-tablet');
  await office.as('agent').ok.patch('/me', { language: 'fr' });
  const cases = await Promise.all(Array.from({ length: 60 }, () => office.newCase()));
  await office.as('manager').ok.post('/tasks/bulk', {
    caseIds: cases.map(({ id }) => id),
    assigneeIds: [office.people.agent.id],
    type: 'service',
    dueAt: new Date(Date.now() + 3 * DAY).toISOString(),
    requiresLocation: false,
  });
  await wait();
  assert.deepEqual(firebase.delivered.map((it) => [it.token, it.notification.title]).sort(), [
    ['agent-phone', '60 tâches vous sont attribuées'],
    ['agent-tablet', '60 tâches vous sont attribuées'],
  ]);
});

test('a door’s progress is one silent push that replaces the last, and trouble rings at once', async (t) => {
  const { office, firebase, register, wait } = await openPushingOffice(t);
  const tasks = [await office.newTask(), await office.newTask()];
  await register('manager', 'manager-phone');
  const pushes = () =>
    firebase.delivered
      .filter(({ token }) => token === 'manager-phone')
      .map(({ notification, android, apns }) => [
        notification.title,
        android.notification.tag,
        apns.payload.aps.sound,
      ]);
  const [first, second] = tasks.map(({ id }) => `door:${id}`);

  const started = await office.advance(tasks[0], ['in_progress']);
  await wait(MINUTE);
  await office.as('agent').ok.post(`/tasks/${started.id}/visits`, { outcome: 'nobody_there' });
  await wait();
  await office.advance(started, ['done']);
  await office.advance(tasks[1], ['in_progress', 'blocked']);
  await wait();
  await wait(MINUTE);
  assert.deepEqual(pushes(), [
    ['Task started', first, undefined],
    ['Task blocked', second, 'default'],
    ['Task done', first, undefined],
  ]);
});

test('a push waits as long as Retry-After says, or a minute when the quota gives no time', async (t) => {
  const { office, firebase, wait } = await openPushingOffice(t);
  firebase.failNext(429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '600' } });
  firebase.failNext(429, 'QUOTA_EXCEEDED');
  firebase.failNext(500, 'INTERNAL');
  await office.newTask();
  const attemptsAfter = (delay) => wait(delay).then(() => firebase.attempts.length);
  assert.equal(await attemptsAfter(0), 1);
  assert.equal(await attemptsAfter(9 * MINUTE), 1);
  assert.equal(await attemptsAfter(2 * MINUTE), 2);
  assert.equal(await attemptsAfter(MINUTE / 2), 2);
  assert.equal(await attemptsAfter(MINUTE), 3);
  assert.equal(await attemptsAfter(MINUTE), 4);
  assert.equal(firebase.delivered.length, 1);
});

for (const [status, errorCode, text, isForgotten] of [
  [404, 'UNREGISTERED', 'Requested entity was not found.', true],
  [400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token', true],
  [400, 'INVALID_ARGUMENT', 'Invalid value at message.android.ttl', false],
  [403, 'SENDER_ID_MISMATCH', 'SenderId mismatch', false],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'Auth error from APNS', false],
]) {
  test(`"${text}" is not retried, and the phone is ${isForgotten ? 'forgotten' : 'kept'}`, async (t) => {
    const { office, firebase, rows, wait } = await openPushingOffice(t);
    firebase.failNext(status, errorCode, { text });
    await office.newTask();
    await wait();
    assert.deepEqual([firebase.attempts.length, await rows('jobs')], [1, []]);
    assert.equal((await rows('devices')).length, isForgotten ? 0 : 1);
    assert.equal(/Firebase refused/.test(office.logs.join()), !isForgotten);
  });
}

test('while Firebase is down the list still works, and a push is given up after a day', async (t) => {
  const { office, firebase, rows, wait } = await openPushingOffice(t);
  firebase.failNext(500, 'INTERNAL');
  await office.newTask();
  await wait();
  assert.equal((await office.as('agent').ok.get('/notifications')).unread, 1);
  await wait(DAY + MINUTE);
  assert.deepEqual([firebase.delivered, await rows('jobs')], [[], []]);
});

test('a waiting push is dropped when its task goes to someone else, which is pushed instead', async (t) => {
  const { office, firebase, wait } = await openPushingOffice(t);
  firebase.failNext(429, 'QUOTA_EXCEEDED');
  const task = await office.newTask();
  await wait();
  const assigneeId = office.people.agent2.id;
  await office.as('manager').ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId });
  await wait(2 * MINUTE);
  assert.equal(firebase.attempts.length, 2);
  assert.deepEqual((await firebase.nextMessage()).notification, {
    title: 'Your task was reassigned',
    body: `${task.caseReference} · What you recorded is kept.`,
  });
});

test('a phone stops getting pushes when its sign-in ends, or someone else signs in on it', async (t) => {
  const { office, firebase, register, rows, wait } = await openPushingOffice(t);
  await register('agent2', 'agent-phone');
  await office.newTask();
  await office.as('agent2').ok.post('/auth/sign-out', {});
  assert.deepEqual(await rows('devices'), []);
  await register('both', 'third-phone');
  await transact(office.context, ({ db }) => endSignIns(db, office.people.both.id));
  await office.newTask({ assignee: 'agent2' });
  await office.newTask({ assignee: 'both' });
  await wait();
  assert.deepEqual(firebase.attempts, []);
});

test('forgetting someone in one council leaves what belongs to their other council', async (t) => {
  const { office, register, rows } = await openPushingOffice(t);
  await register('both', 'both-phone');
  await office.newTask();
  await office.newTask({ assignee: 'both' });
  await office.newTask({ assignee: 'both', by: 'other' });
  const ids = [office.people.agent.id, office.people.both.id];
  for (const userId of ids) {
    const member = { councilId: office.councils.first.id, userId };
    await transact(office.context, (work) => forgetRecipient(work, member));
  }
  const left = (await rows('notifications')).filter(({ userId }) => ids.includes(userId));
  assert.deepEqual(
    [left.map(({ councilId }) => councilId), (await rows('devices')).map((it) => it.pushToken)],
    [[office.councils.second.id], ['both-phone']],
  );
});

test('without Firebase, no push job is written and nothing is called', async (t) => {
  const { office, firebase, rows } = await openPushingOffice(t, { firebaseIsSetUp: false });
  await office.context.jobs.stop();
  await office.newTask();
  assert.deepEqual([await rows('jobs'), firebase.attempts], [[], []]);
  assert.equal((await office.as('agent').ok.get('/notifications')).unread, 1);
});

test('a server killed between commit and send delivers after its restart, and notifies once', async (t) => {
  const { office, firebase } = await openPushingOffice(t);
  await office.context.jobs.stop();
  const doomed = await startPushingServer(firebase, office.env, { neverSends: true });
  t.after(doomed.kill);
  const task = await apiClient(doomed.url, office.as('manager')).ok.post('/tasks', {
    caseId: (await office.newCase()).id,
    assigneeId: office.people.agent.id,
    type: 'seizure',
    dueAt: new Date(Date.now() + 3 * DAY).toISOString(),
    requiresLocation: false,
  });
  await doomed.kill();
  assert.deepEqual(firebase.attempts, []);

  const restarted = await startPushingServer(firebase, office.env, { clockAhead: LEASE });
  const { data } = await firebase.nextMessage().finally(restarted.kill);
  assert.equal(data.targetId, task.id);
  assert.equal((await office.as('agent').ok.get('/notifications')).items.length, 1);
});

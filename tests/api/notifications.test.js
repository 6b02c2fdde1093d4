import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../../domain/time.js';
import { transact } from '../../server/db/transact.js';
import { announceCases } from '../../server/notifications/announce.js';
import { sendReminders } from '../../server/notifications/reminders.js';
import { assertRefused } from '../support/client.js';
import { inboxesOf } from '../support/inboxes.js';
import { openOffice } from '../support/office.js';
import { metresFromDoor } from '../support/records.js';

const office = await openOffice();
after(office.close);
const [agent, manager, admin] = ['agent', 'manager', 'admin'].map((name) => office.as(name));

const { inbox, clear, told, quietTask } = inboxesOf(office);
beforeEach(clear);

test('the assignee is told of a new task, and the managers of a new case', async () => {
  const record = await office.newCase({ reference: 'N-100' });
  assert.deepEqual(await told(), { admin: ['New case'], manager: ['New case'] });
  const task = await office.newTask({ caseId: record.id });

  const { items, unread } = await agent.ok.get('/notifications');
  const [{ id, at, ...notification }] = items;
  assert.deepEqual(notification, {
    userId: agent.id,
    eventType: 'task_assigned',
    title: 'Task assigned to you',
    body: 'Service · N-100 · Marc Modèle',
    targetType: 'task',
    targetId: task.id,
    count: 1,
    needsAction: false,
    visible: true,
    read: false,
  });
  assert.equal(unread, 1);
  assert.deepEqual(await told(), { agent: ['Task assigned to you'] });
});

test('progress goes to whoever assigned the task, and trouble to every manager', async () => {
  const task = await quietTask({ requiresLocation: true });
  const path = `/tasks/${task.id}`;
  const started = await office.advance(task, ['in_progress']);
  assert.deepEqual(await told(), { manager: ['Task started'] });
  await agent.ok.post(`${path}/notes`, { note: 'Mme Lefèvre is back at six.' });
  assert.deepEqual(await told(), { manager: ['Note added'] });
  await agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(5), accuracyM: 9 });
  await agent.ok.post(`${path}/visits`, { outcome: 'nobody_there' });
  assert.deepEqual(await told(), { manager: ['Visit recorded'] });

  await agent.ok.post('/location-checks', {
    taskId: task.id,
    ...metresFromDoor(500),
    accuracyM: 9,
  });
  await office.advance(started, ['blocked']);
  assertRefused(await agent.patch(path, { version: 1, status: 'in_progress' }), 409, 'conflict');
  const trouble = ['Check-in failed', 'Task blocked', 'Change not applied'];
  assert.deepEqual(await told(), { admin: trouble, manager: trouble });
});

test('the agent is told what a manager does to the task, and the manager is not', async () => {
  const task = await quietTask({ requiresLocation: true });
  await manager.ok.post(`/tasks/${task.id}/lift-location`, { reason: 'No signal there.' });
  await office.advance(task, ['cancelled'], 'manager');
  assert.deepEqual(await told(), { agent: ['Check-in no longer required', 'Task cancelled'] });
});

test('a record that arrives after a reassignment reaches every manager', async () => {
  const task = await quietTask();
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: office.people.agent2.id });
  assert.deepEqual(await told(), {
    agent: ['Your task was reassigned'],
    agent2: ['Task assigned to you'],
  });
  await agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(5), accuracyM: 9 });
  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'Served this morning.' });
  const late = ['Check-in received late', 'Note added'];
  assert.deepEqual(await told(), { admin: late, manager: late, agent2: ['Note added'] });
});

test('a former assignee who still sees the task is told that it moved', async () => {
  const task = await quietTask({ assignee: 'admin' });
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: agent.id });
  assert.deepEqual(await told(), {
    admin: ['Your task was reassigned'],
    agent: ['Task assigned to you'],
  });
});

test('an agent whose tasks are taken away is told which, and that her work is kept', async () => {
  const tasks = [];
  for (const reference of ['T-1', 'T-2', 'T-3']) {
    tasks.push(await quietTask({ caseId: (await office.newCase({ reference })).id }));
  }
  const assigneeId = office.people.agent2.id;
  await manager.ok.patch(`/tasks/${tasks[0].id}`, { version: 1, assigneeId });
  await manager.ok.post('/tasks/reassign', { tasks: tasks.slice(1), assigneeId });
  // She knew it by its old reference, and may not learn the new one.
  await manager.ok.patch(`/cases/${tasks[0].caseId}`, { version: 1, reference: 'T-9' });

  assert.deepEqual(
    (await inbox('agent')).map(({ title, body }) => [title, body]),
    [
      ['2 of your tasks were reassigned', 'T-2, T-3 · Marc Modèle · What you recorded is kept.'],
      ['Your task was reassigned', 'T-1 · Marc Modèle · What you recorded is kept.'],
    ],
  );
});

test('closing a case tells those who had unfinished tasks on it, once, and so does reopening', async () => {
  const { id: caseId } = await office.newCase({ reference: 'C-1' });
  await office.advance(await quietTask({ caseId, assignee: 'agent2' }), ['cancelled'], 'manager');
  await quietTask({ caseId });
  await quietTask({ caseId });
  async function setStatus(status) {
    const { version } = await manager.ok.get(`/cases/${caseId}`);
    await manager.ok.patch(`/cases/${caseId}`, { version, status, reason: 'Paid in full.' });
  }
  await setStatus('closed');
  const [{ body }] = await inbox('agent');
  assert.equal(body, 'Service · C-1 · Marc Modèle · What you recorded is kept.');
  assert.deepEqual(await told(), { agent: ['Your task’s case was closed'] });
  await setStatus('open');
  assert.deepEqual(await told(), { agent: ['Your task’s case was reopened'] });
});

test('a notification says nothing about a task that its reader no longer sees', async () => {
  const task = await quietTask();
  await manager.ok.post(`/tasks/${task.id}/notes`, { note: 'Ring twice.' });
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: office.people.agent2.id });
  const [, { body, visible }] = await inbox('agent');
  assert.deepEqual([body, visible], ['You no longer have access to this task.', false]);
});

test('someone who assigns tasks but may not see them is told nothing', async () => {
  const dispatcher = await office.addPerson('dispatcher', ['task.assign', 'case.view_all']);
  const task = await quietTask({ by: 'dispatcher' });
  await office.advance({ ...task, version: 1 }, ['in_progress', 'blocked']);
  assert.deepEqual((await dispatcher.ok.get('/notifications')).items, []);
  await transact(office.context, ({ db }) =>
    db.updateTable('memberships').set({ active: 0 }).where('userId', '=', dispatcher.id).execute(),
  );
  delete office.people.dispatcher;
});

test('each person reads in their own language, and each council keeps its own list', async () => {
  await office.newTask({ assignee: 'both', by: 'other' });
  assert.deepEqual(await inbox('both', 'first'), []);
  const title = async () => (await inbox('both', 'second'))[0].title;
  assert.equal(await title(), 'Une tâche vous est attribuée');
  await office.as('both').ok.patch('/me', { language: 'en' });
  assert.equal(await title(), 'Task assigned to you');
});

test('a write that is sent twice notifies once', async () => {
  const task = await quietTask();
  const options = { key: randomUUID() };
  const send = () => agent.ok.post(`/tasks/${task.id}/notes`, { note: 'Gate code 12.' }, options);
  await Promise.all([send(), send()]);
  assert.deepEqual(await told(), { manager: ['Note added'] });
});

test('ten thousand cases that arrive together make one notification', async () => {
  const cases = Array.from({ length: 10_000 }, () => ({ id: randomUUID(), reference: 'R-1' }));
  const actor = office.people.secretary;
  await transact(office.context, (work) => announceCases({ ...work, actor }, 'created', cases));
  assert.deepEqual(await told(), { admin: ['10,000 new cases'], manager: ['10,000 new cases'] });
});

test('an administrator switches an event off for their own council alone', async () => {
  const rule = '/notification-rules/task_assigned';
  assertRefused(await manager.put(rule, { enabled: false }), 403, 'forbidden');
  assertRefused(await admin.put('/notification-rules/lunch', { enabled: false }), 404, 'not_found');
  assert.equal((await admin.put(rule, { enabled: 'no' })).body.field, 'enabled');
  await admin.ok.put(rule, { enabled: false });
  const { items } = await admin.ok.get('/notification-rules');
  assert.deepEqual(
    items.filter(({ enabled }) => !enabled),
    [{ eventType: 'task_assigned', enabled: false }],
  );

  await office.newTask({ assignee: 'both' });
  await office.newTask({ assignee: 'both', by: 'other' });
  assert.equal((await inbox('both', 'first')).length, 0);
  assert.equal((await inbox('both', 'second')).length, 1);
  await admin.ok.put(rule, { enabled: true });
  await office.newTask({ assignee: 'both' });
  assert.equal((await inbox('both', 'first')).length, 1);
});

test('notifications are paged, and marking all read spares one that came later', async () => {
  for (let made = 0; made < 3; made += 1) await office.newTask();
  const first = await agent.ok.get('/notifications?limit=2');
  const second = await agent.ok.get(`/notifications?limit=2&cursor=${first.next}`);
  assert.deepEqual([first.unread, second.items.length, second.next], [3, 1, null]);
  assertRefused(await agent.get('/notifications?cursor=nonsense'), 422, 'cursor_invalid');

  const path = `/notifications/${first.items[1].id}`;
  assertRefused(await office.as('agent2').patch(path, { read: true }), 404, 'not_found');
  assert.equal((await agent.ok.patch(path, { read: true })).read, true);
  assert.equal((await agent.ok.get('/notifications')).unread, 2);

  await office.newTask();
  const upTo = first.items[0].id;
  assert.deepEqual(await agent.ok.post('/notifications/read', { upTo }), { unread: 1 });
  assert.equal((await manager.ok.get('/notifications')).unread, 4);
});

test('due soon and overdue are each said once, however many servers look', async () => {
  const look = () => Promise.all([1, 2, 3].map(() => sendReminders(office.context)));
  const dueAt = new Date(office.clock.now() + 30 * HOUR).toISOString();
  await office.newTask({ dueAt });
  await office.newTask({ dueAt });
  await office.newTask({ dueAt, assignee: 'agent2' });
  await office.newTask({ dueAt, assignee: 'manager' });
  await office.advance(await office.newTask({ dueAt }), ['in_progress', 'done']);
  await clear();
  await look();
  assert.deepEqual(await told(), {});

  office.clock.advance(7 * HOUR);
  await look();
  await look();
  assert.deepEqual(await told(), {
    manager: ['Task due soon'],
    agent: ['2 tasks due soon'],
    agent2: ['Task due soon'],
  });

  office.clock.advance(DAY);
  await look();
  await look();
  assert.deepEqual(await told(), {
    admin: ['4 tasks overdue'],
    manager: ['4 tasks overdue'],
    agent: ['2 tasks overdue'],
    agent2: ['Task overdue'],
  });
});

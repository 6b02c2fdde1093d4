import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../../domain/time.js';
import { sendReminders } from '../../server/notifications/reminders.js';
import { assertRefused } from '../support/client.js';
import { inboxesOf } from '../support/inboxes.js';
import { openOffice } from '../support/office.js';
import { metresFromDoor } from '../support/records.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

const office = await openOffice();
after(office.close);
const [agent, manager, admin] = ['agent', 'manager', 'admin'].map((name) => office.as(name));

const { inbox, clear, told, quietTask } = inboxesOf(office);
beforeEach(clear);

test('a door makes one notification, which comes back unread at the head of the list', async () => {
  const task = await quietTask({ caseId: (await office.newCase({ reference: 'D-1' })).id });
  const other = await quietTask();
  const started = await office.advance(task, ['in_progress']);
  await office.advance(other, ['in_progress']);
  const [latest, first] = await inbox('manager');
  await manager.ok.post('/notifications/read', { upTo: latest.id });

  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'The dog is friendly.' });
  await agent.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' });
  await office.advance(started, ['done']);
  // Marks that were made without a connection, for the older news.
  await manager.ok.post('/notifications/read', { upTo: latest.id });
  assertRefused(
    await manager.patch(`/notifications/${first.id}`, { read: true }),
    404,
    'not_found',
  );

  const { items, unread } = await manager.ok.get('/notifications');
  assert.deepEqual(
    items.map(({ title, targetId, read }) => [title, targetId, read]),
    [
      ['Task done', task.id, false],
      ['Task started', other.id, true],
    ],
  );
  assert.match(items[0].body, /^Service · D-1 · Nobody there · 1 note · Amina/);
  assert.equal(unread, 1);
});

/** The titles that need action, on which the filter and the whole list must agree. */
async function toActOn(name) {
  const { items } = await office.as(name).ok.get('/notifications?needsAction=true');
  const flagged = (await inbox(name)).filter(({ needsAction }) => needsAction);
  assert.deepEqual(items, flagged);
  return items.map(({ title }) => title);
}

test('a blocked task needs action until it is resumed, and no note buries it', async () => {
  const task = await quietTask();
  const blocked = await office.advance(task, ['in_progress', 'blocked']);
  assert.equal((await inbox('manager')).length, 1);
  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'Waiting for the locksmith.' });
  await manager.ok.post('/notifications/read', {});
  assert.deepEqual(await toActOn('manager'), ['Task blocked']);
  assert.deepEqual(await toActOn('admin'), ['Task blocked']);

  await office.advance(blocked, ['in_progress']);
  assert.deepEqual([await toActOn('manager'), await toActOn('admin')], [[], []]);
});

test('failed check-ins make one notification, which needs action until one passes or is lifted', async () => {
  const task = await quietTask({ requiresLocation: true });
  const checkIn = (metres) =>
    agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(metres), accuracyM: 9 });
  for (const metres of [900, 600, 400]) await checkIn(metres);
  assert.deepEqual(await toActOn('manager'), ['Check-in failed']);
  await checkIn(5);
  assert.deepEqual(await toActOn('manager'), []);
  await checkIn(900);
  assert.deepEqual(await toActOn('manager'), ['Check-in failed']);
  await manager.ok.post(`/tasks/${task.id}/lift-location`, { reason: 'No signal there.' });
  assert.deepEqual(await toActOn('admin'), []);
  assert.equal((await inbox('admin')).length, 1);
});

test('a change that was not applied needs action until it is read', async () => {
  const task = await quietTask();
  for (const version of [7, 8]) {
    await agent.patch(`/tasks/${task.id}`, { version, status: 'in_progress' });
  }
  assert.deepEqual(await toActOn('manager'), ['Change not applied']);
  await manager.ok.post('/notifications/read', {});
  assert.deepEqual(await toActOn('manager'), []);
});

test('silencing notes leaves corrected positions and lifted check-ins, which have their own rules', async () => {
  const setRule = (type, enabled) => admin.ok.put(`/notification-rules/${type}`, { enabled });
  async function remedies() {
    const path = `/tasks/${(await quietTask({ requiresLocation: true })).id}`;
    await manager.ok.post(`${path}/notes`, { note: 'Ring twice.' });
    await manager.ok.post(`${path}/position`, { ...metresFromDoor(300), reason: 'Wrong door.' });
    await manager.ok.post(`${path}/lift-location`, { reason: 'No signal there.' });
    return (await told()).agent;
  }
  await setRule('note_added', false);
  assert.deepEqual(await remedies(), ['Position corrected', 'Check-in no longer required']);
  await setRule('note_added', true);
  await setRule('position_corrected', false);
  assert.deepEqual(await remedies(), ['Note added', 'Check-in no longer required']);
  await setRule('position_corrected', true);
});

const idsOf = ({ items }) => items.map(({ id }) => id).sort();

test('a notification about several tasks lists exactly those, for whoever may see them', async () => {
  await quietTask();
  const cases = [await office.newCase(), await office.newCase(), await office.newCase()];
  await manager.ok.post('/tasks/bulk', {
    caseIds: cases.map(({ id }) => id),
    assigneeIds: [agent.id],
    type: 'service',
    dueAt: new Date(office.clock.now() + 3 * DAY).toISOString(),
  });
  const [{ title, groupId, targetIds }] = await inbox('agent');
  const path = `/tasks?scope=office&groupId=${groupId}`;
  const { items } = await agent.ok.get(path);
  assert.deepEqual([title, targetIds], ['3 tasks assigned to you', idsOf({ items })]);
  assert.deepEqual(items.map(({ caseId }) => caseId).sort(), idsOf({ items: cases }));
  assert.equal((await agent.ok.get(`${path}&q=${cases[0].reference}`)).items.length, 1);
  assert.equal((await agent.ok.get(`${path}&sort=reference&limit=1&total=true`)).total, 3);

  const assigneeId = office.people.agent2.id;
  await manager.ok.patch(`/tasks/${items[0].id}`, { version: 1, assigneeId });
  assert.deepEqual(idsOf(await agent.ok.get(path)), idsOf({ items: items.slice(1) }));
  assert.deepEqual(idsOf(await manager.ok.get(path)), idsOf({ items }));
  assert.deepEqual(idsOf(await office.as('other').ok.get(path)), []);
});

test('a notification about an import lists exactly its cases, for whoever may see them', async () => {
  await office.newCase();
  const secretary = office.as('secretary');
  const preview = await secretary.ok.post('/imports', fileForm(toCsv([HEADINGS, ...caseRows(3)])));
  const { caseIds } = await secretary.ok.post(`/imports/${preview.id}/commit`);
  const [{ title, groupId }] = await inbox('manager');
  assert.equal(title, '3 new cases');

  await office.newTask({ caseId: caseIds[0] });
  for (const path of ['', '&sort=reference'].map((sort) => `/cases?groupId=${groupId}${sort}`)) {
    assert.deepEqual(idsOf(await manager.ok.get(path)), [...caseIds].sort());
    assert.deepEqual(idsOf(await agent.ok.get(path)), [caseIds[0]]);
    assert.deepEqual(idsOf(await office.as('other').ok.get(path)), []);
  }
});

test('overdue tasks need action while one of them is still late, for a month at most', async () => {
  office.clock.advance(10 * DAY);
  await sendReminders(office.context);
  const dueAt = new Date(office.clock.now() + HOUR).toISOString();
  const tasks = [await quietTask({ dueAt }), await quietTask({ dueAt })];
  await quietTask({ dueAt, assignee: 'agent2' });
  office.clock.advance(2 * HOUR);
  await sendReminders(office.context);

  await office.advance(tasks[0], ['in_progress', 'done']);
  assert.deepEqual(await toActOn('agent'), ['2 tasks overdue']);
  await office.advance(tasks[1], ['in_progress', 'done']);
  assert.deepEqual([await toActOn('agent'), await toActOn('manager')], [[], ['3 tasks overdue']]);
  office.clock.advance(20 * DAY);
  assert.deepEqual(await toActOn('manager'), ['3 tasks overdue']);
  office.clock.advance(11 * DAY);
  assert.deepEqual(await toActOn('manager'), []);
});

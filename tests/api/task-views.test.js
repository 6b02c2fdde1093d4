import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { openOffice } from '../support/office.js';

let office, manager;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-10T09:00:00Z' });
  manager = office.as('manager');
});
afterEach(() => office.close());

test('counts hold until the next due time of their scope, or else until the council’s midnight', async () => {
  await office.newTask({ dueAt: '2027-03-10T10:00:00Z', assignee: 'agent2' });
  await office.newTask({ dueAt: '2027-03-10T11:00:00Z' });
  await office.newTask({ dueAt: '2027-03-11T11:00:00Z' });
  const staleAt = async (name, query) =>
    (await office.as(name).ok.get(`/tasks?scope=office&${query}`)).staleAt;

  assert.equal(await staleAt('manager', 'counts=true'), '2027-03-10T10:00:00.001Z');
  assert.equal(await staleAt('agent', 'due=overdue'), '2027-03-10T11:00:00.001Z');
  office.clock.set('2027-03-10T11:00:00.001Z');
  assert.equal(await staleAt('manager', 'due=today'), '2027-03-10T23:00:00.000Z');
});

test('tasks asked for by id are only those that the person may see', async () => {
  const own = await office.newTask();
  const tasks = [own, await office.newTask({ assignee: 'agent2' })];
  const seenBy = async (name) =>
    (await office.as(name).ok.get(`/tasks?ids=${tasks.map(({ id }) => id)}`)).items.map(
      ({ id }) => id,
    );

  assert.equal((await seenBy('manager')).length, 2);
  assert.deepEqual(await seenBy('agent'), [own.id]);
  assert.deepEqual(await seenBy('other'), []);
});

test('a reassignment counts only the tasks that changed hands, also when it is sent again', async () => {
  const tasks = [await office.newTask(), await office.newTask({ assignee: 'agent2' })];
  const body = {
    assigneeId: office.as('agent2').id,
    tasks: tasks.map(({ id, version }) => ({ id, version })),
  };
  const key = randomUUID();

  assert.deepEqual(await manager.ok.post('/tasks/reassign', body, { key }), { count: 1 });
  assert.deepEqual(await manager.ok.post('/tasks/reassign', body, { key }), { count: 1 });
});

test('those who have left are listed only when asked for, and last', async () => {
  const { id } = office.as('agent');
  await office.as('admin').ok.patch(`/users/${id}`, { active: false });
  const people = async (query) => (await manager.ok.get(`/people${query}`)).items;

  assert.ok((await people('')).every((person) => person.active && person.id !== id));
  const last = (await people('?includeLeft=true')).at(-1);
  assert.deepEqual([last.id, last.active], [id, false]);
});

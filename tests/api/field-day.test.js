import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { metresFromDoor } from '../support/records.js';

const office = await openOffice();
after(office.close);
const agent = office.as('agent');
const manager = office.as('manager');

test('a manager assigns a task, the agent finishes it at the door, and the timeline shows it', async () => {
  const task = await office.newTask({ requiresLocation: true });
  const { items } = await agent.ok.get('/tasks?q=helene');
  assert.deepEqual(
    items.map(({ id }) => id),
    [task.id],
  );
  assert.deepEqual(await agent.ok.get('/tasks/counts'), { open: 1, overdue: 0, today: 0 });

  const started = await office.advance(task, ['in_progress']);
  assert.equal(started.caseStatus, 'in_progress');
  const fix = { taskId: task.id, ...metresFromDoor(50), accuracyM: 20 };
  const check = await agent.ok.post('/location-checks', fix);
  assert.deepEqual([check.passed, check.distanceM], [true, 50]);
  const visit = await agent.ok.post(`/tasks/${task.id}/visits`, { outcome: 'handed_to_person' });
  assert.equal(visit.visit.checkId, check.id);
  const done = await office.advance(started, ['done']);

  const seen = await manager.ok.get(`/tasks/${task.id}`);
  assert.deepEqual(seen.events, done.events);
  assert.deepEqual(
    seen.events.map((event) => [event.kind, event.toStatus, event.user.fullName]),
    [
      ['assigned', 'assigned', 'Marc Modèle'],
      ['status', 'in_progress', 'Amina Démo'],
      ['check_in', null, 'Amina Démo'],
      ['visit', null, 'Amina Démo'],
      ['status', 'done', 'Amina Démo'],
    ],
  );
  assert.deepEqual((await agent.ok.get('/offline/tasks')).items, [done]);
});

test('the API describes itself and answers an unknown address with an error', async () => {
  const { paths } = await office.nobody.ok.get('/openapi.json');
  assert.ok(paths['/api/tasks/{id}'].patch.requestBody);
  assert.deepEqual(await office.nobody.ok.get('/health'), { ok: true });
  assertRefused(await office.nobody.get('/nowhere'), 404, 'not_found');
  assertRefused(await office.nobody.get('/tasks'), 401, 'signed_out');
});

test('the people picker shows each colleague with their title and open load', async () => {
  await office.newTask({ assignee: 'agent2' });
  const { items } = await manager.ok.get('/people');
  assert.deepEqual(
    items.find(({ id }) => id === office.people.agent2.id),
    {
      id: office.people.agent2.id,
      fullName: 'Bruno Fictif',
      title: 'Bailiff',
      active: true,
      openTasks: 1,
    },
  );
  assert.ok(!items.some(({ id }) => id === office.people.other.id));
  assertRefused(await agent.get('/people'), 403, 'forbidden');
});

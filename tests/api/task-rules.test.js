import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TASK_STATUSES } from '../../domain/tasks/task-schemas.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);
const [agent, agent2, manager, admin] = ['agent', 'agent2', 'manager', 'admin'].map((name) =>
  office.as(name),
);
const patch = (who, task, body) =>
  who.patch(`/tasks/${task.id}`, { version: task.version, ...body });

test('five changes of status are accepted, and no other', async () => {
  const ways = {
    assigned: [],
    in_progress: ['in_progress'],
    blocked: ['in_progress', 'blocked'],
    done: ['in_progress', 'done'],
    cancelled: ['cancelled'],
  };
  const { id: caseId } = await office.newCase();
  const accepted = [];
  for (const [from, way] of Object.entries(ways)) {
    for (const status of TASK_STATUSES) {
      const task = await office.advance(await office.newTask({ caseId }), way, 'manager');
      const answer = await patch(manager, task, { status, note: 'A good reason.' });
      if (answer.status === 200) accepted.push(`${from}>${status}`);
      else assertRefused(answer, 422, 'transition_not_allowed');
    }
  }
  assert.deepEqual(accepted, [
    'assigned>in_progress',
    'assigned>cancelled',
    'in_progress>blocked',
    'in_progress>done',
    'blocked>in_progress',
  ]);
});

test('an agent cannot cancel, and is refused without being signed out', async () => {
  const task = await office.newTask();
  assertRefused(
    await patch(agent, task, { status: 'cancelled', note: 'No longer needed.' }),
    422,
    'not_allowed',
  );
});

test('blocking needs five characters, counted after trimming', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  assertRefused(
    await patch(agent, task, { status: 'blocked', note: '  gate   ' }),
    422,
    'note_required',
  );
  assert.equal(
    (await patch(agent, task, { status: 'blocked', note: ' gates ' })).body.status,
    'blocked',
  );
});

test("a colleague's task, and another council's, do not exist for an outsider", async () => {
  const task = await office.newTask();
  for (const outsider of [agent2, office.as('other')]) {
    assertRefused(await outsider.get(`/tasks/${task.id}`), 404, 'not_found');
    assertRefused(await patch(outsider, task, { status: 'in_progress' }), 404, 'not_found');
    assertRefused(
      await outsider.post(`/tasks/${task.id}/notes`, { note: 'Hello' }),
      404,
      'not_found',
    );
  }
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).events.length, 1);
});

test('seeing every task is not enough to change one', async () => {
  const observer = await office.addPerson('observer', ['task.view_all']);
  const task = await office.newTask();
  assertRefused(await patch(observer, task, { status: 'in_progress' }), 422, 'not_allowed');
  assertRefused(await patch(observer, task, { assigneeId: agent2.id }), 403, 'forbidden');
  assertRefused(
    await observer.post(`/tasks/${task.id}/visits`, { outcome: 'refused' }),
    422,
    'not_allowed',
  );
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).events.length, 1);
});

test('of two people who save the same version at once, one wins and one is told', async () => {
  const task = await office.newTask();
  const answers = await Promise.all([
    patch(agent, task, { status: 'in_progress' }),
    patch(manager, task, { status: 'cancelled', note: 'Paid this morning.' }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(
    answers.find(({ status }) => status === 409).body.message,
    'Changed by someone else.',
  );
  assert.equal((await manager.ok.get(`/tasks/${task.id}`)).version, 2);
});

test('a task is refused for a past date, a stranger or an unknown case, by field', async () => {
  const good = {
    caseId: (await office.newCase()).id,
    assigneeId: agent.id,
    type: 'service',
    dueAt: '2199-01-01',
  };
  const attempts = [
    [{ dueAt: '2020-01-01' }, 'due_in_past', 'dueAt'],
    [{ dueAt: '2199-02-30' }, 'date_invalid', 'dueAt'],
    [{ assigneeId: office.people.other.id }, 'assignee_unknown', 'assigneeId'],
    [{ type: undefined }, 'required', 'type'],
  ];
  for (const [change, code, field] of attempts) {
    const answer = await manager.post('/tasks', { ...good, ...change });
    assertRefused(answer, 422, code);
    assert.ok(answer.body.message.startsWith(`${field}: `));
  }
  const foreign = await office.newCase({}, 'other');
  assertRefused(await manager.post('/tasks', { ...good, caseId: foreign.id }), 404, 'not_found');
  assertRefused(await agent.post('/tasks', good), 403, 'forbidden');
  assert.deepEqual((await manager.ok.get(`/tasks?scope=office&caseId=${good.caseId}`)).items, []);
});

test('bulk assignment and reassignment are all or nothing', async () => {
  const caseIds = [(await office.newCase()).id, (await office.newCase()).id];
  const both = office.as('both');
  const body = { assigneeIds: [both.id], type: 'report', dueAt: '2199-01-01' };
  const foreign = await office.newCase({}, 'other');
  assertRefused(
    await manager.post('/tasks/bulk', { ...body, caseIds: [...caseIds, foreign.id] }),
    404,
    'not_found',
  );
  assert.deepEqual(await manager.ok.post('/tasks/bulk', { ...body, caseIds }), { count: 2 });

  const { items: tasks } = await both.ok.get('/tasks');
  const started = await office.advance(tasks[0], ['in_progress'], 'both');
  assertRefused(
    await manager.post('/tasks/reassign', { assigneeId: agent2.id, tasks }),
    409,
    'conflict',
  );
  assert.equal((await both.ok.get('/tasks')).items.length, 2);
  await manager.ok.post('/tasks/reassign', { assigneeId: agent2.id, tasks: [started, tasks[1]] });
  assert.equal((await both.ok.get('/tasks')).items.length, 0);
});

test("without the right to see parties, names, others' notes and recipients are withheld", async () => {
  const task = await office.newTask();
  await agent.ok.post(`/tasks/${task.id}/notes`, { note: 'Mme Lefèvre was out.' });
  const handed = {
    outcome: 'handed_to_other',
    recipientName: 'Paul Lefèvre',
    recipientCapacity: 'Son',
  };
  await agent.ok.post(`/tasks/${task.id}/visits`, handed);
  await admin.ok.post(`/tasks/${task.id}/notes`, { note: 'My own note.' });

  const seen = await admin.ok.get(`/tasks/${task.id}`);
  assert.doesNotMatch(JSON.stringify(seen), /Lefèvre|Banque|Son/);
  assert.deepEqual(
    seen.events.slice(1).map(({ note, restricted }) => [note, restricted]),
    [
      [null, true],
      [null, true],
      ['My own note.', false],
    ],
  );
  assert.deepEqual((await admin.ok.get('/tasks?scope=office&q=lefevre')).items, []);
});

test('a visit handed to someone else needs their name and capacity', async () => {
  const task = await office.newTask();
  const answer = await agent.post(`/tasks/${task.id}/visits`, {
    outcome: 'handed_to_other',
    recipientName: 'Paul',
  });
  assert.deepEqual([answer.status, answer.body.field], [422, 'recipientCapacity']);
});

test('a note sent with a reassignment stands on the timeline', async () => {
  const { id, version } = await office.newTask();
  const change = { version, assigneeId: office.people.agent2.id, note: 'Amina is away.' };
  const { events } = await office.as('manager').ok.patch(`/tasks/${id}`, change);
  assert.equal(events.at(-1).note, 'Amina is away.');
});

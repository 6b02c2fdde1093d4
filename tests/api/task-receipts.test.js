import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2027-03-01T08:00:00Z' });
after(office.close);
const [agent, agent2, manager] = ['agent', 'agent2', 'manager'].map((name) => office.as(name));
const { clock } = office;
const eventsOf = async (task, reader = manager) =>
  (await reader.ok.get(`/tasks/${task.id}`)).events.slice(1);
const reassign = (task) =>
  manager.ok.patch(`/tasks/${task.id}`, { version: task.version, assigneeId: agent2.id });

test('a change that arrives five times at once, and again later, is one event', async () => {
  const task = await office.newTask();
  const key = randomUUID();
  const start = () =>
    agent.ok.patch(`/tasks/${task.id}`, { version: 1, status: 'in_progress' }, { key });
  const answers = [...(await Promise.all(Array.from({ length: 5 }, start))), await start()];
  assert.deepEqual(
    answers.map(({ version }) => version),
    [2, 2, 2, 2, 2, 2],
  );
  assert.equal((await eventsOf(task)).length, 1);
});

test('a key belongs to one request and one person', async () => {
  const task = await office.newTask();
  const options = { key: randomUUID() };
  const note = (who, text) => who.post(`/tasks/${task.id}/notes`, { note: text }, options);
  const first = await note(agent, 'First');
  assert.deepEqual((await note(agent, 'First')).body, first.body);
  assertRefused(await note(agent, 'Second'), 422, 'key_reused');
  await note(manager, 'Third');
  assert.deepEqual(
    (await eventsOf(task)).map(({ note }) => note),
    ['First', 'Third'],
  );
});

test('a replay after the task was taken away confirms the change and shows nothing', async () => {
  const task = await office.newTask();
  const send = (
    (key) => () =>
      agent.ok.patch(`/tasks/${task.id}`, { version: 1, status: 'in_progress' }, { key })
  )(randomUUID());
  await reassign(await send());
  assert.deepEqual(await send(), { id: task.id, visible: false });
});

test("a chained change builds on its author's previous one, never on a colleague's", async () => {
  const task = await office.newTask();
  const [first, second] = [randomUUID(), randomUUID()];
  const path = `/tasks/${task.id}`;
  await agent.ok.patch(path, { version: 1, status: 'in_progress' }, { key: first });
  await manager.ok.post(`${path}/notes`, { note: 'Notes raise no version.' });
  const blocked = await agent.ok.patch(
    path,
    { after: first, status: 'blocked', note: 'Gate locked' },
    { key: second },
  );
  await office.advance(blocked, ['in_progress'], 'manager');
  assertRefused(await agent.patch(path, { after: second, status: 'done' }), 409, 'conflict');
});

test("a chain cannot hang on another task's change, or on an unknown one", async () => {
  const [one, two] = [await office.newTask(), await office.newTask()];
  const key = randomUUID();
  await agent.ok.patch(`/tasks/${one.id}`, { version: 1, status: 'in_progress' }, { key });
  await office.advance(two, ['in_progress']);
  for (const after of [key, randomUUID()]) {
    assertRefused(
      await agent.patch(`/tasks/${two.id}`, { after, status: 'done' }),
      409,
      'earlier_change_refused',
    );
  }
});

test('a refused change and those chained to it are kept once, for their author and managers', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  await reassign(task);
  const key = randomUUID();
  const block = () =>
    agent.patch(
      `/tasks/${task.id}`,
      { version: 2, status: 'blocked', note: 'Dog in the yard' },
      { key },
    );
  assertRefused(await block(), 409, 'conflict');
  assertRefused(await block(), 409, 'conflict');
  assertRefused(
    await agent.patch(`/tasks/${task.id}`, { after: key, status: 'in_progress' }),
    409,
    'earlier_change_refused',
  );
  const visit = await agent.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' });
  assert.equal(visit.task, null);

  assert.deepEqual(
    (await eventsOf(task)).slice(2).map(({ kind, note, refusal }) => [kind, note, refusal]),
    [
      ['not_applied', 'Dog in the yard', 'conflict'],
      ['not_applied', null, 'earlier_change_refused'],
      ['visit', null, null],
    ],
  );
  assert.deepEqual(
    (await eventsOf(task, agent2)).map(({ kind }) => kind),
    ['status', 'assigned', 'visit'],
  );
});

test("times are corrected by the phone's clock, and marked where it cannot be trusted", async () => {
  const task = await office.newTask();
  clock.advance(3 * HOUR);
  const tapped = clock.now() - HOUR;
  async function noteFrom({
    slowAtTap = 0,
    slowNow = slowAtTap,
    knownOffset = slowAtTap,
    at = tapped,
  }) {
    const body = { note: 'Seen', capturedAt: toIso(at - slowAtTap), clockOffsetMs: knownOffset };
    const headers = { 'x-device-time': toIso(clock.now() - slowNow) };
    const event = await agent.ok.post(`/tasks/${task.id}/notes`, body, { headers });
    return [Date.parse(event.at) - tapped, event.timeUnconfirmed];
  }
  assert.deepEqual(await noteFrom({ slowAtTap: 5 * MINUTE }), [0, false]);
  assert.deepEqual(await noteFrom({ slowAtTap: 5 * MINUTE + 1 }), [0, true]);
  assert.deepEqual(await noteFrom({ slowAtTap: 2 * DAY }), [0, true]);
  assert.deepEqual(await noteFrom({ slowAtTap: 3 * HOUR, slowNow: 0 }), [0, true]);
  // The request took twelve seconds to arrive.
  assert.deepEqual(await noteFrom({ slowNow: 12_000 }), [0, false]);
  // The phone knew no offset, or one that would put the tap in the future or before the task.
  assert.deepEqual(await noteFrom({ slowAtTap: MINUTE, knownOffset: null }), [0, false]);
  assert.deepEqual(await noteFrom({ knownOffset: 3 * HOUR }), [0, true]);
  assert.deepEqual(await noteFrom({ knownOffset: -3 * HOUR }), [0, true]);
  // Neither offset passes five minutes, but they differ by more.
  assert.deepEqual(await noteFrom({ slowAtTap: 3 * MINUTE, slowNow: -3 * MINUTE }), [0, true]);
  assert.deepEqual(await noteFrom({ at: tapped + DAY }), [HOUR, true]);
  assert.deepEqual(await noteFrom({ at: tapped - DAY }), [-DAY, true]);
});

test('a malformed key or clock is refused by name', async () => {
  const task = await office.newTask();
  for (const name of ['Idempotency-Key', 'X-Device-Time']) {
    const answer = await agent.post(
      `/tasks/${task.id}/notes`,
      { note: 'Hi' },
      { headers: { [name]: 'soon' } },
    );
    assert.deepEqual([answer.status, answer.body.field], [422, name]);
  }
  assert.deepEqual(await eventsOf(task), []);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import times from 'lodash/times.js';
import { stepsOf } from '../../domain/tasks/task-steps.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { personIn } from '../support/phone.js';
import { metresFromDoor } from '../support/records.js';

const office = await openOffice();
after(office.close);
const agent = office.as('agent');
const headers = { prefer: 'timeline=latest' };

const task = await office.advance(await office.newTask({ requiresLocation: true }), [
  'in_progress',
]);
const path = `/tasks/${task.id}`;
await agent.ok.post('/location-checks', { taskId: task.id, ...metresFromDoor(20), accuracyM: 9 });
await agent.ok.post(`${path}/visits`, { outcome: 'handed_to_person' });
await Promise.all(times(120, (index) => agent.ok.post(`${path}/notes`, { note: `Note ${index}` })));

test('the server compresses its answers for those who accept it, and only for them', async () => {
  const ask = (encoding) =>
    office.app.inject({
      url: `/api${path}`,
      headers: { authorization: `Bearer ${agent.token}`, 'accept-encoding': encoding },
    });
  const plain = (await ask('identity')).rawPayload;
  for (const [encoding, unpack] of Object.entries({ gzip: gunzipSync, br: brotliDecompressSync })) {
    const { rawPayload } = await ask(encoding);
    assert.deepEqual(unpack(rawPayload), plain);
    assert.ok(rawPayload.length < plain.length / 5);
  }
});

test('a short timeline keeps the old events on which the next step depends', async () => {
  const [whole, short] = [await agent.ok.get(path), await agent.ok.get(path, { headers })];
  assert.deepEqual([whole.events.length, whole.shortened, short.shortened], [124, undefined, true]);
  assert.deepEqual(short.events.slice(4), whole.events.slice(-30));
  assert.deepEqual(
    short.events.slice(0, 4).map(({ kind }) => kind),
    ['assigned', 'status', 'check_in', 'visit'],
  );
  const steps = stepsOf(short, await personIn(office, 'agent'), office.clock.now());
  assert.deepEqual(steps.next, ['done', 'visit']);
});

test('a write answers briefly when asked to, and its key still stands for the same write', async () => {
  const note = [`${path}/notes`, { note: 'Ring twice.' }];
  const key = randomUUID();
  const first = await agent.ok.post(...note, { key });
  const replay = await agent.ok.post(...note, { key, headers });
  assert.equal(replay.id, first.id);
  assert.deepEqual([first.task.events.length, replay.task.events.length], [125, 34]);
  const done = await agent.ok.patch(path, { version: 2, status: 'done' }, { headers });
  assert.deepEqual([done.status, done.events.length], ['done', 33]);
});

test('a few very long notes also make a timeline short', async () => {
  const { id } = await office.newTask();
  for (const note of times(10, () => 'x'.repeat(5000))) {
    await agent.ok.post(`/tasks/${id}/notes`, { note });
  }
  assert.equal((await agent.ok.get(`/tasks/${id}`, { headers })).events.length, 5);
});

test('the pages of a timeline hold each event once, latest first, for those who see the task', async () => {
  const first = await agent.ok.get(`${path}/events?limit=100`);
  const { events } = await agent.ok.get(path);
  await agent.ok.post(`${path}/notes`, { note: 'Between two pages.' });
  const second = await agent.ok.get(`${path}/events?limit=100&cursor=${first.next}`);
  assert.deepEqual([[...first.items, ...second.items], second.next], [events.reverse(), null]);
  assertRefused(await office.as('agent2').get(`${path}/events`), 404, 'not_found');
});

test('a list leaves out the rows that its caller holds, until they change', async () => {
  const [changing] = [await office.newTask({ assignee: 'agent2' })];
  await office.newTask({ assignee: 'agent2' });
  const list = (held) => office.as('agent2').ok.get('/tasks', { headers: { 'x-held': held } });
  const { digests, ...page } = await list('none');
  assert.deepEqual(page, await office.as('agent2').ok.get('/tasks'));
  assert.deepEqual(await list(digests.join('')), { ...page, items: [], digests });
  await office.advance(changing, ['in_progress'], 'agent2');
  const { items } = await list(digests.join(''));
  assert.deepEqual(
    items.map(({ id, status }) => [id, status]),
    [[changing.id, 'in_progress']],
  );
});

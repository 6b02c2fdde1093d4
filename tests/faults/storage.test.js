import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import chunk from 'lodash/chunk.js';
import { LIMITS } from '../../domain/limits.js';
import { DAY, toIso } from '../../domain/time.js';
import { FORMAT } from '../../src/data/outbox/outbox-entry.js';
import { openOffice } from '../support/office.js';
import { phoneOf } from '../support/phone.js';
import { androidStorage, memoryStorage } from '../support/phone-storage.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

const office = await openOffice();
after(() => office.close());

const outboxRows = async (storage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith('outbox/'));

test('500 cases with long notes fit within Android’s limits, and all load after an offline restart', async () => {
  const agent = office.as('agent2');
  const note = 'لا أحد في المنزل. Personne à l’adresse. '.repeat(200).slice(0, LIMITS.note);
  const rows = toCsv([HEADINGS, ...caseRows(500)]);
  const preview = await office.as('secretary').ok.post('/imports?limit=0', fileForm(rows));
  const { caseIds } = await office.as('secretary').ok.post(`/imports/${preview.id}/commit`);
  const assignment = { assigneeIds: [agent.id], type: 'service', dueAt: toIso(Date.now() + DAY) };
  await office.as('manager').ok.post('/tasks/bulk', { ...assignment, caseIds });
  const phone = await phoneOf(office, 'agent2', { storage: androidStorage() });
  async function fill(id) {
    await agent.ok.post(`/tasks/${id}/notes`, { note });
    await agent.ok.post(`/tasks/${id}/visits`, { outcome: 'other', note });
    await agent.ok.post(`/tasks/${id}/notes`, { note: 'Call before coming.' });
  }
  for (const ids of chunk([...phone.caches.tasks.items().keys()], 20))
    await Promise.all(ids.map(fill));
  await phone.fetchAhead();

  phone.hasSignal = false;
  await phone.restart();
  const tasks = [...phone.caches.tasks.items().values()];
  assert.deepEqual([tasks.length, phone.caches.cases.items().size], [500, 500]);
  assert.ok(tasks.every(({ events }) => events.at(-1).note === 'Call before coming.'));
  assert.ok(tasks.every(({ shortened }) => shortened));

  // Some 4 MB of unsent work: more than is free, so the cache has to make way.
  for (const task of tasks) await phone.record.addNote({ task, note });
  assert.equal((await outboxRows(phone.storage)).length, 500);
});

test('with the storage full, a tap says so and nothing pretends to be saved', async () => {
  const { id } = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.storage.isFull = true;
  const tap = () => phone.record.changeStatus({ task: phone.view(id), status: 'in_progress' });
  await assert.rejects(tap(), { kind: 'storage_full' });
  assert.deepEqual([phone.view(id).status, phone.outbox.entries()], ['assigned', []]);

  phone.storage.isFull = false;
  await tap();
  assert.equal(phone.view(id).status, 'in_progress');
});

test('a visit whose status change finds no room leaves no row behind', async () => {
  const { id } = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.storage.multiSet = async ([[key, text]]) => {
    phone.storage.rows.set(key, text);
    throw new Error('QuotaExceededError');
  };
  const input = { task: phone.view(id), visit: { outcome: 'refused' }, nextStatus: 'in_progress' };
  await assert.rejects(phone.record.recordVisit(input), { kind: 'storage_full' });
  assert.deepEqual(await outboxRows(phone.storage), []);
});

test('a refresh of the offline copy, even after a restart, carries only what has changed', async () => {
  const [changed, lost, untouched] = [
    await office.newTask(),
    await office.newTask(),
    await office.newTask(),
  ];
  const phone = await phoneOf(office, 'agent');
  await phone.restart();
  const carried = [];
  phone.intercept = async (request, pass) => {
    const reply = await pass();
    carried.push(...JSON.parse(reply.data).items.map(({ id }) => id));
    return reply;
  };
  await phone.fetchAhead();
  assert.deepEqual(carried, []);

  const manager = office.as('manager').ok;
  await manager.post(`/tasks/${changed.id}/notes`, { note: 'Ring twice.' });
  await manager.patch(`/tasks/${lost.id}`, { version: 1, assigneeId: office.people.agent2.id });
  await phone.fetchAhead();
  await phone.restart();
  assert.ok(carried.includes(changed.id));
  assert.ok(!carried.includes(untouched.id) && !carried.includes(untouched.caseId));
  assert.equal(phone.view(changed.id).events.at(-1).note, 'Ring twice.');
  assert.equal(phone.view(lost.id), undefined);
  assert.deepEqual(phone.view(untouched.id).events, untouched.events);
});

test('a slow answer does not replace a change that was confirmed after it was asked for', async () => {
  const { id } = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.intercept = async (request, pass) => {
    const reply = await pass();
    if (request.url === '/offline/tasks') {
      await phone.record.changeStatus({ task: phone.view(id), status: 'in_progress' });
      await phone.sendFieldWork();
    }
    return reply;
  };
  await phone.fetchAhead();
  await phone.restart();
  assert.equal(phone.view(id).status, 'in_progress');
});

for (let format = 1; format <= FORMAT; format += 1) {
  test(`an outbox written in format ${format} still opens and is sent`, async () => {
    const { id } = await office.newTask({ requiresLocation: true });
    const { agent } = office.people;
    const file = new URL(`samples/outbox-format-${format}.json`, import.meta.url);
    const sample = (await readFile(file, 'utf8'))
      .replaceAll('USER', agent.id)
      .replaceAll('COUNCIL', agent.councilId)
      .replaceAll('TASK', id);
    const rows = Object.entries(JSON.parse(sample)).map(([key, row]) => [key, JSON.stringify(row)]);
    const phone = await phoneOf(office, 'agent', { storage: memoryStorage(new Map(rows)) });
    assert.equal(phone.view(id).status, 'done');

    await phone.sendFieldWork();
    const { events } = await office.as('manager').ok.get(`/tasks/${id}`);
    const kinds = events.map(({ kind }) => kind);
    assert.deepEqual(kinds, ['assigned', 'status', 'check_in', 'note', 'visit', 'status']);
    assert.equal(events[4].visit.payment?.amount, format === 1 ? undefined : '120.00');
    const left = phone.outbox.entries().map(({ kind, refusal }) => [kind, refusal?.code]);
    assert.deepEqual(left, [
      ['status', 'conflict'],
      ['photo', undefined],
    ]);
  });
}

test('damaged rows, and rows of a later release, are left alone and hold nothing up', async () => {
  const { id } = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.storage.rows.set(`${phone.outbox.prefix}damaged`, '{"format":1,"ke');
  phone.storage.rows.set(`${phone.outbox.prefix}later`, JSON.stringify({ format: FORMAT + 1 }));
  await phone.restart();
  await phone.record.changeStatus({ task: phone.view(id), status: 'in_progress' });
  await phone.sendFieldWork();
  assert.equal(phone.view(id).version, 2);
  assert.equal((await outboxRows(phone.storage)).length, 2);
});

import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import times from 'lodash/times.js';
import { DAY, HOUR, toIso } from '../../domain/time.js';
import { createHttp } from '../../src/data/http/http.js';
import { createPace } from '../../src/data/http/pace.js';
import { uploadBytes } from '../../src/data/http/resumable-upload.js';
import { openOffice } from '../support/office.js';
import { networkError, phoneOf } from '../support/phone.js';
import { PDF_BYTES } from '../support/uploads.js';

const office = await openOffice({ startAt: '2027-03-10T09:00:00Z' });
after(office.close);

const inDays = (days) => toIso(office.clock.now() + days * DAY + HOUR);
const copiedIds = (phone) => [...phone.caches.tasks.items().keys()];

test("a link that carries one page at a time gives today's tasks first, and then the whole copy", async () => {
  const phone = await phoneOf(office, 'agent2');
  const assign = (days) => office.newTask({ assignee: 'agent2', dueAt: inDays(days) });
  const backlog = await Promise.all(times(30, () => assign(0)));
  office.clock.advance(2 * DAY);
  const later = await Promise.all(times(10, () => assign(5)));
  const today = await assign(0);
  const note = { note: 'Long. '.repeat(800) };
  await Promise.all(
    [...backlog, ...later].map(({ id }) => office.as('agent2').ok.post(`/tasks/${id}/notes`, note)),
  );

  const carried = [];
  async function fetchOnePage() {
    let pagesLeft = 1;
    phone.intercept = async (request, pass) => {
      if (request.url === '/offline/tasks' && pagesLeft-- === 0) throw networkError();
      const reply = await pass();
      if (request.url === '/offline/tasks') carried.push(...JSON.parse(reply.data).items);
      return reply;
    };
    const failure = await phone.fetchAhead().catch((error) => error);
    await phone.restart();
    return failure?.kind;
  }

  assert.equal(await fetchOnePage(), 'offline');
  assert.equal(carried[0].id, today.id);
  assert.deepEqual(phone.view(today.id).events, today.events);
  assert.ok(!later.some(({ id }) => copiedIds(phone).includes(id)));
  assert.deepEqual([await fetchOnePage(), await fetchOnePage()], ['offline', undefined]);
  assert.deepEqual([copiedIds(phone).length, carried.length], [41, 41]);
});

test("a list's rows stay through an older page of the copy, which adds their details", async () => {
  const phone = await phoneOf(office, 'agent');
  const known = await office.newTask();
  let fresh;
  phone.intercept = async (request, pass) => {
    const reply = await pass();
    if (request.url === '/offline/tasks') {
      fresh = await office.newTask();
      await office.advance(known, ['in_progress']);
      const { items } = await office.as('agent').ok.get('/tasks');
      await phone.caches.tasks.putListed(items, phone.caches.tasks.mark());
    }
    return reply;
  };
  await phone.fetchAhead();
  await phone.restart();
  const { status, events } = phone.view(known.id);
  assert.deepEqual([status, events], ['in_progress', known.events]);
  assert.equal(phone.view(fresh.id).shortened, true);

  phone.intercept = (_request, pass) => pass();
  const handOver = { version: 2, assigneeId: office.people.agent2.id };
  await office.as('manager').ok.patch(`/tasks/${known.id}`, handOver);
  await phone.fetchAhead();
  assert.deepEqual([copiedIds(phone), phone.view(fresh.id).events], [[fresh.id], fresh.events]);
});

test('an upload outlives lost parts, lost answers and a restart, and sends no byte twice that arrived', async () => {
  const path = `/cases/${(await office.newCase()).id}/attachments`;
  const content = Buffer.concat([PDF_BYTES, randomBytes(200_000)]);
  const file = { uploadId: randomUUID(), name: 'deed.pdf', bytes: Uint8Array.from(content).buffer };
  const phone = await phoneOf(office, 'secretary');
  const fates = ['arrives', 'lost', 'answer lost', 'app closed'];
  let arrived = 0;
  phone.intercept = async (request, pass) => {
    if (request.method !== 'put') return pass();
    const fate = fates.shift();
    if (fate === 'app closed') throw new Error(fate);
    if (fate === 'lost') throw networkError();
    request.data = Buffer.from(request.data);
    arrived += request.data.length;
    const reply = await pass();
    if (fate === 'answer lost') throw networkError();
    return reply;
  };
  await assert.rejects(uploadBytes(phone.http, path, file), /app closed/);
  await phone.restart();
  const { id } = await uploadBytes(phone.http, path, file);
  assert.equal((await uploadBytes(phone.http, path, file)).id, id);
  assert.equal(arrived, content.length);
  assert.deepEqual(await office.as('secretary').ok.get(`/attachments/${id}/file`), content);
});

/** A call to a server that answers only as the test tells it, while the test moves the clock. */
async function slowCall(t) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const http = createHttp({ baseUrl, credentials: {}, now: Date.now, newKey: randomUUID });
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  let onProgress;
  const answer = http({ url: '/', onDownloadProgress: () => onProgress() });
  const [, response] = await once(server, 'request');
  const trickle = (text) =>
    new Promise((resolve) => {
      onProgress = resolve;
      response.write(text);
    });
  return { answer, response, trickle };
}

test('an answer that takes minutes arrives as long as it moves', async (t) => {
  const { answer, response, trickle } = await slowCall(t);
  for (const letter of times(40, () => 'x')) {
    await Promise.race([trickle(letter), answer]);
    t.mock.timers.tick(7000);
  }
  response.end();
  assert.equal((await answer).length, 40);
});

test('an answer that stops moving counts as offline', async (t) => {
  const { answer, trickle } = await slowCall(t);
  await trickle('x');
  t.mock.timers.tick(8000);
  await assert.rejects(answer, { kind: 'offline' });
});

test('refreshes go at once, then at a steady pace, and at once again after a quiet time', (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const waitForTurn = createPace(3);
  function takeTurn() {
    const wait = waitForTurn(1000);
    t.mock.timers.tick(wait);
    return wait;
  }
  assert.deepEqual(times(5, takeTurn), [0, 0, 0, 1000, 1000]);
  t.mock.timers.tick(HOUR);
  assert.deepEqual(times(4, takeTurn), [0, 0, 0, 1000]);
});

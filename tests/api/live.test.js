import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { TOPICS } from '../../domain/live-protocol.js';
import { startServer } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { transact } from '../../server/db/transact.js';
import { audience, hint } from '../../server/live/hints.js';
import { listenAs, openSocket } from '../support/live-client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);
const [manager, admin] = [office.as('manager'), office.as('admin')];

const opened = [];
afterEach(() => opened.splice(0).forEach((client) => client.close()));

const hintTo = (to, topics) => transact(office.context, async (work) => hint(work, to, topics));

/** Hints keep their order, so once this one has come, every earlier one has. */
async function topicsHeard(...clients) {
  await hintTo([audience.everyone], ['marker']);
  const heard = await Promise.all(clients.map((client) => client.hears('marker')));
  const topicsOf = (messages) => new Set(messages.flatMap(({ topics = [] }) => topics));
  return heard.map((messages) => [...topicsOf(messages)].filter((it) => it !== 'marker').sort());
}

async function listen(name, { council, url = office.url } = {}) {
  const client = await listenAs(url, office.as(name, council));
  opened.push(client);
  await topicsHeard(client);
  return client;
}

async function listenAll(...names) {
  const clients = [];
  for (const name of names) clients.push(await listen(name));
  await topicsHeard(...clients);
  for (const client of clients) client.messages.length = 0;
  return clients;
}

test('a change is hinted to those who see the task, and the hint says nothing of it', async () => {
  const task = await office.newTask();
  const [own, colleague, boss, stranger] = await listenAll('agent', 'agent2', 'manager', 'other');
  await manager.ok.post(`/tasks/${task.id}/notes`, { note: 'Ring twice.' });
  assert.deepEqual(await own.hears('tasks'), [
    { type: 'hint', topics: ['tasks', 'cases', 'notifications'] },
  ]);
  assert.deepEqual(await topicsHeard(colleague, boss, stranger), [[], ['cases', 'tasks'], []]);
});

test('a reassignment reaches the former assignee, whose list loses the task', async () => {
  const task = await office.newTask();
  const former = await listen('agent');
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: office.people.agent2.id });
  assert.deepEqual(await topicsHeard(former), [['cases', 'notifications', 'tasks']]);
});

test('a colleague’s visit and a payment reach every agent on the case', async () => {
  const { caseId } = await office.newTask();
  const theirs = await office.newTask({ caseId, assignee: 'agent2' });
  const [own, stranger] = await listenAll('agent', 'other');
  await office.as('agent2').ok.post(`/tasks/${theirs.id}/visits`, { outcome: 'refused' });
  assert.deepEqual(await topicsHeard(own, stranger), [['cases'], []]);
  const payment = { caseId, kind: 'collection', amount: '200', date: '2020-01-01' };
  await manager.ok.post('/finance/lines', payment);
  assert.deepEqual(await topicsHeard(own), [['attachments', 'cases', 'tasks']]);
});

test('a change to a case reaches its agent and the accountant, and no other agent', async () => {
  const { caseId } = await office.newTask();
  const [own, colleague, accountant] = await listenAll('agent', 'agent2', 'accountant');
  await manager.ok.patch(`/cases/${caseId}`, { version: 1, court: 'Tribunal de Metz' });
  assert.deepEqual(await topicsHeard(own, colleague, accountant), [
    ['attachments', 'cases', 'tasks'],
    [],
    ['attachments', 'cases', 'finance'],
  ]);
});

test('a change that is undone is hinted to nobody', async () => {
  const client = await listen('manager');
  const undone = transact(office.context, async (work) => {
    hint(work, [audience.everyone], ['tasks']);
    throw new Error('Undone');
  });
  await assert.rejects(undone, /Undone/);
  assert.deepEqual(await topicsHeard(client), [[]]);
});

test('a client learns whether anything changed between its fetch and its socket', async () => {
  const fresh = await openOffice();
  async function missed(name) {
    const client = await openSocket(fresh.url, { ...fresh.as(name), fetchedMsAgo: 60_000 });
    return (await client.until(({ type }) => type === 'ready')).at(-1).missed;
  }
  const witness = await listenAs(fresh.url, fresh.as('manager'));
  await fresh.newTask();
  await witness.hears('tasks');
  const answers = [await missed('agent'), await missed('agent2')];
  await fresh.close();
  assert.deepEqual(answers, [true, false]);
});

test('a socket is refused for a bad greeting, an unknown token or another council', async () => {
  const refusal = async (greeting) => (await openSocket(office.url, greeting)).closed;
  assert.deepEqual(await refusal('hello'), [4400, 'bad_request']);
  assert.deepEqual(await refusal({ token: 'unknown' }), [4401, 'signed_out']);
  const foreign = { token: manager.token, councilId: office.councils.second.id };
  assert.deepEqual(await refusal(foreign), [4403, 'access_disabled']);
  assert.equal((await refusal('x'.repeat(5000)))[0], 1009);
});

test('one sign-in may hold twenty sockets', async () => {
  const person = await office.addPerson('tabs', []);
  for (let count = 0; count < 20; count += 1) opened.push(await listenAs(office.url, person));
  const { closed } = await openSocket(office.url, person);
  assert.deepEqual(await closed, [4429, 'too_many_requests']);
});

test('signing out closes that device’s socket and leaves the others', async () => {
  const kept = await listen('secretary');
  await office.signIn('secretary');
  const ended = await listen('secretary');
  await office.as('secretary').ok.post('/auth/sign-out', {});
  assert.deepEqual(await ended.closed, [4401, 'signed_out']);
  assert.deepEqual(await topicsHeard(kept), [[]]);
  await office.signIn('secretary');
});

test('deactivation closes the socket', async () => {
  const { id } = await office.addPerson('leaver', []);
  const client = await listen('leaver');
  await admin.ok.patch(`/users/${id}`, { active: false });
  assert.deepEqual(await client.closed, [4403, 'access_disabled']);
});

test('someone whose role loses a flag is told to refetch, and hears no more under it', async () => {
  await office.addPerson('watcher', ['task.view_all']);
  const client = await listen('watcher');
  await admin.ok.patch(`/roles/${office.people.watcher.roleId}`, { permissions: [] });
  await client.hears('account');
  await office.newTask();
  assert.deepEqual(await topicsHeard(client), [[]]);
});

const onPostgres = { skip: !office.env.DATABASE_URL && 'needs TEST_DATABASE_URL' };

async function withSecondServer(work) {
  const settings = { ...office.context.settings, logLevel: 'silent' };
  const { app, url } = await startServer(await openContext(settings));
  await work(url).finally(() => app.close());
}

test('changes through one server reach the sockets of another', onPostgres, () =>
  withSecondServer(async (url) => {
    const { id } = await office.addPerson('roamer', []);
    const client = await listen('roamer', { url });
    await office.newTask({ assignee: 'roamer' });
    assert.deepEqual(await topicsHeard(client), [['cases', 'notifications', 'tasks']]);

    const crowd = Array.from({ length: 500 }, (_, index) => audience.member(id, `${id}${index}`));
    await hintTo([...crowd, audience.person(id)], ['finance']);
    await client.hears('finance');

    await admin.ok.patch(`/users/${id}`, { active: false });
    assert.deepEqual(await client.closed, [4403, 'access_disabled']);
  }),
);

test('after losing PostgreSQL, servers listen again and tell everyone to refetch', onPostgres, () =>
  withSecondServer(async (url) => {
    const client = await listen('agent', { url });
    const database = new pg.Client(office.env.DATABASE_URL);
    await database.connect();
    await database.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'owm_hints'`);
    await database.end();

    assert.deepEqual((await client.hears('account')).at(-1).topics, TOPICS);
    while (!office.logs.join().includes('are back')) await setTimeout(20);
    await topicsHeard(client);
    await office.newTask();
    await client.hears('notifications');
  }),
);

test('a plain request to the socket’s address is told what it needs', async () => {
  const { status, body } = await manager.get('/live');
  assert.deepEqual([status, body.code], [426, 'upgrade_required']);
});

test('a corrected position reaches the secretary who has the case open', async () => {
  const task = await office.newTask();
  const secretary = await listenAs(office.url, office.as('secretary'));
  opened.push(secretary);
  await topicsHeard(secretary);
  await manager.ok.post(`/tasks/${task.id}/position`, { lat: 48, lon: 6, reason: 'At the back.' });
  await secretary.hears('cases');
});

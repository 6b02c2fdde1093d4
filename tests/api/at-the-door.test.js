import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import { orderRecounts, statements } from '../../server/db/migrations/20-at-the-door.js';
import { transact } from '../../server/db/transact.js';
import { rebuildFinance } from '../../server/finance/rebuild.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
after(office.close);
const [manager, agent, agent2] = ['manager', 'agent', 'agent2'].map((name) => office.as(name));

const REACHING = { debtorPhone: '06 39 98 00 01', accessNotes: 'Bât B, code 47A12' };
const factsOf = (task) => pick(task, 'debtorPhone', 'accessNotes', 'balance', 'instructions');
const book = (caseId, kind, amount) =>
  manager.ok.post('/finance/lines', { caseId, kind, amount, date: '2027-03-15' });
const visit = (by, task, body) =>
  by.ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there', ...body });

test('a task tells its agent what she needs at the door, and an administrator none of it', async () => {
  const { id: caseId } = await office.newCase(REACHING);
  const { id } = await office.newTask({ caseId, instructions: ' Serve the order. ' });
  const facts = { ...REACHING, balance: '1250.50', instructions: 'Serve the order.' };
  assert.deepEqual(factsOf(await agent.ok.get(`/tasks/${id}`)), facts);
  assert.deepEqual((await agent.ok.get(`/tasks?caseId=${caseId}`)).items.map(factsOf), [facts]);
  const hidden = factsOf(await office.as('admin').ok.get(`/tasks/${id}`));
  assert.deepEqual(Object.values(hidden), [null, null, null, null]);
});

test('instructions given in bulk stand on every task', async () => {
  const caseIds = [(await office.newCase()).id, (await office.newCase()).id];
  const terms = { type: 'service', dueAt: '2027-03-20', instructions: 'Leave the notice.' };
  await manager.ok.post('/tasks/bulk', { ...terms, caseIds, assigneeIds: [agent.id] });
  for (const id of caseIds) {
    assert.equal((await agent.ok.get(`/cases/${id}`)).tasks[0].instructions, terms.instructions);
  }
});

test('new instructions are announced, and put no waiting change in conflict', async () => {
  const task = await office.newTask({ instructions: 'Ring.' });
  const path = `/tasks/${task.id}`;
  const seen = { instructions: 'Ring.' };
  const edited = await manager.ok.patch(path, { instructions: 'Knock.', seen });
  assert.deepEqual(
    [edited.instructions, edited.events.at(-1).kind],
    ['Knock.', 'instructions_changed'],
  );
  assert.equal((await agent.ok.get('/notifications')).items[0].title, 'Instructions changed');
  await agent.ok.patch(path, { version: task.version, status: 'in_progress' });

  assertRefused(await manager.patch(path, { instructions: 'Shout.', seen }), 409, 'conflict');
  assertRefused(await office.as('admin').patch(path, { instructions: '' }), 422, 'not_allowed');
  const both = { version: 2, status: 'done', instructions: '' };
  assertRefused(await manager.patch(path, both), 422, 'one_change_only');
  assert.equal((await manager.ok.patch(path, { instructions: '' })).instructions, null);
  await office.advance({ ...task, version: 2 }, ['done']);
  assertRefused(await manager.patch(path, { instructions: 'Late.' }), 422, 'task_finished');
});

test('what is left to pay follows fees, payments, reversals and corrections, everywhere', async () => {
  const { id: caseId, reference } = await office.newCase({ amountDue: '1000' });
  const task = await office.newTask({ caseId });
  async function assertLeft(balance) {
    const inCopy = (await agent.ok.get('/offline/tasks')).items.find(({ id }) => id === task.id);
    const shown = [
      await agent.ok.get(`/tasks/${task.id}`),
      await agent.ok.get(`/cases/${caseId}`),
      (await agent.ok.get(`/cases?q=${reference}`)).items[0],
      inCopy,
    ];
    for (const each of shown) assert.equal(each.balance, balance);
  }
  await book(caseId, 'collection', '200');
  await assertLeft('800.00');
  await book(caseId, 'fee', '50.25');
  const tooMuch = await book(caseId, 'collection', '5000');
  await assertLeft('0.00');
  await manager.ok.post(`/finance/lines/${tooMuch.id}/reversal`, { reason: 'Wrong case.' });
  await manager.ok.patch(`/cases/${caseId}`, { version: 1, amountDue: '900' });
  await assertLeft('750.25');

  await office.context.database.writer.updateTable('cases').set({ linesTotal: null }).execute();
  await transact(office.context, (work) => rebuildFinance(work, office.people.agent.councilId));
  await assertLeft('750.25');

  await office.context.database.writer.updateTable('cases').set({ linesTotal: null }).execute();
  const upgrade = statements().find((step) => step.startsWith('update cases'));
  await transact(office.context, ({ db }) => sql.raw(upgrade).execute(db));
  await assertLeft('750.25');
});

test('a case gives the time and outcome of a colleague’s visit, and nothing else of it', async () => {
  const { caseId } = await office.newTask();
  assert.equal((await agent.ok.get(`/cases/${caseId}`)).latestVisits, undefined);
  const theirs = await office.newTask({ caseId, assignee: 'agent2' });
  const first = await visit(agent2, theirs, { note: 'A dog barked.' });
  const second = await visit(agent2, theirs, { outcome: 'refused' });
  const { latestVisits, tasks } = await agent.ok.get(`/cases/${caseId}`);
  assert.deepEqual(latestVisits, [
    { id: second.id, at: second.at, outcome: 'refused' },
    { id: first.id, at: first.at, outcome: 'nobody_there' },
  ]);
  assert.equal(tasks.length, 1);
});

test('the latest visit names the day to return, and the deadline stays', async () => {
  const task = await office.newTask();
  const earlier = new Date(office.clock.now() + 1000).toISOString();
  office.clock.advance(60_000);
  const saved = await visit(agent, task, { returnOn: '2027-04-01' });
  assert.deepEqual([saved.visit.returnOn, saved.task.returnOn], ['2027-04-01', '2027-04-01']);
  await visit(agent, task, { returnOn: '2027-03-16', capturedAt: earlier });
  const read = () => agent.ok.get(`/tasks/${task.id}`);
  assert.deepEqual(pick(await read(), 'returnOn', 'dueAt', 'version'), {
    ...pick(task, 'dueAt', 'version'),
    returnOn: '2027-04-01',
  });
  await visit(agent, task, { outcome: 'refused' });
  assert.equal((await read()).returnOn, null);
  const impossible = { outcome: 'nobody_there', returnOn: '2027-02-30' };
  assertRefused(await agent.post(`/tasks/${task.id}/visits`, impossible), 422, 'date_invalid');
});

test('a line that an earlier release dated in the future is left to pay from its own day', async () => {
  const { id: caseId } = await office.newCase({ amountDue: '1000' });
  const { id } = await book(caseId, 'fee', '80');
  await transact(office.context, async ({ db }) => {
    await db
      .updateTable('finance_lines')
      .set({ date: '2027-03-20' })
      .where('id', '=', id)
      .execute();
    await sql.raw(orderRecounts('2027-03-15')).execute(db);
  });
  async function leftToPay() {
    await office.context.jobs.catchUp();
    return (await manager.ok.get(`/cases/${caseId}`)).balance;
  }
  assert.equal(await leftToPay(), '1000.00');
  await book(caseId, 'collection', '200');
  assert.equal(await leftToPay(), '800.00');
  office.clock.set('2027-03-19T23:00:00Z');
  assert.equal(await leftToPay(), '880.00');
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { countTasks, taskMatcher } from '../../domain/tasks/task-filter.js';
import { compareTasks } from '../../domain/tasks/task-order.js';
import { DAY } from '../../domain/time.js';
import { assertRefused, readEveryPage } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2027-03-20T09:00:00Z' });
after(office.close);
const [agent, manager] = [office.as('agent'), office.as('manager')];

const debtors = ['Lefèvre Hélène', 'أَحْمَد العلوي', 'Remise 100% SARL', 'Jean Dupont'];
const cases = await Promise.all(debtors.map((debtorName) => office.newCase({ debtorName })));
const ways = [
  [],
  ['in_progress'],
  ['in_progress', 'done'],
  ['cancelled'],
  ['in_progress', 'blocked'],
];
for (let index = 0; index < 30; index += 1) {
  const task = await office.newTask({
    caseId: cases[index % 4].id,
    assignee: index % 3 ? 'agent' : 'agent2',
    type: index % 2 ? 'service' : 'seizure',
    dueAt: `2027-03-${25 + (index % 7)}`,
  });
  await office.advance(task, ways[index % 5], 'manager');
}
// The day on which Paris moves to summer time has 23 hours.
office.clock.set('2027-03-28T00:30:00Z');

const readAll = (who, filter, limit) => readEveryPage(who, '/tasks', { ...filter, limit });
const everything = await readAll(manager, { scope: 'office' }, 200);
const viewpoint = (who) => ({ userId: who.id, now: office.clock.now(), zone: 'Europe/Paris' });

test('an agent gets their own tasks, even when asking for the office', async () => {
  const tasks = await readAll(agent, { scope: 'office' }, 7);
  assert.equal(tasks.length, 20);
  assert.ok(tasks.every(({ assigneeId }) => assigneeId === agent.id));
  assert.deepEqual(await readAll(manager, {}, 7), []);
  assert.deepEqual(await readAll(office.as('other'), { scope: 'office' }, 7), []);
});

test('open tasks come first by due time, then finished ones, latest first', () => {
  const dues = (tasks) => tasks.map(({ dueAt }) => dueAt);
  const [open, finished] = [everything.slice(0, 18), everything.slice(18)];
  assert.ok(finished.every(({ status }) => ['done', 'cancelled'].includes(status)));
  assert.deepEqual(dues(open), dues(open).sort());
  assert.deepEqual(dues(finished), dues(finished).sort().reverse());
});

test("Home's counts equal the lists that they open", async () => {
  const counts = await manager.ok.get('/tasks/counts?scope=office');
  assert.deepEqual(counts, { open: 18, overdue: 8, today: 2 });
  for (const due of Object.keys(counts)) {
    assert.equal((await readAll(manager, { scope: 'office', due }, 5)).length, counts[due]);
  }
  assert.deepEqual(
    await agent.ok.get('/tasks/counts'),
    countTasks(everything, 'mine', viewpoint(agent)),
  );
});

test('search ignores accents, vowel marks and word order, and takes % as a character', async () => {
  const found = async (q) => [
    ...new Set((await readAll(manager, { scope: 'office', q }, 50)).map((task) => task.debtorName)),
  ];
  assert.deepEqual(await found('helene LEFEVRE'), [debtors[0]]);
  assert.deepEqual(await found('احمد'), [debtors[1]]);
  assert.deepEqual(await found('%'), [debtors[2]]);
  assert.deepEqual(await found('dup_nt'), []);
});

test('any filter gives the same tasks in the same order, page by page and offline', async () => {
  const day = fc.integer({ min: 24, max: 31 }).map((number) => `2027-03-${number}`);
  const filters = fc.record(
    {
      scope: fc.constant('office'),
      q: fc.constantFrom('lefevre', 'essais j', 'أحمد', 'nobody'),
      status: fc.constantFrom('assigned', 'done', 'blocked'),
      type: fc.constantFrom('service', 'seizure'),
      caseId: fc.constantFrom(cases[0].id, cases[3].id),
      due: fc.constantFrom('open', 'overdue', 'today', 'week'),
      dueFrom: day,
      dueTo: day,
    },
    { requiredKeys: ['scope'] },
  );
  const someKeys = fc.subarray(['q', 'status', 'type', 'caseId', 'due', 'dueFrom', 'dueTo'], {
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(
      filters,
      someKeys,
      fc.integer({ min: 2, max: 9 }),
      async (full, keys, limit) => {
        const filter = Object.fromEntries(
          Object.entries(full).filter(([key]) => key === 'scope' || keys.includes(key)),
        );
        const offline = everything
          .filter(taskMatcher(filter, viewpoint(manager)))
          .sort(compareTasks);
        assert.deepEqual(await readAll(manager, filter, limit), offline);
      },
    ),
    { seed: 2027, numRuns: 80 },
  );
});

test('a bad cursor, limit or filter is refused by name', async () => {
  for (const [query, field] of [
    ['cursor=abc', 'cursor'],
    ['limit=201', 'limit'],
    ['status=lost', 'status'],
    ['dueTo=2027-02-30', 'dueTo'],
  ]) {
    const answer = await agent.get(`/tasks?${query}`);
    assert.deepEqual([answer.status, answer.body.field], [422, field]);
  }
});

test("a date without a time is the end of that day in the council's zone, on both clock changes", async () => {
  const dueAtOf = async (dueAt) => (await office.newTask({ dueAt })).dueAt;
  assert.equal(await dueAtOf('2027-03-28'), '2027-03-28T21:59:59.999Z');
  assert.equal(await dueAtOf('2027-10-30'), '2027-10-30T21:59:59.999Z');
  assert.equal(await dueAtOf('2027-10-31'), '2027-10-31T22:59:59.999Z');
  office.clock.advance(DAY);
  const body = { caseId: cases[0].id, assigneeId: agent.id, type: 'other', dueAt: '2027-03-28' };
  assertRefused(await manager.post('/tasks', body), 422, 'due_in_past');
});

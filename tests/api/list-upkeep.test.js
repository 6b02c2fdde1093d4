import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { caseMatcher, compareCases, compareCasesBy } from '../../domain/cases/case-filter.js';
import { CASE_SORTS, OUTCOME_FILTERS } from '../../domain/cases/case-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { countTasks, isOpen, taskMatcher } from '../../domain/tasks/task-filter.js';
import { TASK_SORTS } from '../../domain/tasks/task-inputs.js';
import { compareTasks, compareTasksBy } from '../../domain/tasks/task-order.js';
import { HOUR, toIso } from '../../domain/time.js';
import { readEveryPage } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2027-03-01T09:00:00Z' });
after(office.close);
const manager = office.as('manager');
const clerk = await office.addPerson('clerk', ['case.create', 'case.view_parties']);
const readers = [manager, office.as('admin'), office.as('agent'), clerk];
const holders = ['agent', 'agent2', 'clerk'];
const PAGE = 3;
const ZONE = 'Europe/Paris';

// Each of these folds to eighteen letters, which makes more text than an index entry can hold.
const endless = [...randomBytes(LIMITS.name / 2 - 4)].map((byte) => `ﷺ${byte % 10}`).join('');
const NAMES = ['Jean Martin', 'Nora Martin', 'Nora Petit', `Martin ${endless}`];
const ADDRESSES = ['3 rue des Essais', '9 impasse du Puits'].map((text) => ({
  text,
  lat: 49,
  lon: 6,
  verified: true,
}));

const cases = [await office.newCase({ debtorName: 'Inès Okonkwo' })];
for (let index = 0; index < 11; index += 1) {
  office.clock.advance(HOUR);
  cases.push(
    await office.newCase({ debtorName: NAMES[index % 4] }, index % 3 ? 'manager' : 'clerk'),
  );
}

const readAll = (who, path, filter, limit = PAGE) => readEveryPage(who, path, { ...filter, limit });
const everyTask = (who) => readAll(who, '/tasks', { scope: 'office' }, 200);
const idsOf = (records) => records.map(({ id }) => id);
const nth = (items, number) => items[number % items.length];

async function change(path, body) {
  const { version } = await manager.ok.get(path);
  return manager.patch(path, { version, ...body });
}

const someTask = async (number) => `/tasks/${nth(await everyTask(manager), number).id}`;
const assign = (a, b) =>
  manager.post('/tasks', {
    caseId: nth(cases, a).id,
    assigneeId: office.people[nth(holders, b)].id,
    type: nth(['service', 'seizure'], a + b),
    dueAt: toIso(office.clock.now() + (1 + (b % 60)) * HOUR),
  });

/** Some of these are refused, which is part of an office's day. */
const STEPS = [
  assign,
  async (a) => change(await someTask(a), { status: 'in_progress' }),
  async (a, b) =>
    change(await someTask(a), {
      status: nth(['done', 'cancelled', 'blocked'], b),
      note: 'Agreed.',
    }),
  async (a, b) => change(await someTask(a), { assigneeId: office.people[nth(holders, b)].id }),
  (a, b) =>
    change(`/cases/${nth(cases, a).id}`, { status: nth(['closed', 'open'], b), reason: 'Agreed.' }),
  (a, b) => change(`/cases/${nth(cases, 1 + (a % 11)).id}`, { debtorName: nth(NAMES, b) }),
  (a, b) => change(`/cases/${nth(cases, a).id}`, { address: nth(ADDRESSES, b) }),
  (a) => office.clock.advance((a % 5) * HOUR),
];

for (let index = 0; index < 24; index += 1) await assign(index, index * 7);
const steps = fc.tuple(fc.nat(), fc.nat(), fc.nat());
for (const [step, a, b] of fc.sample(steps, { seed: 11, numRuns: 70, unbiased: true })) {
  const answer = await nth(STEPS, step)(a, b);
  assert.ok(!(answer?.status >= 500));
}

for (const [a, b] of fc.sample(fc.tuple(fc.nat(), fc.nat()), { seed: 3, numRuns: 14 })) {
  const outcome = nth(['handed_to_person', 'nobody_there', 'refused'], b);
  await manager.ok.post(`${await someTask(a)}/visits`, { outcome });
  office.clock.advance((b % 2) * 61_000);
  await change(`/cases/${nth(cases, b).id}`, {
    reference: `${nth(['b-', 'É', 'A/00'], a)}${a % 1000}${b % 10}`,
    creditorName: nth(['S.A. Énergie-Nord', 'energie nord SA', 'Garage Exemple'], a),
  });
}

test('after days of changes, counts and loads still equal the lists', async () => {
  for (const who of readers) {
    const viewpoint = { userId: who.id, now: office.clock.now(), zone: ZONE };
    assert.deepEqual(
      await who.ok.get('/tasks/counts?scope=office'),
      countTasks(await everyTask(who), 'office', viewpoint),
    );
  }
  const open = (await everyTask(manager)).filter(isOpen);
  assert.ok(open.length > 5 && open.length < 24, `${open.length} are open`);
  for (const { id, openTasks } of (await manager.ok.get('/people')).items)
    assert.equal(openTasks, open.filter(({ assigneeId }) => assigneeId === id).length);
});

const WORDS = ['martin', 'essais', 'nora martin', 'okonkwo', 'puits', 'الله', 'a e r t martin'];

test('after days of changes, a search finds the tasks that show its words', async () => {
  for (const who of readers) {
    const tasks = await everyTask(who);
    if (who === manager) assert.ok(tasks.some((task) => task.caseAddress));
    const viewpoint = { userId: who.id, now: office.clock.now(), zone: ZONE };
    for (const q of WORDS) {
      for (const more of [{}, { status: 'cancelled' }, { status: 'assigned', type: 'service' }]) {
        const filter = { scope: 'office', q, ...more };
        assert.deepEqual(
          idsOf(await readAll(who, '/tasks', filter)),
          idsOf(tasks.filter(taskMatcher(filter, viewpoint)).sort(compareTasks)),
          JSON.stringify(filter),
        );
      }
    }
  }
});

test('after days of changes, people find the cases that they opened or have a task on', async () => {
  const [tasks, all] = [await everyTask(manager), await readAll(manager, '/cases', {})];
  for (const who of [office.as('agent'), clerk]) {
    const theirs = all.filter(
      ({ id, createdBy }) =>
        createdBy === who.id ||
        tasks.some((task) => task.caseId === id && task.assigneeId === who.id),
    );
    for (const q of ['', ...WORDS]) {
      for (const filter of [{ q }, { q, status: 'closed' }]) {
        assert.deepEqual(
          idsOf(await readAll(who, '/cases', filter)),
          idsOf(theirs.filter(caseMatcher(filter, ZONE)).sort(compareCases)),
          JSON.stringify(filter),
        );
      }
    }
  }
});

const inBothOrders = (sorts) =>
  sorts.flatMap((sort) => ['asc', 'desc'].map((order) => ({ sort, order })));

async function assertListed(who, path, filter, expected) {
  const label = JSON.stringify(filter);
  assert.deepEqual(idsOf(await readAll(who, path, filter)), idsOf(expected), label);
  const query = new URLSearchParams({ ...filter, limit: PAGE, total: true });
  assert.equal((await who.ok.get(`${path}?${query}`)).total, expected.length, label);
}

test('every sort of tasks, and its total, is the same online and offline', async () => {
  const filters = [{}, { due: 'open' }, { q: 'martin' }, { dueFrom: '2027-03-03' }];
  for (const who of [manager, office.as('agent')]) {
    const tasks = await everyTask(who);
    const viewpoint = { userId: who.id, now: office.clock.now(), zone: ZONE };
    for (const sorting of inBothOrders(TASK_SORTS)) {
      for (const filter of filters.map((more) => ({ scope: 'office', ...sorting, ...more }))) {
        const expected = tasks.filter(taskMatcher(filter, viewpoint)).sort(compareTasksBy(filter));
        await assertListed(who, '/tasks', filter, expected);
      }
    }
  }
});

test('every sort of cases, by creditor or outcome, is the same online and offline', async () => {
  const filters = [
    ...inBothOrders(CASE_SORTS).flatMap((sort) => [sort, { ...sort, creditor: 'ENERGIE NORD sa' }]),
    ...OUTCOME_FILTERS.map((lastOutcome) => ({ lastOutcome })),
  ];
  for (const who of readers) {
    const all = await readAll(who, '/cases', {}, 200);
    for (const filter of filters) {
      const expected = all.filter(caseMatcher(filter, ZONE)).sort(compareCasesBy(filter));
      await assertListed(who, '/cases', filter, expected);
    }
  }
});

test("offline too, a case with a colleague's task does not pass for one without a task", async () => {
  const planner = await office.addPerson('planner', ['case.view_all', 'task.assign']);
  const [, waiting] = [await office.newTask(), await office.newCase()];
  const filter = { withoutTask: true };
  const copy = await readAll(planner, '/offline/cases', {}, 200);
  const found = idsOf(await readAll(planner, '/cases', filter));
  assert.equal(found[0], waiting.id);
  assert.deepEqual(idsOf(copy.filter(caseMatcher(filter, ZONE))).sort(), found.sort());
});

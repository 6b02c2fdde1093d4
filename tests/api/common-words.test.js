import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import chunk from 'lodash/chunk.js';
import { LIMITS } from '../../domain/limits.js';
import { DAY, toIso } from '../../domain/time.js';
import { FEW_CASES } from '../../server/cases/search.js';
import { FIRST_TASKS } from '../../server/tasks/list.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);

// Too many are named Martin for a search of tasks to start from their cases.
const martins = await office.newCases(FEW_CASES + 2, 'M', { debtorName: 'Jean Martin' });
const petit = await office.newCase({ debtorName: 'Nora Petit' });
const tasks = [];
for (const caseId of [martins.at(-1), petit.id, martins[0], martins[7]]) {
  const dueAt = toIso(office.clock.now() + (1 + tasks.length) * DAY);
  const assignee = tasks.length < 3 ? 'agent' : 'agent2';
  tasks.push((await office.newTask({ caseId, dueAt, assignee })).id);
}

const search = (name, query) => office.as(name).ok.get(`/tasks?scope=office&${query}`);
const idsOf = ({ items }) => items.map(({ id }) => id);

test('a very common name finds all its tasks and no others, page by page', async () => {
  const first = await search('manager', 'q=martin&limit=2');
  const second = await search('manager', `q=martin&limit=2&cursor=${first.next}`);
  assert.deepEqual([idsOf(first), idsOf(second)], [[tasks[0], tasks[2]], [tasks[3]]]);
  assert.equal(second.next, null);
});

test('it is sorted like any other list, and its tasks are counted if they fit a page', async () => {
  const sorted = await search('manager', 'q=martin&sort=reference&order=desc&limit=2&total=true');
  assert.deepEqual([idsOf(sorted), sorted.total], [[tasks[0], tasks[3]], undefined]);
  assert.equal(sorted.uncounted, true);
  assert.equal((await search('manager', 'q=martin&total=true')).total, 3);
  const path = '/cases?q=martin&sort=reference&limit=10&total=true';
  const first = await office.as('manager').ok.get(path);
  const second = await office.as('manager').ok.get(`${path}&cursor=${first.next}`);
  assert.deepEqual([...idsOf(first), ...idsOf(second)], martins.slice(0, 20));
  assert.equal(first.total, martins.length);
});

test('it finds nothing that its reader may not see', async () => {
  assert.deepEqual(idsOf(await search('agent', 'q=martin')), [tasks[0], tasks[2]]);
  assert.deepEqual(idsOf(await search('admin', 'q=martin')), []);
});

test("a search within one case's tasks still needs its words", async () => {
  assert.deepEqual(idsOf(await search('manager', `caseId=${petit.id}&q=petit`)), [tasks[1]]);
  assert.deepEqual(idsOf(await search('manager', `caseId=${petit.id}&q=martin`)), []);
  assert.deepEqual(idsOf(await search('agent2', `caseId=${petit.id}`)), []);
});

test('it also finds the tasks that come after thousands of others', async () => {
  const { id: assigneeId } = office.people.agent2;
  const others = await office.newCases(FIRST_TASKS, 'O');
  const dueIn = (days) => toIso(office.clock.now() + days * DAY);
  for (const caseIds of chunk(others, LIMITS.bulk)) {
    const body = { caseIds, assigneeIds: [assigneeId], type: 'service', dueAt: dueIn(10) };
    await office.as('manager').ok.post('/tasks/bulk', body);
  }
  const late = await office.newTask({ caseId: martins[1], dueAt: dueIn(20) });

  const found = await search('manager', 'q=martin');
  assert.deepEqual(idsOf(found), [tasks[0], tasks[2], tasks[3], late.id]);
});

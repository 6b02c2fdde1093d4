import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { caseMatcher, compareCases } from '../../domain/cases/case-filter.js';
import { DAY } from '../../domain/time.js';
import { insertCases } from '../../server/cases/create.js';
import { transact } from '../../server/db/transact.js';
import { assertRefused, readEveryPage } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { caseBody } from '../support/records.js';

const UNVERIFIED = { text: '9 impasse du Puits', verified: false, unverifiedReason: 'New street' };

let office;
const cases = {};

const found = async (name, filter) =>
  (await readEveryPage(office.as(name), '/cases', filter)).map(({ reference }) => reference);

before(async () => {
  office = await openOffice({ startAt: '2027-03-01T22:30:00Z' });
  const open = (reference, debtorName, more) =>
    office.newCase({ reference, debtorName, creditorName: 'Crédit Fictif', ...more });
  cases.helene = await open('A-001', 'Lefèvre Hélène');
  office.clock.set('2027-03-01T23:30:00Z');
  cases.ahmed = await open('A-002', 'أَحْمَد بن صالح', { court: 'Tribunal de Metz' });
  cases.percent = await open('A-003', "100% Bio d'Arc", { address: UNVERIFIED });
  cases.underscore = await open('A_004', 'Paul "Q" Zq\\x');
  await office.newTask({ caseId: cases.helene.id });
  await office.newCase({ reference: 'A-001', debtorName: 'Lefèvre Hélène' }, 'other');

  const actor = { id: office.people.secretary.id, councilId: office.councils.first.id };
  for (let day = 0; day < 9; day += 1) {
    office.clock.advance(DAY);
    const inputs = Array.from({ length: 130 }, (_, n) =>
      caseBody({ reference: `F${day}.${n}`, debtorName: n % 10 ? 'Jean Martin' : 'Nora Petit' }),
    );
    await transact(office.context, (work) => insertCases({ ...work, actor }, inputs));
  }
});
after(() => office.close());

test('Search ignores case, accents, word order, vowel marks and alef forms', async () => {
  for (const q of ['helene lefevre', 'HÉLÈNE', 'fevr', 'a-001 essais hel', 'lefevre h'])
    assert.deepEqual(await found('secretary', { q }), ['A-001'], q);
  for (const q of ['احمد', 'صالح احمد', 'حم', 'ص'])
    assert.deepEqual(await found('secretary', { q }), ['A-002'], q);
});

test('Percent signs, underscores and backslashes are plain characters', async () => {
  for (const q of ['%', "d'arc", '0%'])
    assert.deepEqual(await found('secretary', { q }), ['A-003']);
  for (const q of ['_', 'paul "q"', '\\', 'zq'])
    assert.deepEqual(await found('secretary', { q }), ['A_004']);
  for (const q of ['l%e', 'h_lene', 'h?lene', 'h[e]lene', 'l*e', '*', 'helene OR paul', 'a & (b'])
    assert.deepEqual(await found('secretary', { q }), [], q);
});

test("A party's name gives no hit, and no name, to someone who may not see parties", async () => {
  for (const q of ['lefevre', 'martin', 'fictif', 'a-001 helene'])
    assert.deepEqual(await found('admin', { q }), [], q);
  const [record] = await readEveryPage(office.as('admin'), '/cases', { q: 'puits' });
  assert.deepEqual(
    [record.creditorName, record.debtorName, record.amountDue, record.address.unverifiedReason],
    [null, null, null, null],
  );
});

test('An agent finds only the cases that she has a task on, and their courts', async () => {
  assert.deepEqual(await found('agent', {}), ['A-001']);
  assert.deepEqual(await found('agent', { q: 'fictif' }), ['A-001']);
  assert.deepEqual(await found('agent2', { q: 'lefevre' }), []);
  const courts = async (name) => (await office.as(name).ok.get('/cases/courts')).items.sort();
  assert.deepEqual(await courts('agent'), ['Tribunal judiciaire de Nancy']);
  assert.deepEqual(await courts('manager'), ['Tribunal de Metz', 'Tribunal judiciaire de Nancy']);
});

test("Days of opening are the council's, and filters combine", async () => {
  assert.deepEqual(await found('manager', { to: '2027-03-01' }), ['A-001']);
  const secondOfMarch = { from: '2027-03-02', to: '2027-03-02' };
  assert.deepEqual(await found('manager', secondOfMarch), ['A_004', 'A-003', 'A-002']);
  assert.deepEqual(await found('manager', { court: 'Tribunal de Metz' }), ['A-002']);
  assert.deepEqual(await found('manager', { addressToVerify: true }), ['A-003']);
  assert.deepEqual(await found('manager', { withoutTask: true, to: '2027-03-01' }), []);
  assert.deepEqual(await found('manager', { status: 'closed' }), []);
});

test('Pages of a common name neither repeat nor skip a case', async () => {
  for (const [q, limit, total] of [
    ['martin', 200, 1053],
    ['petit', 7, 117],
    ['petit', 39, 117],
  ])
    assert.equal(new Set(await found('secretary', { q, limit })).size, total);
  assertRefused(await office.as('manager').get('/cases?cursor=nope'), 422, 'cursor_invalid');
});

test('The longest and strangest queries are answered', async () => {
  const manyWords = Array.from({ length: 66 }, (_, n) => (n + 36).toString(36)).join(' ');
  for (const q of [manyWords, 'ﷺ'.repeat(200), '😀'.repeat(7), 'x'.repeat(200)])
    assert.deepEqual(await found('agent', { q }), []);
  const tooLong = await office.as('agent').get(`/cases?q=${'x'.repeat(201)}`);
  assertRefused(tooLong, 422, 'too_long');
});

test('A corrected name is found under its new spelling only', async () => {
  const { id, version } = cases.underscore;
  await office.as('secretary').ok.patch(`/cases/${id}`, { version, creditorName: 'Okonkwo' });
  assert.deepEqual(await found('secretary', { q: 'okonkwo' }), ['A_004']);
  assert.deepEqual(await found('secretary', { q: 'fictif zq' }), []);
});

test('Tasks are found by their case, in the order of the task list', async () => {
  const martins = (await office.as('manager').ok.get('/cases?q=martin&limit=3')).items;
  const made = [];
  for (const [index, { id }] of martins.entries()) {
    const dueAt = new Date(office.clock.now() + (9 - index) * DAY).toISOString();
    made.unshift(await office.newTask({ caseId: id, dueAt, assignee: 'agent2' }));
  }
  const tasksFound = async (name, q) =>
    (await readEveryPage(office.as(name), '/tasks', { q, scope: 'office', limit: 2 })).map(
      ({ caseReference }) => caseReference,
    );
  const references = made.map(({ caseReference }) => caseReference);
  for (const q of ['martin', 'f8.', 'j'])
    assert.deepEqual(await tasksFound('manager', q), references);
  assert.deepEqual(await tasksFound('manager', 'helene lefevre'), ['A-001']);
  for (const q of ['martin', 'lefevre']) assert.deepEqual(await tasksFound('admin', q), []);
  assert.deepEqual(await tasksFound('agent2', 'lefevre'), []);
  assert.deepEqual(await tasksFound('agent', 'martin'), []);
});

test("A phone's 500 cases start with those of open tasks, however old", async () => {
  const copy = await readEveryPage(office.as('manager'), '/offline/cases', { limit: 200 });
  const references = copy.map(({ reference }) => reference);
  assert.equal(new Set(references).size, 500);
  assert.deepEqual([references.includes('A-001'), references.includes('A-002')], [true, false]);
});

test('The offline copy answers every search and filter as the server does', async () => {
  const source = "Lefèvre Hélène أحمد صالح 100% d'Arc A_004 Nora Petit F3.1 Essais Puits";
  const piece = fc
    .tuple(fc.nat(source.length), fc.integer({ min: 1, max: 16 }))
    .map(([start, length]) => source.slice(start, start + length));
  const day = fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-06');
  const filters = fc.record(
    {
      q: fc.oneof(piece, fc.string({ maxLength: 2 })),
      from: day,
      to: day,
      withoutTask: fc.boolean(),
    },
    { requiredKeys: ['q'] },
  );
  for (const name of ['manager', 'admin', 'agent']) {
    // Every case, as if the phone had room for them all.
    const tasks = await readEveryPage(office.as(name), '/tasks', { scope: 'office' });
    const copy = (await readEveryPage(office.as(name), '/cases', { limit: 200 })).map((record) => ({
      ...record,
      tasks: tasks.filter(({ caseId }) => caseId === record.id),
    }));
    const sameAnswers = fc.asyncProperty(filters, async (filter) => {
      const offline = copy.filter(caseMatcher(filter, 'Europe/Paris')).sort(compareCases);
      assert.deepEqual(
        await found(name, { ...filter, limit: 200 }),
        offline.map(({ reference }) => reference),
      );
    });
    await fc.assert(sameAnswers, { seed: 4, numRuns: 40 });
  }
});

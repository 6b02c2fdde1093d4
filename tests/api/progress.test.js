import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, toIso } from '../../domain/time.js';
import { openOffice } from '../support/office.js';
import { DOOR } from '../support/records.js';

const office = await openOffice();
after(office.close);
const [manager, agent, secretary, admin] = ['manager', 'agent', 'secretary', 'admin'].map((name) =>
  office.as(name),
);

const visit = (task, outcome, more) =>
  agent.ok.post(`/tasks/${task.id}/visits`, { outcome, ...more });
const references = async (who, query) =>
  (await who.ok.get(`/cases?${new URLSearchParams(query)}`)).items.map((it) => it.reference);

test('a task and its case say how many attempts there were, and how the latest went', async () => {
  const task = await office.newTask();
  assert.deepEqual(task.progress, { attempts: 0, lastOutcome: null, lastVisitAt: null });
  const earlier = toIso(office.clock.now() + HOUR);
  office.clock.advance(2 * HOUR);
  const lastVisitAt = toIso(office.clock.now() - 1000);
  await visit(task, 'refused', { capturedAt: lastVisitAt });
  await visit(task, 'nobody_there', { capturedAt: earlier });

  const expected = { attempts: 2, lastOutcome: 'refused', lastVisitAt };
  assert.deepEqual((await agent.ok.get(`/tasks/${task.id}`)).progress, expected);
  assert.deepEqual((await secretary.ok.get(`/cases/${task.caseId}`)).progress, expected);
});

test("one call at a door, saved on two of a case's tasks, is one attempt for the case", async () => {
  const first = await office.newTask();
  const second = await office.newTask({ caseId: first.caseId, type: 'inventory' });
  for (const task of [first, second]) await visit(task, 'nobody_there');
  const { progress, tasks } = await manager.ok.get(`/cases/${first.caseId}`);
  assert.deepEqual([progress.attempts, ...tasks.map((task) => task.progress.attempts)], [1, 1, 1]);
});

test('a blocked task says why, to those who may read the note, until it goes on', async () => {
  const { id, caseId } = await office.newTask();
  const path = `/tasks/${id}`;
  const move = async (body) =>
    agent.ok.patch(path, { version: (await agent.ok.get(path)).version, ...body });
  await move({ status: 'in_progress' });
  await move({ status: 'blocked', note: 'Mrs Témoin has a dog.' });
  assert.equal((await manager.ok.get(path)).blockedReason, 'Mrs Témoin has a dog.');
  assert.equal((await admin.ok.get(path)).blockedReason, null);
  const onCase = (who) => who.ok.get(`/cases/${caseId}`).then((it) => it.blockedReason);
  assert.deepEqual(await Promise.all([manager, agent, secretary, admin].map(onCase)), [
    'Mrs Témoin has a dog.',
    undefined,
    undefined,
    undefined,
  ]);
  await move({ status: 'in_progress' });
  assert.equal(await onCase(manager), undefined);
  assert.equal((await manager.ok.get(path)).blockedReason, null);
});

test('a case shows its day of return to the secretary while the task is open', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const returnOn = async () => (await secretary.ok.get(`/cases/${task.caseId}`)).returnOn;
  await visit(task, 'nobody_there', { returnOn: '2099-03-12' });
  assert.equal(await returnOn(), '2099-03-12');
  await office.advance(task, ['done']);
  assert.equal(await returnOn(), undefined);
});

test("a client's unserved files are those where nothing was ever handed over", async () => {
  const visitsOf = {
    'U-10': [],
    'U-9': ['nobody_there'],
    'U-011': ['handed_to_person', 'nobody_there'],
  };
  for (const [reference, outcomes] of Object.entries(visitsOf)) {
    const creditorName = outcomes.length === 1 ? 'S.A. Énergie-Nord' : 'energie nord sa';
    const { id: caseId } = await office.newCase({ reference, creditorName });
    const task = await office.newTask({ caseId });
    for (const outcome of outcomes) await visit(task, outcome);
  }
  const client = { creditor: 'Energie Nord SA', sort: 'reference' };
  const withOutcome = (lastOutcome) => references(secretary, { ...client, lastOutcome });
  assert.deepEqual(await references(secretary, client), ['U-9', 'U-10', 'U-011']);
  assert.deepEqual(await withOutcome('unserved'), ['U-9', 'U-10']);
  assert.deepEqual(await withOutcome('nobody_there'), ['U-9', 'U-011']);
  assert.deepEqual(await withOutcome('none'), ['U-10']);
  assert.deepEqual(await references(admin, client), []);
});

test('a visit that arrives late is not linked to a check-in made hours after it', async () => {
  const task = await office.newTask();
  office.clock.advance(HOUR);
  const capturedAt = toIso(office.clock.now());
  office.clock.advance(3 * HOUR);
  const check = await agent.ok.post('/location-checks', { taskId: task.id, ...DOOR, accuracyM: 9 });
  assert.equal((await visit(task, 'nobody_there', { capturedAt })).visit.checkId, null);
  assert.equal((await visit(task, 'refused')).visit.checkId, check.id);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AGENT_FIGURES, CASE_FIGURES, overviewOfCopy } from '../../domain/overview.js';
import { DAY, HOUR, toIso } from '../../domain/time.js';
import { cents, lineBody } from '../support/finance.js';
import { FLAG_SETS } from '../support/every-route/markers.js';
import { openOffice } from '../support/office.js';

// A Sunday, an hour before midnight in Paris.
const office = await openOffice({ startAt: '2027-03-07T22:00:00.000Z' });
after(office.close);
const [agent, manager, secretary] = ['agent', 'manager', 'secretary'].map((it) => office.as(it));
const inHours = (hours) => toIso(office.clock.now() + hours * HOUR);

const doneLastWeek = await office.advance(await office.newTask(), ['in_progress', 'done']);
const sentLate = await office.advance(await office.newTask(), ['in_progress']);
const tappedAt = inHours(0.5);
await office.newTask({ dueAt: inHours(1), assignee: 'agent2' });
await office.advance(await office.newTask({ dueAt: inHours(1) }), ['in_progress', 'blocked']);
await office.newTask({ dueAt: inHours(1), assignee: 'agent2' });

office.clock.advance(2 * HOUR);
const doneOnMonday = await office.advance(await office.newTask(), ['in_progress', 'done']);
await agent.ok.patch(`/tasks/${sentLate.id}`, { version: 2, status: 'done', capturedAt: tappedAt });
await office.advance(await office.newTask(), ['cancelled'], 'manager');
const onClosedCase = await office.advance(await office.newTask(), ['in_progress', 'blocked']);
const { version } = await manager.ok.get(`/cases/${onClosedCase.caseId}`);
const closing = { version, status: 'closed', reason: 'Paid in full.' };
await manager.ok.patch(`/cases/${onClosedCase.caseId}`, closing);
const visited = [await office.newTask(), await office.newTask()];
for (const [index, outcome] of ['refused', 'nobody_there'].entries()) {
  office.clock.advance(HOUR);
  await agent.ok.post(`/tasks/${visited[index].id}/visits`, { outcome });
}
const unverified = { text: '3 impasse Inconnue', verified: false, unverifiedReason: 'Not found.' };
const waiting = [await office.newCase(), await office.newCase({ address: unverified })];
for (const line of [
  { date: '2027-02-28', amount: '7.00' },
  { date: '2027-03-01', amount: '100.00' },
  { date: '2027-03-08', amount: '40.50', kind: 'collection' },
]) {
  await manager.ok.post('/finance/lines', lineBody(waiting[0], line));
}
await office.newTask({ assignee: 'both', by: 'other' });

const KINDS = { billed: 'fee', costs: 'cost', collected: 'collection' };
const overviewOf = async (reader) => (await reader.ok.get('/home?scope=office')).overview;
const listed = async (reader, path, filter) =>
  (await reader.ok.get(`${path}?${new URLSearchParams({ ...filter, limit: 200 })}`)).items;

test('a manager has a row for each agent, whoever is most late first, and one for the agent who is free', async () => {
  const { agents, casesWithoutTask, heldRecords } = await overviewOf(manager);
  const { people } = office;
  assert.deepEqual(
    agents.map(({ fullName, ...figures }) => figures),
    [
      { id: people.agent2.id, open: 2, overdue: 2, blocked: 0, doneThisWeek: 0 },
      { id: people.agent.id, open: 3, overdue: 1, blocked: 1, doneThisWeek: 1 },
      { id: people.both.id, open: 0, overdue: 0, blocked: 0, doneThisWeek: 0 },
    ],
  );
  assert.deepEqual([casesWithoutTask, heldRecords], [3, 0]);
});

test('the week starts on the council’s Monday, and a task counts from the tap on Done', async () => {
  const done = await listed(agent, '/tasks', { done: 'week' });
  assert.deepEqual(
    done.map(({ id }) => id),
    [doneOnMonday.id],
  );
  assert.equal((await agent.ok.get(`/tasks/${sentLate.id}`)).doneAt, tappedAt);
  assert.deepEqual(
    await listed(agent, '/tasks', { done: 'week', caseId: doneLastWeek.caseId }),
    [],
  );
});

test('a secretary has the addresses to verify and the latest visits, and an accountant the month', async () => {
  const { latestVisits, ...rest } = await overviewOf(secretary);
  assert.deepEqual(rest, { addressesToVerify: 1 });
  assert.deepEqual(
    latestVisits.map(({ id, progress }) => [id, progress.lastOutcome]),
    [
      [visited[1].caseId, 'nobody_there'],
      [visited[0].caseId, 'refused'],
    ],
  );
  const totals = { billed: '100.00', costs: '0.00', collected: '40.50' };
  assert.deepEqual(await overviewOf(office.as('accountant')), {
    month: { from: '2027-03-01', to: '2027-03-31', ...totals },
  });
  assert.deepEqual(await overviewOf(agent), {});
});

test('whatever someone’s flags, each figure equals the list that it opens for them', async () => {
  let compared = 0;
  async function assertCounts(figure, ...list) {
    if (figure === undefined) return;
    assert.equal(figure, (await listed(...list)).length, JSON.stringify(list.slice(1)));
    compared += 1;
  }

  for (const [index, flags] of Object.values(FLAG_SETS).entries()) {
    const reader = await office.addPerson(`reader${index}`, flags);
    const { counts, overview } = await reader.ok.get('/home?scope=office');
    for (const [due, count] of Object.entries(counts)) {
      await assertCounts(count, reader, '/tasks', { scope: 'office', due });
    }
    assert.equal('agents' in overview, flags.includes('task.view_all'));
    for (const row of overview.agents?.slice(0, 3) ?? []) {
      for (const [name, filter] of Object.entries(AGENT_FIGURES)) {
        const whose = { scope: 'office', assigneeId: row.id };
        await assertCounts(row[name], reader, '/tasks', { ...filter, ...whose });
      }
    }
    for (const [name, filter] of Object.entries(CASE_FIGURES)) {
      await assertCounts(overview[name], reader, '/cases', filter);
    }
    await assertCounts(overview.heldRecords, reader, '/held-records', { status: 'held' });
    if (!overview.month) continue;
    const { from, to, ...totals } = overview.month;
    for (const [measure, kind] of Object.entries(KINDS)) {
      const lines = await listed(reader, '/finance/lines', { from, to, kind });
      const sum = lines.reduce((total, { amount }) => total + cents(amount), 0n);
      assert.equal(cents(totals[measure]), sum);
    }
  }
  assert.ok(compared > 200);
});

test('the offline copy gives the same figures', async () => {
  const { timeZone: zone } = await office.as('admin').ok.get('/council');
  const tasks = await listed(manager, '/tasks', { scope: 'office' });
  const rows = await listed(manager, '/cases', {});
  const cases = await Promise.all(rows.map(({ id }) => manager.ok.get(`/cases/${id}`)));
  const viewpoint = { userId: manager.id, now: office.clock.now(), zone };
  const { latestVisits, ...offline } = overviewOfCopy({ tasks, cases }, viewpoint);

  const served = await overviewOf(manager);
  assert.deepEqual(offline, {
    agents: served.agents.slice(0, 2),
    casesWithoutTask: served.casesWithoutTask,
    addressesToVerify: served.addressesToVerify,
  });
  assert.deepEqual(
    latestVisits.map(({ id }) => id),
    served.latestVisits.map(({ id }) => id),
  );
});

test('someone who has left keeps a row while tasks stand in their name', async () => {
  await office.as('admin').ok.patch(`/users/${office.people.agent2.id}`, { active: false });
  await office.as('admin').ok.patch(`/users/${office.people.both.id}`, { active: false });
  office.clock.advance(DAY);
  const ids = (await overviewOf(manager)).agents.map(({ id }) => id);
  assert.ok(ids.includes(office.people.agent2.id) && !ids.includes(office.people.both.id));
});

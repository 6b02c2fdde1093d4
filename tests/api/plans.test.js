import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { caseMatcher } from '../../domain/cases/case-filter.js';
import { stopsOf } from '../../domain/rounds/round.js';
import { rankOf, taskMatcher } from '../../domain/tasks/task-filter.js';
import { DAY, HOUR } from '../../domain/time.js';
import { sendReminders } from '../../server/notifications/reminders.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

let office, manager, agent;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  manager = office.as('manager');
  agent = office.as('agent');
});
afterEach(() => office.close());

const reason = 'The client asked for it.';
const bodyFor = (tasks, more) => ({ taskIds: tasks.map(({ id }) => id), reason, ...more });
const change = async (what, tasks, more) =>
  (await manager.ok.post(`/tasks/${what}`, bodyFor(tasks, more))).count;
const startedTask = async (terms) => office.advance(await office.newTask(terms), ['in_progress']);
const reread = (task) => agent.ok.get(`/tasks/${task.id}`);
const idsOf = (records) => records.map(({ id }) => id);
const idsAt = async (path, reader = agent) => idsOf((await reader.ok.get(path)).items);
const titlesOf = async (person) =>
  (await person.ok.get('/notifications?language=en')).items.map(({ title }) => title);

async function assertRanksFollow() {
  for (const { id, rank } of await office.db.selectFrom('tasks').selectAll().execute()) {
    assert.equal(rank, rankOf(await manager.ok.get(`/tasks/${id}`)));
  }
}

async function remindersAfter(wait, person) {
  const before = (await titlesOf(person)).length;
  office.clock.advance(wait);
  await sendReminders(office.context);
  const titles = await titlesOf(person);
  return titles.slice(0, titles.length - before);
}

test('due dates move together, with the reason on each timeline and one notification', async () => {
  const [first, second] = [await office.newTask(), await startedTask()];
  const untouched = await office.newTask({ dueAt: '2027-03-25' });
  assert.equal(await change('reschedule', [first, second], { dueAt: '2027-03-30' }), 2);

  const moved = await reread(second);
  assert.deepEqual([moved.dueAt, moved.version], ['2027-03-30T21:59:59.999Z', second.version]);
  const { kind, note, due, userId } = moved.events.at(-1);
  assert.deepEqual(
    [kind, note, due, userId],
    ['rescheduled', reason, { from: second.dueAt, to: moved.dueAt }, manager.id],
  );
  assert.deepEqual(await idsAt('/tasks'), [untouched.id, first.id, second.id]);
  assert.equal((await titlesOf(agent))[0], '2 due dates moved');
  await assertRanksFollow();
});

test('a task that has finished meanwhile does not hold up the batch, and a replay counts the same', async () => {
  const open = await office.newTask();
  const done = await office.advance(await office.newTask(), ['in_progress', 'done']);
  const same = await office.newTask({ dueAt: '2027-03-30' });
  const body = bodyFor([open, done, same], { dueAt: '2027-03-30' });
  const options = { key: randomUUID() };
  for (let sent = 0; sent < 2; sent += 1) {
    assert.deepEqual(await manager.ok.post('/tasks/reschedule', body, options), { count: 1 });
  }
  assert.equal((await reread(done)).dueAt, done.dueAt);
  assert.equal((await reread(open)).events.length, 2);
  assert.equal((await reread(same)).events.length, 1);
});

test('a change of plan that can do nothing says why', async () => {
  const open = await office.newTask();
  const done = await office.advance(await office.newTask(), ['in_progress', 'done']);
  const withdrawn = await startedTask();
  await change('withdraw', [withdrawn]);
  const dueAt = '2027-03-30';
  for (const [what, body, status, code] of [
    ['reschedule', bodyFor([open], { dueAt: '2027-03-14' }), 422, 'due_in_past'],
    ['reschedule', bodyFor([open], { dueAt, reason: ' no ' }), 422, 'too_short'],
    ['reschedule', bodyFor([withdrawn], { dueAt }), 422, 'task_withdrawn'],
    ['withdraw', bodyFor([done]), 422, 'task_finished'],
    ['withdraw', bodyFor([open, { id: randomUUID() }]), 404, 'not_found'],
    ['reinstate', bodyFor([open]), 422, 'task_not_withdrawn'],
  ]) {
    assertRefused(await manager.post(`/tasks/${what}`, body), status, code);
  }
  assert.equal((await reread(open)).events.length, 1);
});

test('reminders start again for a new date, and for a new assignee', async () => {
  const task = await office.newTask({ dueAt: '2027-03-15T12:00:00Z' });
  assert.deepEqual(await remindersAfter(0, agent), ['Task due soon']);
  assert.deepEqual(await remindersAfter(3 * HOUR, agent), ['Task overdue']);

  await change('reschedule', [task], { dueAt: '2027-03-18T12:00:00Z' });
  assert.deepEqual(await remindersAfter(DAY, agent), []);
  assert.deepEqual(await remindersAfter(DAY, agent), ['Task due soon']);

  const successor = office.as('agent2');
  await manager.ok.patch(`/tasks/${task.id}`, { version: 1, assigneeId: successor.id });
  assert.deepEqual(await remindersAfter(0, successor), ['Task due soon']);
  assert.deepEqual(await remindersAfter(DAY, successor), ['Task overdue']);
});

test('withdrawing cancels unstarted work, and takes started work off the open lists until it is undone', async () => {
  const [unstarted, started] = [await office.newTask(), await startedTask()];
  const kept = await office.newTask({ dueAt: '2027-03-25' });
  assert.equal(await change('withdraw', [unstarted, started]), 2);

  const standing = ({ status, withdrawn, version, events }) => {
    assert.equal(events.at(-1).note, reason);
    return [status, withdrawn, version];
  };
  assert.deepEqual(standing(await reread(unstarted)), ['cancelled', false, 2]);
  assert.deepEqual(standing(await reread(started)), ['in_progress', true, started.version]);
  assert.deepEqual(await idsAt('/tasks?due=open'), [kept.id]);
  assert.deepEqual((await titlesOf(agent)).slice(0, 2), [
    'Your task was withdrawn',
    'Task cancelled',
  ]);
  await assertRanksFollow();
  assert.deepEqual(await remindersAfter(4 * DAY, agent), []);
  assert.deepEqual(await agent.ok.get('/tasks/counts'), { open: 1, overdue: 0, today: 0 });

  assert.equal(await change('reinstate', [unstarted, started]), 1);
  assert.deepEqual(standing(await reread(started)), ['in_progress', false, started.version]);
  assert.deepEqual(await agent.ok.get('/tasks/counts'), { open: 2, overdue: 1, today: 0 });
  assert.equal((await titlesOf(agent))[0], 'Your task is open again');
  await assertRanksFollow();
});

test('the new agent of a withdrawn task, or of one on a closed case, hears of it only when it comes back', async () => {
  const successor = office.as('agent2');
  const [withdrawn, closed, open] = [await startedTask(), await startedTask(), await startedTask()];
  await change('withdraw', [withdrawn]);
  const { version } = await manager.ok.get(`/cases/${closed.caseId}`);
  await manager.ok.patch(`/cases/${closed.caseId}`, { version, status: 'closed', reason });
  const tasks = [withdrawn, closed, open].map(({ id, version }) => ({ id, version }));
  await manager.ok.post('/tasks/reassign', { tasks, assigneeId: successor.id });

  assert.deepEqual(await titlesOf(successor), ['Task assigned to you']);
  assert.deepEqual(await idsAt('/tasks?due=open', successor), [open.id]);
  assert.equal((await titlesOf(agent))[0], '3 of your tasks were reassigned');

  await change('reinstate', [withdrawn]);
  const [news] = (await successor.ok.get('/notifications')).items;
  assert.deepEqual([news.eventType, news.targetId], ['plan_changed', withdrawn.id]);
});

test('a case whose tasks were all cancelled waits for one again, unless it was served meanwhile', async () => {
  const [cancelled, doubled, served] = [
    await office.newTask(),
    await office.newTask(),
    await office.newTask(),
  ];
  await office.newTask({ caseId: doubled.caseId, type: 'seizure' });
  await change('withdraw', [cancelled, doubled, served]);
  await agent.ok.post(`/tasks/${served.id}/visits`, { outcome: 'handed_to_person' });

  // She cannot see the agent's tasks.
  const planner = await office.addPerson('planner', ['case.view_all', 'task.assign']);
  for (const reader of [manager, planner]) {
    assert.deepEqual(await idsAt('/cases?withoutTask=true', reader), [cancelled.caseId]);
    assert.equal((await reader.ok.get('/home')).overview.casesWithoutTask, 1);
    // The offline copy knows some cases only from their rows in a list.
    for (const path of ['/offline/cases', '/cases']) {
      const copy = (await reader.ok.get(path)).items.map((it) => ({ tasks: [], ...it }));
      const found = copy.filter(caseMatcher({ withoutTask: true }, 'Europe/Paris'));
      assert.deepEqual(idsOf(found), [cancelled.caseId], path);
    }
  }
  await office.newTask({ caseId: cancelled.caseId });
  assert.deepEqual(await idsAt('/cases?withoutTask=true', manager), []);
});

test('a withdrawn batch is found again, online and offline', async () => {
  const started = await startedTask({ dueAt: '2027-03-20' });
  const blocked = await office.advance(await startedTask(), ['blocked']);
  const colleagues = await office.newTask({ assignee: 'agent2', dueAt: '2027-03-17' });
  await office.advance(colleagues, ['in_progress'], 'agent2');
  await startedTask();
  await change('withdraw', [started, blocked, colleagues, await office.newTask()]);

  for (const [reader, more, expected] of [
    [manager, {}, [started, blocked, colleagues]],
    [manager, { caseId: started.caseId }, [started]],
    [manager, { status: 'blocked' }, [blocked]],
    [agent, {}, [started, blocked]],
  ]) {
    const filter = { scope: 'office', withdrawn: true, ...more };
    const viewpoint = { userId: reader.id, now: office.clock.now(), zone: 'Europe/Paris' };
    const { items } = await reader.ok.get('/tasks?scope=office');
    assert.deepEqual(await idsAt(`/tasks?${new URLSearchParams(filter)}`, reader), idsOf(expected));
    assert.deepEqual(idsOf(items.filter(taskMatcher(filter, viewpoint))), idsOf(expected));
  }
});

test('the day’s round drops a withdrawn task, and follows a new date', async () => {
  const day = '2027-03-15';
  const [withdrawn, postponed] = [
    await startedTask({ dueAt: day }),
    await startedTask({ dueAt: day }),
  ];
  const broughtForward = await office.newTask();
  await change('withdraw', [withdrawn]);
  await change('reschedule', [postponed], { dueAt: '2027-03-16' });
  await change('reschedule', [broughtForward], { dueAt: day });

  const tasks = await Promise.all([withdrawn, postponed, broughtForward].map(reread));
  const plan = { order: [withdrawn.id, postponed.id], added: [] };
  const stops = stopsOf(tasks, { day, zone: 'Europe/Paris', plan });
  assert.deepEqual(
    stops.flatMap((stop) => stop.tasks.map(({ id }) => id)),
    [broughtForward.id],
  );
});

test('what waited on the agent’s phone is kept after a withdrawal, and the managers are told', async () => {
  const task = await startedTask();
  await change('withdraw', [task]);
  const colleague = await office.addPerson('colleague', ['task.assign', 'task.view_all']);

  await agent.ok.post(`/tasks/${task.id}/visits`, { outcome: 'handed_to_person' });
  const done = { version: task.version, status: 'done', note: 'Served at noon.' };
  assertRefused(await agent.patch(`/tasks/${task.id}`, done), 422, 'task_withdrawn');
  const [visit, refused] = (await reread(task)).events.slice(-2);
  assert.deepEqual(
    [visit.visit.outcome, refused.kind, refused.note],
    ['handed_to_person', 'not_applied', done.note],
  );
  assert.deepEqual(await titlesOf(colleague), ['Change not applied', 'Visit recorded']);
});

test('a change that waited through a withdrawal, its undoing and a new date still applies', async () => {
  const task = await startedTask();
  await change('withdraw', [task]);
  await change('reinstate', [task]);
  await change('reschedule', [task], { dueAt: '2027-03-30' });
  assert.equal((await office.advance(task, ['done'])).status, 'done');
});

test('a withdrawn task asks no reason to close its case, and stays out when the case is reopened', async () => {
  const task = await startedTask();
  await change('withdraw', [task]);
  const path = `/cases/${task.caseId}`;
  for (const status of ['closed', 'open']) {
    await manager.ok.patch(path, { version: (await manager.ok.get(path)).version, status });
  }
  assert.deepEqual(await idsAt('/tasks?due=open'), []);
  assert.equal((await titlesOf(agent))[0], 'Your task was withdrawn');
  await assertRanksFollow();
});

const shareOut = (cases, more) =>
  manager.post('/tasks/bulk', {
    caseIds: cases.map(({ id }) => id),
    assigneeIds: [agent.id],
    type: 'service',
    dueAt: '2027-03-30',
    ...more,
  });

test('of two managers who share out the same cases at once, one is refused', async () => {
  const cases = [await office.newCase(), await office.newCase()];
  const answers = await Promise.all([1, 2].map(() => shareOut(cases, { doubles: [] })));
  assert.deepEqual(answers.map(({ status, body }) => [status, body.code]).sort(), [
    [200, undefined],
    [409, 'task_exists'],
  ]);
  assert.equal((await idsAt('/tasks')).length, 2);
});

test('a second task is made on the cases that were accepted, or when the caller does not ask', async () => {
  const cases = [await office.newCase(), await office.newCase(), await office.newCase()];
  const [busy, calledOff, otherType] = cases.map(({ id }) => id);
  await office.newTask({ caseId: busy, assignee: 'agent2' });
  await change('withdraw', [await startedTask({ caseId: calledOff })]);
  await office.newTask({ caseId: otherType, type: 'seizure' });

  const { items } = await manager.ok.get(
    `/tasks/open-types?caseIds=${busy},${calledOff},${otherType}`,
  );
  assert.deepEqual(
    new Set(items),
    new Set([
      { caseId: busy, type: 'service' },
      { caseId: otherType, type: 'seizure' },
    ]),
  );
  assertRefused(await shareOut(cases, { doubles: [calledOff] }), 409, 'task_exists');
  assert.deepEqual((await shareOut(cases, { doubles: [busy] })).body, { count: 3 });
  assert.deepEqual((await shareOut(cases)).body, { count: 3 });
});

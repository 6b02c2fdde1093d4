import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { MINUTE } from '../../domain/time.js';
import { changeUser } from '../../server/admin/users.js';
import { startServer } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { isDeadlock } from '../../server/db/dialect.js';
import { transact } from '../../server/db/transact.js';
import { lockTasks } from '../../server/tasks/lock.js';
import { reassignTasks } from '../../server/tasks/assign.js';
import { apiClient, assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2031-03-10T09:00:00Z' });
after(office.close);
const onPostgres = { skip: !process.env.TEST_DATABASE_URL && 'SQLite has one writer' };

async function someoneWaitsForALock(atLeast = 1) {
  const waiting = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(office.db)).rows.length >= atLeast;
}

test(
  'a code asked for while the address changes does not reach the old one',
  onPostgres,
  async () => {
    const { id, email, councilId } = office.people.agent;
    const actor = { id: office.people.admin.id, councilId, permissions: ['admin.roles'] };
    let asking;
    await transact(office.context, async (work) => {
      await changeUser({ ...work, actor, key: null }, id, { email: 'new@test.example' });
      let isAnswered = false;
      asking = office.nobody.post('/auth/request', { email }).finally(() => (isAnswered = true));
      while (!isAnswered && !(await someoneWaitsForALock())) await setTimeout(5);
    });
    assertRefused(await asking, 404, 'no_account');
    assert.deepEqual(
      office.mails.filter(({ to }) => to === email),
      [],
    );
  },
);

test('a case closed as its first task starts owes nothing, whichever read the clock first', async () => {
  const manager = office.as('manager');
  const task = await office.newTask({ assignee: 'agent2' });
  office.clock.advance(2 * MINUTE);
  await office.advance(task, ['in_progress'], 'agent2');
  // The closing began earlier and waited for the case, or ran on a server whose clock is behind.
  office.clock.advance(-MINUTE);
  await manager.ok.patch(`/cases/${task.caseId}`, {
    version: 1,
    status: 'closed',
    reason: 'Paid up.',
  });
  const report = await manager.ok.get('/finance?from=2031-03-01&to=2031-03-31');
  assert.equal(report.outstanding, '0.00');
});

test(
  'a status change that waits for its case sees the reassignment made meanwhile',
  onPostgres,
  async () => {
    const { id, version } = await office.newTask({ assignee: 'agent2' });
    const actor = { ...office.people.manager, permissions: ['task.assign', 'task.view_all'] };
    let starting;
    await transact(office.context, async (work) => {
      await reassignTasks({ ...work, actor, key: null }, [{ id, version }], actor.id);
      starting = office.as('agent2').patch(`/tasks/${id}`, { version, status: 'in_progress' });
      while (!(await someoneWaitsForALock())) await setTimeout(5);
    });
    assertRefused(await starting, 409, 'conflict');
  },
);

test('reassignments in opposite directions do not wait for each other', onPostgres, async () => {
  const actor = { ...office.people.manager, permissions: ['task.assign', 'task.view_all'] };
  const [one, other] = [await office.newTask(), await office.newTask({ assignee: 'agent2' })];
  const loads = async () => (await office.as('manager').ok.get('/people')).items;
  const before = await loads();
  await transact(office.context, async (work) => {
    await reassignTasks({ ...work, actor, key: null }, [one], other.assigneeId);
    let answer;
    office
      .as('manager')
      .patch(`/tasks/${other.id}`, { version: other.version, assigneeId: one.assigneeId })
      .then((given) => (answer = given));
    while (!answer) assert.equal(await someoneWaitsForALock(), false);
    assert.equal(answer.status, 200);
  });
  assert.deepEqual(await loads(), before);
});

/** Counts the deadlocks that PostgreSQL breaks, which a second attempt would otherwise hide. */
function countDeadlocks(t, contexts) {
  const seen = [];
  for (const { database } of contexts) {
    const { transaction } = database;
    t.mock.method(database, 'transaction', (work) =>
      transaction(work).catch((error) => {
        if (isDeadlock(error)) seen.push(error);
        throw error;
      }),
    );
  }
  return () => seen.length;
}

/** A second server on the same database, with the administrator as its client. */
async function startSecondServer(t) {
  const settings = { ...office.context.settings, logLevel: 'silent' };
  const context = await openContext(settings, { now: office.clock.now });
  const { app, url } = await startServer(context);
  t.after(() => app.close());
  return { context, admin: apiClient(url, office.people.admin) };
}

async function untilWaiting(count) {
  while (!(await someoneWaitsForALock(count))) await setTimeout(5);
}

const DEPARTURES = {
  deactivation: (admin, leaver, handOverTo) =>
    admin.patch(`/users/${leaver.id}`, { active: false, handOverTo }),
  async deletion(admin, leaver, handOverTo) {
    const { id } = await leaver.ok.post('/deletion-requests', {});
    return admin.patch(`/deletion-requests/${id}`, { status: 'done', handOverTo });
  },
};

for (const [name, depart] of Object.entries(DEPARTURES)) {
  test(`a ${name} and a task for the leaver, on two servers, take turns`, onPostgres, async (t) => {
    const second = await startSecondServer(t);
    const deadlocks = countDeadlocks(t, [office.context, second.context]);
    const leaver = await office.addPerson(name, []);
    const first = await office.newTask({ assignee: name });
    const successorId = office.people.agent2.id;
    let assigning, departing;
    // Someone else holds the case, so that both have begun before either has it.
    await transact(office.context, async (work) => {
      await lockTasks({ ...work, actor: office.people.manager }, [first.id]);
      assigning = office.newTask({ assignee: name, caseId: first.caseId });
      await untilWaiting(1);
      departing = depart(second.admin, leaver, successorId);
      await untilWaiting(2);
    });
    assert.equal((await departing).status, 200);
    for (const { id } of [first, await assigning]) {
      assert.equal((await office.as('manager').ok.get(`/tasks/${id}`)).assigneeId, successorId);
    }
    assert.equal(deadlocks(), 0);
  });
}

test('a hand-over takes a task that the leaver starts at that moment', onPostgres, async () => {
  const leaver = await office.addPerson('busy', []);
  const { id, version } = await office.newTask({ assignee: 'busy' });
  let starting, departing;
  await transact(office.context, async (work) => {
    await lockTasks({ ...work, actor: office.people.manager }, [id]);
    starting = leaver.patch(`/tasks/${id}`, { version, status: 'in_progress' });
    await untilWaiting(1);
    departing = DEPARTURES.deactivation(office.as('admin'), leaver, office.people.agent2.id);
    await untilWaiting(2);
  });
  assert.deepEqual([(await starting).status, (await departing).status], [200, 200]);
});

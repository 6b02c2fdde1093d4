import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { openContext } from '../../server/context.js';
import { isUniqueViolation } from '../../server/db/dialect.js';
import { transact } from '../../server/db/transact.js';
import { enqueue } from '../../server/jobs/queue.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);
const { context } = office;

test('a reopened database flushes every commit to disk, and checks its foreign keys', async () => {
  const { database } = await openContext(context.settings);
  const asks =
    database.kind === 'sqlite'
      ? { 'pragma synchronous': 2, 'pragma foreign_keys': 1, 'pragma journal_mode': 'wal' }
      : { 'show synchronous_commit': 'on' };
  for (const [statement, expected] of Object.entries(asks)) {
    const { rows } = await sql.raw(statement).execute(database.writer);
    assert.deepEqual(Object.values(rows[0]), [expected], statement);
  }
  await database.close();
});

test('a failed write leaves nothing behind, and does not take its neighbours with it', async () => {
  const rename = (name, fail) =>
    transact(context, async ({ db }) => {
      await db
        .updateTable('memberships')
        .set({ fullName: 'Renamed' })
        .where('userId', '=', office.people[name].id)
        .execute();
      if (fail) throw new Error('Refused');
    });
  const outcomes = await Promise.allSettled([
    rename('agent'),
    rename('agent2', true),
    rename('admin'),
  ]);
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  const renamed = await office.db
    .selectFrom('memberships')
    .select('userId')
    .where('fullName', '=', 'Renamed')
    .execute();
  assert.deepEqual(
    renamed.map(({ userId }) => userId).sort(),
    [office.people.admin.id, office.people.agent.id].sort(),
  );
});

test('when a later statement of a write fails, its cause is told and the earlier ones do not stay', async () => {
  const { id, email } = office.people.secretary;
  const failing = transact(context, async ({ db }) => {
    await db.updateTable('users').set({ language: 'fr' }).where('id', '=', id).execute();
    await db.updateTable('users').set({ email }).execute();
  });
  await assert.rejects(failing, isUniqueViolation);
  assert.equal((await office.as('secretary').ok.get('/me')).language, null);
});

test('a job runs after its commit, again when it asks to, and never when its write is undone', async () => {
  const runs = [];
  context.jobs.handle('test', async (payload, { attempts }) => {
    runs.push([payload, attempts]);
    if (attempts === 1) return { retryIn: 60_000 };
  });
  await assert.rejects(
    transact(context, (work) =>
      enqueue(work, 'test', 'undone').then(() => Promise.reject(new Error('Refused'))),
    ),
  );
  await transact(context, (work) => enqueue(work, 'test', 'kept'));
  await context.jobs.catchUp();
  assert.deepEqual(runs, [['kept', 1]]);
  for (let minute = 0; minute < 2; minute += 1) {
    office.clock.advance(60_000);
    await context.jobs.catchUp();
  }
  assert.deepEqual(runs, [
    ['kept', 1],
    ['kept', 2],
  ]);
});

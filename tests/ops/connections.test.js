import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { isUnavailable, openDatabase } from '../../server/db/dialect.js';
import { FOR_CALLS } from '../../server/db/postgres-client.js';
import { assertRefused } from '../support/client.js';
import { emptyPlaces, installOffice } from '../support/ops/installed-office.js';
import { hasPgBouncer, throughPgBouncer } from '../support/ops/pgbouncer.js';
import { databaseServers } from '../support/ops/postgres.js';
import { eventually, owmRefuses, serve } from '../support/ops/program.js';
import { unreliableLink } from '../support/ops/unreliable-link.js';
import { caseBody } from '../support/records.js';

const { PostgreSQL } = await databaseServers();
const emptyPlace = emptyPlaces();

function open(databaseUrl, t) {
  const database = openDatabase({ databaseUrl });
  t.after(database.close);
  return database;
}

describe('When PostgreSQL goes silent', { concurrency: true, timeout: 120_000 }, () => {
  test('calls and health are answered 503, and work goes on once it is back', async (t) => {
    const env = await emptyPlace(PostgreSQL);
    const office = await installOffice(env);
    const link = await unreliableLink(env.DATABASE_URL, t);
    const server = await serve({ ...env, DATABASE_URL: link.url }, t);
    const secretary = office.as(server.url, 'secretary');
    const manyCalls = () =>
      Promise.all([
        secretary.get('/health'),
        secretary.post('/cases', caseBody()),
        ...times(25, () => secretary.get('/cases')),
      ]);
    await manyCalls();

    link.goDown();
    for (const answer of await manyCalls()) assertRefused(answer, 503, 'unavailable');
    link.comeBack();
    await eventually(
      async () => (await manyCalls()).every(({ status }) => status < 300),
      'every call was answered again',
    );
  });

  test('one failed statement is all that a pool of silent connections costs', async (t) => {
    const link = await unreliableLink((await emptyPlace(PostgreSQL)).DATABASE_URL, t);
    const { db } = open(link.url, t);
    const fillPool = () => Promise.all(times(10, () => sql`select 1`.execute(db)));
    await fillPool();
    link.silenceOpenConnections();
    await assert.rejects(sql`select 1`.execute(db), isUnavailable);
    await fillPool();
  });

  test('a write that was cut off does not keep its locks', async (t) => {
    const { DATABASE_URL } = await emptyPlace(PostgreSQL);
    const link = await unreliableLink(DATABASE_URL, t);
    const [cutOff, other] = [open(link.url, t), open(DATABASE_URL, t)];
    const write = cutOff.transaction(async (db) => {
      await cutOff.lock(db, 'a case');
      link.goDown();
    });
    await assert.rejects(write, isUnavailable);
    await other.transaction((db) => other.lock(db, 'a case'));
  });

  test('a statement that is only slow is left to finish', async (t) => {
    const { db } = open((await emptyPlace(PostgreSQL)).DATABASE_URL, t);
    const seconds = (2 * (FOR_CALLS.checkEveryMs + FOR_CALLS.connectMs)) / 1000;
    const { rows } = await sql`select 'done' as work from pg_sleep(${seconds})`.execute(db);
    assert.deepEqual(rows, [{ work: 'done' }]);
  });

  test('a migration or a copy may pause for longer than a write may', async (t) => {
    const database = open((await emptyPlace(PostgreSQL)).DATABASE_URL, t);
    const limit = async (db) =>
      Object.values((await sql`show idle_in_transaction_session_timeout`.execute(db)).rows[0]);
    assert.deepEqual(await database.transaction(limit), ['15s']);
    assert.deepEqual(await database.longTransaction(limit), ['0']);
  });
});

describe('Behind PgBouncer', { skip: !hasPgBouncer && '`pgbouncer` is not on PATH' }, () => {
  test('in transaction mode, the server refuses to start and says why', async (t) => {
    const env = await emptyPlace(PostgreSQL);
    for (const more of [[], ['server_round_robin = 1', 'min_pool_size = 3']]) {
      const settings = ['pool_mode = transaction', ...more];
      const DATABASE_URL = await throughPgBouncer(env.DATABASE_URL, settings, t);
      await owmRefuses(['serve'], { ...env, DATABASE_URL }, /DATABASE_URL.*pool_mode = session/);
    }
  });

  test('in session mode, every call is answered', async (t) => {
    const env = await emptyPlace(PostgreSQL);
    env.DATABASE_URL = await throughPgBouncer(env.DATABASE_URL, ['pool_mode = session'], t);
    const office = await installOffice(env);
    const secretary = office.as((await serve(env, t)).url, 'secretary');
    await Promise.all(times(40, () => secretary.ok.post('/cases', caseBody())));
    assert.equal((await secretary.ok.get('/cases')).items.length, 40);
  });
});

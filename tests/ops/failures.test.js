import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { checkSqlite } from '../../server/db/sqlite-file.js';
import { assertRefused } from '../support/client.js';
import { listenAs } from '../support/live-client.js';
import { emptyPlaces, inspect, installOffice } from '../support/ops/installed-office.js';
import { killRounds } from '../support/ops/kill-rounds.js';
import { assertExactlyOnce, startLoad } from '../support/ops/load.js';
import { databaseServers, startPostgres } from '../support/ops/postgres.js';
import { eventually, owmRefuses, serve } from '../support/ops/program.js';
import { caseBody, recordMakers } from '../support/records.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

const servers = await databaseServers();
const emptyPlace = emptyPlaces();

for (const [name, postgres] of Object.entries(servers)) {
  test(`killing a busy server on ${name} loses no answered write and doubles none`, async () => {
    const { sentAgain } = await killRounds(await emptyPlace(postgres), 3);
    assert.ok(sentAgain > 0, 'The kills interrupted nothing.');
  });
}

test('a full disk refuses writes plainly, harms nothing, and is forgotten once there is room', async (t) => {
  const env = await emptyPlace();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=4m', 'tmpfs', env.DATA_DIR]).status !== 0) {
    return t.skip('this user may not mount a small tmpfs');
  }
  t.after(() => execFileSync('umount', ['--lazy', env.DATA_DIR]));
  const office = await installOffice(env);
  const server = await serve(env, t);
  const secretary = office.as(server.url, 'secretary');
  const first = await secretary.ok.post('/cases', caseBody());
  const filler = `${env.DATA_DIR}/filler`;
  await assert.rejects(writeFile(filler, Buffer.alloc(4 * 2 ** 20)), { code: 'ENOSPC' });

  const [body, key] = [caseBody(), randomUUID()];
  const upload = () =>
    secretary.post(`/cases/${first.id}/attachments`, fileForm(PDF_BYTES, 'a.pdf'));
  assertRefused(await secretary.post('/cases', body, { key }), 507, 'storage_full');
  assertRefused(await upload(), 507, 'storage_full');
  const stored = await readdir(`${env.DATA_DIR}/files`, { recursive: true });
  assert.doesNotMatch(stored.join(), /attachments\//);
  assert.equal((await secretary.ok.get('/cases')).items.length, 1);
  await server.prints(/SQLITE_FULL.*disk is full/);
  await owmRefuses(['backup', `${env.DATA_DIR}/backup`], env, /No backup was made: .*full/);

  await rm(filler);
  await secretary.ok.post('/cases', body, { key });
  assert.equal((await upload()).status, 200);
  await server.stop();
  checkSqlite(`${env.DATA_DIR}/office.sqlite`);
  const cases = await inspect(env, ({ db }) => db.selectFrom('cases').select('id').execute());
  assert.equal(cases.length, 2);
});

test('when PostgreSQL stops or crashes, busy servers recover by themselves, live hints included', async (t) => {
  const postgres = await startPostgres();
  const env = { ...(await emptyPlace()), DATABASE_URL: postgres.url };
  const office = await installOffice(env);
  const [one, other] = await Promise.all([serve(env, t), serve(env, t)]);
  const load = startLoad(office, () => one.url);

  for (const mode of ['fast', 'immediate']) {
    await load.advances(20);
    postgres.stop(mode);
    assertRefused(await office.as(other.url, 'agent').get('/health'), 503, 'unavailable');
    postgres.start();
  }
  await load.advances(20);
  await load.finish();
  await assertExactlyOnce(load, office, env, other.url);

  const isLinked = ({ output }) => /are back(?!.*are interrupted)/s.test(output);
  await eventually(() => isLinked(one) && isLinked(other), 'both servers listened again');
  const agent = await listenAs(other.url, office.as(other.url, 'agent2'));
  await recordMakers((name) => office.as(one.url, name)).newTask({ assignee: 'agent2' });
  await agent.hears('tasks');
});

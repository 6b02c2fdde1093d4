import assert from 'node:assert/strict';
import { appendFile, cp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import { sql } from 'kysely';
import { verifyBackup } from '../../server/backup/manifest.js';
import { takeBackup } from '../../server/backup/take.js';
import { withSqlite } from '../../server/db/sqlite-file.js';
import { emptyPlaces, inspect, installOffice } from '../support/ops/installed-office.js';
import { billedCents, marksOf, startLoad, storedWork } from '../support/ops/load.js';
import { databaseServers } from '../support/ops/postgres.js';
import { owm, owmRefuses, serve } from '../support/ops/program.js';
import { SAMPLE, restoreSample, rowsOf } from '../support/ops/sample.js';
import { recordMakers } from '../support/records.js';

const servers = await databaseServers();
const emptyPlace = emptyPlaces();
const emptyFolder = async () => (await emptyPlace()).DATA_DIR;

for (const [name, postgres] of Object.entries(servers)) {
  describe(`On ${name}`, () => {
    test('a backup taken under load restores to the same records, totals and attachments', async (t) => {
      const env = await emptyPlace(postgres);
      const office = await installOffice(env);
      const server = await serve(env, t);
      const load = startLoad(office, () => server.url);
      await load.advances(100);
      const before = marksOf(load.saved);
      const folder = `${await emptyFolder()}/tonight`;
      await owm(['backup', folder], env);
      await load.finish();
      await owmRefuses(['restore', '--force', folder], env, /running.*Stop it first/);

      const restored = await emptyPlace(postgres);
      await owm(['restore', folder], restored);
      const work = await storedWork(restored);
      assert.deepEqual(difference(before, marksOf(work)), []);
      assert.deepEqual(difference(marksOf(work), marksOf(load.saved)), []);
      assert.ok(marksOf(work).length < marksOf(load.saved).length, 'The load had stopped.');
      const { url } = await serve(restored, t);
      assert.equal((await office.as(url, 'accountant').get('/me')).status, 401);
      await office.signIn(restored);
      assert.equal(await billedCents(office, url), BigInt(sumBy(work.lines, 'amount')));
      assert.equal((await stat(`${folder}/office.sqlite`)).mode & 0o077, 0);
    });

    test('one backup, restored twice, never gives out the same version twice', async (t) => {
      const env = await emptyPlace(postgres);
      const office = await installOffice(env);
      const first = await serve(env, t);
      const task = await recordMakers((name) => office.as(first.url, name)).newTask();
      const folder = `${await emptyFolder()}/tonight`;
      await owm(['backup', folder], env);
      const start = (url) =>
        office
          .as(url, 'agent')
          .ok.patch(`/tasks/${task.id}`, { version: 1, status: 'in_progress' });

      const versions = [(await start(first.url)).version];
      for (const restored of [await emptyPlace(postgres), await emptyPlace(postgres)]) {
        await owm(['restore', folder], restored);
        await office.signIn(restored);
        const { url } = await serve(restored, t);
        const { version } = await start(url);
        for (const undone of versions) {
          const done = { version: undone, status: 'done' };
          assert.equal(
            (await office.as(url, 'agent').patch(`/tasks/${task.id}`, done)).status,
            409,
          );
        }
        versions.push(version);
      }
    });

    test('a restore replaces an office only when told to, and keeps what it replaces', async () => {
      const env = await emptyPlace(postgres);
      await installOffice(env);
      const present = await rowsOf(env);
      await owmRefuses(['restore', SAMPLE], env, /already holds data.*--force/);
      assert.deepEqual(await rowsOf(env), present);

      const [, aside] = /kept in (?:the schema )?(.*)\.$/m.exec(
        await owm(['restore', '--force', SAMPLE], env),
      );
      assert.deepEqual(await rowsOf(env), await rowsOf(await restoreSample(await emptyPlace())));
      const users = postgres
        ? await inspect(env, ({ db }) =>
            db.withSchema(aside).selectFrom('users').select('id').execute(),
          )
        : withSqlite(`${aside}/office.sqlite`, {}, (db) =>
            db.prepare('select id from users').all(),
          );
      assert.deepEqual(users.map(({ id }) => id).sort(), present.users.map(({ id }) => id).sort());
    });
  });
}

test('a damaged, unfinished or newer backup is refused before anything is touched', async () => {
  const [attachment] = await readdir(`${SAMPLE}/files/attachments`);
  const manifest = JSON.parse(await readFile(`${SAMPLE}/manifest.json`, 'utf8'));
  const newer = JSON.stringify({ ...manifest, backupFormat: 2, release: '9.0.0' });
  const mishaps = [
    [(copy) => appendFile(`${copy}/office.sqlite`, 'x'), /office.sqlite is missing or has changed/],
    [(copy) => appendFile(`${copy}/files/attachments/${attachment}`, 'x'), /files.attachments/],
    [(copy) => rm(`${copy}/files/attachments/${attachment}`), /files.attachments/],
    [(copy) => rm(`${copy}/manifest.json`), /not a finished backup/],
    [(copy) => writeFile(`${copy}/manifest.json`, '{"backupFor'), /manifest.json cannot be read/],
    [(copy) => writeFile(`${copy}/manifest.json`, newer), /needs release 9.0.0/],
  ];
  let copy;
  for (const [damage, message] of mishaps) {
    copy = await emptyFolder();
    await cp(SAMPLE, copy, { recursive: true });
    await damage(copy);
    await assert.rejects(verifyBackup(copy), message);
  }
  const env = await emptyPlace();
  await owmRefuses(['restore', '--force', copy], env, /needs release/);
  assert.match(await owm(['restore', '--check', SAMPLE], env), /^Verified/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

test('a database too damaged to open can still be replaced', async () => {
  const env = await emptyPlace();
  await writeFile(`${env.DATA_DIR}/office.sqlite`, 'What a failing disk left behind.');
  await writeFile(`${env.DATA_DIR}/office.sqlite-wal`, 'And its log.');
  await owm(['restore', '--force', SAMPLE], env);
  assert.equal((await rowsOf(env)).cases.length, 2);
});

test('a backup goes only to an empty folder, and says so when the store has lost a file', async () => {
  const folder = await emptyFolder();
  await owmRefuses(['backup', folder], await emptyPlace(), /no office in/);
  const env = await restoreSample(await emptyPlace());
  const [{ fileKey }] = (await rowsOf(env)).attachments;
  await rm(`${env.DATA_DIR}/files/${fileKey}`);
  await owmRefuses(['backup', folder], env, /Saved and verified/, /not in the file store: 1/);
  assert.deepEqual((await verifyBackup(folder)).lostFiles, [fileKey]);
  await owmRefuses(['backup', folder], env, /is not empty/);
});

test('an attachment that is deleted while the backup runs leaves no hole in it', async () => {
  const folder = await emptyFolder();
  await inspect(await restoreSample(await emptyPlace()), async ({ files, ...office }) => {
    async function read(key) {
      const { numAffectedRows } = await office.database.transaction((db) =>
        sql`delete from attachments where "fileKey" = ${key}`.execute(db),
      );
      return numAffectedRows > 0 ? undefined : files.read(key);
    }
    await takeBackup({ ...office, files: { ...files, read } }, folder);
  });
  const { lostFiles, tables } = await verifyBackup(folder);
  assert.deepEqual([lostFiles, tables.attachments.rows], [[], 0]);
  assert.deepEqual(await readdir(`${folder}/files/attachments`), []);
});

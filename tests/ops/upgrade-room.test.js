import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { withSqlite } from '../../server/db/sqlite-file.js';
import { emptyPlaces } from '../support/ops/installed-office.js';
import { owmRefuses, serve } from '../support/ops/program.js';
import { SAMPLE } from '../support/ops/sample.js';

const emptyPlace = emptyPlaces();

test('an upgrade that would leave the disk full does not begin, and goes ahead once there is room', async (t) => {
  const env = await emptyPlace();
  if (spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=64m', 'tmpfs', env.DATA_DIR]).status !== 0) {
    return t.skip('this user may not mount a small tmpfs');
  }
  t.after(() => execFileSync('umount', ['--lazy', env.DATA_DIR]));
  // Copied, since a restore would upgrade it.
  await cp(SAMPLE, env.DATA_DIR, { recursive: true });
  const [database, filler] = [`${env.DATA_DIR}/office.sqlite`, `${env.DATA_DIR}/filler`];
  const last = (db) => db.prepare('select max(name) from migrations').pluck().get();
  const before = withSqlite(database, {}, last);

  await writeFile(filler, Buffer.alloc(58 * 2 ** 20));
  await owmRefuses(
    ['serve'],
    env,
    /needs \d+ MB free in .*, which has \d+ MB. Nothing was changed/,
  );
  assert.equal(withSqlite(database, {}, last), before);
  assert.doesNotMatch((await readdir(env.DATA_DIR)).join(), /format/);

  await rm(filler);
  await serve(env, t);
  assert.notEqual(withSqlite(database, {}, last), before);
  assert.ok((await stat(`${database}-wal`)).size < 100_000, "the upgrade's log was emptied");
});

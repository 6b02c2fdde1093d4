import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { withSqlite } from '../../server/db/sqlite-file.js';
import { readSettings } from '../../server/settings.js';
import { emptyPlaces } from '../support/ops/installed-office.js';
import { openStored, sampleOf } from '../support/ops/sample.js';

const emptyPlace = emptyPlaces();

/** The sample of 1.1.0, changed by this SQL before the upgrade. */
async function upgraded(t, statements = '') {
  const env = await emptyPlace();
  const { databaseFile } = readSettings(env);
  await cp(sampleOf('1.1.0'), env.DATA_DIR, { recursive: true });
  withSqlite(databaseFile, {}, (db) => db.exec(statements));
  return openStored(env, t, Date.parse('2027-03-11T09:00:00Z'));
}

const switchedOff = async (admin) =>
  (await admin.ok.get('/notification-rules')).items
    .filter(({ enabled }) => !enabled)
    .map(({ eventType }) => eventType);

test('what a council had silenced with "Note added" stays silent, and can now be told apart', async (t) => {
  const signIn = await upgraded(
    t,
    `insert into notification_rules select id, 'note_added', 0 from councils`,
  );
  const admin = await signIn('admin');
  assert.deepEqual(await switchedOff(admin), [
    'note_added',
    'position_corrected',
    'location_lifted',
  ]);
  await admin.ok.put('/notification-rules/position_corrected', { enabled: true });
  assert.deepEqual(await switchedOff(admin), ['note_added', 'location_lifted']);
});

test('the notifications that 1.1.0 stored still read, and its blocked task needs action', async (t) => {
  const signIn = await upgraded(
    t,
    `update notifications set "eventType" = 'note_added', detail = 'position_corrected'
      where detail = 'done';
    update notifications set count = 3 where "eventType" = 'case_created'`,
  );
  assert.deepEqual(await switchedOff(await signIn('admin')), []);
  const manager = await signIn('manager');
  const { items } = await manager.ok.get('/notifications?language=en');
  const titled = (title) => items.find((it) => it.title === title);
  assert.ok(items.every(({ visible }) => visible));
  assert.equal(titled('Position corrected').eventType, 'position_corrected');
  assert.equal(titled('3 new cases').groupId, undefined);
  assert.deepEqual((await manager.ok.get('/notifications?language=en&needsAction=true')).items, [
    titled('Task blocked'),
  ]);

  const { overview } = await manager.ok.get('/home?scope=office');
  assert.equal(overview.agents.find(({ blocked }) => blocked).doneThisWeek, 1);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { searchText } from '../../domain/text.js';
import { startServer } from '../../server/app.js';
import { startSession } from '../../server/auth/sessions.js';
import { openContext } from '../../server/context.js';
import { loadPostgres } from '../../server/db/copy/load-postgres.js';
import { openDatabase } from '../../server/db/dialect.js';
import { transact } from '../../server/db/transact.js';
import { readSettings } from '../../server/settings.js';
import { apiClient, assertRefused } from '../support/client.js';
import { emptyPlaces, inspect } from '../support/ops/installed-office.js';
import { databaseServers } from '../support/ops/postgres.js';
import { sampleOf } from '../support/ops/sample.js';
import { caseBody } from '../support/records.js';

const servers = await databaseServers();
const emptyPlace = emptyPlaces();

const DEBTOR = 'Hé\u00adlène O’Connor, « S.A.R.L. » Cœur–Vaillant 12-14 أَحْمَد';

/** A 1.1.0 office with references that it took for different, and a name that it could not find. */
async function olderOffice(postgres) {
  const env = await emptyPlace();
  // Copied, since a restore would upgrade it at once.
  await cp(sampleOf('1.1.0'), env.DATA_DIR, { recursive: true });
  const { databaseFile } = readSettings(env);
  const sqlite = openDatabase({ databaseFile });
  await sqlite.transaction(async (db) => {
    const { seq, ...stored } = await db.selectFrom('cases').selectAll().executeTakeFirst();
    for (const reference of ['A\u2011101', 'A-101', 'A-1\u200b01', 'B–202']) {
      const row = { ...stored, id: randomUUID(), reference, referenceKey: reference.toLowerCase() };
      await db
        .insertInto('cases')
        .values({ ...row, debtorName: DEBTOR })
        .execute();
    }
  });
  await sqlite.close();
  if (!postgres) return env;
  const moved = { ...(await emptyPlace(postgres)), ...env };
  const database = openDatabase(readSettings(moved));
  await loadPostgres(database, databaseFile).finally(database.close);
  return moved;
}

async function serveToManager(env, t) {
  const context = await openContext(readSettings({ ...env, PORT: '0', LOG_LEVEL: 'error' }));
  const { app, url } = await startServer(context);
  t.after(() => app.close());
  const { db } = context.database;
  const users = db.selectFrom('users').select('id');
  const { id } = await users.where('email', '=', 'manager@demo.example').executeTakeFirst();
  const token = await transact(context, (work) => startSession(work, id));
  return { db, manager: apiClient(url, { token }) };
}

for (const [name, postgres] of Object.entries(servers)) {
  describe(`An office upgraded from 1.1.0 on ${name}`, () => {
    test('has its text folded as a new case would be', async (t) => {
      const { db, manager } = await serveToManager(await olderOffice(postgres), t);
      for (const q of ['helene oconnor', 'sarl', 'Vaillant, Cœur'])
        assert.equal((await manager.ok.get(`/cases?q=${q}`)).items.length, 4, q);
      const cases = db.selectFrom('cases').innerJoin('addresses as a', 'a.id', 'addressId');
      for (const row of await cases.selectAll().execute()) {
        const { reference, text, creditorName, debtorName } = row;
        assert.equal(row.searchAll, searchText([reference, text, creditorName, debtorName]));
        assert.equal(row.searchRestricted, searchText([reference, text]));
      }
    });

    test('can still edit references that now look the same, and takes no more of them', async (t) => {
      const { manager } = await serveToManager(await olderOffice(postgres), t);
      const { items } = await manager.ok.get('/cases?q=A-101');
      assert.equal(items.length, 3);
      for (const { id, version, reference } of items) {
        const edits = { version, reference, debtorName: 'Nora Petit' };
        assert.equal((await manager.ok.patch(`/cases/${id}`, edits)).debtorName, 'Nora Petit');
      }
      for (const reference of ['a–101', 'B-202'])
        assertRefused(
          await manager.post('/cases', caseBody({ reference })),
          422,
          'reference_taken',
        );
    });
  });
}

const hasTextIndex = (env) =>
  inspect(env, async ({ db }) => {
    const { rows } = await sql`select 1 from pg_indexes where indexname = 'cases_by_text'`.execute(
      db,
    );
    return rows.length > 0;
  });

test('PostgreSQL indexes the text, and an account that may not add pg_trgm does without', async () => {
  assert.equal(await hasTextIndex(await emptyPlace(servers.PostgreSQL)), true);

  const env = await emptyPlace(servers.PostgreSQL);
  const owner = openDatabase(readSettings(env));
  // A role that every server has, and that may create nothing in a database but this schema's tables.
  await sql`grant all on schema public to pg_monitor`.execute(owner.db).finally(owner.close);
  const DATABASE_URL = `${env.DATABASE_URL}?options=-c%20role%3Dpg_monitor`;
  assert.equal(await hasTextIndex({ ...env, DATABASE_URL }), false);
});

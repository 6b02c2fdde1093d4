import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { listCases } from '../../server/cases/list.js';
import { openDatabase } from '../../server/db/dialect.js';
import { openOffice } from '../support/office.js';

const skip = Boolean(process.env.TEST_DATABASE_URL) && 'Only SQLite is copied with VACUUM INTO.';

test(
  'A vacuumed copy of the database answers searches as the original does',
  { skip },
  async (t) => {
    const office = await openOffice();
    t.after(() => office.close());
    await office.newCase();
    const { id } = await office.newCase({ debtorName: 'Nora Petit' });

    const databaseFile = join(office.env.DATA_DIR, 'copy.sqlite');
    const original = new Sqlite(office.context.settings.databaseFile, { readonly: true });
    original.prepare('vacuum into ?').run(databaseFile);
    original.close();

    const copy = openDatabase({ databaseFile });
    const actor = {
      councilId: office.councils.first.id,
      permissions: ['case.view_all', 'case.view_parties'],
    };
    const { items } = await listCases(copy, actor, { q: 'petit', limit: 50 });
    await copy.close();
    assert.deepEqual(
      items.map((record) => record.id),
      [id],
    );
  },
);

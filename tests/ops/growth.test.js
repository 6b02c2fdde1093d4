import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { checkTally, listTables, tally } from '../../server/db/copy/tables.js';
import { readCsv } from '../support/finance.js';
import { hasSeaweed, startSeaweed } from '../support/ops/bucket.js';
import { emptyPlaces, inspect, installOffice } from '../support/ops/installed-office.js';
import { assertExactlyOnce, marksOf, startLoad, storedWork } from '../support/ops/load.js';
import { databaseServers } from '../support/ops/postgres.js';
import { eventually, owm, owmRefuses, serve } from '../support/ops/program.js';
import { sendPart } from '../support/parts.js';
import { caseBody } from '../support/records.js';
import { PDF_BYTES } from '../support/uploads.js';
import { restoreSample, rowsOf } from '../support/ops/sample.js';

const { PostgreSQL } = await databaseServers();
const emptyPlace = emptyPlaces();
const movedTo = async (env) => ({ ...(await emptyPlace(PostgreSQL)), ...env });
const run = (env, statement) =>
  inspect(env, ({ database }) => database.transaction((db) => statement.execute(db)));

test('an office goes to PostgreSQL and comes back in a backup with every row, to the cent', async () => {
  const sqlite = await restoreSample(await emptyPlace());
  const nearLimit = '9223372036854775001';
  await run(sqlite, sql`update finance_sums set billed = ${sql.raw(nearLimit)}`);
  const postgres = await movedTo(sqlite);
  assert.match(await owm(['copy-to-postgres'], postgres), /cases: 2.*Every count and total agrees/);
  await owmRefuses(['copy-to-postgres'], postgres, /already holds data/);
  await owmRefuses(['copy-to-postgres'], sqlite, /DATABASE_URL/);

  const [folder, back] = [(await emptyPlace()).DATA_DIR, await emptyPlace()];
  await owm(['backup', folder], postgres);
  await owm(['restore', folder], back);
  for (const env of [postgres, back]) {
    assert.deepEqual(await rowsOf(env), await rowsOf(sqlite));
    const { rows } = await run(
      env,
      sql`select distinct cast(billed as text) as billed from finance_sums`,
    );
    assert.deepEqual(rows, [{ billed: nearLimit }]);
  }
  const filesOf = (env) => readdir(`${env.DATA_DIR}/files`, { recursive: true });
  assert.deepEqual((await filesOf(back)).sort(), (await filesOf(sqlite)).sort());
});

test('PostgreSQL has statistics on a copied office', async () => {
  const sqlite = await restoreSample(await emptyPlace());
  await inspect(sqlite, async () => {});
  const postgres = await movedTo(sqlite);
  await owm(['copy-to-postgres'], postgres);
  const { rows } = await run(postgres, sql`select distinct tablename from pg_stats`);
  const analysed = rows.map(({ tablename }) => tablename);
  for (const table of ['tasks', 'cases']) assert.ok(analysed.includes(table), table);
});

test('the totals notice one cent, one letter and one row', async () => {
  const env = await restoreSample(await emptyPlace());
  const count = () => inspect(env, async ({ db }) => tally(db, await listTables(db)));
  for (const [change, message] of [
    [sql`update finance_lines set amount = amount + 1 where kind = 'fee'`, /finance_lines.amount/],
    [sql`update cases set court = court || 'x'`, /cases.court/],
    [sql`delete from deletion_requests`, /0 rows in deletion_requests, instead of 1/],
  ]) {
    const expected = await count();
    await run(env, change);
    const found = await count();
    assert.throws(() => checkTally(found, expected), message);
  }
});

test('a copy that fails leaves PostgreSQL empty for the next try', async () => {
  const sqlite = await restoreSample(await emptyPlace());
  const postgres = await movedTo(sqlite);
  await run(sqlite, sql`update visits set key = 'not a uuid'`);
  await owmRefuses(['copy-to-postgres'], postgres, /uuid/);
  await run(sqlite, sql`update visits set key = null`);
  await owm(['copy-to-postgres'], postgres);
});

describe('With a bucket', { skip: !hasSeaweed && 'SeaweedFS (`weed`) is not on PATH' }, () => {
  let seaweed;
  before(async () => (seaweed = await startSeaweed((await emptyPlace()).DATA_DIR)));
  after(() => seaweed.stop());

  test('an office moves to two machines that share nothing but PostgreSQL and the bucket', async (t) => {
    const sqlite = await emptyPlace();
    const office = await installOffice(sqlite);
    let server = await serve(sqlite, t);
    const load = startLoad(office, () => server.url);
    await load.advances(60);
    const grown = { ...(await movedTo(sqlite)), ...(await seaweed.newBucket()) };
    await owmRefuses(['copy-to-postgres'], grown, /running.*Stop it first/);
    await server.stop();
    assert.match(await owm(['copy-to-postgres'], grown), /Files copied to the bucket/);

    const [first, second] = [
      { ...grown, ...(await emptyPlace()) },
      { ...grown, ...(await emptyPlace()) },
    ];
    const other = await serve(second, t);
    server = await serve(first, t);
    await load.advances(60);
    await load.finish();
    await assertExactlyOnce(load, office, second, other.url);
    const { id, content } = load.saved.attachments.at(-1);
    const secretary = office.as(other.url, 'secretary');
    assert.deepEqual(await secretary.ok.get(`/attachments/${id}/file`), content);

    const { reference } = await secretary.ok.get(`/cases/${load.saved.cases[0]}`);
    assert.equal((await secretary.ok.get(`/cases?q=lefevre ${reference}`)).items.length, 1);

    const accountant = office.as(other.url, 'accountant');
    const job = await accountant.ok.post('/exports', {
      scope: 'finance',
      from: '2025-03-01',
      to: '2025-03-31',
    });
    const link = await eventually(
      async () => (await accountant.ok.get(`/exports/${job.id}`)).fileUrl,
      'the export was built',
    );
    assert.equal(readCsv(await (await fetch(link)).arrayBuffer()).length, load.saved.lines.length);
    for (const { DATA_DIR } of [first, second]) assert.deepEqual(await readdir(DATA_DIR), []);

    const folder = (await emptyPlace()).DATA_DIR;
    await owm(['backup', folder], first);
    const elsewhere = { ...(await emptyPlace()), ...(await seaweed.newBucket()) };
    await owm(['restore', folder], elsewhere);
    assert.deepEqual(marksOf(await storedWork(elsewhere)), marksOf(load.saved));
  });

  test('an upload that one machine began is finished by another', async (t) => {
    const shared = { ...(await movedTo(await emptyPlace())), ...(await seaweed.newBucket()) };
    const office = await installOffice(shared);
    const [one, other] = await Promise.all(
      [shared, { ...shared, ...(await emptyPlace()) }].map((env) => serve(env, t)),
    );
    const secretary = office.as(other.url, 'secretary');
    const uploadId = randomUUID();
    await sendPart(one.url, secretary, uploadId, 0, PDF_BYTES.subarray(0, 20));
    await one.stop('SIGKILL');
    assert.deepEqual(await secretary.ok.get(`/uploads/${uploadId}`), { received: 20 });
    await sendPart(other.url, secretary, uploadId, 20, PDF_BYTES.subarray(20));
    const path = `/cases/${(await secretary.ok.post('/cases', caseBody())).id}/attachments`;
    const { id } = await secretary.ok.post(path, { uploadId, name: 'a', size: PDF_BYTES.length });
    assert.deepEqual(await secretary.ok.get(`/attachments/${id}/file`), PDF_BYTES);
  });

  test('a file leaves the bucket when it is removed, and wrong keys are named at start', async () => {
    const env = { ...(await emptyPlace()), ...(await seaweed.newBucket()) };
    await inspect(env, async ({ files }) => {
      await files.put('attachments/one', Buffer.from('made up'));
      await files.remove('attachments/one');
      assert.equal(await files.read('attachments/one'), undefined);
    });
    await owmRefuses(['serve'], { ...env, S3_SECRET_ACCESS_KEY: 'wrong' }, /Check the S3 settings/);
  });
});

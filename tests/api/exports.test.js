import assert from 'node:assert/strict';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { HOUR, MINUTE } from '../../domain/time.js';
import { buildApp } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { transact } from '../../server/db/transact.js';
import { removeExportsOf } from '../../server/exports/remove.js';
import { assertRefused } from '../support/client.js';
import { builtExport, lineBody } from '../support/finance.js';
import { openOffice } from '../support/office.js';

let office, manager;
beforeEach(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  manager = office.as('manager');
  await manager.ok.post('/finance/lines', lineBody(await office.newCase()));
});
afterEach(() => office.close());

const MARCH = { scope: 'finance', from: '2027-03-01', to: '2027-03-31' };
const follow = (url) => office.nobody.get(url.slice(`${office.url}/api`.length));
const statusOf = async (url) => (await follow(url)).status;
const exportsFolder = () => path.join(office.env.DATA_DIR, 'files/exports');
const storedFiles = () => readdir(exportsFolder()).catch(() => []);
const setFlags = (name, permissions) =>
  office.as('admin').ok.patch(`/roles/${office.people[name].roleId}`, { permissions });

/** Another server process on the same data, which runs what is due and stops. */
async function runNextServer() {
  const context = await openContext(office.context.settings, { now: office.clock.now });
  const { app } = await buildApp(context);
  await app.ready();
  await context.jobs.catchUp();
  await app.close();
}

test('an export is queued, then ready, and its link is a plain download', async () => {
  const { body: asked } = await manager.post('/exports', MARCH);
  assert.deepEqual([asked.status, asked.fileUrl], ['queued', null]);

  await office.context.jobs.catchUp();
  const [job] = (await manager.ok.get('/exports')).items;
  assert.deepEqual([job.id, job.status, job.rowsWritten, job.rowCount], [asked.id, 'ready', 1, 1]);
  const { headers } = await follow(job.fileUrl);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(headers.get('content-disposition'), /finance_2027-03-01_2027-03-31\.csv/);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('an export is its owner’s alone, and its id does not give its link', async () => {
  const job = await builtExport(office, manager, MARCH);
  const another = await builtExport(office, manager, MARCH);
  const [address] = job.fileUrl.split('?');

  assertRefused(await office.as('accountant').get(`/exports/${job.id}`), 404, 'not_found');
  assert.deepEqual((await office.as('accountant').ok.get('/exports')).items, []);
  assert.equal(await statusOf(address), 404);
  assert.equal(await statusOf(address + new URL(another.fileUrl).search), 404);
  assert.ok(!office.logs.join().includes(new URL(job.fileUrl).searchParams.get('token')));
});

test('the hour starts when the file is ready, and then the file is deleted', async () => {
  await office.context.jobs.stop();
  const { id } = await manager.ok.post('/exports', MARCH);
  office.clock.advance(30 * MINUTE);
  await runNextServer();
  const { fileUrl } = await manager.ok.get(`/exports/${id}`);

  office.clock.advance(HOUR - 1);
  assert.equal(await statusOf(fileUrl), 200);
  office.clock.advance(1);
  assert.equal(await statusOf(fileUrl), 404);
  assert.equal((await manager.ok.get(`/exports/${id}`)).fileUrl, null);
  assert.equal((await storedFiles()).length, 1);
  await runNextServer();
  assert.deepEqual(await storedFiles(), []);
});

test('a dead link tells a browser so in its language, and a program in JSON', async () => {
  const { fileUrl } = await builtExport(office, manager, MARCH);
  office.clock.advance(HOUR);
  const open = (language) =>
    fetch(fileUrl, { headers: { accept: 'text/html,*/*', 'accept-language': language } });

  const page = await open('en-GB');
  assert.deepEqual(
    [page.status, page.headers.get('content-type')],
    [404, 'text/html; charset=utf-8'],
  );
  assert.match(await page.text(), /This link no longer works/);
  assert.match(await (await open('fr-FR')).text(), /Ce lien ne fonctionne plus/);
  assertRefused(await follow(fileUrl), 404, 'export_expired');
});

test('a file’s name tells its language, its format and whose work it covers', async () => {
  const described = async (client, changes) => {
    const job = await client.ok.post('/exports', { ...MARCH, language: 'en', ...changes });
    return [job.fileName.replace('2027-03-01_2027-03-31', '*'), job.ownOnly];
  };
  const accountant = office.as('accountant');
  assert.deepEqual(await described(manager, { language: 'fr' }), ['finances_*.csv', false]);
  assert.deepEqual(await described(manager, { dialect: 'semicolon' }), [
    'finance_*_excel-fr.csv',
    false,
  ]);
  assert.deepEqual(await described(manager, { scope: 'tasks' }), ['tasks_*.csv', false]);
  assert.deepEqual(await described(accountant, { scope: 'tasks' }), ['my-tasks_*.csv', true]);
  assert.deepEqual(await described(accountant, { scope: 'cases' }), ['cases_*.csv', false]);
});

test('366 days with both ends are accepted, and 367 are not', async () => {
  const ask = (from, to) => manager.post('/exports', { scope: 'cases', from, to });
  assert.equal((await ask('2028-01-01', '2028-12-31')).status, 200);
  const tooLong = await ask('2028-01-01', '2029-01-01');
  assertRefused(tooLong, 422, 'period_too_long');
  assert.match(tooLong.body.message, /366 days/);
  assertRefused(await ask('2028-01-02', '2028-01-01'), 422, 'end_before_start');
  assertRefused(await ask('2027-02-01', '2027-02-30'), 422, 'date_invalid');
});

test('rights are checked when an export is asked for', async () => {
  const clerk = await office.addPerson('clerk', ['data.export', 'case.view_all']);
  assertRefused(await clerk.post('/exports', MARCH), 403, 'forbidden');
  assert.equal((await clerk.post('/exports', { ...MARCH, scope: 'cases' })).status, 200);
  assertRefused(await office.as('secretary').post('/exports', MARCH), 403, 'forbidden');
});

test('rights are checked again when it is built', async () => {
  const clerk = await office.addPerson('clerk', ['data.export', 'finance.view']);
  await office.context.jobs.stop();
  const { id } = await clerk.ok.post('/exports', MARCH);
  await setFlags('clerk', ['data.export']);
  await runNextServer();

  const { status, failure, fileUrl } = await clerk.ok.get(`/exports/${id}`);
  assert.deepEqual([status, failure, fileUrl], ['failed', 'not_allowed', null]);
  assert.deepEqual(await storedFiles(), []);
});

test('a link stops working once its owner may not read all of the file', async () => {
  const flags = ['data.export', 'finance.view', 'case.view_all', 'case.view_parties'];
  const clerk = await office.addPerson('clerk', flags);
  const { fileUrl } = await builtExport(office, clerk, MARCH);

  for (const lost of flags) {
    await setFlags(
      'clerk',
      flags.filter((flag) => flag !== lost),
    );
    assert.equal(await statusOf(fileUrl), 403, lost);
  }
  await setFlags('clerk', flags);
  assert.equal(await statusOf(fileUrl), 200);
  await office.as('admin').ok.patch(`/users/${clerk.id}`, { active: false });
  assert.equal(await statusOf(fileUrl), 403);
});

test('an export that cannot be stored is tried three times, then marked as failed', async (t) => {
  t.mock.method(process.stderr, 'write', () => true);
  await builtExport(office, manager, MARCH);
  await rm(exportsFolder(), { recursive: true });
  await writeFile(exportsFolder(), 'A file stands where the folder should be.');

  const { id, status } = await builtExport(office, manager, MARCH);
  assert.equal(status, 'queued');
  for (const wait of [MINUTE, MINUTE]) {
    office.clock.advance(wait);
    await office.context.jobs.catchUp();
  }
  const job = await manager.ok.get(`/exports/${id}`);
  assert.deepEqual([job.status, job.failure], ['failed', 'server_error']);
});

test('one person cannot fill the queue', async () => {
  await office.context.jobs.stop();
  for (let count = 0; count < 10; count += 1) await manager.ok.post('/exports', MARCH);
  assertRefused(await manager.post('/exports', MARCH), 422, 'exports_waiting');
  assert.equal((await office.as('accountant').post('/exports', MARCH)).status, 200);
});

test('asking and downloading are both in the audit log', async () => {
  const job = await builtExport(office, manager, MARCH);
  await follow(job.fileUrl);
  const entries = await office.db
    .selectFrom('audit_log')
    .selectAll()
    .where('targetId', '=', job.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(
    entries.map(({ action, userId, details }) => [action, userId, JSON.parse(details)]),
    [
      ['export.requested', manager.id, MARCH],
      ['export.downloaded', manager.id, { ...MARCH, rows: 1 }],
    ],
  );
});

test('removing a council’s exports takes their files, and leaves another council’s', async () => {
  const removed = await builtExport(office, manager, MARCH);
  const kept = await builtExport(office, office.as('other'), MARCH);
  await transact(office.context, (work) => removeExportsOf(work, office.councils.first.id));
  await office.context.jobs.catchUp();

  assert.deepEqual([await statusOf(removed.fileUrl), await statusOf(kept.fileUrl)], [404, 200]);
  assert.equal((await storedFiles()).length, 1);
});

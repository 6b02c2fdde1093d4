import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { checkSettings } from '../../server/commands/checks.js';
import { readSettings, SETTING_NAMES } from '../../server/settings.js';
import { apiClient, assertRefused } from '../support/client.js';
import { emptyPlaces, installOffice } from '../support/ops/installed-office.js';
import { databaseServers } from '../support/ops/postgres.js';
import { freePort, owm, owmRefuses, ROOT, serve } from '../support/ops/program.js';
import { listenForMail } from '../support/smtp.js';

const { PostgreSQL } = await databaseServers();
const emptyPlace = emptyPlaces();

/** Only checks, so that no test ever listens beyond loopback. */
const check = async (env) => checkSettings(readSettings(env));

test('every wrong setting is named at once, and no password is repeated', async () => {
  const wrong = {
    HOST: '127.0.0.1:3000',
    PORT: 'eighty',
    PUBLIC_URL: 'https://office.example/app',
    TRUST_PROXY: 'true',
    DATABASE_URL: 'mysql://owm:hunter2@127.0.0.1/owm',
    SMTP_URL: 'owm:hunter2@127.0.0.1',
    MAIL_FROM: 'The office',
    S3_ENDPOINT: '127.0.0.1',
    GEOCODER_URL: 'nowhere',
    PRIVACY_POLICY_URL: 'javascript:alert(1)',
    LOG_LEVEL: 'loud',
  };
  const patterns = Object.keys(wrong).map((name) => new RegExp(`^  ${name}: give`, 'm'));
  assert.doesNotMatch(await owmRefuses(['serve'], wrong, ...patterns), /hunter2/);
});

test('half of the S3 settings, a proxy range of everyone and a bad Firebase key are refused', async () => {
  const { DATA_DIR } = await emptyPlace();
  await writeFile(`${DATA_DIR}/key.json`, '{"project_id": "made-up"}');
  await assert.rejects(check({ S3_BUCKET: 'files' }), /S3_ENDPOINT.*S3_SECRET_ACCESS_KEY/s);
  await assert.rejects(check({ TRUST_PROXY: '0.0.0.0/0' }), /TRUST_PROXY/);
  await assert.rejects(check({ PUBLIC_URL: 'office.example' }), /PUBLIC_URL: give an address/);
  for (const file of ['key.json', 'absent.json']) {
    await assert.rejects(check({ FIREBASE_CREDENTIALS: `${DATA_DIR}/${file}` }), /FIREBASE_CRED/);
  }
});

test('a server faces a network only with an https address and a mail server', async (t) => {
  const mail = await listenForMail();
  t.after(mail.close);
  const https = { PUBLIC_URL: 'https://office.example' };
  await check({});
  await check({ HOST: '::1', PUBLIC_URL: 'http://localhost:3000' });
  for (const facing of [
    { HOST: '0.0.0.0' },
    { HOST: '::' },
    { TRUST_PROXY: '127.0.0.1' },
    { PUBLIC_URL: 'http://office.example' },
  ]) {
    await assert.rejects(check(facing), /PUBLIC_URL: .*https.*SMTP_URL: /s);
    await check({ ...facing, ...https, SMTP_URL: mail.url });
  }
  const behindProxy = { ...(await emptyPlace()), TRUST_PROXY: '127.0.0.1' };
  await owmRefuses(['serve'], behindProxy, /PUBLIC_URL/, /SMTP_URL/);
});

test('with the mail server down, the server starts, says so, and serves those who are signed in', async (t) => {
  const env = await emptyPlace();
  const office = await installOffice(env);
  const facing = { PUBLIC_URL: 'https://office.example', TRUST_PROXY: '127.0.0.1' };
  const SMTP_URL = `smtp://owm:hunter2@127.0.0.1:${await freePort()}`;
  const server = await serve({ ...env, ...facing, SMTP_URL }, t);
  await server.prints(/"level":50.*SMTP_URL: .*ECONNREFUSED/);
  await office.as(server.url, 'agent').ok.get('/tasks');
  const asked = await apiClient(server.url).post('/auth/request', {
    email: office.people.agent.email,
  });
  assertRefused(asked, 503, 'mail_failed');
  assert.doesNotMatch(server.output, /hunter2/);
});

test('init refuses a currency or a country that does not exist', async () => {
  const env = await emptyPlace();
  const person = ['--email', 'claire@test.example', '--name', 'Claire', '--gender', 'female'];
  const init = ['init', '--council', 'Val-Exemple', ...person];
  await owmRefuses([...init, '--currency', 'EUE'], env, /--currency: .*EUR/);
  await owmRefuses([...init, '--country', 'UK'], env, /--country: .*GB/);
  await owm([...init, '--currency', 'gbp', '--country', 'gb'], env);
});

test('a trial server says what it lacks, and keeps its port, its folder and proxies to itself', async (t) => {
  const env = await emptyPlace();
  const server = await serve(env, t);
  assert.match(server.output, /no council in .* yet.*owm init/);
  assert.match(server.output, /SMTP_URL is not set/);
  const nobody = apiClient(server.url);
  assert.deepEqual(await nobody.ok.get('/health'), { ok: true });
  const headers = { 'x-forwarded-for': '203.0.113.7' };
  assertRefused(await nobody.get('/health', { headers }), 503, 'proxy_not_set');
  assertRefused(await nobody.get(`/health?${'a'.repeat(20_000)}`), 431, 'too_large');

  const PORT = new URL(server.url).port;
  await owmRefuses(['serve'], { ...(await emptyPlace()), PORT }, /PORT: \d+ is in use/);
  await owmRefuses(['serve'], env, /Another owm is running/);
});

test('a database or a folder that cannot be opened is named', async () => {
  const env = await emptyPlace();
  const DATABASE_URL = `postgres://owm:hunter2@127.0.0.1:${await freePort()}/owm`;
  const said = await owmRefuses(
    ['serve'],
    { ...env, DATABASE_URL },
    /DATABASE_URL: .*ECONNREFUSED/,
  );
  assert.doesNotMatch(said, /hunter2/);
  const file = `${env.DATA_DIR}/office.sqlite`;
  await writeFile(file, 'This is a shopping list, and long enough to be taken for a header.');
  await owmRefuses(['serve'], env, /DATA_DIR: .*not a database/);
  await owmRefuses(['serve'], { DATA_DIR: file }, /DATA_DIR: .*cannot be written to/);
});

test('processes may start together on an empty PostgreSQL, but not with different files', async (t) => {
  const env = await emptyPlace(PostgreSQL);
  await Promise.all([serve(env, t), serve(env, t)]);
  const elsewhere = { ...env, ...(await emptyPlace()) };
  await owmRefuses(['serve'], elsewhere, /does not hold this database's files/);
});

test('the manual explains every setting', async () => {
  const manual = await readFile(`${ROOT}docs/deployment.md`, 'utf8');
  for (const name of SETTING_NAMES) assert.match(manual, new RegExp(`^\\| [^|]*\`${name}\``, 'm'));
});

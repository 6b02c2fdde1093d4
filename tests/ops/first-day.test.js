import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { apiClient } from '../support/client.js';
import { listenAs } from '../support/live-client.js';
import { emptyPlaces, inspect, installOffice } from '../support/ops/installed-office.js';
import { launchOwm, owm, owmRefuses, serve } from '../support/ops/program.js';
import { caseBody } from '../support/records.js';
import { listenForMail } from '../support/smtp.js';

const emptyPlace = emptyPlaces();
const email = 'claire@test.example';
const INIT = [
  'init',
  '--council',
  'Chambre d’essai',
  '--email',
  email,
  '--name',
  'Claire Essai',
  '--gender',
  'female',
];

test('the first administrator signs in by e-mail, and the server prints neither code nor address', async (t) => {
  const mail = await listenForMail();
  t.after(mail.close);
  const { DATA_DIR } = await emptyPlace();
  const file = `${DATA_DIR}/owm.env`;
  await writeFile(file, `DATA_DIR=${DATA_DIR}\nSMTP_URL=${mail.url}\n`);
  await owmRefuses([...INIT, '--time-zone', 'Mars/Olympus'], { DATA_DIR }, /--time-zone: /);
  await owm(['--settings', file, ...INIT]);
  await owmRefuses(INIT, { DATA_DIR }, /already a council/);

  const server = await serve({ DATA_DIR, SMTP_URL: mail.url }, t);
  await apiClient(server.url).ok.post('/auth/request', { email });
  const code = mail.lastCode();
  const { token } = await apiClient(server.url).ok.post('/auth/verify', { email, code });
  assert.equal((await apiClient(server.url, { token }).ok.get('/roles')).items.length, 5);

  assert.equal(await server.stop(), 0);
  assert.doesNotMatch(server.output, new RegExp(`\\b${code}\\b|${email}|no council`));
  const lines = server.output.trim().split('\n').map(JSON.parse);
  assert.ok(lines.some(({ route, status }) => route === '/api/auth/verify' && status === 200));
});

test('the demo prints its address, accounts and codes, and its folder never becomes an office', async (t) => {
  const env = await emptyPlace();
  const demo = launchOwm(['demo'], { ...env, DATABASE_URL: 'ignored', TRUST_PROXY: 'ignored' });
  t.after(() => demo.stop());
  const [, url] = await demo.prints(/Open (http:\/\/127\.0\.0\.1:\d+)/);
  assert.match(demo.output, /accountant@demo\.example +Accountant/);
  const [, code] = /Sign-in code for agent@demo\.example: (\d{6})/.exec(demo.output);
  const { token } = await apiClient(url).ok.post('/auth/verify', {
    email: 'agent@demo.example',
    code,
  });
  assert.ok((await apiClient(url, { token }).ok.get('/tasks')).items.length > 0);
  const [payment] = (await apiClient(url, { token }).ok.get('/payments')).items;
  assert.equal(payment.status, 'booked');
  await owmRefuses(['demo', '--reset'], env, /Another owm is running/);
  assert.equal(await demo.stop('SIGINT'), 0);

  for (const command of [['serve'], INIT]) {
    await owmRefuses(command, { DATA_DIR: `${env.DATA_DIR}/.demo` }, /holds the demo/);
  }
});

test('a server that is told to stop finishes the request that it has begun, and closes its sockets', async (t) => {
  const env = await emptyPlace();
  const office = await installOffice(env);
  const server = await serve(env, t);
  const secretary = office.as(server.url, 'secretary');
  const live = await listenAs(server.url, secretary);
  const silentPhone = await listenAs(server.url, secretary);
  silentPhone.socket.pause();
  t.after(() => silentPhone.socket.terminate());

  const slow = request(`${server.url}/api/cases`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${secretary.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const ended = server.stop();
  assert.equal((await live.closed)[0], 1001);
  const [answer] = await once(slow.end(JSON.stringify(caseBody())), 'response');
  const { id } = await json(answer);

  assert.equal(await ended, 0, server.output);
  const stored = await inspect(env, ({ db }) => db.selectFrom('cases').select('id').execute());
  assert.deepEqual(stored, [{ id }]);
});

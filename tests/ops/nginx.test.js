import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { apiClient } from '../support/client.js';
import { listenAs } from '../support/live-client.js';
import { emptyPlaces, installOffice } from '../support/ops/installed-office.js';
import { assertExactlyOnce, startLoad } from '../support/ops/load.js';
import { startNginx } from '../support/ops/nginx.js';
import { databaseServers } from '../support/ops/postgres.js';
import { eventually, freePort, serve } from '../support/ops/program.js';
import { recordMakers } from '../support/records.js';
import { listenForMail } from '../support/smtp.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

// The certificate is the test's own, and `fetch` cannot be given one to trust.
process.env.NODE_TLS_REJECT_UNAUTHORIZED = '0';

const { PostgreSQL } = await databaseServers();
after(() => Promise.all([nginx, ...servers].map((program) => program.stop())).then(mail.close));
const emptyPlace = emptyPlaces();
const [mail, port] = [await listenForMail(), await freePort()];
const url = `https://127.0.0.1:${port}`;
const env = {
  ...(await emptyPlace(PostgreSQL)),
  PUBLIC_URL: url,
  TRUST_PROXY: '127.0.0.1',
  SMTP_URL: mail.url,
  MAIL_FROM: 'no-reply@test.example',
};
const office = await installOffice(env);
const servers = await Promise.all([serve(env), serve(env)]);
const folder = (await emptyPlace()).DATA_DIR;
const nginx = await startNginx(
  folder,
  port,
  servers.map((server) => new URL(server.url).port),
);

test('killing one of two busy processes loses nothing, and the other goes on alone', async () => {
  const load = startLoad(office, () => url);
  await load.advances(60);
  for (const server of servers) await server.prints(/"method":"POST"/);
  await servers[0].stop('SIGKILL');
  await load.advances(60);
  await load.finish();
  await assertExactlyOnce(load, office, env, url);
  servers[0] = await serve({ ...env, PORT: new URL(servers[0].url).port });
});

test('a change through either process reaches sockets on both', async () => {
  const phones = [];
  await eventually(async () => {
    await apiClient(url).ok.get('/health');
    return /api\/health/.test(servers[0].output);
  }, 'nginx took the restarted process back');
  // nginx takes the processes in turn.
  for (let count = 0; count < 4; count += 1)
    phones.push(await listenAs(url, office.as(url, 'agent2')));
  for (const server of servers) {
    await recordMakers((name) => office.as(server.url, name)).newTask({ assignee: 'agent2' });
    await Promise.all(phones.map((phone) => phone.hears('tasks')));
  }
  await servers[0].stop();
  await eventually(
    () => phones.some(({ socket }) => socket.readyState === socket.CLOSED),
    'a socket was on the first',
  );
  assert.ok(phones.some(({ socket }) => socket.readyState === socket.OPEN));
  servers[0] = await serve({ ...env, PORT: new URL(servers[0].url).port });
});

test('a code from one process opens the other, and both count wrong codes together', async () => {
  const [one, other] = servers.map((server) => apiClient(server.url));
  const email = 'agent@demo.example';
  await one.ok.post('/auth/request', { email });
  assert.ok(mail.received.at(-1).text.includes(`${url}/sign-in?`));
  await other.ok.post('/auth/verify', { email, code: mail.lastCode() });
  const guess = { email: 'manager@demo.example', code: '000000' };
  for (let count = 0; count < 20; count += 1) {
    assert.notEqual((await [one, other][count % 2].post('/auth/verify', guess)).status, 429);
  }
  assert.equal((await one.post('/auth/verify', guess)).status, 429);
});

test('the largest attachment passes through nginx, over a connection that insists on TLS', async () => {
  const { id } = await recordMakers((name) => office.as(url, name)).newCase();
  const content = Buffer.concat([PDF_BYTES], 10 * 2 ** 20);
  const secretary = office.as(url, 'secretary');
  const saved = await secretary.ok.post(`/cases/${id}/attachments`, fileForm(content, 'deed.pdf'));
  const { body, headers } = await secretary.get(`/attachments/${saved.id}/file`);
  assert.ok(content.equals(body));
  assert.match(headers.get('strict-transport-security'), /max-age/);
  assert.equal(await readFile(`${folder}/owm.log`, 'utf8'), '');
});

test("a client's address is believed only from the proxy of the settings", async (t) => {
  const clientLogged = async (address, logs) => {
    const headers = { 'x-forwarded-for': '203.0.113.7' };
    const before = logs.map(({ output }) => output.length);
    await apiClient(address).get('/me', { headers });
    const news = () => logs.map(({ output }, index) => output.slice(before[index])).join('');
    return (
      await eventually(() => /"\/api\/me".*"client":"(.*?)"/.exec(news()), 'it was logged')
    )[1];
  };
  assert.equal(await clientLogged(servers[0].url, servers), '203.0.113.7');
  assert.equal(await clientLogged(url, servers), '127.0.0.1');
  const wary = await serve({ ...env, TRUST_PROXY: '127.0.0.2' }, t);
  assert.equal(await clientLogged(wary.url, [wary]), '127.0.0.1');
});

import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { apiClient, assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { listenForMail } from '../support/smtp.js';

const smtp = await listenForMail();
const office = await openOffice({ env: { SMTP_URL: smtp.url } });
after(() => Promise.all([office.close(), smtp.close()]));
beforeEach(() => office.clock.advance(HOUR + MINUTE));

const { nobody } = office;
const email = 'agent@demo.example';
const verify = (code, address = email) => nobody.post('/auth/verify', { email: address, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function askForCode(body) {
  await nobody.ok.post('/auth/request', { email, ...body });
  return smtp.lastCode();
}

async function newDevice(address = email) {
  const { body } = await verify(await askForCode({ email: address }), address);
  return apiClient(office.url, { token: body.token });
}

test('an address without an account is told so, and gets no mail', async () => {
  const before = smtp.received.length;
  const answer = await nobody.post('/auth/request', { email: 'stranger@demo.example' });
  assert.equal(answer.status, 404);
  assert.equal(answer.body.message, 'No account. Contact your administrator.');
  assert.equal(smtp.received.length, before);
});

test('the mailed code signs in once, whatever the case and spaces of the address', async () => {
  const code = await askForCode({ email: '  Agent@Demo.Example ' });
  const mail = smtp.received.at(-1);
  assert.deepEqual(mail.recipients, [email]);
  assert.match(mail.text, /not a government service/);

  const link = /http\S+/.exec(mail.text)[0];
  assert.ok(link.startsWith(`${office.url}/sign-in?`));
  await fetch(link).then((page) => page.text());

  const { body } = await verify(code, 'AGENT@demo.example');
  assert.equal(body.user.memberships[0].title, 'Bailiffe');
  assert.equal((await apiClient(office.url, body).ok.get('/me')).email, email);
  assertRefused(await verify(code), 422, 'code_invalid');
});

test('the mail is in the language that was asked for', async () => {
  await askForCode({ language: 'fr' });
  assert.equal(smtp.received.at(-1).subject, 'Votre code de connexion');
});

test('neither codes nor tokens are stored as they are', async () => {
  const code = await askForCode();
  const codes = await office.db.selectFrom('sign_in_codes').select('codeHash').execute();
  assert.ok(codes.length > 0 && !JSON.stringify(codes).includes(code));
  const { token } = (await verify(code)).body;
  const sessions = await office.db.selectFrom('sessions').selectAll().execute();
  assert.ok(!JSON.stringify(sessions).includes(token));
});

test("a code lasts ten minutes, and is one person's alone", async () => {
  const first = await askForCode();
  const second = await askForCode();
  assertRefused(await verify(first, 'manager@demo.example'), 422, 'code_invalid');
  office.clock.advance(9 * MINUTE);
  assert.equal((await verify(first)).status, 200);
  office.clock.advance(MINUTE);
  assertRefused(await verify(second), 422, 'code_invalid');
});

test('a code survives four wrong tries, and not five', async () => {
  for (const [tries, status] of [
    [4, 200],
    [5, 422],
  ]) {
    const code = await askForCode();
    for (let i = 0; i < tries; i += 1) await verify(wrong(code));
    assert.equal((await verify(code)).status, status);
  }
});

test('twenty failures close an address for an hour, however fast, and a new code resets nothing', async () => {
  const code = await askForCode();
  const answers = await Promise.all(Array.from({ length: 30 }, () => verify(wrong(code))));
  assert.equal(answers.filter(({ status }) => status === 422).length, 20);
  const refused = await verify(await askForCode());
  assertRefused(refused, 429, 'too_many_requests');
  assert.ok(Number(refused.headers.get('retry-after')) > 3500);

  await newDevice('manager@demo.example').then((colleague) => colleague.ok.get('/me'));
  office.clock.advance(HOUR);
  assert.equal((await verify(await askForCode())).status, 200);
});

test('a client that probes for accounts is stopped, for known addresses too', async () => {
  for (let i = 0; i < 60; i += 1) {
    assertRefused(
      await nobody.post('/auth/request', { email: `p${i}@demo.example` }),
      404,
      'no_account',
    );
  }
  assertRefused(
    await nobody.post('/auth/request', { email: 'p@demo.example' }),
    429,
    'too_many_requests',
  );
  assertRefused(await nobody.post('/auth/request', { email }), 429, 'too_many_requests');
});

test('signing out ends that device alone', async () => {
  const [phone, desk] = [await newDevice(), await newDevice()];
  await phone.ok.post('/auth/sign-out');
  assertRefused(await phone.get('/tasks'), 401, 'signed_out');
  await desk.ok.get('/tasks');
});

test('someone in two councils names one, and nobody can name a council that is not theirs', async () => {
  const both = await newDevice('both@demo.example');
  assertRefused(await both.get('/tasks'), 422, 'council_required');
  await both.ok.get('/tasks', { headers: { 'x-council-id': office.councils.second.id } });
  assertRefused(await office.as('manager', 'second').get('/tasks'), 403, 'access_disabled');
});

test('a sign-in ends after thirty idle days, and use keeps it alive', async () => {
  const [used, idle] = [await newDevice(), await newDevice()];
  office.clock.advance(29 * DAY);
  await used.ok.get('/me');
  office.clock.advance(2 * DAY);
  await used.ok.get('/me');
  assertRefused(await idle.get('/me'), 401, 'signed_out');
});

test('when the mail server is down, the person is told', async () => {
  await smtp.close();
  assertRefused(await nobody.post('/auth/request', { email }), 503, 'mail_failed');
});

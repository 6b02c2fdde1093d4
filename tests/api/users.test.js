import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { listenForMail } from '../support/smtp.js';

const office = await openOffice();
after(office.close);
const admin = office.as('admin');
const roles = office.councils.first.roleIds;

const newcomer = (changes) => ({
  fullName: 'Nadia Nouvelle',
  email: `${randomUUID()}@test.example`,
  gender: 'female',
  roleId: roles.agent,
  ...changes,
});

async function mailsTo(email) {
  await office.context.jobs.catchUp();
  return office.mails.filter(({ to }) => to === email);
}

test('a new person is invited once, however often the request is repeated, and can sign in', async () => {
  const body = newcomer({ email: ' Nadia@Test.example ' });
  const key = randomUUID();
  const user = await admin.ok.post('/users', body, { key });
  assert.deepEqual(await admin.ok.post('/users', body, { key }), user);
  assert.deepEqual([user.email, user.title, user.active], ['nadia@test.example', 'Bailiffe', true]);

  const invitations = await mailsTo(user.email);
  assert.equal(invitations.length, 1);
  assert.match(invitations[0].text, /sign-in\?email=nadia%40test\.example/);
  await office.nobody.ok.post('/auth/request', { email: user.email });
  const { signInCode: code } = office.mails.at(-1);
  const signedIn = await office.nobody.ok.post('/auth/verify', { email: user.email, code });
  assert.equal(signedIn.user.id, user.id);
  assertRefused(await admin.post('/users', body), 422, 'already_member');
});

test('people are found whatever the accents, and paged with the deactivated last', async () => {
  const leaver = await admin.ok.post('/users', newcomer({ fullName: 'Aaron Ancien' }));
  await admin.ok.patch(`/users/${leaver.id}`, { active: false });
  const names = async (query) =>
    (await admin.ok.get(`/users?${query}`)).items.map((user) => user.fullName);
  assert.deepEqual(await names('q=specimen+SOPHIE'), ['Sophie Spécimen']);
  assert.deepEqual(await names('status=deactivated'), ['Aaron Ancien']);
  assert.deepEqual(await names(`roleId=${roles.accountant}`), ['Claire Essai']);
  assert.deepEqual(await names('q=maquette'), []);

  const first = await admin.ok.get('/users?limit=3');
  const paged = [
    ...first.items.map((user) => user.fullName),
    ...(await names(`cursor=${first.next}`)),
  ];
  assert.deepEqual(paged, await names(''));
  assert.equal(paged.at(-1), 'Aaron Ancien');
});

test('deactivation hands the open tasks over, ends the sign-in, and can be undone', async () => {
  const leaver = await office.addPerson('leaver', []);
  const open = await office.newTask({ assignee: 'leaver' });
  const done = await office.newTask({ assignee: 'leaver' });
  await office.advance(done, ['in_progress', 'done'], 'leaver');
  const path = `/users/${leaver.id}`;
  for (const handOverTo of [leaver.id, office.people.other.id]) {
    assertRefused(await admin.patch(path, { active: false, handOverTo }), 422, 'hand_over_unknown');
  }
  await leaver.ok.get('/tasks');

  await admin.ok.patch(path, { active: false, handOverTo: office.people.agent2.id });
  assertRefused(await leaver.get('/tasks'), 403, 'access_disabled');
  assert.equal((await admin.ok.get(`/tasks/${open.id}`)).assigneeId, office.people.agent2.id);
  assert.equal((await admin.ok.get(`/tasks/${done.id}`)).assigneeId, leaver.id);

  await admin.ok.patch(path, { active: true });
  assertRefused(await leaver.get('/tasks'), 401, 'signed_out');
  await office.signIn('leaver');
  await office.as('leaver').ok.get('/tasks');
});

test('someone deactivated in one council keeps working in the other', async () => {
  const path = `/users/${office.people.both.id}`;
  await admin.ok.patch(path, { active: false, fullName: 'Renamed Here' });
  assertRefused(await office.as('both', 'first').get('/tasks'), 403, 'access_disabled');
  await office.as('both', 'second').ok.get('/tasks');
  assert.equal((await office.as('both').ok.get('/me')).fullName, 'Karim Factice');
  await admin.ok.patch(path, { active: true });
});

test('adding an address that another council knows shows nothing of that council', async () => {
  const { email, id } = office.people.other;
  assertRefused(await admin.get(`/users/${id}`), 404, 'not_found');
  assertRefused(await admin.patch(`/users/${id}`, { active: false }), 404, 'not_found');
  office.clock.advance(60_000);
  const known = await admin.ok.post('/users', newcomer({ email }));
  const fresh = await admin.ok.post('/users', newcomer());
  const blank = { id: '', email: '', createdAt: '' };
  assert.deepEqual({ ...known, ...blank }, { ...fresh, ...blank });
  assert.ok(Date.parse(fresh.createdAt) - Date.parse(known.createdAt) < 60_000);
});

test('a person is added to another council only by someone who manages its users', async () => {
  const { id: councilId, roleIds } = office.councils.second;
  const body = newcomer({ councilId, roleId: roleIds.agent });
  assertRefused(await admin.post('/users', body), 422, 'council_unknown');
  assertRefused(await admin.get(`/roles?councilId=${councilId}`), 422, 'council_unknown');
  assertRefused(
    await admin.post('/users', newcomer({ roleId: roleIds.agent })),
    422,
    'role_unknown',
  );

  const twice = await office.addPerson('twice', ['admin.users', 'admin.roles'], {
    council: 'second',
  });
  await admin.ok.post(
    '/users',
    newcomer({ email: 'twice@test.example', roleId: roles.administrator }),
  );
  const user = await office.as('twice', 'first').ok.post('/users', body);
  assert.equal((await twice.ok.get(`/users/${user.id}`)).title, 'Huissière');
  assertRefused(await admin.get(`/users/${user.id}`), 404, 'not_found');
  assert.match((await mailsTo(user.email))[0].subject, /^Votre compte/);
});

test('managing users alone gives no more than it holds, and never to itself', async () => {
  const flags = ['admin.users', 'case.view_parties', 'finance.collect'];
  const clerk = await office.addPerson('personnel', flags);
  const { id } = await clerk.ok.post('/users', newcomer());
  const greater = { roleId: roles.manager };
  assertRefused(await clerk.post('/users', newcomer(greater)), 422, 'role_beyond_own');
  assertRefused(await clerk.patch(`/users/${id}`, greater), 422, 'role_beyond_own');
  assertRefused(await clerk.patch(`/users/${clerk.id}`, { fullName: 'Me' }), 422, 'own_membership');
  assertRefused(
    await clerk.patch(`/users/${id}`, { email: 'me@test.example' }),
    422,
    'not_allowed',
  );
  const handOver = { active: false, handOverTo: clerk.id };
  assertRefused(await clerk.patch(`/users/${id}`, handOver), 422, 'not_allowed');

  await admin.ok.patch(`/users/${id}`, { ...greater, active: false });
  assertRefused(await clerk.patch(`/users/${id}`, { active: true }), 422, 'role_beyond_own');
});

test('a new e-mail address ends the old sign-ins and codes, unless the account is shared', async () => {
  const mover = await office.addPerson('mover', []);
  await office.nobody.ok.post('/auth/request', { email: 'mover@test.example' });
  const { signInCode: code } = (await mailsTo('mover@test.example')).at(-1);
  const email = 'moved@test.example';
  await admin.ok.patch(`/users/${mover.id}`, { email });
  assertRefused(await mover.get('/me'), 401, 'signed_out');
  assertRefused(await office.nobody.post('/auth/verify', { email, code }), 422, 'code_invalid');
  assert.equal((await mailsTo(email)).length, 1);

  const change = (name, to) => admin.patch(`/users/${office.people[name].id}`, { email: to });
  assertRefused(await change('agent', email), 422, 'email_taken');
  assertRefused(await change('both', 'free@test.example'), 422, 'email_fixed');
});

test('an invitation waits while the mail server is down, and its failure names nobody', async (t) => {
  const send = t.mock.method(office.context.mail, 'send', async ({ to }) => {
    throw Object.assign(new Error(`Mailbox ${to} is busy`), { responseCode: 451 });
  });
  const { email, id } = await admin.ok.post('/users', newcomer());
  assert.deepEqual(await mailsTo(email), []);
  assert.equal((await admin.ok.get(`/users/${id}`)).invitation, 'delayed');
  assert.ok(!office.logs.join().includes(email));
  send.mock.restore();
  office.clock.advance(60_000);
  assert.equal((await mailsTo(email)).length, 1);
  assert.equal((await admin.ok.get(`/users/${id}`)).invitation, 'sent');
  await admin.ok.post(`/users/${id}/invitation`);
  assert.equal((await mailsTo(email)).length, 2);
});

test('an invitation that the mail server refuses says so, until the address is corrected', async (t) => {
  const mail = await listenForMail({ unknown: ['typo@test.example'] });
  const posted = await openOffice({ env: { SMTP_URL: mail.url } });
  t.after(() => posted.close().then(mail.close));
  const { ok: chief } = posted.as('admin');
  const roleId = posted.councils.first.roleIds.agent;
  const { id } = await chief.post('/users', newcomer({ email: 'typo@test.example', roleId }));
  async function outcome() {
    await posted.context.jobs.catchUp();
    return (await chief.get(`/users/${id}`)).invitation;
  }
  assert.equal(await outcome(), 'failed');
  await chief.patch(`/users/${id}`, { email: 'right@test.example' });
  assert.equal(await outcome(), 'sent');
  assert.deepEqual(
    mail.received.map(({ recipients }) => recipients),
    [['right@test.example']],
  );
});

test('managing users alone cannot deactivate, demote or delete someone who manages roles', async () => {
  const clerk = await office.addPerson('staffing', ['admin.users']);
  const chief = await office.addPerson('chief', ['admin.users', 'admin.roles']);
  const { id: requestId } = await chief.ok.post('/deletion-requests', {});
  for (const [path, body] of [
    [`/users/${chief.id}`, { active: false }],
    [`/users/${chief.id}`, { roleId: office.people.staffing.roleId }],
    [`/deletion-requests/${requestId}`, { status: 'done' }],
  ]) {
    assertRefused(await clerk.patch(path, body), 422, 'member_above_own');
  }
  await chief.ok.get('/audit');
  await clerk.ok.patch(`/users/${(await office.addPerson('junior', [])).id}`, { active: false });
});

test('a hand-over takes unfinished tasks on closed cases too, and leaves archived ones alone', async () => {
  const leaver = await office.addPerson('parting', []);
  async function taskOnCase(...statuses) {
    const task = await office.newTask({ assignee: 'parting' });
    for (const [index, status] of statuses.entries()) {
      const change = { version: index + 1, status, reason: 'Paid up.' };
      await office.as('manager').ok.patch(`/cases/${task.caseId}`, change);
    }
    return task;
  }
  const [closed, archived] = [await taskOnCase('closed'), await taskOnCase('closed', 'archived')];
  const handOverTo = office.people.agent2.id;
  await admin.ok.patch(`/users/${leaver.id}`, { active: false, handOverTo });
  assert.equal((await admin.ok.get(`/tasks/${closed.id}`)).assigneeId, handOverTo);
  assert.equal((await admin.ok.get(`/tasks/${archived.id}`)).assigneeId, leaver.id);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isOlder } from '../../domain/accounts/app-versions.js';
import { DAY, MINUTE, toIso } from '../../domain/time.js';
import manifest from '../../package.json' with { type: 'json' };
import { readSettings } from '../../server/settings.js';
import { apiClient } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2027-03-05T09:00:00Z' });
after(() => office.close());

const from = (version) => ({ headers: { 'x-app-version': version } });
const devices = async () => (await office.as('admin').ok.get('/devices?limit=100')).items;
const devicesOf = async (name) =>
  (await devices()).filter(({ userId }) => userId === office.people[name].id);

/** As the office of a later release would set it. */
function askFor(t, version) {
  const { settings } = office.context;
  const usual = settings.minAppVersion;
  settings.minAppVersion = version;
  t.after(() => void (settings.minAppVersion = usual));
}

test('versions compare by number, and an office cannot ask for one that does not exist yet', () => {
  assert.deepEqual(
    [isOlder('1.9.0', '1.10.0'), isOlder('1.10.0', '1.9.9'), isOlder('1.2.0', '1.2.0')],
    [true, false, false],
  );
  assert.equal(readSettings({ MIN_APP_VERSION: manifest.version }).minAppVersion, manifest.version);
  assert.throws(() => readSettings({ MIN_APP_VERSION: '99.0.0' }), /MIN_APP_VERSION: .*earlier/);
  assert.throws(() => readSettings({ MIN_APP_VERSION: '1.2' }), /MIN_APP_VERSION: .*three/);
});

test('an app that is too old is asked to update, and its work is still taken', async (t) => {
  askFor(t, '1.10.0');
  const { id, version } = await office.newTask();
  const change = { version, status: 'in_progress' };
  const answer = await office.as('agent').patch(`/tasks/${id}`, change, from('1.9.0'));
  assert.deepEqual(
    [answer.status, answer.body.status, answer.headers.get('x-app-update')],
    [200, 'in_progress', '1.10.0'],
  );
});

test('a recent app, and a program that states no version or an unreadable one, are left alone', async (t) => {
  askFor(t, '1.10.0');
  for (const options of [from('1.10.0'), from('2.0.0'), from('<b>old</b>'), undefined]) {
    const { status, headers } = await office.as('agent2').get('/tasks', options);
    assert.deepEqual([status, headers.get('x-app-update')], [200, null]);
  }
  assert.equal((await devicesOf('agent2'))[0].appVersion, '2.0.0');
});

test('an administrator sees each device’s version and last contact, those to update first', async (t) => {
  const { email } = office.people.secretary;
  await office.nobody.ok.post('/auth/request', { email });
  const code = office.mails.at(-1).signInCode;
  const signIn = { email, code, deviceName: 'Front desk' };
  const { token } = await office.nobody.ok.post('/auth/verify', signIn, from('1.2.0'));
  const desk = async () => (await devicesOf('secretary')).find(({ name }) => name === 'Front desk');
  assert.equal((await desk()).appVersion, '1.2.0');

  const app = apiClient(office.url, { token });
  await app.ok.get('/me', from('1.3.0'));
  office.clock.advance(11 * MINUTE);
  // A picture is fetched by the system, which states no version.
  await app.ok.get('/me');
  askFor(t, '1.3.0');
  const { appVersion, lastSeenAt, needsUpdate } = await desk();
  assert.deepEqual(
    [appVersion, lastSeenAt, needsUpdate],
    ['1.3.0', toIso(office.clock.now()), false],
  );

  const silent = (await devicesOf('secretary')).find(({ name }) => name === 'Test phone');
  assert.deepEqual([silent.appVersion, silent.needsUpdate], [null, true]);
  const order = (await devices()).map((device) => device.needsUpdate);
  assert.deepEqual(order, order.toSorted().reverse());
});

test('stating a version costs an ordinary request no statement, even from two tabs of different ages', async (t) => {
  const manager = office.as('manager');
  await manager.ok.get('/me', from('1.3.0'));
  const { mock } = t.mock.method(office.db.getExecutor(), 'executeQuery');
  const counts = [];
  for (const options of [undefined, from('1.3.0'), from('1.2.0'), from('1.3.0')]) {
    mock.resetCalls();
    await manager.ok.get('/me', options);
    counts.push(mock.calls.filter(({ arguments: [{ sql }] }) => /sessions/.test(sql)).length);
  }
  assert.deepEqual(counts, [1, 1, 1, 1]);
});

test('the list leaves out other councils, people who have left, and sign-ins that have ended', async () => {
  await office.addPerson('elsewhere', [], { council: 'second' });
  for (const name of ['leaver', 'signedOut', 'idle']) await office.addPerson(name, []);
  assert.equal((await devicesOf('leaver')).length, 1);
  await office.as('admin').ok.patch(`/users/${office.people.leaver.id}`, { active: false });
  await office.as('signedOut').ok.post('/auth/sign-out', {});
  for (const name of ['elsewhere', 'leaver', 'signedOut'])
    assert.deepEqual(await devicesOf(name), []);

  office.clock.advance(31 * DAY);
  await office.signIn('admin');
  assert.deepEqual(await devicesOf('idle'), []);
});

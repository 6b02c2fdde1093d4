import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { apiClient, assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';

const office = await openOffice();
after(office.close);
const admin = office.as('admin');
const roles = office.councils.first.roleIds;

test('a title follows the gender, and the role’s name stands in where there is none', async () => {
  const titles = { male: 'Clerc', female: '' };
  const role = await admin.ok.post('/roles', { name: 'Clerks', permissions: [], titles });
  const give = (name) => admin.ok.patch(`/users/${office.people[name].id}`, { roleId: role.id });
  assert.equal((await give('agent2')).title, 'Clerc');
  assert.equal((await give('agent')).title, 'Clerks');

  const changed = await admin.ok.patch(`/roles/${role.id}`, { titles: { female: 'Clergesse' } });
  assert.deepEqual([changed.titles, changed.members], [{ male: 'Clerc', female: 'Clergesse' }, 2]);
  assert.equal((await office.as('agent').ok.get('/me')).memberships[0].title, 'Clergesse');
});

test('a role has a name of its own, known permissions, and goes only when nobody has it', async () => {
  const create = (name, permissions = []) => admin.post('/roles', { name, permissions });
  assertRefused(await create(' sécretary '), 422, 'role_name_taken');
  assert.equal((await create('Root', ['everything'])).body.field, 'permissions.0');
  assertRefused(await admin.delete(`/roles/${roles.secretary}`), 422, 'role_in_use');
  const foreign = `/roles/${office.councils.second.roleIds.secretary}`;
  assertRefused(await admin.delete(foreign), 404, 'not_found');
  assertRefused(await admin.patch(foreign, { name: 'Ours' }), 404, 'not_found');

  const { id } = (await create('Interns')).body;
  await admin.ok.delete(`/roles/${id}`);
  assert.ok(!(await admin.ok.get('/roles')).items.some((role) => role.id === id));
});

test('a change to a role holds on the next call, on another server process too', async (t) => {
  const other = await startServer(
    await openContext(readSettings({ PORT: '0', LOG_LEVEL: 'silent', ...office.env })),
  );
  t.after(() => other.app.close());
  const secretary = apiClient(other.url, office.people.secretary);
  const { id } = await office.newCase();
  assert.equal((await secretary.ok.get(`/cases/${id}`)).debtorName, 'Hélène Lefèvre');
  await admin.ok.patch(`/roles/${roles.secretary}`, { permissions: ['case.view_all'] });
  assert.equal((await secretary.ok.get(`/cases/${id}`)).debtorName, null);
});

test('the last administrator cannot be deactivated, demoted, stripped or deleted', async () => {
  const request = await admin.ok.post('/deletion-requests');
  for (const answer of [
    await admin.patch(`/users/${admin.id}`, { active: false }),
    await admin.patch(`/users/${admin.id}`, { roleId: roles.manager }),
    await admin.patch(`/roles/${roles.administrator}`, { permissions: ['admin.users'] }),
    await admin.patch(`/deletion-requests/${request.id}`, { status: 'done' }),
  ]) {
    assertRefused(answer, 422, 'last_administrator');
  }
  assert.equal((await admin.ok.get(`/users/${admin.id}`)).roleId, roles.administrator);
});

test('two administrators who remove each other at once leave one, in 100 rounds', async () => {
  const permissions = ['admin.users', 'admin.roles'];
  const names = ['left', 'right'];
  for (const name of names) await office.addPerson(name, permissions, { council: 'second' });
  const removals = [
    ({ id }) => [`/users/${id}`, { active: false }],
    ({ id }) => [`/users/${id}`, { roleId: office.councils.second.roleIds.agent }],
    ({ roleId }) => [`/roles/${roleId}`, { permissions: [] }],
  ];

  for (let round = 0; round < 100; round += 1) {
    // In every other round they both step down instead, so that neither loses the right to try.
    const targets = round % 2 ? names : names.toReversed();
    const answers = await Promise.all(
      names.map((name, side) => {
        const removal = removals[(round + side * Math.floor(round / 6)) % removals.length];
        return office.as(name).patch(...removal(office.people[targets[side]]));
      }),
    );
    const statuses = answers.map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, round % 2 ? 422 : 403], `round ${round}`);

    const removed = targets[statuses.indexOf(200)];
    const survivor = office.as(names.find((name) => name !== removed));
    const { id, roleId } = office.people[removed];
    await survivor.ok.patch(`/roles/${roleId}`, { permissions });
    await survivor.ok.patch(`/users/${id}`, { active: true, roleId });
    await office.signIn(removed);
  }
});

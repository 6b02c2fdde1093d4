import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { AUDIT_ACTIONS } from '../../domain/accounts/audit-schemas.js';
import { DAY } from '../../domain/time.js';
import { openOffice } from '../support/office.js';

const office = await openOffice({ startAt: '2031-03-10T23:30:00Z' });
after(office.close);
const admin = office.as('admin');
const manager = office.as('manager');

const entries = async (query = '', reader = admin) =>
  (await reader.ok.get(`/audit?${query}`)).items;
const actions = async (query) => (await entries(query)).map(({ action }) => action);

test('the log says who did what to whom, and is filtered by topic, person and the council’s day', async () => {
  const { id, email } = office.people.agent2;
  const roles = office.councils.first.roleIds;
  await office.nobody.ok.post('/auth/request', { email });
  await office.nobody.ok.post('/auth/verify', { email, code: office.mails.at(-1).signInCode });
  await admin.ok.patch(`/users/${id}`, { roleId: roles.secretary });
  office.clock.advance(DAY);
  await admin.ok.patch(`/roles/${roles.agent}`, { permissions: ['case.view_all'] });
  await office.as('other').ok.post('/deletion-requests');

  const [role, user] = await entries();
  assert.deepEqual(role.details, {
    role: 'Field agent',
    added: ['case.view_all'],
    removed: ['case.view_parties', 'finance.collect'],
  });
  assert.deepEqual(
    [user.user.fullName, user.subject.fullName, user.details],
    ['Adrien Exemple', 'Bruno Fictif', { previousRole: 'Field agent', role: 'Secretary' }],
  );
  assert.deepEqual(await actions(), ['role.changed', 'user.role_changed', 'auth.signed_in']);
  assert.deepEqual(await actions('topic=sign_ins'), ['auth.signed_in']);
  assert.deepEqual(await actions(`userId=${id}`), ['user.role_changed', 'auth.signed_in']);
  assert.deepEqual(await actions('to=2031-03-10'), []);
  assert.deepEqual(await actions('from=2031-03-12&to=2031-03-12'), ['role.changed']);
  const { next } = await admin.ok.get('/audit?limit=2');
  assert.deepEqual(await actions(`cursor=${next}`), ['auth.signed_in']);
});

test('reasons, references and money show only to a reader who may see them elsewhere', async () => {
  const task = await office.newTask({ requiresLocation: true });
  const { caseId, caseReference: reference } = task;
  await manager.ok.post(`/tasks/${task.id}/lift-location`, { reason: 'Lefèvre has moved.' });
  await manager.ok.post('/finance/lines', { caseId, kind: 'fee', amount: '9', date: '2031-03-11' });
  const seenWith = async (name, flags) => {
    const reader = await office.addPerson(name, ['admin.roles', ...flags]);
    const [line, lifted] = await entries('limit=2', reader);
    return [lifted.details.reference, lifted.note, lifted.restricted, line.details];
  };
  assert.deepEqual(await seenWith('bare', []), [undefined, null, true, {}]);
  assert.deepEqual(await seenWith('cases', ['case.view_all']), [reference, null, true, {}]);
  assert.deepEqual(await seenWith('parties', ['case.view_parties']), [undefined, null, true, {}]);
  const everything = ['task.view_all', 'case.view_all', 'case.view_parties', 'finance.view'];
  assert.deepEqual(await seenWith('all', everything), [
    reference,
    'Lefèvre has moved.',
    false,
    { reference, kind: 'fee' },
  ]);
});

test('the database itself refuses to change or remove an entry', async () => {
  await admin.ok.patch('/council', { name: 'Renamed' });
  const { writer } = office.context.database;
  await assert.rejects(writer.updateTable('audit_log').set({ note: '' }).execute(), /append-only/);
  await assert.rejects(writer.deleteFrom('audit_log').execute(), /append-only/);
});

test('every action that the server records can be filtered', () => {
  const named = readdirSync('server', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(`server/${file}`, 'utf8'))
    .flatMap((source) => source.match(/\baudit\([^;]*;/g) ?? [])
    .flatMap((call) => call.match(/(?<=')[a-z_]+\.[a-z_]+(?=')/g) ?? []);
  const known = Object.values(AUDIT_ACTIONS).flat();
  assert.ok(named.length > 20);
  assert.deepEqual(
    named.filter((action) => !known.includes(action)),
    [],
  );
});

import { randomUUID } from 'node:crypto';
import { office, phone, press, renderApp, screen, type, waitFor } from '../support/screens/app';

const admin = () => office.as('admin').ok;
const theirs = (value) => new RegExp(`they saved “.?${value}`);
const rolePath = (name) => `/roles/${office.councils.first.roleIds[name]}`;

test('a role form left open does not restore a permission that was just withdrawn', async () => {
  const path = rolePath('secretary');
  await renderApp('admin', { path: `/admin${path}` });
  await press(/Export/, 'checkbox');
  await admin().patch(path, { permissions: ['case.create', 'case.view_all'] });
  await press('Save');
  await screen.findByText(/^(Saved|Changed by someone else)\.$/);
  if (!screen.queryByText('Saved.')) {
    await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true }).length).toBe(3));
    await press('Save');
    await screen.findByText('Saved.');
  }
  expect((await admin().get(path)).permissions).toEqual([
    'case.create',
    'case.view_all',
    'data.export',
  ]);
});

describe.each([
  ['a user', () => `/users/${office.people.agent.id}`, 'fullName', 'Full name', 'Edit'],
  ['the council', () => '/council', 'name', 'Council name'],
  ['a role', () => rolePath('agent'), 'name', 'Role name'],
])('when two administrators rename %s', (_, pathOf, field, label, opener) => {
  test('the second is asked which name stays', async () => {
    const path = pathOf();
    await renderApp('admin', { path: `/admin${path}` });
    if (opener) await press(opener);
    await type(label, 'Mine');
    await admin().patch(path, { [field]: 'Theirs' });
    if (!screen.queryByText(theirs('Theirs'))) await press('Save');
    await screen.findByText(theirs('Theirs'));
    expect((await admin().get(path))[field]).toBe('Theirs');
    await press('Keep mine');
    await press('Save');
    await screen.findByText('Saved.');
    expect((await admin().get(path))[field]).toBe('Mine');
  });
});

test('a position is not corrected over an address that has just moved', async () => {
  const task = await office.newTask({ requiresLocation: true });
  await renderApp('manager', { path: `/tasks/${task.id}` });
  await press(/^Correct the position/);
  await type('Coordinates', '48.70, 6.19');
  await type('Reason', 'The door is at the back.');
  const address = { text: '2 rue Neuve', lat: 48.6, lon: 6.1, verified: true };
  await office.as('secretary').ok.patch(`/cases/${task.caseId}`, { version: 1, address });
  await press('Save');
  await screen.findByText(theirs('2 rue Neuve'));
  await press('Take theirs');
  expect((await office.as('manager').ok.get(`/tasks/${task.id}`)).address).toMatchObject(address);
});

test('the task form keeps its choices through a change of role, but not someone who has left', async () => {
  const { id } = await office.newCase();
  const { agent } = office.people;
  await renderApp('manager', { path: `/tasks/new?caseId=${id}` });
  await press('Check-in required', 'switch');
  await press(new RegExp(agent.fullName), 'radio');
  await admin().patch(`/users/${agent.id}`, { active: false });
  await admin().patch(rolePath('manager'), { permissions: ['task.assign', 'case.view_all'] });
  await waitFor(() => expect(screen.queryAllByText(/Lefèvre/).length).toBe(0));
  await screen.findByText(office.people.agent2.fullName);

  expect(screen.getByRole('switch', { name: /Check-in required/ })).toBeChecked();
  await press(/^Create/);
  await screen.findByText('Choose who does the work.');
});

/** Takes the party names from the manager. `name` must leave the screen before anything is read again. */
async function withdrawNames(name) {
  const hidden = { includeHiddenElements: true };
  await screen.findAllByText(name, hidden);
  const { permissions } = await admin().get(rolePath('manager'));
  const left = permissions.filter((flag) => flag !== 'case.view_parties');
  phone.holdsBack = /^GET \/api\/(?:cases|held-records)/;
  await admin().patch(rolePath('manager'), { permissions: left });
  await waitFor(() => expect(screen.queryAllByText(name, hidden).length).toBe(0));
  phone.letThrough();
  await screen.findAllByText('Restricted', hidden);
}

test('the reason for a reversal outlasts a change of role', async () => {
  const { id } = await office.newCase();
  const line = { caseId: id, kind: 'fee', amount: '80', date: '2025-03-10' };
  await office.as('accountant').ok.post('/finance/lines', line);
  await renderApp('manager', { path: `/cases/${id}` });
  await press(/^Reverse: /);
  await type('Reason', 'Billed twice');
  await withdrawNames(/Lefèvre/);
  await press('Reverse');
  await screen.findByText('The line is reversed.');
});

describe('while a manager types why a held record is dismissed', () => {
  const origin = { taskId: randomUUID(), caseReference: 'H-1', taskType: 'service' };
  const handIn = (note) =>
    office
      .as('agent')
      .ok.post('/hand-in/entries', { ...origin, key: randomUUID(), kind: 'note', body: { note } });

  beforeEach(async () => {
    await handIn('Nobody at the door.');
    await renderApp('manager');
    await press('Review');
    await press('Dismiss');
    await type('Reason', 'Made by mistake');
  });

  test('a change of role keeps the reason', async () => {
    await withdrawNames('Nobody at the door.');
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Made by mistake');
    await press('Dismiss');
    await screen.findByText('Record dismissed.');
  });

  test('an entry that arrives is not dismissed unread', async () => {
    await handIn('The debtor came back.');
    await screen.findByText('The debtor came back.', { includeHiddenElements: true });
    await press('Dismiss');
    await screen.findByText('Changed by someone else.');
    expect((await office.as('manager').ok.get('/held-records')).items).toHaveLength(1);
  });
});

test('a case saved just after a colleague’s save, before it is heard of, overwrites nothing', async () => {
  const { id } = await office.newCase();
  const manager = office.as('manager').ok;
  await renderApp('secretary', { path: `/case-form/${id}` });
  await type('Debtor', 'Hélène Lefebvre');
  phone.holdsBack = /^GET \/api\/cases/;
  await manager.patch(`/cases/${id}`, { version: 1, debtorName: 'H. Lefèvre' });
  await press('Save');
  await screen.findByText('Changed by someone else.');
  phone.letThrough();

  await screen.findByText(theirs('H. Lefèvre'));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect((await manager.get(`/cases/${id}`)).debtorName).toBe('H. Lefèvre');
});

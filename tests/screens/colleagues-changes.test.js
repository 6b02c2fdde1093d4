import { office, press, renderApp, screen, type, waitFor } from '../support/screens/app';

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

import { files, photoOnPhone } from '../support/screens/files';
import {
  office,
  openTab,
  phone,
  press,
  renderApp,
  screen,
  tap,
  type,
  waitFor,
  within,
} from '../support/screens/app';

const asAdmin = () => office.as('admin').ok;
const rowOf = async (name) => within(await screen.findByRole('button', { name: new RegExp(name) }));

test('the Admin tab offers each part only to the flag that it needs', async () => {
  await office.addPerson('personnel', ['admin.users']);
  await office.as('agent').ok.post('/deletion-requests');
  await renderApp('personnel');
  await openTab('Admin');
  await screen.findByText('1 waiting');
  expect(screen.getByText('Users')).toBeOnTheScreen();
  for (const part of ['Roles', 'Council settings', 'Notification rules', 'Audit log']) {
    expect(screen.queryByText(part)).toBeNull();
  }
});

test('a manager has no Admin tab, and no way in by a link', async () => {
  await renderApp('manager', { path: '/admin/users' });
  expect(await screen.findAllByText('This page is not available')).not.toHaveLength(0);
  expect(screen.queryByTestId('tab-Admin', { includeHiddenElements: true })).toBeNull();
});

test('a new user is told what is missing or taken, and then appears in the list under her title', async () => {
  await renderApp('admin', { path: '/admin/users' });
  await press('New user');
  await press('Create and invite');
  expect(await screen.findAllByText('This field is required.')).toHaveLength(4);

  await type('Full name', 'Nadia Nouvelle');
  await type('Work e-mail', 'agent@demo.example');
  await press('Woman', 'radio');
  await press('Role, Choose…');
  await press('Field agent', 'radio');
  await screen.findByText('Title shown: Bailiffe');
  await press('Create and invite');
  await screen.findByText('This address already belongs to someone in this council.');

  await type('Work e-mail', 'nadia@test.example');
  await press('Create and invite');
  expect((await rowOf('Nadia Nouvelle')).getByText('Bailiffe')).toBeOnTheScreen();
});

test('in French each status agrees with the person’s gender', async () => {
  await asAdmin().patch(`/users/${office.people.agent.id}`, { active: false });
  await asAdmin().patch(`/users/${office.people.agent2.id}`, { active: false });
  await renderApp('admin', { path: '/admin/users', language: 'fr' });
  for (const [name, status] of [
    ['Amina', 'Désactivée'],
    ['Bruno', 'Désactivé'],
    ['Sophie', 'Active'],
    ['Marc', 'Actif'],
  ]) {
    expect((await rowOf(name)).getByText(status)).toBeOnTheScreen();
  }
});

test('deactivating shows the open tasks, hands them to a colleague, and can be undone', async () => {
  const task = await office.newTask();
  await renderApp('admin', { path: `/admin/users/${office.people.agent.id}` });
  await press('Deactivate the account');
  await screen.findByText(`Service · ${task.caseReference}`);
  await press('Hand the tasks (1) over to, Nobody');
  await press(/Bruno Fictif/, 'radio');
  await press('Hand over and deactivate');
  await screen.findByText('Deactivated');
  expect((await asAdmin().get(`/tasks/${task.id}`)).assigneeId).toBe(office.people.agent2.id);

  await press('Reactivate the account');
  await press('Reactivate');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('editing a user sends only what was edited, and survives a lost signal', async () => {
  const path = `/users/${office.people.agent.id}`;
  await renderApp('admin', { path: `/admin${path}` });
  await press('Edit');
  await type('Full name', 'Amina Mariée');
  await screen.findByRole('button', { name: /^Role, /, disabled: false });
  await asAdmin().patch(path, { roleId: office.councils.first.roleIds.secretary });
  phone.goOffline();
  await press('Save');
  await screen.findByText('Connection needed.');
  phone.goOnline();
  await press('Save');
  await screen.findByText('Amina Mariée');
  expect((await asAdmin().get(path)).roleName).toBe('Secretary');
});

test('a role is created from checkboxes, shown in the audit log, and deleted', async () => {
  await renderApp('admin', { path: '/admin' });
  await press(/^Roles/);
  await press('New role');
  await type('Role name', 'Trainees');
  await type('Title for a woman', 'Stagiaire');
  await press(/See every case/, 'checkbox');
  await press('Save');
  await press(/Trainees \/ Stagiaire/);
  expect(await screen.findByRole('checkbox', { name: /See every case/ })).toBeChecked();
  await press('Delete this role');
  await press('Delete');
  await screen.findByText('The role is deleted.');
  await waitFor(() => expect(screen.queryByText('Trainees')).not.toBeOnTheScreen());

  await press('Back');
  await press(/Audit log/);
  expect(await screen.findByText(/Granted: See every case/)).toBeOnTheScreen();
  await press('Topic');
  await press('Sign-ins', 'radio');
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('the last administrator is told why their own role cannot lose its rights', async () => {
  await renderApp('admin', { path: `/admin/roles/${office.councils.first.roleIds.administrator}` });
  await press(/Manage users/, 'checkbox');
  await press('Save');
  expect(await screen.findByText(/must keep an active person/)).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the time zone is picked by name, and a logo comes from the gallery', async () => {
  await renderApp('admin', { path: '/admin/council' });
  await press('Time zone, Paris');
  await type('Search', 'casa');
  await press(/Casablanca/, 'radio');
  files.next = [photoOnPhone('logo.png')];
  await press('Add a logo');
  await screen.findByText('The logo is saved.');
  await press('Save');
  await screen.findByText('Saved.');
  expect(await asAdmin().get('/council')).toMatchObject({
    timeZone: 'Africa/Casablanca',
    logoUrl: expect.stringContaining('/api/logos/'),
  });
});

test('a rejection is confirmed, and keeps its reason', async () => {
  const { id } = await office.as('agent').ok.post('/deletion-requests');
  await renderApp('admin', { path: `/admin/deletions/${id}` });
  await press('Reject');
  await type('Reason', 'Still under contract');
  await tap(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Reject' }));
  await screen.findByText('The request is rejected.');
  expect(await screen.findByText('Still under contract')).toBeOnTheScreen();
});

test('an administrator reads what goes and what stays, then deletes the data', async () => {
  await office.newTask();
  await office.as('agent').ok.post('/deletion-requests');
  await renderApp('admin', { path: '/admin/deletions' });
  await press(/Amina Démo/);
  await screen.findByText('Typed notes, attached files and earlier backups');
  await press('Delete the data');
  await screen.findByText(/nobody to take their open tasks/);
  await press('Delete for good');
  await screen.findByText('Completed');
  await press('Back');
  expect(await screen.findByText('Former member')).toBeOnTheScreen();
  expect(screen.queryByText('Amina Démo')).toBeNull();
});

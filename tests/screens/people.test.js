import { once } from 'node:events';
import { createServer } from 'node:net';
import {
  office,
  press,
  renderApp,
  restartApp,
  phone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';

const asAdmin = () => office.as('admin').ok;
const languageOf = async (name) => (await office.as(name).ok.get('/me')).language;

async function enterCode(label) {
  await screen.findByLabelText(label);
  await type(label, (await office.read('mails')).at(-1).signInCode);
}

test("an invitation's link fills in the address, and claims no code before one is asked for", async () => {
  await renderApp(null, { path: '/sign-in?email=agent%40demo.example' });
  expect(await screen.findByLabelText('Work e-mail')).toHaveDisplayValue('agent@demo.example');
  expect(screen.queryByText('Check your e-mail')).toBeNull();
  await press('Send me a code');
  await enterCode('Sign-in code');
  expect(await screen.findByText('Amina Démo')).toBeOnTheScreen();
});

test('an invitation that could not leave says so, on the person and in the list', async () => {
  const busy = createServer((socket) => socket.end('421 Try later\r\n')).unref();
  await once(busy.listen(0, '127.0.0.1'), 'listening');
  await office.open({ env: { SMTP_URL: `smtp://127.0.0.1:${busy.address().port}` } });
  await renderApp('admin', { path: '/admin/users' });
  await press(/Amina Démo/);
  await press('Send the invitation again');
  await press('Send');
  await screen.findAllByText(/The invitation to agent@demo.example could not be sent/);
  expect(screen.queryByText(/on its way|was sent/)).toBeNull();
  await press('Back');
  expect(await screen.findByText('Invitation not sent')).toBeOnTheScreen();
  busy.close();
});

test('managing users alone is not offered to deactivate an administrator, and is told what it cannot undo', async () => {
  await office.addPerson('personnel', ['admin.users']);
  await renderApp('personnel', { path: `/admin/users/${office.people.admin.id}` });
  await screen.findByText(/This person manages roles/);
  expect(screen.queryByText('Deactivate the account')).toBeNull();

  await restartApp({ path: `/admin/users/${office.people.agent.id}` });
  await press('Deactivate the account');
  expect(await screen.findByText(/only another administrator can undo this/)).toBeOnTheScreen();
});

test('a task on a closed case is offered for hand-over', async () => {
  const task = await office.newTask();
  const closing = { version: 1, status: 'closed', reason: 'Paid up.' };
  await office.as('manager').ok.patch(`/cases/${task.caseId}`, closing);
  await renderApp('admin', { path: `/admin/users/${office.people.agent.id}` });
  await press('Deactivate the account');
  await screen.findByText(`Service · ${task.caseReference}`);
  expect(screen.getByText('Hand the tasks (1) over to')).toBeOnTheScreen();
});

test('a manager finds the tasks of someone who was deactivated, or deleted', async () => {
  const [left, erased] = [await office.newTask(), await office.newTask({ assignee: 'agent2' })];
  await asAdmin().patch(`/users/${office.people.agent.id}`, { active: false });
  const request = await office.as('agent2').ok.post('/deletion-requests');
  await asAdmin().patch(`/deletion-requests/${request.id}`, { status: 'done' });

  await renderApp('manager', { path: '/tasks?scope=office' });
  for (const [name, shown, hidden] of [
    [/Amina Démo/, left, erased],
    [/Former member/, erased, left],
  ]) {
    await press(/^Assigned to/);
    await press(name, 'radio');
    await waitFor(() => {
      expect(screen.getByText(new RegExp(shown.caseReference))).toBeOnTheScreen();
      expect(screen.queryByText(new RegExp(hidden.caseReference))).toBeNull();
    });
  }
});

test('the chosen language follows the person to a new device', async () => {
  await office.as('agent').ok.patch('/me', { language: 'fr' });
  await renderApp();
  await type('Work e-mail', 'agent@demo.example');
  await press('Send me a code');
  await enterCode('Sign-in code');
  expect(await screen.findAllByText('Accueil')).not.toHaveLength(0);
  expect(await languageOf('agent')).toBe('fr');
});

test('a language chosen at sign-in becomes that of the account', async () => {
  await office.as('agent').ok.patch('/me', { language: 'en' });
  await renderApp();
  await press('Français', 'radio');
  await type('E-mail professionnel', 'agent@demo.example');
  await press('Recevoir un code');
  await enterCode('Code de connexion');
  await waitFor(async () => expect(await languageOf('agent')).toBe('fr'));
  expect(await screen.findAllByText('Accueil')).not.toHaveLength(0);
});

test('a language chosen without a connection is kept, and saved at the next start', async () => {
  await office.as('agent').ok.patch('/me', { language: 'en' });
  await renderApp('agent', { path: '/profile' });
  phone.goOffline();
  await press('Français', 'radio');
  await screen.findByText(/sur cet appareil seulement/);
  phone.goOnline();
  await restartApp();
  await waitFor(async () => expect(await languageOf('agent')).toBe('fr'));
  expect(await screen.findAllByText('Accueil')).not.toHaveLength(0);
});

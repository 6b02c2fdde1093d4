import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  waitFor,
} from '../support/screens/app';
import { textOnDisk } from '../support/screens/disk';

test('the profile shows the role, the council and whom to ask, and changes language', async () => {
  await renderApp('agent', { path: '/profile' });
  for (const text of ['Bailiffe', 'Field agent', 'Val-Exemple Bailiffs', 'admin@demo.example']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Switch')).toBeNull();
  await press('Français', 'radio');
  await screen.findByText('Appareils connectés');
  await waitFor(async () => expect((await office.as('agent').ok.get('/me')).language).toBe('fr'));
});

test('someone in two councils switches from the profile', async () => {
  await renderApp('both', { path: '/profile' });
  await press('Switch council');
  await press(/Port-Fictif/);
  expect(await screen.findByText('Huissier')).toBeOnTheScreen();
});

test('another device is signed out from the profile', async () => {
  await renderApp('agent', { path: '/profile' });
  await press('Sign out, Test phone');
  await press('Sign it out');
  await waitFor(() => expect(screen.queryAllByText(/Last used/).length).toBe(0));
  expect((await office.as('agent').ok.get('/me/devices')).items).toMatchObject([{ current: true }]);
});

test('a person asks for deletion, and later reads why it was rejected', async () => {
  await renderApp('agent', { path: '/profile' });
  await press('Request data deletion');
  await press('Send the request');
  await screen.findByText('Waiting');
  expect(screen.queryByText('Request data deletion')).toBeNull();

  const admin = office.as('admin').ok;
  const [{ id }] = (await admin.get('/deletion-requests')).items;
  await admin.patch(`/deletion-requests/${id}`, { status: 'rejected', reason: 'Still employed.' });
  await restartApp({ path: '/profile' });
  expect(await screen.findByText('Reason: Still employed.')).toBeOnTheScreen();
});

test('signing out warns of unsent work, and keeps it', async () => {
  const task = await office.newTask();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await savedOnPhone(task.id);
  phone.goOffline();
  await press('Start');
  await screen.findAllByText('Not sent yet');
  await openLink('/profile');
  await press('Sign out');
  await screen.findByText('1 change is not sent yet');
  await press('Sign out anyway');
  await screen.findByText('Send me a code');
  expect(await textOnDisk()).toContain('outbox/');
  expect(await textOnDisk()).not.toContain(task.debtorName);
});

test('deactivation returns the app to sign-in, with its cache cleared', async () => {
  const task = await office.newTask();
  await renderApp('agent');
  await waitFor(async () => expect(await textOnDisk()).toContain(task.debtorName));
  await office.as('admin').ok.patch(`/users/${office.people.agent.id}`, { active: false });
  await screen.findByText(/Access disabled\./);
  expect(await textOnDisk()).not.toContain(task.debtorName);
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

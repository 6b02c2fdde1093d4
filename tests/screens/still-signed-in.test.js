import { office, phone, renderApp, restartApp, screen, waitFor } from '../support/screens/app';

/** `change` happens while the app is closed. Its first screen is then refused before its account is read. */
async function reopenAfter(change, path) {
  screen.rerender(<></>);
  // Ends its socket too, which would otherwise hear of the change.
  phone.goOffline();
  await change();
  phone.online = true;
  phone.holdsBack = /^GET \/api\/me /;
  await restartApp({ path });
  await waitFor(() => expect(phone.denials).toBeGreaterThan(0));
  phone.letThrough();
}

test('deactivated in one council while the app is closed, a person stays signed in to the other', async () => {
  await renderApp('both', { council: 'first' });
  await screen.findByText('Val-Exemple Bailiffs');
  await reopenAfter(() =>
    office.as('admin').ok.patch(`/users/${office.people.both.id}`, { active: false }),
  );
  expect(await screen.findByText('Étude de Port-Fictif')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Work e-mail')).toBeNull();
});

test.each([
  ['accountant', '/finance', 'Claire Essai'],
  ['personnel', '/admin/users', 'Test personnel'],
])(
  '%s reopens %s after losing the right to it, and is still signed in',
  async (name, path, fullName) => {
    await office.addPerson('personnel', ['admin.users']);
    await renderApp(name);
    await screen.findByText(fullName);
    const roleId = office.councils.first.roleIds.agent;
    const { id } = office.people[name];
    await reopenAfter(() => office.as('admin').ok.patch(`/users/${id}`, { roleId }), path);
    expect(await screen.findByText(/^Bailiffe?$/)).toBeOnTheScreen();
    await restartApp();
    expect(await screen.findByText(fullName)).toBeOnTheScreen();
  },
);

import { office, renderApp, restartApp, screen } from '../support/screens/app';

/** Whatever `change` does happens while the app is closed. */
async function reopenAfter(change, path) {
  screen.rerender(<></>);
  await change();
  await restartApp({ path });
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

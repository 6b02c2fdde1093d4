import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
} from '../support/screens/app';

const lastCode = async () => (await office.read('mails')).at(-1).signInCode;

async function askForCode(email) {
  await type('Work e-mail', email);
  await press('Send me a code');
}

async function signIn(email) {
  await askForCode(email);
  await screen.findByText('Check your e-mail');
  await type('Sign-in code', await lastCode());
}

test('Acceptance check 1: an e-mail without an account is told to contact the administrator', async () => {
  await renderApp();
  await askForCode('stranger@demo.example');
  await screen.findByText('No account. Contact your administrator.');
  expect(await office.read('mails')).toEqual([]);
  expect(screen.getByText('Private product. Not a government service.')).toBeOnTheScreen();
});

test('a deactivated person reads "Access disabled."', async () => {
  await office.as('admin').ok.patch(`/users/${office.people.agent2.id}`, { active: false });
  await renderApp();
  await askForCode('agent2@demo.example');
  expect(await screen.findByText('Access disabled.')).toBeOnTheScreen();
});

test('a mistyped address and a lost connection are explained, and the address stays', async () => {
  await renderApp();
  await askForCode('agent@demo');
  await screen.findByText('Enter a valid e-mail address.');
  phone.goOffline();
  await askForCode('agent@demo.example');
  await screen.findByText('Connection needed.');
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('agent@demo.example');
});

test('a wrong code is refused; the right one, pasted with a space, signs in for good', async () => {
  await renderApp();
  await askForCode(' Agent@Demo.example ');
  await screen.findByText('Check your e-mail');
  const code = await lastCode();
  await type('Sign-in code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/This code is wrong or has expired/);
  await type('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await screen.findByText('Amina Démo');
  await restartApp();
  expect(await screen.findByText('Amina Démo')).toBeOnTheScreen();
});

test("the mail's link, opened while the app waits for the code, signs in after one tap", async () => {
  await renderApp();
  await askForCode('agent@demo.example');
  await screen.findByText('Check your e-mail');
  await openLink(`/sign-in?email=agent%40demo.example&code=${await lastCode()}`);
  await screen.findByText('You are about to sign in as agent@demo.example.');
  await press('Sign in');
  expect(await screen.findByText('Amina Démo')).toBeOnTheScreen();
});

test('someone in two councils picks one, and can switch to the other', async () => {
  await renderApp();
  await signIn('both@demo.example');
  await press(/Étude de Port-Fictif/);
  await screen.findByText('Karim Factice');
  expect(screen.queryByText('Val-Exemple Bailiffs')).toBeNull();
  await openLink('/councils');
  await press(/Val-Exemple Bailiffs/);
  await screen.findByText('Karim Factice');
  expect(screen.getByText('Val-Exemple Bailiffs')).toBeOnTheScreen();
  expect(screen.queryByText('Étude de Port-Fictif')).toBeNull();
});

test('a link opened while signed out is followed after sign-in', async () => {
  await renderApp(null, { path: '/councils/nowhere' });
  await signIn('agent@demo.example');
  await screen.findByText('This page is not available');
  await press('Go to Home');
  expect(await screen.findByText('Amina Démo')).toBeOnTheScreen();
});

test('French, once chosen, words the refusals and is remembered', async () => {
  await renderApp();
  await press('Français', 'radio');
  await restartApp();
  await type('E-mail professionnel', 'stranger@demo.example');
  await press('Recevoir un code');
  expect(await screen.findByText('Aucun compte. Contactez votre administrateur.')).toBeTruthy();
});

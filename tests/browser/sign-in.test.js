import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, DESK, openApp, press, see, startOffice } from '../support/browser.js';

async function askForCode(page, email) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.keyboard.press('Enter');
}

test('Acceptance check 1: an e-mail without an account is told to contact the administrator', async () => {
  const office = await startOffice();
  const page = await openApp(office);
  await askForCode(page, 'stranger@demo.example');
  await see(page, 'No account. Contact your administrator.');
  assert.deepEqual(office.mails, []);
  await assertAccessible(page);
});

test("loading the mail's link spends nothing; a tap signs in", async () => {
  const office = await startOffice();
  await office.nobody.ok.post('/auth/request', { email: 'agent@demo.example' });
  const [path] = office.mails[0].text.match(/\/sign-in\?\S+/);

  const scanner = await openApp(office, null, { path });
  await see(scanner, 'You are about to sign in as agent@demo.example.');
  await scanner.waitForLoadState('networkidle');

  const page = await openApp(office, null, { path, colorScheme: 'dark' });
  await page.waitForURL('/sign-in');
  await assertAccessible(page);
  await press(page, 'Sign in');
  await see(page, 'Amina Démo');
  await page.waitForURL('/');
});

test('a link opened while signed out survives sign-in and the choice of council, by keyboard', async () => {
  const office = await startOffice();
  const page = await openApp(office, null, { path: '/no/such/page', viewport: DESK });
  await askForCode(page, 'both@demo.example');
  await see(page, 'Check your e-mail');
  await page.keyboard.type(office.mails[0].signInCode);
  await see(page, 'Choose a council');
  await assertAccessible(page);
  await page.getByRole('button', { name: 'Val-Exemple Bailiffs' }).press('Enter');
  await see(page, 'This page is not available');
  await page.reload();
  await press(page, 'Back');
  await see(page, 'Karim Factice');
});

test('a French browser gets French, and the space bar switches to English', async () => {
  const page = await openApp(await startOffice(), null, { language: 'fr' });
  await see(page, 'Connexion');
  assert.equal(await page.locator('html').getAttribute('lang'), 'fr');
  await page.getByRole('radio', { name: 'English' }).press('Space');
  await see(page, 'Sign in');
});

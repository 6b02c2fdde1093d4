import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, openApp, press, see, startOffice } from '../support/browser.js';
import { inspect, officeWithGeocoder } from '../support/browser-addresses.js';

const HOUSE = '12 Rue des Lilas, Val-Exemple, France';

async function fill(page, fields) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('Acceptance check 6: with the geocoder failing, a case is saved unverified, with a reason and a warning', async (context) => {
  const { office, geocoder } = await officeWithGeocoder(context);
  geocoder.status = 503;
  const page = await openApp(office, 'secretary', { path: '/records' });
  await press(page, 'New case');
  await inspect(page, 'case-form');
  await fill(page, {
    Reference: '2027/0042',
    Court: 'Tribunal de Val-Exemple',
    Creditor: 'Banque Exemple',
    Debtor: 'Nora Petit',
    'Amount due': '1 250,50',
    Address: '12 rue des Lilas',
  });
  await see(page, 'Address suggestions are unavailable.');
  await press(page, 'Save');
  await see(page, 'An unverified address needs a reason.');
  await inspect(page, 'case-form-unverified');
  await fill(page, { 'Why it is not verified': 'The map service is down' });
  await press(page, 'Save');

  await see(page, 'History');
  await see(page, 'Address not verified.');
  await see(page, 'Case saved. Its address is not verified.');
  await inspect(page, 'case-unverified');
  const [{ address }] = (await office.as('secretary').ok.get('/cases')).items;
  assert.deepEqual(
    [address.verified, address.unverifiedReason],
    [false, 'The map service is down'],
  );
  assert.equal(geocoder.requests.length, 1);
  await press(page, 'Back');
  await see(page, 'Nora Petit');
});

test('A secretary verifies imported addresses one after another, in French', async (context) => {
  const { office } = await officeWithGeocoder(context);
  for (const text of ['3 place du marché', 'rue des lilas'])
    await office.newCase({ address: { text, verified: false, unverifiedReason: 'Import' } });
  const options = { path: '/records', language: 'fr', colorScheme: 'dark' };
  const page = await openApp(office, 'secretary', options);
  await press(page, 'Adresse à vérifier');
  await inspect(page, 'records-to-verify');
  await press(page, 'Vérifier une à une');
  await see(page, HOUSE);
  await inspect(page, 'verify-address');
  await press(page, HOUSE);
  await press(page, '3 Place du Marché, Val-Exemple, France');
  await see(page, 'Vérifiées : 2. Laissées non vérifiées : 0.');
});

test('At a desk, an address is verified with Tab and Enter', async (context) => {
  const { office } = await officeWithGeocoder(context);
  await office.newCase({ address: { text: '12 rue des', unverifiedReason: 'Import' } });
  const page = await openApp(office, 'secretary', { path: '/verify-addresses', viewport: DESK });
  await see(page, HOUSE);
  const searched = page.waitForResponse(/autocomplete.*lilas/);
  for (const key of ['End', ...' lilas', 'Enter']) await page.keyboard.press(key);
  await searched;
  await see(page, HOUSE);
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
  await see(page, 'Verified: 1. Left unverified: 0.');
});

test('Suggestions open in view, also at the foot of a small screen', async (context) => {
  const { office } = await officeWithGeocoder(context);
  const viewport = { width: 360, height: 640 };
  const page = await openApp(office, 'secretary', { path: '/case-form', viewport });
  await fill(page, { Address: 'rue des lilas' });
  const suggestion = await page.getByRole('button', { name: HOUSE }).elementHandle();
  await page.waitForFunction((row) => row.getBoundingClientRect().bottom < 320, suggestion);
  await inspect(page, 'case-suggestions');
  await press(page, 'Back');
  await see(page, 'Not saved yet. Your draft is kept on this device.');
});

test("A save that meets a colleague's change keeps what was typed", async () => {
  const office = await startOffice();
  const { id, version } = await office.newCase();
  const page = await openApp(office, 'secretary', { path: `/cases/${id}` });
  await press(page, 'Edit case');
  await fill(page, { Debtor: 'Hélène Lefebvre' });
  const theirs = { version, debtorName: 'H. Lefèvre', court: 'Tribunal de Metz' };
  let colleagueSave;
  const colleagueSavesFirst = async (route) => {
    if (route.request().method() === 'PATCH' && !colleagueSave) {
      colleagueSave = await office.as('manager').ok.patch(`/cases/${id}`, theirs);
    }
    await route.continue();
  };
  await page.route(`**/api/cases/${id}`, colleagueSavesFirst);
  await press(page, 'Save');
  await page.getByText('Debtor: they saved “H. Lefèvre”').waitFor();
  await inspect(page, 'case-conflict');
  await press(page, 'Keep mine');
  await press(page, 'Save');
  await see(page, 'Debtor: H. Lefèvre → Hélène Lefebvre');
  await see(page, 'Tribunal de Metz');
});

test('A manager searches the records and opens a case, at a desk and on a phone', async () => {
  const office = await startOffice();
  const address = { text: 'Ferme du Bois-Perdu', verified: false, unverifiedReason: 'No number' };
  await office.newCase({ reference: '2027/0101', debtorName: 'أحمد بن صالح', address });
  const debtorName = 'Société Coopérative des Transports Fictifs de la Vallée';
  await office.newCase({ reference: '2027/0102', debtorName, amountDue: '1284300.10' });
  const { id } = await office.newCase({ reference: '2027/0103' });
  const task = await office.advance(await office.newTask({ caseId: id }), ['in_progress']);
  const visit = { outcome: 'nobody_there', note: 'Shutters closed. Left a notice.' };
  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, visit);

  for (const [size, options] of Object.entries({ desk: { viewport: DESK }, phone: {} })) {
    const page = await openApp(office, 'manager', { path: '/records', ...options });
    await see(page, '2027/0101');
    await inspect(page, `records-${size}`);
    await page.getByRole('searchbox').fill('helene lefevre');
    await page.getByText('2027/0101').waitFor({ state: 'detached' });
    assert.doesNotMatch(page.url(), /helene/);
    await page.getByTestId('case-row').click();
    await see(page, visit.note);
    await inspect(page, `case-${size}`);
  }
});

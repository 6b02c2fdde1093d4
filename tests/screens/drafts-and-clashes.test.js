import { act } from '@testing-library/react-native';
import { startGeocoder } from '../support/geocoder';
import { typeCaseFields } from '../support/screens/cases';
import { textOnDisk } from '../support/screens/disk';
import { files, photoOnPhone } from '../support/screens/files';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { pressAndLoseAnswer } from '../support/screens/lost-answer';

const HOUSE = '12 Rue des Lilas, Val-Exemple, France';
const manager = () => office.as('manager').ok;
const theirs = (value) => new RegExp(`they saved “.?${value}.?”`);

let geocoder;
beforeEach(async () => (geocoder = await startGeocoder()));
afterEach(() => geocoder.close());

const storedDrafts = () => textOnDisk('draft/');

async function typeNewCase() {
  await renderApp('secretary', { path: '/case-form' });
  await typeCaseFields();
  await type('Address', '12 rue des Lilas');
  await type('Why it is not verified', 'No map service');
  files.next = [photoOnPhone('order.png')];
  await press('Camera');
  await screen.findByText(/^1 of 20/);
}

async function onlyCaseWithItsPhoto() {
  const { items } = await manager().get('/cases');
  expect(items).toHaveLength(1);
  const attachments = () => manager().get(`/cases/${items[0].id}/attachments`);
  await waitFor(async () => expect((await attachments()).items).toHaveLength(1));
  return items[0];
}

test('a new case whose answer was lost gets its photo after a restart', async () => {
  await typeNewCase();
  await pressAndLoseAnswer('Save');
  await screen.findByText(/so it may have been saved/);
  await restartApp();
  await act(async () => phone.goOnline());
  await press('Understood');
  await screen.findByText('History');
  await onlyCaseWithItsPhoto();
  expect(await storedDrafts()).not.toContain('Nora');
});

test('what was typed after a new case’s lost answer becomes an edit of that case', async () => {
  await typeNewCase();
  await pressAndLoseAnswer('Save');
  await screen.findByText(/so it may have been saved/);
  await type('Amount due', '990');
  await act(async () => phone.goOnline());
  await screen.findByText('This is your unsaved draft.');
  expect((await onlyCaseWithItsPhoto()).amountDue).toBe('1250.50');
  await press('Save');
  await screen.findByText('History');
  expect((await onlyCaseWithItsPhoto()).amountDue).toBe('990.00');
});

test('a file left in an abandoned new case is named when the form opens again', async () => {
  await renderApp('secretary', { path: '/records' });
  await press('New case');
  files.next = [photoOnPhone('order.png')];
  await press('Camera');
  await screen.findByText(/^1 of 20/);
  await press('Back');
  await screen.findByText(/Your draft is kept/);
  await restartApp({ path: '/case-form' });
  await screen.findByText(/It holds a file: .?order/);
  await press('Discard the draft');
  await press('Discard');
  await screen.findByText(/^0 of 20/);
});

test('verifying an address does not save the edit that waits in a draft', async () => {
  await office.open({ env: geocoder.env });
  const address = { text: '12 rue des lilas', unverifiedReason: 'Imported' };
  const { id } = await office.newCase({ address, amountDue: '1250.50' });
  await renderApp('secretary', { path: `/case-form/${id}` });
  await type('Amount due', '9');
  await restartApp({ path: '/records?addressToVerify=true' });
  await press('Verify one by one');
  await press(HOUSE);
  await screen.findByText(/^Verified: 1/);
  expect(await manager().get(`/cases/${id}`)).toMatchObject({
    amountDue: '1250.50',
    address: { verified: true },
  });
  await openLink(`/case-form/${id}`);
  await screen.findByDisplayValue('9');
});

test('a clash outlasts the colleague’s next save and a restart, until a value is chosen', async () => {
  const { id } = await office.newCase();
  await renderApp('secretary', { path: `/case-form/${id}` });
  await type('Debtor', 'Hélène Lefebvre');
  await manager().patch(`/cases/${id}`, { version: 1, debtorName: 'H. Lefèvre' });
  await screen.findByText(theirs('H. Lefèvre'));
  await manager().patch(`/cases/${id}`, { version: 2, court: 'Tribunal de Metz' });
  await screen.findByDisplayValue('Tribunal de Metz');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await type('Creditor', 'Caisse Exemple');
  await restartApp({ path: `/case-form/${id}` });
  await screen.findByText(theirs('H. Lefèvre'));
  await press('Take theirs');
  await press('Save');
  await screen.findByText('History');
  expect(await manager().get(`/cases/${id}`)).toMatchObject({
    debtorName: 'H. Lefèvre',
    creditorName: 'Caisse Exemple',
  });
});

test('typing outlasts a change of role, and drafts lose the names with it', async () => {
  const [left, open] = [await office.newCase(), await office.newCase()];
  await renderApp('secretary', { path: `/case-form/${left.id}` });
  await type('Debtor', 'Hélène Lefèvre-Essai');
  await restartApp({ path: `/case-form/${open.id}` });
  await type('Court', 'Tribunal de Metz');
  await type('Debtor', 'Hélène Lefèvre-Témoin');

  const role = `/roles/${office.councils.first.roleIds.secretary}`;
  await office.as('admin').ok.patch(role, { permissions: ['case.create', 'case.view_all'] });
  await screen.findAllByText('Restricted');
  await waitFor(async () => expect(await storedDrafts()).not.toMatch(/Lefèvre|Banque/));
  expect(screen.getByLabelText('Court')).toHaveDisplayValue('Tribunal de Metz');
  await press('Save');
  await screen.findByText('History');
  expect(await manager().get(`/cases/${open.id}`)).toMatchObject({
    court: 'Tribunal de Metz',
    debtorName: 'Hélène Lefèvre',
  });
});

test('a slow geocoder does not go on offering the previous address', async () => {
  await office.open({ env: geocoder.env });
  await renderApp('secretary', { path: '/case-form' });
  await type('Address', '12 rue des lilas');
  await screen.findByText(HOUSE);
  geocoder.hold = '3 place du marché';
  await type('Address', geocoder.hold);
  expect(screen.queryByText(HOUSE)).toBeNull();
  await waitFor(() => expect(geocoder.requests).toHaveLength(2));
  expect(screen.queryByText(HOUSE)).toBeNull();
});

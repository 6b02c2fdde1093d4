import { startGeocoder } from '../support/geocoder';
import { typeCaseFields } from '../support/screens/cases';
import { files, photoOnPhone } from '../support/screens/files';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';

const HOUSE = '12 Rue des Lilas, Val-Exemple, France';
const WHY = 'Why it is not verified';

let geocoder;
beforeEach(async () => (geocoder = await startGeocoder()));
afterEach(() => geocoder.close());

async function fillNewCase(env = geocoder.env) {
  await office.open({ env });
  await renderApp('secretary', { path: '/records' });
  await press('New case');
  await typeCaseFields();
}

const savedCase = async () => (await office.as('secretary').ok.get('/cases')).items[0];

async function save() {
  await press('Save');
  await screen.findByText('History');
  return savedCase();
}

test('Acceptance check 6: with the geocoder failing, a case is saved unverified, with a reason and a warning', async () => {
  geocoder.status = 500;
  await fillNewCase();
  await type('Address', '12 rue des Lilas');
  await screen.findByText('Address suggestions are unavailable.');
  await press('Save');
  await screen.findByText('An unverified address needs a reason.');
  await type(WHY, 'The map service is down');

  expect(await save()).toMatchObject({
    amountDue: '1250.50',
    address: { verified: false, lat: null, unverifiedReason: 'The map service is down' },
  });
  expect(await screen.findByText('Address not verified.')).toBeOnTheScreen();
});

test('with no key, nothing is called and the form warns as if the geocoder were down', async () => {
  await fillNewCase({ GEOCODER_URL: geocoder.env.GEOCODER_URL });
  await type('Address', '12 rue des Lilas');
  await screen.findByText('Address suggestions are unavailable.');
  await type(WHY, 'No map service');
  expect((await save()).address.verified).toBe(false);
  expect(geocoder.requests).toEqual([]);
});

test('a geocoder that is over its limit, or silent, does not stop the secretary', async () => {
  await fillNewCase();
  geocoder.status = 429;
  await type('Address', '12 rue des Lilas');
  await screen.findByText('Address suggestions are unavailable.');
  geocoder.status = 200;
  await press('Try again');
  await screen.findByText(HOUSE);

  geocoder.hold = '3 place du marché';
  await type('Address', geocoder.hold);
  expect(await screen.findByLabelText(WHY, {}, { timeout: 15_000 })).toBeOnTheScreen();
});

test('suggestions come after six characters and a pause, and a pick verifies the address', async () => {
  await fillNewCase();
  await type('Address', 'Lilas');
  await new Promise((resolve) => setTimeout(resolve, 600));
  await type('Address', 'des Lila');
  await type('Address', 'des Lilas');
  await screen.findByText(/Stadia Maps/);
  await screen.findByText('Approximate position');
  await press(HOUSE);

  expect((await save()).address).toMatchObject({ text: HOUSE, lat: 48.69, verified: true });
  expect(geocoder.requests.map(({ query }) => query)).toMatchObject([
    { text: 'des Lilas', 'boundary.country': 'FR', layers: 'address,venue,street' },
  ]);
  expect(geocoder.requests[0].headers.authorization).toBeUndefined();
});

test('a late reply is dropped, and editing a picked address takes its verification away', async () => {
  await fillNewCase();
  geocoder.hold = 'place du marché';
  await type('Address', geocoder.hold);
  await waitFor(() => expect(geocoder.requests).toHaveLength(1));
  await type('Address', '12 rue des lilas');
  await screen.findByText(HOUSE);
  geocoder.release();
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(screen.queryByText(/Marché/)).toBeNull();

  await press(HOUSE);
  await type('Address', `${HOUSE}, second floor`);
  await type(WHY, 'The floor matters');
  expect((await save()).address).toMatchObject({ verified: false, lat: null, lon: null });
});

test('mistakes show at their fields, and a draft survives a lost connection and a restart', async () => {
  await fillNewCase();
  await office.newCase({ reference: '2027/0042' });
  await type('Address', '12 rue des lilas');
  await press(HOUSE);
  await type('Amount due', '1,250');
  await press('Save');
  await screen.findByText(/at most two decimals/);
  await type('Amount due', '1250');
  await press('Save');
  await screen.findByText('Another case already has this reference.');

  await type('Reference', '2027/0043');
  phone.goOffline();
  await press('Save');
  await screen.findByText(/Your draft is kept on this device/);
  phone.goOnline();
  await restartApp({ path: '/case-form' });
  await screen.findByText('This is your unsaved draft.');
  expect(await save()).toMatchObject({ reference: '2027/0043', address: { verified: true } });

  await restartApp({ path: '/case-form' });
  expect(await screen.findByLabelText('Reference')).toHaveDisplayValue('');
});

test('a photo taken for a new case is sent once the case is saved', async () => {
  await fillNewCase();
  files.next = [photoOnPhone('order.png')];
  await press('Camera');
  await type('Address', '12 rue des lilas');
  await press(HOUSE);
  const { id } = await save();
  const attachments = () => office.as('secretary').ok.get(`/cases/${id}/attachments`);
  await waitFor(async () => expect((await attachments()).items).toHaveLength(1));
});

test("a colleague's change is merged in, and what was typed is kept", async () => {
  const { id, version } = await office.newCase();
  await renderApp('secretary', { path: `/case-form/${id}` });
  await type('Debtor', 'Hélène Lefebvre');
  const theirs = { version, debtorName: 'H. Lefèvre', court: 'Tribunal de Metz' };
  await office.as('manager').ok.patch(`/cases/${id}`, theirs);
  await restartApp({ path: `/case-form/${id}` });

  await screen.findByText('Changed by someone else.');
  expect(screen.getByText(/Debtor: they saved “H. Lefèvre”/)).toBeOnTheScreen();
  await press('Keep mine');
  expect(await save()).toMatchObject({ debtorName: 'Hélène Lefebvre', court: 'Tribunal de Metz' });
});

test('in French the amount on file is edited with a decimal comma', async () => {
  const { id } = await office.newCase({ amountDue: '1250.50' });
  await renderApp('secretary', { path: `/case-form/${id}`, language: 'fr' });
  expect(await screen.findByDisplayValue('1250,50')).toBeOnTheScreen();
});

test('an editor who reads "Restricted" saves without touching the names', async () => {
  const address = { text: '2 rue Neuve', verified: false, unverifiedReason: 'Ask the caretaker' };
  const { id } = await office.newCase({ address });
  await office.addPerson('typist', ['case.create', 'case.view_all']);
  await renderApp('typist', { path: `/case-form/${id}` });
  expect(await screen.findAllByText('Restricted')).toHaveLength(5);
  await type('Court', 'Tribunal de Metz');
  expect(await save()).toMatchObject({
    court: 'Tribunal de Metz',
    debtorName: 'Hélène Lefèvre',
    address,
  });
});

test('the addresses to verify come one after another', async () => {
  await office.open({ env: geocoder.env });
  const unverified = (text) =>
    office.newCase({ address: { text, verified: false, unverifiedReason: 'Imported' } });
  const lilas = await unverified('12 rue des lilas');
  await unverified('Ferme du Bois-Perdu');
  await renderApp('secretary', { path: '/records?addressToVerify=true' });
  await press('Verify one by one');
  await screen.findByText(/No address found/);
  await press('Skip');
  await press(HOUSE);

  await screen.findByText('Verified: 1. Left unverified: 1.');
  expect((await office.as('secretary').ok.get(`/cases/${lilas.id}`)).address.verified).toBe(true);
  await press('Back to Records');
  await waitFor(() => expect(screen.getAllByTestId('case-row')).toHaveLength(1));
});

import { house, NEAR_MISSES, place, startGeocoder } from '../support/geocoder';
import { office, press, renderApp, screen, type, waitFor } from '../support/screens/app';

const STREET = 'Rue des Essais';
const textOf = (number) => `${number} rue des Essais, 06000 Nice`;
const labelOf = (number) => `${number} ${STREET}, 06000 Nice, France`;

let geocoder;
beforeEach(async () => {
  geocoder = await startGeocoder();
  geocoder.search = ({ text }) => [house(parseInt(text), STREET, { confidence: 0.95 })];
  geocoder.autocomplete = geocoder.search;
});
afterEach(() => geocoder.close());

const manager = () => office.as('manager').ok;
const saved = ({ id }) => manager().get(`/cases/${id}`);
const searches = () => geocoder.requests.filter(({ service }) => service === 'search');
const unverified = (text, fields) =>
  office.newCase({ address: { text, unverifiedReason: 'Imported' }, ...fields });

/** Opens an office with these addresses, which Records lists in this order. */
async function officeWith(...texts) {
  await office.open({ env: geocoder.env });
  const cases = [];
  for (const text of texts.reverse()) cases.unshift(await unverified(text));
  return cases;
}

async function verifyAll(person = 'secretary') {
  await renderApp(person, { path: '/records?addressToVerify=true' });
  await press('Verify all');
}

test('Verify all saves the sure addresses, and a doubtful one takes one tap', async () => {
  const [sure, doubtful] = await officeWith('1 rue des Essais, Bât B, 06000 Nice', textOf(2));
  const { search } = geocoder;
  geocoder.search = (query) =>
    query.text === textOf(2) ? NEAR_MISSES.bis(2, STREET) : search(query);
  geocoder.autocomplete = () => [place(`${STREET}, Nice, France`, 'street', [7.26, 43.7])];
  await verifyAll();
  await screen.findByText('The last one · 1 verified');
  expect(await saved(sure)).toMatchObject({
    address: { text: labelOf(1), verified: true, verifyConfidence: 0.95, lat: 43.7 },
    accessNotes: 'Bât B',
  });
  expect((await saved(doubtful)).address.verified).toBe(false);

  await press(/Approximate position/);
  await screen.findByText('Verified: 2. Left unverified: 0.');
  expect(await saved(doubtful)).toMatchObject({
    address: { approximate: true, verifyConfidence: null },
    accessNotes: 'N° 2',
  });
  expect(searches()[0].headers.authorization).toBeUndefined();
});

test('it can be stopped and resumed, and asks for no finished address again', async () => {
  await officeWith(textOf(1), textOf(2), textOf(3));
  geocoder.hold = textOf(2);
  await verifyAll();
  await waitFor(() => expect(searches()).toHaveLength(2));
  await screen.findByText('1 of 3 looked up');
  await press('Stop');
  geocoder.hold = null;
  geocoder.release();
  await screen.findByText('Stopped. What is verified is saved.');
  expect((await manager().get('/cases?addressToVerify=true')).items).toHaveLength(2);

  await press('Resume');
  await screen.findByText('Verified: 3. Left unverified: 0.');
  expect(searches().map(({ query }) => parseInt(query.text))).toEqual([1, 2, 2, 3]);
});

test('it waits as long as a 429 asks, gives up after four, and goes on when resumed', async () => {
  await officeWith(textOf(1));
  Object.assign(geocoder, { status: 429, retryAfter: '1' });
  await verifyAll();
  await screen.findByText(/asks for a pause/);
  await screen.findByText(/its credits may be used up/, {}, { timeout: 20_000 });
  geocoder.status = 200;
  await press('Resume');
  await screen.findByText('Verified: 1. Left unverified: 0.');
  const times = searches().map(({ at }) => at);
  expect(times).toHaveLength(5);
  times.slice(1).forEach((at, index) => expect(at - times[index]).toBeGreaterThan(950));
});

test('a geocoder that fails stops it with the cause, and the addresses can go one by one', async () => {
  await officeWith(textOf(1), textOf(2));
  geocoder.status = 403;
  await verifyAll();
  await screen.findByText(/refuses this office’s key/);
  expect(searches()).toHaveLength(1);
  await press('Verify one by one');
  expect(await screen.findByText('2 left')).toBeOnTheScreen();
});

test("it never overwrites a colleague's newer address or notes", async () => {
  const [moved, noted] = await officeWith(textOf(1), '2 rue des Essais, appt 4, 06000 Nice');
  geocoder.hold = textOf(1);
  await verifyAll();
  await waitFor(() => expect(searches()).toHaveLength(1));
  const address = { text: '9 chemin Neuf', lat: 44, lon: 7, verified: true };
  await manager().patch(`/cases/${moved.id}`, { version: moved.version, address });
  await manager().patch(`/cases/${noted.id}`, { version: noted.version, accessNotes: 'Dog' });
  geocoder.release();
  await screen.findByText('Verified: 2. Left unverified: 0.');
  expect((await saved(moved)).address).toMatchObject(address);
  expect((await saved(noted)).accessNotes).toBe('appt 4\nDog');
});

test('for an editor who may not read the notes, the flat stays in the address', async () => {
  await office.open({ env: geocoder.env });
  const cases = [
    await unverified('1 rue des Essais, appt 4, 06000 Nice', { accessNotes: 'Dog' }),
    await unverified('1 rue des Essais, appt 4', { accessNotes: 'Dog' }),
  ];
  await office.addPerson('typist', ['case.create', 'case.view_all']);
  await verifyAll('typist');
  await press(labelOf(1));
  await screen.findByText('Verified: 2. Left unverified: 0.');
  for (const theCase of cases) {
    const { address, accessNotes } = await saved(theCase);
    expect([address.text.endsWith('France (appt 4)'), accessNotes]).toEqual([true, 'Dog']);
  }
});

test("the count left is the true one past a page, and follows the list's search", async () => {
  await office.open({ env: geocoder.env });
  await Promise.all(Array.from({ length: 52 }, (_, index) => unverified(textOf(index + 1))));
  await unverified('Ferme du Bois-Perdu');
  await renderApp('secretary', { path: '/records?addressToVerify=true' });
  await screen.findByText('Ferme du Bois-Perdu');
  await type('Reference, name or address', 'essais');
  await waitFor(() => expect(screen.queryByText('Ferme du Bois-Perdu')).not.toBeOnTheScreen());
  await press('Verify one by one');
  await screen.findByText('52 left');
  await press('Skip');
  await screen.findByText('51 left');
  expect(searches()).toEqual([]);
});

test('an address that is retyped in order to find it keeps its flat', async () => {
  const [theCase] = await officeWith('7 rue des Ezais, appt 4');
  await renderApp('secretary', { path: '/verify-addresses' });
  await type('Address', '8 rue des Essais');
  await press(labelOf(8));
  await screen.findByText('Verified: 1. Left unverified: 0.');
  expect((await saved(theCase)).accessNotes).toBe('appt 4');
});

test('with no key, Verify all is not offered and nothing is called', async () => {
  await office.open({ env: { GEOCODER_URL: geocoder.env.GEOCODER_URL } });
  await unverified(textOf(1));
  await renderApp('secretary', { path: '/records?addressToVerify=true' });
  await press('Verify one by one');
  await screen.findByText('Address suggestions are unavailable.');
  expect(screen.queryByText('Verify all', { includeHiddenElements: true })).toBeNull();
  expect(geocoder.requests).toEqual([]);
});

test('in the case form, a pick moves the building and flat to the access notes, and says so', async () => {
  const [theCase] = await officeWith('Unknown');
  await renderApp('secretary', { path: `/case-form/${theCase.id}` });
  await type('Address', '14 rue des Essais, Bât B, appt 12');
  await press(labelOf(14));
  await screen.findByText('Added to the access notes: Bât B, appt 12');
  await press('Save');
  await screen.findByText('History');
  expect((await saved(theCase)).accessNotes).toBe('Bât B, appt 12');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, openApp, PHONE, press, see, shown } from '../support/browser.js';
import { inspect, officeWithGeocoder } from '../support/browser-addresses.js';
import { chooseFiles } from '../support/file-chooser.js';
import { toCsv } from '../support/uploads.js';
import { house, NEAR_MISSES } from '../support/geocoder.js';

const STREET = 'Rue des Essais';

test('Verify all is stopped, resumed and finished on a phone, in French', async (context) => {
  const { office, geocoder } = await officeWithGeocoder(context);
  const textOf = (number) => `${number} rue des Essais, Bât B, 06000 Nice`;
  for (const number of [4, 3, 2, 1]) {
    await office.newCase({ address: { text: textOf(number), unverifiedReason: 'Import' } });
  }
  geocoder.search = ({ text }) => (parseInt(text) < 3 ? [house(parseInt(text), STREET)] : []);
  geocoder.autocomplete = ({ text }) =>
    ['bis', 'another postcode', 'the street'].flatMap((kind) =>
      NEAR_MISSES[kind](parseInt(text), STREET),
    );
  geocoder.hold = textOf(2);
  const path = '/records?addressToVerify=true';
  const page = await openApp(office, 'secretary', { path, language: 'fr', viewport: PHONE });
  await see(page, 'Tout vérifier');
  await inspect(page, 'verify-list-fr');
  await press(page, 'Tout vérifier');
  await see(page, 'Recherchées : 1 sur 4');
  await press(page, 'Arrêter');
  await inspect(page, 'verify-stopped-fr');
  geocoder.hold = null;
  await press(page, 'Reprendre');
  await see(page, 'Encore 2 · 2 vérifiées');
  await page.getByRole('button', { name: /Position approximative/ }).click();
  await see(page, '4 bis Rue des Essais, 06000 Nice, France');
  await see(page, 'Rue des Essais, 06000 Nice, France N° 3, Bât B');
  await inspect(page, 'verify-doubtful-fr');
  await page.setViewportSize(DESK);
  await inspect(page, 'verify-doubtful-fr-desk');
  await press(page, 'Passer');
  await see(page, 'Vérifiées : 3. Laissées non vérifiées : 1.');
  await press(page, 'Retour aux dossiers');
  await page.waitForURL(path);
});

test('a reload keeps to the import that is being verified, and still offers to hand it out', async (context) => {
  const { office, geocoder } = await officeWithGeocoder(context);
  await office.newCase({ address: { text: 'Ferme du Bois-Perdu', unverifiedReason: 'Import' } });
  geocoder.search = ({ text }) => [house(parseInt(text) === 1 ? 1 : 9, STREET)];
  const page = await openApp(office, 'manager', { viewport: DESK });
  await press(page, 'Records', 'tab');
  await press(page, 'Import');
  const file = toCsv([
    ['Réf', 'Tribunal', 'Créancier', 'Nom', 'Adresse', 'Solde'],
    ...[1, 2].map((n) => [`RL-${n}`, 'TJ', 'Banque', 'Zoé', `${n} ${STREET} 06000 Nice`, 5]),
  ]);
  await chooseFiles(page, 'Choose a file', { 'cases.csv': file });
  await press(page, 'Import 2 cases');
  await press(page, 'Verify all');
  await see(page, 'The last one · 1 verified');
  await page.reload();
  await see(page, 'The last one');
  await press(page, 'Skip');
  await press(page, 'Hand out 2 cases');
  await see(page, '2 cases');
});

const HEADINGS = 'N° dossier;Nom;Prénom;N°;Rue;Bâtiment;Digicode;CP;Ville;Téléphone;Solde'.split(
  ';',
);
const NUMBERS = Array.from({ length: 150 }, (_, index) => index + 1);
const referenceOf = (number) => String(500 + number).padStart(5, '0');
const houseNumberOf = (number) => (number % 8 === 1 ? `${number} bis` : number);

/** As a landlord's Excel saves it: no court, no creditor, and no leading zeros. */
const landlordsSheet = () =>
  toCsv([
    HEADINGS,
    ...NUMBERS.map((number) => [
      `="${referenceOf(number)}"`,
      ...['Témoin', 'Zoé', houseNumberOf(number), 'rue des Essais', 'B', '47A12', 6000, 'Nice'],
      ...[639_980_000 + number, 100 + number],
    ]),
  ]);

test("A landlord's sheet of 150 debtors is verified and ready to hand out in ten clicks, plus one for each doubtful address", async (context) => {
  const { office, geocoder } = await officeWithGeocoder(context);
  const misses = Object.values(NEAR_MISSES);
  const doubtful = NUMBERS.filter((number) => number % 8 === 0);
  const houseAt = (number) =>
    house(houseNumberOf(number), STREET, { at: [7, 43 + number / 1000], confidence: 0.9 });
  geocoder.search = ({ text }) => {
    const number = parseInt(text);
    if (doubtful.includes(number)) return misses[(number / 8) % misses.length](number, STREET);
    // The house next door comes first.
    return [house(number % 8 === 1 ? number : `${number} ter`, STREET), houseAt(number)];
  };
  geocoder.autocomplete = ({ text }) => [houseAt(parseInt(text))];
  const readCases = async () => (await office.as('manager').ok.get('/cases?limit=200')).items;

  const page = await openApp(office, 'manager', { viewport: DESK });
  const inFileDialog = 2;
  let clicks = inFileDialog;
  await page.exposeFunction('countClick', () => (clicks += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countClick(), true));
  await press(page, 'Records', 'tab');
  await press(page, 'Import');
  await chooseFiles(page, 'Choose a file', { 'locataires.csv': landlordsSheet() });
  for (const [name, text] of Object.entries({
    Court: 'Tribunal de Nice',
    Creditor: 'Habitat Exemple',
  })) {
    await press(page, name, 'textbox');
    await page.keyboard.type(text);
  }
  await press(page, 'Import 150 cases');
  await see(page, 'Verify all');
  await inspect(page, 'verify-offered');
  await press(page, 'Verify all');

  await shown(page, '18 left · 132 verified').waitFor({ timeout: 180_000 });
  const unverified = (await readCases()).filter(({ address }) => !address.verified);
  assert.deepEqual(unverified.map(({ reference }) => reference).sort(), doubtful.map(referenceOf));
  for (const number of doubtful) await press(page, `${number} ${STREET}, 06000 Nice, France`);
  await see(page, 'Verified: 150. Left unverified: 0.');
  await inspect(page, 'verify-finished');
  await press(page, 'Hand out 150 cases');
  await see(page, '150 cases');

  context.diagnostic(`${clicks} clicks, ${doubtful.length} of them on doubtful addresses`);
  assert.ok(clicks > doubtful.length && clicks <= 10 + doubtful.length, `${clicks} clicks`);
  assert.equal(geocoder.requests.length, NUMBERS.length + doubtful.length);
  const cases = await readCases();
  for (const number of NUMBERS) {
    const { address, accessNotes } = cases.find(
      ({ reference }) => reference === referenceOf(number),
    );
    assert.deepEqual(
      [address.text, address.lat, address.verified, address.verifyConfidence],
      [
        `${houseNumberOf(number)} ${STREET}, 06000 Nice, France`,
        43 + number / 1000,
        true,
        doubtful.includes(number) ? null : 0.9,
      ],
    );
    assert.equal(accessNotes, 'Bâtiment: B\nDigicode: 47A12');
  }
});

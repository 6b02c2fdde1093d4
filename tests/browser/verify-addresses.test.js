import { test } from 'node:test';
import {
  assertAccessible,
  DESK,
  openApp,
  PHONE,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { house, NEAR_MISSES, startGeocoder } from '../support/geocoder.js';

const STREET = 'Rue des Essais';

async function officeWithGeocoder(context) {
  const geocoder = await startGeocoder();
  context.after(geocoder.close);
  return { geocoder, office: await startOffice({ env: geocoder.env }) };
}

async function inspect(page, name) {
  await assertAccessible(page);
  await screenshot(page, name);
}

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

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, openApp, press, see, startOffice } from '../support/browser.js';

// What a page zoom of 200% leaves of a phone's window.
const viewport = { width: 195, height: 422 };

/** Runs in the page. */
function lineCount(element) {
  const text = document.createRange();
  text.selectNodeContents(element);
  return text.getClientRects().length;
}

test('a page zoomed to 200% keeps a surname whole, and its tabs and rows within reach', async () => {
  const office = await startOffice();
  await office
    .as('admin')
    .ok.patch(`/users/${office.people.manager.id}`, { fullName: 'Delacroix' });
  const { reference } = await office.newCase();
  const page = await openApp(office, 'manager', { viewport, language: 'fr' });
  assert.equal(await page.getByText('Delacroix').evaluate(lineCount), 1);
  const { x, width } = await page.getByRole('tab').last().boundingBox();
  assert.ok(x + width <= viewport.width);

  await press(page, 'Dossiers', 'tab');
  await page.getByTestId('case-row').click();
  await page.getByRole('heading', { name: reference }).waitFor();
});

test('a time is picked on a zoomed page, in French and with the arrow keys', async () => {
  const office = await startOffice();
  const path = `/tasks/new?caseId=${(await office.newCase()).id}`;
  const page = await openApp(office, 'manager', { path, viewport, language: 'fr' });
  await press(page, 'Heure, Fin de journée');
  const hours = page.getByRole('radiogroup', { name: 'Heures' });
  await hours.getByRole('radio', { checked: true }).focus();
  for (const key of ['ArrowRight', 'Space', 'Tab', 'End', 'Space']) await page.keyboard.press(key);
  await assertAccessible(page);
  await press(page, 'Valider');
  await see(page, '10:55');
});

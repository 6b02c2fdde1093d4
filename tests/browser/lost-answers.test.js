import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';

test('a line whose answer was lost is told of in its dialog and after a reload', async () => {
  const office = await startOffice();
  const { id } = await office.newCase();
  const page = await openApp(office, 'accountant', { path: `/cases/${id}` });
  await page.route('**/api/finance/lines', async (route) => {
    await route.fetch();
    await route.fulfill({ contentType: 'text/html', body: 'Sign in to the Wi-Fi' });
  });
  await press(page, 'Add a line');
  await page.getByLabel('Amount', { exact: true }).fill('80');
  await press(page, 'Save');
  const notice = /^Your save .* did go through/;
  await page.getByTestId('dialog').getByText(notice).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'lost-answer-dialog');

  page.on('dialog', (question) => question.accept());
  await page.reload();
  const banner = page.getByRole('alert').getByText(notice);
  await banner.waitFor();
  await see(page, '€1,330.50');
  await assertAccessible(page);
  await screenshot(page, 'lost-answer-banner');
  await press(page, 'Understood');
  await banner.waitFor({ state: 'detached' });
  const { items } = await office.as('accountant').ok.get(`/finance/lines?caseId=${id}`);
  assert.equal(items.length, 1);
});

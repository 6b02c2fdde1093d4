import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appIsKept,
  assertAccessible,
  DESK,
  isCached,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';

async function takePayment(page, amount, method) {
  await press(page, 'Refused', 'radio');
  await press(page, 'Take a payment');
  await page.getByLabel('Amount received').fill(amount);
  await press(page, method, 'radio');
  await assertAccessible(page);
  await screenshot(page, 'payment-form');
  await press(page, 'Save visit');
  const title = page.getByRole('heading', { name: /^Receipt \w{6}-\d{4}$/ });
  return (await title.textContent()).split(' ')[1];
}

test('payments taken with no signal in two tabs get one series, and reach the accountant’s hands', async () => {
  const office = await startOffice();
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const path = `/tasks/${task.id}/visit`;
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(office, 'agent', { path, permissions });
  await isCached(page, 'tasks', task.id);
  await appIsKept(page);
  await page.context().setOffline(true);

  const first = await takePayment(page, '250,50', 'Cash');
  await see(page, 'Not sent yet');
  await assertAccessible(page);
  await screenshot(page, 'payment-receipt');
  await press(page, 'Share');
  await see(page, 'Receipt copied. Paste it into a message.');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  assert.match(copied, new RegExp(`Receipt ${first}[^]+€250.50[^]+Not a government service.$`));

  const otherTab = await page.context().newPage();
  await otherTab.goto(path);
  assert.equal(await takePayment(otherTab, '100', 'Cheque'), first.replace(/1$/, '2'));
  await otherTab.goto('/');
  await see(otherTab, 'Cash €250.50 · Cheques €100.00');
  await assertAccessible(otherTab);
  await screenshot(otherTab, 'payment-home');
  await see(otherTab, '2 payments to hand over');
  await otherTab.getByRole('button', { name: /2 payments to hand over/ }).click();
  await assertAccessible(otherTab);
  await screenshot(otherTab, 'payment-list');
  await page.context().setOffline(false);

  const desk = await openApp(office, 'accountant', { path: '/finance', viewport: DESK });
  await see(desk, 'Cash €250.50 · Cheques €100.00');
  await assertAccessible(desk);
  await screenshot(desk, 'payment-finance');
  await desk.getByRole('button', { name: /Cash €250.50/ }).click();
  await assertAccessible(desk);
  await screenshot(desk, 'payment-hand-over');
  await press(desk, 'Confirm €350.50 received');
  await see(otherTab, 'Handed over');
  const { items } = await office.as('accountant').ok.get(`/finance/lines?caseId=${task.caseId}`);
  assert.deepEqual(items.map(({ amount }) => amount).sort(), ['100.00', '250.50']);
});

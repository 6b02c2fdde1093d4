import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp, press, see, startOffice } from '../support/browser.js';

/** Runs in the page: clicks the spot where a button appears, the instant that it does. */
function clickOnSight(name) {
  window.secondTap = new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      const button = document.querySelector(`[aria-label="${name}"]`);
      if (!button?.checkVisibility() || button.closest('[aria-hidden=true]')) return;
      observer.disconnect();
      const { x, y, width, height } = button.getBoundingClientRect();
      resolve(document.elementFromPoint(x + width / 2, y + height / 2).click());
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

test('the second tap of a double tap on Save visit does not finish the task', async () => {
  const office = await startOffice();
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}` });
  await press(page, 'Record visit');
  await press(page, 'Nobody there', 'radio');
  await page.evaluate(clickOnSight, 'Done');
  await press(page, 'Save visit');
  await page.evaluate(() => window.secondTap);
  await see(page, 'Visit: Nobody there');

  // Only an unfinished task still offers it.
  await press(page, 'Done');
  await see(page, 'Status: Done');
  assert.equal(await page.getByText('Status: Done').count(), 1);
});

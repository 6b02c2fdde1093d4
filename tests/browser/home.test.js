import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  appIsKept,
  assertAccessible,
  DESK,
  openApp,
  PHONE,
  see,
  shown,
  startOffice,
} from '../support/browser.js';

test('Acceptance check 10: a female agent sees the female title on Home', async () => {
  const page = await openApp(await startOffice(), 'agent');
  await see(page, 'Bailiffe');
  assert.equal(await shown(page, 'Bailiff').count(), 0);
});

test('Home is accessible on a phone in the light and at a desk in the dark', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  for (const [viewport, colorScheme] of [
    [PHONE, 'light'],
    [DESK, 'dark'],
  ]) {
    const page = await openApp(office, 'manager', { viewport, colorScheme });
    await see(page, `Service · ${task.caseReference}`);
    await assertAccessible(page);
  }
});

test('the first load is under 1 MB, fonts included, even where only gzip is accepted', async () => {
  const office = await startOffice();
  const page = await openApp(office, 'agent');
  await see(page, 'No open tasks');
  await appIsKept(page);
  const loaded = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  // Keeping the files asks for each again, and the browser's cache answers.
  const files = [...new Set(loaded)].filter(
    (url) => url.startsWith(office.url) && !url.includes('/api/'),
  );
  const headers = { 'accept-encoding': 'gzip' };
  const answers = await Promise.all(files.map((url) => fetch(url, { method: 'HEAD', headers })));
  const bytes = answers.reduce(
    (sum, answer) => sum + Number(answer.headers.get('content-length')),
    0,
  );
  assert.ok(bytes > 100_000 && bytes < 1_000_000, `${bytes} bytes`);
});

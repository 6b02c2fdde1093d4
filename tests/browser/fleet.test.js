import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import manifest from '../../package.json' with { type: 'json' };
import {
  assertAccessible,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';

test('an error that nothing caught outlasts a reload, and is downloaded from Profile without its message', async () => {
  const page = await openApp(await startOffice(), 'agent');
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => {
    const error = new RangeError('Madame Témoin');
    globalThis.dispatchEvent(new globalThis.ErrorEvent('error', { error }));
  });
  await page.waitForFunction(() => globalThis.localStorage.getItem('error-log'));
  await page.goto(new URL('/profile', page.url()).href);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the error log' }).click();
  const log = await readFile(await (await download).path(), 'utf8');
  assert.ok(log.includes(`${manifest.version} uncaught RangeError`), log);
  assert.doesNotMatch(log, /Témoin/);
  await screenshot(page, 'profile-error-log');
});

test('a page older than the server wants asks to be reloaded, and the administrator sees its version', async () => {
  const office = await startOffice();
  office.context.settings.minAppVersion = '99.0.0';
  const page = await openApp(office, 'admin', { path: '/admin/devices', language: 'fr' });
  await page.getByText('Cette page n’est plus à jour').filter({ visible: true }).waitFor();
  await page.getByText(`Version ${manifest.version}`).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'devices-fr');
});

test('Unsent work says that the server did not answer', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}` });
  await press(page, 'Add note');
  await page.getByLabel('Note', { exact: true }).fill('Third floor, left.');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await press(page, 'Offline · 1 change waiting');
  await see(page, 'The server did not answer.');
  await assertAccessible(page);
  await screenshot(page, 'unsent-last-failure');
});

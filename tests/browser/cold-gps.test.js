import { test } from 'node:test';
import { openApp, press, see, startOffice } from '../support/browser.js';
import { metresFromDoor } from '../support/records.js';

function fixAt(metres, accuracy) {
  const { lat: latitude, lon: longitude } = metresFromDoor(metres);
  return { latitude, longitude, accuracy };
}

test('a browser’s check-in waits for the coarse first position to improve', async () => {
  const office = await startOffice();
  const task = await office.advance(await office.newTask({ requiresLocation: true }), [
    'in_progress',
  ]);
  const page = await openApp(office, 'agent', {
    path: `/tasks/${task.id}`,
    permissions: ['geolocation'],
    geolocation: fixAt(700, 1400),
  });
  await page.evaluate(() => {
    const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    navigator.geolocation.watchPosition = (onFix, ...rest) =>
      watch((fix) => onFix((window.lastFix = fix)), ...rest);
  });
  await press(page, 'Check in');
  await press(page, 'Use my position');
  await page.waitForFunction(() => window.lastFix);
  await see(page, 'Finding your position…');
  await page.context().setGeolocation(fixAt(40, 15));
  await see(page, 'Checked in 40 m from the address');
});

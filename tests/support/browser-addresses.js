import { assertAccessible, screenshot, startOffice } from './browser.js';
import { startGeocoder } from './geocoder.js';

export async function officeWithGeocoder(context) {
  const geocoder = await startGeocoder();
  context.after(geocoder.close);
  return { geocoder, office: await startOffice({ env: geocoder.env }) };
}

export async function inspect(page, name) {
  await assertAccessible(page);
  await screenshot(page, name);
}

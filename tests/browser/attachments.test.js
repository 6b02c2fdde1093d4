import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  assertAccessible,
  DESK,
  openApp,
  press,
  screenshot,
  see,
  startOffice,
} from '../support/browser.js';
import { chooseFiles } from '../support/file-chooser.js';
import { fileForm, PDF_BYTES, phonePhoto, picture } from '../support/uploads.js';

/** The pixel size of the picture inside this element, once it has loaded. */
async function loadedSize(locator) {
  const image = locator.locator('img').last();
  return image.evaluate((img) => img.decode().then(() => [img.naturalWidth, img.naturalHeight]));
}

test('files chosen for a new case survive a reload, and are attached upright once it is saved', async () => {
  const office = await startOffice();
  const page = await openApp(office, 'secretary', { path: '/case-form' });
  await chooseFiles(page, 'Gallery', { 'door.jpg': await phonePhoto(4000, 3000) });
  await see(page, 'door.jpg');
  await chooseFiles(page, 'PDF', { 'judgment.pdf': PDF_BYTES });
  await see(page, 'judgment.pdf');
  await page.reload();
  await see(page, 'judgment.pdf');

  const typed = {
    Reference: 'A-001',
    Court: 'Tribunal de Nancy',
    Creditor: 'Banque Exemple',
    Debtor: 'Zoé Essai',
    'Amount due': '80',
    Address: '8 rue Haute, Nancy',
    'Why it is not verified': 'New building',
  };
  for (const [name, text] of Object.entries(typed)) {
    await page.getByLabel(name, { exact: true }).last().fill(text);
  }
  await page.getByTestId('file-tile').last().scrollIntoViewIfNeeded();
  await screenshot(page, 'attachments-new-case');
  await press(page, 'Save');
  await see(page, 'Case saved. Its address is not verified.');
  await see(page, 'judgment.pdf');
  await page
    .getByRole('status', { name: /^Sending/ })
    .last()
    .waitFor({ state: 'detached' });

  await press(page, 'Open door.jpg');
  assert.deepEqual(await loadedSize(page.getByTestId('viewer')), [1920, 2560]);
  await assertAccessible(page);
  await screenshot(page, 'attachments-viewer');
  await page.keyboard.press('Escape');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Open judgment.pdf'),
  ]);
  assert.equal(download.suggestedFilename(), 'judgment.pdf');
  assert.deepEqual(await readFile(await download.path()), PDF_BYTES);
});

test('thumbnails load under the sign-in, a fake PDF is named, and an administrator sees no file', async () => {
  const office = await startOffice();
  const { id } = await office.newCase();
  for (const colour of ['tan', 'olive']) {
    const form = fileForm(await picture(colour, 800, 600).png().toBuffer(), `${colour}.png`);
    await office.as('secretary').ok.post(`/cases/${id}/attachments`, form);
  }
  const path = `/cases/${id}`;
  const page = await openApp(office, 'secretary', { path, language: 'fr', colorScheme: 'dark' });
  const thumbnail = page.getByTestId('file-tile').first();
  await thumbnail.scrollIntoViewIfNeeded();
  assert.deepEqual(await loadedSize(thumbnail), [300, 300]);

  await chooseFiles(page, 'PDF', { 'page.pdf': '<html>' });
  await see(page, 'page.pdf a été écarté');
  await page.getByText('2 sur 20').scrollIntoViewIfNeeded();
  await assertAccessible(page);
  await screenshot(page, 'attachments-failed');
  await page.setViewportSize(DESK);
  await screenshot(page, 'attachments-desk');

  const administrator = await openApp(office, 'admin', { path });
  await see(administrator, '2 restricted files');
  assert.equal(await administrator.getByTestId('file-tile').count(), 0);
});

test('unreadable pictures are named, and those picked with them are kept, on a case and on a visit', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  await office
    .as('agent')
    .ok.patch(`/tasks/${task.id}`, { version: task.version, status: 'in_progress' });
  const photo = await phonePhoto(400, 300);
  const picked = {
    'door.jpg': photo,
    'cut.jpg': 'no picture',
    'scan.heic': 'x',
    'hall.jpg': photo,
  };
  const places = { secretary: '/case-form', agent: `/tasks/${task.id}/visit` };
  for (const [person, path] of Object.entries(places)) {
    const page = await openApp(office, person, { path });
    await chooseFiles(page, 'Gallery', picked);
    await see(page, 'cut.jpg, scan.heic were left out');
    for (const name of ['door.jpg', 'hall.jpg']) {
      await page.getByRole('button', { name: `Remove ${name}` }).waitFor();
    }
    await page.getByText('cut.jpg, scan.heic').scrollIntoViewIfNeeded();
    await screenshot(page, `files-left-out-${person}`);
  }
});

test('a logo that is no picture is refused at once', async () => {
  const page = await openApp(await startOffice(), 'admin', { path: '/admin/council' });
  await chooseFiles(page, /^(Add a|Replace the) logo$/, { 'logo.heic': 'x' });
  await page.getByText(/Choose a JPEG or a PNG/).waitFor();
});

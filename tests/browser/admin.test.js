import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, DESK, openApp, press, see, startOffice } from '../support/browser.js';
import { listenForMail } from '../support/smtp.js';
import { picture } from '../support/uploads.js';

const everythingStored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('deactivating someone at the desk returns their app to sign-in, with its cache cleared', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const agent = await openApp(office, 'agent');
  await agent.waitForFunction(
    (name) => JSON.stringify(localStorage).includes(name),
    task.debtorName,
  );

  const desk = await openApp(office, 'admin', { path: '/admin/users', viewport: DESK });
  await desk.getByRole('button', { name: /Amina Démo/ }).click();
  await press(desk, 'Deactivate the account');
  await press(desk, 'Hand the tasks (1) over to, Nobody');
  await desk.getByRole('radio', { name: /Bruno Fictif/ }).click();
  await desk.getByRole('dialog').waitFor({ state: 'hidden' });
  await assertAccessible(desk);
  await press(desk, 'Hand over and deactivate');
  await see(desk, 'Amina Démo is deactivated.');

  await agent.getByText(/Access disabled\./).waitFor();
  assert.doesNotMatch(await everythingStored(agent), /Lefèvre|session-token/);
});

test('markup, quotes and line breaks in names stay text in pages, mail and its headers', async (t) => {
  const smtp = await listenForMail();
  t.after(smtp.close);
  const office = await startOffice({ env: { SMTP_URL: smtp.url } });
  const admin = office.as('admin');
  const markup = `<script>document.title='x'</script><b id="bold">O'Neil "{{name}}" $&</b>`;
  const name = `${markup}\r\nBcc: copy@test.example`;
  await admin.ok.patch('/council', { name });
  const role = await admin.ok.post('/roles', { name, permissions: [] });
  const email = 'markup@test.example';
  const user = await admin.ok.post('/users', {
    fullName: name,
    email,
    gender: 'male',
    roleId: role.id,
  });

  await office.context.jobs.catchUp();
  const [mail] = smtp.received;
  assert.deepEqual([mail.recipients, mail.bcc, mail.html], [[email], undefined, false]);
  assert.equal(mail.subject, `Your account at ${markup} Bcc: copy@test.example`);
  assert.ok(mail.text.startsWith(`Hello ${markup} Bcc:`));
  assert.match(mail.text, /not a government service/);

  const page = await openApp(office, 'admin');
  for (const path of ['/admin/users', '/admin/audit', `/admin/users/${user.id}/deactivate`]) {
    await page.goto(path);
    await page.getByText(markup).filter({ visible: true }).first().waitFor();
    assert.equal(await page.locator('#bold').count(), 0);
  }
  await press(page, 'Deactivate');
  await page.getByText(`${markup} Bcc: copy@test.example is deactivated.`).waitFor();
});

test('a logo is uploaded and shown under the content policy, and Enter saves the settings', async () => {
  const office = await startOffice();
  const page = await openApp(office, 'admin', { path: '/admin/council', viewport: DESK });
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Add a logo');
  const buffer = await picture().png().toBuffer();
  await (await choosing).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await see(page, 'Replace the logo');
  await page.waitForFunction(() => [...document.images].some((image) => image.naturalWidth === 60));
  await page.getByRole('textbox', { name: 'Support contact' }).fill('help@test.example');
  await page.keyboard.press('Enter');
  await see(page, 'Saved.');
});

test('the administration and profile screens are accessible', async () => {
  const office = await startOffice();
  const request = await office.as('agent').ok.post('/deletion-requests');
  const page = await openApp(office, 'admin');
  for (const [path, text] of [
    ['/admin', '1 waiting'],
    ['/admin/users', 'Claire Essai'],
    ['/admin/users/new', 'Gender'],
    ['/admin/roles/new', 'Export data'],
    ['/admin/council', 'Paris'],
    ['/admin/audit', 'Data deletion requested'],
    [`/admin/deletions/${request.id}`, 'What stays'],
    ['/profile', 'This device'],
  ]) {
    await page.goto(path);
    await see(page, text);
    await assertAccessible(page);
  }
});

test('on a small phone, Deactivate is never in view without the choice of a colleague', async () => {
  const office = await startOffice();
  for (let count = 0; count < 4; count += 1) await office.newTask();
  const viewport = { width: 360, height: 640 };
  const path = `/admin/users/${office.people.agent.id}`;
  const page = await openApp(office, 'admin', { path, viewport });
  await press(page, 'Deactivate the account');
  const choice = page.getByRole('button', { name: 'Hand the tasks (4) over to, Nobody' });
  const { y, height } = await choice.boundingBox();
  const button = await page.getByRole('button', { name: 'Deactivate', exact: true }).boundingBox();
  assert.ok(y > 0 && y + height <= button.y && button.y + button.height <= viewport.height);
});

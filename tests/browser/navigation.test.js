import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DESK, openApp, press, see, shown, startOffice } from '../support/browser.js';
import { chooseFiles } from '../support/file-chooser.js';

test("a task's address survives a reload, and the browser's Back returns to the list", async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent');
  await press(page, '1 Open');
  await page.waitForURL('/tasks?due=open&scope=mine');
  await page.getByRole('button', { name: `Service · ${task.caseReference}` }).click();
  await page.waitForURL(`/tasks/${task.id}`);
  await page.goBack();
  await page.getByRole('tab', { name: 'Tasks', selected: true }).waitFor();

  await page.goForward();
  await page.waitForURL(`/tasks/${task.id}`);
  await page.reload();
  await see(page, 'Hélène Lefèvre');
  assert.equal(page.url(), `${office.url}/tasks/${task.id}`);
  await press(page, 'Back');
  await page.waitForURL('/');
});

test("the browser's Back asks before it throws typed text away", async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'manager');
  await page.getByRole('button', { name: `Service · ${task.caseReference}` }).click();
  await page.waitForURL(`/tasks/${task.id}`);
  await press(page, 'Add note');
  const note = page.getByRole('dialog').getByRole('textbox');
  await note.fill('The caretaker has the key.');
  await page.goBack();
  await press(page, 'Keep editing');
  assert.equal(await note.inputValue(), 'The caretaker has the key.');
  await page.waitForURL(`/tasks/${task.id}`);
});

test('at a desk the tabs keep their filters, work by keyboard, and leave a search out of the address', async () => {
  const office = await startOffice();
  await office.newTask();
  const page = await openApp(office, 'manager', { path: '/tasks?type=service', viewport: DESK });
  await page.getByRole('searchbox').fill('lefevre absent');
  await see(page, 'No task matches');
  await page.getByRole('tab', { name: 'Records' }).press('Enter');
  await page.waitForURL('/records');
  await page.getByRole('tab', { name: 'Records', selected: true }).waitFor();
  await page.getByRole('tab', { name: 'Tasks' }).press('Space');
  await page.waitForURL('/tasks?type=service');
  await see(page, 'No task matches');
});

test('at a desk a page opened by a link marks its own tab, and one opened from a list marks that list', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const path = `/finance/cash/${task.assigneeId}`;
  const page = await openApp(office, 'manager', { path, viewport: DESK });
  const marks = (name) => page.getByRole('tab', { name, selected: true }).waitFor();
  await marks('Finance');
  await page.goto(`/cases/${task.caseId}`);
  await marks('Records');
  await page.goto('/profile');
  await marks('Home');

  await press(page, 'Records', 'tab');
  await press(page, 'Export');
  await page.waitForURL(/\/export/);
  await marks('Records');
});

test('a link opened before sign-in is still followed after a reload', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, null, { path: `/tasks/${task.id}` });
  await page.waitForURL('/sign-in');
  await page.reload();
  await page.getByLabel('Work e-mail').fill(office.people.agent.email);
  await press(page, 'Send me a code');
  await see(page, 'Check your e-mail');
  await page.getByLabel('Sign-in code').fill(/\b\d{6}\b/.exec(office.mails[0].text)[0]);
  await page.waitForURL(`/tasks/${task.id}`);
  await see(page, 'Hélène Lefèvre');
});

test('sixty cases are shared out after a reload, and every one of their tasks is reassigned', async () => {
  const office = await startOffice();
  await Promise.all(Array.from({ length: 60 }, () => office.newCase()));
  const page = await openApp(office, 'manager', { path: '/records', viewport: DESK });
  await press(page, 'Select');
  await press(page, 'Select every match');
  await see(page, '60 selected');
  await press(page, 'Create tasks');
  await see(page, '60 new tasks');
  await page.waitForURL('/tasks/new?caseIds=kept');
  await page.reload();
  await page.getByRole('checkbox', { name: /Amina Démo/ }).click();
  await press(page, 'Create 60 tasks');

  await press(page, 'Select tasks');
  await press(page, 'Select every match');
  await see(page, '60 selected');
  await press(page, 'Reassign');
  await page.getByRole('radio', { name: /Bruno Fictif/ }).click();
  await press(page, 'Reassign');
  await see(page, '60 tasks reassigned to Bruno Fictif.');
  assert.equal((await office.as('agent2').ok.get('/tasks?limit=200')).items.length, 60);
});

test('a message never covers the main action of a tab', async () => {
  const page = await openApp(await startOffice(), 'secretary', { path: '/records' });
  await press(page, 'New case');
  await page.getByLabel('Reference', { exact: true }).fill('A-100');
  await press(page, 'Back');
  const message = shown(page, 'Not saved yet. Your draft is kept on this device.');
  await page.getByRole('button', { name: 'New case' }).click({ trial: true, timeout: 3000 });
  const { y, height } = await message.boundingBox();
  const button = await page.getByRole('button', { name: 'New case' }).boundingBox();
  assert.ok(y + height < button.y);
});

test('the end of an import leads straight to its first address, and from there to Records', async () => {
  const page = await openApp(await startOffice(), 'secretary', { path: '/import' });
  await chooseFiles(page, 'Choose a file', {
    'one.csv':
      'reference,court,creditor,debtor,address,amount due\nA-100,Nancy,Bank,Zoé,1 rue Neuve,10',
  });
  await press(page, 'Import 1 case');
  await press(page, 'Verify addresses');
  await see(page, 'The last one');
  await press(page, 'Skip');
  await press(page, 'Back to Records');
  await page.waitForURL('/records?addressToVerify=true');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp, press, see, startOffice } from '../support/browser.js';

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

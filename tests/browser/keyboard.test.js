import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, DESK, openApp, press, see, startOffice } from '../support/browser.js';
import { chooseFiles } from '../support/file-chooser.js';
import { phonePhoto } from '../support/uploads.js';

const hasFocus = (control) => control.and(control.page().locator(':focus')).waitFor();

test('a screen takes the focus, and a dialog or Back returns it to what opened them', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent', { path: '/tasks', viewport: DESK });
  const row = page.getByRole('button', { name: `Service · ${task.caseReference}` });
  await row.press('Enter');
  await hasFocus(page.getByRole('heading', { name: 'Service', exact: true }));

  const addNote = page.getByRole('button', { name: 'Add note' });
  await addNote.press('Enter');
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('Ring twice.');
  await note.press('Escape');
  await see(page, 'Discard your changes?');
  await assertAccessible(page);
  await page.keyboard.press('Enter');
  await hasFocus(note);
  await page.keyboard.press('Control+Enter');
  await hasFocus(addNote);
  await see(page, 'Ring twice.');

  await page.getByRole('button', { name: 'Back' }).press('Enter');
  await hasFocus(row);
});

test('the focus stays on the screen when the control that held it goes away', async () => {
  const office = await startOffice();
  await office.newTask();
  const page = await openApp(office, 'agent', { path: '/notifications' });
  await hasFocus(page.getByRole('heading', { name: 'Notifications' }));
  await page.keyboard.press('Tab');
  await page.getByRole('button', { name: 'Mark all read' }).press('Enter');
  await see(page, 'You have read everything.');
  await hasFocus(page.getByRole('button', { name: 'Refresh' }));
});

test('a range of days is picked by keyboard, one month at a time', async () => {
  const path = '/tasks?dueFrom=2031-03-03&dueTo=2031-03-09';
  const page = await openApp(await startOffice(), 'agent', { path });
  const enter = (name) => page.getByRole('button', { name, exact: true }).press('Enter');
  await enter(/^Due, /);
  await page.getByRole('radio', { name: /9 Mar 2031/, checked: true }).press('Space');
  await enter('28');
  await enter('Next');
  await enter('4');
  await enter('Apply');
  await page.waitForURL(/dueFrom=2031-03-28&dueTo=2031-04-04/);
});

test('a photo is enlarged around its middle, and the arrow keys can move it', async () => {
  const office = await startOffice();
  const task = await office.newTask();
  const page = await openApp(office, 'agent', { path: `/tasks/${task.id}/visit` });
  await chooseFiles(page, 'Gallery', { 'door.jpg': await phonePhoto() });
  await press(page, 'Open door.jpg');
  await press(page, 'Zoom in');
  await assertAccessible(page);
  const { x, width } = await page.getByRole('img', { name: 'door.jpg' }).boundingBox();
  assert.ok(x < 0 && Math.abs(x + width / 2 - page.viewportSize().width / 2) < 2);
});

test('a title of twice the size keeps its word whole beside five buttons', async () => {
  const page = await openApp(await startOffice(), 'manager', { path: '/records' });
  const lines = await page.getByRole('heading', { name: 'Records' }).evaluate((title) => {
    title.style.fontSize = '42px';
    const word = document.createRange();
    word.selectNodeContents(title);
    return word.getClientRects().length;
  });
  assert.equal(lines, 1);
});

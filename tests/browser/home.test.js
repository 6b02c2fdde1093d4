import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../domain/time.js';
import {
  appIsKept,
  assertAccessible,
  DESK,
  openApp,
  PHONE,
  press,
  see,
  shown,
  startOffice,
} from '../support/browser.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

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

test('who is late is on a manager’s Home, and one click lists that agent’s late tasks', async () => {
  const office = await startOffice();
  const dueAt = new Date(Date.now() - HOUR).toISOString();
  office.clock.advance(-2 * HOUR);
  const late = [];
  for (const assignee of ['agent2', 'agent2', 'agent']) {
    late.push(await office.newTask({ assignee, dueAt }));
  }
  office.clock.advance(2 * HOUR);
  await office.newTask({ assignee: 'agent2' });
  const [first, second] = ['agent2', 'agent'].map((name) => office.people[name].fullName);

  for (const viewport of [PHONE, DESK]) {
    const page = await openApp(office, 'manager', { viewport });
    await page.evaluate(() => {
      window.clicks = 0;
      document.addEventListener('click', () => (window.clicks += 1), true);
    });
    const overdue = page.getByRole('button', { name: /, [1-9] Overdue$/ });
    await overdue.nth(1).waitFor();
    assert.deepEqual(await overdue.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel)), [
      `${first}, 2 Overdue`,
      `${second}, 1 Overdue`,
    ]);
    const { y, height } = await overdue.nth(1).boundingBox();
    assert.ok(y + height < viewport.height - 100, 'It is read without scrolling.');

    await press(page, `${first}, 2 Overdue`);
    const rows = page.getByTestId('task-row');
    await rows.nth(1).waitFor();
    const listed = await rows.allInnerTexts();
    assert.equal(listed.length, 2);
    for (const { caseReference } of late.slice(0, 2))
      assert.ok(listed.join().includes(caseReference));
    assert.equal(await page.evaluate(() => window.clicks), 1);
  }
});

test('Home makes two requests, whoever opens it', async () => {
  const office = await startOffice();
  await office.newTask();
  for (const name of ['manager', 'secretary', 'accountant', 'admin', 'agent']) {
    const page = await openApp(office, name);
    // The offline copy's refresh comes last.
    const paths = await page.waitForFunction(() => {
      const all = performance.getEntriesByType('resource').map((it) => new URL(it.name).pathname);
      return all.includes('/api/offline/cases') && all;
    });
    const asked = (await paths.jsonValue()).filter((path) =>
      /^\/api\/(?!me$|offline\/)/.test(path),
    );
    assert.equal(asked.length, 2, `${name}: ${asked}`);
    await assertAccessible(page);
  }
});

test('a notification about an import opens its cases, whatever was searched for before', async () => {
  const office = await startOffice();
  await office.newCase();
  const page = await openApp(office, 'manager', { path: '/records', viewport: DESK });
  await page.getByRole('searchbox').fill('nobody of that name');
  await see(page, 'No case matches');

  const secretary = office.as('secretary').ok;
  const preview = await secretary.post('/imports', fileForm(toCsv([HEADINGS, ...caseRows(3)])));
  await secretary.post(`/imports/${preview.id}/commit`);
  await press(page, 'Notifications, 2 unread');
  await press(page, /3 new cases/);
  await see(page, 'From a notification');
  await page.getByTestId('case-row').nth(2).waitFor();
  assert.equal(await page.getByTestId('case-row').count(), 3);
  assert.equal(await page.getByRole('searchbox').inputValue(), '');
});

test('Home’s lists have no rule above their first row or below their last', async () => {
  const office = await startOffice();
  await office.newTask();
  const page = await openApp(office, 'agent');
  for (const name of [/^Service · /, /^Task assigned to you/]) {
    const row = page.getByRole('button', { name });
    assert.equal(await row.evaluate(({ parentElement }) => parentElement.childElementCount), 1);
  }
});

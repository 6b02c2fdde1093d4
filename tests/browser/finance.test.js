import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { dateAt } from '../../domain/time.js';
import { assertAccessible, DESK, openApp, press, see, startOffice } from '../support/browser.js';
import { cents, lineBody, readCsv, sumOf } from '../support/finance.js';

async function officeWithLines() {
  const office = await startOffice();
  const record = await office.newCase({ reference: 'PAY-1', amountDue: '1000.00' });
  const date = dateAt(Date.now(), 'Europe/Paris');
  for (const line of [
    { amount: '1120.50', agentId: office.as('agent').id },
    { amount: '79.60' },
    { kind: 'cost', amount: '15.05' },
    { kind: 'collection', amount: '300.00' },
    { kind: 'cost', amount: '7.00', date: '2020-01-01' },
  ]) {
    await office.as('accountant').ok.post('/finance/lines', lineBody(record, { date, ...line }));
  }
  return { office, record };
}

const figureOf = async (page, label) =>
  (await page.getByTestId(`figure-${label}`).innerText()).replace(/\D/g, '');

async function downloadAfter(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await download.path());
}

test('Acceptance check 7: without data.export, Finance shows the totals and no Export button', async () => {
  const { office } = await officeWithLines();
  await office.addPerson('auditor', ['finance.view', 'case.view_all']);
  const page = await openApp(office, 'auditor');
  await press(page, 'Finance', 'tab');

  await see(page, '€1,200.10');
  await see(page, '€1,922.15');
  assert.equal(await page.getByRole('button', { name: /Export/ }).count(), 0);
  await assertAccessible(page);
});

test('Acceptance check 8: an accountant exports a month, and the file has the same totals', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: '/finance', viewport: DESK });
  await page.getByRole('button', { name: /^Period,/ }).click();
  await page.getByRole('radio', { name: /This month/ }).click();
  const shown = {};
  for (const label of ['Billed', 'Costs', 'Collected']) shown[label] = await figureOf(page, label);
  assert.deepEqual(shown, { Billed: '120010', Costs: '1505', Collected: '30000' });

  await press(page, 'Export');
  const rows = readCsv(await downloadAfter(page, 'Export CSV'));

  assert.equal(rows.length, 4);
  for (const label in shown) assert.equal(sumOf(rows, label), cents(shown[label]));
  await assertAccessible(page);
});

test('a chart is one Tab stop, and the arrow keys reach its other bars', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: '/finance', viewport: DESK });
  const focusAfter = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
    return page.locator(':focus').getAttribute('aria-label');
  };
  await page.getByRole('button', { name: 'Table' }).first().focus();

  assert.match(await focusAfter('Tab'), /Billed €1,200\.10$/);
  assert.match(await focusAfter('ArrowLeft'), /Billed €0\.00$/);
  assert.match(await focusAfter('Tab', 'Tab'), /Billed €1,120\.50$/);
  assert.match(await focusAfter('ArrowDown'), /Billed €79\.60$/);
});

test('the amounts of a table stand in straight columns', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: '/finance', viewport: DESK });
  await press(page, 'Table');
  const rightEdge = async (amount) => {
    const { x, width } = await page.getByText(amount, { exact: true }).boundingBox();
    return Math.round(x + width);
  };
  await page.getByRole('button', { name: 'Chart' }).waitFor();
  assert.equal(await rightEdge('€1,120.50'), await rightEdge('€79.60'));
});

test('the reason for a reversal is kept when the phone is turned', async () => {
  const { office, record } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: `/cases/${record.id}` });
  await press(page, /^Reverse/);
  const reason = page.getByRole('textbox', { name: 'Reason' });
  await reason.fill('Entered twice.');

  await page.setViewportSize({ width: 844, height: 390 });

  // The ledger's column is redrawn together with the notice, which moves beside the button.
  await page.waitForFunction(
    (notice) => getComputedStyle(notice).textAlign !== 'center',
    await page
      .getByText(/^Private product/)
      .last()
      .elementHandle(),
  );
  assert.equal(await reason.inputValue(), 'Entered twice.');
});

test('a French reader gets semicolons and decimal commas, and can switch', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: '/export', language: 'fr' });
  assert.match(String(await downloadAfter(page, 'Exporter en CSV')), /;1120,50;/);

  await page.getByRole('radio', { name: /en anglais/ }).click();
  assert.match(String(await downloadAfter(page, 'Exporter en CSV')), /,1120\.50,/);

  await page.context().setOffline(true);
  await see(page, 'Connexion requise.');
  await page
    .getByRole('button', { name: /^Télécharger/, disabled: true })
    .first()
    .waitFor();
});

test('the charts library is fetched only for Finance, where a bar opens its lines', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant');
  const isFetched = () =>
    page.evaluate(() => performance.getEntries().some(({ name }) => name.includes('/Bars-')));
  assert.equal(await isFetched(), false);

  await Promise.all([page.waitForResponse(/\/Bars-/), press(page, 'Finance', 'tab')]);
  await page.getByTestId('chart-by-month').getByRole('button').last().click();

  await see(page, '€79.60');
  await page.getByTestId('finance-line').nth(1).waitFor();
  assert.equal(await page.getByTestId('finance-line').count(), 2);
  await assertAccessible(page);
});

test('on a small phone, amounts stay in their rows and agents are named in full', async () => {
  const office = await startOffice();
  const fullName = 'Jean-Baptiste de La Rochefoucauld-Montmorency d’Aubigné';
  const agentId = office.people.agent.id;
  await office.as('admin').ok.patch(`/users/${agentId}`, { fullName });
  const record = await office.newCase({ reference: '2027/EXEC/00123/BIS/TRIBUNAL' });
  const line = { amount: '1234567.89', agentId, date: dateAt(Date.now(), 'Europe/Paris') };
  await office.as('accountant').ok.post('/finance/lines', lineBody(record, line));
  const viewport = { width: 320, height: 640 };
  const page = await openApp(office, 'accountant', { path: '/finance', viewport });

  const name = page.getByText(fullName);
  assert.ok(await name.evaluate((text) => text.scrollWidth <= text.clientWidth));
  await name.click();
  const { x, width } = await page
    .getByTestId('finance-line')
    .getByText('€1,234,567.89')
    .boundingBox();
  assert.ok(x + width <= viewport.width);
});

test('a double click on Save makes one line', async () => {
  const { office, record } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: `/cases/${record.id}` });
  await press(page, 'Add a line');
  await page.getByRole('textbox', { name: 'Amount' }).fill('77,85');
  await assertAccessible(page);
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await see(page, '€2,000.00');
  const { items } = await office.as('accountant').ok.get(`/finance/lines?caseId=${record.id}`);
  assert.equal(items.filter(({ amount }) => amount === '77.85').length, 1);
});

const SMALL = { width: 360, height: 740 };

test('in dirhams on a small phone, each amount of a table stands by its own heading', async () => {
  const { office, record } = await officeWithLines();
  await office.as('admin').ok.patch('/council', { currency: 'MAD' });
  const date = dateAt(Date.now(), 'Europe/Paris');
  const line = lineBody(record, { kind: 'collection', amount: '123456.00', date });
  await office.as('accountant').ok.post('/finance/lines', line);
  const page = await openApp(office, 'accountant', { path: '/finance', viewport: SMALL });
  await press(page, 'Table');

  const row = page.getByRole('button', { name: /^No agent, Billed .* Costs/ });
  const top = async (text) => Math.round((await row.getByText(text).boundingBox()).y);
  assert.equal(await top('Collected'), await top(/123,756\.00/));
  assert.equal(await top('Costs'), await top(/15\.05/));
  await assertAccessible(page);
});

test('an agent whose total is negative has no bar, and the others start at the margin', async () => {
  const { office, record } = await officeWithLines();
  const { ok } = office.as('accountant');
  const old = { amount: '9000.00', date: '2020-01-01', agentId: office.as('agent2').id };
  const { id } = await ok.post('/finance/lines', lineBody(record, old));
  await ok.post(`/finance/lines/${id}/reversal`, { reason: 'Typed twice' });
  const page = await openApp(office, 'accountant', { path: '/finance', viewport: SMALL });
  await see(page, '-€9,000.00');

  const drawn = await page.waitForFunction(() => {
    const bars = [...document.querySelectorAll('[data-testid="chart-by-agent"] div')]
      .filter((part) => getComputedStyle(part).backgroundColor === 'rgb(27, 58, 111)')
      .map((bar) => bar.getBoundingClientRect())
      .filter(({ width }) => width > 1);
    return bars.length > 0 && bars.map(({ x }) => Math.round(x));
  });
  const { x } = await page.getByText('No agent').boundingBox();
  assert.deepEqual(await drawn.jsonValue(), [x, x]);
});

test('a reload keeps the period of Finance, and the choices of Export', async () => {
  const { office } = await officeWithLines();
  const page = await openApp(office, 'accountant', { path: '/finance' });
  await press(page, /^Period,/);
  await press(page, /Last year/, 'radio');
  await page.waitForURL(/from=/);
  const year = Number(dateAt(Date.now(), 'Europe/Paris').slice(0, 4)) - 1;
  const lastYear = `1 Jan ${year} – 31 Dec ${year}`;
  await page.reload();
  await see(page, lastYear);

  await press(page, 'Export');
  await press(page, /in French/, 'radio');
  await page.waitForURL(/dialect=/);
  await page.reload();
  await see(page, lastYear);
  await page.getByRole('radio', { name: /in French/, checked: true }).waitFor();
});

test('the calendar shows a month’s sixth week whole, and its years open at the one shown', async () => {
  const path = '/finance?from=2026-08-03&to=2026-08-04';
  const page = await openApp(await startOffice(), 'accountant', { path, viewport: SMALL });
  await press(page, /^Period,/);
  await press(page, 'Other dates…', 'radio');
  const isWhole = (control) =>
    control.evaluate(
      (element) =>
        new Promise((resolve) => {
          const observer = new IntersectionObserver(([seen]) =>
            resolve(seen.intersectionRatio > 0.99),
          );
          observer.observe(element);
        }),
    );

  assert.ok(await isWhole(page.getByTestId('react-native-paper-dates-day-2026-7-31')));
  assert.ok(await isWhole(page.getByTestId('react-native-paper-dates-day-2026-7-30')));
  await press(page, 'August 2026');
  assert.ok(await isWhole(page.getByRole('button', { name: '2026', exact: true })));
});

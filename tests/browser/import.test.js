import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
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
import { caseRows, HEADINGS, toCsv, toXlsx } from '../support/uploads.js';

test('faulty rows and unknown columns can be read and mended on a phone, in the dark, in French', async () => {
  const office = await startOffice();
  const page = await openApp(office, 'secretary', {
    path: '/import',
    language: 'fr',
    colorScheme: 'dark',
  });
  await assertAccessible(page);
  await screenshot(page, 'import-start');
  const rows = caseRows(4).map((row, index) => (index === 1 ? row.with(5, '1,250') : row));
  await chooseFiles(page, 'Choisir un fichier', {
    'lot.csv': iconv.encode(toCsv([HEADINGS.with(3, 'Partie'), ...rows]), 'windows-1252'),
  });
  await see(page, 'Reste à choisir : Débiteur.');
  await assertAccessible(page);
  await screenshot(page, 'import-columns');

  await page.getByRole('button', { name: /^Partie/ }).click();
  await press(page, 'Débiteur', 'radio');
  await see(page, '3 dossiers prêts à importer');
  assert.match(await page.locator(':focus').innerText(), /^Partie/);
  await press(page, 'Masquer');
  assert.match(
    await page.getByTestId('import-row').first().innerText(),
    /Ligne 3[^]*deux décimales/,
  );
  await assertAccessible(page);
  await screenshot(page, 'import-faults');
  await press(page, 'Importer 3 dossiers');
  await see(page, '3 dossiers importés');
  await screenshot(page, 'import-done');
});

test('at a desk, a landlord’s sheet takes its court and creditor from the keyboard', async () => {
  const office = await startOffice();
  await office.newCase({ reference: 'L-003', debtorName: 'Noël Témoin' });
  const page = await openApp(office, 'secretary', { path: '/import', viewport: DESK });
  const lines = [
    'N° dossier;Nom;Prénom;N°;Rue;Digicode;CP;Ville;Téléphone;Solde;Remarque',
    'L-001;Lefèvre;Zoé;14 bis;rue des Essais;47A12;6000;Nice;639980001;100;Chien',
    'L-002;Exemple;Inès;2;;;6000;Nice;;80;',
    'L-003;Témoin;Noël;9;allée des Frênes;;6000;Nice;;60;',
  ];
  await chooseFiles(page, 'Choose a file', {
    'loyers.csv': iconv.encode(lines.join('\r'), 'macintosh'),
  });
  await see(page, 'Are these spelled right?');
  await press(page, 'Try another encoding');
  await press(page, 'Mac Roman', 'radio');
  await see(page, 'Not in the file: Court, Creditor');
  await screenshot(page, 'import-every-row');

  await chooseFiles(page, 'Another file', { 'loyers.csv': lines.join('\n') });
  await page.locator('input[aria-label=Court]:focus').waitFor();
  await page.keyboard.type('Tribunal de Nice');
  await page.keyboard.press('Tab');
  await page.keyboard.type('Habitat Exemple');
  await page.getByTestId('import-row').filter({ hasText: 'Habitat Exemple' }).first().waitFor();
  await see(page, /1 row was already imported/);
  await assertAccessible(page);
  await screenshot(page, 'import-landlord');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download the rows left out'),
  ]);
  assert.equal(download.suggestedFilename(), 'rows-left-out.xlsx');
  await press(page, 'Import 1 case');
  await see(page, '1 case imported');
});

test('a secretary imports 60 rows and a manager hands them to three agents in under 25 clicks', async (t) => {
  const office = await startOffice();
  await office.newTask({ assignee: 'manager' });
  let clicks = 0;
  /** Counts every press that reaches the page, from Home on. */
  async function openCounted(name) {
    const page = await openApp(office, name, { viewport: DESK });
    await page.exposeFunction('countClick', () => (clicks += 1));
    await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countClick(), true));
    return page;
  }

  const secretary = await openCounted('secretary');
  await press(secretary, 'Records', 'tab');
  await press(secretary, 'Import');
  await chooseFiles(secretary, 'Choose a file', {
    'intake.xlsx': await toXlsx([HEADINGS, ...caseRows(60)]),
  });
  await see(secretary, '60 cases are ready to import');
  await assertAccessible(secretary);
  await screenshot(secretary, 'import-preview-desk');
  await press(secretary, 'Import 60 cases');
  await see(secretary, '60 cases imported');

  const agents = ['agent', 'agent2', 'both'];
  const manager = await openCounted('manager');
  await press(manager, 'Records', 'tab');
  await press(manager, 'No task yet');
  await press(manager, 'Select');
  await press(manager, 'Select every match');
  await press(manager, 'Create tasks');
  for (const agent of agents) {
    await manager.getByRole('checkbox', { name: office.people[agent].fullName }).click();
  }
  await press(manager, 'Create 60 tasks');
  await see(manager, '60 tasks created.');

  const references = [];
  for (const agent of agents) {
    const { items } = await office.as(agent).ok.get('/tasks');
    assert.equal(items.length, 20);
    references.push(...items.map((task) => task.caseReference));
  }
  assert.deepEqual(
    references.sort(),
    caseRows(60).map(([reference]) => reference),
  );
  const inFileDialog = 2;
  t.diagnostic(`${clicks + inFileDialog} clicks`);
  assert.ok(clicks > 0 && clicks + inFileDialog < 25, `${clicks} clicks`);
});

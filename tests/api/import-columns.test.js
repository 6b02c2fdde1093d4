import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { open, valuesOf } from '../support/imports.js';
import { caseRows, HEADINGS, toCsv, toXlsx } from '../support/uploads.js';

const defaults = { court: 'TJ', creditorName: 'Bailleur' };
const lines = (...rows) => rows.join('\n');
const addressesIn = async (file, options) =>
  valuesOf(await open(file, { defaults, ...options })).map((row) =>
    Array.isArray(row) ? row[4] : row,
  );
const undecidedIn = async (...rows) => (await open(lines(...rows))).undecided;

test('a landlord’s sheet needs only a court and a creditor', async () => {
  const file = lines(
    'Réf.;Nom;Prénom;N°;Rue;Bât.;Étage;Code postal;Ville;Tél;Solde',
    '="0042";Essai;Inès;3 ter;rue Haute;C;;1000;Bourg;639980002;75',
  );
  const asked = await open(file);
  assert.deepEqual([asked.missingFields, asked.undecided], [['court', 'creditorName'], []]);
  const shown = await open(file, { defaults });
  assert.deepEqual(valuesOf(shown), [
    ['0042', 'TJ', 'Bailleur', 'Essai Inès', '3 ter rue Haute 01000 Bourg', '75.00'],
  ]);
  const { debtorPhone, accessNotes } = shown.rows[0].case;
  assert.deepEqual([debtorPhone, accessNotes], ['06 39 98 00 02', 'Bât.: C']);
});

test('an address is put in the order of an envelope', async () => {
  const file = lines(
    'Réf;Débiteur;Ville;CP;Rue;N° de rue;Solde',
    'A-1;Zoé;Nice;06000;rue Haute;8;5',
  );
  assert.deepEqual(await addressesIn(file), ['8 rue Haute 06000 Nice']);
});

test('a postcode gets its zero back only where postcodes have five digits', async () => {
  const headings = ['Réf', 'Débiteur', 'Adresse', 'CP', 'Ville', 'Pays', 'Solde'];
  const file = toXlsx([
    headings,
    ['A-1', 'Zoé', '8 rue Haute', { t: 'n', v: 6000, z: '#,##0' }, 'Nice', 'FRANCE', 5],
    ['A-2', 'Zoé', '8 rue Haute', 1000, 'Bruxelles', 'Belgique', 5],
  ]);
  assert.deepEqual(await addressesIn(file), [
    '8 rue Haute 06000 Nice',
    '8 rue Haute 1000 Bruxelles Belgique',
  ]);
  const belgian = toCsv([headings, ['A-2', 'Zoé', '8 rue Haute', 1000, 'Bruxelles', '', 5]]);
  assert.deepEqual(await addressesIn(belgian, { office: { country: 'BE' } }), [
    '8 rue Haute 1000 Bruxelles',
  ]);
});

test('the creditor’s address stays out of the debtor’s, on either side of it', async () => {
  const creditor = ['Créancier;Adresse du créancier;CP;Ville', 'Banque;5 rue Basse;75009;Paris'];
  const debtor = ['Débiteur;Adresse;CP;Ville', 'Zoé;8 rue Haute;54000;Nancy'];
  for (const [left, right] of [
    [creditor, debtor],
    [debtor, creditor],
  ]) {
    const file = lines(`Réf;${left[0]};${right[0]};Solde`, `A-1;${left[1]};${right[1]};5`);
    assert.deepEqual(await addressesIn(file), ['8 rue Haute 54000 Nancy']);
    assert.deepEqual((await open(file)).undecided, []);
  }
});

test('a column that may be someone else’s, or only a row’s number, is asked about', async () => {
  assert.deepEqual(
    await undecidedIn('Réf;Créancier;Ville;Tél;Débiteur;Adresse', 'A-1;B;Paris;01;Zoé;8 rue Haute'),
    [2, 3],
  );
  assert.deepEqual(
    await undecidedIn('Réf;Débiteur;Adresse;Ville;Ville', 'A-1;Zoé;8 rue Haute;Nice;Paris'),
    [3, 4],
  );
  assert.deepEqual(await undecidedIn('N°;Réf;Débiteur;Rue', '1;A-1;Zoé;rue Haute'), [0]);
  const numbered = lines('Réf;Débiteur;N°;Adresse;Solde', 'A-1;Zoé;1;8 rue Haute;5');
  assert.deepEqual(await addressesIn(numbered), ['8 rue Haute']);
});

test('of two addresses under the same heading, neither is guessed', async () => {
  const file = lines(
    'Réf;Créancier;Adresse;Débiteur;CP;Adresse;Solde',
    'A-1;B;5 rue Basse;Zoé;54000;8 rue Haute;5',
  );
  assert.deepEqual((await open(file, { defaults })).missingFields, ['address']);
});

test('a row with no street, no surname or another currency is left out, and reserves no reference', async () => {
  const file = lines(
    'Réf;Nom;Prénom;Adresse;CP;Ville;Solde',
    'A-1;Essai;Zoé;;54000;Nancy;5',
    'A-1;;Zoé;8 rue Haute;54000;Nancy;5',
    'A-1;Essai;Zoé;8 rue Haute;54000;Nancy;$1,250.50',
    'A-1;Essai;Zoé;8 rue Haute;54000;Nancy;5 DH',
    'A-1;Essai;Zoé;8 rue Haute;54000;Nancy;5 €',
    'A\u20111\u200b;Essai;Zoé;8 rue Haute;54000;Nancy;5',
  );
  assert.deepEqual(await addressesIn(file), [
    'street_missing',
    'surname_missing',
    'other_currency',
    'other_currency',
    '8 rue Haute 54000 Nancy',
    'duplicate_in_file',
  ]);
  const inMorocco = await addressesIn(file, { office: { currency: 'MAD' } });
  assert.equal(inMorocco[3], '8 rue Haute 54000 Nancy');
});

test('another currency in the heading is refused, and one in a cell’s format is told', async () => {
  assert.deepEqual(
    valuesOf(await open(toCsv([HEADINGS.with(5, 'Amount (USD)'), ...caseRows(1)]))),
    ['other_currency'],
  );
  const formatted = caseRows(1)[0].with(5, { t: 'n', v: 5, z: '"$"#,##0.00' });
  assert.equal((await open(toXlsx([HEADINGS, formatted]))).formattedIn, '$');
});

test('a column sent to the notes keeps its heading, and may hold a date', async () => {
  const file = toXlsx([
    [...HEADINGS, 'Né le', 'Accès'],
    [...caseRows(1)[0], { t: 'n', v: 29221, z: 'dd/mm/yyyy' }, 'Au fond\nde la cour'],
  ]);
  const columns = (await open(file)).columns.map(({ field }) => field ?? 'accessNotes');
  const [row] = (await open(file, { columns })).rows;
  assert.deepEqual(
    [row.case.accessNotes, row.errors],
    ['Né le: 01/01/1980\nAu fond\nde la cour', []],
  );
});

test('a French Windows file is never taken for a Central European one', async () => {
  const rows = caseRows(6).map((row, at) => [
    row[0],
    'TJ',
    'Caisse',
    ['Kowalski', 'Nowak'][at % 2],
    `${at}, rue Jean-Jaurès 57000 Metz`,
    '10.00',
  ]);
  const shown = await open(iconv.encode(toCsv([HEADINGS, ...rows]), 'windows-1252'));
  assert.deepEqual(
    [shown.encoding, shown.encodingGuessed, valuesOf(shown)],
    ['windows-1252', true, rows],
  );
});

test('another encoding can be chosen, unless the file is Unicode', async () => {
  for (const [encoding, name] of [
    ['macintosh', 'François Lefèvre'],
    ['windows-1256', 'سعاد المثال'],
  ]) {
    const csv = toCsv([HEADINGS, caseRows(1)[0].with(3, name)]);
    assert.deepEqual((await open(iconv.encode(csv, encoding), { encoding })).accentedValues, [
      name,
    ]);
    const unicode = await open(csv, { encoding });
    assert.deepEqual([unicode.encodingGuessed, valuesOf(unicode)[0][3]], [false, name]);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { utils } from '@e965/xlsx';
import { open, valuesOf } from '../support/imports.js';
import { caseRows, HEADINGS, toXlsx } from '../support/uploads.js';

const defaults = { court: 'TJ', creditorName: 'Bailleur' };
const preview = (lines, office) => open(lines.join('\n'), { defaults, office });

async function askedIn(...lines) {
  const { columns, undecided } = await preview(lines);
  return undecided.map((at) => columns[at].heading);
}

/** Each row's debtor, address and amount, or its errors, from a file that raises no question. */
async function readFrom(lines, office) {
  const shown = await preview(lines, office);
  assert.deepEqual([shown.undecided, shown.missingFields], [[], []], lines[0]);
  return valuesOf(shown).map((row) => (Array.isArray(row) ? row.slice(3).join(' | ') : row));
}

test('an address keeps all its pieces, under French, English or Arabic headings', async () => {
  for (const lines of [
    ['Réf;Nom;Ville;N° voie;B/T;Libellé voie;CP;Solde', 'A-1;Zoé;Nice;14;B;rue Haute;6000;5'],
    ['Ref;Name;Building number;Street;Town/City;Zip;Amount', 'A-1;Zoé;14 B;rue Haute;Nice;6000;5'],
    ['Réf;Nom;Adresse;Adresse e-mail;CP;Ville;Solde', 'A-1;Zoé;14 B rue Haute;z@x;6000;Nice;5'],
    ['Réf;Nom;Adresse 1;Adresse 4;CP;Ville;Solde', 'A-1;Zoé;;14 B rue Haute;6000;Nice;5'],
    [
      'المرجع;المدين;المدينة;الرمز البريدي;الرقم;الشارع;المبلغ',
      'A-1;Zoé;Nice;6000;14 B;rue Haute;٥',
    ],
  ]) {
    assert.deepEqual(await readFrom(lines), ['Zoé | 14 B rue Haute 06000 Nice | 5.00']);
  }
});

test('an unknown heading that looks like a piece of the address is asked about', async () => {
  assert.deepEqual(
    await askedIn(
      'Ref;Name;House;Street;Zip/Postal code;Ville de naissance;Amount',
      'A-1;Zoe;14;High St;LS1 1AA;Metz;5',
    ),
    ['House', 'Zip/Postal code'],
  );
});

test('house numbers are judged on every row, and are not written twice', async () => {
  const headings = 'Réf;Nom;N°;Rue;Solde';
  assert.deepEqual(await readFrom([headings, 'A-1;Zoé;;12 rue Haute;5', 'A-2;Zoé;3;rue Basse;5']), [
    'Zoé | 12 rue Haute | 5.00',
    'Zoé | 3 rue Basse | 5.00',
  ]);
  assert.deepEqual(await askedIn(headings, 'A-1;Zoé;1;Les Pins;5', 'A-2;Zoé;2;8 rue Haute;5'), [
    'N°',
  ]);
  const rows = ['A-1;Zoé;14;14 rue Haute;5', 'A-2;Zoé;14.0;rue Haute;5', 'A-3;Zoé;0;rue Haute;5'];
  assert.deepEqual(await readFrom(['Réf;Nom;N° de rue;Rue;Solde', ...rows]), [
    'Zoé | 14 rue Haute | 5.00',
    'Zoé | 14 rue Haute | 5.00',
    'Zoé | rue Haute | 5.00',
  ]);
});

test('another party’s address, first name or phone is never taken for the debtor’s', async () => {
  assert.deepEqual(
    await readFrom([
      'Réf;Nom (créancier);Adresse (créancier);CP (créancier);Nom (débiteur);Rue;Solde',
      'A-1;Banque;1 rue Basse;75009;Zoé;8 rue Haute;5',
    ]),
    ['Zoé | 8 rue Haute | 5.00'],
  );
  for (const [headings, asked] of [
    ['Réf;Bailleur;Adresse;Locataire;Rue;Solde', ['Adresse', 'Rue']],
    ['Réf;Créancier;Adresse;Débiteur;Domicile;Solde', ['Adresse', 'Domicile']],
    ['Réf;Locataire;Adresse;Garant;Prénom;Tél', ['Prénom', 'Tél']],
    ['Réf;Débiteur;Adresse;Solde;Créancier;Tél', ['Tél']],
    ['Réf;Débiteur;Nom;Adresse;Solde;Remarque', ['Nom']],
  ]) {
    assert.deepEqual(await askedIn(headings, 'A-1;b;c;d;e;f'), asked, headings);
  }
});

test('a second phone goes to the notes', async () => {
  const { rows } = await preview(['Réf;Nom;Rue;Tél;Portable;Solde', 'A-1;Zoé;Haute;;0639980001;5']);
  assert.equal(rows[0].case.accessNotes, 'Portable: 0639980001');
});

test('what is left to pay is preferred to the first amount', async () => {
  for (const amounts of ['Montant;Payé;Reste à payer', 'Amount;Paid;Outstanding']) {
    const lines = [`Réf;Nom;Adresse;${amounts}`, 'A-1;Zoé;8 rue Haute;500;200;300'];
    assert.deepEqual(await readFrom(lines), ['Zoé | 8 rue Haute | 300.00']);
  }
});

test('another currency or unit is refused, in a column of its own or in the heading', async () => {
  const good = 'Zoé | 8 rue Haute | 5.00';
  const rows = ['USD', 'JPY', 'EUR', '€', ''].map(
    (sign, at) => `A-${at};Zoé;8 rue Haute;5;${sign}`,
  );
  assert.deepEqual(await readFrom(['Réf;Nom;Adresse;Solde;Devise', ...rows]), [
    ...['other_currency', 'other_currency'],
    ...[good, good, good],
  ]);
  for (const unit of ['FCFA', 'k€', 'centimes', 'dirhams']) {
    const lines = [`Réf;Nom;Adresse;Montant (${unit})`, 'A-1;Zoé;8 rue Haute;5'];
    assert.deepEqual(await readFrom(lines), ['other_currency'], unit);
  }
  const inDirhams = ['Réf;Nom;Adresse;Solde', 'A-1;Zoé;8 rue Haute;٥ د.م.'];
  assert.deepEqual(await readFrom(inDirhams), ['other_currency']);
  assert.deepEqual(await readFrom(inDirhams, { currency: 'MAD' }), [good]);
});

test('a full line of totals is no case, and a stand-in is no street or name', async () => {
  assert.deepEqual(
    await readFrom([
      'Réf;Nom;Adresse;Complément;Solde',
      'Sous-total;Résidence Les Pins;2 locataires;;5',
      'TOTAL GÉNÉRAL;12 dossiers;Nice;;5',
      'A-1;Zoé;N/A;;5',
      'A-2;Zoé;54000 Nancy;;5',
      'A-3;Zoé;;Bât B;5',
      'A-4;NULL;8 rue Haute;;5',
      'TOTAL-5;Total Exemple;;Les Pins;5',
    ]),
    [
      ...['not_a_case', 'not_a_case'],
      ...['street_missing', 'street_missing', 'street_missing', 'surname_missing'],
      'Total Exemple | Les Pins | 5.00',
    ],
  );
});

test('a workbook’s summary sheet is passed over for its cases', async () => {
  const summary = [
    ['Client', 'Montant'],
    ['Banque', 5],
  ];
  const file = toXlsx(summary, (_, workbook) =>
    utils.book_append_sheet(workbook, utils.aoa_to_sheet([HEADINGS, ...caseRows(1)]), 'Détail'),
  );
  assert.deepEqual(valuesOf(await open(file)), caseRows(1));
});

test('a UTF-8 file with a single accent is not taken for a Windows one', async () => {
  const lines = [
    HEADINGS.join(';'),
    'A-1;Tribunal de commerce de Paris;Banque de la Seine;Zoé Martin;place de la Nation Paris;5',
  ];
  assert.deepEqual(await readFrom(lines), ['Zoé Martin | place de la Nation Paris | 5.00']);
});

test('a row drawn in dollars among euros is left out', async () => {
  const formats = ['#,##0.00 "€"', '"$"#,##0.00', '0.00'];
  const rows = caseRows(3).map((row, at) => row.with(5, { t: 'n', v: 5, z: formats[at] }));
  const shown = await open(toXlsx([HEADINGS, ...rows]));
  assert.deepEqual(
    [shown.formattedIn, shown.rows.map(({ errors }) => errors[0]?.code)],
    [null, [undefined, 'other_currency', undefined]],
  );
});

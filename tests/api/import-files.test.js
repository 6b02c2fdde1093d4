import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { LIMITS } from '../../domain/limits.js';
import { open, valuesOf } from '../support/imports.js';
import { caseRows, HEADINGS, PDF_BYTES, toCsv, toWorkbook, toXlsx } from '../support/uploads.js';

const CASES = [
  [
    '00123',
    'Tribunal de Nancy',
    'Dupré & Fils, SARL',
    'Zoé Lefèvre',
    '8, allée des Frênes, Nancy',
    '1250.50',
  ],
  [
    'B/14',
    'Tribunal de Briey',
    'Société "Le Cœur"',
    'Noël d’Aubigné',
    '2, rue Gérard, Briey',
    '80.00',
  ],
];
const FRENCH = ['Référence', 'Juridiction', 'Créancier', 'Débiteur', 'Adresse', 'Montant dû'];
const quoted = (separator) => (cell) =>
  cell.includes(separator) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
const saved = (rows, separator = ';', end = '\r\n') =>
  rows.map((cells) => cells.map(quoted(separator[0])).join(separator) + end).join('');
const withAmounts = (...amounts) => CASES.map((row, index) => row.with(5, amounts[index]));
const french = saved([FRENCH, ...withAmounts('1\u00a0250,50 €', '80,00 €')]);

const ORDINARY_FILES = {
  commas: saved([HEADINGS, ...withAmounts('1,250.50', '80')], ',', '\n'),
  'a space after each comma': saved([HEADINGS, ...CASES], ', '),
  'French Excel in Windows-1252': iconv.encode(french, 'windows-1252'),
  'UTF-8 with a BOM': `\ufeff${french}`,
  'Excel’s Unicode text': iconv.encode(saved([FRENCH, ...CASES], '\t'), 'utf16le', {
    addBOM: true,
  }),
  'old Mac line ends': saved([HEADINGS, ...CASES], ';', '\r'),
  'accents stored apart': french.normalize('NFD'),
  'a title with commas, and empty rows': `Dossiers, janvier, lot 2\nÉdité le 4, à Nancy, par ZL\n\n${french};;;;;\n  \n`,
  'a title that starts like a bitmap': `BMCE, lot 2\r\n${french}`,
  'a sep= line': `sep=;\r\n${french}`,
  'other headings in capitals': saved([
    [
      'N° DOSSIER',
      'TRIBUNAL',
      'NOM DU CRÉANCIER',
      'NOM DU DÉBITEUR',
      'ADRESSE DU DÉBITEUR',
      'MONTANT (€)',
    ],
    ...CASES,
  ]),
  'extra columns, in another order': saved(
    [HEADINGS, ...CASES].map((row, at) => [at ? '7' : 'Client', ...row].reverse()),
  ),
};

for (const [kind, content] of Object.entries(ORDINARY_FILES)) {
  test(`a file with ${kind} gives the same cases`, async () => {
    assert.deepEqual(valuesOf(await open(content)), CASES);
  });
}

test('an accent that first appears on the last of many rows is read', async () => {
  const plain = caseRows(4000).map((row) => row.with(3, 'Jean Essai'));
  const file = toCsv([HEADINGS, ...plain, CASES[0]]);
  for (const encoding of ['utf8', 'windows-1252']) {
    assert.deepEqual(valuesOf(await open(iconv.encode(file, encoding))).at(-1), CASES[0]);
  }
});

test('Arabic names survive Windows-1256', async () => {
  const row = [
    'A-100',
    'المحكمة الابتدائية بالرباط',
    'البنك المثالي للتجارة',
    'أحمد بن علي',
    'شارع محمد الخامس الرباط',
    '5.00',
  ];
  const file = iconv.encode(toCsv([HEADINGS, row, row.with(0, 'A-101')]), 'windows-1256');
  assert.deepEqual(valuesOf(await open(file))[0], row);
});

test('first names, postcodes and towns in their own columns are joined', async () => {
  const headings = [
    'Réf.',
    'Tribunal',
    'Créancier',
    'Prénom',
    'Débiteur',
    'Adresse',
    'CP',
    'Ville',
    'Solde',
  ];
  const row = ['A-1', 'TJ', 'Banque', 'Zoé', 'Lefèvre', '8 rue Haute', '01000', 'Bourg', '5'];
  assert.deepEqual(valuesOf(await open(toCsv([headings, row]))), [
    ['A-1', 'TJ', 'Banque', 'Zoé Lefèvre', '8 rue Haute 01000 Bourg', '5.00'],
  ]);
});

test('of two columns that could be the amount, neither is guessed', async () => {
  const rows = [
    [...HEADINGS.with(5, 'Montant'), 'Solde'],
    [...caseRows(1)[0], '3'],
  ];
  assert.deepEqual((await open(toCsv(rows))).missingFields, ['amountDue']);
});

test('without headings, the first row is not lost', async () => {
  const { headerLine, rows, columns } = await open(toCsv(caseRows(2)));
  assert.deepEqual([headerLine, rows.length, columns[0].sample], [null, 2, 'IN-00001']);
});

test('lines are numbered as the spreadsheet shows them', async () => {
  const [first, second] = caseRows(2);
  const file = `Title\n\n${toCsv([HEADINGS, first.with(4, '"1 rue Haute\nNancy"'), ['', ''], second])}`;
  assert.deepEqual(
    (await open(file)).rows.map(({ line }) => line),
    [4, 6],
  );
});

test('rows of bare separators or of quoted blanks are empty lines', async () => {
  const count = 2 * LIMITS.importRows;
  for (const filler of ['; ;\r\n', '"";" "\r\n']) {
    const file = toCsv([HEADINGS]) + filler.repeat(count) + toCsv(caseRows(1));
    assert.equal((await open(file)).rows[0].line, count + 2);
  }
});

test('a line of bare separators inside a cell is part of that cell', async () => {
  const lines = [HEADINGS.join(';'), 'A-1;TJ;"Société ""Le Cœur""\n;\nSARL";Zoé;8 rue Haute;5'];
  const { rows } = await open(lines.join('\n'));
  assert.equal(rows[0].case.creditorName, 'Société "Le Cœur" ; SARL');
});

test('what would be misread is refused with its cause', async () => {
  const lines = [
    HEADINGS.join(),
    'A-1,TJ,Banque,Zoé,8 rue Haute,1250,50',
    '"1,23457E+11",TJ,Banque,Zoé,8 rue Haute,5',
    'A-3,TJ,#N/A,Zoé,8 rue Haute,5',
    'A-4,TJ,Banque,Zo\ufffd,8 rue Haute,5',
    'Total,,,,,15',
  ];
  assert.deepEqual(valuesOf(await open(lines.join('\n'))), [
    'extra_cells',
    'cell_rounded',
    'cell_error',
    'unreadable_characters',
    'not_a_case',
  ]);
});

for (const bookType of ['xlsx', 'xls', 'ods']) {
  test(`an ${bookType} file gives the same cases`, async () => {
    const file = toWorkbook(bookType, [FRENCH, ...withAmounts(1250.5, 80)]);
    assert.deepEqual(valuesOf(await open(file)), CASES);
  });
}

test('files that hold no cases say why', async () => {
  const workbook = await toXlsx([HEADINGS, ...caseRows(1)]);
  const files = [
    ['', 'import_empty'],
    [toCsv([HEADINGS]), 'import_empty'],
    [PDF_BYTES, 'import_wrong_format'],
    [workbook.subarray(0, workbook.length / 2), 'import_damaged'],
    ['x;'.repeat(300), 'import_too_many_columns'],
  ];
  for (const [content, code] of files) assert.equal((await open(content)).problem?.code, code);
});

test('any bytes give a preview or a refusal, never a crash', async () => {
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 200 }),
    fc.string({ unit: fc.constantFrom(...'a,;"\t\r\n é\0') }),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', french), noise, async (start, rest) => {
      const { problem, rows } = await open(Buffer.concat([Buffer.from(start), Buffer.from(rest)]));
      assert.ok(problem?.message || rows.length > 0);
    }),
    { seed: 7, numRuns: 300 },
  );
});

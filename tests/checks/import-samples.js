// Usage: node tests/checks/import-samples.js DIR
// DIR holds the sample files named below, and has the folder `workbooks` beside it.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { openOffice } from '../support/office.js';
import { fileForm } from '../support/uploads.js';

const [folder] = process.argv.slice(2);
assert.ok(folder, 'Give the folder of the import samples.');
const office = await openOffice();
const secretary = office.as('secretary');
after(() => office.close());

const unchecked = new Set(await readdir(folder));
async function send(name) {
  unchecked.delete(name);
  return secretary.post('/imports', fileForm(await readFile(path.join(folder, name)), name));
}
async function preview(name, changes) {
  const { status, body } = await send(name);
  assert.equal(status, 200, body.message);
  return changes ? secretary.ok.patch(`/imports/${body.id}`, changes) : body;
}
const withoutLines = ({ rows }) => rows.map(({ line, ...row }) => row);
const goodCases = ({ rows }) =>
  rows.filter(({ errors }) => errors.length === 0).map((row) => row.case);
const causes = ({ rows }) =>
  rows.map(({ line, errors }) => [line, ...errors.map(({ code }) => code)]);

for (const name of ['french-excel.csv', 'title-and-gaps.csv']) {
  test(`${name} gives exactly what clean.csv gives`, async () => {
    assert.deepEqual(withoutLines(await preview(name)), withoutLines(await preview('clean.csv')));
  });
}

for (const name of [...unchecked].filter((file) => /\.(xlsx?|ods)$/.test(file))) {
  test(`${name} holds two cases, with their postcodes’ zeros`, async () => {
    const shown = await preview(name);
    assert.deepEqual(shown.undecided, []);
    assert.deepEqual(
      goodCases(shown).map((row) => [
        row.reference,
        row.amountDue,
        row.address.text.match(/\d{4,}/)[0],
      ]),
      [
        ['A-101', '310.40', '06000'],
        ['A-102', '1234.50', '01310'],
      ],
    );
  });
}

for (const name of await readdir(path.join(folder, '../workbooks'))) {
  test(`${name} reaches the columns, or is called empty`, async () => {
    const { body } = await send(`../workbooks/${name}`);
    assert.ok(body.columns || body.code === 'import_empty', body.message);
  });
}

test('french-windows.csv keeps its accents with no choice made', async () => {
  const cases = goodCases(await preview('french-windows.csv'));
  assert.deepEqual(
    [cases[0].address.text, cases[4].debtorName],
    ['2, rue Jean-Jaurès 54000 Nancy', 'Lefèvre'],
  );
});

for (const [name, encoding, debtor] of [
  ['arabic-windows.csv', 'windows-1256', 'أحمد المثال'],
  ['mac-roman.csv', 'macintosh', 'Hélène Témoin'],
]) {
  test(`${name} is said to be a guess, and reads right as ${encoding}`, async () => {
    const guessed = await preview(name);
    assert.ok(guessed.encodingGuessed && guessed.accentedValues.length > 0);
    assert.equal(goodCases(await preview(name, { encoding }))[0].debtorName, debtor);
  });
}

test('landlord.csv needs only a court and a creditor', async () => {
  const shown = await preview('landlord.csv', { defaults: { court: 'TJ', creditorName: 'SCI' } });
  const [row] = goodCases(shown);
  assert.deepEqual(
    [
      shown.undecided,
      row.reference,
      row.debtorName,
      row.address.text,
      row.accessNotes,
      row.debtorPhone,
    ],
    [
      [],
      '00501',
      'Témoin Zoé',
      '14 bis rue des Essais 06000 Nice',
      'Bâtiment: B\nDigicode: 47A12',
      '06 39 98 00 01',
    ],
  );
});

test('two-addresses.csv gives the debtor’s address alone', async () => {
  const shown = await preview('two-addresses.csv');
  assert.deepEqual(
    [shown.undecided, goodCases(shown)[0].address.text],
    [[], '1 rue des Essais 54000 Nancy'],
  );
});

test('near-misses.csv has one good line', async () => {
  assert.deepEqual(causes(await preview('near-misses.csv')), [
    [2, 'required'],
    [3],
    [4, 'duplicate_in_file'],
    [5, 'duplicate_in_file'],
    [6, 'street_missing'],
    [7, 'surname_missing'],
    [8, 'other_currency'],
  ]);
});

test('row-errors.csv has one good line, and a cause for each of the others', async () => {
  assert.deepEqual(causes(await preview('row-errors.csv')), [
    [2],
    [3, 'too_short'],
    [4, 'amount_negative'],
    [5, 'duplicate_in_file'],
    [6, 'amount_decimals'],
  ]);
});

test('clean.csv is saved as it was previewed', async () => {
  const { id, rows } = await preview('clean.csv');
  const { caseIds } = await secretary.ok.post(`/imports/${id}/commit`);
  assert.equal(caseIds.length, 3);
  for (const [index, caseId] of caseIds.entries()) {
    const saved = await secretary.ok.get(`/cases/${caseId}`);
    const { address, ...fields } = rows[index].case;
    assert.deepEqual(saved, { ...saved, ...fields, address: { ...saved.address, ...address } });
  }
});

test('every sample has been checked', () => assert.deepEqual([...unchecked], []));

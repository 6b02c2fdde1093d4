// Usage: node tests/checks/import-samples.js DIR
// DIR holds clean.csv, the same cases as offices save them, and row-errors.csv.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { openOffice } from '../support/office.js';
import { fileForm } from '../support/uploads.js';

const [folder] = process.argv.slice(2);
assert.ok(folder, 'Give the folder of the import samples.');
const others = (await readdir(folder)).filter(
  (name) => !['clean.csv', 'row-errors.csv'].includes(name),
);
assert.ok(others.length > 0, `${folder} has no file to compare with clean.csv.`);

const office = await openOffice();
const secretary = office.as('secretary');
after(() => office.close());

const preview = async (name) =>
  secretary.ok.post('/imports', fileForm(await readFile(path.join(folder, name)), name));
const withoutLines = ({ rows }) => rows.map(({ line, ...row }) => row);

for (const name of others) {
  test(`${name} gives exactly what clean.csv gives`, async () => {
    assert.deepEqual(withoutLines(await preview(name)), withoutLines(await preview('clean.csv')));
  });
}

test('row-errors.csv has one good line, and a cause for each of the others', async () => {
  const { rows } = await preview('row-errors.csv');
  assert.deepEqual(
    rows.map(({ line, errors }) => [line, ...errors.map(({ code }) => code)]),
    [
      [2],
      [3, 'too_short'],
      [4, 'amount_negative'],
      [5, 'duplicate_in_file'],
      [6, 'amount_decimals'],
    ],
  );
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

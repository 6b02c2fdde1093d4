import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { createReader } from '../../server/imports/reader.js';
import { assertRefused } from '../support/client.js';
import { open } from '../support/imports.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

test('a file that exhausts its thread’s memory is refused, and the next one is imported', async (t) => {
  const office = await openOffice();
  t.after(() => office.close());
  const secretary = office.as('secretary');
  // Within the limits on rows, columns and size, but five million cells.
  const rows = Array(LIMITS.importRows).fill(Array(256).fill('ab').join());
  const tooRich = fileForm(Buffer.from([HEADINGS.join(), ...rows].join('\n')));
  assertRefused(await secretary.post('/imports', tooRich), 422, 'import_too_complex');

  const { id } = await secretary.ok.post('/imports', fileForm(toCsv([HEADINGS, ...caseRows(2)])));
  assert.equal((await secretary.ok.post(`/imports/${id}/commit`, {})).created, 2);
});

test('a file that stays over 8 MB once compressed is refused', async () => {
  const row = caseRows(1)[0].with(4, randomBytes(9 * 2 ** 20).toString('base64'));
  assert.equal((await open(toCsv([HEADINGS, row]))).problem.code, 'import_too_complex');
});

test('cases that hold too much text in all are refused', async () => {
  const rows = caseRows(13_000).map((row) => [...row, 'n'.repeat(1000)]);
  const { problem } = await open(toCsv([[...HEADINGS, 'Access notes'], ...rows]));
  assert.equal(problem.code, 'import_too_complex');
});

test('imports take turns, and the seventeenth in line is asked to come back', async () => {
  const { inTurn } = createReader(assert.ifError);
  const steps = [];
  const work = async () => steps.push(await steps.push('start'));
  const line = Array.from({ length: 16 }, () => inTurn(work));
  await assert.rejects(inTurn(work), { code: 'too_many_requests' });
  await Promise.all(line);
  assert.deepEqual(steps.slice(0, 4), ['start', 1, 'start', 3]);
  assert.equal(await inTurn(async () => 'served'), 'served');
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { exportedFile, readCsv } from '../support/finance.js';
import { openOffice } from '../support/office.js';
import { caseBody } from '../support/records.js';
import { caseRows, fileForm, HEADINGS, toCsv } from '../support/uploads.js';

let office, manager;
before(async () => {
  office = await openOffice({ startAt: '2027-03-15T10:00:00Z' });
  manager = office.as('manager');
});
after(() => office.close());

const GIVEN = { debtorPhone: '06 39 98 00 01', accessNotes: 'Bât B, code 47A12' };
const reaching = ({ debtorPhone, accessNotes }) => ({ debtorPhone, accessNotes });
const exportOf = (by) =>
  exportedFile(office, by, {
    scope: 'cases',
    from: '2027-03-01',
    to: '2027-03-31',
    language: 'en',
  });

test('a phone number is kept as it is dialled from the council’s country', async () => {
  for (const [typed, kept] of [
    ['06.39.98.00.01', '06 39 98 00 01'],
    ['٠١٩٩٠٠٠٠٠١', '01 99 00 00 01'],
    ['+33 1 99 00 00 01', '01 99 00 00 01'],
    ['0044 7700 900123', '+44 7700 900123'],
    ['', null],
  ]) {
    assert.equal((await office.newCase({ debtorPhone: typed })).debtorPhone, kept);
  }
  for (const debtorPhone of ['06 39', 'unknown', '0639980001 / 0639980002']) {
    assertRefused(await manager.post('/cases', caseBody({ debtorPhone })), 422, 'phone_invalid');
  }
});

test('an optional field stays when it is left out, and is cleared by null or an empty text', async () => {
  const path = `/cases/${(await office.newCase(GIVEN)).id}`;
  assert.deepEqual(reaching(await manager.ok.patch(path, { version: 1, court: 'Metz' })), GIVEN);
  const cleared = await manager.ok.patch(path, { version: 2, debtorPhone: null, accessNotes: ' ' });
  assert.deepEqual(reaching(cleared), { debtorPhone: null, accessNotes: null });
  assert.deepEqual(
    cleared.history.flatMap(({ changes }) => changes).find(({ field }) => field === 'accessNotes'),
    { field: 'accessNotes', from: GIVEN.accessNotes, to: null, restricted: false },
  );
});

test('someone who may not see parties neither reads, finds, exports nor clears them', async () => {
  const path = `/cases/${(await office.newCase(GIVEN)).id}`;
  await manager.ok.patch(path, { version: 1, accessNotes: 'Code 47A13' });
  const typist = await office.addPerson('typist', ['case.create', 'case.view_all', 'data.export']);
  const seen = await typist.ok.get(path);
  assert.doesNotMatch(JSON.stringify(seen), /47A1|06 39/);
  assert.deepEqual((await typist.ok.get('/cases?q=47A13')).items, []);
  assert.doesNotMatch(String(await exportOf(typist)), /47A1|06 39|Phone/);

  await typist.ok.patch(path, { version: 2, court: 'Metz', ...reaching(seen) });
  assert.deepEqual(reaching(await manager.ok.get(path)), { ...GIVEN, accessNotes: 'Code 47A13' });
});

test("both are imported from their columns, and follow the export's older columns", async () => {
  const [first, second, third] = caseRows(3, 'TEL');
  const rows = [
    [...HEADINGS, 'Tél.', 'Accès'],
    [...first, '639980001', GIVEN.accessNotes],
    [...second, '', ''],
    [...third, '12', ''],
  ];
  const preview = await manager.ok.post('/imports', fileForm(toCsv(rows), 'cases.csv'));
  assert.deepEqual(
    [preview.counts, preview.rows[2].case.debtorPhone, preview.rows[2].case.accessNotes],
    [{ good: 3, faulty: 0 }, '', 'Tél.: 12'],
  );
  await manager.ok.post(`/imports/${preview.id}/commit`, {});

  const exported = readCsv(await exportOf(manager));
  assert.deepEqual(Object.keys(exported[0]).slice(-7, -4), ['Created', 'Phone', 'Access notes']);
  const endOf = ([reference]) =>
    Object.values(exported.find((row) => row.Reference === reference)).slice(-6, -4);
  assert.deepEqual([endOf(first), endOf(second)], [Object.values(GIVEN), ['', '']]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { sql } from 'kysely';
import { LIMITS } from '../../domain/limits.js';
import { HOUR } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { caseRows, fileForm, HEADINGS, toCsv, toXlsx } from '../support/uploads.js';

let office, secretary;
before(async () => {
  office = await openOffice();
  secretary = office.as('secretary');
});
after(() => office.close());

const preview = (rows, { by = secretary, query = '', headings = HEADINGS } = {}) =>
  by.ok.post(`/imports${query}`, fileForm(toCsv([headings, ...rows]), 'intake.csv'));
const commit = ({ id }, by = secretary, key = undefined) =>
  by.post(`/imports/${id}/commit`, {}, { key });
const saved = async (prefix) =>
  (
    await office.db
      .selectFrom('cases')
      .select('id')
      .where('reference', 'like', `${prefix}-%`)
      .execute()
  ).length;
const storedPreviews = () => office.db.selectFrom('import_previews').select('id').execute();
const faults = ({ rows }) =>
  rows.flatMap(({ line, errors }) => errors.map(({ field, code }) => `${line} ${field} ${code}`));

test('nothing is saved before confirmation, and then the cases have unverified addresses', async () => {
  const shown = await preview(caseRows(3, 'NEW'));
  assert.deepEqual([shown.fileName, shown.counts], ['intake.csv', { good: 3, faulty: 0 }]);
  assert.equal(await saved('NEW'), 0);

  const { body: result } = await commit(shown);
  const first = await secretary.ok.get(`/cases/${result.caseIds[0]}`);
  assert.deepEqual(
    [
      first.reference,
      first.debtorName,
      first.amountDue,
      first.address.text,
      first.address.verified,
    ],
    ['NEW-00001', 'Hélène Essai 1', '100.50', '1 rue des Essais, 54000 Nancy', false],
  );
  assert.ok(first.address.unverifiedReason);
  assert.equal(await saved('NEW'), 3);
  assert.ok(!(await storedPreviews()).some(({ id }) => id === shown.id));
  const entry = await office.db
    .selectFrom('audit_log')
    .selectAll()
    .where('targetId', '=', shown.id)
    .executeTakeFirst();
  assert.deepEqual(
    [entry.action, JSON.parse(entry.details)],
    ['import.committed', { created: 3, skipped: 0 }],
  );
});

test('faulty rows are named by line and cause, and the good ones are saved', async () => {
  await office.newCase({ reference: 'mix-00005' });
  const rows = caseRows(6, 'MIX');
  rows[1][0] = 'AB';
  rows[2][5] = '-5';
  rows[3][0] = ' mix-00001 ';
  rows[5][5] = '1,250';
  const shown = await preview(rows);
  assert.deepEqual(faults(shown), [
    '3 reference too_short',
    '4 amountDue amount_negative',
    '5 reference duplicate_in_file',
    '6 reference reference_taken',
    '7 amountDue amount_decimals',
  ]);
  assert.equal(shown.rows[3].errors[0].message, 'Line 2 has the same reference.');
  const { body } = await commit(shown);
  assert.deepEqual([body.created, body.skipped], [1, 5]);
});

test('confirming twice, even at once, and importing the file again make nothing twice', async () => {
  const rows = caseRows(5, 'TWICE');
  const shown = await preview(rows);
  const answers = await Promise.all([commit(shown), commit(shown, secretary, randomUUID())]);
  answers.push(await commit(shown));
  for (const { body } of answers) assert.deepEqual(body, { ...answers[0].body, created: 5 });

  const again = await preview(rows);
  assert.deepEqual(again.counts, { good: 0, faulty: 5 });
  assert.equal((await commit(again)).body.created, 0);
  assert.equal(await saved('TWICE'), 5);
});

test('two people who import overlapping files at once share the cases between them', async () => {
  const manager = office.as('manager');
  const mine = await preview(caseRows(300, 'BOTH'));
  const theirs = await preview(caseRows(400, 'BOTH'), { by: manager });
  const [first, second] = await Promise.all([commit(mine), commit(theirs, manager)]);
  assert.equal(first.body.created + second.body.created, 400);
  assert.equal(await saved('BOTH'), 400);
});

test('a failure on the last step saves no row, and confirming again saves them all', async () => {
  const shown = await preview(caseRows(250, 'ATOM'));
  const rename = (from, to) =>
    sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(
      office.context.database.writer,
    );
  await rename('audit_log', 'audit_log_away');
  const failed = await commit(shown).finally(() => rename('audit_log_away', 'audit_log'));
  assert.deepEqual([failed.status, await saved('ATOM')], [500, 0]);
  assert.equal((await commit(shown)).body.created, 250);
});

test('a reference of another council is no duplicate', async () => {
  await office.newCase({ reference: 'FAR-00001' }, 'other');
  assert.deepEqual(faults(await preview(caseRows(1, 'FAR'))), []);
});

test('columns with unknown headings are matched by hand', async () => {
  const shown = await preview(caseRows(2, 'HAND'), {
    headings: HEADINGS.with(3, 'Partie adverse'),
  });
  assert.deepEqual(shown.missingFields, ['debtorName']);
  assert.deepEqual(shown.columns[3], {
    heading: 'Partie adverse',
    sample: 'Hélène Essai 1',
    field: null,
  });
  assertRefused(await commit(shown), 422, 'import_columns_missing');

  const columns = shown.columns.map(({ field }) => field);
  const match = (field) =>
    secretary.patch(`/imports/${shown.id}`, { columns: columns.with(3, field) });
  assertRefused(await match('reference'), 422, 'column_used_twice');
  assert.deepEqual((await match('debtorName')).body.counts, { good: 2, faulty: 0 });
  assert.equal((await commit(shown)).body.created, 2);
});

test('a matching made by hand is remembered for the council, and for no other', async () => {
  const headings = ['Clé', 'Siège', 'Pour', 'Contre', 'Lieu', 'Dû'];
  const columns = ['reference', 'court', 'creditorName', 'debtorName', 'address', 'amountDue'];
  const first = await preview(caseRows(1, 'MEMO'), { headings });
  await secretary.ok.patch(`/imports/${first.id}`, { columns });
  assert.equal((await commit(first)).body.created, 1);

  const next = await preview(caseRows(1, 'MEMO2'), { headings, by: office.as('manager') });
  assert.deepEqual([next.remembered, next.counts], [true, { good: 1, faulty: 0 }]);
  const abroad = await preview(caseRows(1, 'MEMO'), { headings, by: office.as('other') });
  assert.deepEqual([abroad.remembered, abroad.missingFields], [false, columns]);
});

test('one court and one creditor serve every row, but not the next file', async () => {
  const withoutThem = (row) => row.toSpliced(1, 2);
  const send = () =>
    preview(caseRows(2, 'ONE').map(withoutThem), { headings: withoutThem(HEADINGS) });
  const shown = await send();
  const defaults = { court: 'TJ de Nice', creditorName: 'Habitat Exemple' };
  await secretary.ok.patch(`/imports/${shown.id}`, { defaults });
  await secretary.ok.patch(`/imports/${shown.id}`, {
    columns: shown.columns.map(({ field }) => field),
  });
  const { caseIds } = (await commit(shown)).body;
  const { court, creditorName } = await secretary.ok.get(`/cases/${caseIds[1]}`);
  assert.deepEqual({ court, creditorName }, defaults);
  assert.deepEqual((await send()).missingFields, ['court', 'creditorName']);
});

test('nothing is saved while a column is unclear', async () => {
  const rows = caseRows(1, 'ASK').map((row) => [...row, 'Nice', 'Paris']);
  const shown = await preview(rows, { headings: [...HEADINGS, 'Ville', 'Ville'] });
  const columns = shown.columns.map(({ field }) => field);
  await secretary.ok.patch(`/imports/${shown.id}`, { columns, undecided: [7] });
  assertRefused(await commit(shown), 422, 'import_columns_unclear');
  await secretary.ok.patch(`/imports/${shown.id}`, { columns });
  assert.equal((await commit(shown)).body.created, 1);
});

test('rows already imported hide no problem, and those left out can be downloaded and corrected', async () => {
  const rows = caseRows(6, 'SEEN');
  await commit(await preview(rows.slice(0, 5)));
  rows[4][3] = 'Quelqu’un Autre';
  rows[5] = rows[5].with(0, '00777').with(5, '=1+1');
  const shown = await preview(rows, { query: '?limit=2' });
  assert.deepEqual(
    [shown.alreadyImported, shown.rows.map((row) => [row.line, row.alreadyImported])],
    [
      4,
      [
        [2, true],
        [3, true],
        [6, undefined],
        [7, undefined],
      ],
    ],
  );

  const file = await secretary.ok.get(`/imports/${shown.id}/left-out?language=fr`);
  const sheet = read(file).Sheets['Lignes écartées'];
  const written = utils.sheet_to_json(sheet, { header: 1 });
  assert.deepEqual(written[0], [...HEADINGS, 'Ligne d’origine', 'Cause du rejet']);
  assert.deepEqual(written[2].slice(0, 7), [...rows[5], 7]);
  assert.match(written[1][7], /^Référence\s: Un autre dossier/);
  assert.match(written[2][7], /^Montant dû\s: Saisissez un montant/);
  assert.deepEqual([written.length, written[3][7], sheet.F3.f], [7, 'Déjà importé.', undefined]);

  const corrected = toXlsx(written.with(2, written[2].with(5, '2')));
  const again = await secretary.ok.post('/imports', fileForm(corrected));
  assert.deepEqual([again.counts.good, again.rows[1].case.reference], [1, '00777']);
});

test('a preview that release 1.1.0 stored can still be saved', async () => {
  const [header, ...rows] = [HEADINGS, ...caseRows(2, 'OLD')].map((cells, at) => ({
    line: at + 1,
    cells,
  }));
  const { id, columns } = await preview(caseRows(1));
  await office.context.database.writer
    .updateTable('import_previews')
    .set({
      sheet: JSON.stringify({ name: null, otherSheets: [], header, rows }),
      columns: JSON.stringify(columns.map(({ field }) => field)),
      choices: '{}',
    })
    .where('id', '=', id)
    .execute();
  assert.equal((await commit({ id })).body.created, 2);
});

test('a limit shortens the list of rows, but neither the counts nor the import', async () => {
  const rows = caseRows(30, 'CAP').map((row, index) => (index < 20 ? row : row.with(5, '?')));
  const shown = await preview(rows, { query: '?limit=2' });
  assert.deepEqual(
    shown.rows.map(({ line }) => line),
    [2, 3, 22, 23],
  );
  assert.deepEqual(shown.counts, { good: 20, faulty: 10 });
  assert.equal((await commit(shown)).body.created, 20);
});

test('a preview is its author’s alone, and importing needs the right to create cases', async () => {
  const shown = await preview(caseRows(1, 'MINE'));
  for (const stranger of [office.as('manager'), office.as('other')]) {
    assertRefused(
      await stranger.patch(`/imports/${shown.id}`, { columns: [] }),
      404,
      'import_expired',
    );
    assertRefused(await commit(shown, stranger), 404, 'import_expired');
  }
  await commit(shown);
  assertRefused(await commit(shown, office.as('manager')), 404, 'import_expired');
  assertRefused(await office.as('agent').post('/imports', fileForm('a')), 403, 'forbidden');
});

test('20,000 rows are previewed; one more, or over 20 MB, is refused with the limit', async () => {
  const rows = caseRows(LIMITS.importRows + 1, 'BIG');
  const full = await preview(rows.slice(1), { query: '?limit=0' });
  assert.equal(full.counts.good, LIMITS.importRows);
  const tooLong = await secretary.post('/imports', fileForm(toCsv([HEADINGS, ...rows])));
  assertRefused(tooLong, 422, 'import_too_many_rows');
  assert.deepEqual(tooLong.body.params, { limit: '20000' });
  const tooLarge = fileForm(Buffer.alloc(LIMITS.importBytes + 1, 'a'));
  assertRefused(await secretary.post('/imports', tooLarge), 422, 'import_too_large');
});

test('a quotation mark that is never closed is refused with its line', async () => {
  const rows = caseRows(3).with(1, ['"IN-2', 'Court']);
  const answer = await secretary.post('/imports', fileForm(toCsv([HEADINGS, ...rows])));
  assertRefused(answer, 422, 'import_open_quote');
  assert.deepEqual(answer.body.params, { line: '3' });
});

test('a workbook is imported whatever its name says', async () => {
  const workbook = fileForm(
    await toXlsx([HEADINGS, ...caseRows(2, 'BOOK')]),
    'cases.csv',
    'text/csv',
  );
  const shown = await secretary.ok.post('/imports', workbook);
  assert.deepEqual([shown.sheet, (await commit(shown)).body.created], ['Cases', 2]);
});

test('after an hour a preview can no longer be saved, and its names are erased', async () => {
  const shown = await preview(caseRows(1, 'LATE'));
  office.clock.advance(HOUR);
  assertRefused(await commit(shown), 404, 'import_expired');
  await office.context.jobs.catchUp();
  assert.deepEqual(await storedPreviews(), []);
});

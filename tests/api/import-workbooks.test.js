import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CFB, utils } from '@e965/xlsx';
import JSZip from 'jszip';
import { withBorders } from '../../bench/support/borders.js';
import { LIMITS } from '../../domain/limits.js';
import { MAX_UNPACKED_BYTES } from '../../server/imports/unpack-workbook.js';
import { open, valuesOf } from '../support/imports.js';
import { caseRows, HEADINGS, toWorkbook, toXlsx } from '../support/uploads.js';

/** Reads a workbook whose rows differ in one column. */
async function workbookColumn(column, cells) {
  const rows = caseRows(cells.length).map((row, index) => row.with(column, cells[index]));
  const read = valuesOf(await open(toXlsx([HEADINGS, ...rows])));
  return read.map((row) => (Array.isArray(row) ? row[column] : row));
}

const number = (v, z) => ({ t: 'n', v, z });

test('a workbook’s references are what the person sees', async () => {
  const references = await workbookColumn(0, [
    number(123, '00000'),
    number(14, '"D-"0000'),
    202700000000123,
    { t: 's', v: '123-B', f: 'A2&"-B"' },
    { t: 's', v: 'LINK-1', l: { Target: 'https://example.invalid/' } },
    number(46388, 'mmm-yy'),
    { t: 'e', v: 0x17, f: 'Z1' },
  ]);
  assert.deepEqual(references, [
    '00123',
    'D-0014',
    '202700000000123',
    '123-B',
    'LINK-1',
    'cell_is_date',
    'cell_error',
  ]);
});

test('a workbook’s amounts keep their cents, and an unseen third decimal is never guessed', async () => {
  const amounts = await workbookColumn(5, [
    number(1250.5, '#,##0.00\\ [$€-40C]'),
    number(1250, '#,##0'),
    0.1 + 0.2,
    { ...number(3125 / 3, '0.00'), f: '3125/3' },
    { ...number(0), f: '1-1' },
    1.255,
    number(-5, '0.00;[Red]0.00'),
    number(0.5, '0%'),
  ]);
  assert.deepEqual(amounts, [
    '1250.50',
    '1250.00',
    '0.30',
    '1041.67',
    '0.00',
    'amount_decimals',
    'amount_negative',
    'amount_invalid',
  ]);
  for (const dirhams of ['#,##0.00\\ \\M\\A\\D', '#,##0.00 DH']) {
    assert.deepEqual(await workbookColumn(5, [number(310.4, dirhams)]), ['310.40']);
  }
});

test('the sheet with the headings is read, with its merged cells, and hidden rows are named', async () => {
  const file = await toXlsx([['Please find our files on the next sheet']], (_cover, workbook) => {
    const sheet = utils.aoa_to_sheet([
      HEADINGS,
      ...caseRows(3).with(1, caseRows(2)[1].with(1, null)),
      ['Total', null, null, null, null, 303],
    ]);
    sheet['!merges'] = ['B2:B3', 'A5:E5'].map(utils.decode_range);
    sheet['!rows'] = [{}, {}, {}, { hidden: true }];
    utils.book_append_sheet(workbook, sheet, 'Lot 2');
  });
  const shown = await open(file);
  assert.deepEqual([shown.sheet, shown.otherSheets], ['Lot 2', ['Cases']]);
  assert.deepEqual(valuesOf(shown), [...caseRows(2), 'row_hidden', 'not_a_case']);
});

test('a hidden row of an XLS is named too', async () => {
  // SheetJS writes no row settings to an XLS, so Excel's record for a hidden third row is added.
  const hiddenRow = Buffer.from('08021000' + '020000000600ff00' + '0000000020010f00', 'hex');
  const file = CFB.read(toWorkbook('xls', [HEADINGS, ...caseRows(2)]), { type: 'buffer' });
  const records = Buffer.from(CFB.find(file, 'Workbook').content);
  const endOfSheet = records.lastIndexOf(Buffer.from('0a000000', 'hex'));
  const parts = [records.subarray(0, endOfSheet), hiddenRow, records.subarray(endOfSheet)];
  CFB.utils.cfb_add(file, 'Workbook', Buffer.concat(parts));
  const shown = await open(CFB.write(file, { type: 'buffer' }));
  assert.deepEqual(valuesOf(shown), [...caseRows(1), 'row_hidden']);
});

test('text in several fonts is read whole', async () => {
  const zip = await JSZip.loadAsync(toXlsx([HEADINGS, ...caseRows(1)]));
  const texts = await zip.file('xl/sharedStrings.xml').async('string');
  const runs = '<r><t>RT</t></r><r><rPr><b/></rPr><t>-7</t></r>';
  zip.file('xl/sharedStrings.xml', texts.replace('<t>IN-00001</t>', runs));
  assert.equal(valuesOf(await open(await zip.generateAsync({ type: 'nodebuffer' })))[0][0], 'RT-7');
});

test('a formula without a saved result is not an amount of zero', async () => {
  const file = toXlsx([HEADINGS, caseRows(1)[0].with(5, 77)]);
  const zip = await JSZip.loadAsync(file);
  const xml = await zip.file('xl/worksheets/sheet1.xml').async('string');
  zip.file('xl/worksheets/sheet1.xml', xml.replace('<v>77</v>', '<f>70+7</f><v></v>'));
  assert.deepEqual(valuesOf(await open(await zip.generateAsync({ type: 'nodebuffer' }))), [
    'required',
  ]);
});

test('borders far below the cases count towards no limit', async () => {
  const file = await withBorders(toXlsx([HEADINGS, ...caseRows(3)]), 50_000);
  assert.deepEqual(valuesOf(await open(file)), caseRows(3));
});

async function workbookWith(name, content) {
  const zip = await JSZip.loadAsync(await toXlsx([HEADINGS, ...caseRows(1)]));
  const options = { type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: { level: 1 } };
  return zip.file(name, content).generateAsync(options);
}

test('a workbook that unpacks to over 50 MB is refused, also when it hides its size', async () => {
  const file = await workbookWith('xl/padding.xml', Buffer.alloc(MAX_UNPACKED_BYTES + 1));
  assert.equal((await open(file)).problem.code, 'import_unpacks_too_large');
  const declaredSizeAt = file.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24;
  file.writeUInt32LE(1000, declaredSizeAt);
  assert.equal((await open(file)).problem.code, 'import_damaged');
});

test('a sheet that is far too long is refused before it is loaded', async () => {
  const unloadable = '<row><c><v>1</v></c></row>'.repeat(2 * LIMITS.importRows);
  const file = await workbookWith('xl/worksheets/sheet1.xml', unloadable);
  assert.equal((await open(file)).problem.code, 'import_too_many_rows');
});

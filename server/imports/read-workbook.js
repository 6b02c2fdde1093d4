/** @import { Cell, Row, Sheet } from './sheet.js' */
import ExcelJS from 'exceljs';
import { format, getFormatInfo } from 'numfmt';
import yauzl from 'yauzl';
import { LIMITS } from '../../domain/limits.js';
import { UnreadableFile } from './problems.js';
import {
  findHeader,
  hasContent,
  MAX_FILLED_ROWS,
  splitAtHeader,
  tooManyRows,
  withinColumnLimit,
} from './sheet.js';

/** Parts that hold no values. A rule on a whole column would be expanded to a million cells. */
const IGNORED_PARTS = ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'extLst'];

const HOLDS_A_VALUE = /[^>]<\/[vt]>/;

/**
 * Spares loading a sheet that is plainly too long. It may count a few rows short.
 * @param {AsyncIterable<Buffer>} xml
 */
async function checkRowCount(xml) {
  let count = 0;
  for await (const chunk of xml) {
    const rows = chunk.toString('latin1').split('</row>').slice(0, -1);
    count += rows.filter((row) => HOLDS_A_VALUE.test(row)).length;
    if (count > MAX_FILLED_ROWS) throw tooManyRows();
  }
}

/**
 * Unpacks into nothing first: yauzl stops an entry that outgrows the size it declares.
 * @param {Buffer} bytes
 */
async function checkSize(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let total = 0;
  for await (const entry of zip.eachEntry()) {
    total += entry.uncompressedSize;
    if (total > LIMITS.importUnpackedBytes) {
      const limit = LIMITS.importUnpackedBytes / 2 ** 20;
      throw new UnreadableFile('import_unpacks_too_large', { limit });
    }
    await checkRowCount(await zip.openReadStreamPromise(entry));
  }
}

/**
 * @param {number} value
 * @param {string} pattern
 * @returns {Cell}
 */
function numberCell(value, pattern) {
  // A spreadsheet keeps fifteen digits: 0.1 + 0.2 is 0.3 there.
  const exact = String(Number(value.toPrecision(15)));
  const { type, maxDecimals } = getFormatInfo(pattern);
  if (type === 'general' || type === 'text') return exact;
  const text = format(pattern, value, { throws: false });
  if (type === 'percent') return text;
  // A formula's 1041.666… shown with two decimals is the 1041.67 that the person read.
  return { text, amount: maxDecimals === 2 ? format('0.00', value) : exact };
}

/**
 * @param {ExcelJS.CellValue} value
 * @param {string} pattern
 * @returns {Cell}
 */
function toCell(value, pattern) {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return numberCell(value, pattern);
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? '#', isDate: true };
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  if ('hyperlink' in value) return toCell(value.text, pattern);
  return 'error' in value ? value.error : '';
}

/** @param {ExcelJS.Worksheet} worksheet */
function filledRows(worksheet) {
  /** @type {Row[]} */
  const rows = [];
  worksheet.eachRow((row, line) => {
    /** @type {Cell[]} */
    const sparse = [];
    row.eachCell(({ master }, column) => {
      const value = master.type === ExcelJS.ValueType.Formula ? master.result : master.value;
      sparse[column - 1] = toCell(value, master.numFmt || 'General');
    });
    const cells = withinColumnLimit(Array.from(sparse, (cell) => cell ?? ''));
    if (hasContent(cells)) rows.push({ line, cells, ...(row.hidden && { hidden: true }) });
  });
  return rows;
}

/** @param {Buffer} bytes */
async function open(bytes) {
  try {
    await checkSize(bytes);
    const copy = new Uint8Array(bytes).buffer;
    return await new ExcelJS.Workbook().xlsx.load(copy, { ignoreNodes: IGNORED_PARTS });
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('import_damaged');
  }
}

/**
 * Reads the first visible sheet that has known headings, or else the first with content.
 * @param {Buffer} bytes
 * @returns {Promise<Sheet>}
 */
export async function readWorkbook(bytes) {
  const sheets = (await open(bytes)).worksheets
    .filter(({ state }) => state !== 'hidden' && state !== 'veryHidden')
    .map((worksheet) => ({ name: worksheet.name, rows: filledRows(worksheet) }))
    .filter(({ rows }) => rows.length > 0);
  const chosen =
    sheets.find(({ rows }) => findHeader(rows.map((row) => row.cells)) >= 0) ?? sheets.at(0);
  if (!chosen) throw new UnreadableFile('import_empty');
  const otherSheets = sheets.filter((sheet) => sheet !== chosen).map(({ name }) => name);
  return { name: chosen.name, otherSheets, ...splitAtHeader(chosen.rows) };
}

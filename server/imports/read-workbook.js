/** @import { CellObject, WorkSheet } from '@e965/xlsx' */
/** @import { Cell, Row, Sheet } from './sheet.js' */
import { read, set_cptable as setCodePages, SSF } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { UnreadableFile } from './problems.js';
import {
  findKnownHeader,
  hasContent,
  headsCases,
  splitAtHeader,
  withinColumnLimit,
} from './sheet.js';
import { unpackWorkbook } from './unpack-workbook.js';

// Excel 95 files, which some business programs still write, are not in Unicode.
setCodePages(codePages);

/** The parts of a number format that are shown as they stand, or not at all. */
const LITERALS = /"[^"]*"|\\.|\[[^\]]*\]|[_*]./g;

/**
 * @param {number} value
 * @param {string} pattern
 * @param {string | undefined} shown
 * @returns {Cell}
 */
function numberCell(value, pattern, shown) {
  // A spreadsheet keeps fifteen digits: 0.1 + 0.2 is 0.3 there.
  const exact = String(Number(value.toPrecision(15)));
  const [positive] = pattern.replace(LITERALS, '').split(';');
  if (!/[0#?]/.test(positive)) {
    return SSF.is_date(positive) ? { text: shown ?? exact, isDate: true } : exact;
  }
  if (positive.includes('%')) return shown ?? `${exact}%`;
  // A formula's 1041.666… shown with two decimals is the 1041.67 that the person read.
  const amount = /\.00(?![0#?])/.test(positive) ? SSF.format('0.00', value) : exact;
  return { text: shown ?? paddedAs(positive, exact), amount };
}

/**
 * SheetJS cannot write some formats, such as French Excel's `0#" "##" "##" "##" "##` for phones.
 * @type {(placeholders: string, exact: string) => string}
 */
const paddedAs = (placeholders, exact) =>
  /^0[0#]*$/.test(placeholders) ? exact.padStart(placeholders.length, '0') : exact;

/** @type {(cell: CellObject | undefined) => Cell} */
function toCell(cell) {
  if (cell?.t === 'e') return '#N/A';
  if (cell?.v instanceof Date) return { text: cell.w ?? cell.v.toJSON(), isDate: true };
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  return numberCell(cell.v, String(cell.z ?? 'General'), cell.w);
}

/**
 * A cell merged downwards stands for each of its rows. One merged across, such as a title or a
 * total, counts once.
 * @param {WorkSheet} worksheet
 */
function filledRows({ '!data': data = [], '!rows': settings, '!merges': merges = [] }) {
  /** @type {Map<number, Row>} */
  const rows = new Map();
  data.forEach((stored, at) => {
    const cells = Array.from(stored ?? [], toCell);
    if (!hasContent(cells)) return;
    rows.set(at, { line: at + 1, cells, ...(settings?.[at]?.hidden && { hidden: true }) });
  });
  for (const { s: first, e: last } of merges) {
    const value = rows.get(first.r)?.cells[first.c];
    for (let at = first.r + 1; value && at <= last.r; at += 1) {
      const row = rows.get(at);
      if (row) row.cells[first.c] = value;
    }
  }
  return [...rows.values()];
}

/** @param {Buffer} bytes @param {boolean} zipped */
async function open(bytes, zipped) {
  try {
    return read(zipped ? await unpackWorkbook(bytes) : bytes, {
      dense: true,
      // Gives the number formats and the hidden rows.
      cellStyles: true,
      // With formulas, one that has no saved result would read as 0.
      cellFormula: false,
      cellHTML: false,
    });
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    const locked = error instanceof Error && /password|encrypt/i.test(error.message);
    throw new UnreadableFile(locked ? 'import_wrong_format' : 'import_damaged');
  }
}

/**
 * Reads the first visible sheet that is headed like cases, or else has known headings, or content.
 * @param {Buffer} bytes
 * @param {boolean} zipped
 * @returns {Promise<Sheet>}
 */
export async function readWorkbook(bytes, zipped) {
  const { SheetNames, Sheets, Workbook } = await open(bytes, zipped);
  const visible = SheetNames.filter((_, at) => !Workbook?.Sheets?.[at]?.Hidden);
  // SheetJS leaves out a sheet that it cannot read, and gives a chart's values as a sheet.
  const sheets = visible
    .filter((name) => Sheets[name] && Sheets[name]['!type'] !== 'chart')
    .map((name) => ({ name, rows: filledRows(Sheets[name]) }))
    .filter(({ rows }) => rows.length > 0);
  const chosen =
    sheets.find(({ rows }) => headsCases(rows.map((row) => row.cells))) ??
    sheets.find(({ rows }) => findKnownHeader(rows.map((row) => row.cells)) >= 0) ??
    sheets.at(0);
  if (!chosen) {
    const allRead = visible.every((name) => Sheets[name]);
    throw new UnreadableFile(allRead ? 'import_empty' : 'import_damaged');
  }
  const rows = chosen.rows.map((row) => ({
    ...row,
    cells: Array.from(withinColumnLimit(row.cells), (cell) => cell ?? ''),
  }));
  const otherSheets = visible.filter(
    (name) => name !== chosen.name && (!Sheets[name] || sheets.some((one) => one.name === name)),
  );
  return { name: chosen.name, otherSheets, ...splitAtHeader(rows) };
}

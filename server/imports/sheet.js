import { matchHeadings } from '../../domain/imports/import-headings.js';
import { MAX_IMPORT_COLUMNS } from '../../domain/imports/import-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { UnreadableFile } from './problems.js';

/**
 * A cell is the text that the person sees. A workbook's number also keeps its `amount`, free of the
 * display format, and a date is marked, because it is usually a reference that Excel misread.
 * @typedef {string | { text: string, amount?: string, isDate?: boolean }} Cell
 * @typedef {{ line: number, cells: Cell[], hidden?: boolean }} Row
 * @typedef {{ name: string | null, otherSheets: string[], header: Row | null, rows: Row[] }} Sheet
 */

/** How far down a title and notes may push the headings. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_FILLED_ROWS = LIMITS.importRows + HEADER_SEARCH_ROWS;

/** @param {Cell | undefined} cell */
export const textOf = (cell) => (typeof cell === 'object' ? cell.text : (cell ?? ''));

/** @param {Cell[]} cells */
export const hasContent = (cells) => cells.some((cell) => textOf(cell).trim() !== '');

/** @param {Cell[]} cells */
const countFields = (cells) =>
  new Set(matchHeadings(cells.slice(0, MAX_IMPORT_COLUMNS).map(textOf)).filter(Boolean)).size;

/**
 * The index of the row that names the most fields, or -1. One alone could be a title or a value.
 * @param {Cell[][]} rows
 */
export function findHeader(rows) {
  const counts = rows.slice(0, HEADER_SEARCH_ROWS).map(countFields);
  return counts.indexOf(Math.max(2, ...counts));
}

/**
 * Without known headings every row is kept, since the first may well be a case.
 * @param {Row[]} filledRows
 */
export function splitAtHeader(filledRows) {
  const at = findHeader(filledRows.map((row) => row.cells));
  const rows = filledRows.slice(at + 1);
  if (rows.length === 0) throw new UnreadableFile('import_empty');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return { header: at < 0 ? null : filledRows[at], rows };
}

export const tooManyRows = () =>
  new UnreadableFile('import_too_many_rows', { limit: LIMITS.importRows });

/** @type {<T extends Cell>(cells: T[]) => T[]} */
export function withinColumnLimit(cells) {
  if (hasContent(cells.slice(MAX_IMPORT_COLUMNS))) {
    throw new UnreadableFile('import_too_many_columns', { limit: MAX_IMPORT_COLUMNS });
  }
  return cells.slice(0, MAX_IMPORT_COLUMNS);
}

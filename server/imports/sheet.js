import { countNamedFields } from '../../domain/imports/import-headings.js';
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
/** A reference, a debtor, an address and an amount. */
const FEWEST_COLUMNS = 4;

/** @param {Cell | undefined} cell */
export const textOf = (cell) => (typeof cell === 'object' ? cell.text : (cell ?? ''));

/** @param {Cell | undefined} cell */
export const isFilled = (cell) => textOf(cell).trim() !== '';

/** @param {Cell[]} cells */
export const hasContent = (cells) => cells.some(isFilled);

/** @param {Cell[][]} rows */
const namedFieldsByRow = (rows) =>
  rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells) => countNamedFields(cells.slice(0, MAX_IMPORT_COLUMNS).map(textOf)));

/**
 * A workbook's summary has known headings too, but fewer than a list of cases.
 * @param {Cell[][]} rows
 */
export const headsCases = (rows) => Math.max(...namedFieldsByRow(rows)) >= FEWEST_COLUMNS;

/**
 * The index of the row that names the most fields, or -1. One alone could be a title or a value.
 * @param {Cell[][]} rows
 */
export function findKnownHeader(rows) {
  const counts = namedFieldsByRow(rows);
  return counts.indexOf(Math.max(2, ...counts));
}

/**
 * The first full row is one of headings if it has no number, which every case has.
 * @param {Cell[][]} rows
 */
function findUnknownHeader(rows) {
  const at = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .findIndex((cells) => cells.filter(isFilled).length >= FEWEST_COLUMNS);
  return rows[at]?.some((cell) => /^\P{L}*\p{N}|\p{N}{3}/u.test(textOf(cell))) ? -1 : at;
}

/**
 * Without headings every row is kept.
 * @param {Row[]} filledRows
 */
export function splitAtHeader(filledRows) {
  const cells = filledRows.map((row) => row.cells);
  const known = findKnownHeader(cells);
  const at = known < 0 ? findUnknownHeader(cells) : known;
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

/**
 * A heading, and the first value, for each column.
 * @param {Sheet} sheet
 */
export function describeColumns({ header, rows }) {
  const length = Math.max(header?.cells.length ?? 0, ...rows.map(({ cells }) => cells.length));
  /** @type {(row: Row | null | undefined, at: number) => string} */
  const textAt = (row, at) => textOf(row?.cells[at]).replace(/\s+/g, ' ').trim().slice(0, 80);
  /** @param {number} at */
  const firstFilled = (at) => rows.find(({ cells }) => isFilled(cells[at]));
  return {
    headings: Array.from({ length }, (_, at) => textAt(header, at)),
    samples: Array.from({ length }, (_, at) => textAt(firstFilled(at), at)),
  };
}

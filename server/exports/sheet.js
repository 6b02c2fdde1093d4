/** @import { SelectQueryBuilder } from 'kysely' */
/** @import { CsvDialect } from '../../domain/exports/export-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Tables } from '../db/tables.js' */
import Papa from 'papaparse';
import { escapeFormula } from '../../domain/exports/csv-formula.js';
import { toDecimal } from '../../domain/finance/money.js';

/**
 * @typedef {Pick<Member, 'id' | 'councilId' | 'permissions' | 'timeZone'>} Reader
 * @typedef {Pick<Tables['exports'], 'scope' | 'from' | 'to' | 'language' | 'dialect'> & { actor: Reader }} Order
 * @typedef {string | number | null} Cell A number is an amount in cents.
 * @typedef {{ rowsWritten: number, rowCount: number }} Progress
 */

/**
 * @template Row
 * @typedef {{
 *   everyRow: SelectQueryBuilder<any, any, unknown>,
 *   rowsAfter(last: Row | undefined): SelectQueryBuilder<any, any, Row>,
 *   columns: ([heading: string, cell: (row: Row) => Cell] | false)[],
 * }} Sheet A column that the person may not read is `false`.
 */

const PAGE_ROWS = 500;

const MARKS = {
  comma: { delimiter: ',', decimal: '.' },
  semicolon: { delimiter: ';', decimal: ',' },
};

const AMOUNT = /^-?\d+[.,]\d\d$/;

/** @type {(records: Cell[][], dialect: CsvDialect) => string} */
function toCsv(records, dialect) {
  const { delimiter, decimal } = MARKS[dialect];
  /** @param {Cell} cell */
  const written = (cell) =>
    typeof cell === 'number' ? toDecimal(cell).replace('.', decimal) : cell && escapeFormula(cell);
  const rows = records.map((cells) => cells.map(written));
  // Text is always quoted, so it stays in its cell when the file is opened with the other delimiter.
  return `${Papa.unparse(rows, { delimiter, quotes: (cell) => !AMOUNT.test(cell) })}\r\n`;
}

/** @param {Pick<Sheet<unknown>, 'everyRow'>} sheet */
export async function countRows({ everyRow }) {
  const counting = everyRow.select((eb) => eb.fn.countAll().as('count'));
  return Number((await counting.executeTakeFirstOrThrow()).count);
}

/**
 * The headings, then the rows a page at a time.
 * @template Row
 * @param {Sheet<Row>} sheet
 * @param {CsvDialect} dialect
 */
export async function* csvPages(sheet, dialect) {
  const columns = sheet.columns.filter((column) => column !== false);
  const headings = columns.map(([heading]) => heading);
  yield { csv: Papa.BYTE_ORDER_MARK + toCsv([headings], dialect), rows: 0 };

  /** @param {Row} [last] */
  const pageAfter = (last) => sheet.rowsAfter(last).limit(PAGE_ROWS).execute();
  for (let rows = await pageAfter(); rows.length > 0; rows = await pageAfter(rows.at(-1))) {
    const records = rows.map((row) => columns.map(([, cell]) => cell(row)));
    yield { csv: toCsv(records, dialect), rows: rows.length };
  }
}

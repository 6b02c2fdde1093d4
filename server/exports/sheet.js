/** @import { SelectQueryBuilder } from 'kysely' */
/** @import { CsvDialect } from '../../domain/export-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Tables } from '../db/tables.js' */
import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from '../../domain/csv-formula.js';
import { toDecimal } from '../../domain/money.js';

/**
 * @typedef {Pick<Member, 'id' | 'councilId' | 'permissions' | 'timeZone'>} Reader
 * @typedef {Pick<Tables['exports'], 'scope' | 'from' | 'to' | 'language' | 'dialect'> & { actor: Reader }} Order
 * @typedef {string | number | null} Cell A number is an amount in cents.
 * @typedef {{ csv: string, rows: number, rowCount?: number, last: unknown }} Page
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

/** @type {(records: Cell[][], dialect: CsvDialect, bom: boolean) => string} */
function toCsv(records, dialect, bom) {
  const { delimiter, decimal } = MARKS[dialect];
  return stringify(records, {
    bom,
    delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    cast: { string: escapeFormula, number: (cents) => toDecimal(cents).replace('.', decimal) },
  });
}

/**
 * The rows that follow `last`. The first page also has the headings, and counts the rows.
 * @template Row
 * @param {Sheet<Row>} sheet
 * @param {CsvDialect} dialect
 * @param {Row | undefined} last
 * @returns {Promise<Page>}
 */
export async function writePage(sheet, dialect, last) {
  const columns = sheet.columns.filter((column) => column !== false);
  const rows = await sheet.rowsAfter(last).limit(PAGE_ROWS).execute();
  const records = rows.map((row) => columns.map(([, cell]) => cell(row)));
  let rowCount;
  if (!last) {
    records.unshift(columns.map(([heading]) => heading));
    const counting = sheet.everyRow.select((eb) => eb.fn.countAll().as('count'));
    rowCount = Number((await counting.executeTakeFirstOrThrow()).count);
  }
  return {
    csv: toCsv(records, dialect, !last),
    rows: rows.length,
    rowCount,
    last: rows.length === PAGE_ROWS ? rows.at(-1) : undefined,
  };
}

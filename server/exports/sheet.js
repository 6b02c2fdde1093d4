/** @import { SheetFormat, SheetScope } from '../../domain/exports/export-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Tables } from '../db/tables.js' */

/**
 * @typedef {Tables['exports'] & { scope: SheetScope, format: SheetFormat, actor: Member, now: number }} Order
 * @typedef {{ rowsWritten: number, rowCount: number }} Progress
 *
 * @typedef {string | null} Cell An amount is `1250.50`, a date `2027-03-10` and a time
 *   `2027-03-10 14:30`, on the council's clock.
 * @typedef {'text' | 'amount' | 'count' | 'date' | 'time'} CellType
 * @typedef {{ heading: string, type: CellType }} Heading
 * @typedef {{ name: string, headings: Heading[], pages: AsyncIterable<Cell[][]> }} Table
 */

/**
 * @template Row
 * @typedef {[heading: string, cell: (row: Row) => Cell, type?: CellType]} Column
 */

/**
 * @template Row
 * @typedef {{
 *   count(): Promise<number>,
 *   pages(): AsyncIterable<Row[]>,
 *   columns: (Column<Row> | false)[],
 * }} Sheet A column that the person may not read is `false`.
 */

export const PAGE_ROWS = 500;

/**
 * A sheet's headings, and its cells a page at a time.
 * @template Row
 * @param {Sheet<Row>} sheet
 */
export function cellsOf(sheet) {
  const columns = sheet.columns.filter((column) => column !== false);
  async function* pages() {
    for await (const rows of sheet.pages()) {
      yield rows.map((row) => columns.map(([, cell]) => cell(row)));
    }
  }
  return {
    count: sheet.count,
    headings: columns.map(([heading, , type = 'text']) => ({ heading, type })),
    pages: pages(),
  };
}

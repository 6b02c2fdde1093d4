/** @import { Cell, CellType, Order, Table } from '../sheet.js' */
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { escapeFormula } from '../../../domain/exports/csv-formula.js';

const MARKS = {
  comma: { delimiter: ',', decimal: '.' },
  semicolon: { delimiter: ';', decimal: ',' },
};

/** @type {(records: Cell[][], types: CellType[], dialect: Order['dialect']) => string} */
function toCsv(records, types, dialect) {
  const { delimiter, decimal } = MARKS[dialect];
  /** @param {Cell} cell @param {number} column */
  const written = (cell, column) =>
    cell && (types[column] === 'amount' ? cell.replace('.', decimal) : escapeFormula(cell));
  // Text is always quoted, so it stays in its cell when the file is opened with the other delimiter.
  const quotes = types.map((type) => type !== 'amount' && type !== 'count');
  const rows = records.map((cells) => cells.map(written));
  return `${Papa.unparse(rows, { delimiter, quotes })}\r\n`;
}

/** @type {(table: Table, order: Order) => Readable} */
export function writeTable({ headings, pages }, { dialect }) {
  const types = headings.map(({ type }) => type);
  async function* text() {
    const firstLine = headings.map(({ heading }) => heading);
    const asText = firstLine.map(() => /** @type {const} */ ('text'));
    yield Papa.BYTE_ORDER_MARK + toCsv([firstLine], asText, dialect);
    for await (const page of pages) if (page.length > 0) yield toCsv(page, types, dialect);
  }
  return Readable.from(text(), { objectMode: false });
}

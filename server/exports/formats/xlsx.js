/** @import { CellType, Table } from '../sheet.js' */
import { Readable } from 'node:stream';
import { writeXlsxStream } from 'hucre/xlsx';

/**
 * A spreadsheet reads `_x0041_` as the letter A, and XML forbids the last two characters. The
 * library escapes neither.
 * @param {string} text
 */
const asWritten = (text) =>
  text.replace(
    /_(?=x[0-9a-fA-F]{4}_)|[\ufffe\uffff]/g,
    (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

/**
 * A workbook's times have no zone, and the library writes a date as UTC reads it.
 * @type {Record<CellType, { numFmt: string, width: number, read: (cell: string) => string | number | Date }>}
 */
const TYPES = {
  text: { numFmt: '@', width: 26, read: asWritten },
  amount: { numFmt: '#,##0.00', width: 16, read: Number },
  count: { numFmt: '0', width: 11, read: Number },
  date: { numFmt: 'yyyy-mm-dd', width: 12, read: (day) => new Date(day) },
  time: {
    numFmt: 'yyyy-mm-dd hh:mm',
    width: 18,
    read: (time) => new Date(`${time.replace(' ', 'T')}Z`),
  },
};

/** @type {(table: Table) => Readable} */
export function writeTable({ name, headings, pages }) {
  const types = headings.map(({ type }) => TYPES[type]);
  async function* rows() {
    for await (const page of pages) {
      yield* page.map((cells) => cells.map((cell, at) => (cell ? types[at].read(cell) : null)));
    }
  }
  const columns = types.map(({ numFmt, width }, at) => {
    const header = headings[at].heading;
    return { header, numFmt, width: Math.max(width, header.length + 2) };
  });
  const workbook = writeXlsxStream(rows(), { name, columns, freezePane: { rows: 1 } });
  return Readable.from(workbook, { objectMode: false });
}

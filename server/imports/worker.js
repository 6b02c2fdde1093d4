// Runs on a worker thread, so that other requests are answered meanwhile.
/** @import { ImportColumns } from '../../domain/imports/import-schemas.js' */
/** @import { Sheet } from './sheet.js' */
import { matchHeadings, missingFields } from '../../domain/imports/import-headings.js';
import { LIMITS } from '../../domain/limits.js';
import { checkRows } from './check-rows.js';
import { UnreadableFile } from './problems.js';
import { readSheet } from './read-sheet.js';
import { textOf } from './sheet.js';

const SHOWN_LENGTH = 80;
/** A workbook can repeat one long text in every cell at no cost to its size. */
const MAX_STORED_LENGTH = 3 * LIMITS.importBytes;

/**
 * The sheet travels and is stored as JSON, which the main thread never has to parse.
 * @param {Uint8Array} bytes
 */
export async function read(bytes) {
  try {
    const sheet = await readSheet(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    const cells = sheet.rows.flatMap((row) => row.cells);
    if (cells.reduce((sum, cell) => sum + textOf(cell).length + 3, 0) > MAX_STORED_LENGTH) {
      throw new UnreadableFile('import_too_complex');
    }
    const columns = matchHeadings(sheet.header?.cells.map(textOf) ?? []);
    return { sheet: JSON.stringify(sheet), columns };
  } catch (error) {
    if (error instanceof UnreadableFile) return { problem: error.problem };
    throw error;
  }
}

/** @param {{ sheet: string, columns: ImportColumns, unverifiedReason: string, country: string }} input */
export function check(input) {
  /** @type {Sheet} */
  const sheet = JSON.parse(input.sheet);
  const { header, rows } = sheet;
  const width = Math.max(header?.cells.length ?? 0, ...rows.map(({ cells }) => cells.length));
  const fields = Array.from({ length: width }, (_, at) => input.columns[at] ?? null);
  /** @type {(row: typeof header | undefined, at: number) => string} */
  const shown = (row, at) => textOf(row?.cells[at]).trim().slice(0, SHOWN_LENGTH);

  return {
    sheet: sheet.name,
    otherSheets: sheet.otherSheets,
    headerLine: header?.line ?? null,
    columns: fields.map((field, at) => ({
      heading: shown(header, at),
      sample: shown(
        rows.find((row) => shown(row, at)),
        at,
      ),
      field,
    })),
    missingFields: missingFields(fields),
    rows: checkRows(sheet, fields, input),
  };
}

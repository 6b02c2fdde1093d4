/** @import { Language } from '../../domain/fields.js' */
/** @import { ImportRow } from '../../domain/imports/import-schemas.js' */
/** @import { Cell, Sheet } from './sheet.js' */
import { utils, write } from '@e965/xlsx';
import { LEFT_OUT_WORDS, wordRowError } from '../../domain/imports/import-problems.js';
import { describeColumns, textOf } from './sheet.js';

/** @typedef {Pick<ImportRow, 'line' | 'errors'>} Fault */

/**
 * The rows as they came, each followed by its line and causes. In a workbook, text keeps its
 * leading zeros and is never run as a formula, so the file can be corrected and imported.
 * @type {(sheet: Sheet, amountColumn: number, faults: Fault[], language: Language) => Buffer}
 */
export function writeLeftOut(sheet, amountColumn, faults, language) {
  const words = LEFT_OUT_WORDS[language];
  const { headings } = describeColumns(sheet);
  const cellsByLine = new Map(sheet.rows.map(({ line, cells }) => [line, cells]));
  /** @type {(cell: Cell | undefined, at: number) => string} */
  const written = (cell, at) =>
    ((at === amountColumn && typeof cell === 'object' && cell.amount) || textOf(cell)).slice(
      0,
      32_767,
    );
  const rows = faults.map(({ line, errors }) => [
    ...headings.map((_, at) => written(cellsByLine.get(line)?.[at], at)),
    line,
    errors.map((error) => wordRowError(error, language)).join(' '),
  ]);
  const worksheet = utils.aoa_to_sheet([[...headings, words.line, words.cause], ...rows], {
    dense: true,
  });
  worksheet['!cols'] = [...headings.map(() => ({ wch: 20 })), { wch: 14 }, { wch: 90 }];
  return write(utils.book_new(worksheet, words.sheet), {
    type: 'buffer',
    bookType: 'xlsx',
    compression: true,
  });
}

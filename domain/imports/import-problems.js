import { LIMITS } from '../limits.js';
import { readProblem } from '../refusals.js';

/** The words for what is wrong with an imported file or one of its rows. The app shows the same. */
export const IMPORT_MESSAGES = {
  import_too_large: `The file is larger than ${LIMITS.importBytes / 2 ** 20} MB. Split it into several files.`,
  import_too_many_rows: 'The file has more than {{limit}} rows. Split it into several files.',
  import_too_many_columns:
    'The file has more than {{limit}} columns. Delete those you do not need.',
  import_unpacks_too_large:
    'The workbook unpacks to more than {{limit}} MB. Save its sheet of cases as CSV.',
  import_too_complex:
    'The file takes too much time or memory to read. Save its cases as a new CSV.',
  import_empty: 'The file has no rows to import.',
  import_wrong_format: 'This is not a CSV or XLSX file. Save it as one of these, with no password.',
  import_damaged: 'The workbook cannot be read. Open it and save it again as XLSX or CSV.',
  import_open_quote: 'A quotation mark on line {{line}} is never closed. Close it or remove it.',
  import_columns_missing: 'Choose a column for every required field.',
  import_expired: 'This preview has expired. Choose the file again.',
  column_used_twice: 'The reference, the amount and the phone each take one column.',
  duplicate_in_file: 'Line {{line}} has the same reference.',
  extra_cells:
    'The line has more cells than the headings. Put quotes around values with a separator.',
  not_a_case: 'This looks like a total or a note, not a case: most of its cells are empty.',
  column_missing: 'No column is chosen for this field.',
  row_hidden: 'The row is hidden or filtered out. Show it to import it.',
  cell_error: 'The cell holds a spreadsheet error.',
  cell_is_date:
    'The spreadsheet turned this into a date. Format the cell as text and type it again.',
  cell_rounded: 'The number is in scientific notation and may be rounded. Write it out in full.',
  unreadable_characters: 'Some characters cannot be read. Save the file as “CSV UTF-8” or XLSX.',
};

/** @typedef {keyof typeof IMPORT_MESSAGES} ImportProblemCode */

/**
 * @param {string} problem One of the codes above, or a zod issue's message.
 * @param {Record<string, string>} [params]
 * @returns {{ code: string, params: Record<string, string>, message: string }}
 */
export function readImportProblem(problem, params = {}) {
  /** @type {Record<string, string | undefined>} */
  const messages = IMPORT_MESSAGES;
  const message = messages[problem]?.replace(/{{(\w+)}}/g, (_, name) => params[name]);
  return message ? { code: problem, params, message } : readProblem(problem);
}

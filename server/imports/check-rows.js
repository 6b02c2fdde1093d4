/** @import { OptionalField } from '../../domain/cases/case-fields.js' */
/** @import { ImportColumns, ImportField, ImportRow, ImportRowError } from '../../domain/imports/import-schemas.js' */
/** @import { Cell, Row, Sheet } from './sheet.js' */
import {
  isOptional,
  isPhone,
  OPTIONAL_FIELDS,
  REQUIRED_FIELDS,
} from '../../domain/cases/case-fields.js';
import { referenceKey } from '../../domain/cases/case-rules.js';
import { caseInput } from '../../domain/cases/case-schemas.js';
import { readPhone } from '../../domain/cases/phone.js';
import { missingFields } from '../../domain/imports/import-headings.js';
import { readImportProblem } from '../../domain/imports/import-problems.js';
import { IMPORT_FIELDS } from '../../domain/imports/import-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { hasContent, textOf } from './sheet.js';

/** @typedef {{ unverifiedReason: string, country: string }} Office */

const SPREADSHEET_ERROR =
  /^#(?:N\/A|REF!|VALUE!|VALEUR!|DIV\/0!|NAME\?|NOM\?|NUM!|NOMBRE!|NULL?!|SPILL!|CALC!|#+)$/;
const MOST_FIELDS_OF_A_TOTAL = 2;
const SHOWN_ROUNDED = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;

/**
 * @param {ImportField | null} field
 * @param {string} problem
 * @param {Record<string, string>} [params]
 * @returns {ImportRowError}
 */
export const rowError = (field, problem, params) => ({
  field,
  ...readImportProblem(problem, params),
});

/** Every field is one line of text. Typed and pasted spellings of a name must come out the same. */
const tidy = (/** @type {string} */ text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/**
 * @param {ImportField} field
 * @param {Cell[]} cells
 */
function valueOf(field, cells) {
  const [first] = cells;
  if (field !== 'amountDue') return tidy(cells.map(textOf).join(' '));
  return (typeof first === 'object' && first.amount) || tidy(textOf(first).normalize('NFKC'));
}

/**
 * What went wrong before the value reached us, which the form's rules cannot tell.
 * @param {Cell[]} cells
 */
function damageTo(cells) {
  if (cells.length === 0) return 'column_missing';
  const texts = cells.map((cell) => textOf(cell).trim());
  if (texts.some((text) => SPREADSHEET_ERROR.test(text))) return 'cell_error';
  if (texts.some((text) => text.includes('\ufffd'))) return 'unreadable_characters';
  if (cells.some((cell) => typeof cell === 'object' && cell.isDate)) return 'cell_is_date';
  return texts.some((text) => SHOWN_ROUNDED.test(text)) ? 'cell_rounded' : null;
}

/**
 * @param {Row} row
 * @param {Map<ImportField, number[]>} positions
 * @param {Office} office
 * @returns {ImportRow}
 */
function checkRow({ line, cells }, positions, { unverifiedReason, country }) {
  /** @param {ImportField} field */
  const cellsOf = (field) => positions.get(field)?.map((at) => cells[at] ?? '') ?? [];
  // Cut just past the longest limit: too long stays too long, and the answer stays small.
  /** @param {ImportField} field */
  const read = (field) =>
    valueOf(field, cellsOf(field)).slice(0, (isOptional(field) ? LIMITS.note : LIMITS.address) + 2);
  /** @type {Partial<Record<OptionalField, string>>} */
  const optional = {};
  /** @type {Partial<Record<ImportField, string>>} */
  const problems = {};
  const given = OPTIONAL_FIELDS.filter((field) => cellsOf(field).length > 0);
  for (const field of given) {
    const text = read(field);
    const stored = text && isPhone(field) ? readPhone(text, country) : text;
    if (stored === null) problems[field] = 'phone_invalid';
    optional[field] = stored ?? text;
  }
  const values = {
    reference: read('reference'),
    court: read('court'),
    creditorName: read('creditorName'),
    debtorName: read('debtorName'),
    amountDue: read('amountDue'),
    ...optional,
    address: { text: read('address'), verified: false, unverifiedReason },
  };
  const { data, error } = caseInput.safeParse(values);
  const errors = [...REQUIRED_FIELDS, ...given].flatMap((field) => {
    const problem =
      damageTo(cellsOf(field)) ??
      problems[field] ??
      error?.issues.find(({ path }) => path[0] === field)?.message;
    return problem ? [rowError(field, problem)] : [];
  });
  return { line, case: { ...values, amountDue: data?.amountDue ?? values.amountDue }, errors };
}

/**
 * Checks every row against the rules of the case form, and against the rows above it.
 * @param {Sheet} sheet
 * @param {ImportColumns} columns
 * @param {Office} office
 */
export function checkRows(sheet, columns, office) {
  const positions = new Map(
    IMPORT_FIELDS.map((field) => [field, columns.flatMap((to, at) => (to === field ? [at] : []))]),
  );
  // In a CSV, a cell past the last heading means that a stray separator has shifted the values.
  const width = sheet.name === null ? sheet.header?.cells.length : undefined;
  /** @type {Map<string, number>} */
  const firstLines = new Map();

  /** @param {Row} row */
  const countFilled = ({ cells }) =>
    REQUIRED_FIELDS.filter((field) =>
      hasContent(positions.get(field)?.map((at) => cells[at]) ?? []),
    ).length;
  const complete = missingFields(columns).length === 0;
  const rows = complete ? sheet.rows.filter(countFilled) : sheet.rows;

  return rows.map((row) => {
    const checked = checkRow(row, positions, office);
    if (row.hidden) return { ...checked, errors: [rowError(null, 'row_hidden')] };
    if (complete && countFilled(row) <= MOST_FIELDS_OF_A_TOTAL) {
      return { ...checked, errors: [rowError(null, 'not_a_case')] };
    }
    if (width && hasContent(row.cells.slice(width))) {
      return { ...checked, errors: [rowError(null, 'extra_cells')] };
    }
    if (checked.errors.some(({ field }) => field === 'reference')) return checked;

    const key = referenceKey(checked.case.reference);
    const firstLine = firstLines.get(key);
    if (firstLine === undefined) firstLines.set(key, row.line);
    else
      checked.errors.unshift(rowError('reference', 'duplicate_in_file', { line: `${firstLine}` }));
    return checked;
  });
}

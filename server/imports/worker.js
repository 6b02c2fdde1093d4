// Runs on a worker thread, so that other requests are answered meanwhile.
/** @import { Language } from '../../domain/fields.js' */
/** @import { Encoding, ImportColumns, ImportDefaults } from '../../domain/imports/import-schemas.js' */
/** @import { Office } from './check-rows.js' */
/** @import { Fault } from './left-out.js' */
/** @import { Sheet } from './sheet.js' */
import { createHash } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { otherCurrencyIn } from '../../domain/imports/currency.js';
import { LEFT_OUT_WORDS, readImportProblem } from '../../domain/imports/import-problems.js';
import { matchColumns, missingFields } from '../../domain/imports/match-columns.js';
import { fold } from '../../domain/text.js';
import { checkRows } from './check-rows.js';
import { UnreadableFile } from './problems.js';
import { describeColumns, textOf } from './sheet.js';
import { openSource, readSource } from './source.js';

/**
 * @typedef {{ headingsKey?: string, remembered?: boolean, undecided?: number[],
 *   encoding?: Encoding, defaults?: ImportDefaults }} Choices
 * @typedef {{ sheet: string, columns: ImportColumns | null, choices: Choices }} Stored
 *   The sheet travels and is stored as JSON, which the main thread never has to parse. `columns`
 *   is null while they are matched by their headings.
 */

const ACCENT_SAMPLES = 3;
/** Characters in all the cases, which the main thread holds with no ceiling on its memory. */
const MAX_CASES_LENGTH = 12_000_000;
const ADDED_HEADINGS = Object.values(LEFT_OUT_WORDS).flatMap(({ line, cause }) => [line, cause]);

/**
 * The key under which a council remembers how these headings were matched. It ignores the line and
 * cause columns that the download of left-out rows adds, so that file gets the same matching.
 * @param {Sheet} sheet
 */
function keyOfHeadings(sheet) {
  const { headings } = describeColumns(sheet);
  const last = headings.findLastIndex((heading) => heading && !ADDED_HEADINGS.includes(heading));
  if (last < 0) return undefined;
  const folded = headings.slice(0, last + 1).map(fold);
  return createHash('sha256').update(JSON.stringify(folded)).digest('base64url');
}

/** @param {Uint8Array} bytes */
export async function read(bytes) {
  try {
    const source = await readSource(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    return { sheet: JSON.stringify(source), headingsKey: keyOfHeadings(openSource(source).sheet) };
  } catch (error) {
    if (error instanceof UnreadableFile) return { problem: error.problem };
    throw error;
  }
}

/**
 * A few values by which a person can tell whether the encoding is right, debtors' names first.
 * @type {(sheet: Sheet, columns: ImportColumns) => string[]}
 */
function accentedValues({ header, rows }, columns) {
  const names = rows.flatMap(({ cells }) => cells.filter((_, at) => columns[at] === 'debtorName'));
  const cells = [names, rows.flatMap((row) => row.cells), header?.cells ?? []].flat();
  const accented = cells.map(textOf).filter((text) => /[^\0-\x7f\xa0€]/.test(text));
  return [...new Set(accented)].slice(0, ACCENT_SAMPLES).map((text) => text.trim().slice(0, 80));
}

/**
 * A whole column's format may be a template's, so another currency there is told but not refused.
 * @type {(sheet: Sheet, amountColumn: number, currency: string) => string | null}
 */
function currencyOfFormats({ rows }, amountColumn, currency) {
  const found = rows.flatMap(({ cells }) => {
    const cell = cells[amountColumn];
    return (typeof cell === 'object' && otherCurrencyIn(cell.text, currency)) || [];
  });
  return found.length > rows.length / 2 ? found[0] : null;
}

/** @param {Stored & { office: Office }} input */
export function check({ choices, office, ...stored }) {
  const { sheet, ...decoding } = openSource(JSON.parse(stored.sheet), choices.encoding);
  const { headings, samples } = describeColumns(sheet);
  const matching = stored.columns
    ? { columns: stored.columns, undecided: choices.undecided ?? [] }
    : matchColumns(headings, (at) => sheet.rows.map(({ cells }) => textOf(cells[at]).trim()));
  const columns = headings.map((_, at) => matching.columns[at] ?? null);
  const { defaults = {} } = choices;
  const missing = missingFields(headings, columns, defaults);
  const complete = missing.length === 0;
  const formattedIn = currencyOfFormats(sheet, columns.indexOf('amountDue'), office.currency);
  const rows = checkRows(sheet, { headings, columns, defaults, complete, formattedIn }, office);
  if (sumBy(rows, (row) => JSON.stringify(row.case).length) > MAX_CASES_LENGTH) {
    return { problem: readImportProblem('import_too_complex') };
  }

  return {
    sheet: sheet.name,
    otherSheets: sheet.otherSheets,
    headerLine: sheet.header?.line ?? null,
    ...decoding,
    accentedValues: decoding.encodingGuessed ? accentedValues(sheet, columns) : [],
    formattedIn,
    columns: columns.map((field, at) => ({ heading: headings[at], sample: samples[at], field })),
    undecided: matching.undecided.filter((at) => samples[at] && !columns[at]),
    remembered: choices.remembered ?? false,
    defaults,
    missingFields: missing,
    rows,
  };
}

/** @param {Stored & { amountColumn: number, faults: Fault[], language: Language }} input */
export async function leftOut({ sheet: source, choices, amountColumn, faults, language }) {
  const { writeLeftOut } = await import('./left-out.js');
  const { sheet } = openSource(JSON.parse(source), choices.encoding);
  return writeLeftOut(sheet, amountColumn, faults, language);
}

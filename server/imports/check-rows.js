/** @import { OptionalField } from '../../domain/cases/case-fields.js' */
/** @import { ImportColumns, ImportDefaults, ImportField, ImportRow, ImportRowError } from '../../domain/imports/import-schemas.js' */
/** @import { Piece } from './join-cells.js' */
/** @import { Row, Sheet } from './sheet.js' */
import { isOptional, OPTIONAL_FIELDS, REQUIRED_FIELDS } from '../../domain/cases/case-fields.js';
import { referenceKey } from '../../domain/cases/case-rules.js';
import { caseInput } from '../../domain/cases/case-schemas.js';
import { readPhone } from '../../domain/cases/phone.js';
import {
  CURRENCY_HEADING,
  otherCurrencyIn,
  otherCurrencyNamed,
} from '../../domain/imports/currency.js';
import { partOf, simplify } from '../../domain/imports/import-headings.js';
import { rowError } from '../../domain/imports/import-problems.js';
import { IMPORT_FIELDS } from '../../domain/imports/import-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { asSeen } from '../../domain/text.js';
import { hasMainPart, joinAddress, joinNotes, joinTexts, tidy } from './join-cells.js';
import { hasContent, isFilled, textOf } from './sheet.js';

/**
 * @typedef {{ unverifiedReason: string, country: string, currency: string }} Office
 * @typedef {{ headings: string[], columns: ImportColumns, defaults: ImportDefaults }} Layout
 * @typedef {(field: ImportField) => Piece[]} PiecesOf
 */

const SPREADSHEET_ERROR =
  /^#(?:N\/A|REF!|VALUE!|VALEUR!|DIV\/0!|NAME\?|NOM\?|NUM!|NOMBRE!|NULL?!|SPILL!|CALC!|#+)$/;
const MOST_VALUES_OF_A_TOTAL = 2;
const A_TOTAL = /^(?:(?:sous|sub|grand)[- ]?)?(?:totals?|totaux|المجموع)(?![^\s:])/i;
const SHOWN_ROUNDED = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i;

/**
 * What went wrong before the value reached us, which the form's rules cannot tell.
 * @param {ImportField} field
 * @param {Piece[]} pieces
 */
function damageTo(field, pieces) {
  const texts = pieces.map(({ cell }) => textOf(cell).trim());
  if (texts.some((text) => text.includes('\ufffd'))) return 'unreadable_characters';
  // A note may well be a date, and a spoilt one is no reason to lose the case.
  if (isOptional(field)) return null;
  if (texts.some((text) => SPREADSHEET_ERROR.test(text))) return 'cell_error';
  if (pieces.some(({ cell }) => typeof cell === 'object' && cell.isDate)) return 'cell_is_date';
  return texts.some((text) => SHOWN_ROUNDED.test(text)) ? 'cell_rounded' : null;
}

/** @param {Piece[]} pieces */
function amountOf([first]) {
  const cell = first?.cell;
  return (typeof cell === 'object' && cell.amount) || tidy(textOf(cell).normalize('NFKC'));
}

/**
 * What is not one phone number, such as two of them, is kept in the notes.
 * @type {(piecesOf: PiecesOf, country: string) => Partial<Record<OptionalField, string>>}
 */
function readOptional(piecesOf, country) {
  const given = OPTIONAL_FIELDS.filter((field) => piecesOf(field).length > 0);
  const texts = Object.fromEntries(
    given.map((field) => [field, joinTexts(piecesOf(field)).slice(0, LIMITS.note)]),
  );
  const phones = piecesOf('debtorPhone');
  const typed = texts.debtorPhone;
  const phone = typed && readPhone(typed.slice(0, LIMITS.name), country);
  const notes = [...piecesOf('accessNotes'), ...(phone === null ? phones : [])];
  return {
    ...texts,
    ...(phones.length > 0 && { debtorPhone: phone ?? '' }),
    ...(notes.length > 0 && { accessNotes: joinNotes(notes).slice(0, LIMITS.note) }),
  };
}

/** @type {(piecesOf: PiecesOf, rowCurrency: string, defaults: ImportDefaults, office: Office) => Omit<ImportRow, 'line'>} */
function checkRow(piecesOf, rowCurrency, defaults, { unverifiedReason, country, currency }) {
  // Cut just past the longest limit: too long stays too long, and the answer stays small.
  const cut = (/** @type {string} */ text) => text.slice(0, LIMITS.address + 2);
  const read = (/** @type {ImportField} */ field) => cut(joinTexts(piecesOf(field)));
  const values = {
    reference: asSeen(read('reference')),
    court: read('court') || (defaults.court ?? ''),
    creditorName: read('creditorName') || (defaults.creditorName ?? ''),
    debtorName: read('debtorName'),
    amountDue: cut(amountOf(piecesOf('amountDue'))),
    ...readOptional(piecesOf, country),
    address: {
      text: cut(joinAddress(piecesOf('address'), country)),
      verified: false,
      unverifiedReason,
    },
  };
  const { data, error } = caseInput.safeParse(values);

  /** @type {(field: ImportField) => ImportRowError | false} */
  function errorIn(field) {
    const pieces = piecesOf(field);
    const damage = damageTo(field, pieces);
    if (damage) return rowError(field, damage);
    const issue = error?.issues.find(({ path }) => path[0] === field);
    if (issue) return rowError(field, pieces.length > 0 ? issue.message : 'column_missing');
    if (field === 'address') return !hasMainPart(pieces) && rowError(field, 'street_missing');
    if (field === 'debtorName') return !hasMainPart(pieces) && rowError(field, 'surname_missing');
    if (field !== 'amountDue') return false;
    const found =
      otherCurrencyIn(`${values.amountDue} ${pieces[0].heading}`, currency) ??
      (rowCurrency && otherCurrencyNamed(rowCurrency, currency));
    return found ? rowError(field, 'other_currency', { found, currency }) : false;
  }
  const errors = IMPORT_FIELDS.map(errorIn).filter((found) => found !== false);
  const amountDue = (errors.length === 0 && data?.amountDue) || values.amountDue;
  return { case: { ...values, amountDue }, errors };
}

/**
 * Checks every row against the rules of the case form, and against the good rows above it.
 * @param {Sheet} sheet
 * @param {Layout & { complete: boolean, formattedIn: string | null }} layout
 * @param {Office} office
 * @returns {ImportRow[]}
 */
export function checkRows(sheet, { headings, columns, defaults, complete, formattedIn }, office) {
  const described = columns.map((field, at) => {
    const part = partOf(headings[at]);
    return {
      at,
      field,
      heading: headings[at],
      part: part?.field === field ? part.name : undefined,
    };
  });
  const byField = new Map(
    IMPORT_FIELDS.map((field) => [field, described.filter((column) => column.field === field)]),
  );
  const currencyAt = headings.findIndex((heading) => CURRENCY_HEADING.test(simplify(heading)));
  // In a CSV, a cell past the last heading means that a stray separator has shifted the values.
  const width = sheet.name === null ? sheet.header?.cells.length : undefined;
  /** @type {Map<string, number>} */
  const goodLines = new Map();

  /** @type {(row: Row, reference: string, valueCount: number) => string | undefined} */
  function faultOfWholeRow({ hidden, cells }, reference, valueCount) {
    if (hidden) return 'row_hidden';
    if (complete && (valueCount <= MOST_VALUES_OF_A_TOTAL || A_TOTAL.test(reference)))
      return 'not_a_case';
    return width && hasContent(cells.slice(width)) ? 'extra_cells' : undefined;
  }

  return sheet.rows.flatMap((row) => {
    const { line, cells } = row;
    /** @type {PiecesOf} */
    const piecesOf = (field) =>
      byField
        .get(field)
        ?.map(({ at, heading, part }) => ({ cell: cells[at] ?? '', heading, part })) ?? [];
    const texts = REQUIRED_FIELDS.flatMap((field) => {
      const filled = piecesOf(field).find(({ cell }) => isFilled(cell));
      return filled ? textOf(filled.cell) : [];
    });
    if (complete && texts.length === 0) return [];

    const amount = cells[columns.indexOf('amountDue')];
    const drawnIn = typeof amount === 'object' && otherCurrencyIn(amount.text, office.currency);
    const rowCurrency =
      drawnIn && drawnIn !== formattedIn ? drawnIn : textOf(cells[currencyAt]).trim();
    const checked = { line, ...checkRow(piecesOf, rowCurrency, defaults, office) };
    const fault = faultOfWholeRow(row, checked.case.reference, new Set(texts).size);
    if (fault) return { ...checked, errors: [rowError(null, fault)] };

    const key = referenceKey(checked.case.reference);
    const goodLine = goodLines.get(key);
    if (goodLine) {
      checked.errors.unshift(rowError('reference', 'duplicate_in_file', { line: `${goodLine}` }));
    } else if (checked.errors.length === 0) goodLines.set(key, line);
    return checked;
  });
}

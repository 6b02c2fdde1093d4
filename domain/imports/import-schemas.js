/** @import { CaseField } from '../cases/case-fields.js' */
import * as z from 'zod';
import { FIELD_NAMES, isPhone, mapOptional } from '../cases/case-fields.js';
import { language, name, oneOf } from '../fields.js';

export const IMPORT_FIELDS = /** @type {[CaseField, ...CaseField[]]} */ (FIELD_NAMES);

/** @typedef {(typeof IMPORT_FIELDS)[number]} ImportField */

export const MAX_IMPORT_COLUMNS = 256;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A CSV that is not in Unicode is in one of these, and does not say which. */
export const GUESSED_ENCODINGS = /** @type {const} */ ([
  'windows-1252',
  'windows-1256',
  'macintosh',
]);
const ENCODINGS = /** @type {const} */ (['utf-8', 'utf-16le', 'utf-16be', ...GUESSED_ENCODINGS]);

/** A client's own sheet seldom names these, since they are the same on every row. */
const importDefaults = z.object({ court: name.optional(), creditorName: name.optional() });
export const DEFAULT_FIELDS = importDefaults.keyof().options;

/**
 * Names and addresses often come in several columns, which are joined.
 * @param {ImportField} field
 */
export const takesSeveralColumns = (field) =>
  field !== 'reference' && field !== 'amountDue' && !isPhone(field);

/** What is not sent stays as it was. */
export const importChangesInput = z.object({
  /** For each column of the file, the field that it fills, or null to leave it out. */
  columns: z
    .array(oneOf(IMPORT_FIELDS).nullable())
    .max(MAX_IMPORT_COLUMNS, `too_many:${MAX_IMPORT_COLUMNS}`)
    .refine(
      (columns) =>
        columns.every(
          (field, index) =>
            !field || takesSeveralColumns(field) || columns.indexOf(field) === index,
        ),
      'column_used_twice',
    )
    .optional(),
  /** With `columns`: those that the person has yet to decide on. */
  undecided: z.array(z.int().min(0)).max(MAX_IMPORT_COLUMNS).optional(),
  encoding: oneOf(ENCODINGS).optional(),
  defaults: importDefaults.optional(),
});

export const leftOutQuery = z.object({ language: language.optional() });

/** Lists at most `limit` rows of each kind: good, already imported, to correct. */
export const importPreviewQuery = z.object({ limit: z.coerce.number().int().min(0).optional() });

const field = z.enum(IMPORT_FIELDS);

const rowError = z.object({
  /** Null when the row as a whole is at fault. */
  field: field.nullable(),
  code: z.string(),
  params: z.record(z.string(), z.string()),
  message: z.string(),
});

const importRow = z.object({
  line: z.number(),
  /** What will be saved or, when the row has errors, what was read. */
  case: z.object({
    reference: z.string(),
    court: z.string(),
    creditorName: z.string(),
    debtorName: z.string(),
    amountDue: z.string(),
    /** These are there when a column fills them. */
    ...mapOptional(() => z.string().optional()),
    address: z.object({ text: z.string(), verified: z.boolean(), unverifiedReason: z.string() }),
  }),
  errors: z.array(rowError),
  /** Nothing is wrong with the row, but the council already has its case. */
  alreadyImported: z.boolean().optional(),
});

export const importPreviewSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  /** The sheet that was read, and those with content that were not. */
  sheet: z.string().nullable(),
  otherSheets: z.array(z.string()),
  headerLine: z.number().nullable(),
  /** Null for a workbook. */
  encoding: z.enum(ENCODINGS).nullable(),
  encodingGuessed: z.boolean(),
  accentedValues: z.array(z.string()),
  /** Another currency than the council's, in which a workbook draws its amounts. */
  formattedIn: z.string().nullable(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), field: field.nullable() })),
  /** The indexes of the columns whose headings repeat or are unclear. */
  undecided: z.array(z.number()),
  /** The columns are matched as the council matched these headings before. */
  remembered: z.boolean(),
  defaults: z.object({ court: z.string().optional(), creditorName: z.string().optional() }),
  missingFields: z.array(field),
  counts: z.object({ good: z.number(), faulty: z.number() }),
  /** How many of the faulty rows were imported before. */
  alreadyImported: z.number(),
  rows: z.array(importRow),
  expiresAt: z.string(),
});

export const importResultSchema = z.object({
  id: z.string(),
  created: z.number(),
  skipped: z.number(),
  caseIds: z.array(z.string()),
});

/** @typedef {(ImportField | null)[]} ImportColumns */
/** @typedef {{ columns: ImportColumns, undecided: number[] }} Matching */
/** @typedef {(typeof ENCODINGS)[number]} Encoding */
/** @typedef {z.infer<typeof importDefaults>} ImportDefaults */
/** @typedef {z.infer<typeof importChangesInput>} ImportChanges */
/** @typedef {z.infer<typeof rowError>} ImportRowError */
/** @typedef {z.infer<typeof importRow>} ImportRow */
/** @typedef {z.infer<typeof importPreviewSchema>} ImportPreview */
/** @typedef {z.infer<typeof importResultSchema>} ImportResult */

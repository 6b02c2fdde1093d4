/** @import { CaseField } from '../cases/case-fields.js' */
import * as z from 'zod';
import { FIELD_NAMES, isPhone, mapOptional } from '../cases/case-fields.js';
import { oneOf } from '../fields.js';

export const IMPORT_FIELDS = /** @type {[CaseField, ...CaseField[]]} */ (FIELD_NAMES);

/** @typedef {(typeof IMPORT_FIELDS)[number]} ImportField */

export const MAX_IMPORT_COLUMNS = 256;

/**
 * Names and addresses often come in several columns, which are joined from left to right.
 * @param {ImportField} field
 */
export const takesSeveralColumns = (field) =>
  field !== 'reference' && field !== 'amountDue' && !isPhone(field);

/** For each column of the file, the field that it fills, or null to leave it out. */
export const importColumnsInput = z.object({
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
    ),
});

/** Lists at most `limit` good rows and as many with errors. The counts always cover all of them. */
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
});

export const importPreviewSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  /** The sheet that was read, and those with content that were not. */
  sheet: z.string().nullable(),
  otherSheets: z.array(z.string()),
  headerLine: z.number().nullable(),
  columns: z.array(z.object({ heading: z.string(), sample: z.string(), field: field.nullable() })),
  missingFields: z.array(field),
  counts: z.object({ good: z.number(), faulty: z.number() }),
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
/** @typedef {z.infer<typeof rowError>} ImportRowError */
/** @typedef {z.infer<typeof importRow>} ImportRow */
/** @typedef {z.infer<typeof importPreviewSchema>} ImportPreview */
/** @typedef {z.infer<typeof importResultSchema>} ImportResult */

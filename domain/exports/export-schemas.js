import * as z from 'zod';
import { language, oneOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { periodInput } from '../finance/periods.js';

export const EXPORT_SCOPES = /** @type {const} */ (['finance', 'cases', 'tasks']);
export const CSV_DIALECTS = /** @type {const} */ (['comma', 'semicolon']);

export const exportInput = periodInput(LIMITS.exportDays).safeExtend({
  scope: oneOf(EXPORT_SCOPES),
  language: language.optional(),
  dialect: oneOf(CSV_DIALECTS).optional(),
});

/**
 * `fileUrl` is there only from the moment the file is ready until `expiresAt`. With `ownOnly`, the
 * person's role keeps the file to their own tasks or cases.
 */
export const exportSchema = z.object({
  id: z.string(),
  userId: z.string(),
  scope: z.enum(EXPORT_SCOPES),
  from: z.string(),
  to: z.string(),
  language,
  dialect: z.enum(CSV_DIALECTS),
  ownOnly: z.boolean(),
  status: z.enum(['queued', 'ready', 'failed']),
  failure: z.string().nullable(),
  rowsWritten: z.number(),
  rowCount: z.number().nullable(),
  fileName: z.string(),
  fileUrl: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string().nullable(),
});

/** @typedef {(typeof EXPORT_SCOPES)[number]} ExportScope */
/** @typedef {(typeof CSV_DIALECTS)[number]} CsvDialect */
/** @typedef {z.output<typeof exportInput>} ExportInput */
/** @typedef {z.infer<typeof exportSchema>} ExportJob */
/** @typedef {ExportJob['status']} ExportStatus */

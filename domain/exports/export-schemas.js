import * as z from 'zod';
import { caseFilter } from '../cases/case-schemas.js';
import { date, language, name, oneOf } from '../fields.js';
import { LIMITS } from '../limits.js';
import { periodInput } from '../finance/periods.js';
import { taskFilter } from '../tasks/task-inputs.js';

export const EXPORT_SCOPES = /** @type {const} */ (['finance', 'creditors', 'cases', 'tasks']);
export const EXPORT_FORMATS = /** @type {const} */ (['csv', 'xlsx']);
/** A file of visit reports is asked for apart, and is then an export like the others. */
export const JOB_SCOPES = /** @type {const} */ ([...EXPORT_SCOPES, 'reports']);
const JOB_FORMATS = /** @type {const} */ ([...EXPORT_FORMATS, 'pdf']);
export const CSV_DIALECTS = /** @type {const} */ (['comma', 'semicolon']);

export const exportPeriod = periodInput(LIMITS.exportDays);

export const linesFilter = z.strictObject({ creditor: name });

/**
 * A criterion that was passed over would put more in the file than was asked for.
 * @type {Partial<Record<ExportScope, z.ZodType>>}
 */
const LIST_FILTERS = {
  finance: linesFilter,
  cases: caseFilter.strict(),
  tasks: taskFilter.strict(),
};
const noFilter = z.never('filter_not_taken');

// The first five keep their order of 1.1.0: a receipt's fingerprint depends on it.
export const exportInput = z
  .object({
    from: date.optional(),
    to: date.optional(),
    scope: oneOf(EXPORT_SCOPES),
    language: language.optional(),
    dialect: oneOf(CSV_DIALECTS).optional(),
    format: oneOf(EXPORT_FORMATS).optional().describe('`csv`, unless given'),
    filter: z
      .record(z.string(), z.unknown())
      .optional()
      .describe(
        'The query of `GET /cases` or `GET /tasks`, with which the period may be left out. For `finance`, `{creditor}`',
      ),
  })
  .superRefine(({ from, to, scope, filter }, context) => {
    /** @type {(schema: z.ZodType, value: unknown, place: string[]) => void} */
    const check = (schema, value, place) =>
      schema.safeParse(value).error?.issues.forEach(({ path, message }) => {
        context.addIssue({ code: 'custom', path: [...place, ...path], message });
      });
    if (filter) check(LIST_FILTERS[scope] ?? noFilter, filter, ['filter']);
    if (!filter || scope === 'finance' || from || to) check(exportPeriod, { from, to }, []);
  });

/**
 * `fileUrl` is there only from the moment the file is ready until `expiresAt`. With `ownOnly`, the
 * person's role keeps the file to their own tasks or cases.
 */
export const exportSchema = z.object({
  id: z.string(),
  userId: z.string(),
  scope: z.enum(JOB_SCOPES),
  from: z.string(),
  to: z.string(),
  language,
  dialect: z.enum(CSV_DIALECTS),
  format: z.enum(JOB_FORMATS),
  /** It was asked for with a `filter`. */
  ofList: z.boolean(),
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

/** @typedef {(typeof EXPORT_SCOPES)[number]} SheetScope */
/** @typedef {(typeof JOB_SCOPES)[number]} ExportScope */
/** @typedef {(typeof EXPORT_FORMATS)[number]} SheetFormat */
/** @typedef {(typeof JOB_FORMATS)[number]} ExportFormat */
/** @typedef {(typeof CSV_DIALECTS)[number]} CsvDialect */
/** @typedef {z.output<typeof exportInput>} ExportInput */
/** @typedef {z.infer<typeof exportSchema>} ExportJob */
/** @typedef {ExportJob['status']} ExportStatus */

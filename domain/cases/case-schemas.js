/** @import { TextField } from './case-fields.js' */
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import { addressInput, addressSchema } from './address-schemas.js';
import { CASE_FIELDS, mapOptional } from './case-fields.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { sortOrder, totalQuery } from '../sorting.js';
import { progressSchema, VISIT_OUTCOMES } from '../tasks/progress.js';

export const CASE_STATUSES = /** @type {const} */ (['open', 'in_progress', 'closed', 'archived']);

/** @typedef {(typeof CASE_STATUSES)[number]} CaseStatus */

/** @typedef {{ [Name in TextField]: (typeof CASE_FIELDS)[Name]['input'] }} TextInputs */
const { address, ...texts } = mapValues(CASE_FIELDS, ({ input }) => input);

// The address comes last, as in 1.1.0: a receipt's fingerprint depends on the order.
export const caseInput = z.object({ .../** @type {TextInputs} */ (texts), address: addressInput });

const { shape } = caseInput;

/**
 * What is left out or restricted stays as it is. Null or an empty text clears an optional field,
 * and null leaves a required one. An address is checked only if it moves.
 */
const caseEdits = caseInput.partial().extend({
  creditorName: shape.creditorName.nullish(),
  debtorName: shape.debtorName.nullish(),
  amountDue: shape.amountDue.nullish(),
  address: z.object(addressInput.shape).optional(),
});

export const casePatch = caseEdits.extend({
  version: field.version,
  status: field.oneOf(CASE_STATUSES).optional(),
  reason: field.optionalText(LIMITS.note),
});

/** `none` is no visit yet. `unserved` is no handing-over at any visit, or no visit. */
export const OUTCOME_FILTERS = /** @type {const} */ (['unserved', 'none', ...VISIT_OUTCOMES]);
export const CASE_SORTS = /** @type {const} */ (['reference', 'opened', 'lastVisit']);

/** `from` and `to` are days of opening, both included. The two switches keep to active cases. */
export const caseFilter = z.object({
  q: field.search,
  status: field.oneOf(CASE_STATUSES).optional(),
  court: field.name.optional(),
  creditor: field.name.optional(),
  lastOutcome: field.oneOf(OUTCOME_FILTERS).optional(),
  from: field.date.optional(),
  to: field.date.optional(),
  addressToVerify: field.switchedOn,
  withoutTask: field.switchedOn,
  groupId: field.id.optional().describe('The cases of a notification about several'),
  sort: field.oneOf(CASE_SORTS).optional(),
  order: sortOrder,
});

/** With `ids`, the answer is the visible cases among them, and the filters do not apply. */
export const caseQuery = caseFilter.extend(field.pageQuery.shape).extend({
  total: totalQuery,
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(field.ids.max(LIMITS.pageSize, `too_many:${LIMITS.pageSize}`))
    .optional(),
});

/** Null stands for "Restricted" or, in an optional field, for nothing. */
export const caseSchema = z.object({
  id: z.string(),
  reference: z.string(),
  court: z.string(),
  status: z.enum(CASE_STATUSES),
  creditorName: z.string().nullable(),
  debtorName: z.string().nullable(),
  amountDue: z.string().nullable(),
  /** Left to pay: the amount due, plus fees and costs, less collections. Never negative. */
  balance: z.string().nullable(),
  ...mapOptional(() => z.string().nullable()),
  progress: progressSchema,
  /** Something was handed over, at any of its visits. */
  served: z.boolean(),
  /** It is open and unserved, and has no task but cancelled ones: what `withoutTask` keeps. */
  awaitsTask: z.boolean(),
  /** The first day of return among its open tasks. Left out if there is none. */
  returnOn: z.string().optional(),
  /** Why one of them is blocked, for those who see all tasks and the parties. */
  blockedReason: z.string().optional(),
  address: addressSchema,
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
});

/** @typedef {z.output<typeof caseInput>} CaseInput */
/** @typedef {z.infer<typeof caseSchema>} Case */
/** @typedef {z.output<typeof caseEdits>} CaseEdits */
/** @typedef {z.output<typeof casePatch>} CasePatch */
/** @typedef {z.output<typeof caseFilter>} CaseFilter */

import * as z from 'zod';
import { addressInput, addressSchema } from './address-schemas.js';
import * as field from '../fields.js';
import { LIMITS, REFERENCE_LENGTH } from '../limits.js';

export const CASE_STATUSES = /** @type {const} */ (['open', 'in_progress', 'closed', 'archived']);

/** @typedef {(typeof CASE_STATUSES)[number]} CaseStatus */

export const caseInput = z.object({
  reference: field.text(REFERENCE_LENGTH.max, REFERENCE_LENGTH.min),
  court: field.name,
  creditorName: field.name,
  debtorName: field.name,
  amountDue: field.amount,
  address: addressInput,
});

/** What is left out, null or restricted stays as it is. An address is checked only if it moves. */
const caseEdits = z.object({
  reference: caseInput.shape.reference.optional(),
  court: caseInput.shape.court.optional(),
  creditorName: caseInput.shape.creditorName.nullish(),
  debtorName: caseInput.shape.debtorName.nullish(),
  amountDue: caseInput.shape.amountDue.nullish(),
  address: z.object(addressInput.shape).optional(),
});

export const casePatch = caseEdits.extend({
  version: field.version,
  status: field.oneOf(CASE_STATUSES).optional(),
  reason: field.optionalText(LIMITS.note),
});

const switchedOn = z.union([z.boolean(), z.stringbool()]).optional();

/** `from` and `to` are days of opening, both included. The two switches keep to active cases. */
export const caseFilter = z.object({
  q: field.search,
  status: field.oneOf(CASE_STATUSES).optional(),
  court: field.name.optional(),
  from: field.date.optional(),
  to: field.date.optional(),
  addressToVerify: switchedOn,
  withoutTask: switchedOn,
});

/** With `ids`, the answer is the visible cases among them, and the filters do not apply. */
export const caseQuery = caseFilter.extend(field.pageQuery.shape).extend({
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(field.ids.max(LIMITS.pageSize, `too_many:${LIMITS.pageSize}`))
    .optional(),
});

/** Null stands for "Restricted". */
export const caseSchema = z.object({
  id: z.string(),
  reference: z.string(),
  court: z.string(),
  status: z.enum(CASE_STATUSES),
  creditorName: z.string().nullable(),
  debtorName: z.string().nullable(),
  amountDue: z.string().nullable(),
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

import * as z from 'zod';
import { addressInput, addressSchema } from './address-schemas.js';
import { amount, name, text } from './fields.js';
import { REFERENCE_LENGTH } from './limits.js';

export const CASE_STATUSES = /** @type {const} */ (['open', 'in_progress', 'closed', 'archived']);

/** @typedef {(typeof CASE_STATUSES)[number]} CaseStatus */

export const caseInput = z.object({
  reference: text(REFERENCE_LENGTH.max, REFERENCE_LENGTH.min),
  court: name,
  creditorName: name,
  debtorName: name,
  amountDue: amount,
  address: addressInput,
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

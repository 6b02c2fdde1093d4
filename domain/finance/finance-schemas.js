import * as z from 'zod';
import {
  amount,
  date,
  id,
  ids,
  name,
  oneOf,
  optionalText,
  pageQuery,
  person,
  reason,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { periodInput } from './periods.js';

export const LINE_KINDS = /** @type {const} */ (['fee', 'cost', 'collection']);
/** What can be added to many cases at once. */
export const CHARGE_KINDS = /** @type {const} */ (['fee', 'cost']);
export const PAYMENT_METHODS = /** @type {const} */ (['cash', 'cheque', 'card', 'transfer']);

/** Ten years. */
const REPORT_DAYS = 3653;

/** Asks for the lines that have no agent. */
export const NO_AGENT = 'none';

export const lineInput = z.object({
  caseId: id,
  kind: oneOf(LINE_KINDS),
  amount,
  date,
  agentId: id.nullish(),
  method: oneOf(PAYMENT_METHODS).nullish(),
  label: optionalText(LIMITS.name),
});

export const bulkLineInput = lineInput
  .omit({ caseId: true })
  .extend({ caseIds: ids, kind: oneOf(CHARGE_KINDS) });

export const reversalInput = z.object({ reason, date: date.optional() });

export const closingInput = z.object({ through: date });

export const reopeningInput = z.object({
  from: date.optional().describe('The first day to open again. Without it, all are.'),
  reason,
});

export const booksSchema = z.object({ closedThrough: z.string().nullable() });

export const reportQuery = periodInput(REPORT_DAYS);

export const linesQuery = pageQuery
  .extend({
    caseId: id.optional(),
    creditor: name.optional(),
    agentId: z.union([id, z.literal(NO_AGENT)]).optional(),
    kind: oneOf(LINE_KINDS).optional(),
    from: date.optional(),
    to: date.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'end_before_start',
  });

/**
 * A reversal has a negative amount. `reason` and `label` are null for those who may not read
 * others' notes.
 */
export const lineSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  caseReference: z.string(),
  kind: z.enum(LINE_KINDS),
  amount: z.string(),
  date: z.string(),
  agentId: z.string().nullable(),
  agent: person.nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  label: z.string().nullable(),
  /** For a collection that was taken at the door. */
  payment: z.object({ id: z.string(), receiptNumber: z.string() }).nullable(),
  /** Its cash or cheque has yet to be handed over. */
  withAgent: z.boolean(),
  reversesId: z.string().nullable(),
  reversedById: z.string().nullable(),
  reason: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
});

export const totalsSchema = z.object({
  billed: z.string(),
  costs: z.string(),
  collected: z.string(),
});

export const balanceSchema = totalsSchema.extend({
  amountDue: z.string(),
  balance: z.string(),
  overpaid: z.string(),
});

export const reportSchema = totalsSchema.extend({
  from: z.string(),
  to: z.string(),
  outstanding: z.string(),
  byMonth: z.array(totalsSchema.extend({ month: z.string() })),
  byAgent: z.array(
    totalsSchema.extend({ agentId: z.string().nullable(), agent: person.nullable() }),
  ),
});

/** @typedef {(typeof LINE_KINDS)[number]} LineKind */
/** @typedef {(typeof PAYMENT_METHODS)[number]} PaymentMethod */
/** @typedef {z.output<typeof lineInput>} LineInput */
/** @typedef {z.output<typeof bulkLineInput>} BulkLineInput */
/** @typedef {z.output<typeof reopeningInput>} ReopeningInput */
/** @typedef {z.infer<typeof booksSchema>} ClosedBooks */
/** @typedef {z.output<typeof reversalInput>} ReversalInput */
/** @typedef {Omit<z.output<typeof linesQuery>, 'cursor' | 'limit'>} LineFilter */
/** @typedef {z.infer<typeof lineSchema>} FinanceLine */
/** @typedef {z.infer<typeof totalsSchema>} Totals */
/** @typedef {z.infer<typeof balanceSchema>} CaseBalance */
/** @typedef {z.infer<typeof reportSchema>} FinanceReport */

import * as z from 'zod';
import * as field from '../fields.js';
import { PAYMENT_METHODS } from './finance-schemas.js';
import { toCents } from './money.js';

/** `held` waits for a manager. `void` was reversed, or dismissed while it was held. */
const PAYMENT_STATUSES = /** @type {const} */ (['booked', 'held', 'void']);

/** What the debtor hands over, before the phone has given it a number. */
export const tenderInput = z.object({
  amount: field.amount.refine((amount) => toCents(amount) !== 0, 'amount_zero'),
  method: field.oneOf(PAYMENT_METHODS),
});

export const paymentInput = tenderInput.extend({
  receiptNumber: field.text(40).describe('A series, then a counter: `K7M2QX-0001`'),
});

export const paymentsQuery = field.pageQuery.extend({
  agentId: field.id.optional().describe('The caller, unless given'),
  withAgent: z.stringbool().optional().describe('Only cash and cheques not yet handed over'),
});

export const handOverInput = z.object({ paymentIds: field.ids });

const method = z.enum(PAYMENT_METHODS);
const status = z.enum(PAYMENT_STATUSES);

/** A payment as its visit shows it. It has no id or status until the server has it. */
export const visitPaymentSchema = z.object({
  id: z.string().optional(),
  amount: z.string(),
  method,
  receiptNumber: z.string(),
  status: status.optional(),
});

export const paymentSchema = z.object({
  id: z.string(),
  /** Its visit's Idempotency-Key, for its agent alone. */
  key: z.string().nullable(),
  receiptNumber: z.string(),
  amount: z.string(),
  method,
  /** The time at the door, even where its collection is dated later. */
  at: z.string(),
  status,
  agent: field.person,
  caseId: z.string().nullable(),
  caseReference: z.string(),
  creditorName: z.string().nullable(),
  debtorName: z.string().nullable(),
  /** Its collection, once it has been booked. */
  lineId: z.string().nullable(),
  handedOverAt: z.string().nullable(),
});

/** Cash and cheques that an agent has yet to hand over. */
const holdingSchema = z.object({ cash: z.string(), cheque: z.string(), count: z.number() });

export const paymentPage = field.pageOf(paymentSchema).extend({ holding: holdingSchema });

export const cashReportSchema = z.object({
  byAgent: z.array(holdingSchema.extend({ agent: field.person })),
  /** Runs of receipt numbers that never arrived, though a later one did. */
  gaps: z.array(z.object({ agent: field.person, first: z.string(), last: z.string() })),
});

/** @typedef {import('./finance-schemas.js').PaymentMethod} PaymentMethod */
/** @typedef {(typeof PAYMENT_STATUSES)[number]} PaymentStatus */
/** @typedef {z.output<typeof tenderInput>} Tender */
/** @typedef {z.output<typeof paymentInput>} PaymentInput */
/** @typedef {z.infer<typeof visitPaymentSchema>} VisitPayment */
/** @typedef {z.infer<typeof paymentSchema>} Payment */
/** @typedef {z.infer<typeof holdingSchema>} Holding */
/** @typedef {z.infer<typeof paymentPage>} PaymentPage */
/** @typedef {z.infer<typeof cashReportSchema>} CashReport */

import * as z from 'zod';
import { placeSchema } from '../cases/address-schemas.js';
import { CASE_STATUSES } from '../cases/case-schemas.js';
import { CHECK_FAILURES } from './check-in.js';
import { person } from '../fields.js';
import { visitPaymentSchema } from '../finance/payment-schemas.js';
import { progressSchema, VISIT_OUTCOMES } from './progress.js';

export const TASK_TYPES = /** @type {const} */ ([
  'service',
  'seizure',
  'inventory',
  'report',
  'other',
]);
export const TASK_STATUSES = /** @type {const} */ ([
  'assigned',
  'in_progress',
  'blocked',
  'done',
  'cancelled',
]);
const EVENT_KINDS = /** @type {const} */ ([
  'assigned',
  'status',
  'not_applied',
  'note',
  'check_in',
  'visit',
  'position_corrected',
  'location_lifted',
  'instructions_changed',
  'rescheduled',
  'withdrawn',
  'reinstated',
]);

const status = z.enum(TASK_STATUSES);

/** The position is for its author and for managers; deletion of the author's data clears the figures. */
export const checkSchema = z.object({
  id: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  passed: z.boolean(),
  failure: z.enum(CHECK_FAILURES).nullable(),
  /** The address has moved since. */
  voided: z.boolean(),
});

const visitSchema = z.object({
  id: z.string(),
  outcome: z.enum(VISIT_OUTCOMES),
  recipientName: z.string().nullable(),
  recipientCapacity: z.string().nullable(),
  checkId: z.string().nullable(),
  returnOn: z.string().nullable(),
  /** Taken at the visit, and not received yet. */
  photosToCome: z.number(),
  /** For the visit's author, and for those who see finances. */
  payment: visitPaymentSchema.optional(),
});

/** A check-in or a visit has the same id as its event. */
export const taskEventSchema = z.object({
  id: z.string(),
  taskId: z.string(),
  kind: z.enum(EVENT_KINDS),
  userId: z.string(),
  user: person,
  /** The write's Idempotency-Key, for its author alone. */
  key: z.string().nullable(),
  at: z.string(),
  receivedAt: z.string(),
  timeUnconfirmed: z.boolean(),
  fromStatus: status.nullable(),
  toStatus: status.nullable(),
  note: z.string().nullable(),
  /** A note or a recipient exists but is not for this reader. */
  restricted: z.boolean(),
  /** Why a `not_applied` change was refused. */
  refusal: z.string().nullable(),
  assignee: person.nullable(),
  /** On a `rescheduled` event alone. */
  due: z.object({ from: z.string(), to: z.string() }).optional(),
  check: checkSchema.nullable(),
  visit: visitSchema.nullable(),
});

export const taskSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  caseReference: z.string(),
  caseStatus: z.enum(CASE_STATUSES),
  creditorName: z.string().nullable(),
  debtorName: z.string().nullable(),
  debtorPhone: z.string().nullable(),
  accessNotes: z.string().nullable(),
  /** What is left to pay on the case. */
  balance: z.string().nullable(),
  instructions: z.string().nullable(),
  /** The day to return, if its latest visit named one. */
  returnOn: z.string().nullable(),
  progress: progressSchema,
  /** The note with which it was blocked, while it is. */
  blockedReason: z.string().nullable(),
  /** Once it is done: the time of the tap, which may be days before the server heard of it. */
  doneAt: z.string().optional(),
  address: placeSchema,
  /** Only where the case has moved since the task was finished. Searches go by this one. */
  caseAddress: z.string().optional(),
  assigneeId: z.string(),
  assignee: person,
  type: z.enum(TASK_TYPES),
  dueAt: z.string(),
  status,
  /** A manager has called off the started work. It keeps its status, and is not open. */
  withdrawn: z.boolean(),
  requiresLocation: z.boolean(),
  updatedAt: z.string(),
  version: z.number(),
});

/** Events stand in the order in which the server received them. */
export const taskDetailSchema = taskSchema.extend({
  events: z.array(taskEventSchema),
  /** Some older events were left out. */
  shortened: z.literal(true).optional(),
});

/** The answer to a write that was applied to a task which its author may no longer see. */
export const outOfSightSchema = z.object({ id: z.string(), visible: z.literal(false) });

export const taskCountsSchema = z.object({
  open: z.number(),
  overdue: z.number(),
  today: z.number(),
});

/** @typedef {(typeof TASK_TYPES)[number]} TaskType */
/** @typedef {(typeof TASK_STATUSES)[number]} TaskStatus */
/** @typedef {import('./progress.js').VisitOutcome} VisitOutcome */
/** @typedef {z.infer<typeof taskEventSchema>} TaskEvent */
/** @typedef {z.infer<typeof taskSchema>} Task */
/** @typedef {z.infer<typeof taskDetailSchema>} TaskDetail */
/** @typedef {z.infer<typeof taskCountsSchema>} TaskCounts */

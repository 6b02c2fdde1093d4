import * as z from 'zod';
import * as field from '../fields.js';
import { visitPaymentSchema } from '../finance/payment-schemas.js';
import { LIMITS } from '../limits.js';
import { can } from '../permissions.js';
import { checkInInput, noteInput, taskPatchInput, visitInput } from '../tasks/task-inputs.js';
import { VISIT_OUTCOMES } from '../tasks/progress.js';
import { TASK_STATUSES, TASK_TYPES } from '../tasks/task-schemas.js';

const HELD_CAUSES = /** @type {const} */ ([
  'task_unknown',
  'author_unknown',
  'author_left',
  'may_not_collect',
  'case_archived',
  'receipt_repeated',
]);
export const HELD_STATUSES = /** @type {const} */ (['held', 'filed', 'dismissed']);
export const HELD_KINDS = /** @type {const} */ ([
  'status',
  'note',
  'check_in',
  'visit',
  'photo',
  'draft',
  'payment',
]);

/**
 * Held records are other people's work, on any task.
 * @param {Parameters<typeof can>[0]} actor
 */
export const reviewsHeldRecords = (actor) =>
  can(actor, 'task.assign') && can(actor, 'task.view_all');

/** The task as the phone knew it. `formerId` is the author's id in a history that a restore undid. */
const heldOrigin = z.object({
  key: field.id,
  taskId: field.id,
  caseReference: field.text(LIMITS.name),
  taskType: field.oneOf(TASK_TYPES),
  formerId: field.id.optional(),
});

/** A visit or a note as far as its author had typed it when she left. */
const draftInput = noteInput.extend({
  note: field.optionalText(LIMITS.note),
  outcome: field.oneOf(VISIT_OUTCOMES).optional(),
  recipientName: field.optionalText(LIMITS.name),
  recipientCapacity: field.optionalText(LIMITS.name),
  returnOn: field.date.nullish(),
  amountTyped: field.optionalText(LIMITS.name).describe('No receipt was given, and none is booked'),
});

/** `body` is what the entry's own call takes. */
export const heldEntryInput = z.discriminatedUnion('kind', [
  heldOrigin.extend({
    kind: z.literal('status'),
    body: taskPatchInput.refine(({ status }) => status, { path: ['status'], error: 'required' }),
  }),
  heldOrigin.extend({ kind: z.literal('note'), body: noteInput }),
  heldOrigin.extend({ kind: z.literal('check_in'), body: checkInInput }),
  heldOrigin.extend({ kind: z.literal('visit'), body: visitInput }),
  heldOrigin.extend({ kind: z.literal('draft'), body: draftInput }),
]);

export const heldPhotoQuery = heldOrigin.extend({ visitKey: field.id });

/** False when the entry had reached its task after all. */
export const heldAnswer = z.object({ held: z.boolean() });

export const heldQuery = field.pageQuery.extend({
  status: field.oneOf(HELD_STATUSES).default('held'),
});

/** `entryCount` is how many entries the manager saw: more may have arrived since. */
const seen = z.object({ entryCount: z.int().positive() });
export const fileHeldInput = seen.extend({ taskId: field.id });
export const dismissHeldInput = seen.extend({ reason: field.reason });

const heldEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(HELD_KINDS),
  at: z.string(),
  timeUnconfirmed: z.boolean(),
  status: z.enum(TASK_STATUSES).nullable(),
  outcome: z.enum(VISIT_OUTCOMES).nullable(),
  note: z.string().nullable(),
  recipientName: z.string().nullable(),
  recipientCapacity: z.string().nullable(),
  /** A photo's name. Its bytes are at `/attachments/:id/file`. */
  name: z.string().nullable(),
  payment: visitPaymentSchema.nullable(),
  amountTyped: z.string().nullable(),
  /** A note, a recipient, a photo or an amount exists but is not for this reader. */
  restricted: z.boolean(),
});

export const heldRecordSchema = z.object({
  id: z.string(),
  user: field.person,
  cause: z.enum(HELD_CAUSES),
  caseReference: z.string(),
  taskType: z.enum(TASK_TYPES),
  status: z.enum(HELD_STATUSES),
  /** Where it was filed; until then, the task it was made for, if that exists. */
  taskId: z.string().nullable(),
  reason: z.string().nullable(),
  entries: z.array(heldEntrySchema),
});

/** @typedef {(typeof HELD_CAUSES)[number]} HeldCause */
/** @typedef {(typeof HELD_STATUSES)[number]} HeldStatus */
/** @typedef {(typeof HELD_KINDS)[number]} HeldKind */
/** @typedef {z.output<typeof heldOrigin>} HeldOrigin */
/** @typedef {z.output<typeof heldRecordSchema>} HeldRecord */

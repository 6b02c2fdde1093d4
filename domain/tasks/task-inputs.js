import * as z from 'zod';
import { placeSchema } from '../cases/address-schemas.js';
import * as field from '../fields.js';
import { paymentInput } from '../finance/payment-schemas.js';
import { LIMITS } from '../limits.js';
import { sortOrder } from '../sorting.js';
import { VISIT_OUTCOMES } from './progress.js';
import { SHARE_RULES } from './share-out.js';
import { TASK_STATUSES, TASK_TYPES } from './task-schemas.js';

export const DUE_FILTERS = /** @type {const} */ (['open', 'overdue', 'today', 'week']);
export const TASK_SORTS = /** @type {const} */ (['reference', 'due', 'lastVisit']);

export const taskScope = z.object({ scope: field.oneOf(['mine', 'office']).default('mine') });

/** `due` keeps to open tasks; `dueFrom` and `dueTo` include both days and finished tasks. */
export const taskFilter = taskScope.extend({
  q: field.search,
  status: field.oneOf(TASK_STATUSES).optional(),
  type: field.oneOf(TASK_TYPES).optional(),
  caseId: field.id.optional(),
  assigneeId: field.id.optional(),
  due: field.oneOf(DUE_FILTERS).optional(),
  dueFrom: field.date.optional(),
  dueTo: field.date.optional(),
  done: field.oneOf(['week']).optional().describe('Done since Monday'),
  withdrawn: field.switchedOn,
  groupId: field.id.optional().describe('The tasks of a notification about several'),
  sort: field.oneOf(TASK_SORTS).optional(),
  order: sortOrder,
});

export const instructions = field.optionalText(LIMITS.instructions);

const assignmentInput = z.object({
  assigneeId: field.id,
  type: field.oneOf(TASK_TYPES),
  dueAt: field.dateOrTime,
  requiresLocation: z.boolean().default(false),
  instructions,
  doubles: z
    .array(field.id)
    .max(LIMITS.bulk, `too_many:${LIMITS.bulk}`)
    .optional()
    .describe(
      'The cases that may get a second open task of this type. If given, any other is refused',
    ),
});
export const taskInput = assignmentInput.extend({ caseId: field.id });
/** The cases are shared out evenly between the assignees. */
export const bulkTaskInput = assignmentInput.omit({ assigneeId: true }).extend({
  caseIds: field.ids,
  assigneeIds: field.ids,
  share: field.oneOf(SHARE_RULES).optional().describe('`list`, unless given'),
});

export const bulkReassignInput = z.object({
  assigneeId: field.id,
  tasks: z
    .array(z.object({ id: field.id, version: field.version }))
    .min(1, 'required')
    .max(LIMITS.bulk, `too_many:${LIMITS.bulk}`),
});

const captured = z.object({
  capturedAt: field.time.optional(),
  clockOffsetMs: z.number().nullish(),
});

/** @param {{ status?: string, assigneeId?: string, instructions?: string | null }} patch */
const countChanges = (patch) =>
  [patch.status, patch.assigneeId, patch.instructions].filter((it) => it !== undefined).length;

/**
 * Instructions raise no version, so they need none.
 * @param {{ version?: number, after?: string, status?: string, instructions?: string | null }} patch
 */
const hasBasis = (patch) =>
  patch.after
    ? !patch.version && Boolean(patch.status)
    : Boolean(patch.version) || patch.instructions !== undefined;

export const taskPatchInput = captured
  .extend({
    version: field.version.optional(),
    after: field.id.optional(),
    /** Beside `version`: the key of the sender's own change that gave it, if one did. */
    follows: field.id.optional(),
    status: field.oneOf(TASK_STATUSES).optional(),
    note: field.optionalText(LIMITS.note),
    assigneeId: field.id.optional(),
    instructions,
    /** The instructions that are being replaced. It is a conflict if they have changed since. */
    seen: z.object({ instructions }).optional(),
  })
  .refine((patch) => countChanges(patch) === 1, {
    path: ['status'],
    error: 'one_change_only',
  })
  .refine(hasBasis, {
    path: ['version'],
    error: 'version_required',
  });

export const noteInput = captured.extend({ note: field.text(LIMITS.note) });

export const checkInInput = captured.extend({
  taskId: field.id,
  lat: field.latitude,
  lon: field.longitude,
  accuracyM: z.number().nullish(),
  mocked: z.boolean().optional(),
  door: z
    .object({ lat: field.latitude, lon: field.longitude })
    .optional()
    .describe("The address's position as the caller held it"),
});

export const visitInput = captured
  .extend({
    outcome: field.oneOf(VISIT_OUTCOMES),
    recipientName: field.optionalText(LIMITS.name),
    recipientCapacity: field.optionalText(LIMITS.name),
    note: field.optionalText(LIMITS.note),
    photoCount: z
      .int()
      .min(0)
      .max(LIMITS.photosPerVisit, `too_many:${LIMITS.photosPerVisit}`)
      .optional()
      .describe('How many photos will follow'),
    returnOn: field.date.nullish().describe('The day to come back. The due time does not move.'),
    payment: paymentInput.nullish().describe('It becomes one collection, or else a held record'),
  })
  .superRefine((visit, context) => {
    if (visit.outcome !== 'handed_to_other') return;
    for (const key of /** @type {const} */ (['recipientName', 'recipientCapacity'])) {
      if (!visit[key]) context.addIssue({ code: 'custom', path: [key], message: 'required' });
    }
  });

export const liftLocationInput = z.object({ reason: field.reason });
export const positionInput = liftLocationInput.extend({
  lat: field.latitude,
  lon: field.longitude,
  /** The address that is being corrected. It is a conflict if that has changed since. */
  seen: placeSchema.partial().optional(),
});

/** @typedef {z.output<typeof taskFilter>} TaskFilter */
/** @typedef {z.output<typeof bulkTaskInput>} BulkTaskInput */
/** @typedef {z.output<typeof captured>} Captured */
/** @typedef {z.output<typeof visitInput>} VisitInput */

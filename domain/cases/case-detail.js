import * as z from 'zod';
import { FIELD_NAMES } from './case-fields.js';
import { CASE_STATUSES, caseSchema } from './case-schemas.js';
import { person } from '../fields.js';
import { VISIT_OUTCOMES } from '../tasks/progress.js';
import { taskEventSchema, taskSchema } from '../tasks/task-schemas.js';

/** `verification` is a suggestion picked for the same text; `position` a manager's correction. */
const fieldChangeSchema = z.object({
  field: z.enum([...FIELD_NAMES, 'unverifiedReason', 'verification', 'position']),
  from: z.string().nullable(),
  to: z.string().nullable(),
  restricted: z.boolean(),
});

const caseEventSchema = z.object({
  id: z.string(),
  kind: z.enum(['created', 'edited', 'status']),
  user: person,
  at: z.string(),
  fromStatus: z.enum(CASE_STATUSES).nullable(),
  toStatus: z.enum(CASE_STATUSES).nullable(),
  changes: z.array(fieldChangeSchema),
  note: z.string().nullable(),
  /** A note exists but is not for this reader. */
  restricted: z.boolean(),
});

/** Tasks stand in the order of the task list, and visits and history newest first. */
export const caseDetailSchema = caseSchema.extend({
  tasks: z.array(taskSchema.extend({ visits: z.array(taskEventSchema) })),
  /** The case has tasks that are not for this reader. */
  hasHiddenTasks: z.literal(true).optional(),
  /** The latest visits on any of its tasks, those of others included. Left out if there is none. */
  latestVisits: z
    .array(
      z.object({
        id: z.string(),
        at: z.string(),
        outcome: z.enum(VISIT_OUTCOMES),
        returnOn: z.string().optional(),
      }),
    )
    .optional(),
  history: z.array(caseEventSchema),
  /** In the offline copy, some of its visits, history or tasks were left out. */
  shortened: z.literal(true).optional(),
});

/** @typedef {z.infer<typeof fieldChangeSchema>} FieldChange */
/** @typedef {z.infer<typeof caseEventSchema>} CaseHistoryEntry */
/** @typedef {z.infer<typeof caseDetailSchema>} CaseDetail */

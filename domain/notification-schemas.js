import * as z from 'zod';
import { id, language, oneOf, pageOf, pageQuery, text } from './fields.js';

export const EVENT_TYPES = /** @type {const} */ ([
  'task_assigned',
  'status_changed',
  'task_blocked',
  'note_added',
  'visit_recorded',
  'payment_taken',
  'position_corrected',
  'location_lifted',
  'instructions_changed',
  'plan_changed',
  'check_in_failed',
  'change_not_applied',
  'record_held',
  'due_soon',
  'overdue',
  'case_created',
]);

/**
 * The events that call on their reader to do something.
 * @type {readonly EventType[]}
 */
export const TROUBLE = [
  'task_blocked',
  'check_in_failed',
  'change_not_applied',
  'record_held',
  'overdue',
];

/** The unread count stops here, so that it stays quick after a long absence. */
export const MAX_UNREAD_COUNT = 1000;

/** A day's round: a notification about no more than this opens its records offline too. */
export const MAX_NAMED_TARGETS = 60;

const eventType = oneOf(EVENT_TYPES);
const targetType = oneOf(['task', 'case', 'held_record']);

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  eventType,
  title: z.string(),
  body: z.string(),
  targetType,
  targetId: z.string(),
  /** How many things it is about. The target is the first of them. */
  count: z.number(),
  groupId: z.string().optional().describe('The filter of that name lists exactly these records'),
  targetIds: z.array(z.string()).optional().describe(`Those records, up to ${MAX_NAMED_TARGETS}`),
  needsAction: z.boolean().describe('It tells of trouble that has not been settled'),
  /** False once the reader may no longer see the target. */
  visible: z.boolean(),
  read: z.boolean(),
  at: z.string(),
});

export const notificationQuery = pageQuery.extend({
  language: language.optional(),
  needsAction: z.stringbool().optional().describe('Only those that need action'),
});

/** Only the first page counts what is unread. */
export const notificationPage = pageOf(notificationSchema).extend({
  unread: z.number().optional(),
});

export const readInput = z.object({ read: z.boolean() });

/** `upTo` spares the notifications that arrived after the reader last looked. */
export const readAllInput = z.object({ upTo: id.optional() });

export const ruleParams = z.object({ eventType });
export const ruleInput = z.object({ enabled: z.boolean() });
export const ruleSchema = ruleParams.extend(ruleInput.shape);

export const deviceInput = z.object({
  pushToken: text(1024).regex(/^[!-~]*$/, 'not_a_push_token'),
});

/** The data of a push. Firebase carries strings only. */
export const pushData = z.object({
  councilId: id,
  targetType,
  targetId: id,
  notificationId: id.optional(),
  eventType: eventType.optional().catch(undefined),
  count: z.coerce.number().default(1),
  groupId: id.optional(),
});

/** @typedef {(typeof EVENT_TYPES)[number]} EventType */
/** @typedef {z.infer<typeof targetType>} TargetType */
/** @typedef {z.infer<typeof notificationSchema>} Notification */
/** @typedef {z.output<typeof notificationQuery>} NotificationQuery */
/** @typedef {z.infer<typeof notificationPage>} NotificationPage */
/** @typedef {z.infer<typeof ruleSchema>} NotificationRule */
/** @typedef {z.infer<typeof pushData>} PushData */

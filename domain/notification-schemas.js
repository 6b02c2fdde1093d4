import * as z from 'zod';
import { id, language, oneOf, pageOf, pageQuery, text } from './fields.js';

export const EVENT_TYPES = /** @type {const} */ ([
  'task_assigned',
  'status_changed',
  'task_blocked',
  'note_added',
  'visit_recorded',
  'check_in_failed',
  'change_not_applied',
  'record_held',
  'due_soon',
  'overdue',
  'case_created',
]);

/** The unread count stops here, so that it stays quick after a long absence. */
export const MAX_UNREAD_COUNT = 1000;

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
  /** False once the reader may no longer see the target. */
  visible: z.boolean(),
  read: z.boolean(),
  at: z.string(),
});

export const notificationQuery = pageQuery.extend({ language: language.optional() });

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
});

/**
 * Android's channel for an event. Reminders make no sound: a day's tasks fall due at midnight.
 * @param {EventType | undefined} type
 */
export const channelOf = (type) =>
  type === 'due_soon' || type === 'overdue' ? 'reminders' : 'activity';

/** @typedef {(typeof EVENT_TYPES)[number]} EventType */
/** @typedef {z.infer<typeof targetType>} TargetType */
/** @typedef {z.infer<typeof notificationSchema>} Notification */
/** @typedef {z.infer<typeof notificationPage>} NotificationPage */
/** @typedef {z.infer<typeof ruleSchema>} NotificationRule */
/** @typedef {z.infer<typeof pushData>} PushData */

import * as z from 'zod';
import { councilInput } from './account-schemas.js';
import { JOB_SCOPES } from '../exports/export-schemas.js';
import * as field from '../fields.js';
import { LINE_KINDS } from '../finance/finance-schemas.js';
import { EVENT_TYPES } from '../notification-schemas.js';
import { FLAGS } from '../permissions.js';

/** Every action that the log records, under the topic by which it is filtered. */
export const AUDIT_ACTIONS = /** @type {const} */ ({
  sign_ins: ['auth.signed_in', 'auth.device_signed_out'],
  people: [
    'user.created',
    'user.invited',
    'user.edited',
    'user.email_changed',
    'user.role_changed',
    'user.deactivated',
    'user.reactivated',
  ],
  roles: ['role.created', 'role.changed', 'role.deleted'],
  settings: [
    'council.created',
    'council.recovered',
    'council.changed',
    'council.logo_changed',
    'council.logo_removed',
    'notification_rule.changed',
  ],
  transfers: ['import.committed', 'export.requested', 'export.downloaded'],
  documents: ['document.report', 'document.receipt', 'document.statement'],
  deletions: [
    'deletion.requested',
    'deletion.completed',
    'deletion.rejected',
    'attachment.deleted',
  ],
  cases: ['case.closed', 'case.archived', 'case.reopened'],
  held: ['held.filed', 'held.dismissed'],
  location: ['task.position_corrected', 'task.location_lifted'],
  finance: [
    'finance.line_added',
    'finance.lines_added',
    'finance.line_reversed',
    'finance.handed_over',
    'finance.books_closed',
    'finance.books_reopened',
  ],
});

/** @typedef {keyof typeof AUDIT_ACTIONS} AuditTopic */

export const AUDIT_TOPICS = /** @type {[AuditTopic, ...AuditTopic[]]} */ (
  Object.keys(AUDIT_ACTIONS)
);

/** `userId` keeps what was done by or to that person. `from` and `to` include both days. */
export const auditFilter = z.object({
  topic: field.oneOf(AUDIT_TOPICS).optional(),
  userId: field.id.optional(),
  from: field.date.optional(),
  to: field.date.optional(),
});

/** Whatever else an entry holds stays on the server. */
const details = z
  .object({
    reference: z.string(),
    role: z.string(),
    previousRole: z.string(),
    added: z.array(z.enum(FLAGS)),
    removed: z.array(z.enum(FLAGS)),
    fields: z.array(councilInput.keyof()),
    tasks: z.number(),
    created: z.number(),
    skipped: z.number(),
    scope: z.enum(JOB_SCOPES),
    from: z.string(),
    to: z.string(),
    through: z.string(),
    cases: z.number(),
    rows: z.number(),
    payments: z.number(),
    kind: z.enum(LINE_KINDS),
    eventType: z.enum(EVENT_TYPES),
    enabled: z.boolean(),
  })
  .partial();

/** A former member has no id here, so that nothing leads from the log to a new account of theirs. */
const named = field.person.extend({ id: z.string().nullable() });

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  at: z.string(),
  /** Null for an operator's command. */
  user: named.nullable(),
  /** The person to whom it was done. */
  subject: named.nullable(),
  details,
  note: z.string().nullable(),
  /** Whether a note was withheld. */
  restricted: z.boolean(),
});

/** @typedef {z.output<typeof auditFilter>} AuditFilter */
/** @typedef {z.output<typeof auditEntrySchema>} AuditEntry */

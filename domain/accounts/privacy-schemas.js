import * as z from 'zod';
import { handOverInput } from './admin-schemas.js';
import * as field from '../fields.js';

export const DELETION_STATUSES = /** @type {const} */ (['pending', 'done', 'rejected']);

export const deletionFilter = z.object({ status: field.oneOf(DELETION_STATUSES).optional() });

export const deletionAnswer = z.discriminatedUnion('status', [
  handOverInput.extend({ status: z.literal('done') }),
  z.object({ status: z.literal('rejected'), reason: field.reason }),
]);

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  user: field.person,
  status: z.enum(DELETION_STATUSES),
  at: z.string(),
  answeredAt: z.string().nullable(),
  reason: z.string().nullable(),
});

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  /** Whether this is the device that made the request. */
  current: z.boolean(),
  createdAt: z.string(),
  lastSeenAt: z.string(),
});

/** A colleague's sign-in, as an administrator sees it. */
export const councilDeviceSchema = deviceSchema
  .pick({ id: true, name: true, lastSeenAt: true })
  .extend({
    userId: z.string(),
    fullName: z.string(),
    /** Null for an app before 1.2.0, and for another program. */
    appVersion: z.string().nullable(),
    needsUpdate: z.boolean(),
  });

/** @typedef {(typeof DELETION_STATUSES)[number]} DeletionStatus */
/** @typedef {z.output<typeof deletionAnswer>} DeletionAnswer */
/** @typedef {z.output<typeof deletionRequestSchema>} DeletionRequest */
/** @typedef {z.output<typeof deviceSchema>} Device */
/** @typedef {z.output<typeof councilDeviceSchema>} CouncilDevice */

import * as z from 'zod';
import { id, pageOf, person, text } from '../fields.js';
import { DIGEST_LENGTH } from '../limits.js';

export const PDF = 'application/pdf';

/** The Idempotency-Key under which the visit was recorded: a phone knows it before any id. */
export const visitPhotoQuery = z.object({ visitKey: id });

export const attachmentSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  taskId: z.string().nullable(),
  visitId: z.string().nullable(),
  name: z.string(),
  mime: z.string(),
  size: z.number(),
  uploadedBy: person,
  createdAt: z.string(),
});

/** `restricted` counts the files that are not for this reader. One page always holds them all. */
export const attachmentListSchema = pageOf(attachmentSchema).extend({ restricted: z.number() });

export const keptListQuery = z.object({
  have: text(DIGEST_LENGTH).optional().describe('The digest of the list that the caller holds.'),
});

export const keptListSchema = z.object({
  digest: z.string(),
  items: z.array(attachmentSchema).optional().describe('Left out if `have` is the digest.'),
});

/** @typedef {z.infer<typeof attachmentSchema>} Attachment */
/** @typedef {z.infer<typeof attachmentListSchema>} AttachmentList */

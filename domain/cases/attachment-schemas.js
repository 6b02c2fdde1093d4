import * as z from 'zod';
import { id, pageOf, person } from '../fields.js';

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

/** @typedef {z.infer<typeof attachmentSchema>} Attachment */
/** @typedef {z.infer<typeof attachmentListSchema>} AttachmentList */

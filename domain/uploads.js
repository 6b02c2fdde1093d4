import * as z from 'zod';
import { id } from './fields.js';
import { LIMITS } from './limits.js';

export const MAX_PART_BYTES = 1024 * 1024;

/** No route takes a larger file than a spreadsheet to import. */
export const MAX_UPLOAD_BYTES = LIMITS.importBytes;

export const partQuery = z.object({
  offset: z.coerce.number().int().min(0).max(MAX_UPLOAD_BYTES),
});

export const uploadStateSchema = z.object({
  received: z.number().describe('The offset of the next part.'),
});

/** Stands in for a multipart body, once the file has been sent in parts. */
export const uploadReference = z.object({
  uploadId: id,
  name: z.string(),
  size: z.number().int().min(0),
});

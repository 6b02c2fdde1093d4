import * as z from 'zod';
import { pageOf, pageQuery, text } from './fields.js';
import { DIGEST_LENGTH, LIMITS } from './limits.js';

export const copyQuery = pageQuery.extend({
  have: text(LIMITS.cachedRecords * DIGEST_LENGTH, 0)
    .optional()
    .describe('The digests of the records that the caller holds, joined without a separator.'),
});

/**
 * @template {z.ZodType} T
 * @param {T} record
 */
export const copyPageOf = (record) =>
  pageOf(record).extend({
    digests: z
      .array(z.string())
      .describe('One for each record of the page, in order. `items` leaves out those in `have`.'),
  });

import * as z from 'zod';
import { id } from '../../domain/fields.js';
import { findReceipt } from './write.js';

/** @type {import('../app.js').Routes} */
export function receiptRoutes(api, { database }) {
  api.get(
    '/receipts',
    {
      schema: {
        summary: "What the caller's write with this Idempotency-Key saved: null if nothing, so far",
        querystring: z.object({ key: id }),
        response: { 200: z.object({ recordId: z.string().nullable() }) },
      },
    },
    async ({ actor, query }) => {
      const receipt = await findReceipt(database.db, actor, query.key);
      return { recordId: receipt && !receipt.refusal ? receipt.recordId : null };
    },
  );
}

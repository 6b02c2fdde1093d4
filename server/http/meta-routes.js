import { sql } from 'kysely';
import * as z from 'zod';
import { acknowledged } from '../../domain/fields.js';
import { OK } from './schemas.js';

/** @type {import('../app.js').Routes} */
export function metaRoutes(api, { database }) {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: acknowledged },
      },
    },
    async () => {
      await sql`select 1`.execute(database.db);
      return OK;
    },
  );

  api.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This description', response: { 200: z.unknown() } },
    },
    () => api.swagger(),
  );
}

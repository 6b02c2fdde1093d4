import { sql } from 'kysely';
import * as z from 'zod';
import { aboutSchema } from '../../domain/accounts/account-schemas.js';
import { acknowledged } from '../../domain/fields.js';
import { OK } from './schemas.js';

/** @type {import('../app.js').Routes} */
export function metaRoutes(api, { database, settings }) {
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
    '/about',
    {
      config: { access: 'public' },
      schema: {
        summary: "The address of the office's privacy policy",
        response: { 200: aboutSchema },
      },
    },
    () => ({ privacyPolicyUrl: settings.privacyPolicyUrl }),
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

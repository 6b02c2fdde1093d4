import * as z from 'zod';
import { colleagueSchema } from '../../domain/accounts/account-schemas.js';
import { pageOf } from '../../domain/fields.js';
import { found } from '../http/refusal.js';
import { fileAnswer } from '../http/schemas.js';
import { listColleagues } from '../people/colleagues.js';

/** @type {import('../app.js').Routes} */
export function councilRoutes(api, { database, files }) {
  api.get(
    '/logos/:name',
    {
      config: { access: 'public' },
      schema: {
        summary: "A council's logo, as PNG",
        params: z.object({ name: z.string().regex(/^[0-9a-f]{40}$/) }),
        response: { 200: fileAnswer },
      },
    },
    async ({ params }, reply) => {
      const logo = found(await files.read(`logos/${params.name}`));
      return reply
        .type('image/png')
        .header('cache-control', 'max-age=31536000, immutable')
        .send(logo);
    },
  );

  api.get(
    '/people',
    {
      config: { flags: ['task.assign', 'task.view_all', 'finance.edit', 'admin.users'] },
      schema: {
        summary: 'Active members, with their open tasks counted',
        querystring: z.object({
          includeLeft: z.stringbool().optional().describe('Adds the deactivated members, last'),
          includeErased: z
            .stringbool()
            .optional()
            .describe('Adds, with empty names, the deleted members who still hold open tasks'),
        }),
        response: { 200: pageOf(colleagueSchema) },
      },
    },
    async ({ actor, query }) => ({
      items: await listColleagues(database.db, actor, query),
      next: null,
    }),
  );
}

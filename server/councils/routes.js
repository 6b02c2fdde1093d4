import * as z from 'zod';
import { colleagueSchema } from '../../domain/accounts/account-schemas.js';
import { pageOf } from '../../domain/fields.js';
import { can } from '../../domain/permissions.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { fold } from '../../domain/text.js';
import { found } from '../http/refusal.js';
import { fileAnswer } from '../http/schemas.js';
import { selectMembers } from '../people/members.js';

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
        }),
        response: { 200: pageOf(colleagueSchema) },
      },
    },
    async ({ actor, query }) => {
      const rows = await selectMembers(database.db)
        .select((eb) =>
          eb
            .selectFrom('tasks as t')
            .select(({ fn }) => fn.countAll().as('count'))
            .whereRef('t.assigneeId', '=', 'm.userId')
            .whereRef('t.councilId', '=', 'm.councilId')
            .where('t.rank', '<=', LAST_OPEN_RANK)
            .as('openTasks'),
        )
        .where('m.councilId', '=', actor.councilId)
        .select('m.active')
        .$if(!query.includeLeft, (members) => members.where('m.active', '=', 1))
        .execute();
      const items = rows
        .map((row) => ({
          ...row,
          active: row.active === 1,
          openTasks: can(actor, 'task.view_all') ? Number(row.openTasks) : null,
        }))
        .sort(
          (a, b) =>
            Number(b.active) - Number(a.active) || (fold(a.fullName) < fold(b.fullName) ? -1 : 1),
        );
      return { items, next: null };
    },
  );
}

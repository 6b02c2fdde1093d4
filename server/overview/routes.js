import * as z from 'zod';
import { pageOf, pageQuery } from '../../domain/fields.js';
import { overviewSchema } from '../../domain/overview-schemas.js';
import { taskScope } from '../../domain/tasks/task-inputs.js';
import { taskCountsSchema, taskSchema } from '../../domain/tasks/task-schemas.js';
import { countTasks } from '../tasks/counts.js';
import { listTasks } from '../tasks/list.js';
import { readStaleAt } from '../tasks/stale-at.js';
import { readOverview } from './read.js';

/** @type {import('../app.js').Routes} */
export function overviewRoutes(api, context) {
  api.get(
    '/home',
    {
      schema: {
        summary: "The next open tasks, their counts, and the figures that the caller's flags allow",
        querystring: taskScope.extend({ limit: pageQuery.shape.limit }),
        response: {
          200: pageOf(taskSchema).extend({
            counts: taskCountsSchema,
            overview: overviewSchema,
            staleAt: z.string().describe('When time alone outdates it'),
          }),
        },
      },
    },
    async ({ actor, query }) => ({
      // Read first, so that a task which falls due during the other reads is not missed.
      staleAt: await readStaleAt(context, actor, query.scope),
      items: (await listTasks(context, actor, { ...query, due: 'open' })).items,
      next: null,
      counts: await countTasks(context, actor, query.scope),
      overview: await readOverview(context, actor, query.scope),
    }),
  );
}

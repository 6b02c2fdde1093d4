/** @import { Member } from '../auth/identify.js' */
import * as z from 'zod';
import { caseQuery } from '../../domain/cases/case-schemas.js';
import { idParams, pageOf, pageQuery } from '../../domain/fields.js';
import { can } from '../../domain/permissions.js';
import { totalQuery } from '../../domain/sorting.js';
import * as input from '../../domain/tasks/task-inputs.js';
import {
  outOfSightSchema,
  taskCountsSchema,
  taskDetailSchema,
  taskSchema,
} from '../../domain/tasks/task-schemas.js';
import { forbidden, found } from '../http/refusal.js';
import { keyOf, write } from '../http/write.js';
import { countChanged, createTasks, reassignTasks } from './assign.js';
import { changeStatus, readClocks } from './field-work.js';
import { countTasks } from './counts.js';
import { changeInstructions } from './instructions.js';
import { listTasks } from './list.js';
import { planRoutes } from './plan-routes.js';
import { ifVisible, readTaskUnchecked, readVisibleTasks } from './read.js';
import { correctPosition, liftLocation } from './remedies.js';
import { readStaleAt } from './stale-at.js';

const written = { 200: z.union([taskDetailSchema, outOfSightSchema]) };
const counted = { 200: z.object({ count: z.number() }) };

/** @type {import('fastify').FastifyContextConfig} */
const managers = { flags: ['task.assign'] };

/** @type {import('../app.js').Routes} */
export function taskRoutes(api, context) {
  const { db } = context.database;
  planRoutes(api, context);

  /** @param {Member} actor */
  const answerFor = (actor) => async (/** @type {string} */ id) =>
    ifVisible(await readTaskUnchecked(db, actor, id), actor) ?? {
      id,
      visible: /** @type {const} */ (false),
    };

  api.get(
    '/tasks',
    {
      schema: {
        summary: 'Tasks: unless sorted, open ones by due time, then the others, latest first',
        querystring: input.taskFilter.extend({
          ...pageQuery.shape,
          total: totalQuery,
          counts: z.stringbool().optional().describe("Adds the scope's counts to the first page"),
          ids: caseQuery.shape.ids.describe('Just these tasks, whatever the other filters'),
        }),
        response: {
          200: pageOf(taskSchema).extend({
            total: z.number().optional(),
            uncounted: z
              .boolean()
              .optional()
              .describe('In place of `total`, for a very broad search'),
            counts: taskCountsSchema.optional(),
            staleAt: z
              .string()
              .optional()
              .describe('With `counts` or `due`: when time alone outdates it'),
          }),
        },
      },
    },
    async ({ actor, query }) => {
      const { ids, scope, counts, due, cursor } = query;
      if (ids) return { items: await readVisibleTasks(db, actor, 't.id', ids), next: null };
      if (cursor || !(counts || due)) return listTasks(context, actor, query);
      // Read first, so that a task which falls due during the other two reads is not missed.
      const staleAt = await readStaleAt(context, actor, scope);
      return {
        ...(await listTasks(context, actor, query)),
        staleAt,
        counts: counts ? await countTasks(context, actor, scope) : undefined,
      };
    },
  );

  api.get(
    '/tasks/counts',
    {
      schema: {
        summary: 'How many tasks are open, overdue and due today',
        querystring: input.taskScope,
        response: { 200: taskCountsSchema },
      },
    },
    ({ actor, query }) => countTasks(context, actor, query.scope),
  );

  api.get(
    '/tasks/:id',
    {
      schema: {
        summary: 'One task with its events',
        params: idParams,
        response: { 200: taskDetailSchema },
      },
    },
    async ({ actor, params }) =>
      found(ifVisible(await readTaskUnchecked(db, actor, params.id), actor)),
  );

  api.post(
    '/tasks',
    {
      config: managers,
      schema: { summary: 'Assign a task', body: input.taskInput, response: written },
    },
    (request) => {
      const { caseId, assigneeId, ...terms } = request.body;
      const one = { ...terms, caseIds: [caseId], assigneeIds: [assigneeId] };
      return write(context, request, {
        apply: async (work) => (await createTasks(work, one))[0],
        answer: answerFor(request.actor),
      });
    },
  );

  api.post(
    '/tasks/bulk',
    {
      config: managers,
      schema: {
        summary: 'Assign a task on each case, all or none',
        body: input.bulkTaskInput,
        response: counted,
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => (await createTasks(work, request.body))[0],
        answer: () => ({ count: new Set(request.body.caseIds).size }),
      }),
  );

  api.post(
    '/tasks/reassign',
    {
      config: managers,
      schema: {
        summary: 'Reassign tasks, all or none, and count those that changed hands',
        body: input.bulkReassignInput,
        response: counted,
      },
    },
    (request) => {
      const { tasks, assigneeId } = request.body;
      return write(context, request, {
        async apply(work) {
          const count = await reassignTasks(work, tasks, assigneeId);
          return { id: assigneeId, answer: { count } };
        },
        answer: async () => ({
          count: await countChanged(
            db,
            request.actor,
            keyOf(request),
            tasks.map(({ id }) => id),
          ),
        }),
      });
    },
  );

  api.patch(
    '/tasks/:id',
    {
      schema: {
        summary: "Change a task's status, its assignee or its instructions",
        params: idParams,
        body: input.taskPatchInput,
        response: written,
      },
    },
    (request) => {
      const { actor, body } = request;
      const { id } = request.params;
      const { status, assigneeId, version } = body;
      if (!status && !can(actor, 'task.assign')) throw forbidden();
      const clocks = readClocks(request, body, context.now());
      return write(context, request, {
        async apply(work) {
          if (assigneeId) await reassignTasks(work, [{ id, version }], assigneeId, body.note);
          if (body.instructions !== undefined) await changeInstructions(work, id, body);
          if (!status) return { id };
          const result = await changeStatus(work, id, { ...body, kind: 'status', status }, clocks);
          if ('refusal' in result) return { id, refusal: result.refusal };
          return { id, version: result.task.version, answer: result.task };
        },
        answer: answerFor(actor),
      });
    },
  );

  api.post(
    '/tasks/:id/position',
    {
      config: managers,
      schema: {
        summary: "Correct the address's position",
        params: idParams,
        body: input.positionInput,
        response: written,
      },
    },
    (request) =>
      write(context, request, {
        apply: (work) =>
          correctPosition(work, request.params.id, request.body).then(() => request.params),
        answer: answerFor(request.actor),
      }),
  );

  api.post(
    '/tasks/:id/lift-location',
    {
      config: managers,
      schema: {
        summary: 'Let the task finish without a check-in',
        params: idParams,
        body: input.liftLocationInput,
        response: written,
      },
    },
    (request) =>
      write(context, request, {
        apply: (work) =>
          liftLocation(work, request.params.id, request.body).then(() => request.params),
        answer: answerFor(request.actor),
      }),
  );
}

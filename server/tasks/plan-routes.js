/** @import { FastifyRequest } from 'fastify' */
/** @import { Work } from '../http/write.js' */
import * as z from 'zod';
import { caseQuery } from '../../domain/cases/case-schemas.js';
import { pageOf } from '../../domain/fields.js';
import { planInput, rescheduleInput } from '../../domain/tasks/plan.js';
import { taskSchema } from '../../domain/tasks/task-schemas.js';
import { keyOf, write } from '../http/write.js';
import { countChanged } from './assign.js';
import { readOpenTypes } from './doubles.js';
import { reinstateTasks, rescheduleTasks, withdrawTasks } from './plan.js';

const response = { 200: z.object({ count: z.number() }) };

/** @type {import('fastify').FastifyContextConfig} */
const config = { flags: ['task.assign'] };

/** @type {import('../app.js').Routes} */
export function planRoutes(api, context) {
  const { db } = context.database;

  /**
   * @template {{ taskIds: string[] }} Body
   * @param {FastifyRequest & { body: Body }} request
   * @param {(work: Work, body: Body) => Promise<number>} change
   */
  function changePlan(request, change) {
    const { taskIds } = request.body;
    return write(context, request, {
      apply: async (work) => ({
        id: taskIds[0],
        answer: { count: await change(work, request.body) },
      }),
      answer: async () => ({
        count: await countChanged(db, request.actor, keyOf(request), taskIds),
      }),
    });
  }

  api.post(
    '/tasks/reschedule',
    {
      config,
      schema: { summary: 'Move the due date of open tasks', body: rescheduleInput, response },
    },
    (request) => changePlan(request, rescheduleTasks),
  );

  api.post(
    '/tasks/withdraw',
    {
      config,
      schema: {
        summary: 'Withdraw started tasks, and cancel unstarted ones',
        body: planInput,
        response,
      },
    },
    (request) => changePlan(request, withdrawTasks),
  );

  api.post(
    '/tasks/reinstate',
    { config, schema: { summary: 'Undo the withdrawal of tasks', body: planInput, response } },
    (request) => changePlan(request, reinstateTasks),
  );

  api.get(
    '/tasks/open-types',
    {
      config,
      schema: {
        summary: 'The types of task that are open on these cases',
        querystring: z.object({ caseIds: caseQuery.shape.ids.unwrap() }),
        response: { 200: pageOf(taskSchema.pick({ caseId: true, type: true })) },
      },
    },
    async ({ actor, query }) => ({
      items: await readOpenTypes(db, actor, query.caseIds),
      next: null,
    }),
  );
}

/** @import { FastifyRequest } from 'fastify' */
/** @import { Captured } from '../../domain/tasks/task-inputs.js' */
import * as z from 'zod';
import { idParams } from '../../domain/fields.js';
import { checkInInput, noteInput, visitInput } from '../../domain/tasks/task-inputs.js';
import { checkSchema, taskDetailSchema, taskEventSchema } from '../../domain/tasks/task-schemas.js';
import { found } from '../http/refusal.js';
import { write } from '../http/write.js';
import { appendFieldWork, readClocks } from './field-work.js';
import { ifVisible, readTaskUnchecked } from './read.js';

/** Null when the author may no longer see the task. */
const task = taskDetailSchema.nullable();
const recorded = { 200: taskEventSchema.extend({ task }) };
const checked = {
  200: checkSchema.extend({
    taskId: z.string(),
    userId: z.string(),
    at: z.string(),
    timeUnconfirmed: z.boolean(),
    task,
  }),
};

/** @type {import('../app.js').Routes} */
export function fieldRoutes(api, context) {
  /**
   * @param {FastifyRequest} request
   * @param {string} taskId
   * @param {Parameters<typeof appendFieldWork>[2] & Captured} change
   */
  async function append(request, taskId, change) {
    const { actor } = request;
    const clocks = readClocks(request, change, context.now());
    const kept = await write(context, request, {
      async apply(work) {
        const answer = await appendFieldWork(work, taskId, change, clocks);
        // A payment changes the balance, so its task is read again.
        return { id: answer.event.id, answer: answer.event.visit?.payment ? undefined : answer };
      },
      async answer(id) {
        const detail = found(await readTaskUnchecked(context.database.db, actor, taskId));
        return { task: detail, event: found(detail.events.find((event) => event.id === id)) };
      },
    });
    return { ...kept.event, task: ifVisible(kept.task, actor) ?? null };
  }

  api.post(
    '/tasks/:id/notes',
    { schema: { summary: 'Add a note', params: idParams, body: noteInput, response: recorded } },
    (request) => append(request, request.params.id, { ...request.body, kind: 'note' }),
  );

  api.post(
    '/tasks/:id/visits',
    {
      schema: { summary: 'Record a visit', params: idParams, body: visitInput, response: recorded },
    },
    (request) => append(request, request.params.id, { ...request.body, kind: 'visit' }),
  );

  api.post(
    '/location-checks',
    { schema: { summary: 'Check in at the address', body: checkInInput, response: checked } },
    async (request) => {
      const event = await append(request, request.body.taskId, {
        ...request.body,
        kind: 'check_in',
      });
      return { ...event, ...found(event.check) };
    },
  );
}

/** @import { TaskDetail } from '../../domain/tasks/task-schemas.js' */
import { id, idParams, pageOf, pageQuery } from '../../domain/fields.js';
import { taskEventSchema } from '../../domain/tasks/task-schemas.js';
import { LATEST_EVENTS_ONLY, withLatestEvents } from '../../domain/tasks/timeline.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';
import { ifVisible, readTaskUnchecked } from './read.js';

/** @type {(value: unknown) => value is TaskDetail} */
const isTaskDetail = (value) =>
  typeof value === 'object' && value !== null && 'caseId' in value && 'events' in value;

/**
 * An answer is either the task itself, or something else with its `task`.
 * @type {(answer: unknown, userId: string) => unknown}
 */
function withShortTimeline(answer, userId) {
  if (isTaskDetail(answer)) return withLatestEvents(answer, userId);
  if (typeof answer !== 'object' || answer === null || !('task' in answer)) return answer;
  return { ...answer, task: withShortTimeline(answer.task, userId) };
}

/** @type {import('../app.js').Routes} */
export function timelineRoutes(api, context) {
  // A header asks for this, because a receipt's fingerprint covers the address and the body.
  api.addHook('preSerialization', async ({ headers, actor }, _reply, answer) =>
    actor && headers.prefer?.includes(LATEST_EVENTS_ONLY)
      ? withShortTimeline(answer, actor.id)
      : answer,
  );

  api.get(
    '/tasks/:id/events',
    {
      schema: {
        summary: "A task's events, latest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(taskEventSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const before = readCursor(query.cursor, id);
      const task = await readTaskUnchecked(context.database.db, actor, params.id);
      const { events } = found(ifVisible(task, actor));
      const earlier = events.filter((event) => !before || event.id < before);
      return toPage(earlier.reverse(), query.limit, (event) => event.id);
    },
  );
}

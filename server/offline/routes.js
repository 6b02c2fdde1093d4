/** @import { CaseDetail } from '../../domain/cases/case-detail.js' */
import { keptListQuery, keptListSchema } from '../../domain/cases/attachment-schemas.js';
import { caseDetailSchema } from '../../domain/cases/case-detail.js';
import { copyPageOf, copyQuery, shortenCase } from '../../domain/offline-copy.js';
import { taskDetailSchema } from '../../domain/tasks/task-schemas.js';
import { withLatestEvents } from '../../domain/tasks/timeline.js';
import { attachmentsToKeep } from '../attachments/offline.js';
import { readCaseDetails } from '../cases/detail.js';
import { casesToCache } from '../cases/offline.js';
import { TIGHT_COMPRESSION } from '../http/compression.js';
import { digestOf } from '../http/digests.js';
import { tasksToCache } from '../tasks/offline.js';
import { readVisibleTasks, withEvents } from '../tasks/read.js';
import { pageOfCopy } from './pages.js';

const CASE_LETTERS = 40_000;

/** @type {(theCase: CaseDetail) => CaseDetail} */
function withLatestHistory(theCase) {
  const shorter = JSON.stringify(theCase).length > CASE_LETTERS && shortenCase(theCase);
  return shorter ? withLatestHistory(shorter) : theCase;
}

/** @type {import('../app.js').Routes} */
export function offlineRoutes(api, context) {
  const { db } = context.database;

  api.get(
    '/offline/tasks',
    {
      compress: TIGHT_COMPRESSION,
      schema: {
        summary: 'The tasks that a phone keeps, with their events',
        querystring: copyQuery,
        response: { 200: copyPageOf(taskDetailSchema) },
      },
    },
    async ({ actor, query }) => {
      /** @param {string[]} ids */
      async function read(ids) {
        const tasks = await withEvents(db, actor, await readVisibleTasks(db, actor, 't.id', ids));
        return tasks.map((task) =>
          taskDetailSchema.parse(query.missing ? withLatestEvents(task, actor.id) : task),
        );
      }
      const ids = (await tasksToCache(db, actor, context.now())).map(({ id }) => id);
      return pageOfCopy({ ids, read }, query);
    },
  );

  api.get(
    '/offline/cases',
    {
      compress: TIGHT_COMPRESSION,
      schema: {
        summary: 'The cases that a phone keeps, with their tasks and history',
        querystring: copyQuery,
        response: { 200: copyPageOf(caseDetailSchema) },
      },
    },
    async ({ actor, query }) => {
      /** @param {string[]} ids */
      async function read(ids) {
        const cases = await readCaseDetails(db, actor, ids);
        return cases.map((each) =>
          caseDetailSchema.parse(query.missing ? withLatestHistory(each) : each),
        );
      }
      const ids = await casesToCache(db, actor, context.now());
      return pageOfCopy({ ids, read }, query);
    },
  );

  api.get(
    '/offline/attachments',
    {
      compress: TIGHT_COMPRESSION,
      schema: {
        summary: 'The files on the cases of your open tasks, the most urgent first',
        querystring: keptListQuery,
        response: { 200: keptListSchema },
      },
    },
    async ({ actor, query }) => {
      const items = keptListSchema.shape.items.parse(await attachmentsToKeep(db, actor));
      const digest = digestOf(JSON.stringify(items));
      return digest === query.have ? { digest } : { digest, items };
    },
  );
}

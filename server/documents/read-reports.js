/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { DOCUMENT_LIMITS } from '../../domain/documents/document-rules.js';
import { canSeeTask } from '../../domain/permissions.js';
import { visibleCases } from '../cases/access.js';
import { readHistories } from '../cases/history.js';
import { countRows } from '../db/rows.js';
import { notFound, refuse } from '../http/refusal.js';
import { readTasksUnchecked, withEvents } from '../tasks/read.js';

/** @typedef {Awaited<ReturnType<typeof readSome>>[number]} ReportedTask */

const TASKS_AT_A_TIME = 20;

/** @param {string} code @param {number} limit @param {string} what */
const tooMany = (code, limit, what) =>
  refuse(`${code}:${limit}`, undefined, `One file of reports holds at most ${limit} ${what}.`);

/**
 * A report holds the case's court and photos, so its reader must see the case as well as the task.
 * @type {(db: Db, actor: Member, taskIds: string[]) => Promise<{ id: string, caseId: string, court: string }[]>}
 *   In the order of their references.
 */
export async function findReportable(db, actor, taskIds) {
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'caseId', 'assigneeId'])
    .where('id', 'in', taskIds)
    .orderBy('id')
    .execute();
  if (tasks.length === 0) throw notFound();
  const tasksOf = groupBy(
    tasks.filter((task) => canSeeTask(actor, task)),
    'caseId',
  );
  const cases = await visibleCases(db, actor, [...new Set(tasks.map(({ caseId }) => caseId))])
    .select(['c.id', 'c.court'])
    .orderBy('c.referenceOrder')
    .execute();
  const reportable = cases.flatMap(({ id, court }) =>
    (tasksOf[id] ?? []).map((task) => ({ ...task, court })),
  );
  if (reportable.length < new Set(taskIds).size) throw notFound();
  return reportable;
}

/** @type {(db: Db, tasks: { id: string, caseId: string }[]) => ReturnType<typeof db.selectFrom<'attachments'>>} */
const photosOf = (db, tasks) =>
  db
    .selectFrom('attachments')
    .where(
      'caseId',
      'in',
      tasks.map(({ caseId }) => caseId),
    )
    .where(
      'taskId',
      'in',
      tasks.map(({ id }) => id),
    );

/** @type {(db: Db, tasks: { id: string, caseId: string }[]) => Promise<void>} */
export async function refuseIfTooMuch(db, tasks) {
  const ids = tasks.map(({ id }) => id);
  const linkedChecks = db
    .selectFrom('visits')
    .select('checkId')
    .where('taskId', 'in', ids)
    .where('checkId', 'is not', null);
  const entries = db
    .selectFrom('task_events')
    .where('taskId', 'in', ids)
    .where('kind', 'in', ['visit', 'check_in'])
    .where('id', 'not in', linkedChecks);
  if ((await countRows(entries)) > DOCUMENT_LIMITS.entries) {
    throw tooMany('too_many_visits', DOCUMENT_LIMITS.entries, 'visits and check-ins');
  }
  if ((await countRows(photosOf(db, tasks))) > DOCUMENT_LIMITS.photos) {
    throw tooMany('too_many_photos_to_print', DOCUMENT_LIMITS.photos, 'photos');
  }
}

/** @param {Db} db @param {Member} actor @param {Awaited<ReturnType<typeof findReportable>>} chosen */
async function readSome(db, actor, chosen) {
  const ids = chosen.map(({ id }) => id);
  const tasks = await withEvents(db, actor, await readTasksUnchecked(db, actor, 't.id', ids));
  const photos = await photosOf(db, chosen).select(['visitId', 'fileKey']).orderBy('id').execute();
  const photosOfVisit = groupBy(photos, 'visitId');
  const histories = await readHistories(
    db,
    actor,
    chosen.map(({ caseId }) => caseId),
  );
  return chosen.flatMap(({ id, caseId, court }) =>
    tasks
      .filter((task) => task.id === id)
      .map((task) => ({ ...task, court, photosOfVisit, history: histories[caseId] ?? [] })),
  );
}

/**
 * Yields tasks with all that their reports hold, and lets other requests in between.
 * @param {Db} db @param {Member} actor @param {string[]} taskIds
 */
export async function* readReported(db, actor, taskIds) {
  const chosen = await findReportable(db, actor, taskIds);
  await refuseIfTooMuch(db, chosen);
  for (const some of chunk(chosen, TASKS_AT_A_TIME)) {
    yield* await readSome(db, actor, some);
    await setImmediate();
  }
}

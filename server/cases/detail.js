/** @import { CaseDetail } from '../../domain/case-detail.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { StoredTask } from '../tasks/read.js' */
import groupBy from 'lodash/groupBy.js';
import { LIMITS } from '../../domain/limits.js';
import { compareTasks } from '../../domain/task-filter.js';
import { found } from '../http/refusal.js';
import { readEventsOfTasks } from '../tasks/events.js';
import { tasksToCache } from '../tasks/offline.js';
import { readTasks } from '../tasks/read.js';
import { readHistories } from './history.js';
import { listCases } from './list.js';
import { readCases } from './read.js';

/** @param {Db} db @param {Member} actor @param {StoredTask[]} tasks */
async function readVisits(db, actor, tasks) {
  const ids = tasks.map(({ id }) => id);
  const visits = db.selectFrom('visits').select('taskId').where('taskId', 'in', ids);
  const visited = new Set(
    ids.length > 0 ? (await visits.execute()).map(({ taskId }) => taskId) : [],
  );
  const eventsOf = await readEventsOfTasks(
    db,
    actor,
    tasks.filter(({ id }) => visited.has(id)),
  );
  return (/** @type {StoredTask} */ task) =>
    eventsOf(task)
      .filter(({ visit }) => visit)
      .reverse();
}

/**
 * The visible cases among these, with their details. It takes five queries for any number.
 * @type {(db: Db, actor: Member, ids: string[]) => Promise<CaseDetail[]>}
 */
export async function readCaseDetails(db, actor, ids) {
  const cases = await readCases(db, actor, ids);
  if (cases.length === 0) return [];
  const visibleIds = cases.map(({ id }) => id);
  const tasks = await readTasks(db, actor, 't.caseId', visibleIds);
  const visitsOf = await readVisits(db, actor, tasks);
  const tasksByCase = groupBy(tasks.sort(compareTasks), 'caseId');
  const histories = await readHistories(db, actor, visibleIds);
  return cases.map((record) => ({
    ...record,
    tasks: (tasksByCase[record.id] ?? []).map((task) => ({ ...task, visits: visitsOf(task) })),
    history: histories[record.id] ?? [],
  }));
}

/** @type {(db: Db, actor: Member, id: string) => Promise<CaseDetail>} */
export const readCase = async (db, actor, id) => found((await readCaseDetails(db, actor, [id]))[0]);

/**
 * The cases that a phone keeps, by priority: those of the tasks that it keeps, then the newest.
 * @type {(database: Database, actor: Member) => Promise<string[]>}
 */
export async function casesToCache(database, actor) {
  const ids = new Set((await tasksToCache(database.db, actor)).map(({ caseId }) => caseId));
  const newest = await listCases(database, actor, { limit: LIMITS.cachedRecords });
  for (const { id } of newest.items) ids.add(id);
  return [...ids].slice(0, LIMITS.cachedRecords);
}

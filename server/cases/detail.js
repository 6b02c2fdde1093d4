/** @import { CaseDetail } from '../../domain/case-detail.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
import groupBy from 'lodash/groupBy.js';
import { LIMITS } from '../../domain/limits.js';
import { compareTasks } from '../../domain/task-filter.js';
import { found } from '../http/refusal.js';
import { tasksToCache } from '../tasks/offline.js';
import { readTasks, withEvents } from '../tasks/read.js';
import { readHistories } from './history.js';
import { listCases } from './list.js';
import { readCases } from './read.js';

/**
 * The visible cases among these, with their details. It takes four queries for any number.
 * @type {(db: Db, actor: Member, ids: string[]) => Promise<CaseDetail[]>}
 */
export async function readCaseDetails(db, actor, ids) {
  const cases = await readCases(db, actor, ids);
  if (cases.length === 0) return [];
  const visibleIds = cases.map(({ id }) => id);
  const tasks = await withEvents(db, actor, await readTasks(db, actor, 't.caseId', visibleIds));
  const tasksByCase = groupBy(tasks.sort(compareTasks), 'caseId');
  const histories = await readHistories(db, actor, visibleIds);
  return cases.map((record) => ({
    ...record,
    tasks: (tasksByCase[record.id] ?? []).map(({ events, ...task }) => ({
      ...task,
      visits: events.filter((event) => event.visit).reverse(),
    })),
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

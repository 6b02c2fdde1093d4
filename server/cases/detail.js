/** @import { CaseDetail } from '../../domain/cases/case-detail.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { StoredTask } from '../tasks/read.js' */
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { canSeeTask } from '../../domain/permissions.js';
import { compareTasks } from '../../domain/tasks/task-filter.js';
import { found } from '../http/refusal.js';
import { readEventsOfTasks } from '../tasks/events.js';
import { readTasksUnchecked } from '../tasks/read.js';
import { readHistories } from './history.js';
import { readVisibleCases } from './read.js';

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
  const cases = await readVisibleCases(db, actor, ids);
  if (cases.length === 0) return [];
  const visibleIds = cases.map(({ id }) => id);
  const all = await readTasksUnchecked(db, actor, 't.caseId', visibleIds);
  const [tasks, hidden] = partition(all, (task) => canSeeTask(actor, task));
  const withHidden = new Set(hidden.map(({ caseId }) => caseId));
  const visitsOf = await readVisits(db, actor, tasks);
  const tasksByCase = groupBy(tasks.sort(compareTasks), 'caseId');
  const histories = await readHistories(db, actor, visibleIds);
  return cases.map((record) => ({
    ...record,
    tasks: (tasksByCase[record.id] ?? []).map((task) => ({ ...task, visits: visitsOf(task) })),
    hasHiddenTasks: withHidden.has(record.id) || undefined,
    history: histories[record.id] ?? [],
  }));
}

/** @type {(db: Db, actor: Member, id: string) => Promise<CaseDetail>} */
export const readCase = async (db, actor, id) => found((await readCaseDetails(db, actor, [id]))[0]);

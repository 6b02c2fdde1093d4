/** @import { CaseDetail } from '../../domain/cases/case-detail.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { StoredTask } from '../tasks/read.js' */
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { canSeeTask } from '../../domain/permissions.js';
import { compareTasks } from '../../domain/tasks/task-order.js';
import { toIso } from '../../domain/time.js';
import { found } from '../http/refusal.js';
import { readEventsOfTasks } from '../tasks/events.js';
import { readTasksUnchecked } from '../tasks/read.js';
import { readHistories } from './history.js';
import { readVisibleCases } from './read.js';

const LATEST_VISITS = 20;

/**
 * The time, outcome and day of return of every visit on these cases, latest first.
 * @param {Db} db @param {string[]} caseIds
 */
const readOutcomes = (db, caseIds) =>
  db
    .selectFrom('tasks as t')
    .innerJoin('visits as v', 'v.taskId', 't.id')
    .select(['t.caseId', 'v.taskId', 'v.id', 'v.at', 'v.outcome', 'v.returnOn'])
    .where('t.caseId', 'in', caseIds)
    .orderBy('v.at', 'desc')
    .orderBy('v.id', 'desc')
    .execute();

/** @param {Db} db @param {Member} actor @param {StoredTask[]} tasks */
async function readVisits(db, actor, tasks) {
  const eventsOf = await readEventsOfTasks(db, actor, tasks);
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
  const outcomes = await readOutcomes(db, visibleIds);
  const outcomesByCase = groupBy(outcomes, 'caseId');
  const visitedIds = new Set(outcomes.map(({ taskId }) => taskId));
  const visited = tasks.filter(({ id }) => visitedIds.has(id));
  const visitsOf = await readVisits(db, actor, visited);
  const tasksByCase = groupBy(tasks.sort(compareTasks), 'caseId');
  const histories = await readHistories(db, actor, visibleIds);
  return cases.map((theCase) => ({
    ...theCase,
    tasks: (tasksByCase[theCase.id] ?? []).map((task) => ({ ...task, visits: visitsOf(task) })),
    hasHiddenTasks: withHidden.has(theCase.id) || undefined,
    latestVisits: outcomesByCase[theCase.id]
      ?.slice(0, LATEST_VISITS)
      .map(({ id, at, outcome, returnOn }) => ({
        id,
        at: toIso(at),
        outcome,
        returnOn: returnOn ?? undefined,
      })),
    history: histories[theCase.id] ?? [],
  }));
}

/** @type {(db: Db, actor: Member, id: string) => Promise<CaseDetail>} */
export const readCase = async (db, actor, id) => found((await readCaseDetails(db, actor, [id]))[0]);

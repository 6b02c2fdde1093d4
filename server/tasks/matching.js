// Which tasks a person's filter keeps. list.js puts them in order and in pages.
/** @import { RawBuilder } from 'kysely' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { can } from '../../domain/permissions.js';
import { isFinished, LAST_OPEN_RANK, rankRanges } from '../../domain/tasks/task-filter.js';
import { searchWords } from '../../domain/text.js';
import { startOfWeek } from '../../domain/time.js';
import { FEW_CASES, holdsWords } from '../cases/search.js';
import { inGroup } from '../notifications/groups.js';

/**
 * Whose tasks a scope covers: everyone's only for those who may see them.
 * @type {(actor: Member, scope: TaskFilter['scope']) => string | undefined}
 */
export const holderIn = (actor, scope) =>
  scope === 'office' && can(actor, 'task.view_all') ? undefined : actor.id;

/** @param {Db} db @param {Member} actor @param {TaskFilter['scope']} scope */
export function tasksInScope(db, actor, scope) {
  const holderId = holderIn(actor, scope);
  const inCouncil = db.selectFrom('tasks').where('councilId', '=', actor.councilId);
  return holderId ? inCouncil.where('assigneeId', '=', holderId) : inCouncil;
}

/** @typedef {Awaited<ReturnType<typeof findCases>>} FoundCases */

/**
 * The cases that the filter's words and case leave: their ids if they are few, or else a query.
 * @param {Db} db @param {Member} actor @param {TaskFilter} filter
 */
export async function findCases(db, actor, { q, caseId }) {
  const words = searchWords(q);
  if (words.length === 0) return { few: caseId ? [caseId] : undefined };
  const inCouncil = db
    .selectFrom('case_texts as c')
    .select('c.id')
    .where('c.councilId', '=', actor.councilId);
  const cases = (caseId ? inCouncil.where('c.id', '=', caseId) : inCouncil).where(
    holdsWords(actor, words),
  );
  const first = await cases.limit(FEW_CASES + 1).execute();
  return first.length > FEW_CASES ? { many: cases } : { few: first.map(({ id }) => id) };
}

/**
 * Materialized, or the database would read the council's tasks in order and look for these.
 * @type {(condition: RawBuilder<unknown>) => RawBuilder<Tables['tasks']>}
 */
export const fewTasks = (condition) =>
  sql`(with found as materialized (select * from tasks where ${condition}) select * from found)`;

/** @type {(caseIds: string[], holderId?: string) => RawBuilder<Tables['tasks']>} */
const tasksOfCases = (caseIds, holderId) =>
  fewTasks(sql`"caseId" in (${sql.join([NIL, ...caseIds])})
    and ${holderId ? sql`"assigneeId" = ${holderId}` : sql`true`}`);

/**
 * The withdrawn tasks are among these, which `tasks_by_status` holds together.
 * @param {string} councilId
 */
const startedButNotOpen = (councilId) =>
  fewTasks(sql`"councilId" = ${councilId} and status in ('in_progress', 'blocked')
    and rank > ${LAST_OPEN_RANK}`);

/**
 * Most tasks are finished, so a type narrows the list more than such a status does.
 * @type {(filter: TaskFilter, holderId?: string) => string}
 */
function indexFor({ assigneeId, status, type, sort }, holderId) {
  if (holderId || assigneeId) return status ? 'tasks_by_assignee_status' : 'tasks_by_assignee';
  if (sort === 'reference') return 'tasks_by_reference';
  if (sort === 'lastVisit') return 'tasks_by_visit';
  if (type && (!status || isFinished(status))) return 'tasks_by_type';
  return status ? 'tasks_by_status' : 'tasks_by_council';
}

/**
 * The tasks (`t`) that a person may see and a filter keeps, apart from its words and due times.
 * @param {Source} source @param {Member} actor @param {TaskFilter} filter
 * @param {string[]} [caseIds] Only those of these cases.
 */
export function filteredTasks({ database: { db, throughIndex }, now }, actor, filter, caseIds) {
  const holderId = holderIn(actor, filter.scope);
  const doneSince = filter.done && startOfWeek(now(), actor.timeZone);

  function narrowest() {
    if (caseIds) return tasksOfCases(caseIds, holderId);
    if (filter.groupId) return fewTasks(inGroup('id', filter.groupId));
    if (filter.withdrawn) return startedButNotOpen(actor.councilId);
    if (!doneSince) return throughIndex('tasks', indexFor(filter, holderId));
    return fewTasks(sql`"councilId" = ${actor.councilId} and "doneAt" >= ${doneSince}`);
  }

  let query = db.selectFrom(narrowest().as('t')).where('t.councilId', '=', actor.councilId);
  if (filter.groupId) query = query.where(inGroup('t.id', filter.groupId));
  if (doneSince) query = query.where('t.doneAt', '>=', doneSince);
  if (filter.withdrawn) query = query.where('t.withdrawn', '=', 1);
  if (holderId) query = query.where('t.assigneeId', '=', holderId);
  if (filter.assigneeId) query = query.where('t.assigneeId', '=', filter.assigneeId);
  if (filter.status) query = query.where('t.status', '=', filter.status);
  if (filter.type) query = query.where('t.type', '=', filter.type);
  return query;
}

/** @typedef {ReturnType<typeof filteredTasks>} Tasks */

/**
 * `is true` makes PostgreSQL gather the cases once, instead of looking up each task's.
 * @type {(tasks: Tasks, cases: FoundCases['many']) => Tasks}
 */
export const amongMany = (tasks, cases) =>
  cases ? tasks.where(sql`(t."caseId" in ${cases}) is true`.$castTo()) : tasks;

/** @type {(tasks: Tasks, ranges: [number, number][]) => Tasks} */
export const withinRanks = (tasks, ranges) =>
  tasks.where((eb) => eb.or(ranges.map(([first, last]) => eb.between('t.rank', first, last))));

/** @typedef {Pick<Context, 'database' | 'now'>} Source */

/**
 * All the tasks (`t`) of a list, in no order.
 * @param {Source} source @param {Member} actor @param {TaskFilter} filter @param {FoundCases} found
 */
export function wholeList({ database, now }, actor, filter, { few, many }) {
  const unsorted = filteredTasks({ database, now }, actor, { ...filter, sort: undefined }, few);
  return amongMany(withinRanks(unsorted, rankRanges(filter, now(), actor.timeZone)), many);
}

/** @param {Source} source @param {Member} actor @param {TaskFilter} filter */
export const matchingTasks = async (source, actor, filter) =>
  wholeList(source, actor, filter, await findCases(source.database.db, actor, filter));

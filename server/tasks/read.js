/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Task, TaskDetail } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { restrict } from '../../domain/cases/case-fields.js';
import { canReadWorkOf, canSeeTask } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { placeOf } from '../cases/addresses.js';
import { inCouncil } from '../db/in-council.js';
import { balanceOf } from '../finance/balances.js';
import { readEventsOfTask, readEventsOfTasks } from './events.js';
import { progressOf } from './progress.js';

/**
 * A task as one person may read it, with two columns that answers leave out.
 * @typedef {Task & { addressId: string, createdBy: string }} StoredTask
 * @typedef {StoredTask & TaskDetail} StoredTaskDetail
 */

/**
 * @typedef {Omit<Tables['tasks'], 'councilId' | 'rank' | 'referenceOrder' | 'createdAt'>
 *   & Pick<Tables['cases'], 'reference' | 'creditorName' | 'debtorName' | 'debtorPhone' | 'accessNotes' | 'amountDue' | 'linesTotal'>
 *   & Pick<Tables['addresses'], 'text' | 'lat' | 'lon' | 'verified' | 'approximate'>
 *   & Pick<Tables['memberships'], 'fullName'>
 *   & { caseStatus: Task['caseStatus'], caseAddress: string | null }} TaskRow
 */

/**
 * Tasks (`t`) with their cases, whoever may see them.
 * @param {Expression<unknown>} tasks The table, or a query of it.
 * @param {Expression<unknown>} rest What follows the joins. One of the two keeps to a council.
 * @returns {RawBuilder<TaskRow>}
 */
export const selectTasks = (tasks, rest) => sql`
    select t.id, t."caseId", t."addressId", t."assigneeId", t.type, t."dueAt", t.status, t.version,
      t."requiresLocation", t."createdBy", t."updatedAt", t.instructions, t."returnOn", t.withdrawn,
      t."doneAt", t."blockedReason", t."blockedBy", t.attempts, t."lastOutcome", t."lastVisitAt",
      c.reference, c.status as "caseStatus", c."creditorName", c."debtorName", c."debtorPhone",
      c."accessNotes", c."amountDue", c."linesTotal",
      a.text, a.lat, a.lon, a.verified, a.approximate, m."fullName",
      case when c."addressId" <> t."addressId"
        then (select nullif(text, a.text) from addresses where id = c."addressId") end as "caseAddress"
    from ${tasks} as t
    join cases as c on c.id = t."caseId"
    join addresses as a on a.id = t."addressId"
    join memberships as m on m."councilId" = t."councilId" and m."userId" = t."assigneeId"
    ${rest}`;

/** @type {(row: TaskRow, actor: Member) => StoredTask} */
export function presentTask(row, actor) {
  return {
    id: row.id,
    caseId: row.caseId,
    caseReference: row.reference,
    caseStatus: row.caseStatus,
    returnOn: row.returnOn,
    progress: progressOf(row),
    blockedReason: canReadWorkOf(actor, row.blockedBy) ? row.blockedReason : null,
    addressId: row.addressId,
    address: placeOf(row),
    caseAddress: row.caseAddress ?? undefined,
    assigneeId: row.assigneeId,
    assignee: { id: row.assigneeId, fullName: row.fullName },
    type: row.type,
    dueAt: toIso(row.dueAt),
    doneAt: row.doneAt === null ? undefined : toIso(row.doneAt),
    status: row.status,
    withdrawn: Boolean(row.withdrawn),
    requiresLocation: Boolean(row.requiresLocation),
    createdBy: row.createdBy,
    updatedAt: toIso(row.updatedAt),
    version: row.version,
    ...restrict(actor, {
      creditorName: row.creditorName,
      debtorName: row.debtorName,
      debtorPhone: row.debtorPhone,
      accessNotes: row.accessNotes,
      balance: balanceOf(row),
      instructions: row.instructions,
    }),
  };
}

/**
 * Any task of the council: the caller decides whether this person may see it.
 * @type {(db: Db, actor: Member, id: string) => Promise<StoredTaskDetail | undefined>}
 */
export async function readTaskUnchecked(db, actor, id) {
  const wanted = sql`where t.id = ${id} and t."councilId" = ${actor.councilId}`;
  const [row] = (await selectTasks(sql`tasks`, wanted).execute(db)).rows;
  if (!row) return undefined;
  return { ...presentTask(row, actor), events: await readEventsOfTask(db, actor, row) };
}

/** @type {<T extends Task>(task: T | undefined, actor: Member) => T | undefined} */
export const ifVisible = (task, actor) => (task && canSeeTask(actor, task) ? task : undefined);

/**
 * The council's tasks among these ids, or on these cases, whether or not this person may see them.
 * @type {(db: Db, actor: Member, column: 't.id' | 't.caseId', ids: string[]) => Promise<StoredTask[]>}
 */
export async function readTasksUnchecked(db, actor, column, ids) {
  if (ids.length === 0) return [];
  const wanted = sql`where ${sql.ref(column)} in (${sql.join(ids)})
    and ${inCouncil('t.councilId', actor.councilId)} order by t.id`;
  const { rows } = await selectTasks(sql`tasks`, wanted).execute(db);
  return rows.map((row) => presentTask(row, actor));
}

/** @type {typeof readTasksUnchecked} */
export const readVisibleTasks = async (db, actor, column, ids) =>
  (await readTasksUnchecked(db, actor, column, ids)).filter((task) => canSeeTask(actor, task));

/** @type {(db: Db, actor: Member, tasks: StoredTask[]) => Promise<StoredTaskDetail[]>} */
export async function withEvents(db, actor, tasks) {
  const eventsOf = await readEventsOfTasks(db, actor, tasks);
  return tasks.map((task) => ({ ...task, events: eventsOf(task) }));
}

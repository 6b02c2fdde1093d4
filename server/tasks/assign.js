/** @import { BulkTaskInput } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTask } from './read.js' */
import { caseRefusal } from '../../domain/cases/case-rules.js';
import { shareByDistrict, shareOut } from '../../domain/tasks/share-out.js';
import { rankOf } from '../../domain/tasks/task-filter.js';
import { overRefusal } from '../../domain/tasks/task-steps.js';
import { dueTime, toIso } from '../../domain/time.js';
import { lockCases } from '../cases/access.js';
import { placeOf } from '../cases/addresses.js';
import { bit, insertRows, newId } from '../db/rows.js';
import { conflict, refuse, refuseIf } from '../http/refusal.js';
import { restartReminders } from '../notifications/reminders.js';
import { nextVersion, raisedVersion } from '../restore/epoch.js';
import { lockMembers } from '../people/members.js';
import { refuseDoubles } from './doubles.js';
import { lockVisibleTasks } from './lock.js';
import { NO_VISITS } from './progress.js';
import { readTasksUnchecked } from './read.js';
import { saveOfficeEvents } from './save-events.js';

/**
 * Holds their memberships, so that a deactivation at the same moment hands these tasks over too.
 * @param {Work} work @param {string[]} ids
 */
const lockAssignees = async (work, ids) =>
  (await lockMembers(work, ids))
    .filter(({ active }) => active)
    .map(({ id, fullName }) => ({ id, fullName }));

/** @param {Db} db @param {{ id: string }[]} cases */
async function readPlaces(db, cases) {
  const rows = await db
    .selectFrom('cases as c')
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(['c.id', 'a.text', 'a.lat', 'a.lon', 'a.verified', 'a.approximate'])
    .where(
      'c.id',
      'in',
      cases.map(({ id }) => id),
    )
    .execute();
  return rows.map((row) => ({ id: row.id, address: placeOf(row) }));
}

/** @type {(work: Work, input: BulkTaskInput) => Promise<StoredTask[]>} */
export async function createTasks(work, { caseIds, assigneeIds, ...input }) {
  const { db, actor, now } = work;
  const dueAt = dueTime(input.dueAt, actor.timeZone);
  if (dueAt < now) throw refuse('due_in_past', 'dueAt');
  const assignees = await lockAssignees(work, assigneeIds);
  const cases = await lockCases(work, caseIds);
  if (assignees.length < new Set(assigneeIds).size) throw refuse('assignee_unknown', 'assigneeId');
  if (input.doubles) await refuseDoubles(work, caseIds, input.type, input.doubles);
  const shares =
    input.share === 'district'
      ? shareByDistrict(await readPlaces(db, cases), assigneeIds)
      : shareOut(caseIds, assigneeIds);
  const assigneeOf = Object.fromEntries(
    shares.flatMap((share) => share.caseIds.map((id) => [id, share.assigneeId])),
  );
  const status = /** @type {const} */ ('assigned');
  const rows = cases.map((theCase) => {
    refuseIf(caseRefusal(theCase.status));
    return {
      id: newId(),
      councilId: actor.councilId,
      caseId: theCase.id,
      addressId: theCase.addressId,
      referenceOrder: theCase.referenceOrder,
      assigneeId: assigneeOf[theCase.id],
      type: input.type,
      dueAt,
      status,
      withdrawn: bit(false),
      requiresLocation: bit(input.requiresLocation),
      instructions: input.instructions || null,
      rank: rankOf({ status, withdrawn: false, caseStatus: theCase.status, dueAt: toIso(dueAt) }),
      ...NO_VISITS,
      version: 1,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    };
  });
  await insertRows(db, 'tasks', rows);

  const ids = rows.map(({ id }) => id);
  const tasks = await readTasksUnchecked(db, actor, 't.id', ids);
  await saveOfficeEvents(
    work,
    tasks.map((task) => ({
      task,
      facts: { kind: 'assigned', toStatus: status, assignee: task.assignee },
    })),
  );
  return tasks;
}

/**
 * Answers how many changed hands: a task that the assignee already has is left alone.
 * @type {(work: Work, seen: { id: string, version?: number }[], assigneeId: string, note?: string | null) => Promise<number>}
 */
export async function reassignTasks(work, seen, assigneeId, note) {
  const versions = new Map(seen.map(({ id, version }) => [id, version]));
  const [assignee] = await lockAssignees(work, [assigneeId]);
  const tasks = await lockVisibleTasks(work, [...versions.keys()]);
  if (tasks.some((task) => task.version !== versions.get(task.id))) throw conflict();
  for (const task of tasks) refuseIf(overRefusal(task));
  if (!assignee) throw refuse('assignee_unknown', 'assigneeId');
  const moving = tasks.filter((task) => task.assigneeId !== assigneeId);
  if (moving.length === 0) return 0;

  await work.db
    .updateTable('tasks')
    .set({ assigneeId, version: raisedVersion(work.context), updatedAt: work.now })
    .where(
      'id',
      'in',
      moving.map(({ id }) => id),
    )
    .execute();
  await restartReminders(work, moving);
  await saveOfficeEvents(
    work,
    moving.map((task) => ({
      task: { ...task, assigneeId, assignee, version: nextVersion(work.context, task.version) },
      facts: { kind: 'assigned', assignee, note: note || null },
      previousAssigneeId: task.assigneeId,
    })),
  );
  return moving.length;
}

/**
 * How many of these tasks the request with this Idempotency-Key changed, for answering its replay.
 * @type {(db: Db, actor: Member, key: string | null, taskIds: string[]) => Promise<number>}
 */
export async function countChanged(db, actor, key, taskIds) {
  const events = await db
    .selectFrom('task_events')
    .select('id')
    .where('taskId', 'in', taskIds)
    .where('userId', '=', actor.id)
    .where('key', '=', key)
    .execute();
  return events.length;
}

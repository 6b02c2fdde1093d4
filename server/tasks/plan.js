/** @import { UpdateObject } from 'kysely' */
/** @import { PlanChange } from '../../domain/tasks/plan.js' */
/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTask } from './read.js' */
import { sql } from 'kysely';
import partition from 'lodash/partition.js';
import { isCancelledByWithdrawing, planRefusal } from '../../domain/tasks/plan.js';
import { rankOf } from '../../domain/tasks/task-filter.js';
import { dueTime, toIso } from '../../domain/time.js';
import { refuse, refuseIf } from '../http/refusal.js';
import { restartReminders } from '../notifications/reminders.js';
import { raisedVersion } from '../restore/epoch.js';
import { lockVisibleTasks } from './lock.js';
import { saveOfficeEvents } from './save-events.js';

/** @typedef {{ taskIds: string[], reason: string }} Decision */

/**
 * The tasks that the change applies to. One that an agent has just finished does not hold up the
 * rest of a batch; the call is refused only if none is left.
 * @type {(work: Work, ids: string[], change: PlanChange) => Promise<StoredTask[]>}
 */
async function lockThoseFor(work, ids, change) {
  const tasks = await lockVisibleTasks(work, ids);
  const concerned = tasks.filter((task) => !planRefusal(task, change));
  if (concerned.length === 0) refuseIf(planRefusal(tasks[0], change));
  return concerned;
}

/**
 * Makes one change to these tasks, and gives each the rank that follows from it.
 * @param {Work} work
 * @param {StoredTask[]} tasks
 * @param {Partial<StoredTask>} change
 * @param {UpdateObject<Tables, 'tasks'>} columns The same change, as it is stored.
 */
async function updateTasks({ db, now }, tasks, change, columns) {
  if (tasks.length === 0) return;
  const ids = tasks.map(({ id }) => id);
  const ranks = tasks.map(
    (task) => sql`when ${task.id} then cast(${rankOf({ ...task, ...change })} as bigint)`,
  );
  await db
    .updateTable('tasks')
    .set({ ...columns, rank: sql`case id ${sql.join(ranks, sql` `)} end`, updatedAt: now })
    .where('id', 'in', ids)
    .execute();
}

/**
 * @param {StoredTask[]} tasks
 * @param {Partial<StoredTask>} change
 * @param {(before: StoredTask) => Partial<TaskEvent> & Pick<TaskEvent, 'kind'>} factsOf
 */
const eventsFor = (tasks, change, factsOf) =>
  tasks.map((task) => ({ task: { ...task, ...change }, facts: factsOf(task) }));

/**
 * Each of the three answers how many tasks it changed.
 * @type {(work: Work, decision: Decision & { dueAt: string }) => Promise<number>}
 */
export async function rescheduleTasks(work, { taskIds, reason: note, ...input }) {
  const dueAt = dueTime(input.dueAt, work.actor.timeZone);
  if (dueAt < work.now) throw refuse('due_in_past', 'dueAt');
  const to = toIso(dueAt);
  const open = await lockThoseFor(work, taskIds, 'reschedule');
  const moving = open.filter((task) => task.dueAt !== to);
  if (moving.length === 0) return 0;

  await updateTasks(work, moving, { dueAt: to }, { dueAt });
  await restartReminders(work, moving);
  await saveOfficeEvents(
    work,
    eventsFor(moving, { dueAt: to }, ({ dueAt: from }) => ({
      kind: 'rescheduled',
      due: { from, to },
      note,
    })),
  );
  return moving.length;
}

/** @type {(work: Work, decision: Decision) => Promise<number>} */
export async function withdrawTasks(work, { taskIds, reason: note }) {
  const tasks = await lockThoseFor(work, taskIds, 'withdraw');
  const [unstarted, started] = partition(tasks, isCancelledByWithdrawing);
  const status = 'cancelled';
  const version = raisedVersion(work.context);
  await updateTasks(work, unstarted, { status }, { status, version });
  await updateTasks(work, started, { withdrawn: true }, { withdrawn: 1 });
  await saveOfficeEvents(work, [
    ...eventsFor(unstarted, { status }, (task) => ({
      kind: 'status',
      fromStatus: task.status,
      toStatus: status,
      note,
    })),
    ...eventsFor(started, { withdrawn: true }, () => ({ kind: 'withdrawn', note })),
  ]);
  return tasks.length;
}

/** @type {(work: Work, decision: Decision) => Promise<number>} */
export async function reinstateTasks(work, { taskIds, reason: note }) {
  const tasks = await lockThoseFor(work, taskIds, 'reinstate');
  await updateTasks(work, tasks, { withdrawn: false }, { withdrawn: 0 });
  await saveOfficeEvents(
    work,
    eventsFor(tasks, { withdrawn: false }, () => ({ kind: 'reinstated', note })),
  );
  return tasks.length;
}

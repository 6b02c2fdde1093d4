/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Work } from '../http/write.js' */
import { setImmediate } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { DAY } from '../../domain/time.js';
import { newId } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { notify } from './notify.js';

const DUE_SOON = DAY;
/** How long the server may have been stopped without a late task going unannounced. */
const LOOK_BACK = 30 * DAY;
const BATCH = 1000;

/** @typedef {{ councilId: string, eventType: 'due_soon' | 'overdue', from: number, to: number }} DueRange */

/**
 * An open task's rank is its due time, so this reads one range of an index.
 * @param {Db} db
 * @param {DueRange} dueRange
 */
const unannounced = (db, { councilId, eventType, from, to }) =>
  db
    .selectFrom('tasks as t')
    .select(['t.id', 't.assigneeId'])
    .where('t.councilId', '=', councilId)
    .where('t.rank', '>=', from)
    .where('t.rank', '<', to)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('task_reminders as done')
            .select('done.taskId')
            .whereRef('done.taskId', '=', 't.id')
            .where('done.eventType', '=', eventType),
        ),
      ),
    )
    .orderBy('t.rank')
    .limit(BATCH);

/** @type {(transaction: Transaction, dueRange: DueRange) => Promise<number>} How many tasks it announced. */
async function remind(transaction, dueRange) {
  const { context, db } = transaction;
  const { councilId, eventType } = dueRange;
  await context.database.lock(db, `reminders ${councilId}`);
  // Held, so that a new date or assignee comes wholly before this reminder or after it.
  const tasks = await context.database.forClaim(unannounced(db, dueRange)).execute();
  if (tasks.length === 0) return 0;
  await db
    .insertInto('task_reminders')
    .values(tasks.map(({ id }) => ({ taskId: id, eventType })))
    .execute();

  const id = newId();
  /** @type {(some: typeof tasks, assigneeId: string | null) => Promise<void>} */
  const tell = (some, assigneeId) =>
    notify(
      transaction,
      {
        councilId,
        actorId: null,
        eventType,
        detail: null,
        targetType: 'task',
        targetIds: some.map((task) => task.id),
        assigneeId,
        followerId: null,
        managers: assigneeId === null,
      },
      id,
    );
  if (eventType === 'overdue') await tell(tasks, null);
  for (const [assigneeId, own] of Object.entries(groupBy(tasks, 'assigneeId'))) {
    await tell(own, assigneeId);
  }
  return tasks.length;
}

/**
 * Lets these tasks be announced again, once their new date or assignee has been written.
 * @type {(work: Work, tasks: { id: string }[]) => Promise<void>}
 */
export async function restartReminders({ db }, tasks) {
  const ids = tasks.map(({ id }) => id);
  await db.deleteFrom('task_reminders').where('taskId', 'in', ids).execute();
}

/**
 * Announces each open task once when it is due soon, and once when it is overdue.
 * @param {Context} context
 */
export async function sendReminders(context) {
  const { db } = context.database;
  const now = context.now();
  const councils = await db.selectFrom('councils').select('id').where('active', '=', 1).execute();
  for (const { id: councilId } of councils) {
    /** @type {DueRange[]} */
    const dueRanges = [
      { councilId, eventType: 'due_soon', from: now, to: now + DUE_SOON },
      { councilId, eventType: 'overdue', from: now - LOOK_BACK, to: now },
    ];
    for (const dueRange of dueRanges) {
      // Looking first keeps an idle server from writing.
      while (await unannounced(db, dueRange).executeTakeFirst()) {
        // Tasks that are being changed wait for the next round.
        if (!(await transact(context, (transaction) => remind(transaction, dueRange)))) break;
        await setImmediate();
      }
    }
    await setImmediate();
  }
}

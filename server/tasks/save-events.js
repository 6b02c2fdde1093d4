/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTask } from './read.js' */
import { makeEvent } from '../../domain/tasks/task-change.js';
import { rankOf } from '../../domain/tasks/task-filter.js';
import { bit, insertRows, newId } from '../db/rows.js';
import { announceTaskEvents } from '../notifications/announce.js';
import { countVisit } from './progress.js';

/** @type {(event: TaskEvent, capturedAt?: number) => Tables['task_events']} */
const eventRow = (event, capturedAt) => ({
  id: event.id,
  taskId: event.taskId,
  userId: event.userId,
  kind: event.kind,
  key: event.key,
  fromStatus: event.fromStatus,
  toStatus: event.toStatus,
  assigneeId: event.assignee?.id ?? null,
  note: event.note,
  refusal: event.refusal,
  fromDueAt: event.due ? Date.parse(event.due.from) : null,
  toDueAt: event.due ? Date.parse(event.due.to) : null,
  at: Date.parse(event.at),
  capturedAt: capturedAt ?? null,
  receivedAt: Date.parse(event.receivedAt),
  timeUnconfirmed: bit(event.timeUnconfirmed),
});

/** @type {(work: Work, task: StoredTask, event: TaskEvent, capturedAt?: number) => Promise<void>} */
export async function saveFieldEvent(work, task, event, capturedAt) {
  const { db, actor } = work;
  const row = eventRow(event, capturedAt);
  await insertRows(db, 'task_events', [row]);
  await announceTaskEvents(work, [{ task, event }]);
  const origin = { councilId: actor.councilId, taskId: task.id, userId: event.userId, at: row.at };
  if (event.check) {
    const { voided, passed, ...figures } = event.check;
    await insertRows(db, 'location_checks', [
      {
        ...origin,
        ...figures,
        addressId: task.addressId,
        passed: bit(passed),
        arrivedVoid: bit(voided),
      },
    ]);
  }
  if (event.visit) {
    const { payment: _takenApart, ...visit } = event.visit;
    await insertRows(db, 'visits', [{ ...origin, ...visit, key: event.key }]);
    await countVisit(work, task, { ...origin, ...event.visit });
  }
}

/**
 * Takes the task as the event leaves it.
 * @type {typeof saveFieldEvent}
 */
export async function saveStatusChange(work, task, event, capturedAt) {
  const { status, version, blockedReason } = task;
  const row = eventRow(event, capturedAt);
  const columns = {
    status,
    version,
    blockedReason,
    blockedBy: blockedReason && event.userId,
    doneAt: status === 'done' ? row.at : null,
    rank: rankOf(task),
    updatedAt: row.receivedAt,
  };
  work.beforeCommit(work.db.updateTable('tasks').set(columns).where('id', '=', task.id));
  work.beforeCommit(work.db.insertInto('task_events').values(row));
  await announceTaskEvents(work, [{ task, event }]);
}

/** @type {(work: Work, task: StoredTask, returnOn: string | null) => Promise<void>} */
export async function saveReturnDay({ db }, task, returnOn) {
  if (returnOn === task.returnOn) return;
  await db.updateTable('tasks').set({ returnOn }).where('id', '=', task.id).execute();
}

/**
 * Records what a manager has just done to these tasks.
 * @param {Work} work
 * @param {{ task: StoredTask, facts: Parameters<typeof makeEvent>[3], previousAssigneeId?: string }[]} changes
 */
export async function saveOfficeEvents(work, changes) {
  const { db, actor, key, now } = work;
  const happenings = changes.map(({ facts, ...change }) => ({
    ...change,
    event: makeEvent(change.task.id, actor, { id: newId(), key, at: now }, facts),
  }));
  await insertRows(
    db,
    'task_events',
    happenings.map(({ event }) => eventRow(event)),
  );
  await announceTaskEvents(work, happenings);
}

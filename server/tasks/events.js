/** @import { InferResult } from 'kysely' */
/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import groupBy from 'lodash/groupBy.js';
import { can, canReadWorkOf } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';

/** @typedef {{ id: string, addressId: string }} TaskPlace */
/** @typedef {InferResult<ReturnType<typeof selectEvents>>[number]} EventRow */

/** @param {Db} db @param {string} councilId */
const selectEvents = (db, councilId) =>
  db
    .selectFrom('task_events as e')
    .leftJoin('memberships as u', (join) =>
      join.on('u.councilId', '=', councilId).onRef('u.userId', '=', 'e.userId'),
    )
    .leftJoin('memberships as m', (join) =>
      join.on('m.councilId', '=', councilId).onRef('m.userId', '=', 'e.assigneeId'),
    )
    .leftJoin('location_checks as l', 'l.id', 'e.id')
    .leftJoin('visits as v', 'v.id', 'e.id')
    .select(['e.id', 'e.taskId', 'e.userId', 'e.kind', 'e.key', 'e.fromStatus', 'e.toStatus'])
    .select(['e.assigneeId', 'e.note', 'e.refusal', 'e.at', 'e.receivedAt', 'e.timeUnconfirmed'])
    .select(['u.fullName', 'm.fullName as assigneeName'])
    .select([
      'l.addressId',
      'l.lat',
      'l.lon',
      'l.accuracyM',
      'l.distanceM',
      'l.passed',
      'l.failure',
      'l.arrivedVoid',
    ])
    .select(['v.outcome', 'v.recipientName', 'v.recipientCapacity', 'v.checkId', 'v.photosToCome'])
    .select('v.returnOn')
    .orderBy('e.taskId')
    .orderBy('e.id');

/** @type {(row: EventRow, actor: Member, task: TaskPlace) => TaskEvent} */
function presentEvent(row, actor, task) {
  const own = row.userId === actor.id;
  const readable = canReadWorkOf(actor, row.userId);
  const seesPosition = own || can(actor, 'task.assign');
  return {
    id: row.id,
    taskId: row.taskId,
    kind: row.kind,
    userId: row.userId,
    user: { id: row.userId, fullName: row.fullName },
    key: own ? row.key : null,
    at: toIso(row.at),
    receivedAt: toIso(row.receivedAt),
    timeUnconfirmed: Boolean(row.timeUnconfirmed),
    fromStatus: row.fromStatus,
    toStatus: row.toStatus,
    note: readable ? row.note : null,
    restricted: !readable && Boolean(row.note ?? row.recipientName),
    refusal: row.refusal,
    assignee: row.assigneeId === null ? null : { id: row.assigneeId, fullName: row.assigneeName },
    check:
      row.passed === null
        ? null
        : {
            id: row.id,
            lat: seesPosition ? row.lat : null,
            lon: seesPosition ? row.lon : null,
            accuracyM: row.accuracyM,
            distanceM: row.distanceM,
            passed: Boolean(row.passed),
            failure: row.failure,
            voided: Boolean(row.arrivedVoid) || row.addressId !== task.addressId,
          },
    visit: row.outcome && {
      id: row.id,
      outcome: row.outcome,
      recipientName: readable ? row.recipientName : null,
      recipientCapacity: readable ? row.recipientCapacity : null,
      checkId: row.checkId,
      returnOn: row.returnOn,
      photosToCome: row.photosToCome ?? 0,
    },
  };
}

/** @type {(rows: EventRow[], actor: Member, task: TaskPlace) => TaskEvent[]} */
const presentEvents = (rows, actor, task) =>
  rows
    .filter(
      (row) => row.kind !== 'not_applied' || row.userId === actor.id || can(actor, 'task.assign'),
    )
    .map((row) => presentEvent(row, actor, task));

/** @type {(db: Db, actor: Member, task: TaskPlace) => Promise<TaskEvent[]>} */
export async function readEventsOfTask(db, actor, task) {
  const rows = await selectEvents(db, actor.councilId).where('e.taskId', '=', task.id).execute();
  return presentEvents(rows, actor, task);
}

/** @type {(db: Db, actor: Member, tasks: TaskPlace[]) => Promise<(task: TaskPlace) => TaskEvent[]>} */
export async function readEventsOfTasks(db, actor, tasks) {
  const ids = tasks.map(({ id }) => id);
  const rows = ids.length
    ? await selectEvents(db, actor.councilId).where('e.taskId', 'in', ids).execute()
    : [];
  const byTask = groupBy(rows, 'taskId');
  return (task) => presentEvents(byTask[task.id] ?? [], actor, task);
}

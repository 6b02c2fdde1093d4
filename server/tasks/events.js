/** @import { RawBuilder } from 'kysely' */
/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { toDecimal } from '../../domain/finance/money.js';
import { canSeePayment } from '../../domain/finance/payment-rules.js';
import { can, canReadWorkOf } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';

/** @typedef {{ id: string, addressId: string }} TaskPlace */

/**
 * The check's and the visit's columns are null on other events.
 * @typedef {Omit<Tables['task_events'], 'capturedAt'>
 *   & { fullName: string | null, assigneeName: string | null }
 *   & OrNull<Omit<Tables['location_checks'], keyof Tables['task_events'] | 'councilId'>>
 *   & OrNull<Omit<Tables['visits'], keyof Tables['task_events'] | 'councilId'>>
 *   & ({ paymentId: null } | { paymentId: string } & PaymentColumns)} EventRow
 * @typedef {Pick<Tables['payments'], 'amount' | 'method' | 'receiptNumber' | 'status'>} PaymentColumns
 */

/** @template Row @typedef {{ [Column in keyof Row]: Row[Column] | null }} OrNull */

/** @type {(councilId: string, taskIds: string[]) => RawBuilder<EventRow>} */
const selectEvents = (councilId, taskIds) => sql`
  select e.id, e."taskId", e."userId", e.kind, e.key, e."fromStatus", e."toStatus", e."assigneeId",
    e.note, e.refusal, e."fromDueAt", e."toDueAt", e.at, e."receivedAt", e."timeUnconfirmed",
    u."fullName", m."fullName" as "assigneeName",
    l."addressId", l.lat, l.lon, l."accuracyM", l."distanceM", l.passed, l.failure, l."arrivedVoid",
    v.outcome, v."recipientName", v."recipientCapacity", v."checkId", v."photosToCome", v."returnOn",
    p.id as "paymentId", p.amount, p.method, p."receiptNumber", p.status
  from task_events as e
  left join memberships as u on u."councilId" = ${councilId} and u."userId" = e."userId"
  left join memberships as m on m."councilId" = ${councilId} and m."userId" = e."assigneeId"
  left join location_checks as l on l.id = e.id
  left join visits as v on v.id = e.id
  left join payments as p on p."visitId" = v.id
  where e."taskId" in (${sql.join(taskIds)})
  order by e."taskId", e.id`;

/** @param {EventRow} row @param {Member} actor */
function paymentOf(row, actor) {
  if (row.paymentId === null || !canSeePayment(actor, row.userId)) return {};
  const { paymentId: id, amount, method, receiptNumber, status } = row;
  return { payment: { id, amount: toDecimal(amount), method, receiptNumber, status } };
}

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
    ...(row.fromDueAt !== null &&
      row.toDueAt !== null && { due: { from: toIso(row.fromDueAt), to: toIso(row.toDueAt) } }),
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
      ...paymentOf(row, actor),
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
  const { rows } = await selectEvents(actor.councilId, [task.id]).execute(db);
  return presentEvents(rows, actor, task);
}

/** @type {(db: Db, actor: Member, tasks: TaskPlace[]) => Promise<(task: TaskPlace) => TaskEvent[]>} */
export async function readEventsOfTasks(db, actor, tasks) {
  const ids = tasks.map(({ id }) => id);
  const rows = ids.length ? (await selectEvents(actor.councilId, ids).execute(db)).rows : [];
  const byTask = groupBy(rows, 'taskId');
  return (task) => presentEvents(byTask[task.id] ?? [], actor, task);
}

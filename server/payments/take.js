// A payment has already changed hands when it arrives, so it is booked or held, and never refused.
/** @import { PaymentInput } from '../../domain/finance/payment-schemas.js' */
/** @import { HeldCause } from '../../domain/held/held-schemas.js' */
/** @import { TaskEvent } from '../../domain/tasks/task-schemas.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTask, StoredTaskDetail } from '../tasks/read.js' */
/** @import { PaymentRow } from './rows.js' */
import { archivedRefusal } from '../../domain/cases/case-rules.js';
import { can } from '../../domain/permissions.js';
import { dateAt } from '../../domain/time.js';
import { bookOnOpenDay } from '../finance/lines.js';
import { addHeldEntry } from '../held/hold.js';
import { refuseIf } from '../http/refusal.js';
import { notify } from '../notifications/notify.js';
import { announcePayments, insertPayment, isNumberUsed } from './rows.js';

/** @typedef {{ at: number, receivedAt: number, timeUnconfirmed: boolean | number }} Times */

/**
 * A phone's clock can jump back by years, which would put the money where nobody looks.
 * @type {(task: StoredTaskDetail, times: Times) => number}
 */
const timeToBook = ({ events: [creation] }, { at, receivedAt, timeUnconfirmed }) =>
  timeUnconfirmed && at < Date.parse(creation.at) ? receivedAt : at;

/**
 * Makes a payment's one collection, and tells those who see finances. The task's case is locked.
 * @type {(work: Work, task: StoredTaskDetail, payment: PaymentRow, times: Times) => Promise<void>}
 */
async function bookPayment(work, task, payment, times) {
  const { db, actor } = work;
  const { caseId, caseReference } = task;
  const { id, councilId, agentId, amount, method, visitId } = payment;
  const cases = db.selectFrom('cases').selectAll();
  const theCase = await cases.where('id', '=', caseId).executeTakeFirstOrThrow();
  const date = dateAt(timeToBook(task, times), actor.timeZone);
  const line = await bookOnOpenDay(work, theCase, {
    kind: 'collection',
    amount,
    date,
    agentId,
    method,
  });
  await db
    .updateTable('payments')
    .set({ status: 'booked', lineId: line.id, caseId, caseReference, visitId })
    .where('id', '=', id)
    .execute();
  announcePayments(work, [payment]);
  await notify(work, {
    councilId,
    actorId: agentId,
    eventType: 'payment_taken',
    detail: null,
    targetType: 'case',
    targetIds: [caseId],
    assigneeId: null,
    followerId: null,
    managers: false,
    holders: 'finance.view',
  });
}

/** @type {(work: Work, task: StoredTask, payment: PaymentInput) => Promise<HeldCause | null>} */
async function causeToHold({ db, actor }, task, { receiptNumber }) {
  if (!can(actor, 'finance.collect')) return 'may_not_collect';
  if (await isNumberUsed(db, actor, receiptNumber)) return 'receipt_repeated';
  return archivedRefusal(task.caseStatus);
}

/** @type {(visit: TaskEvent) => Times & { timeUnconfirmed: boolean }} */
const timesOf = ({ at, receivedAt, timeUnconfirmed }) => ({
  at: Date.parse(at),
  receivedAt: Date.parse(receivedAt),
  timeUnconfirmed,
});

/**
 * The visit stays on its task, and the payment alone waits for a manager.
 * @type {(work: Work, task: StoredTask, visit: TaskEvent, payment: PaymentInput, cause: HeldCause) => Promise<string>}
 */
async function holdPayment(work, { id: taskId, caseReference, type }, visit, payment, cause) {
  const origin = { key: visit.key ?? visit.id, taskId, caseReference, taskType: type };
  const entry = await addHeldEntry(work, work.actor, cause, origin, {
    kind: 'payment',
    body: { payment },
    ...timesOf(visit),
  });
  return entry.id;
}

/**
 * Takes the payment of a visit that has just been saved. The council is locked, then the case.
 * @type {(work: Work, task: StoredTaskDetail, visit: TaskEvent, payment: PaymentInput) => Promise<void>}
 */
export async function takePayment(work, task, visit, payment) {
  const { id: agentId, councilId } = work.actor;
  const { caseId, caseReference } = task;
  const times = timesOf(visit);
  const cause = await causeToHold(work, task, payment);
  const entryId = cause && (await holdPayment(work, task, visit, payment, cause));
  const origin = { councilId, agentId, key: visit.key, at: times.at, caseId, caseReference };
  const row = await insertPayment(work, payment, { ...origin, visitId: visit.id, entryId });
  if (!cause) await bookPayment(work, task, row, times);
}

/**
 * Books the payment in a held entry, on the task that a manager has chosen.
 * @param {Work} work
 * @param {StoredTaskDetail} task
 * @param {Times & { id: string }} entry
 * @param {string} [visitId] When its visit was held with it, and has just been saved.
 */
export async function fileHeldPayment(work, task, entry, visitId) {
  refuseIf(archivedRefusal(task.caseStatus));
  const held = work.db.selectFrom('payments').selectAll().where('entryId', '=', entry.id);
  const payment = await held.executeTakeFirstOrThrow();
  await bookPayment(work, task, { ...payment, visitId: visitId ?? payment.visitId }, entry);
}

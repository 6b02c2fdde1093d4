/** @import { FastifyRequest } from 'fastify' */
/** @import { Change, StatusChange } from '../../domain/tasks/task-change.js' */
/** @import { Captured } from '../../domain/tasks/task-inputs.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTaskDetail } from './read.js' */
import { correctTime } from '../../domain/tasks/clock.js';
import { time as timeField } from '../../domain/fields.js';
import { canSeeTask } from '../../domain/permissions.js';
import {
  applyChange,
  firstAssignment,
  makeEvent,
  managesTask,
} from '../../domain/tasks/task-change.js';
import { lockCouncil } from '../admin/administer.js';
import { formerPosition } from '../cases/addresses.js';
import { markCaseStarted } from '../cases/history.js';
import { newId } from '../db/rows.js';
import { notFound, refuse } from '../http/refusal.js';
import { findReceipt } from '../http/write.js';
import { takePayment } from '../payments/take.js';
import { nextVersion } from '../restore/epoch.js';
import { lockTaskUnchecked } from './lock.js';
import { saveFieldEvent, saveReturnDay, saveStatusChange } from './save-events.js';

/** @typedef {ReturnType<typeof readClocks>} Clocks */

/**
 * Called on arrival, so that waiting for the database does not count as clock drift.
 * @param {FastifyRequest} request
 * @param {Captured} body
 * @param {number} receivedAt
 */
export function readClocks({ headers }, { capturedAt, clockOffsetMs }, receivedAt) {
  const stated = timeField.optional().safeParse(headers['x-device-time']);
  if (!stated.success) throw refuse('time_invalid', 'X-Device-Time');
  return {
    receivedAt,
    clockOffsetMs,
    capturedAt: capturedAt === undefined ? undefined : Date.parse(capturedAt),
    deviceTime: stated.data === undefined ? undefined : Date.parse(stated.data),
  };
}

/** @param {Work} work @param {string} id @param {Clocks} clocks */
async function openTask(work, id, clocks) {
  const task = await lockTaskUnchecked(work, id);
  const assignment = firstAssignment(task, work.actor.id);
  if (!assignment && !canSeeTask(work.actor, task)) throw notFound();
  const assignedAt = Date.parse((assignment ?? task.events[0]).at);
  const time = correctTime({ ...clocks, assignedAt });
  return {
    task,
    assignment,
    stamp: { id: newId(), key: work.key, receivedAt: clocks.receivedAt, ...time },
  };
}

/**
 * Adds a note, check-in or visit. It ignores the task's version, so it can never conflict.
 * @param {Work} work
 * @param {string} id
 * @param {Exclude<Change, StatusChange>} change
 * @param {Clocks} clocks
 */
export async function appendFieldWork(work, id, change, clocks) {
  const payment = change.kind === 'visit' && change.payment;
  // A payment may have to be held, and that lock comes before the case's.
  if (payment) await lockCouncil(work, work.actor.councilId);
  const { task, stamp } = await openTask(work, id, clocks);
  // A caller that does not name the door it held is taken to have known the one of that time.
  const judged =
    change.kind === 'check_in' && !change.door
      ? { ...change, door: await formerPosition(work, id, stamp.at) }
      : change;
  const result = applyChange(task, judged, work.actor, stamp);
  if ('refusal' in result) throw refuse(result.refusal);
  await saveFieldEvent(work, task, result.event, clocks.capturedAt);
  await saveReturnDay(work, task, result.task.returnOn);
  if (payment) await takePayment(work, task, result.event, payment);
  return result;
}

/** @typedef {{ version?: number, after?: string, follows?: string }} Basis What the author had seen of the task. */

/** @type {(work: Work, task: StoredTaskDetail, basis: Basis) => Promise<string | null>} */
async function staleness({ db, actor }, task, { version, after, follows }) {
  if (!after && version === task.version) return null;
  // Sent again after a restore, the change that this one follows has another version than it had.
  const key = after ?? follows;
  const earlier = key ? await findReceipt(db, actor, key) : undefined;
  if (earlier?.recordId === task.id && earlier.version !== null) {
    return earlier.version === task.version ? null : 'conflict';
  }
  return after ? 'earlier_change_refused' : 'conflict';
}

/**
 * A refused change is kept, with its note, as not applied.
 * @param {Work} work
 * @param {string} id
 * @param {StatusChange & Basis} change
 * @param {Clocks} clocks
 * @returns {Promise<{ refusal: string } | { task: StoredTaskDetail }>}
 */
export async function changeStatus(work, id, change, clocks) {
  const { task, assignment, stamp } = await openTask(work, id, clocks);
  if (!assignment && !managesTask(task, work.actor)) throw refuse('not_allowed');

  const stale = await staleness(work, task, change);
  const result = stale ? { refusal: stale } : applyChange(task, change, work.actor, stamp);
  if ('refusal' in result) {
    const event = makeEvent(id, work.actor, stamp, {
      kind: 'not_applied',
      toStatus: change.status,
      note: change.note || null,
      refusal: result.refusal,
    });
    await saveFieldEvent(work, task, event, clocks.capturedAt);
    return result;
  }

  const next = { ...task, ...result.task, version: nextVersion(work.context, task.version) };
  if (next.caseStatus !== task.caseStatus) await markCaseStarted(work, task.caseId);
  await saveStatusChange(work, next, result.event, clocks.capturedAt);
  return { task: next };
}

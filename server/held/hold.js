/** @import { PaymentInput } from '../../domain/finance/payment-schemas.js' */
/** @import { HeldCause, HeldOrigin } from '../../domain/held/held-schemas.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Sender } from './sender.js' */
import { lockCouncil } from '../admin/administer.js';
import { bit, insertRows, newId } from '../db/rows.js';
import { Refusal } from '../http/refusal.js';
import { audience, hint } from '../live/hints.js';
import { notify } from '../notifications/notify.js';
import { insertPayment } from '../payments/rows.js';
import { withoutPosition } from './positions.js';

/**
 * @typedef {Pick<Tables['held_entries'], 'kind' | 'at' | 'receivedAt'>
 *   & Partial<Pick<Tables['held_entries'], 'fileKey' | 'thumbnailKey'>>
 *   & { body: object & { payment?: PaymentInput | null }, timeUnconfirmed: boolean }} Content
 * @typedef {Pick<Sender, 'id' | 'councilId'>} Author
 */

/** @type {(transaction: Transaction, councilId: string) => void} */
export const announceHeld = (transaction, councilId) =>
  hint(transaction, [audience.holders(councilId, 'task.assign')], ['held']);

/**
 * No work on a task can be older than the task or, if the server has lost it, than the council.
 * @type {(db: Db, councilId: string, taskId: string) => Promise<number>}
 */
export async function earliestWorkOn(db, councilId, taskId) {
  const { ofTask, ofCouncil } = await db
    .selectFrom('councils as c')
    .leftJoin('tasks as t', (join) =>
      join.on('t.id', '=', taskId).onRef('t.councilId', '=', 'c.id'),
    )
    .select(['t.createdAt as ofTask', 'c.createdAt as ofCouncil'])
    .where('c.id', '=', councilId)
    .executeTakeFirstOrThrow();
  return ofTask ?? ofCouncil;
}

/**
 * Where an entry went when it came before, if it did. A deletion takes its author's receipts, so
 * the timeline and the held entries are asked too.
 * @type {(db: Db, sender: Sender, origin: HeldOrigin) => Promise<{ held: boolean } | undefined>}
 */
async function earlierArrival(db, { id, councilId }, { key, taskId, formerId }) {
  const authors = [id, formerId ?? id];
  const receipt = await db
    .selectFrom('receipts')
    .select('refusal')
    .where('userId', 'in', authors)
    .where('councilId', '=', councilId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (receipt) return { held: receipt.refusal === 'held' };

  const held = db
    .selectFrom('held_records as r')
    .innerJoin('held_entries as e', 'e.recordId', 'r.id')
    .select('e.id')
    .where('r.userId', 'in', authors)
    .where('r.originId', '=', taskId)
    .where('r.councilId', '=', councilId)
    .where('e.key', '=', key);
  if (await held.executeTakeFirst()) return { held: true };

  const applied = db
    .selectFrom('task_events')
    .select('id')
    .where('taskId', '=', taskId)
    .where('userId', 'in', authors)
    .where('key', '=', key);
  return (await applied.executeTakeFirst()) && { held: false };
}

/**
 * One person's entries for one task wait together, so that a manager files them in one go.
 * @type {(transaction: Transaction, author: Author, cause: HeldCause, origin: HeldOrigin) => Promise<string>}
 */
async function openRecord(transaction, { id: userId, councilId }, cause, origin) {
  const { db } = transaction;
  const open = await db
    .selectFrom('held_records')
    .select('id')
    .where('userId', '=', userId)
    .where('originId', '=', origin.taskId)
    .where('councilId', '=', councilId)
    .where('status', '=', 'held')
    .executeTakeFirst();
  if (open) return open.id;

  const id = newId();
  await insertRows(db, 'held_records', [
    {
      id,
      councilId,
      userId,
      cause,
      originId: origin.taskId,
      caseReference: origin.caseReference,
      taskType: origin.taskType,
      status: 'held',
    },
  ]);
  await notify(transaction, {
    councilId,
    actorId: userId,
    eventType: 'record_held',
    detail: null,
    targetType: 'held_record',
    targetIds: [id],
    assigneeId: null,
    followerId: null,
    managers: true,
  });
  return id;
}

/**
 * The council is locked.
 * @param {Transaction} transaction
 * @param {Author} author
 * @param {HeldCause} cause
 * @param {HeldOrigin} origin
 * @param {Content} content
 */
export async function addHeldEntry(transaction, author, cause, origin, content) {
  const { councilId } = author;
  const recordId = await openRecord(transaction, author, cause, origin);
  const id = newId();
  await insertRows(transaction.db, 'held_entries', [
    {
      ...content,
      id,
      councilId,
      recordId,
      key: origin.key,
      body: JSON.stringify(content.body),
      timeUnconfirmed: bit(content.timeUnconfirmed),
    },
  ]);
  announceHeld(transaction, councilId);
  return { id, recordId };
}

/**
 * Keeps an entry for a manager, unless it has arrived before. Its receipt stops a late copy of the
 * original call from applying it as well.
 * @param {Transaction} transaction
 * @param {Sender} sender
 * @param {HeldOrigin} origin
 * @param {Content} content
 * @returns {Promise<{ held: boolean, isNew?: true }>}
 */
export async function holdEntry(transaction, sender, origin, content) {
  const { db } = transaction;
  const { id: userId, councilId } = sender;
  await lockCouncil(transaction, councilId);
  const earlier = await earlierArrival(db, sender, origin);
  if (earlier) return earlier;

  const author = await db
    .selectFrom('memberships')
    .select('fullName')
    .where('councilId', '=', councilId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  // A deletion has just given the author another id here. The phone will try again.
  if (!author) throw new Refusal(503, 'unavailable');

  const { key, caseReference, formerId } = origin;
  const unknown = formerId ? 'author_unknown' : 'task_unknown';
  const cause = sender.handIns.length > 0 ? 'author_left' : unknown;
  const body = author.fullName === null ? withoutPosition(content) : content.body;
  const entry = await addHeldEntry(transaction, sender, cause, origin, { ...content, body });
  if (content.body.payment) {
    const taken = { councilId, agentId: userId, key, at: content.at, caseReference };
    await insertPayment(transaction, content.body.payment, { ...taken, entryId: entry.id });
  }
  await insertRows(db, 'receipts', [
    { councilId, userId, key, fingerprint: '', recordId: entry.recordId, refusal: 'held' },
  ]);
  return { held: true, isNew: true };
}

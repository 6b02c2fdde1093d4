/** @import { User } from '../../domain/accounts/admin-schemas.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { MINUTE } from '../../domain/time.js';
import { endSignInsOnLeaving, lockOtherMemberships } from '../admin/accounts.js';
import { lockCouncil } from '../admin/administer.js';
import { readCouncil } from '../admin/council.js';
import { readUser, readUsers } from '../admin/read-users.js';
import { lockCasesAmong } from '../cases/access.js';
import { insertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { removeExportsOf } from '../exports/remove.js';
import { lockFinance } from '../finance/books.js';
import { eraseHeldPositions } from '../held/positions.js';
import { enqueue } from '../jobs/queue.js';
import { announceAccess } from '../notifications/announce.js';
import { forgetRecipient } from '../notifications/devices.js';
import { removeUploads } from '../uploads/parts.js';
import { mentions } from './mentions.js';
import { moveHistory } from './move-history.js';

const SWEEP_JOB = 'deletion.sweep';
const sweepPayload = z.object({ councilId: z.string(), userId: z.string(), formerId: z.string() });

/** A check-in that was already on its way can land just after the deletion. */
const SWEEP_DELAY = MINUTE;

/** @param {Transaction} transaction @param {string} councilId @param {string} userId */
async function eraseTraces(transaction, councilId, userId) {
  const { db } = transaction;
  await forgetRecipient(transaction, { councilId, userId });
  await removeUploads(transaction, { userId });
  await db
    .updateTable('location_checks')
    .set({ lat: null, lon: null, accuracyM: null, distanceM: null })
    .where('userId', '=', userId)
    .where('councilId', '=', councilId)
    .execute();
  await eraseHeldPositions(db, councilId, userId);
  // A receipt holds a hash of its request, from which a position could be guessed.
  for (const table of /** @type {const} */ (['receipts', 'import_previews'])) {
    const own = db.deleteFrom(table).where('userId', '=', userId);
    await own.where('councilId', '=', councilId).execute();
  }
}

/** @param {Db} db @param {string} councilId @param {User} user */
async function eraseMentions(db, councilId, user) {
  if (mentions((await readCouncil(db, councilId)).supportContact ?? '', user)) {
    const council = db.updateTable('councils').where('id', '=', councilId);
    await council.set({ supportContact: null }).execute();
  }
  // These are hashes of the name and address. Blanked, they still stop a replay.
  await db
    .updateTable('receipts')
    .set({ fingerprint: '' })
    .where('councilId', '=', councilId)
    .where('recordId', '=', user.id)
    .execute();
}

/** @param {Db} db @param {string} userId */
async function eraseAccount(db, userId) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  const account = db.updateTable('users').where('id', '=', userId);
  await account.set({ email: null, language: null }).execute();
}

/**
 * The account lives on in another council. The history here moves to a nameless one, or the id
 * would still lead to the person, and a new invitation would put their name back on it.
 * @param {Transaction} transaction @param {string} councilId @param {string} userId
 */
async function detachAccount({ db, now }, councilId, userId) {
  const formerId = randomUUID();
  await insertRows(db, 'users', [{ id: formerId, createdAt: now }]);
  await insertRows(db, 'memberships', [{ councilId, userId: formerId, active: 0, createdAt: now }]);
  await moveHistory(db, councilId, userId, formerId);
  const memberships = db.deleteFrom('memberships').where('councilId', '=', councilId);
  await memberships.where('userId', '=', userId).execute();
  return formerId;
}

/**
 * Holds, at once and in order, what handing over and moving a person's history will write to.
 * @type {(transaction: Transaction, councilId: string, userId: string) => Promise<void>}
 */
export async function lockCasesOf(transaction, councilId, userId) {
  const { db } = transaction;
  const withTheirTasks = db
    .selectFrom('tasks')
    .select('caseId')
    .where('councilId', '=', councilId)
    .where((eb) => eb('assigneeId', '=', userId).or('createdBy', '=', userId));
  const theirOwn = db
    .selectFrom('cases')
    .select('id as caseId')
    .where('councilId', '=', councilId)
    .where('createdBy', '=', userId);
  await lockCasesAmong(transaction, councilId, withTheirTasks.union(theirOwn));
  await lockFinance(transaction, councilId);
}

/**
 * Ends one membership. What the person did stays, under "Former member".
 * @type {(transaction: Transaction, councilId: string, userId: string) => Promise<void>}
 */
export async function eraseMember(transaction, councilId, userId) {
  const { db, now } = transaction;
  const isLast = (await lockOtherMemberships(transaction, userId, councilId)).length === 0;
  await eraseMentions(db, councilId, await readUser(db, councilId, userId));
  await eraseTraces(transaction, councilId, userId);
  // Colleagues' exports can name the person too.
  await removeExportsOf(transaction, councilId);
  await endSignInsOnLeaving(transaction, userId, councilId);
  await db
    .updateTable('memberships')
    .set({ fullName: null, gender: null, roleId: null, active: 0 })
    .where('councilId', '=', councilId)
    .where('userId', '=', userId)
    .execute();

  if (isLast) await eraseAccount(db, userId);
  const formerId = isLast ? userId : await detachAccount(transaction, councilId, userId);
  announceAccess(transaction, { userId });
  await enqueue(transaction, SWEEP_JOB, { councilId, userId, formerId }, now + SWEEP_DELAY);
}

/** @param {Context} context */
export function sweepAfterDeletions(context) {
  context.jobs.handle(SWEEP_JOB, async (payload) => {
    const { councilId, userId, formerId } = sweepPayload.parse(payload);
    await transact(context, async (transaction) => {
      await lockCouncil(transaction, councilId);
      const [invitedAgain] = await readUsers(transaction.db, councilId, userId);
      if (invitedAgain) return;
      await eraseTraces(transaction, councilId, userId);
      if (formerId !== userId) await moveHistory(transaction.db, councilId, userId, formerId);
    });
    await context.database.dropOldPages();
  });
}

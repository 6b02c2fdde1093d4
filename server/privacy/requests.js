/** @import { DeletionAnswer, DeletionRequest, DeletionStatus } from '../../domain/accounts/privacy-schemas.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import compact from 'lodash/compact.js';
import { canChangeMember } from '../../domain/accounts/admin-rules.js';
import { id as idField } from '../../domain/fields.js';
import { toIso } from '../../domain/time.js';
import { handOverTasks } from '../admin/hand-over.js';
import { readUser } from '../admin/read-users.js';
import { refuseChange } from '../admin/refuse.js';
import { checkMayUnseat } from '../admin/users.js';
import { audit } from '../audit/record.js';
import { insertRows, newId } from '../db/rows.js';
import { readCursor, toPage } from '../http/paging.js';
import { found } from '../http/refusal.js';
import { lockMembers } from '../people/members.js';
import { eraseMember, lockCasesOf } from './erase.js';

/** @param {Db} db @param {string} councilId */
const selectRequests = (db, councilId) =>
  db
    .selectFrom('deletion_requests as d')
    .innerJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'd.councilId').onRef('m.userId', '=', 'd.userId'),
    )
    .selectAll('d')
    .select('m.fullName')
    .where('d.councilId', '=', councilId)
    .orderBy('d.id', 'desc');

/** @type {(row: Tables['deletion_requests'] & { fullName: string | null }) => DeletionRequest} */
const present = (row) => ({
  ...row,
  user: { id: row.userId, fullName: row.fullName },
  at: toIso(row.at),
  answeredAt: row.answeredAt === null ? null : toIso(row.answeredAt),
});

/** @type {(db: Db, councilId: string, id: string) => Promise<DeletionRequest>} */
export const readRequest = async (db, councilId, id) =>
  present(found(await selectRequests(db, councilId).where('d.id', '=', id).executeTakeFirst()));

/**
 * Latest first.
 * @param {Db} db
 * @param {string} councilId
 * @param {{ status?: DeletionStatus, userId?: string, cursor?: string, limit: number }} query
 */
export async function listRequests(db, councilId, { status, userId, cursor, limit }) {
  const before = readCursor(cursor, idField);
  let requests = selectRequests(db, councilId).limit(limit + 1);
  if (status) requests = requests.where('d.status', '=', status);
  if (userId) requests = requests.where('d.userId', '=', userId);
  if (before) requests = requests.where('d.id', '<', before);
  return toPage((await requests.execute()).map(present), limit, ({ id }) => id);
}

/** @type {(work: Work, userId: string) => Promise<string>} */
export async function requestDeletion(work, userId) {
  const { db, now } = work;
  const { councilId } = work.actor;
  const waiting = await listRequests(db, councilId, { status: 'pending', userId, limit: 1 });
  if (waiting.items.length > 0) throw refuseChange('request_pending');
  const id = newId();
  await insertRows(db, 'deletion_requests', [
    { id, councilId, userId, status: 'pending', at: now },
  ]);
  await audit(work, 'deletion.requested', { targetId: userId });
  return id;
}

/**
 * A deactivated person can no longer ask from the app.
 * @type {(work: Work, userId: string) => Promise<string>}
 */
export async function requestOnBehalf(work, userId) {
  const user = await readUser(work.db, work.actor.councilId, userId);
  if (user.active) throw refuseChange('user_active');
  return requestDeletion(work, userId);
}

/** @type {(work: Work, id: string, answer: DeletionAnswer) => Promise<string>} */
export async function answerRequest(work, id, answer) {
  const { db, actor, now } = work;
  const { status, userId } = await readRequest(db, actor.councilId, id);
  if (status !== 'pending') throw refuseChange('request_answered');
  if (!canChangeMember(actor, userId)) throw refuseChange('own_membership');
  const reason = answer.status === 'rejected' ? answer.reason : null;
  await db
    .updateTable('deletion_requests')
    .set({ status: answer.status, answeredAt: now, reason })
    .where('id', '=', id)
    .execute();

  if (answer.status === 'rejected') {
    await audit(work, 'deletion.rejected', { targetId: userId });
    return id;
  }
  await checkMayUnseat(work, await readUser(db, actor.councilId, userId));
  await lockMembers(work, compact([userId, answer.handOverTo]));
  await lockCasesOf(work, actor.councilId, userId);
  const tasks = await handOverTasks(work, userId, answer.handOverTo);
  await eraseMember(work, actor.councilId, userId);
  await audit(work, 'deletion.completed', { targetId: userId, details: tasks ? { tasks } : {} });
  return id;
}

/** @import { RawBuilder } from 'kysely' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Thread } from './concerns.js' */
import { sql } from 'kysely';
import { TROUBLE } from '../../domain/notification-schemas.js';
import { bit, insertRows, newId } from '../db/rows.js';
import { audience, hint } from '../live/hints.js';
import { enqueuePushes } from './push.js';

/**
 * One event, and whom it concerns.
 * @typedef {Pick<Tables['notifications'], 'councilId' | 'actorId' | 'eventType' | 'detail' | 'targetType'> & Concerned} Notice
 * @typedef {object} Concerned
 * @property {string[]} targetIds The records that it is about: at least one.
 * @property {string | null} assigneeId Holds the task, or did until this event.
 * @property {string | null} followerId Is told if they may see everyone's tasks.
 * @property {boolean} managers Those who assign tasks, and may see the record, are told too.
 * @property {Flag} [holders] Those who have this flag are told in the managers' place.
 * @property {Thread} [thread] It takes the place of the task's earlier notice in this thread.
 * @property {string} [caseReferences] Names the tasks, when they leave the assignee's list.
 */

/** @param {Flag} flag */
const roleHas = (flag) => sql`r.permissions like ${sql.lit(`%"${flag}"%`)}`;

/**
 * The new id brings the row to the head of the list. It also keeps a read mark that was made for
 * the older news, perhaps without a connection, from hiding this.
 */
const REPLACE_IN_THREAD = sql.raw(`("targetId", "userId", thread) where thread is not null
  do update set id = excluded.id, at = excluded.at, read = 0, "eventType" = excluded."eventType",
    detail = excluded.detail, "actorId" = excluded."actorId", trouble = excluded.trouble,
    notes = notifications.notes + excluded.notes`);

/**
 * Rules, rights and recipients in one statement, since every status change runs it.
 * @param {Db} db
 * @param {Notice} notice
 * @param {Pick<Tables['notifications'], 'id' | 'at' | 'thread' | 'groupId'>} row
 * @returns {Promise<string[]>} Those who are told.
 */
async function insertForConcerned(db, notice, { id, at, thread, groupId }) {
  const { councilId, eventType, targetType, targetIds, actorId, assigneeId } = notice;
  const seesAll = roleHas(targetType === 'case' ? 'case.view_all' : 'task.view_all');
  const flag = notice.managers ? 'task.assign' : notice.holders;
  const hasFlag = flag ? roleHas(flag) : sql`false`;
  /** @type {RawBuilder<{ userId: string }>} */
  const insert = sql`
    insert into notifications ("userId", "councilId", id, at, read, "eventType", detail,
      "targetType", "targetId", count, "actorId", "caseReferences", thread, "groupId", notes, trouble)
    select m."userId", m."councilId", ${id}, ${at}, 0, ${eventType}, ${notice.detail ?? null},
      ${targetType}, ${targetIds[0]}, ${targetIds.length}, ${actorId}, ${notice.caseReferences ?? null},
      ${thread}, ${groupId}, ${bit(eventType === 'note_added')}, ${bit(TROUBLE.includes(eventType))}
    from memberships as m join roles as r on r.id = m."roleId"
    where m."councilId" = ${councilId} and m.active = 1 and m."userId" is distinct from ${actorId}
      and (m."userId" = ${assigneeId}
        or ${seesAll} and (m."userId" = ${notice.followerId} or ${hasFlag}))
      and not exists (select 1 from notification_rules
        where "councilId" = ${councilId} and "eventType" = ${eventType} and enabled = 0)
    on conflict ${thread ? REPLACE_IN_THREAD : sql`do nothing`} returning "userId"`;
  return (await insert.execute(db)).rows.map(({ userId }) => userId);
}

/**
 * Tells those concerned, never the one who acted: in their list, on their screens and by push.
 * Of several notices that share an id, a person gets only the first.
 * @type {(transaction: Transaction, notice: Notice, id?: string) => Promise<void>}
 */
export async function notify(transaction, notice, id = newId()) {
  const { db, now } = transaction;
  const { councilId, eventType, targetIds } = notice;
  const groupId = targetIds.length > 1 ? newId() : null;
  const thread = groupId ? null : (notice.thread ?? null);
  const userIds = await insertForConcerned(db, notice, { id, at: now, thread, groupId });
  if (userIds.length === 0) return;
  if (groupId) {
    const records = targetIds.map((recordId) => ({ groupId, recordId }));
    await insertRows(db, 'notification_groups', records);
  }
  const members = userIds.map((userId) => audience.member(councilId, userId));
  hint(transaction, members, ['notifications']);
  await enqueuePushes(transaction, { id, councilId, eventType, thread }, userIds);
}

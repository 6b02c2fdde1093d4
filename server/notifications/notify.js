/** @import { RawBuilder } from 'kysely' */
/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { sql } from 'kysely';
import { newId } from '../db/rows.js';
import { audience, hint } from '../live/hints.js';
import { enqueuePushes } from './push.js';

/**
 * One event, and whom it concerns.
 * @typedef {Omit<Tables['notifications'], 'id' | 'userId' | 'read' | 'at' | 'caseReferences'> & Concerned} Notice
 * @typedef {object} Concerned
 * @property {string | null} assigneeId Holds the task, or did until this event.
 * @property {string | null} followerId Is told if they may see everyone's tasks.
 * @property {boolean} managers Those who assign tasks, and may see the record, are told too.
 * @property {string} [caseReferences] Names the tasks, when they leave the assignee's list.
 */

/** @param {Flag} flag */
const roleHas = (flag) => sql`r.permissions like ${sql.lit(`%"${flag}"%`)}`;

/**
 * Rules, rights and recipients in one statement, since every status change runs it.
 * @type {(db: Db, notice: Notice, id: string, at: number) => Promise<string[]>} Those who are told.
 */
async function insertForConcerned(db, notice, id, at) {
  const { councilId, eventType, targetType, actorId, assigneeId } = notice;
  const seesAll = roleHas(targetType === 'case' ? 'case.view_all' : 'task.view_all');
  const isManager = notice.managers ? roleHas('task.assign') : sql`false`;
  /** @type {RawBuilder<{ userId: string }>} */
  const insert = sql`
    insert into notifications ("userId", "councilId", id, at, read, "eventType", detail,
      "targetType", "targetId", count, "actorId", "caseReferences")
    select m."userId", m."councilId", ${id}, ${at}, 0, ${eventType}, ${notice.detail ?? null},
      ${targetType}, ${notice.targetId}, ${notice.count}, ${actorId}, ${notice.caseReferences ?? null}
    from memberships as m join roles as r on r.id = m."roleId"
    where m."councilId" = ${councilId} and m.active = 1 and m."userId" is distinct from ${actorId}
      and (m."userId" = ${assigneeId}
        or ${seesAll} and (m."userId" = ${notice.followerId} or ${isManager}))
      and not exists (select 1 from notification_rules
        where "councilId" = ${councilId} and "eventType" = ${eventType} and enabled = 0)
    on conflict do nothing returning "userId"`;
  return (await insert.execute(db)).rows.map(({ userId }) => userId);
}

/**
 * Tells those concerned, never the one who acted: in their list, on their screens and by push.
 * Of several notices that share an id, a person gets only the first.
 * @type {(transaction: Transaction, notice: Notice, id?: string) => Promise<void>}
 */
export async function notify(transaction, notice, id = newId()) {
  const { councilId } = notice;
  const userIds = await insertForConcerned(transaction.db, notice, id, transaction.now);
  if (userIds.length === 0) return;
  const members = userIds.map((userId) => audience.member(councilId, userId));
  hint(transaction, members, ['notifications']);
  await enqueuePushes(transaction, { id, councilId }, userIds);
}

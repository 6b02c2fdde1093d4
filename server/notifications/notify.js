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
const roleHas = (flag) => sql`r.permissions like ${sql.lit(`%"${flag}"%`)}`.$castTo();

/**
 * Rules, rights and recipients in one statement, since every status change runs it.
 * @param {Db} db @param {Notice & { id: string, at: number, aboutCase: boolean }} values
 */
function insertForConcerned(db, { assigneeId, followerId, managers, aboutCase, ...columns }) {
  const { councilId, eventType, actorId } = columns;
  const seesAll = roleHas(aboutCase ? 'case.view_all' : 'task.view_all');
  const given = /** @type {(keyof typeof columns)[]} */ (Object.keys(columns));
  const recipients = db
    .selectFrom('memberships as m')
    .innerJoin('roles as r', 'r.id', 'm.roleId')
    .select((eb) => [
      'm.userId',
      eb.lit(0).as('read'),
      ...given.map((name) => eb.val(columns[name]).as(name)),
    ])
    .where('m.councilId', '=', councilId)
    .where('m.active', '=', sql.lit(1))
    .where(sql`m."userId" is distinct from ${actorId}`.$castTo())
    .where((eb) => {
      const named = eb('m.userId', 'in', [eb.val(assigneeId), eb.val(followerId)]);
      return managers ? named.or(roleHas('task.assign')) : named;
    })
    .where((eb) => eb('m.userId', '=', assigneeId).or(seesAll))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('notification_rules')
            .select('enabled')
            .where('councilId', '=', councilId)
            .where('eventType', '=', eventType)
            .where('enabled', '=', sql.lit(0)),
        ),
      ),
    );
  return db
    .insertInto('notifications')
    .columns(['userId', 'read', ...given])
    .expression(recipients)
    .onConflict((clash) => clash.doNothing())
    .returning('userId')
    .execute();
}

/**
 * Tells those concerned, never the one who acted: in their list, on their screens and by push.
 * Of several notices that share an id, a person gets only the first.
 * @type {(transaction: Transaction, notice: Notice, id?: string) => Promise<void>}
 */
export async function notify(transaction, notice, id = newId()) {
  const { councilId, targetType } = notice;
  const rows = await insertForConcerned(transaction.db, {
    ...notice,
    id,
    at: transaction.now,
    aboutCase: targetType === 'case',
  });
  if (rows.length === 0) return;
  const userIds = rows.map(({ userId }) => userId);
  const members = userIds.map((userId) => audience.member(councilId, userId));
  hint(transaction, members, ['notifications']);
  await enqueuePushes(transaction, { id, councilId }, userIds);
}

/** @import { Gender } from '../../domain/fields.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { randomUUID } from 'node:crypto';

/**
 * Members (`m`) with their role (`r`) and title. Those whose data was deleted have no role, and drop out.
 * @param {Db} db
 */
export const selectMembers = (db) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('roles as r', 'r.id', 'm.roleId')
    .leftJoin('title_labels as l', (join) =>
      join.onRef('l.roleId', '=', 'r.id').onRef('l.gender', '=', 'm.gender'),
    )
    .select(['m.userId as id', 'r.id as roleId', 'r.name as roleName', 'r.permissions'])
    .select((eb) => [
      eb.ref('m.fullName').$notNull().as('fullName'),
      eb.ref('m.gender').$notNull().as('gender'),
      eb.fn.coalesce('l.label', 'r.name').as('title'),
    ]);

/**
 * Holds memberships until the commit. Call it once, before any case is held: docs/architecture.md
 * gives the order of the locks.
 * @param {Transaction & { actor: { councilId: string } }} work
 * @param {string[]} userIds
 */
export function lockMembers({ context, db, actor }, userIds) {
  const members = db
    .selectFrom('memberships')
    .select(['userId as id', 'fullName', 'active'])
    .where('councilId', '=', actor.councilId)
    .where('userId', 'in', userIds)
    .orderBy('userId');
  return context.database.forUpdate(members).execute();
}

/**
 * Gives an e-mail address a membership, and an account if it has none. Answers the person's id.
 * @param {Transaction} transaction
 * @param {{ councilId: string, email: string, fullName: string, gender: Gender, roleId: string }} member
 */
export async function addMember({ db, now }, { email, ...membership }) {
  const { id } = await db
    .insertInto('users')
    // An id that rises with time would tell a council that the address had an account before.
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('memberships')
    .values({ ...membership, userId: id, active: 1, createdAt: now })
    .execute();
  return id;
}

/** @import { Language } from '../../domain/fields.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */

/**
 * A person as they stand now, for work that outlives its request. Undefined once they have no access.
 * @type {(db: Db, councilId: string, userId: string) => Promise<Member | undefined>}
 */
export async function findActiveMember(db, councilId, userId) {
  const row = await db
    .selectFrom('memberships as m')
    .innerJoin('roles as r', 'r.id', 'm.roleId')
    .innerJoin('councils as c', 'c.id', 'm.councilId')
    .select(['m.userId as id', 'm.councilId', 'r.permissions'])
    .select(['c.timeZone', 'c.country', 'c.language as councilLanguage'])
    .select((eb) => eb.ref('m.fullName').$notNull().as('fullName'))
    .where('m.councilId', '=', councilId)
    .where('m.userId', '=', userId)
    .where('m.active', '=', 1)
    .where('c.active', '=', 1)
    .executeTakeFirst();
  return row && { ...row, permissions: JSON.parse(row.permissions) };
}

/** @type {(db: Db, member: Member) => Promise<Language>} */
export async function languageOf(db, member) {
  const user = db.selectFrom('users').select('language').where('id', '=', member.id);
  return (await user.executeTakeFirst())?.language ?? member.councilLanguage;
}

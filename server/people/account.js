/** @import { Account } from '../../domain/accounts/account-schemas.js' */
/** @import { Db } from '../db/tables.js' */
import { presentCouncil } from '../councils/councils.js';
import { readEpoch } from '../restore/epoch.js';
import { selectMembers } from './members.js';

/**
 * Undefined for someone who has no active membership.
 * @type {(db: Db, userId: string) => Promise<Account | undefined>}
 */
export async function readAccount(db, userId) {
  const rows = await selectMembers(db)
    .innerJoin('users as u', 'u.id', 'm.userId')
    .innerJoin('councils as c', 'c.id', 'm.councilId')
    .select(['u.email', 'u.language as spoken', 'm.councilId', 'c.name', 'c.logoKey', 'c.timeZone'])
    .select(['c.currency', 'c.country', 'c.language', 'c.supportContact'])
    .select((eb) =>
      eb
        .selectFrom('memberships as erased')
        .select(eb.fn.countAll().as('count'))
        .whereRef('erased.councilId', '=', 'm.councilId')
        .where('erased.roleId', 'is', null)
        .as('erasures'),
    )
    .where('m.userId', '=', userId)
    .where('m.active', '=', 1)
    .where('c.active', '=', 1)
    .orderBy('c.id')
    .execute();
  const [first] = rows;
  if (!first?.email) return undefined;
  return {
    id: userId,
    email: first.email,
    language: first.spoken,
    fullName: first.fullName,
    gender: first.gender,
    roleId: first.roleId,
    epoch: await readEpoch(db),
    councilIds: rows.map((row) => row.councilId),
    memberships: rows.map((row) => ({
      ...row,
      council: presentCouncil({ ...row, id: row.councilId }),
      erasures: Number(row.erasures),
      permissions: JSON.parse(row.permissions),
    })),
  };
}

/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Reader } from './sheet.js' */
import { canExport } from '../../domain/export-rules.js';

/**
 * The person who asked for an export, with today's rights, if they may still have it.
 * @type {(db: Db, job: Tables['exports']) => Promise<Reader | undefined>}
 */
export async function entitledOwner(db, { userId, councilId, scope }) {
  const member = await db
    .selectFrom('memberships as m')
    .innerJoin('roles as r', 'r.id', 'm.roleId')
    .innerJoin('councils as c', 'c.id', 'm.councilId')
    .select(['r.permissions', 'c.timeZone'])
    .where('m.councilId', '=', councilId)
    .where('m.userId', '=', userId)
    .where('m.active', '=', 1)
    .where('c.active', '=', 1)
    .executeTakeFirst();
  if (!member) return undefined;
  const permissions = JSON.parse(member.permissions);
  const owner = { id: userId, councilId, permissions, timeZone: member.timeZone };
  return canExport(owner, scope) ? owner : undefined;
}

/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { canExport } from '../../domain/exports/export-rules.js';
import { findActiveMember } from '../people/active-member.js';

/**
 * The person who asked for an export, with today's rights, if they may still have it.
 * @type {(db: Db, job: Tables['exports']) => Promise<Member | undefined>}
 */
export async function entitledOwner(db, { userId, councilId, scope }) {
  const owner = await findActiveMember(db, councilId, userId);
  return owner && canExport(owner, scope) ? owner : undefined;
}

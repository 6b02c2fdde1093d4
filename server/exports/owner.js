/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Reader } from './sheet.js' */
import { canExport } from '../../domain/exports/export-rules.js';
import { findActiveMember } from '../people/active-member.js';

/**
 * The person who asked for an export, with today's rights, if they may still have it.
 * @type {(db: Db, job: Tables['exports']) => Promise<Reader | undefined>}
 */
export async function entitledOwner(db, { userId, councilId, scope }) {
  const owner = await findActiveMember(db, councilId, userId);
  return owner && canExport(owner, scope) ? owner : undefined;
}

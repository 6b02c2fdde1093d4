/** @import { Council } from '../../domain/accounts/account-schemas.js' */
/** @import { CouncilPatch } from '../../domain/accounts/admin-schemas.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import pickBy from 'lodash/pickBy.js';
import { audit } from '../audit/record.js';
import { presentCouncil } from '../councils/councils.js';
import { protectClosedBooks } from '../finance/closing.js';
import { refreshCouncilOutstanding } from '../finance/rebuild.js';
import { refuseIfChanged } from '../http/seen.js';
import { announceAccess } from '../notifications/announce.js';
import { regionRefusal } from './region-choices.js';

/** @type {(db: Db, id: string) => Promise<Council>} */
export const readCouncil = async (db, id) =>
  presentCouncil(
    await db.selectFrom('councils').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );

/** @type {(work: Work, patch: CouncilPatch) => Promise<string>} */
export async function changeCouncil(work, { seen, ...patch }) {
  const { db, actor } = work;
  /** @type {Record<string, unknown>} */
  const council = await readCouncil(db, actor.councilId);
  refuseIfChanged(council, seen);
  const wanted = patch.supportContact === '' ? { ...patch, supportContact: null } : patch;
  const changes = pickBy(wanted, (value, key) => value !== council[key]);
  const refusal = regionRefusal(changes);
  if (refusal) throw refusal;
  await protectClosedBooks(work, changes);
  const fields = Object.keys(changes);
  if (fields.length > 0) {
    await db.updateTable('councils').set(changes).where('id', '=', actor.councilId).execute();
    announceAccess(work, { councilId: actor.councilId });
    await audit(work, 'council.changed', { details: { fields } });
  }
  // Another zone moves the days on which cases opened and closed.
  if (changes.timeZone) await refreshCouncilOutstanding(work, actor.councilId);
  return actor.councilId;
}

/** @import { Work } from '../http/write.js' */
import { LOGO_MEGABYTES } from '../../domain/accounts/admin-schemas.js';
import { audit } from '../audit/record.js';
import { removeAfterCommit } from '../jobs/stored-files.js';
import { announceAccess } from '../notifications/announce.js';
import { PICTURE_TYPES, redraw } from '../pictures/redraw.js';
import { refuseChange } from './refuse.js';

export const LOGO_LIMIT = {
  maxBytes: LOGO_MEGABYTES * 1024 * 1024,
  tooLarge: () => refuseChange('logo_too_large', 'file'),
};

/**
 * A logo is served to anyone, so it is drawn again: nothing but its pixels survives.
 * @param {Buffer} bytes
 */
export async function prepareLogo(bytes) {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const logo = PICTURE_TYPES.includes(type?.mime ?? '') && (await redraw('logo', bytes));
  if (!logo) throw refuseChange('logo_invalid', 'file');
  return logo.content;
}

/** @type {(work: Work, logoKey: string | null) => Promise<string>} */
export async function setLogo(work, logoKey) {
  const { db } = work;
  const { councilId } = work.actor;
  const { logoKey: previous } = await db
    .selectFrom('councils')
    .select('logoKey')
    .where('id', '=', councilId)
    .executeTakeFirstOrThrow();
  await db.updateTable('councils').set({ logoKey }).where('id', '=', councilId).execute();
  announceAccess(work, { councilId });
  await audit(work, logoKey ? 'council.logo_changed' : 'council.logo_removed');
  if (previous) await removeAfterCommit(work, [previous]);
  return councilId;
}

/** @import { FastifyRequest } from 'fastify' */
/** @import { Work } from '../http/write.js' */
import { LOGO_MEGABYTES } from '../../domain/accounts/admin-schemas.js';
import { audit } from '../audit/record.js';
import { readUpload } from '../http/upload.js';
import { removeAfterCommit } from '../jobs/stored-files.js';
import { announceAccess } from '../notifications/announce.js';
import { refuseChange } from './refuse.js';

const PICTURE_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
const MAX_PIXELS = 50_000_000;
const LONGEST_SIDE = 512;

/** @param {Buffer} bytes */
async function redraw(bytes) {
  const { fileTypeFromBuffer } = await import('file-type');
  const { default: sharp } = await import('sharp');
  const type = await fileTypeFromBuffer(bytes);
  if (!PICTURE_TYPES.includes(type?.mime ?? '')) throw new Error('Not a picture.');
  return sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
}

/**
 * A logo is served to anyone, so it is drawn again: nothing but its pixels survives.
 * @param {FastifyRequest} request
 */
export async function readLogo(request) {
  const { bytes } = await readUpload(request, {
    maxBytes: LOGO_MEGABYTES * 1024 * 1024,
    tooLarge: () => refuseChange('logo_too_large', 'file'),
  });
  return redraw(bytes).catch(() => {
    throw refuseChange('logo_invalid', 'file');
  });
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

import { PDF } from '../../domain/cases/attachment-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { fileTooLarge, imageUnreadable, typeRefused } from './refusals.js';

/** @typedef {{ name: string, mime: string, content: Buffer, thumbnail: Buffer | null }} PreparedFile */

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** Above the largest pictures that phones save by default. */
const MAX_PIXELS = 120_000_000;
const LONGEST_SIDE = 3200;
const THUMBNAIL_SIDE = 300;

/**
 * sharp writes no metadata unless asked to, so the position stays behind.
 * @param {Buffer} bytes
 */
async function reencode(bytes) {
  const { default: sharp } = await import('sharp');
  try {
    // Many cameras write JPEGs that draw a warning and are perfectly good.
    const content = await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
    const thumbnail = await sharp(content).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
    return { content, thumbnail };
  } catch {
    throw imageUnreadable();
  }
}

/** @type {(name: string, fallback: string, extension: string) => string} */
const withExtension = (name, fallback, extension) =>
  `${name.replace(/\.[a-z]\w{1,3}$/i, '') || fallback}.${extension}`;

/**
 * Decides by content what a file is: neither its name nor its declared type counts.
 * @param {{ bytes: Buffer, name: string }} upload
 * @param {{ allowPdf: boolean }} options
 * @returns {Promise<PreparedFile>}
 */
export async function prepareFile({ bytes, name }, { allowPdf }) {
  const { fileTypeFromBuffer } = await import('file-type');
  const { mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => undefined)) ?? {};
  if (mime === PDF && allowPdf) {
    return { name: withExtension(name, 'document', 'pdf'), mime, content: bytes, thumbnail: null };
  }
  if (!PHOTO_TYPES.includes(mime)) {
    throw typeRefused(`a JPEG, PNG or WebP photo${allowPdf ? ', or a PDF' : ''}`);
  }
  const photo = await reencode(bytes);
  if (photo.content.length > LIMITS.attachmentBytes) throw fileTooLarge();
  return { name: withExtension(name, 'photo', 'jpg'), mime: 'image/jpeg', ...photo };
}

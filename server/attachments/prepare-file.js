import { PDF } from '../../domain/cases/attachment-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { PICTURE_TYPES, redraw } from '../pictures/redraw.js';
import { fileTooLarge, imageUnreadable, typeRefused } from './refusals.js';

/** @typedef {{ name: string, mime: string, content: Buffer, thumbnail: Buffer | null }} PreparedFile */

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
  if (!PICTURE_TYPES.includes(mime)) {
    throw typeRefused(`a JPEG, PNG or WebP photo${allowPdf ? ', or a PDF' : ''}`);
  }
  const photo = await redraw('photo', bytes);
  if (!photo) throw imageUnreadable();
  if (photo.content.length > LIMITS.attachmentBytes) throw fileTooLarge();
  return { name: withExtension(name, 'photo', 'jpg'), mime: 'image/jpeg', ...photo };
}

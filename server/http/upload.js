/** @import { FastifyRequest } from 'fastify' */
/** @import { Refusal } from './refusal.js' */
import { LIMITS } from '../../domain/limits.js';
import { refuse } from './refusal.js';

/** Room for the boundaries and part headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Control characters, and direction marks that could make "fdp.exe" read as "exe.pdf". */
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Cs}]/gu;

/**
 * Reads the one file of a multipart request. Its name is only ever shown, never used as a path.
 * @param {FastifyRequest} request
 * @param {{ maxBytes: number, tooLarge: () => Refusal }} limit
 */
export async function readUpload(request, { maxBytes, tooLarge }) {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const missing = refuse('required', 'file', 'Send one file, as the multipart field "file".');
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw missing;
  const bytes = await part.toBuffer().catch(() => undefined);
  // The library does not always throw when it cuts a file short.
  if (part.file.truncated) throw tooLarge();
  if (!bytes) throw missing;
  const letters = [...(part.filename ?? '').normalize('NFC').replace(UNPRINTABLE, '').trim()];
  return { bytes, name: letters.slice(0, LIMITS.name).join('') };
}

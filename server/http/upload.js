/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Refusal } from './refusal.js' */
import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Semaphore } from 'async-mutex';
import { LIMITS } from '../../domain/limits.js';
import { uploadReference } from '../../domain/uploads.js';
import { joinParts } from '../uploads/parts.js';
import { refuse } from './refusal.js';

/** @typedef {{ bytes: Buffer, name: string }} Upload */

/** Room for the boundaries and part headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Control characters, and direction marks that could make "fdp.exe" read as "exe.pdf". */
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** The semaphore's work grows with its value, and a small file takes more memory than its size. */
const megabytes = (/** @type {number} */ bytes) => Math.max(1, Math.ceil(bytes / 2 ** 20));
const megabytesInMemory = new Semaphore(megabytes(LIMITS.importBytes + LIMITS.attachmentBytes));

/**
 * Waits until the process has room for a file of this size. Read the file inside `work`.
 * @type {<T>(size: number, work: () => Promise<T>) => Promise<T>}
 */
const withRoomFor = (size, work) => megabytesInMemory.runExclusive(work, megabytes(size));

/**
 * A file without a name on the disk: it goes when it is closed, or when the process dies.
 * @param {string} folder
 */
async function openScratchFile(folder) {
  const name = path.join(folder, `${randomUUID()}.upload`);
  const file = await open(name, 'wx+', 0o600);
  await rm(name);
  return file;
}

function printableName(name = '') {
  const letters = [...name.normalize('NFC').replace(UNPRINTABLE, '').trim()];
  return letters.slice(0, LIMITS.name).join('');
}

/**
 * Gives `work` the one file of a multipart request, or the one sent in parts that a JSON body names.
 * It waits on disk until its turn, so a slow phone holds up nobody and a crowd takes no memory. Its
 * name is only shown, never used as a path.
 * @template T
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {{ maxBytes: number, tooLarge: () => Refusal }} limit
 * @param {(upload: Upload) => Promise<T>} work
 */
export async function withUpload(context, request, { maxBytes, tooLarge }, work) {
  const sent = uploadReference.safeParse(request.body).data;
  if (sent) {
    if (sent.size > maxBytes) throw tooLarge();
    const upload = { userId: request.signIn.userId, uploadId: sent.uploadId };
    return withRoomFor(sent.size, async () =>
      work({ bytes: await joinParts(context, upload, sent.size), name: printableName(sent.name) }),
    );
  }

  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const missing = refuse('required', 'file', 'Send one file, as the multipart field "file".');
  const file = await openScratchFile(context.settings.dataDir);
  try {
    const part = await request.file({ limits }).catch(() => undefined);
    if (part?.fieldname !== 'file') throw missing;
    const failure = await writeFile(file, part.file).catch((error) => error);
    // The library does not always throw when it cuts a file short.
    if (part.file.truncated) throw tooLarge();
    if (failure) throw failure.syscall === 'write' ? failure : missing;

    const { size } = await file.stat();
    return await withRoomFor(size, async () => {
      const { buffer: bytes } = await file.read(Buffer.alloc(size), 0, size, 0);
      return work({ bytes, name: printableName(part.filename) });
    });
  } finally {
    await file.close();
  }
}

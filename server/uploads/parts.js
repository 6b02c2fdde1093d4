// Parts lie in the file store and are listed in the database, so any server can take the next one.
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { buffer } from 'node:stream/consumers';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import * as z from 'zod';
import { DAY, HOUR } from '../../domain/time.js';
import { transact } from '../db/transact.js';
import { Refusal } from '../http/refusal.js';
import { enqueue } from '../jobs/queue.js';
import { removeAfterCommit, withStoredFiles } from '../jobs/stored-files.js';
import { newFileKey } from '../outside/files.js';

const SWEEP_JOB = 'uploads.sweep';
const ABANDONED_AFTER = 3 * DAY;
/** A sender that lost the last answer can ask again without sending the file again. */
const KEPT_AFTER_USE = HOUR;
const HELD_PER_PERSON = { bytes: 2 ** 30, parts: 20_000 };
const READ_AT_ONCE = 16;

const uploadName = z.object({ userId: z.string(), uploadId: z.string() });

/** @typedef {z.infer<typeof uploadName>} Upload */

/** @type {(transaction: Transaction, userId: string) => Promise<unknown>} */
const lockUploadsOf = ({ context, db }, userId) => context.database.lock(db, `uploads/${userId}`);

/** @param {Db} db @param {Upload} upload */
const listParts = (db, { userId, uploadId }) =>
  db
    .selectFrom('upload_parts')
    .select(['size', 'fileKey'])
    .where('userId', '=', userId)
    .where('uploadId', '=', uploadId)
    .orderBy('start')
    .execute();

/** @type {(db: Db, upload: Upload) => Promise<number>} */
export const receivedBytes = async (db, upload) => sumBy(await listParts(db, upload), 'size');

/** @type {(db: Db, userId: string) => Promise<void>} */
async function requireRoom(db, userId) {
  const held = await db
    .selectFrom('upload_parts')
    .select(({ fn }) => [fn.sum('size').as('bytes'), fn.countAll().as('parts')])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (Number(held.bytes) < HELD_PER_PERSON.bytes && Number(held.parts) < HELD_PER_PERSON.parts) {
    return;
  }
  throw new Refusal(429, 'too_many_requests', {
    message: 'Too many of your uploads are held. Try again in an hour.',
    retryAfterSeconds: KEPT_AFTER_USE / 1000,
  });
}

/**
 * Keeps a part only if it starts where the upload ends, so a repeat changes nothing.
 * @type {(context: Context, upload: Upload, start: number, bytes: Buffer) => Promise<number>}
 * @returns The bytes now received.
 */
export async function addPart(context, upload, start, bytes) {
  await requireRoom(context.database.db, upload.userId);
  const fileKey = newFileKey('uploads');
  return withStoredFiles(context, { [fileKey]: bytes }, (keep) =>
    transact(context, async (transaction) => {
      const { db, now } = transaction;
      await lockUploadsOf(transaction, upload.userId);
      const received = await receivedBytes(db, upload);
      if (start !== received) return received;
      await keep(transaction);
      const part = { ...upload, start, size: bytes.length, fileKey };
      await db.insertInto('upload_parts').values(part).execute();
      if (start === 0) await enqueue(transaction, SWEEP_JOB, upload, now + ABANDONED_AFTER);
      return start + bytes.length;
    }),
  );
}

/**
 * @param {Transaction} transaction
 * @param {{ userId: string, uploadId?: string }} whose Without `uploadId`, all of that person's.
 */
export async function removeUploads(transaction, { userId, uploadId }) {
  await lockUploadsOf(transaction, userId);
  const all = transaction.db.deleteFrom('upload_parts').where('userId', '=', userId);
  const chosen = uploadId ? all.where('uploadId', '=', uploadId) : all;
  const keys = (await chosen.returning('fileKey').execute()).map(({ fileKey }) => fileKey);
  for (const some of chunk(keys, READ_AT_ONCE)) await removeAfterCommit(transaction, some);
}

/** @param {Context} context */
export const sweepUploads = (context) =>
  context.jobs.handle(SWEEP_JOB, (payload) =>
    transact(context, (transaction) => removeUploads(transaction, uploadName.parse(payload))),
  );

/** @param {string} message */
const incomplete = (message) =>
  new Refusal(409, 'upload_incomplete', { field: 'uploadId', message });

/** @type {(context: Context, upload: Upload, size: number) => Promise<Buffer>} */
export async function joinParts(context, upload, size) {
  const parts = await listParts(context.database.db, upload);
  const received = sumBy(parts, 'size');
  if (received !== size) throw incomplete(`${received} bytes have arrived, not ${size}.`);

  /** @param {{ fileKey: string }} part */
  async function read({ fileKey }) {
    const content = await context.files.read(fileKey);
    return content ? buffer(content) : Buffer.alloc(0);
  }
  const contents = [];
  for (const some of chunk(parts, READ_AT_ONCE)) {
    contents.push(...(await Promise.all(some.map(read))));
  }
  const bytes = Buffer.concat(contents);

  // A restored database can list parts whose files are gone.
  if (bytes.length !== size) {
    await transact(context, (transaction) => removeUploads(transaction, upload));
    throw incomplete('Its parts are no longer here. Send them again.');
  }
  await transact(context, (work) => enqueue(work, SWEEP_JOB, upload, work.now + KEPT_AFTER_USE));
  return bytes;
}

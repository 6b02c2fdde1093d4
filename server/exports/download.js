/** @import { Flag } from '../../domain/permissions.js' */
/** @import { Context } from '../context.js' */
import { timingSafeEqual } from 'node:crypto';
import { can } from '../../domain/permissions.js';
import { audit } from '../audit/record.js';
import { transact } from '../db/transact.js';
import { forbidden, found, notFound, Refusal } from '../http/refusal.js';
import { fileNameOf } from './coverage.js';
import { entitledOwner } from './owner.js';
import { findExport, hasFile, linkToken } from './read.js';

/** @param {string} given @param {string} expected */
function isSameToken(given, expected) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

const expired = () =>
  new Refusal(404, 'export_expired', { message: 'This link has expired. Export again.' });

/**
 * The link stands in for its owner's sign-in, and works only while they may still read all of the file.
 * @param {Context} context @param {string} id @param {string} token
 */
export async function openDownload(context, id, token) {
  const { db } = context.database;
  const job = found(await findExport(db, id));
  if (!isSameToken(token, linkToken(context, job))) throw notFound();
  if (!hasFile(job, context.now())) throw expired();

  const actor = await entitledOwner(db, job);
  /** @type {Flag[]} */
  const builtWith = JSON.parse(job.permissions);
  if (!actor || !builtWith.every((flag) => can(actor, flag))) throw forbidden();

  const details = { scope: job.scope, from: job.from, to: job.to, rows: job.rowsWritten };
  await transact(context, (transaction) =>
    audit({ ...transaction, actor }, 'export.downloaded', { targetId: id, details }),
  );
  const content = await context.files.read(job.fileKey);
  if (!content) throw expired();
  return { content, name: fileNameOf(job), format: job.format };
}

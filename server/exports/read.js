/** @import { ExportJob } from '../../domain/exports/export-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { toIso } from '../../domain/time.js';
import { keyedHash } from '../auth/secret.js';
import { found } from '../http/refusal.js';
import { fileNameOf, isOwnOnly } from './coverage.js';

const LISTED = 20;

/** @param {Db} db @param {string} id */
export const findExport = (db, id) =>
  db.selectFrom('exports').selectAll().where('id', '=', id).executeTakeFirst();

/** @param {Db} db @param {Member} actor */
export const exportsOf = (db, actor) =>
  db.selectFrom('exports').where('userId', '=', actor.id).where('councilId', '=', actor.councilId);

/**
 * The part of a link that cannot be guessed. It is never stored.
 * @type {(context: Context, job: Tables['exports']) => string}
 */
export const linkToken = ({ secret }, job) => keyedHash(secret, `export:${job.fileKey}`);

/** @type {(job: Tables['exports'], now: number) => boolean} */
export const hasFile = (job, now) => job.status === 'ready' && now < (job.expiresAt ?? 0);

/** @type {(context: Context, job: Tables['exports']) => ExportJob} */
function presentExport(context, job) {
  const link = `${context.settings.publicUrl}/api/exports/${job.id}/file?token=${linkToken(context, job)}`;
  return {
    ...job,
    ofList: job.filter !== null,
    ownOnly: isOwnOnly(job),
    fileName: fileNameOf(job),
    fileUrl: hasFile(job, context.now()) ? link : null,
    createdAt: toIso(job.createdAt),
    expiresAt: job.status === 'ready' && job.expiresAt ? toIso(job.expiresAt) : null,
  };
}

/** @type {(context: Context, actor: Member, id: string) => Promise<ExportJob>} */
export async function readExport(context, actor, id) {
  const query = exportsOf(context.database.db, actor).selectAll().where('id', '=', id);
  return presentExport(context, found(await query.executeTakeFirst()));
}

/** @param {Context} context @param {Member} actor */
export async function listExports(context, actor) {
  const jobs = await exportsOf(context.database.db, actor)
    .selectAll()
    .where((eb) => eb('status', '=', 'queued').or('expiresAt', '>', context.now()))
    .orderBy('id', 'desc')
    .limit(LISTED)
    .execute();
  return { items: jobs.map((job) => presentExport(context, job)), next: null };
}

/** @import { ExportFormat, ExportInput, ExportScope } from '../../domain/exports/export-schemas.js' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Work } from '../http/write.js' */
import { canExport, DIALECT_OF_LANGUAGE } from '../../domain/exports/export-rules.js';
import { audit } from '../audit/record.js';
import { newId } from '../db/rows.js';
import { forbidden, refuse } from '../http/refusal.js';
import { enqueue } from '../jobs/queue.js';
import { newFileKey } from '../outside/files.js';
import { languageOf } from '../people/active-member.js';
import { shapingFlagsOf } from './coverage.js';
import { periodOf } from './days.js';
import { exportsOf } from './read.js';

export const BUILD_JOB = 'export.build';

/** Exports are built one at a time, so one person must not fill the queue. */
const MAX_QUEUED = 10;

/** @type {(work: Work, scope: ExportScope) => Promise<void>} */
export async function checkMayExport({ db, actor }, scope) {
  if (!canExport(actor, scope)) throw forbidden();
  const queued = await exportsOf(db, actor).select('id').where('status', '=', 'queued').execute();
  if (queued.length >= MAX_QUEUED) {
    throw refuse('exports_waiting', undefined, 'Wait for your earlier exports to finish.');
  }
}

/**
 * @param {Work} work
 * @param {Pick<ExportInput, 'language' | 'dialect' | 'filter'> & Period
 *   & { scope: ExportScope, format?: ExportFormat, rowCount?: number }} input
 */
export async function queueExport(work, input) {
  const { db, actor, now } = work;
  const { scope, from, to, filter, rowCount } = input;
  const id = newId();
  const language = input.language ?? (await languageOf(db, actor));
  await db
    .insertInto('exports')
    .values({
      id,
      councilId: actor.councilId,
      userId: actor.id,
      scope,
      from,
      to,
      language,
      dialect: input.dialect ?? DIALECT_OF_LANGUAGE[language],
      format: input.format ?? 'csv',
      filter: filter ? JSON.stringify(filter) : null,
      status: 'queued',
      rowsWritten: 0,
      rowCount,
      permissions: shapingFlagsOf(actor, scope),
      fileKey: newFileKey('exports'),
      createdAt: now,
    })
    .execute();
  const details = { scope, from, to, rows: rowCount };
  await audit(work, 'export.requested', { targetId: id, details });
  await enqueue(work, BUILD_JOB, id);
  return id;
}

/** @type {(work: Work, input: ExportInput) => Promise<string>} */
export async function requestExport(work, input) {
  await checkMayExport(work, input.scope);
  return queueExport(work, { ...input, ...(await periodOf(work.context, work.actor, input)) });
}

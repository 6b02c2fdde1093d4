/** @import { ExportInput } from '../../domain/exports/export-schemas.js' */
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

/** @type {(work: Work, input: ExportInput) => Promise<string>} */
export async function requestExport(work, input) {
  const { db, actor, now } = work;
  const { scope, filter } = input;
  if (!canExport(actor, scope)) throw forbidden();
  const queued = await exportsOf(db, actor).select('id').where('status', '=', 'queued').execute();
  if (queued.length >= MAX_QUEUED) {
    throw refuse('exports_waiting', undefined, 'Wait for your earlier exports to finish.');
  }

  const { from, to } = await periodOf(work.context, actor, input);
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
      permissions: shapingFlagsOf(actor, scope),
      fileKey: newFileKey('exports'),
      createdAt: now,
    })
    .execute();
  await audit(work, 'export.requested', { targetId: id, details: { scope, from, to } });
  await enqueue(work, BUILD_JOB, id);
  return id;
}

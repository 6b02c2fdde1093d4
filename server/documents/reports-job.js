// The reports of a selection, as an export.
/** @import { ReportsInput } from '../../domain/documents/document-rules.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Progress } from '../exports/sheet.js' */
/** @import { Work } from '../http/write.js' */
import { dateAt } from '../../domain/time.js';
import { checkMayExport, queueExport } from '../exports/request.js';
import { openPaper } from './paper.js';
import { print } from './press/press.js';
import { findReportable, readReported, refuseIfTooMuch } from './read-reports.js';
import { composeReports } from './report.js';

/** @type {(work: Work, input: ReportsInput) => Promise<string>} */
export async function requestReports(work, { taskIds, language }) {
  const { db, actor, now } = work;
  await checkMayExport(work, 'reports');
  const tasks = await findReportable(db, actor, taskIds);
  await refuseIfTooMuch(db, tasks);
  const today = dateAt(now, actor.timeZone);
  const period = { from: today, to: today };
  const contents = { filter: { taskIds }, rowCount: tasks.length };
  return queueExport(work, { scope: 'reports', format: 'pdf', language, ...period, ...contents });
}

/**
 * Shrinking the photos is most of the work, so progress follows that.
 * @param {Context} context @param {Tables['exports']} job @param {Member} actor
 * @param {(progress: Progress) => Promise<unknown>} saveProgress
 * @returns {Promise<number>} How many reports the file has.
 */
export async function writeReports(context, job, actor, saveProgress) {
  const { db } = context.database;
  const { taskIds } = JSON.parse(job.filter ?? '');
  const paper = await openPaper(db, actor, { language: job.language, now: context.now() });
  const { order, references } = await composeReports(paper, readReported(db, actor, taskIds));
  const rowCount = references.length;
  await print(context.settings, { ...order, fileKey: job.fileKey }, (share) =>
    saveProgress({ rowsWritten: Math.floor(share * (rowCount - 1)), rowCount }),
  );
  return rowCount;
}

/** @import { Attachment } from '../../domain/cases/attachment-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { KEPT } from '../../domain/cases/attachment-rules.js';
import { LIMITS } from '../../domain/limits.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { listAttachmentsOfCases } from './read.js';

/**
 * The files that a phone keeps: those on the cases of the person's open tasks, the soonest due
 * first, and of each case the documents before the visit photos.
 * @type {(db: Db, actor: Member) => Promise<Attachment[]>}
 */
export async function attachmentsToKeep(db, actor) {
  const tasks = await db
    .selectFrom('tasks')
    .select('caseId')
    .where('councilId', '=', actor.councilId)
    .where('assigneeId', '=', actor.id)
    .where('rank', '<=', LAST_OPEN_RANK)
    .orderBy('rank')
    .orderBy('id')
    .limit(LIMITS.copiedItems)
    .execute();
  const caseIds = [...new Set(tasks.map(({ caseId }) => caseId))];
  if (caseIds.length === 0) return [];
  const byCase = groupBy(await listAttachmentsOfCases(db, actor, caseIds), 'caseId');
  return caseIds
    .flatMap((id) => sortBy(byCase[id], ({ visitId }) => visitId !== null))
    .slice(0, KEPT.files);
}

/** @import { InferResult } from 'kysely' */
/** @import { Attachment, AttachmentList } from '../../domain/cases/attachment-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { canReadWorkOf, canSeeTask } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { visibleCases } from '../cases/access.js';
import { found, notFound } from '../http/refusal.js';

/** @typedef {InferResult<ReturnType<typeof withAttachments>>[number]} AttachmentRow */

/** @param {ReturnType<typeof visibleCases>} cases */
const withAttachments = (cases) =>
  cases
    .innerJoin('attachments as a', 'a.caseId', 'c.id')
    .innerJoin('memberships as m', (join) =>
      join.onRef('m.userId', '=', 'a.userId').onRef('m.councilId', '=', 'c.councilId'),
    )
    .selectAll('a')
    .select('m.fullName')
    .orderBy('a.id');

/** @type {(row: AttachmentRow) => Attachment} */
const present = ({ userId, fullName, createdAt, fileKey, thumbnailKey, ...row }) => ({
  ...row,
  uploadedBy: { id: userId, fullName },
  createdAt: toIso(createdAt),
});

/** @type {(rows: AttachmentRow[], actor: Member) => AttachmentList} */
function presentList(rows, actor) {
  const items = rows.filter((row) => canReadWorkOf(actor, row.userId)).map(present);
  return { items, next: null, restricted: rows.length - items.length };
}

/**
 * A file is for those who may see its case and either may see the parties or uploaded it.
 * @type {(db: Db, actor: Member, id: string) => Promise<AttachmentRow>}
 */
export async function findAttachment(db, actor, id) {
  const row = await withAttachments(visibleCases(db, actor))
    .where('a.id', '=', id)
    .executeTakeFirst();
  if (!row || !canReadWorkOf(actor, row.userId)) throw notFound();
  return row;
}

/**
 * The answer to an upload. A late photo's author may have lost sight of its case.
 * @type {(db: Db, actor: Member, id: string) => Promise<Attachment>}
 */
export async function readOwnUpload(db, actor, id) {
  const row = await db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  return present({ ...found(row), fullName: actor.fullName });
}

/** @type {(db: Db, actor: Member, caseId: string) => Promise<AttachmentList>} */
export async function listCaseAttachments(db, actor, caseId) {
  const theCase = visibleCases(db, actor).where('c.id', '=', caseId);
  found(await theCase.select('c.id').executeTakeFirst());
  return presentList(await withAttachments(theCase).execute(), actor);
}

/** @type {(db: Db, actor: Member, taskId: string) => Promise<AttachmentList>} */
export async function listTaskAttachments(db, actor, taskId) {
  const task = await db
    .selectFrom('tasks')
    .select(['caseId', 'assigneeId'])
    .where('id', '=', taskId)
    .where('councilId', '=', actor.councilId)
    .executeTakeFirst();
  if (!task || !canSeeTask(actor, task)) throw notFound();
  const rows = await withAttachments(visibleCases(db, actor).where('c.id', '=', task.caseId))
    .where('a.taskId', '=', taskId)
    .execute();
  return presentList(rows, actor);
}

/** @type {(db: Db, actor: Member, caseIds: string[]) => Promise<Attachment[]>} */
export const listAttachmentsOfCases = async (db, actor, caseIds) =>
  presentList(await withAttachments(visibleCases(db, actor, caseIds)).execute(), actor).items;

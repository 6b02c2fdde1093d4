/** @import { CasePatch } from '../../domain/cases/case-schemas.js' */
/** @import { Work } from '../http/write.js' */
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { can } from '../../domain/permissions.js';
import { followCreditor } from '../finance/attribution.js';
import { refreshOutstanding } from '../finance/outstanding.js';
import { conflict, forbidden } from '../http/refusal.js';
import { announceCases } from '../notifications/announce.js';
import { nextVersion } from '../restore/epoch.js';
import { lockCases } from './access.js';
import { editCase } from './edit.js';
import { changeCaseStatus } from './status.js';

/** @type {(work: Work, id: string, patch: CasePatch) => Promise<void>} */
export async function updateCase(work, id, { version, status: asked, reason, ...edits }) {
  const hasEdits = Object.keys(edits).length > 0;
  if (hasEdits && !can(work.actor, 'case.create')) throw forbidden();
  const [theCase] = await lockCases(work, [id]);
  if (theCase.version !== version) throw conflict();
  const status = asked ?? theCase.status;
  // Only a task's start moves a case from one active status to the other.
  const staysActive = isCaseActive(status) && isCaseActive(theCase.status);
  const changesStatus = status !== theCase.status && !staysActive;
  if (changesStatus && !can(work.actor, 'task.assign')) throw forbidden();

  const wasEdited = hasEdits && (await editCase(work, theCase, edits));
  if (changesStatus) await changeCaseStatus(work, theCase, { status, reason });
  if (!wasEdited && !changesStatus) return;
  const changed = await work.db
    .updateTable('cases')
    .set({ version: nextVersion(work.context, version), updatedAt: work.now })
    .where('id', '=', id)
    .returning(['id', 'reference', 'creditorKey'])
    .execute();
  if (changed[0].creditorKey !== theCase.creditorKey) await followCreditor(work, theCase);
  await refreshOutstanding(work, [id]);
  await announceCases(work, 'changed', changed);
}

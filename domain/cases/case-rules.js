/** @import { CaseStatus } from './case-schemas.js' */
import { isLongEnough } from '../limits.js';
import { asSeen, nameKey, searchText } from '../text.js';

/** @type {readonly CaseStatus[]} */
export const ACTIVE_STATUSES = ['open', 'in_progress'];

/** @param {CaseStatus} status */
export const isCaseActive = (status) => ACTIVE_STATUSES.includes(status);

/**
 * Why a case takes no new task and no change to its tasks, if so.
 * @param {CaseStatus} status
 */
export function caseRefusal(status) {
  if (isCaseActive(status)) return null;
  return status === 'closed' ? 'case_closed' : 'case_archived';
}

/**
 * An archived case is read-only, whereas a closed one still takes edits, files and payments.
 * @param {CaseStatus} status
 */
export const archivedRefusal = (status) => (status === 'archived' ? 'case_archived' : null);

/**
 * References are unique within a council in this form.
 * @param {string} reference
 */
export const referenceKey = (reference) => asSeen(reference).normalize('NFC').toLowerCase();

/**
 * References sort in this form. Each number follows its length, so that A-9 comes before A-10.
 * @param {string} reference
 */
export const referenceOrder = (reference) =>
  referenceKey(reference).replace(
    /0*(\d+)/g,
    (_, digits) => String.fromCharCode(48 + digits.length) + digits,
  );

/**
 * Creditors whose names fold alike are one client. The cut keeps it within an index's entry.
 * @param {string} name
 */
export const creditorKey = (name) => nameKey(name).slice(0, 400);

/**
 * What a search looks in. Restricted names are null, so they give no hit.
 * @param {{ reference: string, address: { text: string }, creditorName?: string | null, debtorName?: string | null }} theCase
 */
export const caseSearchText = ({ reference, address, creditorName, debtorName }) =>
  searchText([reference, address.text, creditorName, debtorName]);

/**
 * Why a case cannot be closed, archived or reopened, if so. Asking for either active status reopens.
 * @param {{ status: CaseStatus, unfinishedTasks: number }} theCase
 * @param {{ status: CaseStatus, reason?: string | null }} change
 */
export function statusRefusal(theCase, { status, reason }) {
  if (isCaseActive(status)) return null;
  if (!isCaseActive(theCase.status)) {
    const archivesClosed = theCase.status === 'closed' && status === 'archived';
    return archivesClosed ? null : caseRefusal(theCase.status);
  }
  return theCase.unfinishedTasks > 0 && !isLongEnough(reason) ? 'closing_needs_a_reason' : null;
}

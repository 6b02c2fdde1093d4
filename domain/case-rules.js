/** @import { CaseStatus } from './case-schemas.js' */
import { searchText } from './text.js';

/** @param {CaseStatus} status */
export const isCaseActive = (status) => status === 'open' || status === 'in_progress';

/**
 * Why a case takes no new task and no change to its tasks, if so.
 * @param {CaseStatus} status
 */
export function caseRefusal(status) {
  if (isCaseActive(status)) return null;
  return status === 'closed' ? 'case_closed' : 'case_archived';
}

/**
 * References are unique within a council in this form.
 * @param {string} reference
 */
export const referenceKey = (reference) => reference.trim().normalize('NFC').toLowerCase();

/**
 * What a search looks in. Restricted names are null, so they give no hit.
 * @param {{ reference: string, address: { text: string }, creditorName?: string | null, debtorName?: string | null }} record
 */
export const caseSearchText = ({ reference, address, creditorName, debtorName }) =>
  searchText([reference, address.text, creditorName, debtorName]);

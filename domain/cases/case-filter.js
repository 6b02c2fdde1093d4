/** @import { Case, CaseFilter } from './case-schemas.js' */
import { caseSearchText, creditorKey, isCaseActive, referenceOrder } from './case-rules.js';
import { byKey } from '../sorting.js';
import { lastVisitTime } from '../tasks/progress.js';
import { matchesWords, searchWords } from '../text.js';
import { endOfDay, startOfDay } from '../time.js';

const END_OF_TIME = 1e14;

/**
 * The times of opening that a filter keeps, both ends included.
 * @type {(filter: CaseFilter, zone: string) => [number, number]}
 */
export const openingRange = ({ from, to }, zone) => [
  from ? startOfDay(from, zone) : 0,
  to ? endOfDay(to, zone) : END_OF_TIME,
];

/** @param {Pick<Case, 'address' | 'status'>} theCase */
export const hasAddressToVerify = ({ address, status }) =>
  !address.verified && isCaseActive(status);

/** @type {(theCase: Case, wanted: NonNullable<CaseFilter['lastOutcome']>) => boolean} */
const hasOutcome = ({ served, progress }, wanted) =>
  wanted === 'unserved' ? !served : (progress.lastOutcome ?? 'none') === wanted;

/** Each sort's stored column, and the same value from a case. */
const KEYS = /** @type {const} */ ({
  opened: ['createdAt', (/** @type {Case} */ it) => Date.parse(it.createdAt)],
  reference: ['referenceOrder', (/** @type {Case} */ it) => referenceOrder(it.reference)],
  lastVisit: ['lastVisitAt', (/** @type {Case} */ it) => lastVisitTime(it.progress)],
});

/**
 * Without a sort, the newest come first.
 * @param {Pick<CaseFilter, 'sort' | 'order'>} filter
 */
export function caseOrder({ sort, order }) {
  const [column, keyOf] = KEYS[sort ?? 'opened'];
  return { column, keyOf, descending: !sort || order === 'desc' };
}

/** @type {(filter: Pick<CaseFilter, 'sort' | 'order'>) => (a: Case, b: Case) => number} */
export function compareCasesBy(filter) {
  const { keyOf, descending } = caseOrder(filter);
  return byKey(keyOf, descending);
}

export const compareCases = compareCasesBy({});

/**
 * The offline twin of the server's list query.
 * @type {(filter: CaseFilter, zone: string) => (theCase: Case) => boolean}
 */
export function caseMatcher(filter, zone) {
  const words = searchWords(filter.q);
  const [since, until] = openingRange(filter, zone);
  const creditor = filter.creditor && creditorKey(filter.creditor);
  return (theCase) =>
    (!filter.status || theCase.status === filter.status) &&
    (!filter.court || theCase.court === filter.court) &&
    (!filter.creditor ||
      (!!theCase.creditorName && creditorKey(theCase.creditorName) === creditor)) &&
    (!filter.lastOutcome || hasOutcome(theCase, filter.lastOutcome)) &&
    (!filter.addressToVerify || hasAddressToVerify(theCase)) &&
    (!filter.withoutTask || theCase.awaitsTask) &&
    (!filter.from || Date.parse(theCase.createdAt) >= since) &&
    (!filter.to || Date.parse(theCase.createdAt) <= until) &&
    (words.length === 0 || matchesWords(caseSearchText(theCase), words));
}

/** @import { CaseDetail } from './case-detail.js' */
/** @import { Case, CaseFilter } from './case-schemas.js' */
import { caseSearchText, isCaseActive } from './case-rules.js';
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

/** @param {CaseDetail} theCase */
const awaitsTask = ({ status, tasks, hasHiddenTasks }) =>
  status === 'open' && tasks.length === 0 && !hasHiddenTasks;

/** @type {(a: Case, b: Case) => number} */
export const compareCases = (a, b) =>
  (a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt) ? -1 : 1;

/**
 * The offline twin of the server's list query.
 * @type {(filter: CaseFilter, zone: string) => (theCase: CaseDetail) => boolean}
 */
export function caseMatcher(filter, zone) {
  const words = searchWords(filter.q);
  const [since, until] = openingRange(filter, zone);
  return (theCase) =>
    (!filter.status || theCase.status === filter.status) &&
    (!filter.court || theCase.court === filter.court) &&
    (!filter.addressToVerify || hasAddressToVerify(theCase)) &&
    (!filter.withoutTask || awaitsTask(theCase)) &&
    (!filter.from || Date.parse(theCase.createdAt) >= since) &&
    (!filter.to || Date.parse(theCase.createdAt) <= until) &&
    (words.length === 0 || matchesWords(caseSearchText(theCase), words));
}

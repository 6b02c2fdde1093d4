/** @import { Place } from '../cases/address-schemas.js' */
import { divideIntoDistricts } from '../rounds/districts.js';

export const SHARE_RULES = /** @type {const} */ (['district', 'list']);

/**
 * Shares cases out evenly. Each person gets a run of neighbours in the list, and the first people
 * get the remainder. Someone for whom no case is left gets no share.
 * @param {string[]} caseIds
 * @param {string[]} assigneeIds
 */
export function shareOut(caseIds, assigneeIds) {
  const left = [...new Set(caseIds)];
  return [...new Set(assigneeIds)]
    .map((assigneeId, index, people) => ({
      assigneeId,
      caseIds: left.splice(0, Math.ceil(left.length / (people.length - index))),
    }))
    .filter((share) => share.caseIds.length > 0);
}

/**
 * Gives each person one compact area. Someone for whom no door is left gets no share.
 * @param {{ id: string, address: Place }[]} cases
 * @param {string[]} assigneeIds
 */
export function shareByDistrict(cases, assigneeIds) {
  const people = [...new Set(assigneeIds)];
  if (people.length === 0) return [];
  return divideIntoDistricts(cases, people.length)
    .filter((caseIds) => caseIds.length > 0)
    .map((caseIds, index) => ({ assigneeId: people[index], caseIds }));
}

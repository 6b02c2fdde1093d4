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

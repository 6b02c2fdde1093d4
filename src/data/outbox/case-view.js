/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { VisitOutcome } from '../../../domain/tasks/progress.js' */
/** @import { Entry } from './outbox-entry.js' */
import uniqBy from 'lodash/uniqBy.js';
import { isHandedOver, withVisit } from '../../../domain/tasks/progress.js';
import { toIso } from '../../../domain/time.js';
import { isWaiting, recordedAt } from './outbox-entry.js';

/** @typedef {{ reference: string, outcome: VisitOutcome, at: string }} UnsentVisit */

/** @type {(entries: Entry[]) => UnsentVisit[]} */
export const unsentVisits = (entries) =>
  entries.flatMap((entry) =>
    entry.kind === 'visit' && isWaiting(entry)
      ? {
          reference: entry.task.caseReference,
          outcome: entry.body.outcome,
          at: toIso(recordedAt(entry)),
        }
      : [],
  );

/**
 * The case with this person's waiting visits counted. An untouched case stays the same object.
 * @template {Case} T
 * @param {T} theCase
 * @param {UnsentVisit[]} visits
 * @returns {T & { unsent?: boolean }}
 */
export function withUnsentVisits(theCase, visits) {
  // One call saved on several of its tasks is one attempt.
  const own = uniqBy(
    visits.filter(({ reference }) => reference === theCase.reference),
    'at',
  );
  // Where only the answer was lost, the server has counted that visit and those before it.
  const uncounted = own.slice(
    own.findLastIndex(({ at }) => at === theCase.progress.lastVisitAt) + 1,
  );
  if (uncounted.length === 0) return theCase;
  return {
    ...theCase,
    progress: uncounted.reduce(withVisit, theCase.progress),
    served: theCase.served || uncounted.some(({ outcome }) => isHandedOver(outcome)),
    unsent: true,
  };
}

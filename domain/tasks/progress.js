// Where a task or a case stands, going by its visits.
import * as z from 'zod';

export const VISIT_OUTCOMES = /** @type {const} */ ([
  'handed_to_person',
  'handed_to_other',
  'nobody_there',
  'refused',
  'not_at_address',
  'other',
]);

export const progressSchema = z.object({
  attempts: z.number(),
  lastOutcome: z.enum(VISIT_OUTCOMES).nullable(),
  lastVisitAt: z.string().nullable(),
});

/** @typedef {(typeof VISIT_OUTCOMES)[number]} VisitOutcome */
/** @typedef {z.infer<typeof progressSchema>} Progress */

/** @type {Progress} */
export const NOT_VISITED = { attempts: 0, lastOutcome: null, lastVisitAt: null };

/** @param {VisitOutcome | undefined} outcome */
export const isHandedOver = (outcome) =>
  outcome === 'handed_to_person' || outcome === 'handed_to_other';

/** @param {VisitOutcome | undefined} outcome */
export const metNobody = (outcome) => outcome === 'nobody_there' || outcome === 'not_at_address';

/**
 * Zero without a visit, so that those sort before the oldest.
 * @param {Progress} progress
 */
export const lastVisitTime = ({ lastVisitAt }) => (lastVisitAt ? Date.parse(lastVisitAt) : 0);

/**
 * A visit can arrive after a later one, and is then only counted. The task in a draft that 1.1.0
 * kept has no progress.
 * @type {(progress: Progress | undefined, visit: { outcome: VisitOutcome, at: string }) => Progress}
 */
export const withVisit = (progress = NOT_VISITED, { outcome, at }) => ({
  ...progress,
  attempts: progress.attempts + 1,
  ...(Date.parse(at) >= lastVisitTime(progress) && { lastOutcome: outcome, lastVisitAt: at }),
});

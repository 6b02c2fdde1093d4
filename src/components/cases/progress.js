/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Progress } from '../../../domain/tasks/progress.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Words } from '../table/columns' */
import { isOpen } from '../../../domain/tasks/task-filter.js';

/**
 * "2 attempts · Nobody there", or nothing before the first visit.
 * @type {(progress: Progress, words: Words) => string | null}
 */
export const attemptsText = ({ attempts, lastOutcome }, { t }) =>
  lastOutcome &&
  `${t('lists.attempts', { count: attempts })} · ${t(`tasks.outcome.${lastOutcome}`)}`;

/** @type {(progress: Progress, words: Words) => string | null} */
export const lastVisitText = ({ lastVisitAt }, { format }) =>
  lastVisitAt && format.shortDate(lastVisitAt);

/**
 * "2 attempts · Nobody there · 5 Jan".
 * @type {(progress: Progress, words: Words) => string | null}
 */
export const progressText = (progress, words) =>
  progress.lastOutcome && `${attemptsText(progress, words)} · ${lastVisitText(progress, words)}`;

/**
 * What a case or an open task waits for: its day of return, and its obstacle.
 * @type {(record: Case | Task, words: Words) => string}
 */
export function waitingText(record, { t, format }) {
  if ('caseId' in record && !isOpen(record)) return '';
  const { blockedReason, returnOn } = record;
  return [
    returnOn && t('door.returnOn', { day: format.shortDate(returnOn) }),
    blockedReason && t('lists.blocked', { reason: blockedReason }),
  ]
    .filter(Boolean)
    .join(' · ');
}

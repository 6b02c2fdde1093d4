/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @typedef {NonNullable<TaskEvent['check']>} Check */

const KILOMETRE = 1000;

/** Words a check-in's figures. */
export function useCheckWords() {
  const t = useT();
  const format = useFormat();

  /**
   * Rounded up, so that a check-in which failed at 200.3 m does not read "200 m".
   * @param {number} metres
   */
  const distance = (metres) =>
    metres < KILOMETRE
      ? `${format.number(Math.ceil(metres))}\u00a0m`
      : `${format.number(Math.round(metres / 100) / 10)}\u00a0km`;

  /** @param {Pick<Check, 'distanceM' | 'accuracyM'>} check */
  const figures = ({ distanceM, accuracyM }) =>
    [
      distanceM !== null && t('tasks.check.distance', { distance: distance(distanceM) }),
      accuracyM !== null &&
        accuracyM >= 0 &&
        t('tasks.check.accuracy', { distance: distance(accuracyM) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return { distance, figures };
}

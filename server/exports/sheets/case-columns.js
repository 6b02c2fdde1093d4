/** @import { TextField } from '../../../domain/cases/case-fields.js' */
/** @import { Progress } from '../../../domain/tasks/progress.js' */
/** @import { Cell, Column, Order } from '../sheet.js' */
import { CASE_FIELDS, isRestrictedField } from '../../../domain/cases/case-fields.js';
import { OUTCOME_LABELS } from '../../../domain/tasks/task-labels.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/**
 * A sheet's columns for those of these fields of a case that its reader may read.
 * @template {TextField} Field
 * @param {Pick<Order, 'actor' | 'language'>} order
 * @param {Field[]} fields
 * @returns {Column<Record<Field, Cell>>[]}
 */
export const columnsOfCase = ({ actor, language }, fields) =>
  fields
    .filter((field) => !isRestrictedField(actor, field))
    .map((field) => [
      CASE_FIELDS[field].label[language],
      (row) => row[field],
      field === 'amountDue' ? 'amount' : 'text',
    ]);

/**
 * Where a case or a task stands.
 * @param {Pick<Order, 'actor' | 'language'>} order
 * @returns {(Column<{ progress: Progress, balance: Cell }> | false)[]}
 */
export function columnsOfProgress({ actor, language }) {
  const words = WORDS[language];
  const localTime = localTimeIn(actor.timeZone);
  return [
    [words.attempts, ({ progress }) => String(progress.attempts), 'count'],
    [
      words.lastOutcome,
      ({ progress }) => progress.lastOutcome && OUTCOME_LABELS[language][progress.lastOutcome],
    ],
    [
      words.lastVisit,
      ({ progress }) => progress.lastVisitAt && localTime(progress.lastVisitAt),
      'time',
    ],
    !isRestrictedField(actor, 'balance') && [words.balance, (row) => row.balance, 'amount'],
  ];
}

/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Words } from '../table/columns' */
import { CellText } from '../table/CellText';
import { attemptsText, waitingText } from './progress';

/**
 * Where a row of a table stands: its attempts, and under them what it waits for.
 * @param {Case | Task} record
 * @param {Words} words
 * @param {string} [warning] Takes the place of what it waits for.
 */
export function progressCell(record, words, warning) {
  const attempts = attemptsText(record.progress, words);
  const waiting = warning ?? waitingText(record, words);
  const small = Boolean(attempts && waiting);
  return (
    <>
      {attempts && <CellText small={small}>{attempts}</CellText>}
      {waiting !== '' && (
        <CellText small={small} tone={warning || record.blockedReason ? 'warning' : 'info'}>
          {waiting}
        </CellText>
      )}
    </>
  );
}

/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
import { Muted } from '../text/Muted';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * Names the check-in that a visit rests on, if there is one.
 * @param {{ event: TaskEvent | undefined }} props
 */
export function LinkedCheck({ event }) {
  const t = useT();
  const format = useFormat();
  if (!event?.check) return null;
  const text = event.check.passed ? 'tasks.visit.linked' : 'tasks.visit.linkedFailed';
  return <Muted>{t(text, { time: format.dateTime(event.at) })}</Muted>;
}

/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { VisitForm } from './useVisitDraft' */
import minBy from 'lodash/minBy.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { addDays, dateAt } from '../../../domain/time.js';
import { Segments } from '../../components/controls/Segments';
import { DatePicker } from '../../components/dialogs/DatePickers';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Callout } from '../../components/layout/Callout';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ form: VisitForm, tasks: TaskView[] }} props `tasks` are those that get the visit. */
export function ReturnDay({ form: { control }, tasks }) {
  const t = useT();
  const format = useFormat();
  const { field } = useController({ control, name: 'returnOn' });
  const [isPicking, setPicking] = useState(false);
  const tomorrow = addDays(useToday(), 1);
  const day = field.value ?? undefined;
  const picked = day && day !== tomorrow ? format.day(day) : null;
  const dueAt = minBy(tasks, 'dueAt')?.dueAt;
  const isLate = day && dueAt && day > dateAt(Date.parse(dueAt), format.timeZone);
  const label = t('door.returnDay.label');

  return (
    <FieldFrame label={label}>
      <Segments
        label={label}
        options={[
          { value: 'none', label: t('door.returnDay.none') },
          { value: 'tomorrow', label: t('common.tomorrow') },
          { value: 'pick', label: picked ?? t('door.returnDay.pick') },
        ]}
        value={picked ? 'pick' : day ? 'tomorrow' : 'none'}
        onChange={(choice) =>
          choice === 'pick'
            ? setPicking(true)
            : field.onChange(choice === 'tomorrow' ? tomorrow : null)
        }
      />
      {isLate && (
        <Callout tone="warning">{t('door.returnDay.late', { due: format.date(dueAt) })}</Callout>
      )}
      {isPicking && (
        <DatePicker
          title={label}
          day={day}
          min={tomorrow}
          onPick={field.onChange}
          onDismiss={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

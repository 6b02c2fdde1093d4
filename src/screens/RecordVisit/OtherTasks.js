/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { VisitForm } from './useVisitDraft' */
import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor.js';
import { useController } from 'react-hook-form';
import { isSameDebtor, needsOwnCheckIn } from '../../../domain/tasks/arrival.js';
import { awaitsCheckIn } from '../../../domain/tasks/task-steps.js';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Callout } from '../../components/layout/Callout';
import { CheckboxRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { nameOfTask } from '../../components/TaskSummary';
import { StatusChip } from '../../components/text/StatusChip';
import { useActor } from '../../data/session/actor';
import { useNow } from '../../i18n/clock';
import { useT } from '../../i18n/translate';

/**
 * Her other open tasks at the door, to tick for the same visit.
 * @param {{ form: VisitForm, task: TaskView, offered: TaskView[] }} props
 */
export function OtherTasks({ form: { control }, task, offered }) {
  const t = useT();
  const navigation = useNavigation();
  const actor = useActor();
  const now = useNow();
  const { field } = useController({ control, name: 'otherIds' });
  const ticked = offered.filter(({ id }) => field.value.includes(id));
  // While the task itself awaits a check-in, the page asks for that one, which serves them all.
  const unchecked = awaitsCheckIn(task, actor, now)
    ? undefined
    : ticked.find((other) => needsOwnCheckIn(other, [task, ...ticked], actor, now));

  return (
    <FieldFrame label={t('door.others')} hint={t('door.othersHint')}>
      <Section>
        {offered.map((other) => (
          <CheckboxRow
            key={other.id}
            title={nameOfTask(other, t)}
            description={[other.debtorName, other.instructions].filter(Boolean).join('\n')}
            checked={ticked.includes(other)}
            onChange={() => field.onChange(xor(field.value, [other.id]))}
          >
            {other.debtorName && !isSameDebtor(task, other) ? (
              <StatusChip tone="warning" label={t('door.otherDebtor')} />
            ) : null}
          </CheckboxRow>
        ))}
      </Section>
      {unchecked && (
        <Callout
          action={{
            label: t('tasks.step.check_in'),
            onPress: () => navigation.navigate('CheckIn', { id: unchecked.id }),
          }}
        >
          {t('door.checkInFor', { reference: unchecked.caseReference })}
        </Callout>
      )}
    </FieldFrame>
  );
}

/** @import { VisitForm } from './useVisitDraft' */
import { useController } from 'react-hook-form';
import { VISIT_OUTCOMES } from '../../../domain/tasks/progress.js';
import { ChoiceList } from '../../components/dialogs/ChoiceDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { useT } from '../../i18n/translate';

/** @param {{ form: VisitForm }} props */
export function OutcomeFields({ form: { control } }) {
  const t = useT();
  const { field } = useController({ control, name: 'outcome' });
  return (
    <>
      <FieldFrame label={t('tasks.visit.outcome')}>
        <Section>
          <ChoiceList
            label={t('tasks.visit.outcome')}
            options={VISIT_OUTCOMES.map((value) => ({ value, label: t(`tasks.outcome.${value}`) }))}
            value={field.value}
            onChoose={field.onChange}
          />
        </Section>
      </FieldFrame>
      {field.value === 'handed_to_other' && (
        <>
          <TextField
            control={control}
            name="recipientName"
            label={t('tasks.visit.recipientName')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="recipientCapacity"
            label={t('tasks.visit.recipientCapacity')}
            hint={t('tasks.visit.capacityHint')}
          />
        </>
      )}
    </>
  );
}

/** @import { LineInput, LineKind } from '../../../domain/finance/finance-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { LINE_KINDS, lineInput } from '../../../domain/finance/finance-schemas.js';
import { useToday } from '../../components/finance/useToday';
import { DateField } from '../../components/form/DateField';
import { AmountField } from '../../components/form/TextField';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { showMessage } from '../../components/layout/messages';
import { Segments } from '../../components/controls/Segments';
import { useAddLine } from '../../data/queries/finance';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { AgentField } from './AgentField';

/** @param {{ caseId: string, onDismiss: () => void }} props */
export function LineDialog({ caseId, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const addLine = useAddLine();
  const form = useForm({
    resolver: zodResolver(lineInput),
    defaultValues: {
      caseId,
      kind: /** @type {LineKind} */ ('fee'),
      amount: '',
      date: today,
      agentId: null,
    },
  });
  const { control } = form;

  /** @param {LineInput} input */
  async function save(input) {
    const line = await addLine.mutateAsync(input);
    showMessage(t(`finance.line.added.${line.kind}`, { amount: format.amount(line.amount) }));
  }

  return (
    <FormDialog
      form={form}
      title={t('finance.line.add')}
      submitLabel={t('common.save')}
      onSubmit={save}
      onDismiss={onDismiss}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label={t('finance.line.kind')}
            options={LINE_KINDS.map((value) => ({ value, label: t(`finance.shortKind.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField control={control} name="amount" label={t('finance.line.amount')} autoFocus />
      <DateField control={control} name="date" label={t('finance.line.date')} max={today} />
      <Controller
        control={control}
        name="agentId"
        render={({ field, fieldState }) => (
          <AgentField value={field.value} onChange={field.onChange} error={fieldState.error} />
        )}
      />
    </FormDialog>
  );
}

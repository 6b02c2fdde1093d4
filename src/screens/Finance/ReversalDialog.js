/** @import { FinanceLine } from '../../../domain/finance/finance-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { firstOpenDayFrom } from '../../../domain/finance/books.js';
import { defaultReversalDate } from '../../../domain/finance/finance-rules.js';
import { reversalInput } from '../../../domain/finance/finance-schemas.js';
import { LineSummary } from '../../components/finance/LineSummary';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { Callout } from '../../components/layout/Callout';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { useBooks, useReverseLine } from '../../data/queries/finance';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ line: FinanceLine, onDismiss: () => void }} props */
export function ReversalDialog({ line, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const reverse = useReverseLine(line.id);
  const latest = defaultReversalDate(line, useToday());
  const closedThrough = useBooks().data?.closedThrough ?? null;
  const form = useForm({
    resolver: zodResolver(reversalInput),
    defaultValues: { reason: '', date: latest },
  });
  const { control } = form;
  return (
    <FormDialog
      form={form}
      title={t('finance.reversal.title')}
      submitLabel={t('finance.reversal.submit')}
      onSubmit={async (reversal) => {
        await reverse.mutateAsync(reversal);
        showMessage(t('finance.reversal.done'));
      }}
      onDismiss={onDismiss}
    >
      <View>
        <LineSummary line={line} />
      </View>
      <Muted>{t('finance.reversal.explained')}</Muted>
      {line.withAgent && line.agent && (
        <Callout tone="warning">
          {t('payments.leavesHolding', { agent: format.person(line.agent) })}
        </Callout>
      )}
      <TextField control={control} name="reason" label={t('common.reason')} multiline autoFocus />
      <DateField
        control={control}
        name="date"
        label={t('finance.reversal.date')}
        min={firstOpenDayFrom(line.date, closedThrough)}
        max={latest}
      />
    </FormDialog>
  );
}

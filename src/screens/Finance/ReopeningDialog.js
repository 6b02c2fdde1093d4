import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { reopeningInput } from '../../../domain/finance/finance-schemas.js';
import { monthOf } from '../../../domain/finance/periods.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { DateField } from '../../components/form/DateField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { useReopenBooks } from '../../data/queries/finance';
import { useT } from '../../i18n/translate';

const fields = reopeningInput.extend({ everyDay: z.boolean() });

/** @param {{ closedThrough: string, onDismiss: () => void }} props */
export function ReopeningDialog({ closedThrough, onDismiss }) {
  const t = useT();
  const reopen = useReopenBooks();
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { reason: '', from: `${monthOf(closedThrough)}-01`, everyDay: false },
  });
  const { control } = form;
  const everyDay = useWatch({ control, name: 'everyDay' });
  return (
    <FormDialog
      form={form}
      title={t('finance.books.reopenTitle')}
      submitLabel={t('finance.books.reopen')}
      onSubmit={async ({ reason, from }) => {
        await reopen.mutateAsync({ reason, from: everyDay ? undefined : from });
        showMessage(t('finance.books.reopened'));
      }}
      onDismiss={onDismiss}
    >
      <Muted>{t('finance.books.reopenExplained')}</Muted>
      <TextField control={control} name="reason" label={t('common.reason')} multiline autoFocus />
      {!everyDay && (
        <DateField
          control={control}
          name="from"
          label={t('finance.books.from')}
          max={closedThrough}
        />
      )}
      <SwitchField control={control} name="everyDay" label={t('finance.books.everyDay')} />
    </FormDialog>
  );
}

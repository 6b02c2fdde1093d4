import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { firstOpenDay, isClosed } from '../../../domain/finance/books.js';
import { closingInput } from '../../../domain/finance/finance-schemas.js';
import { PERIOD_PRESETS } from '../../../domain/finance/periods.js';
import { addDays } from '../../../domain/time.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { DateField } from '../../components/form/DateField';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { useCloseBooks } from '../../data/queries/finance';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ closedThrough: string | null, onDismiss: () => void }} props */
export function ClosingDialog({ closedThrough, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const close = useCloseBooks();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const monthEnd = PERIOD_PRESETS.lastMonth(today).to;
  const form = useForm({
    resolver: zodResolver(closingInput),
    defaultValues: { through: isClosed(monthEnd, closedThrough) ? yesterday : monthEnd },
  });
  return (
    <FormDialog
      form={form}
      title={t('finance.books.close')}
      submitLabel={t('finance.books.close')}
      onSubmit={async (closing) => {
        await close.mutateAsync(closing);
        showMessage(t('finance.books.closedNow', { day: format.date(closing.through) }));
      }}
      onDismiss={onDismiss}
    >
      <DateField
        control={form.control}
        name="through"
        label={t('finance.books.through')}
        min={firstOpenDay(closedThrough)}
        max={yesterday}
      />
      <Muted>{t('finance.books.closeExplained')}</Muted>
    </FormDialog>
  );
}

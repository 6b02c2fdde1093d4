/** @import * as z from 'zod' */
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { bulkLineInput, CHARGE_KINDS } from '../../../domain/finance/finance-schemas.js';
import { parseAmount, toDecimal } from '../../../domain/finance/money.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { showMessage } from '../../components/layout/messages';
import { useAddLineToEach } from '../../data/queries/finance';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { LineFields } from './LineFields';

const typedFields = bulkLineInput.omit({ caseIds: true });

/** @param {{ caseIds: string[], onDone: () => void, onDismiss: () => void }} props */
export function SelectionLineDialog({ caseIds, onDone, onDismiss }) {
  const t = useT();
  const format = useFormat();
  const addToEach = useAddLineToEach();
  /** @type {z.input<typeof typedFields>} */
  const defaultValues = { kind: 'fee', amount: '', label: '', date: useToday(), agentId: null };
  const form = useForm({ resolver: zodResolver(typedFields), defaultValues });
  const each = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  const total = 'cents' in each && toDecimal(BigInt(each.cents) * BigInt(caseIds.length));

  /** @param {z.output<typeof typedFields>} line */
  async function save(line) {
    const { count } = await addToEach.mutateAsync({ ...line, caseIds });
    showMessage(t('finance.selection.added', { count, amount: format.amount(line.amount) }));
    onDone();
  }

  return (
    <FormDialog
      form={form}
      title={t('finance.selection.title', { count: caseIds.length })}
      submitLabel={t('common.save')}
      onSubmit={save}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <LineFields
          kinds={CHARGE_KINDS}
          amountLabel={t('finance.selection.amount')}
          amountHint={
            total ? t('finance.selection.total', { amount: format.amount(total) }) : undefined
          }
        />
      </FormProvider>
    </FormDialog>
  );
}

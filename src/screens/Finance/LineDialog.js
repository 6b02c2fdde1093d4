/** @import { LineInput, LineKind } from '../../../domain/finance/finance-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { LINE_KINDS, lineInput } from '../../../domain/finance/finance-schemas.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { showMessage } from '../../components/layout/messages';
import { useAddLine } from '../../data/queries/finance';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { LineFields } from './LineFields';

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
      method: null,
      label: '',
    },
  });

  /** @param {LineInput} input */
  async function save(input) {
    const method = input.kind === 'collection' ? input.method : null;
    const line = await addLine.mutateAsync({ ...input, method });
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
      <FormProvider {...form}>
        <LineFields kinds={LINE_KINDS} amountLabel={t('finance.line.amount')} />
      </FormProvider>
    </FormDialog>
  );
}

/** @import { UseFormReturn } from 'react-hook-form' */
/** @import { LineInput, LineKind } from '../../../domain/finance/finance-schemas.js' */
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { firstOpenDay } from '../../../domain/finance/books.js';
import { PAYMENT_METHODS } from '../../../domain/finance/finance-schemas.js';
import { Segments } from '../../components/controls/Segments';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { AmountField, TextField } from '../../components/form/TextField';
import { useBooks } from '../../data/queries/finance';
import { useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { AgentField } from './AgentField';

/**
 * What is asked of a new line, for one case or many. It takes its form from a FormProvider.
 * @param {{ kinds: readonly LineKind[], amountLabel: string, amountHint?: string }} props
 */
export function LineFields({ kinds, amountLabel, amountHint }) {
  const t = useT();
  const today = useToday();
  const closedThrough = useBooks().data?.closedThrough;
  /** @type {UseFormReturn<Omit<LineInput, 'caseId'>>} */
  const { control } = useFormContext();
  const kind = useWatch({ control, name: 'kind' });
  const methods = PAYMENT_METHODS.map((value) => ({ value, label: t(`finance.method.${value}`) }));

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label={t('finance.line.kind')}
            options={kinds.map((value) => ({ value, label: t(`finance.shortKind.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField
        control={control}
        name="amount"
        label={amountLabel}
        hint={amountHint}
        autoFocus
      />
      {kind === 'collection' && (
        <SelectField
          control={control}
          name="method"
          label={t('finance.line.method')}
          options={[...methods, { value: null, label: t('finance.line.noMethod') }]}
        />
      )}
      <TextField control={control} name="label" label={t('finance.line.label')} />
      <DateField
        control={control}
        name="date"
        label={t('finance.line.date')}
        min={firstOpenDay(closedThrough)}
        max={today}
      />
      <Controller
        control={control}
        name="agentId"
        render={({ field, fieldState }) => (
          <AgentField value={field.value} onChange={field.onChange} error={fieldState.error} />
        )}
      />
    </>
  );
}

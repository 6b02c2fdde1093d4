/** @import { Tender } from '../../../domain/finance/payment-schemas.js' */
/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { VisitForm } from './useVisitDraft' */
import { mdiCashPlus } from '@mdi/js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PAYMENT_METHODS } from '../../../domain/finance/finance-schemas.js';
import { excessOver } from '../../../domain/finance/payment-rules.js';
import { metNobody } from '../../../domain/tasks/progress.js';
import { ActionButton } from '../../components/controls/ActionButton';
import { Segments } from '../../components/controls/Segments';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { AmountField } from '../../components/form/TextField';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { useCan } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * One button until she takes a payment. A payment that she has begun never leaves her sight,
 * whatever the outcome or her rights then become.
 * @param {{ form: VisitForm, task: TaskView, hasOthers: boolean }} props
 */
export function PaymentFields({ form: { control, setValue, clearErrors }, task, hasOthers }) {
  const t = useT();
  const format = useFormat();
  const mayCollect = useCan('finance.collect');
  const [tender, outcome] = useWatch({ control, name: ['tender', 'outcome'] });
  const [isNew, setNew] = useState(false);

  function open() {
    setNew(true);
    setValue('tender', { amount: '', method: 'cash' });
  }

  function remove() {
    clearErrors('tender');
    setValue('tender', null);
  }

  if (!tender) {
    if (!mayCollect || metNobody(outcome)) return null;
    return (
      <ActionButton mode="outlined" icon={mdiCashPlus} label={t('payments.take')} onPress={open} />
    );
  }
  return (
    <Section
      padded
      title={t('payments.title')}
      action={{ label: t('payments.remove'), onPress: remove }}
    >
      <AmountField
        control={control}
        name="tender.amount"
        label={t('payments.amount')}
        hint={task.balance ? t('payments.left', { amount: format.amount(task.balance) }) : ''}
        autoFocus={isNew}
      />
      <FieldFrame label={t('payments.method')}>
        <Segments
          label={t('payments.method')}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`finance.method.${value}`) }))}
          value={tender.method}
          onChange={(method) => setValue('tender.method', method)}
        />
      </FieldFrame>
      {hasOthers && <Muted>{t('payments.onlyThisCase', { reference: task.caseReference })}</Muted>}
    </Section>
  );
}

/** @param {{ tender: Tender, task: TaskView, onConfirm: () => void, onDismiss: () => void }} props */
export function ExcessDialog({ tender, task: { balance, caseReference }, ...answers }) {
  const t = useT();
  const format = useFormat();
  const amount = format.amount(tender.amount);
  return (
    <ConfirmDialog
      visible
      title={t('payments.excess.title')}
      message={t('payments.excess.message', {
        amount,
        excess: format.amount(excessOver(tender.amount, balance) ?? '0'),
        left: format.amount(balance ?? '0'),
        reference: caseReference,
      })}
      confirmLabel={t('payments.excess.confirm', { amount })}
      dismissLabel={t('payments.excess.correct')}
      {...answers}
    />
  );
}

/** @import { Payment, VisitPayment } from '../../../domain/finance/payment-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isWithAgent } from '../../../domain/finance/payment-rules.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { NotSentChip, StatusChip } from '../text/StatusChip';
import { space } from '../theme/theme';

/** @typedef {Omit<Payment, 'status'> & { status: string }} Shown */
/** @typedef {Pick<Shown, 'method' | 'status' | 'handedOverAt'>} Standing */

/**
 * Where a payment stands, unless it is simply booked.
 * @param {{ payment: Standing, showsCustody?: boolean }} props
 */
export function PaymentMarks({ payment, showsCustody = true }) {
  const t = useT();
  const { status, handedOverAt } = payment;
  const marks = [
    status === 'unsent' && <NotSentChip key="u" />,
    status === 'held' && <StatusChip key="h" tone="warning" label={t('payments.state.held')} />,
    status === 'void' && <StatusChip key="v" tone="danger" label={t('payments.state.void')} />,
    showsCustody && isWithAgent(payment) && (
      <StatusChip key="w" tone="info" label={t('payments.state.withAgent')} />
    ),
    handedOverAt && <StatusChip key="o" tone="success" label={t('payments.state.handedOver')} />,
  ].filter(Boolean);
  return marks.length > 0 && <View style={styles.marks}>{marks}</View>;
}

/**
 * What a row says of one payment.
 * @param {{ payment: Shown, showsCustody?: boolean }} props
 */
export function PaymentSummary({ payment, showsCustody }) {
  const t = useT();
  const format = useFormat();
  const { caseReference, amount, method, receiptNumber, at } = payment;
  return (
    <>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.title}>
          {caseReference}
        </Text>
        <Text variant="titleMedium" style={styles.amount}>
          {format.amount(amount)}
        </Text>
      </View>
      <Muted>{[t(`finance.method.${method}`), receiptNumber, format.due(at)].join(' · ')}</Muted>
      <PaymentMarks payment={payment} showsCustody={showsCustody} />
    </>
  );
}

/**
 * A payment inside the visit or the entry that carries it.
 * @param {{ payment: VisitPayment, numbered?: boolean }} props
 */
export function PaymentLine({ payment: { amount, method, receiptNumber }, numbered }) {
  const t = useT();
  const format = useFormat();
  const facts = [
    t('payments.paid', { amount: format.amount(amount) }),
    t(`finance.method.${method}`),
    numbered && receiptNumber,
  ];
  return <Text variant="titleSmall">{facts.filter(Boolean).join(' · ')}</Text>;
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { maxWidth: '100%' },
  amount: { marginLeft: 'auto', maxWidth: '100%', fontVariant: ['tabular-nums'] },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});

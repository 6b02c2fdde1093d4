/** @import { Receipt } from '../../data/queries/payments' */
import { mdiShareVariantOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/controls/ActionButton';
import { PaymentMarks } from '../../components/finance/PaymentSummary';
import { Callout } from '../../components/layout/Callout';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { showMessage } from '../../components/layout/messages';
import { DetailRow, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Muted } from '../../components/text/Muted';
import { limitedGrowth, useAppTheme } from '../../components/theme/theme';
import { useReceipt } from '../../data/queries/payments';
import { reportError } from '../../device/report-error.js';
import { shareMessage } from '../../device/share-message';
import { useT } from '../../i18n/translate';
import { useReceiptAction } from '../documents/documentActions';
import { useReceiptWords } from './useReceiptWords';

/** @param {{ receipt: Receipt }} props */
function ReceiptPage({ receipt }) {
  const t = useT();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { office, title, amount, facts, terms, text } = useReceiptWords(receipt);
  const [hasFailed, setFailed] = useState(false);
  const isOnlyOnDevice = receipt.id === receipt.key;
  const pdf = useReceiptAction(isOnlyOnDevice ? undefined : receipt);

  async function share() {
    try {
      if ((await shareMessage(title, text)) === 'copied') showMessage(t('payments.receipt.copied'));
    } catch (error) {
      reportError('receipt.share', error);
      setFailed(true);
    }
  }

  return (
    <Screen
      title={t('payments.receipt.title')}
      subtitle={receipt.caseReference}
      mainAction={{
        label: t('payments.receipt.share'),
        icon: mdiShareVariantOutline,
        onPress: share,
      }}
      secondaryAction={{ label: t('payments.receipt.done'), onPress: () => navigation.goBack() }}
    >
      {receipt.status === 'void' && <Callout tone="danger">{t('payments.receipt.void')}</Callout>}
      {hasFailed && (
        <>
          <Callout tone="warning">{t('payments.receipt.shareFailed')}</Callout>
          <Text selectable>{text}</Text>
        </>
      )}
      <Section>
        <Row>
          <Muted>{office}</Muted>
          <Text variant="titleMedium" role="heading" aria-level={2} selectable>
            {title}
          </Text>
          <Text variant="displaySmall" style={{ color: colors.primary }} {...limitedGrowth}>
            {amount}
          </Text>
          <PaymentMarks payment={receipt} />
        </Row>
        {facts.map(([label, value]) => (
          <DetailRow key={label} label={label}>
            {value}
          </DetailRow>
        ))}
      </Section>
      <Muted>{terms}</Muted>
      {pdf && <ActionButton mode="outlined" {...pdf} />}
    </Screen>
  );
}

/** @param {{ route: { params: { id: string, visitKey?: string } } }} props */
export function ReceiptScreen({ route }) {
  const t = useT();
  const { data, error, refetch } = useReceipt(route.params);
  if (data) return <ReceiptPage receipt={data} />;
  return <LoadingScreen title={t('payments.receipt.title')} error={error} onRetry={refetch} />;
}

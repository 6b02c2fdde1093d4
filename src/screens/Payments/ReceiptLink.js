/** @import { VisitPayment } from '../../../domain/finance/payment-schemas.js' */
import { mdiReceiptTextOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { space } from '../../components/theme/theme';
import { useT } from '../../i18n/translate';

/** @param {{ payment: Pick<VisitPayment, 'id' | 'receiptNumber'>, visitKey?: string | null }} props */
export function ReceiptLink({ payment: { id, receiptNumber }, visitKey }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <ActionButton
      label={t('payments.receipt.numbered', { number: receiptNumber })}
      icon={mdiReceiptTextOutline}
      style={styles.link}
      onPress={() =>
        navigation.navigate('Receipt', { id: id ?? visitKey, ...(visitKey && { visitKey }) })
      }
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginLeft: -space.md } });

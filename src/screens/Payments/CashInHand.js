import { mdiCashMultiple } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useOwnPayments } from '../../data/queries/payments';
import { useT } from '../../i18n/translate';
import { useHoldingWords } from './useHoldingWords';

/** What she has to hand over, and the way to her receipts, once she has given any. */
export function CashInHand() {
  const t = useT();
  const navigation = useNavigation();
  const wordsOf = useHoldingWords();
  const { items, holding } = useOwnPayments({ onlyIfNeeded: true });
  if (items.length === 0) return null;
  const { count } = holding;
  return (
    <Section>
      <Row
        icon={mdiCashMultiple}
        title={count > 0 ? t('payments.own.count', { count }) : t('payments.own.title')}
        description={count > 0 ? wordsOf(holding) : t('payments.own.nothing')}
        onPress={() => navigation.navigate('OwnPayments')}
      />
    </Section>
  );
}

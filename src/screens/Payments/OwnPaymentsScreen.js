import { mdiCashMultiple } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PaymentSummary } from '../../components/finance/PaymentSummary';
import { Callout } from '../../components/layout/Callout';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { PagedList } from '../../components/lists/PagedList';
import { space } from '../../components/theme/theme';
import { useOwnPayments } from '../../data/queries/payments';
import { useT } from '../../i18n/translate';
import { HoldingFigures } from './HoldingFigures';

export function OwnPaymentsScreen() {
  const t = useT();
  const navigation = useNavigation();
  const list = useOwnPayments();
  const header = (
    <View style={styles.header}>
      <Section title={t('payments.own.holding')}>
        <HoldingFigures holding={list.holding} />
      </Section>
      {!list.isComplete && list.error && <Callout>{t('payments.own.partial')}</Callout>}
    </View>
  );
  return (
    <Screen title={t('payments.own.title')} scroll={false} onRefresh={list.refetch}>
      <PagedList
        list={list}
        header={list.items.length > 0 ? header : undefined}
        renderItem={(payment) => <PaymentSummary payment={payment} />}
        onOpen={({ id }) => navigation.navigate('Receipt', { id })}
        rowTestID="payment-row"
        empty={{
          icon: mdiCashMultiple,
          title: t('payments.own.none'),
          body: t('payments.own.noneHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
});

/** @import { Period } from '../../../domain/finance/periods.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MEASURES } from '../../../domain/finance/finance-rules.js';
import { Figures } from '../../components/finance/Figures';
import { PeriodField } from '../../components/finance/PeriodField';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { limitedGrowth, space } from '../../components/theme/theme';
import { useFinanceLines, useTopCreditors } from '../../data/queries/finance';
import { useT } from '../../i18n/translate';
import { useStatementAction } from '../documents/documentActions';
import { CreditorsScreen } from './CreditorsScreen';
import { LineList } from './LineList';
import { useExportAction } from './useExportAction';
import { usePeriod } from './usePeriod';

/** @param {{ creditor: string, params: Partial<Period> }} props */
function CreditorAccount({ creditor, params }) {
  const t = useT();
  const { period, setPeriod } = usePeriod(params);
  const lines = useFinanceLines({ creditor, ...period });
  const totals = useTopCreditors({ creditor, ...period });
  const exporting = useExportAction({ scope: 'finance', list: { creditor }, ...period });
  const statement = useStatementAction({ creditor, ...period });
  const figures = MEASURES.map((measure) => ({
    label: t(`finance.${measure}`),
    amount: totals.data?.items[0]?.[measure] ?? '0.00',
  }));

  return (
    <Screen
      scroll={false}
      title={t('finance.creditors.account')}
      onRefresh={() => Promise.all([lines.refetch(), totals.refetch()])}
      mainAction={statement}
      secondaryAction={exporting}
    >
      <LineList
        lines={lines}
        header={
          <View style={styles.header}>
            <Text variant="headlineSmall" role="heading" aria-level={2} {...limitedGrowth}>
              {creditor}
            </Text>
            <PeriodField value={period} onChange={setPeriod} />
            {totals.data && (
              <Section>
                <Figures perLine={3} figures={figures} />
              </Section>
            )}
          </View>
        }
      />
    </Screen>
  );
}

/**
 * One creditor's totals and lines. Its name stays out of the address, so a reload shows the list.
 * @param {{ route: { params?: Partial<Period> & { creditor?: string } } }} props
 */
export function CreditorScreen({ route }) {
  const { creditor, ...params } = route.params ?? {};
  return creditor ? (
    <CreditorAccount creditor={creditor} params={params} />
  ) : (
    <CreditorsScreen route={route} />
  );
}

const styles = StyleSheet.create({ header: { margin: space.lg, gap: space.md } });

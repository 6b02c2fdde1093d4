/** @import { Period } from '../../../domain/finance/periods.js' */
import { StyleSheet, View } from 'react-native';
import { PeriodField } from '../../components/finance/PeriodField';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/layout/States';
import { useIsWide } from '../../components/theme/useIsWide';
import { useFinanceReport } from '../../data/queries/finance';
import { useT } from '../../i18n/translate';
import { Books } from './Books';
import { CashWithAgents } from '../Payments/CashWithAgents';
import { Breakdowns } from './Breakdowns';
import { PeriodTotals } from './PeriodTotals';
import { useExportAction } from './useExportAction';
import { usePeriod } from './usePeriod';

/** @param {{ route: { params?: Partial<Period> } }} props */
export function FinanceScreen({ route }) {
  const t = useT();
  const isWide = useIsWide();
  const { period, setPeriod } = usePeriod(route.params);
  const report = useFinanceReport(period);
  const exporting = useExportAction({ scope: 'finance', ...period });

  return (
    <Screen wide title={t('finance.title')} onRefresh={report.refetch} mainAction={exporting}>
      <View style={isWide && styles.period}>
        <PeriodField value={period} onChange={setPeriod} />
      </View>
      <QueryState query={report}>
        {(figures) => (
          <>
            <PeriodTotals report={figures} />
            <CashWithAgents />
            <Breakdowns report={figures} />
          </>
        )}
      </QueryState>
      <Books />
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { maxWidth: 360 } });

/** @import { Period } from '../../../domain/finance/periods.js' */
import { mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PeriodField } from '../../components/finance/PeriodField';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/layout/States';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { useFinanceReport } from '../../data/queries/finance';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { Books } from './Books';
import { Breakdowns } from './Breakdowns';
import { PeriodTotals } from './PeriodTotals';
import { usePeriod } from './usePeriod';

/** @param {{ route: { params?: Partial<Period> } }} props */
export function FinanceScreen({ route }) {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const online = useOnline();
  const canExport = useCan('data.export');
  const { period, setPeriod } = usePeriod(route.params);
  const report = useFinanceReport(period);

  return (
    <Screen
      wide
      title={t('finance.title')}
      onRefresh={report.refetch}
      mainAction={
        canExport && {
          label: t('finance.export.title'),
          icon: mdiTrayArrowDown,
          disabled: !online,
          onPress: () => navigation.navigate('Export', { scope: 'finance', ...period }),
        }
      }
    >
      <View style={isWide && styles.period}>
        <PeriodField value={period} onChange={setPeriod} />
      </View>
      <QueryState query={report}>
        {(figures) => (
          <>
            <PeriodTotals report={figures} />
            <Breakdowns report={figures} />
          </>
        )}
      </QueryState>
      <Books />
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { maxWidth: 360 } });

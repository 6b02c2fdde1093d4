/** @import { Period } from '../../../domain/finance/periods.js' */
import { mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PERIOD_PRESETS } from '../../../domain/finance/periods.js';
import { PeriodField } from '../../components/finance/PeriodField';
import { useToday } from '../../components/finance/useToday';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/layout/States';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { useFinanceReport } from '../../data/queries/finance';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { Breakdowns } from './Breakdowns';
import { PeriodTotals } from './PeriodTotals';

/** @param {{ route: { params?: Partial<Period> } }} props */
export function FinanceScreen({ route }) {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const online = useOnline();
  const canExport = useCan('data.export');
  const usual = PERIOD_PRESETS.last12Months(useToday());
  const [chosen, setChosen] = useState(route.params);
  const period = { from: chosen?.from ?? usual.from, to: chosen?.to ?? usual.to };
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
        <PeriodField value={period} onChange={setChosen} />
      </View>
      <QueryState query={report}>
        {(figures) => (
          <>
            <PeriodTotals report={figures} />
            <Breakdowns report={figures} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ period: { maxWidth: 360 } });

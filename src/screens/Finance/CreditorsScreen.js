/** @import { Period } from '../../../domain/finance/periods.js' */
import { mdiChartBoxOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { PeriodField } from '../../components/finance/PeriodField';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState, ErrorState, Loading } from '../../components/layout/States';
import { SearchBox } from '../../components/lists/SearchBox';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCreditors, useFinanceReport } from '../../data/queries/finance';
import { useT } from '../../i18n/translate';
import { CreditorTable } from './CreditorTable';
import { useExportAction } from './useExportAction';
import { usePeriod } from './usePeriod';

/** @param {{ route: { params?: Partial<Period> } }} props */
export function CreditorsScreen({ route }) {
  const t = useT();
  const isWide = useIsWide();
  const { period, setPeriod } = usePeriod(route.params);
  const [q, setQ] = useState('');
  const list = useCreditors({ ...period, q: q || undefined });
  const report = useFinanceReport(period);
  const exporting = useExportAction({ scope: 'creditors', ...period });
  const isWhole = !q && !list.hasMore;

  return (
    <Screen
      wide
      title={t('finance.by.creditor')}
      onRefresh={() => Promise.all([list.refetch(), report.refetch()])}
      mainAction={exporting}
    >
      <View style={isWide ? styles.beside : styles.stacked}>
        <View style={isWide && styles.half}>
          <PeriodField value={period} onChange={setPeriod} />
        </View>
        <View style={isWide && styles.half}>
          <SearchBox label={t('finance.creditors.search')} value={q} onChange={setQ} />
        </View>
      </View>
      {list.items.length > 0 && (
        <Section>
          <CreditorTable
            creditors={list.items}
            period={period}
            sum={isWhole ? report.data : undefined}
          />
        </Section>
      )}
      {list.error && <ErrorState error={list.error} onRetry={list.refetch} />}
      {!list.error && list.isPending && <Loading />}
      {!list.error && !list.isPending && list.items.length === 0 && (
        <EmptyState
          icon={mdiChartBoxOutline}
          title={t('finance.empty.title')}
          body={t(q ? 'finance.creditors.noMatch' : 'finance.empty.body')}
        />
      )}
      {!list.error && list.hasMore && (
        <ActionButton
          label={t('finance.creditors.more')}
          loading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
  half: { flex: 1, maxWidth: 360 },
});

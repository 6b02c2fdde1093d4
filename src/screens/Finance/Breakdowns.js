/** @import { Measure } from '../../../domain/finance/finance-rules.js' */
/** @import { FinanceReport } from '../../../domain/finance/finance-schemas.js' */
import { mdiChartBoxOutline } from '@mdi/js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEASURES } from '../../../domain/finance/finance-rules.js';
import { NO_AGENT } from '../../../domain/finance/finance-schemas.js';
import { monthWithin } from '../../../domain/finance/periods.js';
import { Segments } from '../../components/controls/Segments';
import { EmptyState } from '../../components/layout/States';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Breakdown } from './Breakdown';
import { TopCreditors } from './TopCreditors';

/**
 * One total at a time, by month and by agent, then all three by creditor.
 * @param {{ report: FinanceReport }} props
 */
export function Breakdowns({ report }) {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const seesParties = useCan('case.view_parties');
  const [chosen, setChosen] = useState(/** @type {Measure | null} */ (null));
  const measure = chosen ?? MEASURES.find((name) => Number(report[name]) !== 0) ?? 'billed';
  const { from, to } = report;

  if (report.byAgent.length === 0) {
    const text = { title: t('finance.empty.title'), body: t('finance.empty.body') };
    return <EmptyState icon={mdiChartBoxOutline} {...text} />;
  }

  const months = report.byMonth.map(({ month, ...totals }, index) => {
    const label = format.shortMonth(`${month}-01`);
    const [year, number] = month.split('-');
    const showsYear = number === '01' || index === 0;
    return {
      key: month,
      name: format.month(`${month}-01`),
      caption: { label, narrowLabel: label[0].toUpperCase(), footnote: showsYear ? year : '' },
      totals,
      lines: monthWithin(month, report),
    };
  });
  const agents = report.byAgent
    .map(({ agentId, agent, ...totals }) => {
      const key = agentId ?? NO_AGENT;
      const name = agent ? format.person(agent) : t('finance.noAgent');
      return { key, name, caption: { label: name }, totals, lines: { from, to, agentId: key } };
    })
    .sort((a, b) => Number(b.totals[measure]) - Number(a.totals[measure]));
  const shared = { measure, sum: report };

  return (
    <View style={styles.block}>
      <View style={isWide && styles.measures}>
        <Segments
          label={t('finance.chartsShow')}
          options={MEASURES.map((value) => ({ value, label: t(`finance.${value}`) }))}
          value={measure}
          onChange={setChosen}
        />
      </View>
      <Breakdown by="month" groups={months} {...shared} />
      <Breakdown by="agent" groups={agents} {...shared} />
      {seesParties && <TopCreditors report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm }, measures: { maxWidth: 360 } });

/** @import { Measure } from '../../../domain/finance/finance-rules.js' */
/** @import { Period } from '../../../domain/finance/periods.js' */
import { StyleSheet } from 'react-native';
import { kindOf, MEASURES } from '../../../domain/finance/finance-rules.js';
import { NO_AGENT } from '../../../domain/finance/finance-schemas.js';
import { PERIOD_PRESETS } from '../../../domain/finance/periods.js';
import { Figures } from '../../components/finance/Figures';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { space } from '../../components/theme/theme';
import { useFinanceLines, useFinanceReport } from '../../data/queries/finance';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { LineList } from './LineList';

/** @typedef {Period & { agentId?: string, measure?: Measure }} LinesParams */

/**
 * The lines behind a total, a bar or a table's row.
 * @param {{ route: { params?: Partial<LinesParams> } }} props
 */
export function FinanceLinesScreen({ route }) {
  const t = useT();
  const format = useFormat();
  const thisMonth = PERIOD_PRESETS.thisMonth(useToday());
  const { from, to, agentId, measure } = { ...thisMonth, ...route.params };
  const lines = useFinanceLines({ from, to, agentId, kind: measure && kindOf(measure) });
  const report = useFinanceReport({ from, to });
  const ofAgent = report.data?.byAgent.find((row) => (row.agentId ?? NO_AGENT) === agentId);
  const totals = agentId ? ofAgent : report.data;
  const agentName = ofAgent?.agent ? format.person(ofAgent.agent) : t('finance.noAgent');

  const header = totals && (
    <Section style={styles.totals}>
      <Figures
        large={Boolean(measure)}
        perLine={3}
        figures={MEASURES.filter((it) => it === (measure ?? it)).map((it) => ({
          label: t(`finance.${it}`),
          amount: totals[it],
        }))}
      />
    </Section>
  );

  return (
    <Screen
      scroll={false}
      title={ofAgent ? agentName : t('finance.lines')}
      subtitle={format.range({ from, to })}
      onRefresh={() => Promise.all([lines.refetch(), report.refetch()])}
    >
      <LineList lines={lines} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ totals: { margin: space.lg } });

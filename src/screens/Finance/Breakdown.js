/** @import { Measure } from '../../../domain/finance/finance-rules.js' */
/** @import { Totals } from '../../../domain/finance/finance-schemas.js' */
/** @import { Column } from '../../components/chart/ColumnChart' */
/** @import { LinesParams } from './FinanceLinesScreen' */
import { mdiChartBar, mdiTable } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ColumnChart } from '../../components/chart/ColumnChart';
import { RowChart } from '../../components/chart/RowChart';
import { TotalsTable } from '../../components/finance/TotalsTable';
import { Section } from '../../components/layout/Section';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * @typedef {object} Group
 * @property {string} key
 * @property {string} name
 * @property {Pick<Column, 'label' | 'narrowLabel' | 'footnote'>} caption
 * @property {Totals} totals
 * @property {LinesParams} lines
 */

/**
 * A chart that turns into its table. A bar or a row opens the lines behind it.
 * @param {{ by: 'month' | 'agent', groups: Group[], measure: Measure, sum: Totals }} props
 */
export function Breakdown({ by, groups, measure, sum }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [asTable, setAsTable] = useState(false);
  /** @param {LinesParams} lines */
  const open = (lines) => () => navigation.navigate('FinanceLines', lines);

  const title = t(`finance.by.${by}`);
  const rows = groups.map((group) => ({ ...group, onPress: open(group.lines) }));
  const Chart = by === 'month' ? ColumnChart : RowChart;
  const bars = groups.map(({ key, name, caption, totals, lines }) => ({
    key,
    ...caption,
    value: Number(totals[measure]),
    figure: format.amount(totals[measure]),
    description: `${name}, ${t(`finance.${measure}`)} ${format.amount(totals[measure])}`,
    onPress: open({ ...lines, measure }),
  }));

  return (
    <Section
      title={title}
      action={{
        label: t(asTable ? 'finance.showChart' : 'finance.showTable'),
        icon: asTable ? mdiChartBar : mdiTable,
        onPress: () => setAsTable(!asTable),
      }}
    >
      {asTable ? (
        <TotalsTable rows={rows} sum={sum} />
      ) : (
        <Chart bars={bars} label={title} testID={`chart-by-${by}`} />
      )}
    </Section>
  );
}

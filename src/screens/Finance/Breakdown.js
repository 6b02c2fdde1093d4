/** @import { Measure } from '../../../domain/finance-rules.js' */
/** @import { Totals } from '../../../domain/finance-schemas.js' */
/** @import { Column } from '../../components/chart/ColumnChart' */
/** @import { LinesParams } from './FinanceLinesScreen' */
import { mdiChartBar, mdiTable } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnChart } from '../../components/chart/ColumnChart';
import { TotalsTable } from '../../components/finance/TotalsTable';
import { Section } from '../../components/Section';
import { space } from '../../components/theme/theme';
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
 * @param {{ by: 'month' | 'agent', groups: Group[], measure: Measure, sum: Totals, minSlot: number }} props
 */
export function Breakdown({ by, groups, measure, sum, minSlot }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [asTable, setAsTable] = useState(false);
  /** @param {LinesParams} lines */
  const open = (lines) => () => navigation.navigate('FinanceLines', lines);

  const rows = groups.map((group) => ({ ...group, onPress: open(group.lines) }));
  const columns = groups.map(({ key, name, caption, totals, lines }) => ({
    key,
    ...caption,
    value: Number(totals[measure]),
    description: `${name}, ${t(`finance.${measure}`)} ${format.amount(totals[measure])}`,
    onPress: open({ ...lines, measure }),
  }));

  return (
    <Section
      title={t(`finance.by.${by}`)}
      action={{
        label: t(asTable ? 'finance.showChart' : 'finance.showTable'),
        icon: asTable ? mdiChartBar : mdiTable,
        onPress: () => setAsTable(!asTable),
      }}
    >
      {asTable ? (
        <TotalsTable rows={rows} sum={sum} />
      ) : (
        <View style={styles.chart}>
          <ColumnChart columns={columns} minSlot={minSlot} testID={`chart-by-${by}`} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: space.md, paddingBottom: space.sm, paddingRight: space.md },
});

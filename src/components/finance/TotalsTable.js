/** @import { Totals } from '../../../domain/finance/finance-schemas.js' */
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { MEASURES } from '../../../domain/finance/finance-rules.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { Row } from '../layout/Row';
import { space } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';

/** @typedef {{ key: string, name: string, totals: Totals, onPress?: () => unknown }} TableRow */

/**
 * A chart's figures. On a phone each name stands above its amounts, so nothing scrolls sideways.
 * @param {{ rows: TableRow[], sum: Totals }} props
 */
export function TotalsTable({ rows, sum }) {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const cells = [styles.cells, isWide && styles.beside];
  /** @type {TableRow[]} */
  const allRows = [...rows, { key: 'sum', name: t('finance.total'), totals: sum }];
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <View style={cells}>
          {MEASURES.map((measure) => (
            <Muted key={measure} variant="labelMedium" style={styles.cell}>
              {t(`finance.${measure}`)}
            </Muted>
          ))}
        </View>
      </View>
      {allRows.map(({ key, name, totals, onPress }) => {
        const spoken = MEASURES.map((it) => `${t(`finance.${it}`)} ${format.amount(totals[it])}`);
        return (
          <View key={key}>
            <Divider />
            <Row
              onPress={onPress}
              trailing={null}
              highlighted={!onPress}
              accessibilityLabel={[name, ...spoken].join(', ')}
            >
              <View style={isWide && styles.line}>
                <Text variant="titleSmall" style={isWide && styles.name}>
                  {name}
                </Text>
                <View style={cells}>
                  {MEASURES.map((measure) => (
                    <Text key={measure} variant="bodyMedium" style={styles.cell}>
                      {format.amount(totals[measure])}
                    </Text>
                  ))}
                </View>
              </View>
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  line: { flexDirection: 'row' },
  name: { flex: 1 },
  beside: { width: '60%', alignSelf: 'flex-end' },
  // Equal widths keep the columns straight. A longer amount takes the room that is left.
  cell: {
    minWidth: '31%',
    paddingLeft: space.sm,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

/** @import { Totals } from '../../../domain/finance/finance-schemas.js' */
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { MEASURES } from '../../../domain/finance/finance-rules.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { Row } from '../layout/Row';
import { space } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';

/** @typedef {{ key: string, name: string, totals: Totals, onPress?: () => unknown }} TableRow */

/** No character of an amount is wider than this on average, at the usual text size. */
const CHARACTER_WIDTH = 8.5;
/** The part of a wide row that the amounts take. */
const AMOUNTS_SHARE = 0.6;

/**
 * A chart's figures. On a phone each name stands above its amounts, so nothing scrolls sideways.
 * Amounts too long for their columns go one to a line, each beside its own heading.
 * @param {{ rows: TableRow[], sum?: Totals }} props
 */
export function TotalsTable({ rows, sum }) {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 2 * space.lg);
  /** @type {TableRow[]} */
  const allRows = sum ? [...rows, { key: 'sum', name: t('finance.total'), totals: sum }] : rows;
  const longest = Math.max(
    ...allRows.flatMap(({ totals }) => MEASURES.map((it) => format.amount(totals[it]).length)),
  );
  const columnWidth = ((width - 2 * space.lg) * (isWide ? AMOUNTS_SHARE : 1)) / MEASURES.length;
  const inColumns = longest * CHARACTER_WIDTH * screen.fontScale <= columnWidth;
  const cells = [inColumns && styles.columns, isWide && styles.beside];

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {inColumns && (
        <View aria-hidden style={styles.heading}>
          <View style={cells}>
            {MEASURES.map((measure) => (
              <Muted key={measure} variant="labelMedium" style={styles.cell}>
                {t(`finance.${measure}`)}
              </Muted>
            ))}
          </View>
        </View>
      )}
      {allRows.map(({ key, name, totals, onPress }, index) => {
        const spoken = MEASURES.map((it) => `${t(`finance.${it}`)} ${format.amount(totals[it])}`);
        return (
          <View key={key}>
            {(inColumns || index > 0) && <Divider />}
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
                    <View key={measure} style={inColumns ? styles.cell : styles.pair}>
                      {!inColumns && <Muted>{t(`finance.${measure}`)}</Muted>}
                      <Text variant="bodyMedium" style={styles.amount}>
                        {format.amount(totals[measure])}
                      </Text>
                    </View>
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
  columns: { flexDirection: 'row' },
  line: { flexDirection: 'row' },
  name: { flex: 1 },
  beside: { width: `${100 * AMOUNTS_SHARE}%`, alignSelf: 'flex-end' },
  cell: { flex: 1, textAlign: 'right' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  amount: { marginLeft: 'auto', maxWidth: '100%', fontVariant: ['tabular-nums'] },
});

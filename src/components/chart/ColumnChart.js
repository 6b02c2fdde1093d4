/** @import { Bar } from './RowChart' */
import range from 'lodash/range.js';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Muted } from '../text/Muted';
import { pictureOnly } from '../pictureOnly';
import { space, useAppTheme } from '../theme/theme';
import { useArrowKeys } from '../keyboard/useArrowKeys';
import { BarButton } from './BarButton';
import { LazyBars } from './LazyBars';
import { HEADROOM, scaleFor, shortNumber } from './scale';

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 34;
const TICK_HEIGHT = 16;
const MIN_SLOT = 24;
const MAX_BAR_WIDTH = 36;
const NARROW_SLOT = 40;

/** @typedef {Bar & { narrowLabel?: string, footnote?: string }} Column The footnote goes under the label. */

/**
 * Upright bars beside a fixed axis. Those that do not fit scroll sideways, from the last, and each whole column is a
 * button, so an empty one can be opened too.
 * @param {{ bars: Column[], label: string, testID?: string }} props
 */
export function ColumnChart({ bars, label, testID }) {
  const format = useFormat();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const arrowKeys = useArrowKeys(bars.length, bars.length - 1);
  const values = bars.map(({ value }) => value);
  const scale = scaleFor(values);
  const stepHeight = PLOT_HEIGHT / (scale.above + scale.below);
  const room = width - AXIS_WIDTH;
  const slot = Math.max(MIN_SLOT, room / bars.length);
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.62);
  const plot = { left: (slot - barWidth) / 2, width: slot * bars.length - (slot - barWidth) };

  return (
    <View
      role="toolbar"
      aria-label={label}
      testID={testID}
      style={styles.row}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      {range(scale.above, -scale.below - 1).map((steps, index) => (
        <View
          key={steps}
          aria-hidden
          style={[styles.tick, { top: HEADROOM + index * stepHeight - TICK_HEIGHT / 2 }]}
        >
          <Muted
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.number}
          >
            {shortNumber(steps * scale.step, format.number)}
          </Muted>
          <View
            style={[
              styles.rule,
              { backgroundColor: steps === 0 ? colors.outline : colors.outlineVariant },
            ]}
          />
        </View>
      ))}
      <ScrollView
        ref={scroller}
        horizontal
        persistentScrollbar
        style={styles.columns}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <View {...pictureOnly} style={[styles.drawing, plot]}>
          <LazyBars
            values={values}
            scale={scale}
            slot={slot}
            barWidth={barWidth}
            stepHeight={stepHeight}
          />
        </View>
        {bars.map((bar, index) => (
          <BarButton
            key={bar.key}
            bar={bar}
            style={[styles.column, { width: slot }]}
            {...arrowKeys(index)}
          >
            <Muted variant="bodySmall" numberOfLines={1} style={styles.label}>
              {slot < NARROW_SLOT ? (bar.narrowLabel ?? bar.label) : bar.label}
            </Muted>
            {bar.footnote ? (
              <Muted variant="labelMedium" maxFontSizeMultiplier={1} style={styles.footnote}>
                {bar.footnote}
              </Muted>
            ) : null}
          </BarButton>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: space.md, marginBottom: space.sm, marginRight: space.xs },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TICK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  number: { width: AXIS_WIDTH, paddingRight: 2, textAlign: 'right' },
  rule: { flex: 1, height: 1 },
  columns: { marginLeft: AXIS_WIDTH },
  drawing: {
    position: 'absolute',
    height: HEADROOM + PLOT_HEIGHT + 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: { paddingTop: HEADROOM + PLOT_HEIGHT + space.sm, paddingBottom: space.xs },
  label: { textAlign: 'center', paddingHorizontal: 2 },
  footnote: { textAlign: 'center', fontSize: 10, letterSpacing: 0 },
});

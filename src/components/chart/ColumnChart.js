import range from 'lodash/range.js';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Muted } from '../Muted';
import { space, useAppTheme } from '../theme/theme';
import { LazyBars } from './LazyBars';
import { scaleFor, shortNumber } from './scale';

const PLOT_HEIGHT = 168;
/** The library draws its top rule this far down. */
const HEADROOM = 10;
const AXIS_WIDTH = 40;
const NARROW_SLOT = 40;

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {number} value
 * @property {string} label
 * @property {string} [narrowLabel] For when the columns are packed tight.
 * @property {string} [footnote] Under the label; it may be wider than the column.
 * @property {string} description What a screen reader says.
 * @property {() => unknown} onPress
 */

/**
 * Bars beside a fixed axis. Those that do not fit scroll sideways, and each whole column is a
 * button, so an empty one can be opened too.
 * @param {{ columns: Column[], minSlot: number, testID?: string }} props
 */
export function ColumnChart({ columns, minSlot, testID }) {
  const format = useFormat();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const values = columns.map(({ value }) => value);
  const scale = scaleFor(values);
  const stepHeight = PLOT_HEIGHT / (scale.above + scale.below);
  const room = width - AXIS_WIDTH;
  const scrolls = minSlot * columns.length > room;
  // Half a column at the edge shows that there is more.
  const slot = scrolls
    ? Math.max(minSlot, room / (Math.max(1, Math.floor(room / minSlot - 0.5)) + 0.5))
    : room / columns.length;

  return (
    <View
      testID={testID}
      style={styles.row}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
    >
      <View aria-hidden style={styles.axis}>
        {range(scale.above, -scale.below - 1).map((steps, index) => (
          <Muted
            key={steps}
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.tick, { top: HEADROOM + index * stepHeight - 8 }]}
          >
            {shortNumber(steps * scale.step, format.number)}
          </Muted>
        ))}
      </View>
      <ScrollView horizontal scrollEnabled={scrolls} persistentScrollbar>
        <View aria-hidden style={[styles.drawing, { width: slot * columns.length }]}>
          <LazyBars values={values} scale={scale} slot={slot} stepHeight={stepHeight} />
        </View>
        {columns.map(({ key, label, narrowLabel = label, footnote, description, onPress }) => (
          <Pressable
            key={key}
            role="button"
            aria-label={description}
            onPress={() => onPress()}
            style={({ pressed }) => [
              styles.column,
              { width: slot },
              pressed && { backgroundColor: colors.secondaryContainer, opacity: 0.6 },
            ]}
          >
            <Muted variant="bodySmall" numberOfLines={3} style={styles.label}>
              {slot < NARROW_SLOT ? narrowLabel : label}
            </Muted>
            {footnote ? (
              <Muted variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.footnote}>
                {footnote}
              </Muted>
            ) : null}
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  axis: { width: AXIS_WIDTH },
  tick: { position: 'absolute', right: 6 },
  drawing: {
    position: 'absolute',
    height: HEADROOM + PLOT_HEIGHT + 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: { paddingTop: HEADROOM + PLOT_HEIGHT + space.sm, paddingBottom: space.xs },
  label: { textAlign: 'center', paddingHorizontal: 2 },
  footnote: { textAlign: 'center', marginHorizontal: -space.sm },
});

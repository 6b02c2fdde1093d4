import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { pictureOnly } from '../pictureOnly';
import { space, useAppTheme } from '../theme/theme';
import { useArrowKeys } from '../keyboard/useArrowKeys';
import { BarButton } from './BarButton';
import { LazyBars } from './LazyBars';
import { HEADROOM, scaleFor } from './scale';

const FIRST_SHOWN = 10;
const BAR_WIDTH = 10;

/**
 * @typedef {object} Bar
 * @property {string} key
 * @property {number} value
 * @property {string} label
 * @property {string} figure The value as it is written.
 * @property {string} description What a screen reader says.
 * @property {() => unknown} onPress
 */

/**
 * Bars that lie under their names, which keeps fifty long names readable on a phone. They have no
 * axis, so a negative value gets no bar, which would read as a large one: its figure stands out instead.
 * @param {{ bars: Bar[], label: string, testID?: string }} props
 */
export function RowChart({ bars, label, testID }) {
  const t = useT();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  // The drawing spaces its bars evenly, so every row is as tall as the one with the longest name.
  const [captionHeights, setCaptionHeights] = useState(/** @type {Record<string, number>} */ ({}));
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bars : bars.slice(0, FIRST_SHOWN);
  const arrowKeys = useArrowKeys(shown.length);
  const lengths = shown.map(({ value }) => Math.max(0, value));
  const scale = scaleFor(lengths);
  const barTop =
    space.sm + Math.ceil(Math.max(...shown.map(({ key }) => captionHeights[key] ?? 0))) + space.xs;
  const slot = barTop + BAR_WIDTH + space.sm;
  const length = Math.max(0, width - 2 * space.lg);

  // The library draws upright bars. A quarter turn about the top left corner lays them down.
  const drawing = {
    top: barTop,
    left: space.lg + length + HEADROOM,
    width: slot * shown.length - barTop,
    height: length + HEADROOM,
  };

  return (
    <View
      testID={testID}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View role="toolbar" aria-label={label} aria-orientation="vertical">
        {width > 0 && (
          <View {...pictureOnly} style={[styles.drawing, drawing]}>
            <LazyBars
              values={lengths}
              scale={scale}
              slot={slot}
              barWidth={BAR_WIDTH}
              stepHeight={length / scale.above}
            />
          </View>
        )}
        {shown.map((bar, index) => (
          <BarButton
            key={bar.key}
            bar={bar}
            style={[styles.row, { height: slot }]}
            {...arrowKeys(index)}
          >
            <View
              style={styles.caption}
              onLayout={({ nativeEvent: { layout } }) =>
                setCaptionHeights((known) => ({ ...known, [bar.key]: layout.height }))
              }
            >
              <Text variant="bodyMedium" style={styles.label}>
                {bar.label}
              </Text>
              <Text
                variant="titleSmall"
                style={[styles.figure, bar.value < 0 && { color: colors.error }]}
              >
                {bar.figure}
              </Text>
            </View>
          </BarButton>
        ))}
      </View>
      {shown.length < bars.length && (
        <ActionButton
          label={t('finance.showAll', { all: bars.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: space.sm },
  drawing: {
    position: 'absolute',
    transformOrigin: 'top left',
    transform: [{ rotate: '90deg' }],
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  row: {
    justifyContent: 'flex-end',
    paddingBottom: space.xs + BAR_WIDTH + space.sm,
    paddingHorizontal: space.lg,
  },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.md },
  label: { flexGrow: 1, flexBasis: '55%' },
  figure: { marginLeft: 'auto' },
});

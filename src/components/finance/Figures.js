/** @import { ViewStyle } from 'react-native' */
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { Muted } from '../text/Muted';
import { space, useAppTheme } from '../theme/theme';

/** @typedef {{ label: string, amount: string, onPress?: () => unknown }} Figure */

/**
 * Amounts under their names, in ruled cells. A cell too narrow for its amount takes the whole line.
 * @param {{ figures: Figure[], perLine: number, large?: boolean }} props
 */
export function Figures({ figures, perLine, large }) {
  const format = useFormat();
  const { colors } = useAppTheme();
  /** @type {ViewStyle} */
  const cell = { minWidth: `${100 / perLine}%`, borderColor: colors.outlineVariant };
  const isTight = perLine === 2 && figures.some(({ amount }) => format.amount(amount).length > 11);
  const largeVariant = isTight ? 'titleLarge' : 'headlineSmall';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, amount, onPress }) => {
        const written = format.amount(amount);
        const content = (
          <View style={styles.content}>
            <Muted>{label}</Muted>
            <Text
              variant={large ? largeVariant : 'bodyLarge'}
              style={large && { color: colors.primary }}
            >
              {written}
            </Text>
          </View>
        );
        return (
          <View key={label} style={[styles.cell, cell]} testID={`figure-${label}`}>
            {onPress ? (
              <TouchableRipple role="button" aria-label={`${label}: ${written}`} onPress={onPress}>
                {content}
              </TouchableRipple>
            ) : (
              content
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Hides the outer cells' borders under the section's, which would otherwise look doubled.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1, marginBottom: -1 },
  cell: { flexGrow: 1, maxWidth: '100%', borderRightWidth: 1, borderBottomWidth: 1 },
  content: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
});

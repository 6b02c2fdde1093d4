/** @import { Tone } from '../theme/theme' */
import { StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../theme/theme';

/**
 * One line of a table's cell.
 * @param {{ children: string, tone?: Tone | 'muted', strong?: boolean, small?: boolean }} props
 */
export function CellText({ children, tone, strong, small }) {
  const { colors, tones, fonts } = useAppTheme();
  const ink = tone === 'muted' ? colors.onSurfaceVariant : tone && tones[tone].text;
  const themed = { color: ink ?? colors.onSurface, fontFamily: fonts.bodyMedium.fontFamily };
  return (
    <Text
      numberOfLines={1}
      style={[styles.text, themed, strong && styles.strong, small && styles.small]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    fontSize: 13,
    lineHeight: 16,
    fontVariant: ['tabular-nums'],
    // An Arabic name would otherwise stand at the other end of its column.
    textAlign: 'left',
  },
  strong: { fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 15 },
});

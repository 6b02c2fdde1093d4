/** @import { BareTextProps } from './bare' */
import { BareText } from './bare';
import { themedStyles } from '../theme/themedStyles';

const useStyles = themedStyles(({ colors, fonts }) => ({
  // An Arabic name would otherwise cross to the far side of its column.
  text: { color: colors.onSurface, textAlign: 'left', writingDirection: 'ltr' },
  muted: { color: colors.onSurfaceVariant },
  headlineSmall: fonts.headlineSmall,
  titleMedium: fonts.titleMedium,
  titleSmall: fonts.titleSmall,
  bodyLarge: fonts.bodyLarge,
  bodyMedium: fonts.bodyMedium,
  bodySmall: fonts.bodySmall,
  labelLarge: fonts.labelLarge,
  labelMedium: fonts.labelMedium,
}));

/**
 * Plain text in a row, at a fraction of the cost of Paper's Text.
 * @param {BareTextProps & { variant?: Exclude<keyof ReturnType<typeof useStyles>, 'text' | 'muted'>, muted?: boolean }} props
 */
export function Words({ variant = 'bodyMedium', muted, style, ...text }) {
  const styles = useStyles();
  return (
    <BareText style={[styles.text, styles[variant], muted && styles.muted, style]} {...text} />
  );
}

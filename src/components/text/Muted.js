/** @import { TextProps } from 'react-native-paper' */
import { memo } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

/**
 * Secondary text.
 * @param {TextProps<never>} props
 */
function PlainMuted({ style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />
  );
}

export const Muted = memo(PlainMuted);

/** @import { TextProps } from 'react-native-paper' */
import { Text } from 'react-native-paper';
import { useAppTheme } from '../theme/theme';

/**
 * Secondary text.
 * @param {TextProps<never>} props
 */
export function Muted({ style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />
  );
}

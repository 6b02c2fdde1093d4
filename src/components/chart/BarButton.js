/** @import { ReactNode } from 'react' */
/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { Bar } from './RowChart' */
import { Pressable } from 'react-native';
import { useAppTheme } from '../theme/theme';

/**
 * The whole row or column of a bar, which lies over the drawing and opens the bar's lines.
 * @param {{ bar: Bar, style: StyleProp<ViewStyle>, children: ReactNode }} props And those of useArrowKeys.
 */
export function BarButton({ bar, style, children, ...keys }) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={bar.description}
      onPress={() => bar.onPress()}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: colors.secondaryContainer, opacity: 0.6 },
      ]}
      {...keys}
    >
      {children}
    </Pressable>
  );
}

/** @import { StyleProp, ViewStyle } from 'react-native' */
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

/**
 * @typedef {object} Action
 * @property {string} label
 * @property {() => unknown} onPress
 * @property {string} [icon] A path from '@mdi/js'.
 * @property {boolean} [loading] Also ignores taps, so that nothing is sent twice.
 * @property {boolean} [disabled]
 * @property {boolean} [destructive]
 */

/** @typedef {'text' | 'outlined' | 'contained' | 'contained-tonal'} Mode */

/** @param {{ mode: Mode, destructive?: boolean, disabled?: boolean }} button */
function useButtonColours({ mode, destructive, disabled }) {
  const { colors } = useAppTheme();
  const accent = destructive ? colors.error : colors.primary;
  const onAccent = destructive ? colors.onError : colors.onPrimary;
  const [ink, ground = 'transparent', edge = 'transparent'] = {
    text: [accent],
    outlined: [accent, undefined, colors.outline],
    contained: [onAccent, accent],
    'contained-tonal': [colors.onSecondaryContainer, colors.secondaryContainer],
  }[mode];
  if (!disabled) return { ink, ground, edge };
  /** @param {string} colour */
  const faded = (colour) => (colour === 'transparent' ? colour : colors.surfaceDisabled);
  return { ink: colors.onSurfaceDisabled, ground: faded(ground), edge: faded(edge) };
}

/**
 * A Material button at a thumb's size. Paper's own cuts its label to one line, which loses French
 * and large text.
 * @param {Action & { mode?: Mode, compact?: boolean, style?: StyleProp<ViewStyle>, accessibilityLabel?: string }} props
 */
export function ActionButton({ label, onPress, icon, loading, mode = 'text', ...props }) {
  const { ink, ground, edge } = useButtonColours({ mode, ...props });
  const paddingHorizontal = props.compact || mode === 'text' ? space.md : space.lg;
  return (
    <TouchableRipple
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-disabled={props.disabled}
      aria-busy={loading}
      disabled={props.disabled}
      borderless
      onPress={() => loading || onPress()}
      style={[styles.button, { backgroundColor: ground, borderColor: edge }, props.style]}
    >
      <View style={[styles.content, { paddingHorizontal }]}>
        {loading ? (
          <ActivityIndicator aria-hidden size={18} color={ink} />
        ) : (
          icon && <Icon source={icon} size={18} color={ink} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/**
 * A button that shows only its icon; the label is for screen readers.
 * @param {Omit<Action, 'destructive'> & { icon: string }} props
 */
export function IconAction({ label, onPress, icon, loading, disabled }) {
  const { colors } = useAppTheme();
  const ink = disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={disabled}
      borderless
      centered
      onPress={() => onPress()}
      style={styles.icon}
    >
      {loading ? (
        <ActivityIndicator size={24} color={ink} />
      ) : (
        <Icon source={icon} size={24} color={ink} />
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    maxWidth: '100%',
    minHeight: touchTarget,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

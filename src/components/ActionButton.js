/** @import { ButtonProps } from 'react-native-paper' */
import { StyleSheet } from 'react-native';
import { Button, IconButton } from 'react-native-paper';
import { touchTarget, useAppTheme } from './theme/theme';

/**
 * @typedef {object} Action
 * @property {string} label
 * @property {() => unknown} onPress
 * @property {string} [icon] A path from '@mdi/js'.
 * @property {boolean} [loading] Also ignores taps, so that nothing is sent twice.
 * @property {boolean} [disabled]
 * @property {boolean} [destructive]
 */

/**
 * Paper's button at a thumb's size.
 * @param {Action & Pick<ButtonProps, 'mode' | 'style' | 'compact' | 'accessibilityLabel' | 'testID'>} props
 */
export function ActionButton({ label, onPress, loading, destructive, mode = 'text', ...rest }) {
  const { colors } = useAppTheme();
  const danger =
    mode === 'contained'
      ? { buttonColor: colors.error, textColor: colors.onError }
      : { textColor: colors.error };
  return (
    <Button
      mode={mode}
      loading={loading}
      onPress={() => loading || onPress()}
      contentStyle={styles.content}
      accessibilityLabel={label}
      {...(destructive && danger)}
      {...rest}
    >
      {label}
    </Button>
  );
}

/**
 * A button that shows only its icon; the label is for screen readers.
 * @param {Omit<Action, 'destructive'> & { icon: string }} props
 */
export function IconAction({ label, onPress, ...rest }) {
  return (
    <IconButton
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={styles.icon}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { minHeight: touchTarget },
  icon: { width: touchTarget, height: touchTarget, borderRadius: touchTarget / 2, margin: 0 },
});

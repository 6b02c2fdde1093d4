import { mdiChevronDown } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useT } from '../../i18n/translate';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

/**
 * Looks like a text box and opens a picker. Put it in a FieldFrame.
 * @param {object} props
 * @param {string} props.label Read out before the value.
 * @param {string | null | undefined} props.value
 * @param {() => void} props.onPress
 * @param {string} [props.placeholder]
 * @param {string} [props.icon]
 * @param {boolean} [props.invalid]
 * @param {boolean} [props.disabled]
 */
export function PickerButton({ label, value, placeholder, icon, invalid, ...touchable }) {
  const t = useT();
  const { colors } = useAppTheme();
  const shown = value || placeholder || t('common.choose');
  const box = {
    backgroundColor: touchable.disabled ? colors.surfaceVariant : colors.surface,
    borderColor: invalid ? colors.error : colors.outline,
  };
  return (
    <TouchableRipple
      role="button"
      aria-label={`${label}, ${shown}`}
      borderless
      style={[styles.box, box]}
      {...touchable}
    >
      <View style={styles.row}>
        <Text
          variant="bodyLarge"
          style={[styles.value, !value && { color: colors.onSurfaceVariant }]}
        >
          {shown}
        </Text>
        <Icon source={icon ?? mdiChevronDown} size={22} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget - 2,
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  value: { flex: 1, paddingVertical: space.sm },
});

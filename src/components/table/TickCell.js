/** @import { GestureResponderEvent } from 'react-native' */
import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiMinusBox } from '@mdi/js';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { pressOnSpace } from '../keyboard/pressOnSpace';
import { space, useAppTheme } from '../theme/theme';
import { ROW_HEIGHT } from './columns';

/** @param {{ nativeEvent?: object }} event A click or a key. */
export const hasShift = ({ nativeEvent = {} }) =>
  'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;

/**
 * The check box at the start of a table's row.
 * @param {object} props
 * @param {'cell' | 'columnheader'} props.role
 * @param {string} props.label
 * @param {boolean | 'mixed'} props.checked
 * @param {(withShift: boolean) => unknown} props.onPress
 */
export function TickCell({ role, label, checked, onPress }) {
  const { colors } = useAppTheme();
  const marked = checked === 'mixed' ? mdiMinusBox : mdiCheckboxMarked;
  /** @param {Partial<GestureResponderEvent>} event */
  const press = (event) => onPress(hasShift(event));
  return (
    <View role={role} style={styles.cell}>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={press}
        style={styles.box}
        {...pressOnSpace(press)}
      >
        <Icon
          source={checked ? marked : mdiCheckboxBlankOutline}
          size={18}
          color={checked ? colors.primary : colors.outline}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: ROW_HEIGHT, marginRight: -space.xs },
  box: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

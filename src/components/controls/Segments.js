/** @import { Option } from '../dialogs/ChoiceDialog' */
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { pressOnSpace } from '../keyboard/pressOnSpace';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';
import { useArrowKeys } from '../keyboard/useArrowKeys';

const MOST_IN_A_LINE = 4;

/**
 * Choices side by side or, when there are many short ones, in a grid. Unlike Paper's, they are read
 * out as radio buttons and wrap.
 * @template {string} Value
 * @param {{ label: string, options: Option<Value>[], value: Value | undefined, onChange: (value: Value) => unknown }} props
 */
export function Segments({ label, options, value, onChange }) {
  const { colors } = useAppTheme();
  const chosen = { backgroundColor: colors.secondaryContainer, borderColor: colors.primary };
  const isGrid = options.length > MOST_IN_A_LINE;
  const size = isGrid ? styles.cell : options.length === 2 && styles.half;
  const arrowKeys = useArrowKeys(
    options.length,
    options.findIndex((option) => option.value === value),
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option, index) => {
        const checked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={checked}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.segment, size, checked && chosen]}
            {...(isGrid && arrowKeys(index))}
            {...pressOnSpace(() => onChange(option.value))}
          >
            <Text
              variant="labelLarge"
              style={[
                styles.label,
                { color: checked ? colors.onSurface : colors.onSurfaceVariant },
              ]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.control },
  segment: {
    // A long word takes the room that it needs instead of breaking.
    flexGrow: 1,
    maxWidth: '100%',
    margin: -1,
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  half: { flexBasis: 0 },
  // Six to a line, or as many as keep a thumb's size.
  cell: { flexGrow: 0, flexBasis: '17%', minWidth: touchTarget },
  label: { textAlign: 'center' },
});

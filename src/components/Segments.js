/** @import { Option } from './ChoiceDialog' */
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { pressOnSpace } from './pressOnSpace';
import { radius, space, touchTarget, useAppTheme } from './theme/theme';

/**
 * Two to four choices side by side. Unlike Paper's, they are read out as radio buttons and wrap.
 * @template {string} Value
 * @param {{ label: string, options: Option<Value>[], value: Value | undefined, onChange: (value: Value) => unknown }} props
 */
export function Segments({ label, options, value, onChange }) {
  const { colors } = useAppTheme();
  const chosen = { backgroundColor: colors.secondaryContainer, borderColor: colors.primary };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={checked}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.half, checked && chosen]}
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
  label: { textAlign: 'center' },
});

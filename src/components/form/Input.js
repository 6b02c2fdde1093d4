/** @import { Ref } from 'react' */
/** @import { TextInput as NativeInput } from 'react-native' */
/** @import { TextInputProps } from 'react-native-paper' */
import { StyleSheet, View } from 'react-native';
import { Icon, TextInput } from 'react-native-paper';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

/** @typedef {Omit<TextInputProps, 'label' | 'ref'> & { leadingIcon?: string, ref?: Ref<NativeInput> }} InputProps */

/**
 * The bare text box. Forms use TextField, which adds the label and the error.
 * @param {InputProps} props
 */
export function Input({ leadingIcon, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <View>
      <TextInput
        mode="outlined"
        outlineStyle={styles.outline}
        style={[
          { backgroundColor: colors.surface },
          props.multiline ? styles.lines : styles.line,
          style,
        ]}
        contentStyle={[leadingIcon && styles.afterIcon, props.multiline && styles.linesContent]}
        {...props}
      />
      {leadingIcon && (
        <View style={styles.icon}>
          <Icon source={leadingIcon} size={22} color={colors.onSurfaceVariant} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  line: { height: touchTarget },
  lines: { minHeight: 2 * touchTarget },
  linesContent: { paddingTop: space.md, paddingBottom: space.md },
  afterIcon: { marginLeft: 28 },
  icon: {
    position: 'absolute',
    left: space.md,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

/** @import { Ref } from 'react' */
/** @import { TextInput as NativeInput } from 'react-native' */
/** @import { TextInputProps } from 'react-native-paper' */
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, space, touchTarget, useAppTheme } from '../theme/theme';

/** @typedef {Omit<TextInputProps, 'label' | 'ref'> & { ref?: Ref<NativeInput> }} InputProps */

/**
 * The bare text box. Forms use TextField, which adds the label and the error.
 * @param {InputProps} props
 */
export function Input({ style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <TextInput
      mode="outlined"
      outlineStyle={styles.outline}
      style={[
        { backgroundColor: colors.surface },
        props.multiline ? styles.lines : styles.line,
        style,
      ]}
      contentStyle={props.multiline && styles.linesContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  line: { height: touchTarget },
  lines: { minHeight: 2 * touchTarget },
  linesContent: { paddingTop: space.md, paddingBottom: space.md },
});

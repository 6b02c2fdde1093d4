/** @import { FieldValues } from 'react-hook-form' */
/** @import { FieldProps } from './FieldFrame' */
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../controls/SwitchRow';
import { space } from '../theme/theme';

/**
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output>} props
 */
export function SwitchField({ control, name, label, hint, disabled }) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.toEdges}>
      <SwitchRow
        title={label}
        description={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </View>
  );
}

// The row's own padding would push its label out of line with the other fields.
const styles = StyleSheet.create({ toEdges: { marginHorizontal: -space.lg } });

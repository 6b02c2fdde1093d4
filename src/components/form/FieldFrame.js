/** @import { ReactNode } from 'react' */
/** @import { Control, FieldPath, FieldValues } from 'react-hook-form' */
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useErrorText } from '../../i18n/translate';
import { Muted } from '../text/Muted';
import { space, useAppTheme } from '../theme/theme';

/**
 * What every react-hook-form field takes.
 * @template {FieldValues} Values
 * @template Output
 * @typedef {object} FieldProps
 * @property {Control<Values, unknown, Output>} control
 * @property {FieldPath<Values>} name
 * @property {string} label
 * @property {string} [hint]
 * @property {boolean} [disabled]
 */

/**
 * A label above a control, and its error or hint below.
 * @param {{ label: string, hint?: string, error?: unknown, children: ReactNode }} props
 */
export function FieldFrame({ label, hint, error, children }) {
  const { colors } = useAppTheme();
  const errorText = useErrorText();
  return (
    <View style={styles.frame}>
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error ? (
        <Text variant="bodyMedium" role="alert" style={{ color: colors.error }}>
          {errorText(error)}
        </Text>
      ) : null}
      {hint && !error ? <Muted variant="bodySmall">{hint}</Muted> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });

/** @import { FieldValues } from 'react-hook-form' */
/** @import { FieldProps } from './FieldFrame' */
/** @import { InputProps } from './Input' */
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { useFormat } from '../../i18n/format';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useSubmitOnEnter } from './SubmitOnEnter';

/**
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & InputProps} props
 */
export function TextField({ control, name, label, hint, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const onKeyPress = useSubmitOnEnter(input.multiline);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        onKeyPress={onKeyPress}
        {...input}
      />
    </FieldFrame>
  );
}

/**
 * Holds the amount as it was typed; the form's schema reads it.
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & InputProps} props
 */
export function AmountField(props) {
  const { currency } = useFormat();
  return <TextField inputMode="decimal" right={<TextInput.Affix text={currency} />} {...props} />;
}

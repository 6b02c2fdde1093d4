/** @import { FieldValues } from 'react-hook-form' */
/** @import { Option } from '../dialogs/ChoiceDialog' */
/** @import { FieldProps } from './FieldFrame' */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceDialog } from '../dialogs/ChoiceDialog';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/**
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & { options: Option<string | null>[], placeholder?: string }} props
 */
export function SelectField({ control, name, label, hint, options, ...button }) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === field.value)?.label}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        {...button}
      />
      <ChoiceDialog
        visible={open}
        title={label}
        options={options}
        value={field.value}
        onChoose={field.onChange}
        onDismiss={() => setOpen(false)}
      />
    </FieldFrame>
  );
}

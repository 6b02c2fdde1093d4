/** @import { FieldValues } from 'react-hook-form' */
/** @import { Option } from '../dialogs/ChoiceDialog' */
/** @import { FieldProps } from './FieldFrame' */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SearchChoiceDialog } from '../dialogs/SearchChoiceDialog';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/**
 * A SelectField for a long list. A value that is not on offer is shown as it is.
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & { options: Option<string>[] }} props
 */
export function SearchSelectField({ control, name, label, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = options.find(({ value }) => value === field.value)?.label ?? field.value;
  const choice = { title: label, options, value: field.value, onChoose: field.onChange };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <PickerButton label={label} value={shown} onPress={() => setOpen(true)} />
      {open && <SearchChoiceDialog {...choice} onDismiss={() => setOpen(false)} />}
    </FieldFrame>
  );
}

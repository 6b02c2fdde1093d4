/** @import { Colleague } from '../../../domain/accounts/account-schemas.js' */
import { useState } from 'react';
import { AppDialog } from '../dialogs/AppDialog';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';
import { QueryState } from '../layout/States';
import { PersonChoices } from './PersonChoices';

/**
 * A field that holds one colleague, or nobody.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.nobodyLabel
 * @param {{ data: Colleague[] | undefined, error: Error | null, refetch: () => unknown }} props.people
 * @param {string | null} [props.value]
 * @param {(id: string | null) => void} props.onChange
 * @param {unknown} [props.error]
 */
export function PersonPicker({ label, nobodyLabel, people, value, onChange, error }) {
  const [open, setOpen] = useState(false);

  /** @param {string | null} id */
  function choose(id) {
    onChange(id);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <PickerButton
        label={label}
        value={people.data?.find(({ id }) => id === value)?.fullName}
        placeholder={nobodyLabel}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <AppDialog
        rows
        visible={open}
        title={label}
        action={Boolean(value) && { label: nobodyLabel, onPress: () => choose(null) }}
        onDismiss={() => setOpen(false)}
      >
        <QueryState query={people}>
          {(all) => (
            <PersonChoices
              label={label}
              people={all}
              chosenIds={value ? [value] : []}
              onChoose={choose}
            />
          )}
        </QueryState>
      </AppDialog>
    </FieldFrame>
  );
}

import { useState } from 'react';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { PersonChoices } from '../../components/people/PersonChoices';
import { QueryState } from '../../components/layout/States';
import { usePeople } from '../../data/queries/people';
import { useT } from '../../i18n/translate';

/** @param {{ value?: string | null, onChange: (agentId: string | null) => void, error: unknown }} props */
export function AgentField({ value, onChange, error }) {
  const t = useT();
  const people = usePeople({ includeLeft: true });
  const [open, setOpen] = useState(false);
  const label = t('finance.line.agent');

  /** @param {string | null} agentId */
  function choose(agentId) {
    onChange(agentId);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <PickerButton
        label={label}
        value={people.data?.find(({ id }) => id === value)?.fullName}
        placeholder={t('finance.noAgent')}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <AppDialog
        rows
        visible={open}
        title={label}
        action={Boolean(value) && { label: t('finance.noAgent'), onPress: () => choose(null) }}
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

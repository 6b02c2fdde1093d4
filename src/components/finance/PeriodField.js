/** @import { Period, PeriodPreset } from '../../../domain/finance/periods.js' */
import { mdiCalendarBlankOutline } from '@mdi/js';
import { useState } from 'react';
import { PERIOD_PRESETS } from '../../../domain/finance/periods.js';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { ChoiceDialog } from '../dialogs/ChoiceDialog';
import { DateRangePicker } from '../dialogs/DatePickers';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';

const presets = /** @type {PeriodPreset[]} */ (Object.keys(PERIOD_PRESETS));

/**
 * A usual period in two taps, or any other from the calendar.
 * @param {{ value: Period, onChange: (period: Period) => void, error?: unknown, hint?: string }} props
 */
export function PeriodField({ value, onChange, error, hint }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(/** @type {'presets' | 'calendar' | null} */ (null));
  const close = () => setOpen(null);
  const label = t('finance.period.label');
  const choices = presets.map((preset) => {
    const period = PERIOD_PRESETS[preset](today);
    const description = format.range(period);
    return { value: preset, label: t(`finance.period.${preset}`), description, period };
  });
  const chosen = choices.find(({ period }) => period.from === value.from && period.to === value.to);

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        value={format.range(value)}
        icon={mdiCalendarBlankOutline}
        invalid={Boolean(error)}
        onPress={() => setOpen('presets')}
      />
      <ChoiceDialog
        visible={open === 'presets'}
        title={label}
        options={[...choices, { value: null, label: t('finance.period.custom') }]}
        value={chosen?.value ?? null}
        onChoose={(preset) =>
          preset ? onChange(PERIOD_PRESETS[preset](today)) : setOpen('calendar')
        }
        onDismiss={close}
      />
      {open === 'calendar' && (
        <DateRangePicker
          title={label}
          range={chosen ? undefined : value}
          onPick={onChange}
          onDismiss={close}
        />
      )}
    </FieldFrame>
  );
}

/** @import { FieldValues } from 'react-hook-form' */
/** @import { DayLimits } from '../dialogs/DatePickers' */
/** @import { FieldProps } from './FieldFrame' */
import { mdiCalendarBlankOutline, mdiClockOutline } from '@mdi/js';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { dateAt, dueTime } from '../../../domain/time.js';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { DatePicker } from '../dialogs/DatePickers';
import { space } from '../theme/theme';
import { TimePicker } from '../dialogs/TimePicker';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** @param {{ label: string, day?: string, onPick: (day: string) => void, invalid: boolean, disabled?: boolean } & DayLimits} props */
function DayButton({ label, day, onPick, min, max, ...button }) {
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <PickerButton
        label={label}
        value={day && format.date(day)}
        icon={mdiCalendarBlankOutline}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <DatePicker title={label} day={day} min={min} max={max} onPick={onPick} onDismiss={close} />
      )}
    </>
  );
}

/**
 * Holds a day as `YYYY-MM-DD`.
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & DayLimits} props
 */
export function DateField({ control, name, label, hint, ...button }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <DayButton
        label={label}
        day={field.value}
        onPick={field.onChange}
        invalid={fieldState.invalid}
        {...button}
      />
    </FieldFrame>
  );
}

/**
 * Holds a day (`YYYY-MM-DD`) until a time is picked too, then an ISO instant. Both are read in the
 * council's zone.
 * @template {FieldValues} Values
 * @template Output
 * @param {FieldProps<Values, Output> & DayLimits} props
 */
export function DateTimeField({ control, name, label, hint, ...button }) {
  const t = useT();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [pickingTime, setPickingTime] = useState(false);
  /** @type {string} */
  const value = field.value ?? '';
  const day = value && dateAt(dueTime(value, format.timeZone), format.timeZone);
  const time = value.includes('T') ? format.time(value) : undefined;

  /** @type {(day: string, time?: string) => void} */
  const set = (newDay, newTime) =>
    field.onChange(
      newTime ? moment.tz(`${newDay}T${newTime}`, format.timeZone).toISOString() : newDay,
    );

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View style={styles.row}>
        <View style={styles.half}>
          <DayButton
            label={label}
            day={day}
            onPick={(picked) => set(picked, time)}
            invalid={fieldState.invalid}
            {...button}
          />
        </View>
        <View style={styles.half}>
          <PickerButton
            label={t('common.time')}
            value={time}
            placeholder={t('common.endOfDay')}
            icon={mdiClockOutline}
            disabled={!day || button.disabled}
            onPress={() => setPickingTime(true)}
          />
          {pickingTime && (
            <TimePicker
              time={time}
              onPick={(picked) => set(day, picked)}
              onDismiss={() => setPickingTime(false)}
            />
          )}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 164 },
});

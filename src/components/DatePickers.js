import { useIsFocused } from '@react-navigation/native';
import moment from 'moment-timezone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, fr, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { useFormat } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useT } from '../i18n/translate';
import { AppDialog } from './AppDialog';
import { Muted } from './Muted';

registerTranslation('en', en);
registerTranslation('fr', fr);

/** @typedef {{ min?: string, max?: string }} DayLimits */
/** @typedef {{ from: string, to: string }} DayRange */

// The calendar counts in the device's own midnights. Only the day that they stand for leaves here.
/** @param {string | undefined} day */
const toDate = (day) => (day ? moment(day).toDate() : undefined);
/** @param {Date} date */
const toDay = (date) => moment(date).format('YYYY-MM-DD');

/** @param {DayLimits} limits */
function useMonthView({ min, max }) {
  return /** @type {const} */ ({
    locale: useLanguage(),
    startWeekOnMonday: true,
    validRange: { startDate: toDate(min), endDate: toDate(max) },
  });
}

/**
 * Open while it is mounted, like the two pickers below. One tap picks the day.
 * @param {{ title: string, day?: string, onPick: (day: string) => void, onDismiss: () => void } & DayLimits} props
 */
export function DatePicker({ title, day, onPick, onDismiss, ...limits }) {
  const monthView = useMonthView(limits);
  return (
    <AppDialog rows title={title} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          date={toDate(day)}
          onChange={({ date }) => {
            if (date) onPick(toDay(date));
            onDismiss();
          }}
          {...monthView}
        />
      </View>
    </AppDialog>
  );
}

/** @param {{ title: string, range?: Partial<DayRange> | null, onPick: (range: DayRange) => void, onDismiss: () => void } & DayLimits} props */
export function DateRangePicker({ title, range, onPick, onDismiss, ...limits }) {
  const t = useT();
  const format = useFormat();
  const monthView = useMonthView(limits);
  const [dates, setDates] = useState({
    startDate: toDate(range?.from),
    endDate: toDate(range?.to),
  });
  const { startDate, endDate } = dates;
  const picked = startDate && { from: toDay(startDate), to: toDay(endDate ?? startDate) };

  function apply() {
    if (picked) onPick(picked);
    onDismiss();
  }

  return (
    <AppDialog
      rows
      scroll={false}
      title={title}
      header={
        <Muted aria-live="polite">{picked ? format.range(picked) : t('common.pickRange')}</Muted>
      }
      action={{ label: t('common.apply'), onPress: apply, disabled: !picked }}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
        <Calendar mode="range" onChange={setDates} {...dates} {...monthView} />
      </View>
    </AppDialog>
  );
}

/** @param {{ time?: string, onPick: (time: string) => void, onDismiss: () => void }} props Times are `HH:mm`. */
export function TimePicker({ time = '09:00', onPick, onDismiss }) {
  const t = useT();
  const [hours, minutes] = time.split(':').map(Number);
  return (
    <TimePickerModal
      visible={useIsFocused()}
      use24HourClock
      locale={useLanguage()}
      label={t('common.time')}
      confirmLabel={t('common.apply')}
      cancelLabel={t('common.cancel')}
      hours={hours}
      minutes={minutes}
      onConfirm={(picked) => {
        onPick(moment.utc(picked).format('HH:mm'));
        onDismiss();
      }}
      onDismiss={onDismiss}
    />
  );
}

// The calendar fills its parent: this is room for a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 410, flexShrink: 1 } });

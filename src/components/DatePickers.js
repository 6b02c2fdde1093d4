import moment from 'moment-timezone';
import {
  DatePickerModal,
  en,
  fr,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { useLanguage } from '../i18n/language';
import { useT } from '../i18n/translate';

registerTranslation('en', en);
registerTranslation('fr', fr);

/** @typedef {{ min?: string, max?: string }} DayLimits */
/** @typedef {{ from: string, to: string }} DayRange */

// The calendar counts in the device's own midnights. Only the day that they stand for leaves here.
/** @param {string | undefined} day */
const toDate = (day) => (day ? moment(day).toDate() : undefined);
/** @param {Date} date */
const toDay = (date) => moment(date).format('YYYY-MM-DD');

/** @param {{ title: string, onDismiss: () => void } & DayLimits} props */
function useCalendar({ title, min, max, onDismiss }) {
  const t = useT();
  return {
    visible: true,
    locale: useLanguage(),
    label: title,
    saveLabel: t('common.apply'),
    startWeekOnMonday: true,
    inputEnabled: false,
    validRange: { startDate: toDate(min), endDate: toDate(max) },
    onDismiss,
  };
}

/**
 * Open while it is mounted, like the two pickers below. One tap picks the day.
 * @param {{ title: string, day?: string, onPick: (day: string) => void, onDismiss: () => void } & DayLimits} props
 */
export function DatePicker({ day, onPick, ...props }) {
  /** @param {{ date: Date | undefined }} picked */
  function finish({ date }) {
    if (date) onPick(toDay(date));
    props.onDismiss();
  }
  const calendar = useCalendar(props);
  return (
    <DatePickerModal
      mode="single"
      date={toDate(day)}
      onChange={finish}
      onConfirm={finish}
      {...calendar}
    />
  );
}

/** @param {{ title: string, range?: Partial<DayRange> | null, onPick: (range: DayRange) => void, onDismiss: () => void } & DayLimits} props */
export function DateRangePicker({ range, onPick, ...props }) {
  const t = useT();
  const calendar = useCalendar(props);
  return (
    <DatePickerModal
      mode="range"
      startDate={toDate(range?.from)}
      endDate={toDate(range?.to)}
      startLabel={t('common.from')}
      endLabel={t('common.to')}
      onConfirm={({ startDate, endDate }) => {
        if (startDate) onPick({ from: toDay(startDate), to: toDay(endDate ?? startDate) });
        props.onDismiss();
      }}
      {...calendar}
    />
  );
}

/** @param {{ time?: string, onPick: (time: string) => void, onDismiss: () => void }} props Times are `HH:mm`. */
export function TimePicker({ time = '09:00', onPick, onDismiss }) {
  const t = useT();
  const [hours, minutes] = time.split(':').map(Number);
  return (
    <TimePickerModal
      visible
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

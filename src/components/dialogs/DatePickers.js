/** @import { ComponentProps } from 'react' */
import moment from 'moment-timezone';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, fr, registerTranslation } from 'react-native-paper-dates';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useT } from '../../i18n/translate';
import { AppDialog } from './AppDialog';
import { Muted } from '../text/Muted';
import { space, useAppTheme } from '../theme/theme';
import { useIsZoomed } from '../theme/useIsZoomed';

registerTranslation('en', en);
registerTranslation('fr', fr);

// The library draws only its first 30 years at once, and cannot open its list on a later one.
const YEARS_BEFORE = 20;
const YEARS_AFTER = 9;

/** @typedef {{ min?: string, max?: string }} DayLimits */
/** @typedef {{ from: string, to: string }} DayRange */

// The library works with Dates at the device's midnight. Callers give and get only `YYYY-MM-DD`.
/** @param {string | undefined} day */
const toDate = (day) => (day ? moment(day).toDate() : undefined);
/** @param {Date} date */
const toDay = (date) => moment(date).format('YYYY-MM-DD');

/** @param {{ day?: string, onPick: (day: string) => void, marks?: ComponentProps<typeof Calendar>['dayContent'] } & DayLimits} props */
function MonthView({ day, onPick, marks, min, max }) {
  const theme = useAppTheme();
  const isZoomed = useIsZoomed();
  const now = useNow();
  const [year] = useState(() => moment(day || now).year());
  // The library fades the month's name, which in the muted colour would lack contrast.
  const colors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };
  return (
    <ThemeProvider theme={{ ...theme, colors }}>
      <View style={[styles.calendar, !isZoomed && styles.edgeToEdge]}>
        <Calendar
          mode="single"
          locale={useLanguage()}
          startWeekOnMonday
          startYear={year - YEARS_BEFORE}
          endYear={year + YEARS_AFTER}
          validRange={{ startDate: toDate(min), endDate: toDate(max) }}
          date={toDate(day)}
          onChange={({ date }) => date && onPick(toDay(date))}
          dayContent={marks}
          dayContentPosition="center"
        />
      </View>
    </ThemeProvider>
  );
}

/**
 * Open while it is mounted, like the picker below. One tap picks the day.
 * @param {{ title: string, day?: string, onPick: (day: string) => void, onDismiss: () => void } & DayLimits} props
 */
export function DatePicker({ title, day, onPick, onDismiss, ...limits }) {
  /** @param {string} picked */
  function pick(picked) {
    onPick(picked);
    onDismiss();
  }

  return (
    <AppDialog rows title={title} onDismiss={onDismiss}>
      <MonthView day={day} onPick={pick} {...limits} />
    </AppDialog>
  );
}

/**
 * One month at a time, like DatePicker. The library's own range mode is an endless scroll, in which
 * the Tab key drifts years away.
 * @param {{ title: string, range?: Partial<DayRange> | null, onPick: (range: DayRange) => void, onDismiss: () => void } & DayLimits} props
 */
export function DateRangePicker({ title, range, onPick, onDismiss, ...limits }) {
  const t = useT();
  const format = useFormat();
  const { colors } = useAppTheme();
  const [{ from, to }, setEnds] = useState(range ?? {});
  const picked = from ? { from, to: to ?? from } : null;

  /** @param {string} day */
  const pick = (day) => setEnds(from && !to && day >= from ? { from, to: day } : { from: day });

  /** @param {{ date: Date }} day */
  function shade({ date }) {
    const isWithin = picked && picked.from < toDay(date) && toDay(date) <= picked.to;
    return isWithin && <View style={[styles.shade, { backgroundColor: colors.primary }]} />;
  }

  function apply() {
    if (picked) onPick(picked);
    onDismiss();
  }

  return (
    <AppDialog
      rows
      title={title}
      header={
        <Muted aria-live="polite">{picked ? format.range(picked) : t('common.pickRange')}</Muted>
      }
      action={{ label: t('common.apply'), onPress: apply, disabled: !picked }}
      onDismiss={onDismiss}
    >
      <MonthView day={from} onPick={pick} marks={shade} {...limits} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // The calendar fills its parent: this is room for a month of six weeks.
  calendar: { height: 440 },
  // Seven days need the whole width of a dialog on a small phone.
  edgeToEdge: { marginHorizontal: -space.sm },
  shade: { height: '100%', aspectRatio: 1, borderRadius: '50%', opacity: 0.2 },
});

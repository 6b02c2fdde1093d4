import moment from 'moment-timezone';
import * as z from 'zod';
import { date } from '../fields.js';
import { DAY } from '../time.js';

/** @typedef {{ from: string, to: string }} Period Both days belong to it. */

/** @param {Period} period */
const daysIn = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

/** @param {number} maxDays */
export const periodInput = (maxDays) =>
  z
    .object({ from: date, to: date })
    .refine((period) => !(daysIn(period) < 1), { path: ['to'], error: 'end_before_start' })
    .refine((period) => !(daysIn(period) > maxDays), {
      path: ['to'],
      error: `period_too_long:${maxDays}`,
    });

/** @param {string} day */
export const monthOf = (day) => day.slice(0, 7);

/** @type {(month: string, count: number) => string} */
export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);
  return monthOf(new Date(Date.UTC(year, number - 1 + count)).toISOString());
}

/** @param {Period} period */
export function monthsIn({ from, to }) {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** @type {(day: string, unit: 'month' | 'quarter' | 'year', shift?: number) => Period} */
function calendarPeriod(day, unit, shift = 0) {
  const start = moment.utc(day).locale('en').startOf(unit).add(shift, unit);
  return { from: start.format('YYYY-MM-DD'), to: start.endOf(unit).format('YYYY-MM-DD') };
}

/**
 * The days of a month that fall within a period.
 * @type {(month: string, period: Period) => Period}
 */
export function monthWithin(month, period) {
  const { from, to } = calendarPeriod(`${month}-01`, 'month');
  return { from: from < period.from ? period.from : from, to: to > period.to ? period.to : to };
}

/** @satisfies {Record<string, (today: string) => Period>} */
export const PERIOD_PRESETS = {
  thisMonth: (today) => calendarPeriod(today, 'month'),
  lastMonth: (today) => calendarPeriod(today, 'month', -1),
  thisQuarter: (today) => calendarPeriod(today, 'quarter'),
  last12Months: (today) => ({
    from: calendarPeriod(today, 'month', -11).from,
    to: calendarPeriod(today, 'month').to,
  }),
  thisYear: (today) => calendarPeriod(today, 'year'),
  lastYear: (today) => calendarPeriod(today, 'year', -1),
};

/** @typedef {keyof typeof PERIOD_PRESETS} PeriodPreset */

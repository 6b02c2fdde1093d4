// Named zones come from moment-timezone on both sides: Intl's zone data varies with the device.
import moment from 'moment-timezone';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE = 'YYYY-MM-DD';

/** @param {number} time */
export const toIso = (time) => new Date(time).toISOString();

/** @param {string} name */
export const isTimeZone = (name) => moment.tz.zone(name) !== null;

/** @type {(time: number, zone: string) => string} */
export const dateAt = (time, zone) => moment.tz(time, zone).locale('en').format(DATE);

/** @type {(date: string, days: number) => string} */
export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);

/** @type {(date: string, zone: string) => number} */
export const startOfDay = (date, zone) => moment.tz(date, DATE, zone).valueOf();

/** @type {(date: string, zone: string) => number} */
export const endOfDay = (date, zone) => startOfDay(addDays(date, 1), zone) - 1;

/**
 * A week runs from Monday.
 * @type {(time: number, zone: string) => number}
 */
export const startOfWeek = (time, zone) => moment.tz(time, zone).startOf('isoWeek').valueOf();

/**
 * A bare date falls due when that day ends.
 * @type {(dateOrTime: string, zone: string) => number}
 */
export const dueTime = (dateOrTime, zone) =>
  dateOrTime.length === DATE.length ? endOfDay(dateOrTime, zone) : Date.parse(dateOrTime);

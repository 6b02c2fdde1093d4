/** @import { Moment } from 'moment-timezone' */
/** @import { Language } from '../../domain/fields.js' */
import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';
import 'moment/locale/fr';
import { createContext, useContext } from 'react';
import { LIMITS } from '../../domain/limits.js';
import { addDays, dateAt } from '../../domain/time.js';
import { useNow } from './clock';
import { isolate } from './isolate';
import { useLanguage } from './language';
import { wording } from './translate';

// Loading a locale also makes it the default, which the rules in domain must not inherit.
moment.locale('en');

/** French writes the first of a month "1er", and the other days as plain numbers. */
const DAY_NUMBER = { en: 'D', fr: 'Do' };
const TIME = 'HH:mm';

/** @typedef {{ timeZone: string, currency: string }} Region */
/** @typedef {string | number | Date} When An instant, or a `YYYY-MM-DD` day of the council. */

/** The council whose clock and money the screens show, wherever the phone is. */
export const RegionContext = createContext({ timeZone: 'UTC', currency: 'EUR' });

// Every row of a list asks for the formats, and Hermes is slow to build an Intl.NumberFormat.
const numberFormats = memoize(
  /** @param {Language} language @param {string} currency */
  (language, currency) => {
    // Amounts have two decimals in every currency, and must not be shown rounded.
    const cents = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    return {
      money: new Intl.NumberFormat(language, { style: 'currency', currency, ...cents }),
      plain: new Intl.NumberFormat(language),
    };
  },
  (language, currency) => `${language} ${currency}`,
);

/**
 * @param {Language} language
 * @param {Region} region
 * @param {number} now What "Today" and "an hour ago" are counted from.
 */
export function formatsFor(language, { timeZone, currency }, now = Date.now()) {
  const { t } = wording[language];
  const { money, plain } = numberFormats(language, currency);
  /** @param {When} when */
  const local = (when) => moment.tz(when, timeZone).locale(language);
  /** @param {string} pattern */
  const as = (pattern) => (/** @type {When} */ when) => local(when).format(pattern);
  const day = DAY_NUMBER[language];
  const withYear = `${day} MMM YYYY`;
  const date = as(withYear);
  const time = as(TIME);

  /** @param {Moment} then */
  function dayOf(then) {
    const today = dateAt(now, timeZone);
    const thatDay = then.format('YYYY-MM-DD');
    if (thatDay === today) return t('common.today');
    if (thatDay === addDays(today, 1)) return t('common.tomorrow');
    if (thatDay === addDays(today, -1)) return t('common.yesterday');
    return then.format(today.startsWith(String(then.year())) ? `ddd ${day} MMM` : withYear);
  }

  /**
   * "Tomorrow, 09:30". A day's last minute stands for a date that was given without a time.
   * @param {When} when
   */
  function due(when) {
    const then = local(when);
    const clock = then.format(TIME);
    return clock === '23:59' ? dayOf(then) : `${dayOf(then)}, ${clock}`;
  }

  return {
    timeZone,
    currency,
    date,
    time,
    /** @param {When} when */
    day: (when) => dayOf(local(when)),
    /**
     * "5 Jan", with its year if that is another.
     * @param {When} when
     */
    shortDate(when) {
      const then = local(when);
      return then.format(then.year() === local(now).year() ? `${day} MMM` : withYear);
    },
    longDate: as(`dddd ${day} MMMM`),
    month: as('MMMM YYYY'),
    shortMonth: as('MMM'),
    /** @param {{ from: When, to: When }} range */
    range: ({ from, to }) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
    /** @param {When} when */
    dateTime: (when) => `${date(when)}, ${time(when)}`,
    due,
    /**
     * What has happened since the clock last moved must not read "in a few seconds".
     * @param {When} when
     */
    ago: (when) => moment.min(local(when), local(now)).from(now),
    /** @param {string} decimal As the API gives it, such as "1250.50". */
    amount: (decimal) => money.format(Number(decimal)),
    /** @param {number} value */
    number: (value) => plain.format(value),
    /** @param {number} count A list's length, which the server counts only up to a limit. */
    total: (count) => `${plain.format(count)}${count >= LIMITS.counted ? '+' : ''}`,
    /** @param {{ fullName: string | null } | null | undefined} person */
    person: (person) => isolate(person?.fullName ?? t('common.formerMember')),
  };
}

export function useFormat() {
  const language = useLanguage();
  const region = useContext(RegionContext);
  return formatsFor(language, region, useNow());
}

/** Today's date in the council's zone. */
export const useToday = () => dateAt(useNow(), useContext(RegionContext).timeZone);

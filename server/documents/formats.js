/** @import { Language } from '../../domain/fields.js' */
import moment from 'moment-timezone';
import { dateAt } from '../../domain/time.js';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/**
 * Dates, times and amounts as a document writes them. `Intl` gives the words, and moment-timezone
 * the council's clock.
 * @param {Language} language
 * @param {{ timeZone: string, currency: string }} council
 */
export function documentFormats(language, { timeZone, currency }) {
  const locale = LOCALES[language];
  /** @param {Intl.DateTimeFormatOptions} options */
  function dayAs(options) {
    const { format } = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (/** @type {string} */ day) =>
      format(Date.parse(day)).replace(/^1 /, language === 'fr' ? '1er ' : '1 ');
  }
  const date = dayAs({ dateStyle: 'long' });
  const weekday = dayAs({ weekday: 'long' });
  const cents = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const money = new Intl.NumberFormat(language, { style: 'currency', currency, ...cents });
  const figure = new Intl.NumberFormat(language, cents);
  /** @param {Intl.NumberFormat} numbers A decimal string is formatted exactly, however long. */
  const exactly = (numbers) => (/** @type {string} */ decimal) =>
    numbers.format(/** @type {Intl.StringNumericLiteral} */ (decimal));
  /** @param {string | number} time */
  const dayOf = (time) => dateAt(new Date(time).getTime(), timeZone);

  return {
    dayOf,
    date,
    shortDate: dayAs({ dateStyle: 'medium' }),
    /**
     * "Tuesday 5 January 2027 at 14:32"
     * @param {string | number} time
     */
    dateTime(time) {
      const pattern = language === 'fr' ? '[à] H[\u00a0h\u00a0]mm' : '[at] HH:mm';
      const day = dayOf(time);
      return `${weekday(day)} ${date(day)} ${moment.tz(time, timeZone).format(pattern)}`;
    },
    amount: exactly(money),
    figure: exactly(figure),
    number: new Intl.NumberFormat(language).format,
  };
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/**
 * What a user typed, as one line that cannot disturb the sentence around it: invisible signs are
 * dropped, and Arabic is fenced, or it would pull the digits and commas beside it to its own side.
 * @param {string} typed
 */
export function quote(typed) {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(/(?!\u200c)[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu, '')
    // Text copied from a PDF holds Arabic letters' shapes, not the letters.
    .replace(/[\ufb50-\ufdff\ufe70-\ufefc]/g, (shape) => shape.normalize('NFKC'))
    .normalize();
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

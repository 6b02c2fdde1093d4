import { latinDigits } from '../text.js';

/** The most that decimal(12,2) holds. */
export const MAX_CENTS = 999_999_999_999;

const CURRENCY =
  /^(?:[€$£]|EUR|USD|GBP|CHF|MAD|DZD|TND|DH)|(?:[€$£]|EUROS?|EUR|USD|GBP|CHF|MAD|DZD|TND|DHS?|DIRHAMS?|درهم|د\.م\.?)$/i;
const WHOLE_PARTS = [/^\d+$/, /^[1-9]\d{0,2}([ ',.])\d{3}(?:\1\d{3})*$/];

/** @typedef {'amount_invalid' | 'amount_negative' | 'amount_decimals' | 'amount_too_large'} AmountProblem */

/**
 * Reads an amount as people type it. `1,250` is refused: it is either grouped or has three decimals.
 * @param {string} typed
 * @returns {{ cents: number } | { problem: AmountProblem }}
 */
export function parseAmount(typed) {
  const text = latinDigits(typed)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\s٬]+/g, ' ')
    .replace(/٫/g, ',')
    .replace(/’/g, "'")
    .trim()
    .replace(CURRENCY, '')
    .trim();
  if (/^[-−(].*\d/.test(text)) return { problem: 'amount_negative' };

  const [, before, mark, after] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  // A mark that stands twice groups thousands, as in 1,250,000.
  const hasDecimals = mark !== undefined && !before.includes(mark);
  const whole = hasDecimals ? before || (after && '0') : text;
  const decimals = hasDecimals ? after : '';
  if (!WHOLE_PARTS.some((pattern) => pattern.test(whole))) return { problem: 'amount_invalid' };
  if (decimals.length > 2) return { problem: 'amount_decimals' };

  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_CENTS ? { problem: 'amount_too_large' } : { cents };
}

/** @param {number | bigint} cents */
export function toDecimal(cents) {
  const digits = String(cents < 0 ? -cents : cents).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** @param {string} decimal With exactly two decimals, as the API and the `amount` field give it. */
export const toCents = (decimal) => Number(decimal.replace('.', ''));

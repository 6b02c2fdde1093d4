// A receipt's number is a series, which one person has on one device, and a counter from 1.

/** No 0, O, 1, I or L, since numbers are read out and copied by hand. */
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const SERIES_LENGTH = 6;

/** @type {(series: string, counter: number) => string} */
export const receiptNumberOf = (series, counter) => `${series}${String(counter).padStart(4, '0')}`;

/**
 * The series is all that stands before the last digits. Another client's number may have none.
 * @param {string} receiptNumber
 */
export function readReceiptNumber(receiptNumber) {
  const [, series, digits] = /^(.*?)(\d{1,9})$/s.exec(receiptNumber) ?? [];
  return digits ? { series, counter: Number(digits) } : null;
}

/** @param {string} randomUuid */
export function newSeries(randomUuid) {
  const bytes = randomUuid.slice(-2 * SERIES_LENGTH).match(/../g) ?? [];
  return `${bytes.map((hex) => LETTERS[parseInt(hex, 16) % LETTERS.length]).join('')}-`;
}

/**
 * @param {number[]} counters Those that have arrived, in order.
 * @returns {[first: number, last: number][]} The runs that are missing below the highest.
 */
export const gapsIn = (counters) =>
  counters.flatMap((counter, index) => {
    const expected = (counters[index - 1] ?? 0) + 1;
    return counter > expected ? [[expected, counter - 1]] : [];
  });

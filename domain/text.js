// Accents, Arabic vowel marks and hamzas, the tatweel, and invisible direction marks.
const MARKS = /[\u0300-\u036f]|[\u0610-\u061a\u064b-\u065f\u0670]|[\u0640\u200b-\u200f\u061c]/g;

/** @type {Record<string, string>} */
const SPELLINGS = {
  ٱ: 'ا',
  ى: 'ي',
  ة: 'ه',
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const SPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/** @param {string} text */
export const latinDigits = (text) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/**
 * The form in which text is compared: by the server's indexes and by the offline cache alike.
 * @param {string} text
 */
export const fold = (text) =>
  latinDigits(text.normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(SPELLED, (letter) => SPELLINGS[letter])
    .replace(/\s+/g, ' ')
    .trim();

/**
 * A record matches when each of these words stands somewhere in its search text.
 * @param {string | undefined} query
 */
export const searchWords = (query) => [...new Set(fold(query ?? '').split(' '))].filter(Boolean);

/** @param {(string | null | undefined)[]} parts */
export const searchText = (parts) => fold(parts.filter(Boolean).join(' '));

/** @type {(foldedText: string, words: string[]) => boolean} */
export const matchesWords = (foldedText, words) => words.every((word) => foldedText.includes(word));

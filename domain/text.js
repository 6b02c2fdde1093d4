// Soft hyphens, zero-width spaces, direction marks and the like, which pasted text often carries.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DASHES = /[\p{Dash}\u2043]/gu;
const APOSTROPHES = /[’‘‛ʼʻʾʿ`´′]/g;

// Accents, Arabic vowel marks and hamzas, and the tatweel.
const MARKS = /[\u0300-\u036f]|[\u0610-\u061a\u064b-\u065f\u0670]|\u0640/g;

const QUOTES = /['"“”„«»‹›()]/g;
const SEPARATOR = '[-.,;:/·،؛]';
// Punctuation between digits stays, or the reference 2027-1 would find 202-71.
const SEPARATOR_OUTSIDE_NUMBERS = new RegExp(`(?<!\\d)${SEPARATOR}|${SEPARATOR}(?!\\d)`, 'g');
const SEPARATOR_BEFORE_WORD = new RegExp(`(?<=\\p{L})${SEPARATOR}(?=\\p{L}{2})`, 'gu');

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
};
const SPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

/** @param {string} text */
export const latinDigits = (text) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/**
 * Text as it looks on a screen: nothing invisible, one kind of hyphen, and single plain spaces.
 * @param {string} text
 */
export const asSeen = (text) =>
  text.replace(INVISIBLE, '').replace(DASHES, '-').replace(/\s+/g, ' ').trim();

/**
 * The form in which names are compared and sorted. Cases are stored with their `searchText`, so a
 * change to either takes a migration that folds them again.
 * @param {string} text
 */
export const fold = (text) =>
  asSeen(
    latinDigits(text.replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase())
      .replace(MARKS, '')
      .replace(SPELLED, (letter) => SPELLINGS[letter]),
  );

/** @param {string} folded */
const dropPunctuation = (folded) =>
  asSeen(folded.replace(SEPARATOR_OUTSIDE_NUMBERS, '').replace(QUOTES, ''));

/**
 * What a search looks in, on the server and in the offline copy alike.
 * @param {(string | null | undefined)[]} parts
 */
export const searchText = (parts) => dropPunctuation(fold(parts.filter(Boolean).join(' ')));

/**
 * A task or case matches when each of these words stands somewhere in its search text.
 * "Jean-Luc" gives two, so that it finds "Jean Luc" too; "S.A.R.L." and "A-101" each stay one.
 * @param {string | undefined} query
 */
export function searchWords(query) {
  const spaced = fold(query ?? '').replace(SEPARATOR_BEFORE_WORD, ' ');
  return [...new Set(dropPunctuation(spaced).split(' '))].filter(Boolean);
}

/**
 * Equal for two ways of writing one name: "Témoin Zoé" is "Zoe TEMOIN".
 * @param {string} name
 */
export const nameKey = (name) => searchWords(name).sort().join(' ');

/** @type {(searched: string, words: string[]) => boolean} */
export const matchesWords = (searched, words) => words.every((word) => searched.includes(word));

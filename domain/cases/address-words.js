import { asSeen, fold, latinDigits } from '../text.js';

/**
 * @typedef {object} Word
 * @property {string} key Folded, with its abbreviation spelled out.
 * @property {number} start
 * @property {number} end
 * @property {boolean} isNumber
 * @property {boolean} isUnit The number of a building, a flat or a door code.
 * @property {boolean} followsComma
 */

// "14 bis", "14B" and "12-14" are each one word, and none of them is "14". A lone "r" is "rue".
const DIGITS = String.raw`\d{1,4}(?!\d)`;
const RANGE = String.raw`(?: ?(?:[-/&]|et|and|à) ?${DIGITS})*`;
const SUFFIX = String.raw`(?:[ -]?(?:bis|ter|quater|quinquies|[a-qs-z])(?![\p{L}'’]))?`;
const WORD = new RegExp(
  String.raw`(?:n[°ºo]\.? ?)?(${DIGITS}${RANGE}${SUFFIX})|\d+|[\p{L}\p{M}]+`,
  'giu',
);

/** @type {Map<string, string>} */
const ABBREVIATIONS = new Map(
  Object.entries({
    all: 'allee',
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    blvd: 'boulevard',
    ch: 'chemin',
    che: 'chemin',
    dr: 'docteur',
    fbg: 'faubourg',
    gal: 'general',
    imp: 'impasse',
    mal: 'marechal',
    pl: 'place',
    r: 'rue',
    rd: 'road',
    rte: 'route',
    sq: 'square',
    st: 'saint',
    ste: 'sainte',
  }),
);

const UNITS = new Set(
  `apartment app appart appartement appt apt bat batiment bloc block boite bp building chez code digicode
  entree esc escalier etage etg flat floor imm immeuble logement lot porte rdc residence unit`.split(
    /\s+/,
  ),
);

/** The end of an ordinal, as in "3e étage", whose number stands before its unit. */
const ORDINAL = /^(\d+e|er|eme|nd|th)$/;

const PARTICLES = new Set(['de', 'des', 'du', 'la', 'le', 'les']);

/** @param {Word} word */
export const namesUnit = ({ key }) => UNITS.has(key);

const STREET_TYPES = /\b(?:allee|avenue|boulevard|chemin|impasse|place|road|route|rue|street)\b/;

/**
 * Whether a phrase only says where in a house or a town: "Bât B appt 12", "3e étage", "11e".
 * @param {Word[]} phrase
 */
export function isWithinAHouse(phrase) {
  const keys = phrase.map(({ key }) => key).join(' ');
  const [first] = keys.replace(/^\d+ ?(?:e|er|eme|nd|th)\b ?/, '').split(' ');
  return (first === '' || UNITS.has(first)) && !STREET_TYPES.test(keys);
}

/** @param {string} address The text in which `wordsOf` counts its positions. */
export const tidy = (address) =>
  asSeen(latinDigits(address.normalize('NFC')).replace(/\s*\n\s*/g, ', '));

/**
 * An address's words, without the particles that people add or leave out.
 * @param {string} address
 */
export function wordsOf(address) {
  const text = tidy(address);
  /** @type {Word[]} */
  const words = [];
  for (const { 0: written, 1: number, index: start } of text.matchAll(WORD)) {
    const end = start + written.length;
    const folded = fold(number ?? written).replace(/ |-(?=\D)/g, '');
    const before = words.at(-1);
    const followsComma = /[,;]/.test(text.slice(before?.end ?? start, start));
    const isNumbered = ORDINAL.test(words.at(-2)?.key ?? '');
    const followsUnit = before !== undefined && namesUnit(before) && !isNumbered && !followsComma;
    const isElided = /^[dl]$/.test(folded) && end < text.length && !followsUnit;
    if (PARTICLES.has(folded) || isElided) continue;
    const isNumber = /^\d/.test(folded);
    const key = ABBREVIATIONS.get(folded) ?? folded;
    words.push({ key, start, end, isNumber, isUnit: isNumber && followsUnit, followsComma });
  }
  return words;
}

// Compares an address as it was typed or imported with a place that the geocoder gives.
/** @import { Address } from './address-schemas.js' */
/** @import { Word } from './address-words.js' */
/** @import { Found, Suggestion } from './geocoder.js' */
import uniqBy from 'lodash/uniqBy.js';
import { fold } from '../text.js';
import { isWithinAHouse, namesUnit, tidy, wordsOf } from './address-words.js';
import { CASE_FIELDS } from './case-fields.js';

/** @type {(typed: Word, given: Word) => boolean} */
const isSame = (typed, given) => !typed.isUnit && typed.key === given.key;

/**
 * A word may be unfinished, or misspelled near its end.
 * @type {(typed: Word, given: Word) => boolean}
 */
const resembles = (typed, given) =>
  typed.isNumber || namesUnit(typed) || typed.key.length < 2
    ? isSame(typed, given)
    : given.key.startsWith(typed.key.slice(0, 3));

/**
 * Where the given words last stand among those typed, or -1. A gap is a word already accounted for.
 * @type {(typed: (Word | null)[], given: Word[]) => number}
 */
const indexOfWords = (typed, given) =>
  typed.findLastIndex((_, at) =>
    given.every((word, n) => {
      const other = typed[at + n];
      return other && isSame(other, word);
    }),
  );

/**
 * Whether this is, beyond doubt, the house that was typed. Its number, street and postcode are
 * there, and all else is its town, its country, or a place within it: "12, 14 rue…", "face au
 * 14 rue…" and another village with the same postcode are left to a person.
 * @type {(text: string, place: Found) => boolean}
 */
function isSameHouse(text, { isExactHouse, houseNumber, postcode, town, ...address }) {
  if (!isExactHouse || !houseNumber || !postcode) return false;
  const [house, ...areas] = address.text.split(',').map(wordsOf);
  /** @type {(Word | null)[]} */
  const rest = wordsOf(text);
  /** @param {Word[]} words */
  function take(words) {
    const at = indexOfWords(rest, words);
    if (at >= 0) rest.fill(null, at, at + words.length);
    return at >= 0 && words.length > 0;
  }
  if (indexOfWords(house, wordsOf(houseNumber)) < 0) return false;
  if (!take(house) || !take(wordsOf(postcode))) return false;
  for (const area of [wordsOf(town ?? ''), ...areas]) take(area);

  /** @type {Word[][]} */
  const phrases = [];
  for (const [at, word] of rest.entries()) {
    if (word && (!rest[at - 1] || word.followsComma)) phrases.push([]);
    if (word) phrases.at(-1)?.push(word);
  }
  return phrases.every(isWithinAHouse);
}

/**
 * The one place that may be accepted without a person's look.
 * @type {(text: string, places: Found[]) => Found | undefined}
 */
export function certainMatch(text, places) {
  const matches = places.filter((place) => isSameHouse(text, place));
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Every stretch of typed words that follows a stretch of the given ones, the longest first.
 * @type {(typed: Word[], given: Word[], taken: Set<Word>) => Word[][]}
 */
function sharedRuns(typed, given, taken) {
  const runs = typed.flatMap((_, at) =>
    given.map((__, from) => {
      const run = typed.slice(at, at + given.length - from);
      const end = run.findIndex((word, n) => taken.has(word) || !resembles(word, given[from + n]));
      return end < 0 ? run : run.slice(0, end);
    }),
  );
  return runs.filter((run) => run.length > 0).sort((a, b) => b.length - a.length);
}

/**
 * The pieces of a typed address that a place does not say. In doubt, a piece is kept.
 * @type {(text: string, place: Suggestion) => { pieces: string[], postcode: string | null }}
 */
function compare(text, place) {
  const typed = wordsOf(text);
  const [house, ...areas] = place.text.split(',').map(wordsOf);
  /** @type {Set<Word>} */
  const taken = new Set();
  /** @type {Word[][]} */
  const said = [];
  /** @param {Word[]} [run] */
  function take(run) {
    run?.forEach((word) => taken.add(word));
    if (run) said.push(run);
    return run;
  }
  /** @param {Word} word */
  const before = (word) => typed[typed.indexOf(word) - 1];

  take(sharedRuns(typed, house, taken).find((run) => run.some((word) => !word.isNumber)));
  const code = wordsOf(place.postcode ?? '');
  const sameCode = take(sharedRuns(typed, code, taken).find((run) => run.length === code.length));
  let postcode = sameCode ? place.postcode : null;
  for (const area of areas) {
    const run = sharedRuns(typed, area, taken).find((words) => {
      const previous = before(words[0]);
      // "Résidence de France" names no country.
      const standsApart =
        !previous || words[0].followsComma || previous.isNumber || taken.has(previous);
      return standsApart && (words.length === area.length || words.at(-1) === typed.at(-1));
    });
    take(run);
    const number = run && before(run[0]);
    if (number && !taken.has(number) && !number.isUnit && /^\d{5}$/.test(number.key)) {
      take([number]);
      postcode = place.postcode ?? number.key;
    }
  }

  const rest = said
    .sort((a, b) => b[0].start - a[0].start)
    .reduce(
      (left, run) => `${left.slice(0, run[0].start)},${left.slice(run[run.length - 1].end)}`,
      tidy(text),
    );
  const pieces = rest
    .split(/[,;()]/)
    .map((piece) => piece.replace(/^[\s.:-]+|[\s.:-]+$/g, ''))
    .filter((piece) => wordsOf(piece).length > 0);
  return { pieces, postcode };
}

/** @param {string} piece */
const withNumberSign = (piece) =>
  /^\d{1,4}(?!\d|e$)/.test(piece) && wordsOf(piece).length === 1 ? `N° ${piece}` : piece;

/**
 * The geocoder's labels leave the postcode out.
 * @type {(place: Suggestion, postcode: string | null) => string}
 */
export const labelWith = ({ text, town }, postcode) =>
  postcode && town && !text.includes(postcode)
    ? text.replace(`, ${town}`, (name) => `, ${postcode}${name.slice(1)}`)
    : text;

/**
 * What becomes of a case's address and access notes when a place is accepted. What the place lacks,
 * such as a house number, a building or a flat, goes to the notes. Where those are restricted or
 * full, it stays in the address's text.
 * @param {object} typed
 * @param {string} typed.text
 * @param {string} [typed.accessNotes] Absent for someone who may not read them.
 * @param {string} [typed.onFile] The same address before it was retyped, whose flat still holds.
 * @param {Suggestion} place
 * @returns {{ address: Address, accessNotes?: string, moved?: string }}
 */
export function acceptPlace({ text, accessNotes, onFile = '' }, place) {
  const { pieces, postcode } = compare(text, place);
  const { lat, lon, verified, approximate, layer, verifyConfidence, unverifiedReason } = place;
  const position = { lat, lon, verified, approximate, layer, verifyConfidence, unverifiedReason };
  const address = { text: labelWith(place, postcode), ...position };

  const noted = (accessNotes ?? '').split(/[,;\n]/).map(fold);
  const units = compare(onFile, place).pieces.filter((piece) => wordsOf(piece).some(namesUnit));
  const lacking = uniqBy([...pieces, ...units], fold)
    .map(withNumberSign)
    .filter((piece) => !noted.includes(fold(piece)));
  if (lacking.length === 0) return { address };
  const moved = lacking.join(', ');
  const notes = [moved, accessNotes?.trim()].filter(Boolean).join('\n');
  if (accessNotes !== undefined && CASE_FIELDS.accessNotes.input.safeParse(notes).success) {
    return { address, accessNotes: notes, moved };
  }
  return { address: { ...address, text: `${address.text} (${moved})` } };
}

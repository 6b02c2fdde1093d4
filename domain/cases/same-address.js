/** @import * as z from 'zod' */
/** @import { Place } from './address-schemas.js' */
/** @import { Word } from './address-words.js' */
import { isSameDoor } from '../rounds/doors.js';
import { positionOf } from '../tasks/check-in.js';
import { searchText } from '../text.js';
import { tidy, wordsOf } from './address-words.js';
import { caseSchema } from './case-schemas.js';

export const neighbourSchema = caseSchema.pick({
  id: true,
  reference: true,
  status: true,
  debtorName: true,
  progress: true,
});

/** @typedef {z.infer<typeof neighbourSchema>} Neighbour */

/** @param {Word} word */
const isPostcode = ({ key }) => /^\d{5}$/.test(key);

/**
 * An address up to its postcode, which the town and the country only repeat.
 * @param {Place} address
 */
function houseOf({ text }) {
  const words = wordsOf(text);
  const house = words.slice(0, words.findLastIndex(isPostcode) + 1);
  const isWhole = house.length > 2 && house[0].isNumber;
  return isWhole ? house.map(({ key }) => key).join(' ') : null;
}

/**
 * One door of a round. An address that has no position yet counts too, if it names the same house.
 * @type {(address: Place) => (other: Place) => boolean}
 */
export function isAtAddress(address) {
  const house = houseOf(address);
  return (other) =>
    isSameDoor(address, other) ||
    (house !== null && !(positionOf(address) && positionOf(other)) && houseOf(other) === house);
}

/**
 * What the search text of a case at this address holds: the house's number and its street's last
 * word, or else every word.
 * @param {Place} address
 */
export function wordsToFind({ text }) {
  const words = wordsOf(text);
  const tidied = tidy(text);
  /** @param {Word} word */
  const written = ({ start, end }) => searchText([tidied.slice(start, end)]);
  const at = words.findIndex((word) => word.isNumber && !word.isUnit && !isPostcode(word));
  const after = words.slice(at + 1);
  const end = after.findIndex((word, n) => word.isNumber || (n > 0 && word.followsComma));
  const last = after.slice(0, end < 0 ? undefined : end).at(-1);
  if (at < 0 || !last) return words.map(written).filter(Boolean);

  const number = written(words[at]);
  const standsAlone = /^\d+$/.test(number) && ` ${searchText([text])} `.includes(` ${number} `);
  return [standsAlone ? ` ${number} ` : number.replace(/^\D*(\d+).*/, '$1'), written(last)];
}

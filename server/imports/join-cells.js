// Makes one field of the cells that were matched to it.
/** @import { Part } from '../../domain/imports/import-headings.js' */
/** @import { Cell } from './sheet.js' */
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { namesUnit, wordsOf } from '../../domain/cases/address-words.js';
import { LANGUAGES } from '../../domain/fields.js';
import { simplify, SPELLINGS } from '../../domain/imports/import-headings.js';
import { fold } from '../../domain/text.js';
import { isFilled, textOf } from './sheet.js';

/** @typedef {{ cell: Cell, heading: string, part: Part | undefined }} Piece */

/** Countries whose postcodes have five digits and may start with a zero. */
const FIVE_DIGIT_POSTCODES = ['FR', 'DZ', 'DE', 'ES', 'FI', 'IT', 'US'];

/** @type {(Part | undefined)[]} The street itself is no part. */
const ADDRESS_ORDER = [
  'houseNumber',
  'numberSuffix',
  'streetType',
  undefined,
  'moreStreet',
  'door',
  'postcode',
  'town',
  'country',
];

/** What programs and people write for a street or a name that they do not have. */
const PLACEHOLDER = /^(?:n[./]?[ac]\.?|null|none|unknown|inconnue?|n[ée]ant|m\.|mme|mr\.?|x{3,})$/i;
const STARTS_AT_POSTCODE = /^\d{5}\s\D*$/;
const A_STREET =
  /\b(?:rue|route|avenue|chemin|boulevard|road|rd|street|st|ave|drive|lane|way)\b(?!-)/i;

/** Typed and pasted spellings of a name must come out the same. */
export const tidy = (/** @type {string} */ text) =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** @param {Piece[]} pieces */
export const joinTexts = (pieces) => tidy(pieces.map(({ cell }) => textOf(cell)).join(' '));

const namesOfCountry = memoize((/** @type {string} */ country) =>
  [
    country,
    ...LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }).of(country)),
  ].map((name) => fold(name ?? country)),
);

/**
 * A number stored as such has lost its leading zero, and may show a thousands mark.
 * @param {Cell} cell
 * @param {boolean} hasFiveDigits
 */
function postcodeOf(cell, hasFiveDigits) {
  const text = tidy(textOf(cell));
  if (!hasFiveDigits) return text;
  return text.replace(/^(\d{1,2})[ ,.]?(\d{3})(?:[.,]0+)?(?!\S)/, (_, thousands, rest) =>
    `${thousands}${rest}`.padStart(5, '0'),
  );
}

/**
 * In the order of an envelope. The council's own country is left unsaid.
 * @param {Piece[]} pieces
 * @param {string} country
 */
export function joinAddress(pieces, country) {
  /** @param {Piece} piece */
  const isHome = ({ part, cell }) =>
    part === 'country' && namesOfCountry(country).includes(fold(textOf(cell)));
  const street = () => joinTexts(pieces.filter(({ part }) => !part));
  /**
   * Programs write 0 for no number, and people repeat the number in the street.
   * @param {Piece} piece
   */
  const addsNoNumber = ({ part, cell }) =>
    part === 'houseNumber' && ['0', street().split(/[ ,]/)[0]].includes(textOf(cell).trim());
  const said = pieces.filter(
    (piece) => isFilled(piece.cell) && !isHome(piece) && !addsNoNumber(piece),
  );
  const hasFiveDigits =
    FIVE_DIGIT_POSTCODES.includes(country) && !said.some(({ part }) => part === 'country');
  const texts = sortBy(said, ({ part }) => ADDRESS_ORDER.indexOf(part)).map(
    ({ cell, part }, at) => {
      // Under a heading that we do not know, four digits after the street are a postcode too.
      const afterStreet = !part && at > 0;
      const isPostcode = part === 'postcode' || (afterStreet && /^\d{4}$/.test(textOf(cell)));
      if (isPostcode) return postcodeOf(cell, hasFiveDigits);
      return part === 'houseNumber' ? textOf(cell).replace(/[.,]0+$/, '') : textOf(cell);
    },
  );
  return tidy(texts.join(' '));
}

/**
 * Whether there is a street, or a surname, and not only what completes it.
 * @param {Piece[]} pieces
 */
export const hasMainPart = (pieces) =>
  pieces.some(({ cell, part }) => {
    const text = textOf(cell).trim();
    if (!/\p{L}/u.test(text) || PLACEHOLDER.test(text)) return false;
    if (part)
      return part === 'moreStreet' && (A_STREET.test(text) || !wordsOf(text).some(namesUnit));
    return !STARTS_AT_POSTCODE.test(text) || A_STREET.test(text);
  });

const saysNotes = memoize((/** @type {string} */ heading) =>
  SPELLINGS.accessNotes.some((pattern) => pattern.test(simplify(heading))),
);

/**
 * One line for each cell, under its heading: "B" alone would not tell an agent much.
 * @param {Piece[]} pieces
 */
export const joinNotes = (pieces) =>
  pieces
    .filter(({ cell }) => isFilled(cell))
    .map(({ cell, heading }) => {
      const lines = textOf(cell).split('\n').map(tidy).join('\n').trim();
      return heading && !saysNotes(heading) ? `${heading}: ${lines}` : lines;
    })
    .join('\n');

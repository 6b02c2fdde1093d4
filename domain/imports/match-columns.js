/** @import { ImportColumns, ImportDefaults, ImportPreview, Matching } from './import-schemas.js' */
import difference from 'lodash/difference.js';
import { isOptional, REQUIRED_FIELDS } from '../cases/case-fields.js';
import { partOf, simplify, SPELLINGS } from './import-headings.js';
import { DEFAULT_FIELDS, IMPORT_FIELDS } from './import-schemas.js';

const AN_ADDRESS = /\b(add?resse?|rue|street|siege)\b/;
const BARE_NUMBER = /^(n|no|num|numero|number)$/;

/**
 * Whose "Town" or "Phone" this is, going by the nearest name or address on its left.
 * @type {(at: number, headings: string[], columns: ImportColumns) => 'debtor' | 'other' | 'unclear'}
 */
function ownerOf(at, headings, columns) {
  for (let left = at - 1; left >= 0; left -= 1) {
    const field = columns[left];
    if (field === 'address' || field === 'debtorName') return 'debtor';
    if (field === 'creditorName' || field === 'court') return 'unclear';
    if (AN_ADDRESS.test(simplify(headings[left])) && !partOf(headings[left])) {
      return columns.includes('address') ? 'other' : 'unclear';
    }
  }
  return 'debtor';
}

/**
 * Matches what is sure. What is not stays out, and the person is asked: either its field is
 * missing, or the column is `undecided`.
 * @param {string[]} headings
 * @param {string[]} samples A value from each column.
 * @returns {Matching}
 */
export function matchColumns(headings, samples) {
  const simple = headings.map(simplify);
  const parts = headings.map(partOf);
  const positions = [...headings.keys()];
  /** @type {ImportColumns} */
  const named = headings.map(() => null);
  /** @type {number[]} */
  const undecided = [];

  for (const field of IMPORT_FIELDS) {
    const claims = SPELLINGS[field]
      .map((pattern) => positions.filter((at) => pattern.test(simple[at])))
      .find((found) => found.length > 0);
    if (claims?.length === 1) named[claims[0]] = field;
    else if (claims && isOptional(field)) undecided.push(...claims);
  }

  const street = named.indexOf('address');
  const streetHasNumber = /^\d/.test(samples[street] ?? '');
  /** @param {number} at */
  function ownerOfPart(at) {
    const part = parts[at];
    if (part?.namesDebtor || part?.name === 'firstName' || part?.name === 'door') return 'debtor';
    const leadsToStreet =
      at < street && parts.slice(at, street).every((next) => next?.field === 'address');
    if (BARE_NUMBER.test(simple[at])) {
      // "N°" also numbers the rows.
      if (streetHasNumber) return 'other';
      return leadsToStreet ? 'debtor' : 'unclear';
    }
    const endsAddress = part?.name === 'postcode' || part?.name === 'town';
    return leadsToStreet && !endsAddress ? 'debtor' : ownerOf(at, headings, named);
  }

  const columns = [...named];
  const owners = positions.map((at) => parts[at] && !named[at] && ownerOfPart(at));
  for (const [at, part] of parts.entries()) {
    if (!part || !owners[at] || owners[at] === 'other') continue;
    const repeats = positions.some(
      (other) => other !== at && simple[other] === simple[at] && owners[other] === 'debtor',
    );
    if (owners[at] === 'unclear' || repeats) undecided.push(at);
    else columns[at] = part.field;
  }

  const phone = named.indexOf('debtorPhone');
  const saysWhose = /debt|debit|locataire/.test(simple[phone] ?? '');
  // Between the creditor and the debtor, a phone may be either's.
  const isBetween = named.indexOf('creditorName') < phone && phone < named.indexOf('debtorName');
  if (isBetween && !saysWhose && ownerOf(phone, headings, named) !== 'debtor') {
    columns[phone] = null;
    undecided.push(phone);
  }
  return { columns, undecided: undecided.sort((a, b) => a - b) };
}

/**
 * A town alone is no address, and a first name alone is no debtor.
 * @param {string[]} headings
 * @param {ImportColumns} columns
 * @param {ImportDefaults} defaults
 */
export function missingFields(headings, columns, defaults) {
  /** @type {Record<string, string | undefined>} */
  const given = defaults;
  /** @param {string} field @param {number} at */
  function isOnlyAPart(field, at) {
    const part = partOf(headings[at] ?? '');
    return part?.field === field && part.name !== 'moreStreet';
  }
  return REQUIRED_FIELDS.filter(
    (field) => !given[field] && !columns.some((to, at) => to === field && !isOnlyAPart(field, at)),
  );
}

/**
 * Whether the person has columns to match, rather than only a court or a creditor to type.
 * @param {Pick<ImportPreview, 'missingFields' | 'undecided'>} preview
 */
export const needsColumns = (preview) =>
  preview.undecided.length > 0 || difference(preview.missingFields, DEFAULT_FIELDS).length > 0;

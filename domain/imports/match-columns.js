/** @import { ImportColumns, ImportDefaults, ImportPreview, Matching } from './import-schemas.js' */
import difference from 'lodash/difference.js';
import { isOptional, REQUIRED_FIELDS } from '../cases/case-fields.js';
import {
  ANOTHER_PARTY,
  namesAnAddress,
  partOf,
  resemblesAPart,
  simplify,
  SPELLINGS,
  THE_DEBTOR,
} from './import-headings.js';
import { DEFAULT_FIELDS, IMPORT_FIELDS } from './import-schemas.js';

/** @typedef {'debtor' | 'other' | 'unclear'} Owner */

const BARE_NUMBER = /^(n|no|num|numero|number|رقم|الرقم)$/;

/**
 * Gives each field the column that names it best. Those that it ties with are undecided.
 * @type {(simple: string[]) => Matching}
 */
function matchByName(simple) {
  const positions = [...simple.keys()];
  /** @type {Matching} */
  const { columns, undecided } = { columns: simple.map(() => null), undecided: [] };
  for (const field of IMPORT_FIELDS) {
    const [best = [], ...weaker] = SPELLINGS[field]
      .map((pattern) => positions.filter((at) => pattern.test(simple[at])))
      .filter((found) => found.length > 0);
    if (best.length === 1) columns[best[0]] = field;
    else if (isOptional(field)) undecided.push(...best);
    // Beside "Nom", "Débiteur" may be only an account's code.
    if (field === 'debtorName') undecided.push(...weaker.flat());
    if (field === 'debtorPhone') for (const at of weaker.flat()) columns[at] = 'accessNotes';
  }

  const street = columns.indexOf('address');
  const rivals = positions.filter(
    (at) => at !== street && namesAnAddress(simple[at]) && !ANOTHER_PARTY.test(simple[at]),
  );
  if (street >= 0 && rivals.length > 0 && !THE_DEBTOR.test(simple[street])) {
    columns[street] = null;
    undecided.push(street, ...rivals);
  }
  return { columns, undecided };
}

/**
 * Whose "Town", "First name" or "Phone" this is, going by the nearest name or address on its left.
 * @type {(at: number, simple: string[], named: ImportColumns) => Owner}
 */
function ownerOf(at, simple, named) {
  for (let left = at - 1; left >= 0; left -= 1) {
    const field = named[left];
    if (field === 'address' || field === 'debtorName') return 'debtor';
    if (namesAnAddress(simple[left])) {
      return named.includes('address') && ANOTHER_PARTY.test(simple[left]) ? 'other' : 'unclear';
    }
    if (ANOTHER_PARTY.test(simple[left])) return 'unclear';
  }
  return 'debtor';
}

/**
 * "N°" also numbers the rows, and then the streets beside it have numbers of their own.
 * @type {(numbers: string[], streets: string[], leadsToStreet: boolean) => Owner}
 */
function ownerOfNumbers(numbers, streets, leadsToStreet) {
  const beside = streets.filter((street, row) => street && numbers[row]);
  const numbered = beside.filter((street) => /^\p{Nd}/u.test(street));
  if (numbered.length > 0) return numbered.length === beside.length ? 'other' : 'unclear';
  return leadsToStreet ? 'debtor' : 'unclear';
}

/**
 * Matches what is sure. What is not stays out, and the person is asked: either its field is
 * missing, or the column is `undecided`.
 * @param {string[]} headings
 * @param {(column: number) => string[]} valuesIn
 * @returns {Matching}
 */
export function matchColumns(headings, valuesIn) {
  const simple = headings.map(simplify);
  const parts = headings.map(partOf);
  const positions = [...headings.keys()];
  const { columns: named, undecided } = matchByName(simple);
  const [street, debtor] = [named.indexOf('address'), named.indexOf('debtorName')];

  /** @type {(at: number) => Owner | undefined} */
  function ownerOfColumn(at) {
    const part = parts[at];
    const isPhone = SPELLINGS.debtorPhone.some((pattern) => pattern.test(simple[at]));
    const byPlace = THE_DEBTOR.test(simple[at]) ? 'debtor' : ownerOf(at, simple, named);
    if (named[at]) return isPhone ? byPlace : undefined;
    if (!part) return byPlace !== 'other' && resemblesAPart(simple[at]) ? 'unclear' : undefined;

    const leadsToStreet =
      at < street && parts.slice(at, street).every((next) => next?.field === 'address');
    if (BARE_NUMBER.test(simple[at])) {
      return ownerOfNumbers(valuesIn(at), valuesIn(street), leadsToStreet);
    }
    if (part.name === 'firstName' && Math.abs(at - debtor) === 1) return 'debtor';
    if (part.name === 'door') return byPlace === 'other' ? 'other' : 'debtor';
    const endsAddress = part.name === 'postcode' || part.name === 'town';
    return leadsToStreet && !endsAddress ? 'debtor' : byPlace;
  }

  const owners = positions.map(ownerOfColumn);
  const columns = positions.map((at) => {
    if (!owners[at]) return named[at];
    const repeats = positions.some(
      (other) => other !== at && simple[other] === simple[at] && owners[other] === 'debtor',
    );
    if (owners[at] === 'debtor' && !repeats) return named[at] ?? parts[at]?.field ?? null;
    // A file's only phone, even after the creditor's address, may be the debtor's.
    if (owners[at] !== 'other' || named[at]) undecided.push(at);
    return null;
  });
  return { columns, undecided: positions.filter((at) => undecided.includes(at)) };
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

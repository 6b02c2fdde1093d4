/** @import { ZodType } from 'zod' */
/** @import { Language } from '../fields.js' */
/** @import { Actor } from '../permissions.js' */
import mapValues from 'lodash/mapValues.js';
import * as field from '../fields.js';
import { REFERENCE_LENGTH } from '../limits.js';
import { can, canSeeAmountDue } from '../permissions.js';
import { addressInput } from './address-schemas.js';

/**
 * @typedef {Pick<Actor, 'permissions'>} Reader
 *
 * @typedef {object} Description
 * @property {ZodType} input The rule for what is typed, sent or imported.
 * @property {Record<Language, string>} label Also the column's heading in exports.
 * @property {(reader: Reader) => boolean} [readBy] Without it, whoever sees the case reads the field.
 *
 * @typedef {object} Optional A text that may be empty, kept in the column of the same name.
 * @property {'phone' | 'lines'} kind
 * @property {Record<Language, string>} hint
 */

/** @param {Reader} reader */
const seesParties = (reader) => can(reader, 'case.view_parties');

/** @satisfies {Record<string, Description>} */
const REQUIRED = {
  reference: {
    input: field.text(REFERENCE_LENGTH.max, REFERENCE_LENGTH.min),
    label: { en: 'Reference', fr: 'Référence' },
  },
  court: { input: field.name, label: { en: 'Court', fr: 'Tribunal' } },
  creditorName: {
    input: field.name,
    label: { en: 'Creditor', fr: 'Créancier' },
    readBy: seesParties,
  },
  debtorName: { input: field.name, label: { en: 'Debtor', fr: 'Débiteur' }, readBy: seesParties },
  address: { input: addressInput, label: { en: 'Address', fr: 'Adresse' } },
  amountDue: {
    input: field.amount,
    label: { en: 'Amount due', fr: 'Montant dû' },
    readBy: canSeeAmountDue,
  },
};

/**
 * The API, the form, the case's screen, its history, imports and exports all follow from an entry
 * here. A new one also needs its column, and its spellings in import-headings.js.
 * @satisfies {Record<string, Description & Optional>}
 */
const OPTIONAL = {
  debtorPhone: {
    kind: 'phone',
    input: field.optionalText(40),
    label: { en: 'Phone', fr: 'Téléphone' },
    hint: { en: 'The debtor’s number. Optional.', fr: 'Le numéro du débiteur. Facultatif.' },
    readBy: seesParties,
  },
  accessNotes: {
    kind: 'lines',
    input: field.optionalText(1000),
    label: { en: 'Access notes', fr: 'Accès' },
    hint: {
      en: 'Building, flat, door code. Optional.',
      fr: 'Bâtiment, appartement, digicode. Facultatif.',
    },
    readBy: seesParties,
  },
};

export const CASE_FIELDS = { ...REQUIRED, ...OPTIONAL };

/**
 * @typedef {keyof typeof CASE_FIELDS} CaseField
 * @typedef {keyof typeof OPTIONAL} OptionalField
 * @typedef {Exclude<CaseField, 'address'>} TextField
 */

/** @type {<T extends object>(table: T) => (keyof T & string)[]} */
const namesIn = Object.keys;

export const FIELD_NAMES = namesIn(CASE_FIELDS);
export const REQUIRED_FIELDS = namesIn(REQUIRED);
export const OPTIONAL_FIELDS = namesIn(OPTIONAL);
export const TEXT_FIELDS = FIELD_NAMES.filter((name) => name !== 'address');

/** @type {(name: string) => name is OptionalField} */
export const isOptional = (name) => Object.hasOwn(OPTIONAL, name);

/** @param {CaseField} name */
export const isPhone = (name) => isOptional(name) && OPTIONAL[name].kind === 'phone';

/**
 * @template Value
 * @param {(name: OptionalField) => Value} valueOf
 */
export const mapOptional = (valueOf) =>
  mapValues(OPTIONAL, (_, name) => valueOf(/** @type {OptionalField} */ (name)));

/** @param {Language} language */
export const labelsIn = (language) => mapValues(CASE_FIELDS, ({ label }) => label[language]);

/** @param {Language} language */
export const hintsIn = (language) => mapValues(OPTIONAL, ({ hint }) => hint[language]);

/** @type {Record<string, Pick<Description, 'readBy'> & { label?: unknown }>} */
const GUARDED = {
  ...CASE_FIELDS,
  unverifiedReason: { readBy: seesParties },
  instructions: { readBy: seesParties },
  balance: { readBy: canSeeAmountDue },
};

/**
 * A field that someone may not read is also one that they cannot change.
 * @type {(reader: Reader, name: string) => boolean}
 */
export const isRestrictedField = (reader, name) => GUARDED[name]?.readBy?.(reader) === false;

/**
 * @typedef {'unverifiedReason' | 'instructions' | 'balance' | {
 *   [Name in CaseField]: (typeof CASE_FIELDS)[Name] extends { readBy: unknown } ? Name : never
 * }[CaseField]} GuardedField
 */

/**
 * The same values, with null for each field of a case or its task that this person may not read.
 * @template {object} Values
 * @param {Reader} reader
 * @param {Values} values
 */
export function restrict(reader, values) {
  /** @typedef {{ [K in keyof Values]: Values[K] | (K extends GuardedField ? null : never) }} Read */
  return /** @type {Read} */ (
    mapValues(values, (value, name) => (isRestrictedField(reader, name) ? null : value))
  );
}

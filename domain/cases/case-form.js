/** @import { Address } from './address-schemas.js' */
/** @import { CaseField, TextField } from './case-fields.js' */
/** @import { Case } from './case-schemas.js' */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { FIELD_NAMES, mapOptional } from './case-fields.js';

/** @typedef {Record<TextField, string> & { address: Address }} CaseValues */

/**
 * A typed address is unverified and has no position, even if a suggestion was picked before.
 * @type {(text: string, unverifiedReason?: string | null) => Address}
 */
export const typedAddress = (text, unverifiedReason = null) => ({
  text,
  lat: null,
  lon: null,
  verified: false,
  approximate: false,
  layer: null,
  verifyConfidence: null,
  unverifiedReason,
});

/** @type {(theCase?: Case) => CaseValues} */
export const valuesOf = (theCase) => ({
  reference: theCase?.reference ?? '',
  court: theCase?.court ?? '',
  creditorName: theCase?.creditorName ?? '',
  debtorName: theCase?.debtorName ?? '',
  amountDue: theCase?.amountDue ?? '',
  ...mapOptional((name) => theCase?.[name] ?? ''),
  address: theCase?.address ?? typedAddress(''),
});

/** @type {(before: CaseValues, after: CaseValues) => CaseField[]} */
export const changedFields = (before, after) =>
  FIELD_NAMES.filter((field) => !isEqual(before[field], after[field]));

/**
 * Lays what was typed over a colleague's newer version. `clashes` are the fields that both changed.
 * @param {{ base: CaseValues, typed: CaseValues, latest: CaseValues }} versions
 */
export function mergeValues({ base, typed, latest }) {
  const values = { ...latest, ...pick(typed, changedFields(base, typed)) };
  const unsaved = changedFields(latest, values);
  const clashes = changedFields(base, latest).filter((field) => unsaved.includes(field));
  return { values, unsaved, clashes };
}

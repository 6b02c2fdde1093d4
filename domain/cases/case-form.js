/** @import { Address } from './address-schemas.js' */
/** @import { CaseField, Reader, TextField } from './case-fields.js' */
/** @import { Case } from './case-schemas.js' */
import pick from 'lodash/pick.js';
import {
  CASE_FIELDS,
  FIELD_NAMES,
  isPhone,
  isRestrictedField,
  mapOptional,
  restrict,
} from './case-fields.js';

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

/** @type {(name: TextField, typed: string, saved: string) => boolean} */
function isSavedAs(name, typed, saved) {
  // The server spaces a number its own way, and may drop its country code.
  /** @param {string} phone */
  const ending = (phone) => phone.replace(/\D/g, '').slice(-8);
  if (isPhone(name)) return ending(typed) === ending(saved);
  return CASE_FIELDS[name].input.safeParse(typed).data === saved;
}

/**
 * The fields of a new case's form that no longer say what an earlier save of it stored.
 * @type {(reader: Reader, typed: CaseValues, saved: Case) => CaseField[]}
 */
export const fieldsTypedSince = (reader, typed, saved) =>
  readableFields(reader).filter((name) =>
    name === 'address'
      ? typed.address.text.trim() !== saved.address.text || typed.address.lat !== saved.address.lat
      : !isSavedAs(name, typed[name], saved[name] ?? ''),
  );

/** @param {Reader} reader */
export const readableFields = (reader) =>
  FIELD_NAMES.filter((name) => !isRestrictedField(reader, name));

/**
 * A case's draft holds only the fields that were typed in, and in `base` what they were before.
 * @typedef {object} CaseDraft
 * @property {string} [reference]
 * @property {{ version?: number, values: Partial<CaseValues> }} base
 * @property {Partial<CaseValues>} values
 */

/**
 * An edit's draft without what its author may no longer read. Null if nothing is left.
 * @type {(reader: Reader, draft: CaseDraft) => CaseDraft | null}
 */
export function restrictDraft(reader, draft) {
  const fields = readableFields(reader).filter((name) => name in draft.values);
  /** @param {Partial<CaseValues>} values */
  const readable = (values) => ({
    ...pick(values, fields),
    ...(draft.values.address && values.address && { address: restrict(reader, values.address) }),
  });
  if (fields.length === 0) return null;
  const base = { ...draft.base, values: readable(draft.base.values) };
  return { ...draft, base, values: readable(draft.values) };
}

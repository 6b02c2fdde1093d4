/** @import { OptionalField } from '../../domain/cases/case-fields.js' */
/** @import { CaseInput } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Work } from '../http/write.js' */
import { isPhone, mapOptional } from '../../domain/cases/case-fields.js';
import {
  caseSearchText,
  creditorKey,
  referenceKey,
  referenceOrder,
} from '../../domain/cases/case-rules.js';
import { readPhone } from '../../domain/cases/phone.js';
import { toCents } from '../../domain/finance/money.js';
import { isUniqueViolation } from '../db/dialect.js';
import { bit, insertRows, newId } from '../db/rows.js';
import { refreshOutstanding } from '../finance/outstanding.js';
import { refuse } from '../http/refusal.js';
import { announceCases } from '../notifications/announce.js';
import { NO_VISITS } from '../tasks/progress.js';
import { addressRow } from './addresses.js';
import { recordCaseEvents } from './history.js';

/** @type {(actor: Member, field: OptionalField, text: string | null | undefined) => string | null} */
export function storedText({ country }, field, text) {
  if (!text) return null;
  const stored = isPhone(field) ? readPhone(text, country) : text;
  if (!stored) throw refuse('phone_invalid', field);
  return stored;
}

/** @param {CaseInput} input */
export const caseColumns = ({ address, amountDue, ...fields }) => ({
  ...fields,
  amountDue: toCents(amountDue),
  addressVerified: bit(address.verified),
  referenceKey: referenceKey(fields.reference),
  referenceOrder: referenceOrder(fields.reference),
  creditorKey: creditorKey(fields.creditorName),
  searchAll: caseSearchText({ ...fields, address }),
  searchRestricted: caseSearchText({ reference: fields.reference, address }),
});

/** @type {(error: unknown) => never} */
export function refuseTakenReference(error) {
  throw isUniqueViolation(error) ? refuse('reference_taken', 'reference') : error;
}

/** @type {(work: Work, inputs: CaseInput[]) => Promise<string[]>} */
export async function insertCases(work, inputs) {
  const { db, actor, now } = work;
  const addresses = inputs.map(({ address }) => addressRow(actor.councilId, address));
  const cases = inputs.map((input, index) => ({
    ...caseColumns(input),
    ...mapOptional((field) => storedText(actor, field, input[field])),
    id: newId(),
    councilId: actor.councilId,
    addressId: addresses[index].id,
    status: /** @type {const} */ ('open'),
    ...NO_VISITS,
    served: bit(false),
    createdBy: actor.id,
    createdAt: now,
    updatedAt: now,
    version: 1,
  }));
  await insertRows(db, 'addresses', addresses);
  await insertRows(db, 'cases', cases).catch(refuseTakenReference);
  await recordCaseEvents(
    work,
    cases.map(({ id }) => ({ caseId: id, kind: 'created', toStatus: 'open' })),
  );
  const ids = cases.map(({ id }) => id);
  await refreshOutstanding(work, ids);
  await announceCases(work, 'created', cases);
  return ids;
}

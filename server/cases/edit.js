/** @import { Address, AddressInput } from '../../domain/cases/address-schemas.js' */
/** @import { CaseEdits } from '../../domain/cases/case-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredChange } from './history.js' */
import { addressInput } from '../../domain/cases/address-schemas.js';
import { isOptional, isRestrictedField, TEXT_FIELDS } from '../../domain/cases/case-fields.js';
import { archivedRefusal } from '../../domain/cases/case-rules.js';
import { refuse, refuseIf } from '../http/refusal.js';
import { moveAddress } from './addresses.js';
import { caseColumns, refuseTakenReference, storedText } from './create.js';
import { recordCaseEvents } from './history.js';
import { addressOf, selectCases, textsOf } from './read.js';

const PLACE = /** @type {const} */ (['text', 'lat', 'lon', 'verified']);

/**
 * Moves the address only if it differs, since moving voids the check-ins that passed there.
 * @type {(work: Work, theCase: Tables['cases'], before: Address, after: AddressInput) => Promise<StoredChange[]>}
 */
async function editAddress(work, theCase, before, after) {
  if (PLACE.some((key) => before[key] !== (after[key] ?? null))) {
    const issue = addressInput.safeParse(after).error?.issues[0];
    if (issue) throw refuse(issue.message, ['address', ...issue.path].join('.'));
    await moveAddress(work, theCase.id, after);
    if (before.text === after.text) return [{ field: 'verification' }];
    return [{ field: 'address', from: before.text, to: after.text }];
  }

  const reason = after.unverifiedReason;
  if (before.verified || isRestrictedField(work.actor, 'unverifiedReason')) return [];
  if (!reason || reason === before.unverifiedReason) return [];
  await work.db
    .updateTable('addresses')
    .set({ unverifiedReason: reason })
    .where('id', '=', theCase.addressId)
    .execute();
  return [{ field: 'unverifiedReason', from: before.unverifiedReason, to: reason }];
}

/**
 * Applies a form's edits to a locked case, and answers whether anything changed. A restricted
 * field is not even compared, so a right guess looks like a wrong one.
 * @type {(work: Work, theCase: Tables['cases'], edits: CaseEdits) => Promise<boolean>}
 */
export async function editCase(work, theCase, edits) {
  const { db, actor } = work;
  const { id } = theCase;
  const row = await selectCases(db, actor, [id]).executeTakeFirstOrThrow();
  const address = addressOf(row);
  const before = textsOf(row);
  const fields = { ...before };
  for (const field of TEXT_FIELDS) {
    if (edits[field] === undefined || isRestrictedField(actor, field)) continue;
    if (isOptional(field)) fields[field] = storedText(actor, field, edits[field]);
    else fields[field] = edits[field] ?? before[field];
  }

  /** @type {StoredChange[]} */
  const changes = TEXT_FIELDS.filter((field) => fields[field] !== before[field]).map((field) => ({
    field,
    from: before[field],
    to: fields[field],
  }));
  if (edits.address) changes.push(...(await editAddress(work, theCase, address, edits.address)));
  if (changes.length === 0) return false;

  refuseIf(archivedRefusal(theCase.status));
  const columns = caseColumns({ ...fields, address: edits.address ?? address });
  // Of two stored references that look the same, one has kept an older key, and must stay editable.
  if (fields.reference === theCase.reference) columns.referenceKey = theCase.referenceKey;
  await db
    .updateTable('cases')
    .set(columns)
    .where('id', '=', id)
    .execute()
    .catch(refuseTakenReference);
  const { referenceOrder } = columns;
  if (referenceOrder !== theCase.referenceOrder) {
    await db.updateTable('tasks').set({ referenceOrder }).where('caseId', '=', id).execute();
  }
  await recordCaseEvents(work, [{ caseId: id, kind: 'edited', changes: JSON.stringify(changes) }]);
  return true;
}

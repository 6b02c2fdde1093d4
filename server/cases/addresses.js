/** @import { AddressInput } from '../../domain/cases/address-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { FINISHED_STATUSES } from '../../domain/tasks/task-filter.js';
import { bit, insertRows, newId } from '../db/rows.js';

/** @type {(councilId: string, address: AddressInput) => Tables['addresses']} */
export const addressRow = (councilId, address) => ({
  id: newId(),
  councilId,
  text: address.text,
  lat: address.lat ?? null,
  lon: address.lon ?? null,
  verified: bit(address.verified),
  approximate: bit(address.approximate),
  layer: address.layer ?? null,
  verifyConfidence: address.verifyConfidence ?? null,
  unverifiedReason: (!address.verified && address.unverifiedReason) || null,
});

/**
 * Gives a locked case and its unfinished tasks a new address, which voids their passes.
 * The caller raises the case's version and records its history.
 * @type {(work: Work, caseId: string, address: AddressInput) => Promise<void>}
 */
export async function moveAddress({ db, actor, now }, caseId, address) {
  const row = addressRow(actor.councilId, address);
  const moved = { addressId: row.id, updatedAt: now };
  await insertRows(db, 'addresses', [row]);
  await db
    .updateTable('cases')
    .set({ ...moved, addressVerified: row.verified })
    .where('id', '=', caseId)
    .execute();
  await db
    .updateTable('tasks')
    .set(moved)
    .where('caseId', '=', caseId)
    .where('status', 'not in', FINISHED_STATUSES)
    .execute();
}

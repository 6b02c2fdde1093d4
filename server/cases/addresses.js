/** @import { AddressInput, Place } from '../../domain/cases/address-schemas.js' */
/** @import { Point } from '../../domain/tasks/check-in.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { FINISHED_STATUSES } from '../../domain/tasks/task-filter.js';
import { bit, insertRows, newId } from '../db/rows.js';

/** @type {(row: Pick<Tables['addresses'], keyof Place>) => Place} */
export const placeOf = ({ text, lat, lon, verified, approximate }) => ({
  text,
  lat,
  lon,
  verified: Boolean(verified),
  approximate: Boolean(approximate),
});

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

/** @type {(work: Work, caseId: string) => Promise<unknown>} */
const keepFormerPositions = ({ db, now }, caseId) =>
  db
    .insertInto('former_positions')
    .columns(['taskId', 'until', 'lat', 'lon'])
    .expression(
      db
        .selectFrom('tasks as t')
        .innerJoin('addresses as a', 'a.id', 't.addressId')
        .select((eb) => ['t.id', eb.lit(now).as('until'), 'a.lat', 'a.lon'])
        .where('t.caseId', '=', caseId)
        .where('t.status', 'not in', FINISHED_STATUSES)
        .where('a.lat', 'is not', null),
    )
    .onConflict((clash) => clash.doNothing())
    .execute();

/**
 * Where a task's address stood at that time, if it has moved since.
 * @type {(work: Work, taskId: string, time: number) => Promise<Point | undefined>}
 */
export const formerPosition = ({ db }, taskId, time) =>
  db
    .selectFrom('former_positions')
    .select(['lat', 'lon'])
    .where('taskId', '=', taskId)
    .where('until', '>', time)
    .orderBy('until')
    .limit(1)
    .executeTakeFirst();

/**
 * Gives a locked case and its unfinished tasks a new address, which voids their passes.
 * The caller raises the case's version and records its history.
 * @type {(work: Work, caseId: string, address: AddressInput) => Promise<void>}
 */
export async function moveAddress(work, caseId, address) {
  const { db, actor, now } = work;
  await keepFormerPositions(work, caseId);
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

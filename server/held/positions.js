/** @import { Db } from '../db/tables.js' */

/**
 * All that a check-in says is where its author was, so only its time stays.
 * @type {(entry: { kind: string, body: object }) => object}
 */
export const withoutPosition = ({ kind, body }) => (kind === 'check_in' ? {} : body);

/** @type {(db: Db, councilId: string, userId: string) => Promise<void>} */
export async function eraseHeldPositions(db, councilId, userId) {
  const own = db
    .selectFrom('held_records')
    .select('id')
    .where('userId', '=', userId)
    .where('councilId', '=', councilId);
  await db
    .updateTable('held_entries')
    .set({ body: '{}' })
    .where('kind', '=', 'check_in')
    .where('recordId', 'in', own)
    .execute();
}

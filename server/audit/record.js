/** @import { Db } from '../db/tables.js' */
import { newId } from '../db/rows.js';

/**
 * @param {{ db: Db, now: number, actor: { id: string | null, councilId: string } }} work
 *   The actor's id is null for an operator's command.
 * @param {string} action Such as `task.location_lifted`.
 * @param {object} [entry]
 * @param {string} [entry.targetId]
 * @param {Record<string, unknown>} [entry.details] Never a name, an e-mail address or a
 *   coordinate: the log is append-only, and outlives a deletion. Name people by their ids.
 * @param {string} [entry.note] A typed reason, as restricted as any other note.
 */
export async function audit({ db, now, actor }, action, { targetId, details = {}, note } = {}) {
  await db
    .insertInto('audit_log')
    .values({
      id: newId(),
      councilId: actor.councilId,
      userId: actor.id,
      action,
      targetId,
      details: JSON.stringify(details),
      note,
      at: now,
    })
    .execute();
}

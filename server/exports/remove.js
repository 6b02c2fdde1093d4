/** @import { Transaction } from '../db/transact.js' */
import { enqueue } from '../jobs/queue.js';

export const REMOVE_FILE_JOB = 'export.remove_file';

/**
 * Removes all of a council's exports, since any of them may name a person whose data is being
 * deleted. The files go right after the commit.
 * @type {(transaction: Transaction, councilId: string) => Promise<void>}
 */
export async function removeExportsOf(transaction, councilId) {
  const removed = await transaction.db
    .deleteFrom('exports')
    .where('councilId', '=', councilId)
    .returning('fileKey')
    .execute();
  for (const { fileKey } of removed) await enqueue(transaction, REMOVE_FILE_JOB, fileKey);
}

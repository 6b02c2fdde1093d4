/** @import { Transaction } from '../db/transact.js' */
import { enqueue } from '../jobs/queue.js';

export const REMOVE_FILE_JOB = 'export.remove_file';

/**
 * Removes a person's exports in one council. Their files go right after the commit.
 * @type {(transaction: Transaction, councilId: string, userId: string) => Promise<void>}
 */
export async function removeExportsOf(transaction, councilId, userId) {
  const removed = await transaction.db
    .deleteFrom('exports')
    .where('userId', '=', userId)
    .where('councilId', '=', councilId)
    .returning('fileKey')
    .execute();
  for (const { fileKey } of removed) await enqueue(transaction, REMOVE_FILE_JOB, fileKey);
}

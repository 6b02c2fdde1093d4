/** @import { Transaction } from '../db/transact.js' */
import { sql } from 'kysely';
import { setCreditorOfLines } from './attribution.js';
import { recountBalances } from './balances.js';
import { lockFinance, readBooks, todayIn } from './books.js';
import { refreshOutstanding } from './outstanding.js';
import { rebuildSums } from './sums.js';

/** @type {(transaction: Transaction, councilId: string) => Promise<void>} */
export async function refreshCouncilOutstanding(transaction, councilId) {
  await lockFinance(transaction, councilId);
  const cases = await transaction.db
    .selectFrom('cases')
    .select('id')
    .where('councilId', '=', councilId)
    .orderBy('id')
    .execute();
  await refreshOutstanding(
    { ...transaction, actor: { councilId } },
    cases.map(({ id }) => id),
  );
}

/**
 * Derives a council's roll-ups afresh from its lines, cases and their events.
 * @type {(transaction: Transaction, councilId: string) => Promise<void>}
 */
export async function rebuildFinance(transaction, councilId) {
  const { db } = transaction;
  const today = todayIn(await readBooks(db, councilId), transaction.now);
  await recountBalances(db, 'councilId', [councilId], today);
  await lockFinance(transaction, councilId);
  await setCreditorOfLines(db, sql`l."councilId" = ${councilId}`);
  await rebuildSums(db, councilId);
  await db.deleteFrom('outstanding_changes').where('councilId', '=', councilId).execute();
  await db
    .deleteFrom('case_outstanding')
    .where('caseId', 'in', db.selectFrom('cases').select('id').where('councilId', '=', councilId))
    .execute();
  await refreshCouncilOutstanding(transaction, councilId);
}

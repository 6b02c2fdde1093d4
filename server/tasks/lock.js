/** @import { Db } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { prepare } from '../db/prepare.js';

/** @param {Db} db @param {string} councilId @param {string[]} taskIds */
const lockCasesOf = (db, councilId, taskIds) =>
  db
    .selectFrom('cases')
    .select('id')
    .where('councilId', '=', councilId)
    .where('id', 'in', db.selectFrom('tasks').select('caseId').where('id', 'in', taskIds))
    .orderBy('id')
    .forNoKeyUpdate();

const lockCaseOf = prepare(
  /** @param {Db} db @param {{ councilId: string, id: string }} values */
  (db, { councilId, id }) => lockCasesOf(db, councilId, [id]),
);

/**
 * Holds the tasks' cases until the commit. Read the tasks afterwards, in a statement of their own.
 * @type {(work: Work, ids: string[]) => Promise<void>}
 */
export async function lockTasks({ context, db, actor: { councilId } }, ids) {
  if (!context.database.locksRows) return;
  await (ids.length === 1
    ? lockCaseOf(db, { councilId, id: ids[0] })
    : lockCasesOf(db, councilId, ids).execute());
}

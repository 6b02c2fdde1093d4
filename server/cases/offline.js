/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { LIMITS } from '../../domain/limits.js';
import { inCouncil } from '../db/in-council.js';
import { tasksToCache } from '../tasks/offline.js';
import { caseHolder } from './access.js';

/** Someone can have several tasks on a case, so their 500 cases can take more tasks to reach. */
const TASKS_PER_CASE = 3;

/**
 * The cases that a phone keeps, by priority: those of the person's tasks, then the newest others.
 * @type {(db: Db, actor: Member, now: number) => Promise<string[]>}
 */
export async function casesToCache(db, actor, now) {
  const most = LIMITS.copiedItems;
  const holderId = caseHolder(actor);
  // Seeing everyone's tasks does not show their cases.
  const tasks = holderId
    ? await tasksToCache(db, actor, now, 'mine', most * TASKS_PER_CASE)
    : await tasksToCache(db, actor, now);
  const ids = new Set(tasks.map(({ caseId }) => caseId));
  if (ids.size < most) {
    const latest = db
      .selectFrom('cases')
      .select('id')
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(most);
    const newest = await (
      holderId
        ? latest.where('createdBy', '=', holderId).where(inCouncil('councilId', actor.councilId))
        : latest.where('councilId', '=', actor.councilId)
    ).execute();
    for (const { id } of newest) ids.add(id);
  }
  return [...ids].slice(0, most);
}

// Two open tasks of one type on a case send two agents to one door.
/** @import { TaskType } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import difference from 'lodash/difference.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { visibleCases } from '../cases/access.js';
import { Refusal } from '../http/refusal.js';

/**
 * The types of the open tasks on these cases, whoever holds them. It tells no more of those tasks.
 * @type {(db: Db, actor: Member, caseIds: string[]) => Promise<{ caseId: string, type: TaskType }[]>}
 */
export const readOpenTypes = (db, actor, caseIds) =>
  visibleCases(db, actor, caseIds)
    .innerJoin('tasks as t', 't.caseId', 'c.id')
    .select(['t.caseId', 't.type'])
    .distinct()
    .where('t.rank', '<=', LAST_OPEN_RANK)
    .execute();

/**
 * Refuses a second open task on any case but the accepted ones. The caller holds the cases, so of
 * two managers who share them out at once, the later one sees the other's tasks.
 * @type {(work: Work, caseIds: string[], type: TaskType, accepted: string[]) => Promise<void>}
 */
export async function refuseDoubles({ db, actor }, caseIds, type, accepted) {
  const others = difference(caseIds, accepted);
  const open = others.length > 0 ? await readOpenTypes(db, actor, others) : [];
  if (open.some((task) => task.type === type)) throw new Refusal(409, 'task_exists');
}

/** @import { Db } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { StoredTaskDetail } from './read.js' */
import { prepareLock } from '../db/dialect.js';
import { inCouncil } from '../db/in-council.js';
import { found } from '../http/refusal.js';
import { presentEvents, selectEventsOfTask } from './events.js';
import { presentTask, selectTask } from './read.js';

/** @param {Db} db @param {string} councilId @param {string[]} taskIds */
const casesOfTasks = (db, councilId, taskIds) =>
  db
    .selectFrom('cases')
    .select('id')
    .where(inCouncil('councilId', councilId))
    .where('id', 'in', db.selectFrom('tasks').select('caseId').where('id', 'in', taskIds))
    .orderBy('id');

/**
 * Holds the tasks' cases until the commit. Read the tasks afterwards, in a statement of their own.
 * @type {(work: Work, ids: string[]) => Promise<unknown>}
 */
export const lockTasks = ({ context, db, actor }, ids) =>
  context.database.forUpdate(casesOfTasks(db, actor.councilId, ids)).execute();

const lockCaseOfTask = prepareLock(
  /** @param {Db} db @param {{ councilId: string, id: string }} values */
  (db, { councilId, id }) => casesOfTasks(db, councilId, [id]),
);

/**
 * Locks and reads any task of the council, in one round trip: all field work begins so.
 * @type {(work: Work, id: string) => Promise<StoredTaskDetail>}
 */
export async function holdTask(work, id) {
  const { context, db, actor } = work;
  const { councilId } = actor;
  const [, [row], events] = await context.database.together([
    () => lockCaseOfTask(work, { councilId, id }),
    () => selectTask(db, { councilId, id }),
    () => selectEventsOfTask(db, { councilId, taskId: id }),
  ]);
  return { ...presentTask(found(row), actor), events: presentEvents(events, actor, row) };
}

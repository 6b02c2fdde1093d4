/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { caseHolder, visibleCases } from '../cases/access.js';

/** @typedef {Pick<Member, 'id' | 'councilId' | 'permissions'>} Reader */

/**
 * The same cases as `visibleCases`, for reading all of them: it starts from the person's own few,
 * instead of testing each of the council's.
 * @param {Db} db
 * @param {Reader} actor
 */
export function everyVisibleCase(db, actor) {
  if (!caseHolder(actor)) return visibleCases(db, actor);
  const created = db.selectFrom('cases').select('id').where('createdBy', '=', actor.id);
  const tasks = db.selectFrom('tasks').select('caseId as id').where('assigneeId', '=', actor.id);
  return visibleCases(db, actor).where('c.id', 'in', created.union(tasks));
}

/**
 * The lines (`l`) of the cases (`c`) that a person may see.
 * @param {Db} db
 * @param {Reader} actor
 */
export const visibleLines = (db, actor) =>
  visibleCases(db, actor)
    .innerJoin('finance_lines as l', 'l.caseId', 'c.id')
    .where('l.councilId', '=', actor.councilId);

/** @param {ReturnType<typeof visibleLines>} lines */
export const withAgent = (lines) =>
  lines
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'l.councilId').onRef('m.userId', '=', 'l.agentId'),
    )
    .select('m.fullName as agentName');

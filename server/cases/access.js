/** @import { ExpressionBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { can } from '../../domain/permissions.js';
import { notFound } from '../http/refusal.js';

/** @typedef {ExpressionBuilder<Tables & { c: Tables['cases'] }, 'c'>} CaseExpression */

/**
 * The cases (`c`) that a person may see. Every query about cases starts here.
 * @param {Db} db
 * @param {Pick<Member, 'id' | 'councilId' | 'permissions'>} actor
 */
export const visibleCases = (db, actor) =>
  db
    .selectFrom('cases as c')
    .where('c.councilId', '=', actor.councilId)
    .$if(!can(actor, 'case.view_all'), (query) =>
      query.where((eb) =>
        eb.or([
          eb('c.createdBy', '=', actor.id),
          eb.exists(
            eb
              .selectFrom('tasks')
              .select('tasks.id')
              .whereRef('tasks.caseId', '=', 'c.id')
              .where('tasks.assigneeId', '=', actor.id),
          ),
        ]),
      ),
    );

/**
 * The case is the unit of locking: a write to it, or to its tasks, files or money, holds it first.
 * @type {(work: Work, ids: string[]) => Promise<Tables['cases'][]>}
 */
export async function lockCases({ context, db, actor }, ids) {
  const query = visibleCases(db, actor).selectAll('c').where('c.id', 'in', ids).orderBy('c.id');
  const rows = await context.database.forUpdate(query).execute();
  if (rows.length < new Set(ids).size) throw notFound();
  return rows;
}

/** @import { RawBuilder, SelectQueryBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
/** @import { Work } from '../http/write.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';
import { inCouncil } from '../db/in-council.js';
import { notFound } from '../http/refusal.js';

/**
 * Whose cases someone is kept to: nobody's in particular for those who may see them all.
 * @param {Pick<Member, 'id' | 'permissions'>} actor
 */
export const caseHolder = (actor) => (can(actor, 'case.view_all') ? undefined : actor.id);

/**
 * The person created the case (`c`) or has a task on it. The offset makes PostgreSQL look at that
 * case's tasks, where it would otherwise read every task that the person ever had.
 * @type {(userId: string) => RawBuilder<boolean>}
 */
export const isCaseOf = (userId) => sql`(c."createdBy" = ${userId} or exists (
  select 1 from tasks where "caseId" = c.id and "assigneeId" = ${userId} limit 1 offset 0))`;

/** @type {(userId: string, councilId: string) => RawBuilder<unknown>} */
const assignedCaseIds = (userId, councilId) =>
  sql`select "caseId" as id from tasks where "assigneeId" = ${userId} and "councilId" = ${councilId}`;

/**
 * The same condition, for going through many cases: it reads the person's tasks once.
 * @type {(userId: string, councilId: string) => RawBuilder<boolean>}
 */
export const amongCasesOf = (userId, councilId) =>
  sql`(c."createdBy" = ${userId} or c.id in (${assignedCaseIds(userId, councilId)}))`;

/**
 * The ids of the same cases, for reading all of them.
 * @type {(userId: string, councilId: string) => RawBuilder<{ id: string }>}
 */
export const caseIdsOf = (userId, councilId) => sql`(${assignedCaseIds(userId, councilId)}
  union select id from cases where "createdBy" = ${userId} and "councilId" = ${councilId})`;

/**
 * The cases (`c`) that a person may see.
 * @param {Db} db
 * @param {Pick<Member, 'id' | 'councilId' | 'permissions'>} actor
 * @param {string[]} [ids] Only among these, of which there is at least one.
 */
export function visibleCases(db, actor, ids) {
  const cases = db.selectFrom('cases as c');
  const query = ids
    ? cases.where('c.id', 'in', ids).where(inCouncil('c.councilId', actor.councilId))
    : cases.where('c.councilId', '=', actor.councilId);
  return caseHolder(actor) ? query.where(isCaseOf(actor.id)) : query;
}

/**
 * The case is the unit of locking: a write to it, or to its tasks, files or money, holds it first.
 * @type {(work: Work, ids: string[]) => Promise<Tables['cases'][]>}
 */
export async function lockCases({ context, db, actor }, ids) {
  const query = visibleCases(db, actor, ids).selectAll('c').orderBy('c.id');
  const rows = await context.database.forUpdate(query).execute();
  if (rows.length < new Set(ids).size) throw notFound();
  return rows;
}

/**
 * Holds a council's cases among those that a query names, whoever may see them. Every writer takes
 * them in the order of their ids, so that two cannot wait for each other.
 * @type {(transaction: Transaction, councilId: string, caseIds: SelectQueryBuilder<{}, never, { caseId: string }>) => Promise<unknown>}
 */
export function lockCasesAmong({ context, db }, councilId, caseIds) {
  const cases = db
    .selectFrom('cases')
    .select('id')
    .where(inCouncil('councilId', councilId))
    .where('id', 'in', caseIds)
    .orderBy('id');
  return context.database.forUpdate(cases).execute();
}

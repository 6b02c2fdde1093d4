/** @import { InferResult, RawBuilder, SelectQueryBuilder } from 'kysely' */
/** @import { Case } from '../../domain/cases/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import { restrict, TEXT_FIELDS } from '../../domain/cases/case-fields.js';
import { ACTIVE_STATUSES } from '../../domain/cases/case-rules.js';
import { toDecimal } from '../../domain/finance/money.js';
import { can } from '../../domain/permissions.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { toIso } from '../../domain/time.js';
import { balanceOf } from '../finance/balances.js';
import { progressOf } from '../tasks/progress.js';
import { visibleCases } from './access.js';
import { placeOf } from './addresses.js';

/** The case (`c`) is active. The statuses are written out, or no partial index could match. */
export const IS_ACTIVE = sql`c.status in (${sql.join(ACTIVE_STATUSES.map((status) => sql.lit(status)))})`;

/**
 * A cancelled task counts for nothing, unless the agent had served the case before she heard. The
 * offset is there for the same reason as in `isCaseOf`.
 * @type {RawBuilder<boolean>}
 */
export const AWAITS_TASK = sql`(c.status = 'open' and c.served = 0
  and not exists (select 1 from tasks where "caseId" = c.id and status <> 'cancelled' limit 1 offset 0))`;

/**
 * The least value of a column among the case's open tasks. `min` would take longer to plan.
 * @type {(column: 'returnOn' | 'blockedReason', mayHaveOne: RawBuilder<unknown>) => RawBuilder<string | null>}
 */
const ofOpenTasks = (column, mayHaveOne) => sql`case when ${mayHaveOne} then (
  select ${sql.ref(column)} from tasks where "caseId" = c.id and ${sql.ref(column)} is not null
    and rank <= ${sql.lit(LAST_OPEN_RANK)} order by 1 limit 1) end`;

/** A day of return is part of a visit, so whoever sees the case may read it. */
const RETURN_ON = ofOpenTasks('returnOn', sql`c.attempts > 0 and ${IS_ACTIVE}`);

/**
 * The reason is a note on a task that may be anyone's, so it takes both flags.
 * @type {(actor: Member) => RawBuilder<string | null>}
 */
const blockedReasonFor = (actor) =>
  can(actor, 'case.view_parties') && can(actor, 'task.view_all')
    ? ofOpenTasks('blockedReason', IS_ACTIVE)
    : sql`null`;

/** @param {SelectQueryBuilder<Tables & { c: Tables['cases'] }, 'c', {}>} cases @param {Member} actor */
export const withAddresses = (cases, actor) =>
  cases
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(['c.id', 'c.status', 'c.createdBy', 'c.createdAt', 'c.updatedAt', 'c.version'])
    .select(TEXT_FIELDS.map((name) => /** @type {const} */ (`c.${name}`)))
    .select(['a.text', 'a.lat', 'a.lon', 'a.verified', 'a.approximate', 'a.layer'])
    .select(['a.verifyConfidence', 'a.unverifiedReason', 'c.linesTotal'])
    .select(['c.attempts', 'c.lastOutcome', 'c.lastVisitAt', 'c.served'])
    .select(AWAITS_TASK.as('awaitsTask'))
    .select(RETURN_ON.as('returnOn'))
    .select(blockedReasonFor(actor).as('blockedReason'));

/** @param {Db} db @param {Member} actor @param {string[]} [ids] */
export const selectCases = (db, actor, ids) => withAddresses(visibleCases(db, actor, ids), actor);

/** @typedef {InferResult<ReturnType<typeof selectCases>>[number]} CaseRow */

/** @param {CaseRow} row */
export const addressOf = (row) => ({
  ...placeOf(row),
  layer: row.layer,
  verifyConfidence: row.verifyConfidence,
  unverifiedReason: row.unverifiedReason,
});

/** @param {CaseRow} row */
export const textsOf = (row) => ({
  ...pick(row, TEXT_FIELDS),
  amountDue: toDecimal(row.amountDue),
});

/** @type {(row: CaseRow, actor: Member) => Case} */
export function presentCase(row, actor) {
  return {
    id: row.id,
    status: row.status,
    ...restrict(actor, { ...textsOf(row), balance: balanceOf(row) }),
    progress: progressOf(row),
    served: Boolean(row.served),
    awaitsTask: Boolean(row.awaitsTask),
    returnOn: row.returnOn ?? undefined,
    blockedReason: row.blockedReason ?? undefined,
    address: restrict(actor, addressOf(row)),
    createdBy: row.createdBy,
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
    version: row.version,
  };
}

/**
 * The visible cases among these, in the order of their ids.
 * @type {(db: Db, actor: Member, ids: string[]) => Promise<Case[]>}
 */
export async function readVisibleCases(db, actor, ids) {
  if (ids.length === 0) return [];
  const rows = await selectCases(db, actor, ids).orderBy('c.id').execute();
  return rows.map((row) => presentCase(row, actor));
}

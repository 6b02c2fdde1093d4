/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { isRestrictedField } from '../../domain/cases/case-fields.js';
import { creditorKey } from '../../domain/cases/case-rules.js';
import { visibleCases } from '../cases/access.js';

/**
 * The lines (`l`) of the cases (`c`) that a person may see.
 * @param {Db} db
 * @param {Pick<Member, 'id' | 'councilId' | 'permissions'>} actor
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

/**
 * A line (`l`) is this creditor's. None is, for someone who may not learn their names.
 * @type {(actor: Member, creditor: string) => RawBuilder<boolean>}
 */
export const isOfCreditor = (actor, creditor) =>
  isRestrictedField(actor, 'creditorName')
    ? sql.lit(false)
    : sql`l."creditorKey" = ${creditorKey(creditor)}`;

/** @import { Case } from '../../domain/case-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { toDecimal } from '../../domain/money.js';
import { can, canSeeAmountDue } from '../../domain/permissions.js';
import { toIso } from '../../domain/time.js';
import { found } from '../http/refusal.js';
import { visibleCases } from './access.js';

/** @param {Db} db @param {Member} actor */
export const selectCases = (db, actor) =>
  visibleCases(db, actor)
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(['c.id', 'c.reference', 'c.court', 'c.status', 'c.creditorName', 'c.debtorName'])
    .select(['c.amountDue', 'c.createdBy', 'c.createdAt', 'c.updatedAt', 'c.version'])
    .select(['a.text', 'a.lat', 'a.lon', 'a.verified', 'a.approximate', 'a.layer'])
    .select(['a.verifyConfidence', 'a.unverifiedReason']);

/** @type {(row: import('kysely').InferResult<ReturnType<typeof selectCases>>[number], actor: Member) => Case} */
export function presentCase(row, actor) {
  const seesParties = can(actor, 'case.view_parties');
  return {
    ...row,
    creditorName: seesParties ? row.creditorName : null,
    debtorName: seesParties ? row.debtorName : null,
    amountDue: canSeeAmountDue(actor) ? toDecimal(row.amountDue) : null,
    address: {
      ...row,
      verified: Boolean(row.verified),
      approximate: Boolean(row.approximate),
      unverifiedReason: seesParties ? row.unverifiedReason : null,
    },
    createdAt: toIso(row.createdAt),
    updatedAt: toIso(row.updatedAt),
  };
}

/** @type {(db: Db, actor: Member, id: string) => Promise<Case>} */
export const readCase = async (db, actor, id) =>
  presentCase(found(await selectCases(db, actor).where('c.id', '=', id).executeTakeFirst()), actor);

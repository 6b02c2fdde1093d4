/** @import { RawBuilder } from 'kysely' */
/** @import { CreditorsQuery, CreditorTotals } from '../../domain/finance/creditor-schemas.js' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import * as z from 'zod';
import { creditorKey } from '../../domain/cases/case-rules.js';
import { can } from '../../domain/permissions.js';
import { searchWords } from '../../domain/text.js';
import { amongCasesOf } from '../cases/access.js';
import { columnHolds } from '../cases/search.js';
import { readCursor, toPage } from '../http/paging.js';
import { forbidden } from '../http/refusal.js';
import { ownLines, rolledUp, sums } from './report-rows.js';
import { lineAsTotals } from './sums.js';
import { presentTotals } from './totals.js';

/** @typedef {Pick<Member, 'id' | 'councilId' | 'permissions'>} Reader */

/**
 * One of a creditor's spellings: that of its oldest case, or else of one that it had. It is null
 * for a creditor of whom the person sees no case.
 * @type {(actor: Reader, key: string | RawBuilder<unknown>) => RawBuilder<string | null>}
 */
export function nameOfCreditor(actor, key) {
  const { id, councilId } = actor;
  const seen = can(actor, 'case.view_all') ? sql.lit(true) : amongCasesOf(id, councilId);
  return sql`coalesce((
      select c."creditorName" from cases as c
      where c."councilId" = ${councilId} and c."creditorKey" = ${key} and ${seen}
      order by c."createdAt", c.id limit 1), (
      select min(f."creditorName") from former_creditors as f join cases as c on c.id = f."caseId"
      where f."councilId" = ${councilId} and f."creditorKey" = ${key} and ${seen}))`;
}

/** @type {(db: Db, actor: Reader, period: Period) => RawBuilder<unknown>} */
const figuresOf = (db, actor, period) =>
  can(actor, 'case.view_all')
    ? rolledUp('creditor_sums', actor.councilId, period)
    : sql`select "creditorKey", ${lineAsTotals} from ${ownLines(db, actor, period)}`;

/**
 * Each creditor that money moved for, the most billed first.
 * @param {Db} db
 * @param {Reader} actor
 * @param {Omit<CreditorsQuery, 'cursor' | 'limit'>} filter
 * @param {{ offset: number, limit: number }} [page] Without it, all of them.
 * @returns {Promise<CreditorTotals[]>}
 */
export async function readCreditors(db, actor, { from, to, q, creditor }, page) {
  const key = sql.ref('creditorKey');
  const words = searchWords(q);
  const wanted = [
    creditor === undefined ? sql.lit(true) : sql`${key} = ${creditorKey(creditor)}`,
    words.length === 0 ? sql.lit(true) : columnHolds('creditorKey', words),
  ];
  /** @type {RawBuilder<{ id: string, creditorName: string, billed: string, costs: string, collected: string }>} */
  const query = sql`
    select id, ${nameOfCreditor(actor, sql.ref('totals.id'))} as "creditorName", billed, costs, collected
    from (
      select ${key} as id, ${sums}, sum(billed) as first, sum(collected) as second
      from (${figuresOf(db, actor, { from, to })}) as figures
      where ${sql.join(wanted, sql` and `)}
      group by ${key} having sum(billed) <> 0 or sum(costs) <> 0 or sum(collected) <> 0
      order by first desc, second desc, id
      ${page ? sql`limit ${page.limit} offset ${page.offset}` : sql``}) as totals
    order by first desc, second desc, id`;
  const { rows } = await query.execute(db);
  return rows.map((row) => ({ ...row, ...presentTotals(row) }));
}

/** @param {Db} db @param {Reader} actor @param {CreditorsQuery} query */
export async function listCreditors(db, actor, { cursor, limit, ...filter }) {
  if (!can(actor, 'case.view_parties')) throw forbidden();
  // All are summed for every page, so a count serves as the position, and keeps names out of it.
  const offset = readCursor(cursor, z.int().nonnegative()) ?? 0;
  const rows = await readCreditors(db, actor, filter, { offset, limit: limit + 1 });
  return toPage(rows, limit, () => offset + limit);
}

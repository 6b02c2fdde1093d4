/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { CREDITORS_OFFERED } from '../../domain/cases/creditors.js';
import { searchWords } from '../../domain/text.js';
import { caseHolder, caseIdsOf } from './access.js';
import { columnHolds } from './search.js';

/** @typedef {(councilId: string, matches: RawBuilder<boolean>) => RawBuilder<{ name: string }>} Names */

/**
 * It hops from one creditor to the next in the index, since grouping would read every case.
 * @type {Names}
 */
const ofCouncil = (councilId, matches) => sql`
  with recursive keys (key, place) as (
    select min(c."creditorKey"), 1 from cases as c where c."councilId" = ${councilId} and ${matches}
    union all
    select (select c."creditorKey" from cases as c
      where c."councilId" = ${councilId} and c."creditorKey" > keys.key and ${matches}
      order by c."creditorKey" limit 1), place + 1
    from keys where key is not null and place < ${CREDITORS_OFFERED})
  select (select c."creditorName" from cases as c
    where c."councilId" = ${councilId} and c."creditorKey" = keys.key
    order by c."createdAt", c.id limit 1) as name
  from keys where key is not null order by place`;

/** @type {(holderId: string) => Names} */
const ofHolder = (holderId) => (councilId, matches) => sql`
  select name from (
    select c."creditorKey" as key, c."creditorName" as name,
      row_number() over (partition by c."creditorKey" order by c."createdAt", c.id) as place
    from ${caseIdsOf(holderId, councilId)} as held cross join cases as c
    where c.id = held.id and ${matches}) as named
  where place = 1 order by key limit ${CREDITORS_OFFERED}`;

/**
 * The creditors of the cases that this person may see, each as the oldest of them spells it.
 * @type {(db: Db, actor: Member, q: string | undefined) => Promise<string[]>}
 */
export async function listCreditors(db, actor, q) {
  const words = searchWords(q);
  const matches = words.length > 0 ? columnHolds('c.creditorKey', words) : sql.lit(true);
  const holderId = caseHolder(actor);
  const query = (holderId ? ofHolder(holderId) : ofCouncil)(actor.councilId, matches);
  return (await query.execute(db)).rows.map(({ name }) => name);
}

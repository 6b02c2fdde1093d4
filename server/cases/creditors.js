/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { CREDITORS_OFFERED } from '../../domain/cases/creditors.js';
import { searchWords } from '../../domain/text.js';
import { caseHolder, caseIdsOf } from './access.js';
import { columnHolds } from './search.js';

/**
 * The creditors of the cases that this person may see, each as the oldest of them spells it. It hops
 * from one creditor to the next in the index, since grouping would read every case.
 * @type {(db: Db, actor: Member, q: string | undefined) => Promise<string[]>}
 */
export async function listCreditorNames(db, actor, q) {
  const words = searchWords(q);
  const matches = words.length > 0 ? columnHolds('c.creditorKey', words) : sql`true`;
  // Inside `coalesce`, both databases gather her cases once, and not again at each hop.
  const isHeld = caseHolder(actor)
    ? sql`coalesce(c.id in ${caseIdsOf(actor.id, actor.councilId)}, false)`
    : sql`true`;
  const visible = sql`cases as c where c."councilId" = ${actor.councilId} and ${isHeld}`;
  /** @param {RawBuilder<unknown>} key */
  const firstAfter = (key) => sql`(select c."creditorKey" from ${visible}
    and c."creditorKey" > ${key} and ${matches} order by c."creditorKey" limit 1)`;
  /** @type {RawBuilder<{ name: string }>} */
  const query = sql`
    with recursive keys (key, place) as (
      select ${firstAfter(sql`''`)}, 1
      union all
      select ${firstAfter(sql`keys.key`)}, place + 1
      from keys where key is not null and place < ${CREDITORS_OFFERED})
    select (select c."creditorName" from ${visible} and c."creditorKey" = keys.key
      order by c."createdAt", c.id limit 1) as name
    from keys where key is not null order by place`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

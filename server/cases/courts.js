/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { LIMITS } from '../../domain/limits.js';
import { caseHolder, isCaseOf } from './access.js';

/**
 * The courts of the cases that this person may see. It hops from one court to the next in the
 * index, since `distinct` would read every case.
 * @type {(db: Db, actor: Member) => Promise<string[]>}
 */
export async function listCourts(db, actor) {
  const visible = caseHolder(actor) ? isCaseOf(actor.id) : sql`true`;
  /** @type {RawBuilder<{ name: string }>} */
  const query = sql`
    with recursive courts (name) as (
      select cast('' as text)
      union all
      select (select c.court from cases as c
        where c."councilId" = ${actor.councilId} and c.court > courts.name and ${visible}
        order by c.court limit 1)
      from courts where name is not null)
    select name from courts where name <> '' limit ${LIMITS.bulk}`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

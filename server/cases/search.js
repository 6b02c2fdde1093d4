/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';

/**
 * Up to this many cases, it is quicker to fetch them, or their tasks, and sort those. With more, a
 * list is read in its own order until the page is full.
 */
export const FEW_CASES = 2000;

/**
 * The case (`c`) holds every word, in what this person may see of it. There is at least one word.
 * @type {(actor: Pick<Member, 'permissions'>, words: string[]) => RawBuilder<boolean>}
 */
export function holdsWords(actor, words) {
  const text = sql.ref(can(actor, 'case.view_parties') ? 'c.searchAll' : 'c.searchRestricted');
  const conditions = words.map(
    (word) => sql`${text} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

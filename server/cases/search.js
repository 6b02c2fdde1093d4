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
 * There is at least one word.
 * @type {(column: string, words: string[]) => RawBuilder<boolean>}
 */
export function columnHolds(column, words) {
  const conditions = words.map(
    (word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * The case (`c`) holds every word, in what this person may see of it.
 * @type {(actor: Pick<Member, 'permissions'>, words: string[]) => RawBuilder<boolean>}
 */
export const holdsWords = (actor, words) =>
  columnHolds(can(actor, 'case.view_parties') ? 'c.searchAll' : 'c.searchRestricted', words);

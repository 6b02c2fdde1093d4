/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';

/**
 * The condition under which a case (`c`) holds every word, in the text that this person may search.
 * @param {Database} _database
 * @param {Member} actor
 * @param {string[]} words From `searchWords`; at least one.
 * @returns {import('kysely').RawBuilder<boolean>}
 */
export function caseMatches(_database, actor, words) {
  const column = sql.ref(can(actor, 'case.view_parties') ? 'c.searchAll' : 'c.searchRestricted');
  const patterns = words.map((word) => `%${word.replace(/[%_!]/g, '!$&')}%`);
  const conditions = patterns.map((pattern) => sql`${column} like ${pattern} escape '!'`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

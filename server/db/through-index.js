/** @import { RawBuilder } from 'kysely' */
/** @import { Tables } from './tables.js' */
import { sql } from 'kysely';

/**
 * A table, read through one of its indexes. SQLite keeps no statistics here, and left to itself
 * takes the narrowest index that fits. PostgreSQL needs no telling.
 * @template {keyof Tables} Name
 * @param {boolean} onSqlite
 * @param {Name} table
 * @param {string} index
 * @returns {RawBuilder<Tables[Name]>}
 */
export const throughIndex = (onSqlite, table, index) =>
  onSqlite
    ? sql`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`
    : sql`${sql.id(table)}`;

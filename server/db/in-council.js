/** @import { RawBuilder } from 'kysely' */
import { sql } from 'kysely';

/**
 * The council's boundary, for a query that names its rows by id. Given a plain `=`, SQLite takes
 * the council for the narrower index and reads all of it.
 * @type {(column: string, councilId: string) => RawBuilder<boolean>}
 */
export const inCouncil = (column, councilId) =>
  sql`coalesce(${sql.ref(column)} = ${councilId}, false)`;

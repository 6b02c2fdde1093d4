/** @import { Database } from './dialect.js' */
import { sql } from 'kysely';
import { openDatabase } from './dialect.js';
import { refuseSharedSessions } from './postgres.js';

/**
 * Opens the database of the settings, or says which setting leads nowhere.
 * @type {(place: Parameters<typeof openDatabase>[0]) => Promise<Database>}
 */
export async function reachDatabase(place) {
  /** @type {Database | undefined} */
  let database;
  try {
    if (place.databaseUrl) await refuseSharedSessions(place.databaseUrl);
    database = openDatabase(place);
    await sql`select 1`.execute(database.db);
    return database;
  } catch (error) {
    await database?.close();
    const { message, code } = /** @type {NodeJS.ErrnoException} */ (error);
    const what = place.databaseUrl ? 'DATABASE_URL: PostgreSQL' : `DATA_DIR: ${place.databaseFile}`;
    throw new Error(`${what} cannot be opened (${message || code}).`, { cause: error });
  }
}

/** @import { Database } from '../dialect.js' */
/** @import { Db } from '../tables.js' */
import { sql } from 'kysely';
import { openDatabase } from '../dialect.js';
import { applyMigrations, readFormat } from '../migrate.js';
import { reachDatabase } from '../reach.js';
import { sealSqlite, snapshotSqlite } from '../sqlite-file.js';
import { copyRows } from './rows.js';

/**
 * @template T
 * @param {string} databaseFile
 * @param {(db: Db) => Promise<T>} read
 */
export function readSqlite(databaseFile, read) {
  const { db, close } = openDatabase({ databaseFile }, { readOnly: true });
  return read(db).finally(close);
}

/** @type {(postgres: Database, databaseFile: string) => Promise<void>} */
async function snapshotPostgres(postgres, databaseFile) {
  const copy = await reachDatabase({ databaseFile });
  await postgres
    .longTransaction(async (source) => {
      await sql`set transaction isolation level repeatable read, read only`.execute(source);
      await copy.transaction(async (target) => {
        await applyMigrations(target, copy, await readFormat(source, 'postgres'));
        await copyRows({ db: source, kind: 'postgres' }, { db: target, kind: 'sqlite' });
      });
    })
    .finally(copy.close);
  await sealSqlite(databaseFile);
}

/**
 * Writes either database to a new SQLite file, as of one instant, while others write to it.
 * @type {(database: Database, place: { databaseFile: string }, file: string) => Promise<void>}
 */
export const snapshotDatabase = (database, { databaseFile }, file) =>
  database.kind === 'postgres'
    ? snapshotPostgres(database, file)
    : snapshotSqlite(databaseFile, file);

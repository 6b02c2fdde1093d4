/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { applyMigrations, readFormat } from '../db/migrate.js';
import { copyRows } from './copy-rows.js';
import { readSqlite } from './manifest.js';

/**
 * Each server keeps a connection of this name open, for live hints.
 * @param {Database} postgres
 */
export async function refuseRunningServers({ db }) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = 'owm_hints'`.execute(db);
  if (rows.length > 0) throw new Error('An owm server is running on DATABASE_URL. Stop it first.');
}

/** @type {(db: Db, schema: string) => Promise<void>} */
async function moveToSchema(db, schema) {
  await sql`create schema ${sql.id(schema)}`.execute(db);
  const { rows } = await sql`
    select format('table %I', tablename) as name from pg_tables where schemaname = current_schema
    union all
    select format('function %s', oid::regprocedure) from pg_proc
    where pronamespace = to_regnamespace(quote_ident(current_schema))
      and oid not in (select objid from pg_depend where deptype = 'e')`.execute(db);
  for (const row of rows) {
    await sql`alter ${sql.raw(Object(row).name)} set schema ${sql.id(schema)}`.execute(db);
  }
}

/**
 * Without statistics, the first queries would be planned for empty tables.
 * @param {Db} db
 */
async function analyzeTables(db) {
  const tables = sql`select tablename from pg_tables where schemaname = current_schema`;
  const names = (await tables.execute(db)).rows.map((row) => sql.id(Object(row).tablename));
  await sql`analyze ${sql.join(names)}`.execute(db);
}

/**
 * Fills PostgreSQL from a SQLite file in one transaction, so that a failure changes nothing.
 * @param {Database} postgres
 * @param {string} sqliteFile
 * @param {string} [asideSchema] Receives the tables that are there now.
 */
export const loadPostgres = (postgres, sqliteFile, asideSchema) =>
  readSqlite(sqliteFile, (source) =>
    postgres.transaction(async (target) => {
      if (asideSchema) await moveToSchema(target, asideSchema);
      await applyMigrations(target, postgres, await readFormat(source, 'sqlite'));
      const tallies = await copyRows(
        { db: source, kind: 'sqlite' },
        { db: target, kind: 'postgres' },
      );
      await analyzeTables(target);
      return tallies;
    }),
  );

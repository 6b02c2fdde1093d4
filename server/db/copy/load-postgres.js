/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from '../dialect.js' */
/** @import { Db } from '../tables.js' */
import { sql } from 'kysely';
import { applyMigrations, readFormat } from '../migrate.js';
import { CHANNEL } from '../postgres-channel.js';
import { copyRows } from './rows.js';
import { readSqlite } from './snapshot.js';

/**
 * Each server keeps a connection of this name open, for live hints.
 * @param {Database} postgres
 */
export async function refuseRunningServers({ db }) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${CHANNEL}`.execute(db);
  if (rows.length > 0) throw new Error('An owm server is running on DATABASE_URL. Stop it first.');
}

/** @type {(db: Db, schema: string) => Promise<void>} */
async function moveToSchema(db, schema) {
  await sql`create schema ${sql.id(schema)}`.execute(db);
  /** @type {RawBuilder<{ name: string }>} */
  const contents = sql`
    select format('table %I', tablename) as name from pg_tables where schemaname = current_schema
    union all
    select format('view %I', viewname) from pg_views where schemaname = current_schema
    union all
    select format('function %s', oid::regprocedure) from pg_proc
    where pronamespace = to_regnamespace(quote_ident(current_schema))
      and oid not in (select objid from pg_depend where deptype = 'e')`;
  for (const { name } of (await contents.execute(db)).rows) {
    await sql`alter ${sql.raw(name)} set schema ${sql.id(schema)}`.execute(db);
  }
}

/**
 * Without statistics, the first queries would be planned for empty tables.
 * @param {Db} db
 */
async function analyzeTables(db) {
  /** @type {RawBuilder<{ tablename: string }>} */
  const tables = sql`select tablename from pg_tables where schemaname = current_schema`;
  const names = (await tables.execute(db)).rows.map(({ tablename }) => sql.id(tablename));
  await sql`analyze ${sql.join(names)}`.execute(db);
}

/**
 * Fills PostgreSQL from a SQLite file in one transaction, so that a failure changes nothing.
 * @param {Database} postgres
 * @param {string} sqliteFile
 * @param {object} [options]
 * @param {string} [options.asideSchema] Receives the tables that are there now.
 * @param {(db: Db) => Promise<void>} [options.finish] Runs on the verified copy.
 */
export const loadPostgres = (postgres, sqliteFile, { asideSchema, finish } = {}) =>
  readSqlite(sqliteFile, (source) =>
    postgres.longTransaction(async (target) => {
      if (asideSchema) await moveToSchema(target, asideSchema);
      await applyMigrations(target, postgres, await readFormat(source, 'sqlite'));
      const tallies = await copyRows(
        { db: source, kind: 'sqlite' },
        { db: target, kind: 'postgres' },
      );
      // Format 11's triggers wait for the commit, and until they have run no index can change.
      await sql`set constraints all immediate`.execute(target);
      await finish?.(target);
      await analyzeTables(target);
      return tallies;
    }),
  );

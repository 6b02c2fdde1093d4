// The one place that knows how SQLite and PostgreSQL differ.
/** @import { SelectQueryBuilder } from 'kysely' */
/** @import { Db, Tables } from './tables.js' */
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { groupCommits } from './group-commit.js';

/**
 * @typedef {object} Database
 * @property {'sqlite' | 'postgres'} kind
 * @property {Db} db For reading. It sees what is committed and never waits for a transaction.
 * @property {Db} writer For upkeep outside a transaction. Changes go through `transact`.
 * @property {<T>(work: (trx: Db) => Promise<T>) => Promise<T>} transaction
 * @property {(trx: Db, name: string) => Promise<unknown>} lock Holds a name until the commit.
 * @property {<D, T extends keyof D, O>(query: SelectQueryBuilder<D, T, O>) => SelectQueryBuilder<D, T, O>} forUpdate
 * @property {<D, T extends keyof D, O>(query: SelectQueryBuilder<D, T, O>) => SelectQueryBuilder<D, T, O>} forClaim
 *   Like `forUpdate`, but passes over rows that another transaction holds.
 * @property {() => Promise<unknown>} dropOldPages Empties SQLite's log, which holds deleted text.
 * @property {() => Promise<unknown>} close
 */

/** @type {(error: unknown) => string} */
const codeOf = (error) => (error instanceof Error && 'code' in error ? String(error.code) : '');

/** @param {unknown} error */
export const isUniqueViolation = (error) =>
  /^(?:23505|SQLITE_CONSTRAINT_(?:UNIQUE|PRIMARYKEY))$/.test(codeOf(error));

/** @param {unknown} error */
export const isDeadlock = (error) => codeOf(error) === '40P01';

/** @param {unknown} error */
export const isDiskFull = (error) => /^(?:53100|SQLITE_FULL|ENOSPC|EDQUOT)$/.test(codeOf(error));

/** @param {unknown} error */
export const isUnavailable = (error) =>
  /^(?:08|57P|53300|ECONN|EPIPE|SQLITE_BUSY)/.test(codeOf(error)) ||
  (error instanceof Error &&
    /Connection terminated|not queryable|trying to connect/.test(error.message));

/** @type {(file: string, readonly: boolean) => Db} */
function connectSqlite(file, readonly) {
  const connection = new Sqlite(file, { readonly });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // A reopened WAL database falls back to NORMAL, which can lose acknowledged writes.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  /** @type {LRUCache<string, Sqlite.Statement>} */
  const statements = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length,
    // A deferred transaction that reads first fails when another process writes meanwhile.
    memoMethod: (text) => connection.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  const dialect = new SqliteDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
  return new Kysely({ dialect });
}

/** @type {(file: string, readOnly: boolean) => Database} */
function openSqlite(file, readOnly) {
  const writer = connectSqlite(file, readOnly);
  const db = readOnly ? writer : connectSqlite(file, true);
  // There is one writer at a time, so a transaction already holds every lock.
  return {
    kind: 'sqlite',
    db,
    writer,
    transaction: groupCommits(writer),
    lock: async () => {},
    forUpdate: (query) => query,
    forClaim: (query) => query,
    dropOldPages: () => sql`pragma wal_checkpoint(truncate)`.execute(writer),
    close: () => db.destroy().then(() => writer.destroy()),
  };
}

/** @type {(connectionString: string) => Database} */
function openPostgres(connectionString) {
  const types = new pg.TypeOverrides();
  // Times and cents stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 10_000,
    // Large tables tempt PostgreSQL to spend 100 ms compiling a query that runs in one.
    onConnect: async (client) => void (await client.query('set jit = off')),
  });
  // A lost connection fails its own query, and the pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  /** @type {Kysely<Tables>} */
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    kind: 'postgres',
    db,
    writer: db,
    transaction: (work) => db.transaction().execute(work),
    lock: (trx, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx),
    forUpdate: (query) => query.forNoKeyUpdate(),
    forClaim: (query) => query.forUpdate().skipLocked(),
    dropOldPages: async () => {},
    close: () => db.destroy(),
  };
}

/** @type {(place: { databaseUrl?: string, databaseFile: string }, options?: { readOnly?: boolean }) => Database} */
export const openDatabase = ({ databaseUrl, databaseFile }, { readOnly = false } = {}) =>
  databaseUrl ? openPostgres(databaseUrl) : openSqlite(databaseFile, readOnly);

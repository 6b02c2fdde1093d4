// What the rest of the server may know of its database. SQLite and PostgreSQL each fill it in.
/** @import { OperationNodeSource, RawBuilder, SelectQueryBuilder } from 'kysely' */
/** @import { Channel, Listener } from './postgres-channel.js' */
/** @import { Db, Tables } from './tables.js' */
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/**
 * @typedef {object} Database
 * @property {'sqlite' | 'postgres'} kind For server/db alone.
 * @property {Db} db For reading. It sees what is committed and never waits for a transaction.
 * @property {Db} writer For upkeep outside a transaction. Changes go through `transact`.
 * @property {<T>(work: (trx: Db) => Promise<T>) => Promise<T>} transaction
 * @property {<T>(work: (trx: Db) => Promise<T>) => Promise<T>} longTransaction For a migration or
 *   a copy, which may pause for minutes and which no caller waits on.
 * @property {<T>(read: (db: Db) => Promise<T>) => Promise<T>} atOneInstant Many reads that see
 *   the same data. For a database that was opened read-only, and that nothing else uses.
 * @property {<Row>(db: Db, query: RawBuilder<Row>) => Promise<Row[]>} readPage For many rows of many
 *   columns, which PostgreSQL sends as one JSON value: that is parsed sooner.
 * @property {(trx: Db, writes: Write[]) => Promise<unknown>} writeTogether In one round trip, where
 *   there is any. None may depend on another's rows.
 * @property {<Name extends keyof Tables>(table: Name, index: string) => RawBuilder<Tables[Name]>} throughIndex
 *   SQLite keeps no statistics here, and left to itself takes the narrowest index that fits.
 * @property {(trx: Db, name: string) => Promise<unknown>} lock Holds a name until the commit.
 * @property {<D, T extends keyof D, O>(query: SelectQueryBuilder<D, T, O>) => SelectQueryBuilder<D, T, O>} forUpdate
 * @property {<D, T extends keyof D, O>(query: SelectQueryBuilder<D, T, O>) => SelectQueryBuilder<D, T, O>} forClaim
 *   Like `forUpdate`, but passes over rows that another transaction holds.
 * @property {(listener: Listener) => Promise<Channel | undefined>} openChannel To the other server
 *   processes, if this database can have any.
 * @property {() => Promise<unknown>} dropOldPages Empties SQLite's log, which holds deleted text.
 * @property {() => Promise<unknown>} close
 */

/** @typedef {OperationNodeSource & { execute(): Promise<unknown> }} Write An insert or an update. */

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
  /^(?:08|25P03|57P|53300|ECONN|EPIPE|SQLITE_BUSY)/.test(codeOf(error)) ||
  (error instanceof Error &&
    /Connection terminated|not queryable|trying to connect/.test(error.message));

/** @type {(place: { databaseUrl?: string, databaseFile: string }, options?: { readOnly?: boolean, forLongWork?: boolean }) => Database} */
export const openDatabase = (
  { databaseUrl, databaseFile },
  { readOnly = false, forLongWork = readOnly } = {},
) => (databaseUrl ? openPostgres(databaseUrl, forLongWork) : openSqlite(databaseFile, readOnly));

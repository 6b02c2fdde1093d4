// What is done to a SQLite database as a file, beside the server's own connections.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { flush } from '../outside/flush.js';

/**
 * @template T
 * @param {string} file
 * @param {Sqlite.Options} options
 * @param {(connection: Sqlite.Database) => T} work
 */
export function withSqlite(file, options, work) {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/**
 * Makes a closed database one durable file, which can be read from a read-only disk.
 * @param {string} file
 */
export async function sealSqlite(file) {
  withSqlite(file, {}, (connection) => connection.pragma('journal_mode = DELETE'));
  await flush(file);
  await flush(path.dirname(file));
}

/**
 * Copies the database as of one instant, without its free pages, while others write to it.
 * @type {(file: string, copy: string) => Promise<void>}
 */
export async function snapshotSqlite(file, copy) {
  withSqlite(file, {}, (connection) => connection.prepare('vacuum into ?').run(copy));
  await sealSqlite(copy);
}

/** @param {string} file */
export function checkSqlite(file) {
  withSqlite(file, { readonly: true }, (connection) => {
    const verdict = connection.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(`The database is damaged: ${verdict}`);
    const orphanIn = connection.pragma('foreign_key_check', { simple: true });
    if (orphanIn) throw new Error(`The database is damaged: ${orphanIn} refers to a missing row.`);
  });
}

/** A lock that nothing refers to would be collected, and so released. */
const locks = new Set();

/**
 * Takes the operating system's lock on a file, which ends with the process however that ends.
 * Answers nothing if another process holds it.
 * @param {string} file
 */
export function lockFile(file) {
  try {
    const lock = new Sqlite(file, { timeout: 0 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
    locks.add(lock);
    return { release: () => locks.delete(lock.close()) };
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return undefined;
    throw error;
  }
}

/** @import { InsertObject, SelectQueryBuilder } from 'kysely' */
/** @import { Db, Tables } from './tables.js' */
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { v7 } from 'uuid';

/** Ids rise with time, so they also order rows and keep indexes compact. */
export const newId = () => v7();

/** @type {(value: unknown) => 0 | 1} */
export const bit = (value) => (value ? 1 : 0);

/**
 * @template Schema
 * @template {keyof Schema} Name
 * @param {SelectQueryBuilder<Schema, Name, {}>} rows
 */
export async function countRows(rows) {
  const counting = rows.select((eb) => eb.fn.countAll().as('count'));
  const [count] = Object.values(await counting.executeTakeFirstOrThrow());
  return Number(count);
}

const ROWS_PER_INSERT = 200;

/**
 * Inserts any number of rows, and lets other requests be answered in between.
 * @template {keyof Tables} T
 * @param {Db} db
 * @param {T} table
 * @param {InsertObject<Tables, T>[]} rows
 */
export async function insertRows(db, table, rows) {
  for (const [index, some] of chunk(rows, ROWS_PER_INSERT).entries()) {
    if (index > 0) await setImmediate();
    await db.insertInto(table).values(some).execute();
  }
}

// What the lists of tasks and of cases share: an order by one column and the id, and a total.
/** @import { RawBuilder, SelectQueryBuilder } from 'kysely' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import * as z from 'zod';
import { id } from '../../domain/fields.js';
import { LIMITS } from '../../domain/limits.js';

/**
 * @typedef {{ cursor?: string, limit: number, total?: boolean }} Paging
 * @typedef {[key: string | number, id: string]} Position
 */

/** @type {(column: string) => z.ZodType<Position>} */
export const positionBy = (column) =>
  z.tuple([column === 'referenceOrder' ? z.string().regex(/^[^\0]*$/) : z.int(), id]);

/** @type {(table: string, column: string, descending: boolean) => RawBuilder<unknown>} */
export function inOrder(table, column, descending) {
  const direction = descending ? 'desc' : 'asc';
  return sql.raw(`${table}."${column}" ${direction}, ${table}.id ${direction}`);
}

/** @type {(table: string, column: string, descending: boolean, position: Position) => RawBuilder<boolean>} */
export const comesAfter = (table, column, descending, [key, lastId]) =>
  sql`${sql.raw(`(${table}."${column}", ${table}.id) ${descending ? '<' : '>'}`)} (${key}, ${lastId})`;

/**
 * A first page with its list's length, if that was asked for.
 * @template Item, Tables
 * @template {keyof Tables} Table
 * @param {Db} db
 * @param {{ items: Item[], next: string | null }} page
 * @param {Paging} paging
 * @param {() => SelectQueryBuilder<Tables, Table, {}>} wholeList
 * @returns {Promise<{ items: Item[], next: string | null, total?: number }>}
 */
export async function withTotal(db, page, { total, cursor }, wholeList) {
  if (!total || cursor) return page;
  if (!page.next) return { ...page, total: page.items.length };
  const counted = wholeList().select(sql.lit(1).as('one')).limit(LIMITS.counted);
  /** @type {RawBuilder<{ count: number }>} */
  const query = sql`select count(*) as count from ${counted} as counted`;
  return { ...page, total: (await query.execute(db)).rows[0].count };
}

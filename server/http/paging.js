/** @import * as z from 'zod' */
import { refuse } from './refusal.js';

/**
 * @template {z.ZodType} T
 * @param {string | undefined} cursor
 * @param {T} schema The shape of the position that `toPage` wrote.
 * @returns {z.output<T> | undefined}
 */
export function readCursor(cursor, schema) {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refuse('cursor_invalid', 'cursor');
  }
}

/**
 * @template Row
 * @param {Row[]} rows One more than `limit` where there is a next page.
 * @param {number} limit
 * @param {(row: Row) => unknown} positionOf
 */
export function toPage(rows, limit, positionOf) {
  if (rows.length <= limit) return { items: rows, next: null };
  const position = JSON.stringify(positionOf(rows[limit - 1]));
  return { items: rows.slice(0, limit), next: Buffer.from(position).toString('base64url') };
}

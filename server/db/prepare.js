/** @import { Compilable, CompiledQuery, RawBuilder } from 'kysely' */
/** @import { Db } from './tables.js' */
import { sql } from 'kysely';

/** @type {Map<string, string>} */
const statementNames = new Map();

/** @param {string} text */
export const statementName = (text) => statementNames.get(text);

/** A longer list is rare, and each length would be one more statement to keep. */
const LONGEST_KEPT_LIST = 3;

/** @typedef {Record<string, string | string[] | number | boolean | null | undefined>} QueryValues */

/** Stands for a value while a query is built. */
class Slot {
  /** @param {(values: QueryValues) => unknown} read */
  constructor(read) {
    this.read = read;
  }
}

/** @param {unknown} value */
const shapesQuery = (value) => value === undefined || typeof value === 'boolean';

/** @type {(value: QueryValues[string], key: string) => unknown} */
function slotFor(value, key) {
  if (shapesQuery(value)) return value;
  if (!Array.isArray(value)) return new Slot((values) => values[key]);
  return value.map((_, index) => new Slot((values) => Object(values[key])[index]));
}

/**
 * Builds and plans a hot query once, instead of on every request. `build` may branch on booleans,
 * on a list's length and on whether a value is undefined; any other value it must hand to Kysely
 * untouched.
 * @template {QueryValues} Values
 * @template Row
 * @param {(db: Db, values: Values) => Compilable<Row>} build
 * @returns {(db: Db, values: Values) => Promise<Row[]>}
 */
export function prepare(build) {
  /** @type {Map<string, CompiledQuery<Row>>} */
  const variants = new Map();
  return async (db, values) => {
    let shape = db.getExecutor().adapter.constructor.name;
    for (const key in values) {
      const value = values[key];
      shape += shapesQuery(value) ? `,${key}=${value}` : `,${key}`;
      if (!Array.isArray(value)) continue;
      if (value.length > LONGEST_KEPT_LIST) return (await db.executeQuery(build(db, values))).rows;
      shape += value.length;
    }

    let compiled = variants.get(shape);
    if (!compiled) {
      const slots = Object.entries(values).map(([key, value]) => [key, slotFor(value, key)]);
      compiled = build(db, Object.fromEntries(slots)).compile();
      variants.set(shape, compiled);
      if (!statementName(compiled.sql)) statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((slot) =>
      slot instanceof Slot ? slot.read(values) : slot,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/**
 * A limit or an offset. As a bare parameter it makes SQLite compile the statement again on every run.
 * @type {(rows: number) => RawBuilder<number>}
 */
export const rowCount = (rows) => sql`cast(${rows} as integer)`;

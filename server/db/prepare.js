/** @import { Compilable, CompiledQuery, RawBuilder } from 'kysely' */
/** @import { Db } from './tables.js' */
import { sql } from 'kysely';

/** @type {Map<string, string>} */
const statementNames = new Map();

/** @param {string} text */
export const statementName = (text) => statementNames.get(text);

/** Stands for a value while a query is built. */
class Slot {
  /** @param {string} key */
  constructor(key) {
    this.key = key;
  }
}

/** @param {unknown} value */
const shapesQuery = (value) => value === undefined || typeof value === 'boolean';

/**
 * Builds and plans a hot query once, instead of on every request. `build` may branch on booleans
 * and on whether a value is undefined; any other value it must hand to Kysely untouched.
 * @template {Record<string, string | number | boolean | null | undefined>} Values
 * @template Row
 * @param {(db: Db, values: Values) => Compilable<Row>} build
 * @returns {(db: Db, values: Values) => Promise<Row[]>}
 */
export function prepare(build) {
  /** @type {Map<string, CompiledQuery<Row>>} */
  const variants = new Map();
  return async (db, values) => {
    let shape = db.getExecutor().adapter.constructor.name;
    for (const key in values)
      shape += shapesQuery(values[key]) ? `,${key}=${values[key]}` : `,${key}`;

    let compiled = variants.get(shape);
    if (!compiled) {
      const slots = Object.entries(values).map(([key, value]) => [
        key,
        shapesQuery(value) ? value : new Slot(key),
      ]);
      compiled = build(db, Object.fromEntries(slots)).compile();
      variants.set(shape, compiled);
      if (!statementName(compiled.sql)) statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((slot) =>
      slot instanceof Slot ? values[slot.key] : slot,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/**
 * A limit or an offset. As a bare parameter it makes SQLite compile the statement again on every run.
 * @type {(rows: number) => RawBuilder<number>}
 */
export const rowCount = (rows) => sql`cast(${rows} as integer)`;

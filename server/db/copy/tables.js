/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '../tables.js' */
import { sql } from 'kysely';

/** Format 11 has these, and each database fills its own. */
const TABLES_KEPT_BY_TRIGGERS = ['task_texts', 'open_tasks_by_day', 'open_tasks_by_assignee'];

/**
 * @typedef {{ name: string, type: 'integer' | 'real' | 'text' }} Column
 * @typedef {{ name: string, columns: Column[], parents: string[] }} Table
 * @typedef {Record<string, { rows: number, totals: Record<string, string> }>} Tally
 */

/** @type {(declared: string) => Column['type']} */
function typeOf(declared) {
  if (/int/i.test(declared)) return 'integer';
  return /double|real/i.test(declared) ? 'real' : 'text';
}

/** @type {(sqlite: Db, name: string) => Promise<Table>} */
async function describeTable(sqlite, name) {
  // An `integer primary key` is SQLite's own row number, which PostgreSQL has no column for.
  /** @type {RawBuilder<{ name: string, type: string }>} */
  const columns = sql`select name, type from pragma_table_info(${name})
    where not (pk and lower(type) = 'integer')`;
  /** @type {RawBuilder<{ table: string }>} */
  const parents = sql`select "table" from pragma_foreign_key_list(${name}) where "table" <> ${name}`;
  return {
    name,
    columns: (await columns.execute(sqlite)).rows.map((row) => ({
      ...row,
      type: typeOf(row.type),
    })),
    parents: (await parents.execute(sqlite)).rows.map(({ table }) => table),
  };
}

/**
 * The tables that hold an office, each after those that it refers to. Every copy has SQLite at one
 * end, so that end is asked.
 * @param {Db} sqlite
 */
export async function listTables(sqlite) {
  /** @type {RawBuilder<{ name: string }>} */
  const names = sql`select name from pragma_table_list
    where schema = 'main' and type = 'table' and name not like 'sqlite%' and name <> 'migrations'
      and name not in (${sql.join(TABLES_KEPT_BY_TRIGGERS)})
    order by name`;
  /** @type {Map<string, Table>} */
  const ordered = new Map();

  /** @param {string} name */
  async function add(name) {
    if (ordered.has(name)) return;
    const table = await describeTable(sqlite, name);
    for (const parent of table.parents) await add(parent);
    ordered.set(name, table);
  }

  for (const { name } of (await names.execute(sqlite)).rows) await add(name);
  return [...ordered.values()];
}

/** A sum can pass 2^63, so it is taken in two halves. */
const HALF = 2n ** 31n;

/** @param {Column} column */
function measureOf({ name, type }) {
  const column = sql.id(name);
  if (type === 'integer') return sql`cast(${column} as bigint)`;
  if (type === 'real') return sql`(case when ${column} is null then 0 else 1 end)`;
  return sql`cast(length(cast(${column} as text)) as bigint)`;
}

/**
 * Each table's rows, and for each column the exact sum of its integers, the length of its texts or
 * the number of its coordinates. Both databases give the same figures for the same office.
 * @type {(db: Db, tables: Table[]) => Promise<Tally>}
 */
export async function tally(db, tables) {
  /** @type {Tally} */
  const tallies = {};
  for (const { name, columns } of tables) {
    const half = sql.raw(String(HALF));
    const sums = columns.map(measureOf).map(
      (measure, index) => sql`cast(sum(${measure} / ${half}) as text) as ${sql.id(`high${index}`)},
        cast(sum(${measure} % ${half}) as text) as ${sql.id(`low${index}`)}`,
    );
    /** @type {RawBuilder<{ count: number } & Record<`${'high' | 'low'}${number}`, string | null>>} */
    const query = sql`select count(*) as count, ${sql.join(sums)} from ${sql.id(name)}`;
    const [found] = (await query.execute(db)).rows;
    const totals = columns.map((column, index) => [
      column.name,
      String(BigInt(found[`high${index}`] ?? 0) * HALF + BigInt(found[`low${index}`] ?? 0)),
    ]);
    tallies[name] = { rows: found.count, totals: Object.fromEntries(totals) };
  }
  return tallies;
}

/** @type {(found: Tally, expected: Tally) => void} */
export function checkTally(found, expected) {
  for (const [table, { rows, totals }] of Object.entries(expected)) {
    if (found[table]?.rows !== rows) {
      throw new Error(`The copy has ${found[table]?.rows} rows in ${table}, instead of ${rows}.`);
    }
    const wrong = Object.keys(totals).find((name) => found[table].totals[name] !== totals[name]);
    if (wrong) throw new Error(`The copy's total of ${table}.${wrong} is not the original's.`);
  }
}

/** @param {Tally} tallies */
export function describeTally(tallies) {
  const all = Object.values(tallies).reduce((sum, { rows }) => sum + rows, 0);
  const { councils, cases, tasks } = tallies;
  return `councils: ${councils.rows}, cases: ${cases.rows}, tasks: ${tasks.rows}, all rows: ${all}`;
}

/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from '../dialect.js' */
/** @import { Db } from '../tables.js' */
/** @import { Table, Tally } from './tables.js' */
import { CompiledQuery, sql } from 'kysely';
import { checkTally, listTables, tally } from './tables.js';

/** @typedef {{ db: Db, kind: Database['kind'] }} End */

/** @typedef {Record<string, unknown>} Row */

const BATCH = 500;

/** @type {(source: End, table: Table) => AsyncGenerator<Row[]>} */
async function* readBatches({ db, kind }, { name, columns }) {
  // Integers travel as text, since sums of cents can pass 2^53.
  const values = columns.map(({ name: column, type }) =>
    (type === 'integer' ? sql`cast(${sql.id(column)} as text)` : sql.id(column)).as(column),
  );
  const query = db.selectFrom(sql.id(name).as('source')).select(values);

  if (kind === 'postgres') {
    await sql`declare copied cursor for ${query}`.execute(db);
    /** @type {RawBuilder<Row>} */
    const next = sql`fetch ${sql.lit(BATCH)} from copied`;
    const fetch = async () => (await next.execute(db)).rows;
    for (let rows = await fetch(); rows.length > 0; rows = await fetch()) yield rows;
    await sql`close copied`.execute(db);
    return;
  }
  const batch = [];
  for await (const row of query.stream()) {
    if (batch.push(row) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Written as text because the query builder would take longer than the database.
 * @type {(target: End, table: Table, rows: Row[]) => Promise<unknown>}
 */
function insertBatch({ db, kind }, { name, columns }, rows) {
  let count = 0;
  const placeholder = () => (kind === 'postgres' ? `$${(count += 1)}` : '?');
  const names = columns.map((column) => `"${column.name}"`);
  const tuples = rows.map(() => `(${columns.map(placeholder)})`);
  const values = rows.flatMap((row) => columns.map((column) => row[column.name]));
  return db.executeQuery(
    CompiledQuery.raw(`insert into "${name}" (${names}) values ${tuples}`, values),
  );
}

/**
 * Copies every row between SQLite and PostgreSQL, either way, and fails unless the counts and
 * totals agree. The target has the source's format and no rows. PostgreSQL's end is a transaction.
 * @type {(source: End, target: End) => Promise<Tally>}
 */
export async function copyRows(source, target) {
  const tables = await listTables(source.kind === 'sqlite' ? source.db : target.db);
  for (const table of tables) {
    for await (const rows of readBatches(source, table)) await insertBatch(target, table, rows);
  }
  const expected = await tally(source.db, tables);
  checkTally(await tally(target.db, tables), expected);
  return expected;
}

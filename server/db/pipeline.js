// A write on PostgreSQL spends most of its time on round trips, and Kysely's own transaction makes
// one for every statement. Here, statements that are issued together share a packet.
/** @import { Pool, PoolClient } from 'pg' */
/** @import { Db } from './tables.js' */
import { Kysely, PostgresDialect } from 'kysely';

const ENDED = new Error('The transaction has ended.');

/** @param {PoolClient} client */
function beginOn(client) {
  const { stream } = client.connection;
  /** @type {unknown} Why no more statements are sent. */
  let ending;

  /** @type {(text: string, values?: unknown[]) => Promise<import('pg').QueryResult>} */
  async function query(text, values) {
    if (ending) throw ending;
    stream.cork();
    process.nextTick(() => stream.uncork());
    try {
      return await client.query(text, values);
    } catch (error) {
      // The statements behind a failed one say only that the transaction is aborted.
      throw (ending ??= error);
    }
  }

  // Its failure is reported by the next statement.
  query('begin').catch(() => {});
  // Kysely's type also asks for cursors, which nothing here uses.
  const held = Object({ query, release() {} });
  const pool = { connect: async () => held, end: async () => {} };
  return {
    /** @type {Db} */
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    /** @param {'commit' | 'rollback'} verb */
    async end(verb) {
      if (ending && verb === 'commit') throw ending;
      ending = ENDED;
      const { command } = await client.query(verb);
      if (command.toLowerCase() !== verb) throw new Error('The transaction was aborted.');
    },
  };
}

/**
 * @param {Pool} pool In pipeline mode.
 * @returns {<T>(work: (db: Db) => Promise<T>) => Promise<T>}
 */
export const pipelineTransactions = (pool) => async (work) => {
  const client = await pool.connect();
  const { db, end } = beginOn(client);
  let isBroken = false;
  try {
    const result = await work(db);
    await end('commit');
    return result;
  } catch (error) {
    await end('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
};

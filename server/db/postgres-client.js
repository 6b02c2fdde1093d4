// After a fail-over, or behind a firewall that has forgotten it, a connection stays open and says
// nothing. A time limit on statements would end honest long work too. So when an answer is slow,
// PostgreSQL is asked on a new connection whether it is still working on it.
import { Socket } from 'node:net';
import pg from 'pg';

/**
 * @typedef {object} Patience
 * @property {number} checkEveryMs
 * @property {number} connectMs
 * @property {number} pauseInTransactionMs Then PostgreSQL ends the session, or a transaction whose
 *   connection was lost would hold its locks for hours. 0 is no limit.
 */

/** @type {Patience} */
export const FOR_CALLS = { checkEveryMs: 1000, connectMs: 3250, pauseInTransactionMs: 15_000 };

/** @type {Patience} */
export const FOR_LONG_WORK = { checkEveryMs: 10_000, connectMs: 60_000, pauseInTransactionMs: 0 };

const KEPT_STATEMENTS = 200;

/** A long statement is a one-off batch, and a search's best plan depends on its words. @param {string} text */
const isWorthKeeping = (text) => text.length <= 3000 && !text.includes(' like $');

const IS_WORKING = `select 1 from pg_stat_activity where pid = $1
  and (wait_event_type is distinct from 'Client' or state_change > now() - interval '0.5 s')`;

/** @type {(connectionString: string, processId: number | undefined, limitMs: number) => Promise<boolean>} */
async function mayBeWorking(connectionString, processId, limitMs) {
  const socket = new Socket();
  const deadline = setTimeout(() => socket.destroy(), limitMs);
  const client = new pg.Client({ connectionString, stream: () => socket }).on('error', () => {});
  try {
    await client.connect();
    const { rows } = await client.query(IS_WORKING, [processId]);
    await client.end();
    return rows.length > 0;
  } catch (error) {
    // A refusal, such as "too many connections", comes from a server that is alive.
    return error instanceof pg.DatabaseError;
  } finally {
    clearTimeout(deadline);
    socket.destroy();
  }
}

/**
 * The class of one pool's connections.
 * @param {string} connectionString
 * @param {Patience} patience
 */
export function watchedClients(connectionString, { checkEveryMs, connectMs }) {
  /** @type {Set<Socket>} */
  const unused = new Set();

  return class extends pg.Client {
    #socket;
    /** @type {number | undefined} */
    #processId;
    /** @type {Map<string, string>} */
    #statementNames = new Map();

    /** @param {pg.ClientConfig} [config] */
    constructor(config) {
      const socket = new Socket();
      super({ ...config, stream: () => socket });
      this.#socket = socket.once('close', () => unused.delete(socket));
      // The statement that was running is told, and the pool drops the connection.
      this.on('error', () => {});
    }

    /** PostgreSQL parses a named statement only once. @param {string} text */
    #nameOf(text) {
      const names = this.#statementNames;
      if (!names.has(text) && names.size < KEPT_STATEMENTS && isWorthKeeping(text)) {
        names.set(text, `s${names.size}`);
      }
      return names.get(text);
    }

    /** @type {<T>(answer: Promise<T>) => Promise<T>} */
    async #watch(answer) {
      const socket = this.#socket;
      let isAnswered = false;
      const check = async () => {
        const { bytesRead } = socket;
        const isWorking = await mayBeWorking(connectionString, this.#processId, connectMs);
        if (isAnswered) return;
        if (isWorking || socket.bytesRead > bytesRead) return void timer.refresh();
        // The idle connections were most likely lost too, and each would fail another call.
        for (const silent of [socket, ...unused]) silent.destroy();
      };
      const timer = setTimeout(check, checkEveryMs);
      unused.delete(socket);
      try {
        return await answer;
      } finally {
        isAnswered = true;
        clearTimeout(timer);
        if (!socket.destroyed) unused.add(socket);
      }
    }

    /**
     * @param {string} text @param {unknown[]} [values]
     * @ts-expect-error Of pg's many forms, the pool and Kysely use only this one. */
    async query(text, values) {
      this.#processId ??= (
        await this.#watch(super.query('select pg_backend_pid() as id'))
      ).rows[0].id;
      const name = values?.length ? this.#nameOf(text) : undefined;
      return this.#watch(super.query({ text, values, name }));
    }
  };
}

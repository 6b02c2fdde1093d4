/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from './dialect.js' */
/** @import { Db } from './tables.js' */
/** @import { Patience } from './postgres-client.js' */
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { openChannel } from './postgres-channel.js';
import { FOR_CALLS, FOR_LONG_WORK, watchedClients } from './postgres-client.js';

const types = new pg.TypeOverrides();
// Times and cents stay below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** @type {(connectionString: string, patience: Patience) => Db} */
function connect(connectionString, patience) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    // Also the longest wait for one of the ten.
    connectionTimeoutMillis: patience.checkEveryMs + patience.connectMs,
    // A connection names only so many statements. Renewing it makes room for those now in use.
    maxLifetimeSeconds: 3600,
    // @ts-expect-error Its `query` has only the one form that Kysely calls.
    Client: watchedClients(connectionString, patience),
    // With the usual 4 MB, the ids of the cases that a search finds would not fit in a hash table.
    onConnect: async (client) =>
      void (await client.query(`set work_mem = '32MB';
        set idle_in_transaction_session_timeout = ${patience.pauseInTransactionMs}`)),
  });
  // A lost connection fails its own query, and the pool replaces it.
  pool.on('error', () => {});
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** @type {(connectionString: string, forLongWork: boolean) => Database} */
export function openPostgres(connectionString, forLongWork) {
  const db = connect(connectionString, forLongWork ? FOR_LONG_WORK : FOR_CALLS);
  return {
    kind: 'postgres',
    db,
    writer: db,
    transaction: (work) => db.transaction().execute(work),
    longTransaction(work) {
      const own = connect(connectionString, FOR_LONG_WORK);
      return own
        .transaction()
        .execute(work)
        .finally(() => own.destroy());
    },
    atOneInstant: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    /** @template Row @param {Db} from @param {RawBuilder<Row>} query */
    async readPage(from, query) {
      /** @type {RawBuilder<{ page: Row[] | null }>} */
      const asJson = sql`select json_agg(found) as page from (${query}) as found`;
      return (await asJson.execute(from)).rows[0].page ?? [];
    },
    writeTogether(trx, writes) {
      const named = writes.map((write, index) => sql`${sql.raw(`w${index}`)} as (${write})`);
      return sql`with ${sql.join(named)} select`.execute(trx);
    },
    throughIndex: (table) => sql`${sql.id(table)}`,
    lock: (trx, name) =>
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx),
    forUpdate: (query) => query.forNoKeyUpdate(),
    forClaim: (query) => query.forUpdate().skipLocked(),
    openChannel: (listener) => openChannel(connectionString, listener),
    dropOldPages: async () => {},
    close: () => db.destroy(),
  };
}

/**
 * Live hints, a connection's settings and its kept statements all need a session of their own.
 * A pooler that lends one for each transaction shows in the server processes that answer.
 * @param {string} connectionString
 */
export async function refuseSharedSessions(connectionString) {
  const config = { connectionString, connectionTimeoutMillis: 10_000, query_timeout: 10_000 };
  const clients = [new pg.Client(config), new pg.Client(config)];
  /** @param {pg.Client} client */
  const processOf = async (client) =>
    (await client.query('select pg_backend_pid() as id')).rows[0].id;
  try {
    for (const client of clients) await client.on('error', () => {}).connect();
    // Several rounds, since other traffic can make a pooler pass one by chance.
    for (let round = 0; round < 5; round += 1) {
      const first = await processOf(clients[0]);
      if (first === (await processOf(clients[0])) && first !== (await processOf(clients[1])))
        continue;
      throw new Error(
        'it leads to a pooler in transaction mode, such as PgBouncer, and owm needs whole sessions. ' +
          'Give the address of PostgreSQL itself, or set pool_mode = session',
      );
    }
  } finally {
    await Promise.all(clients.map((client) => client.end()));
  }
}

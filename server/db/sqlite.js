/** @import { Database } from './dialect.js' */
/** @import { Db } from './tables.js' */
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { groupCommits } from './group-commit.js';

/**
 * In kilobytes. The reader's holds the text of 100,000 cases, which a search goes through. An
 * export or a copy reads most pages once.
 */
const PAGE_CACHE = { reader: 48_000, writer: 16_000, export: 4000 };

/** @type {(file: string, use: keyof typeof PAGE_CACHE) => Db} */
function connectSqlite(file, use) {
  const readonly = use !== 'writer';
  const connection = new Sqlite(file, { readonly });
  if (!readonly) connection.pragma('journal_mode = WAL');
  // A reopened WAL database falls back to NORMAL, which can lose acknowledged writes.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  connection.pragma(`cache_size = -${PAGE_CACHE[use]}`);

  /** @type {LRUCache<string, Sqlite.Statement>} */
  const statements = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length,
    // A deferred transaction that reads first fails when another process writes meanwhile.
    memoMethod: (text) => connection.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  const dialect = new SqliteDialect({
    database: {
      prepare: (text) => statements.memo(text),
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
  return new Kysely({ dialect });
}

/** @type {(file: string, readOnly: boolean) => Database} */
export function openSqlite(file, readOnly) {
  const writer = connectSqlite(file, readOnly ? 'export' : 'writer');
  const db = readOnly ? writer : connectSqlite(file, 'reader');
  const transaction = groupCommits(writer);
  // There is one writer at a time, so a transaction already holds every lock.
  return {
    kind: 'sqlite',
    db,
    writer,
    transaction,
    longTransaction: transaction,
    async atOneInstant(read) {
      await sql`begin deferred`.execute(db);
      return read(db).finally(() => sql`rollback`.execute(db));
    },
    readPage: async (from, query) => (await query.execute(from)).rows,
    async writeTogether(_trx, writes) {
      for (const write of writes) await write.execute();
    },
    throughIndex: (table, index) =>
      sql`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`,
    lock: async () => {},
    forUpdate: (query) => query,
    forClaim: (query) => query,
    openChannel: async () => undefined,
    dropOldPages: () => sql`pragma wal_checkpoint(truncate)`.execute(writer),
    close: () => db.destroy().then(() => writer.destroy()),
  };
}

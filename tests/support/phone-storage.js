import Sqlite from 'better-sqlite3';

/** AsyncStorage without limits. Set `isFull` to make every write fail. */
export function memoryStorage(rows = new Map()) {
  return {
    rows,
    isFull: false,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    async multiSet(pairs) {
      if (this.isFull) throw new Error('database or disk is full');
      for (const [key, text] of pairs) rows.set(key, text);
    },
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

const MEGABYTE = 1024 * 1024;

/**
 * AsyncStorage as Android keeps it by default: one SQLite table that may grow to 6 MB, whose rows
 * cannot be read back once they pass 2 MB.
 */
export function androidStorage() {
  const db = new Sqlite(':memory:');
  db.pragma('page_size = 4096');
  db.pragma(`max_page_count = ${(6 * MEGABYTE) / 4096}`);
  db.exec('create table rows (key text primary key, value text not null)');
  const select = db.prepare('select value from rows where key = ?').pluck();
  const upsert = db.prepare('insert or replace into rows values (?, ?)');
  const remove = db.prepare('delete from rows where key = ?');

  function read(key) {
    const text = select.get(key) ?? null;
    if (text && Buffer.byteLength(text) > 2 * MEGABYTE) throw new Error('Row too big');
    return [key, text];
  }

  return {
    getAllKeys: async () => db.prepare('select key from rows').pluck().all(),
    multiGet: async (keys) => keys.map(read),
    multiSet: async (pairs) => db.transaction(() => pairs.forEach((pair) => upsert.run(pair)))(),
    multiRemove: async (keys) => keys.forEach((key) => remove.run(key)),
  };
}

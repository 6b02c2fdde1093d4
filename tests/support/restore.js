import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { transact } from '../../server/db/transact.js';
import { readEpoch, startEpoch } from '../../server/restore/epoch.js';

/** The settings of an office that `backups` can serve, whatever TEST_DATABASE_URL says. */
export const ON_SQLITE = { DATABASE_URL: '' };

/**
 * Backs up and restores a running office's SQLite database, so that its address and its clients
 * stay the same. tests/ops does it with the real commands.
 */
export function backups(context) {
  const { databaseFile } = context.settings;

  async function copy(from, to) {
    const source = new Sqlite(from, { fileMustExist: true });
    // The server's transactions take turns with this one.
    await source.backup(to, { progress: () => 2 ** 20 }).finally(() => source.close());
  }

  return {
    async backUp() {
      const file = `${databaseFile}.${randomUUID()}`;
      await copy(databaseFile, file);
      return file;
    },
    discardBackup: (file) => rm(file),
    /** Puts the data back, and nothing more. */
    rewind: (file) => copy(file, databaseFile),
    async restore(file, start = startEpoch) {
      await copy(file, databaseFile);
      await transact(context, ({ db, now }) => start(db, now));
      context.epoch = await readEpoch(context.database.db);
    },
  };
}

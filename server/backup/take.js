/** @import { Database } from '../db/dialect.js' */
/** @import { FileStore } from '../outside/file-store.js' */
/** @import { Settings } from '../settings.js' */
/** @import { Manifest } from './manifest.js' */
import { rm, writeFile } from 'node:fs/promises';
import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import packageJson from '../../package.json' with { type: 'json' };
import { readSqlite, snapshotDatabase } from '../db/copy/snapshot.js';
import { listTables, tally } from '../db/copy/tables.js';
import { checkSqlite } from '../db/sqlite-file.js';
import { flush } from '../outside/flush.js';
import { copyFiles, forEachFile, listFileKeys } from './copy-files.js';
import { BACKUP_FORMAT, hashFile, partsOf } from './manifest.js';

/** @typedef {{ settings: Settings, database: Database, files: FileStore }} Office */

/**
 * Saves the database as of one instant, and the files that it names. A file that is gone may have
 * been deleted since that instant, so another is tried. Only one that is named twice and gone is lost.
 * @type {(office: Office, folder: string) => Promise<Pick<Manifest, 'createdAt' | 'files' | 'lostFiles'>>}
 */
async function saveContents({ settings, database, files }, folder) {
  const backup = partsOf(folder);
  /** @type {Record<string, string>} */
  const saved = {};
  /** @type {string[]} */
  let goneBefore = [];
  for (;;) {
    const createdAt = new Date().toISOString();
    await rm(backup.databaseFile, { force: true });
    await snapshotDatabase(database, settings, backup.databaseFile);

    const keys = await readSqlite(backup.databaseFile, listFileKeys);
    Object.assign(
      saved,
      await copyFiles(files, backup.files, difference(keys, Object.keys(saved))),
    );
    const gone = keys.filter((key) => !saved[key]);
    if (difference(gone, goneBefore).length === 0) {
      await forEachFile(difference(Object.keys(saved), keys), backup.files.remove);
      return { createdAt, files: pick(saved, keys), lostFiles: gone };
    }
    goneBefore = gone;
  }
}

/**
 * The manifest is written last, so a backup that was cut short is never taken for a whole one.
 * @type {(office: Office, folder: string) => Promise<void>}
 */
export async function takeBackup(office, folder) {
  const { databaseFile, manifestFile } = partsOf(folder);
  const { createdAt, ...contents } = await saveContents(office, folder);
  checkSqlite(databaseFile);
  /** @type {Manifest} */
  const manifest = {
    backupFormat: BACKUP_FORMAT,
    release: packageJson.version,
    createdAt,
    databaseSha256: await hashFile(databaseFile),
    tables: await readSqlite(databaseFile, async (db) => tally(db, await listTables(db))),
    ...contents,
  };
  await writeFile(manifestFile, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await flush(folder);
}

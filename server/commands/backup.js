import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { verifyBackup } from '../backup/manifest.js';
import { takeBackup } from '../backup/take.js';
import { describeTally } from '../db/copy/tables.js';
import { isEmpty } from '../db/migrate.js';
import { isMissing } from '../db/place.js';
import { reachDatabase } from '../db/reach.js';
import { openFileStore } from '../outside/files.js';
import { readSettings } from '../settings.js';

/** @type {(manifest: import('../backup/manifest.js').Manifest) => string} */
export const describeBackup = ({ createdAt, tables, files }) =>
  `the office as of ${createdAt} (${describeTally(tables)}, files: ${Object.keys(files).length})`;

/** @type {(keys: string[]) => string} */
export const describeLostFiles = (keys) =>
  `Files that records name, but that were not in the file store: ${keys.length}, such as ${keys[0]}.`;

/** @param {string} folder */
export async function backup(folder) {
  const settings = readSettings(process.env);
  if (isMissing(settings)) {
    throw new Error(`DATA_DIR: there is no office in ${settings.dataDir} to back up.`);
  }
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Give each backup a folder of its own.`);
  }

  // Not migrated: a backup taken before an upgrade must suit the release that is running.
  const database = await reachDatabase(settings);
  if (await isEmpty(database)) {
    throw new Error('The database is empty: there is no office to back up.');
  }
  const files = await openFileStore(settings);
  await mkdir(folder, { recursive: true });
  try {
    await takeBackup({ settings, database, files }, folder);
  } catch (error) {
    for (const name of await readdir(folder))
      await rm(path.join(folder, name), { recursive: true });
    const { message } = /** @type {Error} */ (error);
    throw new Error(`No backup was made: ${message}`, { cause: error });
  } finally {
    await database.close();
  }

  const manifest = await verifyBackup(folder);
  console.log(`Saved and verified ${describeBackup(manifest)} in ${folder}.`);
  if (manifest.lostFiles.length > 0) {
    throw new Error(`${describeLostFiles(manifest.lostFiles)} manifest.json lists them all.`);
  }
}

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { copyFiles } from '../backup/copy-files.js';
import { hashFile, partsOf, verifyBackup } from '../backup/manifest.js';
import { replaceDatabase } from '../db/copy/replace.js';
import { readSqlite } from '../db/copy/snapshot.js';
import { readFormat } from '../db/migrate.js';
import { isInDataFolder, nameOfPlace } from '../db/place.js';
import { openFileStore } from '../outside/files.js';
import { startEpoch } from '../restore/epoch.js';
import { readSettings } from '../settings.js';
import { describeBackup, describeLostFiles } from './backup.js';
import { holdDataFolder, refuseDemoFolder } from './data-folder.js';

/** @param {string} place */
const occupied = (place) =>
  new Error(`${place} already holds data. Nothing was changed. Add --force to set it aside.`);

/** @type {(folder: string, options: { check?: boolean, force?: boolean }) => Promise<void>} */
export async function restore(folder, { check, force = false }) {
  const backup = partsOf(folder);
  const manifest = await verifyBackup(folder);
  await readSqlite(backup.databaseFile, (db) => readFormat(db, 'sqlite'));
  if (manifest.lostFiles.length > 0) console.warn(describeLostFiles(manifest.lostFiles));
  if (check) return console.log(`Verified ${describeBackup(manifest)}.`);

  const settings = readSettings(process.env);
  refuseDemoFolder(settings);
  if (settings.databaseFile === path.resolve(backup.databaseFile)) {
    throw new Error('DATA_DIR: this is the backup itself. Give the folder to restore it to.');
  }
  if (isInDataFolder(settings)) holdDataFolder(settings);
  const keptIn = await replaceDatabase({
    place: settings,
    sourceFile: backup.databaseFile,
    aside: `replaced_${new Date().toISOString().replace(/\D/g, '')}`,
    async prepare(holdsData) {
      if (holdsData && !force) throw occupied(nameOfPlace(settings));
      await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
      // Files are only added, so the database that is replaced keeps its own.
      await copyFiles(backup.files, await openFileStore(settings), Object.keys(manifest.files));
    },
    async checkCopy(file) {
      if ((await hashFile(file)) === manifest.databaseSha256) return;
      throw new Error(`${settings.dataDir} did not keep the database as it was written.`);
    },
    finish: (db) => startEpoch(db, Date.now()),
  });
  console.log(`Restored and verified ${describeBackup(manifest)}.`);
  console.log('Everyone must sign in again. Phones then send their last seven days of work.');
  if (keptIn) console.log(`The database that it replaces is kept in ${keptIn}.`);
}

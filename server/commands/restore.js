/** @import { Manifest } from '../backup/manifest.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Settings } from '../settings.js' */
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { copyFiles } from '../backup/copy-files.js';
import { hashFile, partsOf, verifyBackup } from '../backup/manifest.js';
import { loadPostgres, refuseRunningServers } from '../db/copy/load-postgres.js';
import { readSqlite } from '../db/copy/snapshot.js';
import { applyMigrations, readFormat } from '../db/migrate.js';
import { reachDatabase } from '../db/reach.js';
import { sealSqlite } from '../db/sqlite-file.js';
import { openFileStore } from '../outside/files.js';
import { flush } from '../outside/flush.js';
import { startEpoch } from '../restore/epoch.js';
import { readSettings } from '../settings.js';
import { describeBackup, describeLostFiles } from './backup.js';
import { holdDataFolder, refuseDemoFolder } from './data-folder.js';

/**
 * @typedef {object} Order
 * @property {Settings} settings
 * @property {ReturnType<typeof partsOf>} backup
 * @property {Manifest} manifest
 * @property {boolean} force
 * @property {string} aside The name under which the present data is kept.
 */

/** @param {string} place */
const occupied = (place) =>
  new Error(`${place} already holds data. Nothing was changed. Add --force to set it aside.`);

/**
 * Files are only added, so the database that is replaced keeps its own.
 * @param {Order} order
 */
async function restoreFiles({ settings, backup, manifest }) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  await copyFiles(backup.files, await openFileStore(settings), Object.keys(manifest.files));
}

/**
 * Done before the copy takes its place, so that no server can open it with the old sign-ins.
 * @type {(database: Database) => (db: Db) => Promise<void>}
 */
const renew = (database) => async (db) => {
  await applyMigrations(db, database);
  await startEpoch(db, Date.now());
};

/** @param {string} databaseFile */
async function renewSqlite(databaseFile) {
  const copy = await reachDatabase({ databaseFile });
  await copy.longTransaction(renew(copy)).finally(copy.close);
  await sealSqlite(databaseFile);
}

/** @type {(order: Order) => Promise<string | undefined>} */
async function restoreToPostgres(order) {
  const postgres = await reachDatabase(order.settings);
  try {
    await refuseRunningServers(postgres);
    // A newer release's data may be replaced too: that is how an upgrade is undone.
    const holdsData = await readFormat(postgres.db, 'postgres').then(Boolean, () => true);
    if (holdsData && !order.force) throw occupied('DATABASE_URL');
    await restoreFiles(order);
    await loadPostgres(postgres, order.backup.databaseFile, {
      asideSchema: holdsData ? order.aside : undefined,
      finish: renew(postgres),
    });
    return holdsData ? `the schema ${order.aside}` : undefined;
  } finally {
    await postgres.close();
  }
}

/** @type {(order: Order) => Promise<string | undefined>} */
async function restoreToSqlite(order) {
  const { dataDir, databaseFile } = order.settings;
  holdDataFolder(order.settings);
  // Never opened, since damage may be the reason for the restore.
  const present = ['', '-wal', '-shm'].map((ending) => databaseFile + ending).filter(existsSync);
  if (present.length > 0 && !order.force) throw occupied(dataDir);
  await restoreFiles(order);

  const partial = `${databaseFile}.partial`;
  const aside = path.join(dataDir, order.aside);
  try {
    await copyFile(order.backup.databaseFile, partial);
    await chmod(partial, 0o600);
    await flush(partial);
    if ((await hashFile(partial)) !== order.manifest.databaseSha256) {
      throw new Error(`${dataDir} did not keep the database as it was written.`);
    }
    await renewSqlite(partial);
    if (present.length > 0) await mkdir(aside);
    for (const file of present) await rename(file, path.join(aside, path.basename(file)));
    await rename(partial, databaseFile);
  } finally {
    await rm(partial, { force: true });
  }
  await flush(dataDir);
  return present.length > 0 ? aside : undefined;
}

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
  const aside = `replaced_${new Date().toISOString().replace(/\D/g, '')}`;
  const order = { settings, backup, manifest, force, aside };
  const keptIn = await (settings.databaseUrl ? restoreToPostgres(order) : restoreToSqlite(order));
  console.log(`Restored and verified ${describeBackup(manifest)}.`);
  console.log('Everyone must sign in again. Phones then send their last seven days of work.');
  if (keptIn) console.log(`The database that it replaces is kept in ${keptIn}.`);
}

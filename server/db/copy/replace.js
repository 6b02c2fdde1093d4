// Puts a backup's database in the place of the one that the settings name.
/** @import { Db } from '../tables.js' */
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { flush } from '../../outside/flush.js';
import { applyMigrations, readFormat } from '../migrate.js';
import { isInDataFolder } from '../place.js';
import { reachDatabase } from '../reach.js';
import { sealSqlite } from '../sqlite-file.js';
import { loadPostgres, refuseRunningServers } from './load-postgres.js';

/**
 * @typedef {object} Replacement
 * @property {{ databaseUrl?: string, databaseFile: string, dataDir: string }} place
 * @property {string} sourceFile
 * @property {string} aside The name under which the present data is kept.
 * @property {(holdsData: boolean) => Promise<void>} prepare Runs before anything changes, and may refuse.
 * @property {(file: string) => Promise<void>} checkCopy For a copy that should be the same bytes.
 * @property {(db: Db) => Promise<void>} finish Runs on the upgraded copy, before a server can open it.
 * @typedef {(replacement: Replacement) => Promise<string | undefined>} Replace Tells where the
 *   data that was there is kept.
 */

/** @type {Replace} */
async function replacePostgres({ place, sourceFile, aside, prepare, finish }) {
  const postgres = await reachDatabase(place);
  try {
    await refuseRunningServers(postgres);
    // A newer release's data may be replaced too: that is how an upgrade is undone.
    const holdsData = await readFormat(postgres.db, 'postgres').then(Boolean, () => true);
    await prepare(holdsData);
    await loadPostgres(postgres, sourceFile, {
      asideSchema: holdsData ? aside : undefined,
      finish: (db) => applyMigrations(db, postgres).then(() => finish(db)),
    });
    return holdsData ? `the schema ${aside}` : undefined;
  } finally {
    await postgres.close();
  }
}

/** @type {Replace} */
async function replaceSqlite({ place, sourceFile, aside, prepare, checkCopy, finish }) {
  const { dataDir, databaseFile } = place;
  // Never opened, since damage may be the reason for the restore.
  const present = ['', '-wal', '-shm'].map((ending) => databaseFile + ending).filter(existsSync);
  await prepare(present.length > 0);

  const partial = `${databaseFile}.partial`;
  const asideFolder = path.join(dataDir, aside);
  try {
    await copyFile(sourceFile, partial);
    await chmod(partial, 0o600);
    await flush(partial);
    await checkCopy(partial);
    const copy = await reachDatabase({ databaseFile: partial });
    await copy
      .longTransaction((db) => applyMigrations(db, copy).then(() => finish(db)))
      .finally(copy.close);
    await sealSqlite(partial);
    if (present.length > 0) await mkdir(asideFolder);
    for (const file of present) await rename(file, path.join(asideFolder, path.basename(file)));
    await rename(partial, databaseFile);
  } finally {
    await rm(partial, { force: true });
  }
  await flush(dataDir);
  return present.length > 0 ? asideFolder : undefined;
}

/** @type {Replace} */
export const replaceDatabase = (replacement) =>
  isInDataFolder(replacement.place) ? replaceSqlite(replacement) : replacePostgres(replacement);

import { existsSync } from 'node:fs';
import { copyFiles, listFileKeys, readWhole } from '../backup/copy-files.js';
import { loadPostgres } from '../db/copy/load-postgres.js';
import { readSqlite } from '../db/copy/snapshot.js';
import { describeTally } from '../db/copy/tables.js';
import { isEmpty } from '../db/migrate.js';
import { reachDatabase } from '../db/reach.js';
import { openFileStore } from '../outside/files.js';
import { readSettings, wrongSettings } from '../settings.js';
import { describeLostFiles } from './backup.js';
import { holdDataFolder } from './data-folder.js';

/** @param {import('../settings.js').Settings} settings */
async function copyFilesToBucket(settings) {
  const keys = await readSqlite(settings.databaseFile, listFileKeys);
  const [disk, bucket] = await Promise.all(
    [{ ...settings, s3: undefined }, settings].map(openFileStore),
  );
  const copied = await copyFiles(disk, bucket, keys);
  console.log(`Files copied to the bucket and read back: ${Object.keys(copied).length}.`);
  // An office on SQLite may have been using the bucket all along.
  const lost = [];
  for (const key of keys) if (!copied[key] && !(await readWhole(bucket, key))) lost.push(key);
  if (lost.length > 0) console.warn(describeLostFiles(lost));
}

export async function copyToPostgres() {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl) throw wrongSettings(['DATABASE_URL: name the database to copy to']);
  if (!existsSync(settings.databaseFile)) {
    throw wrongSettings([`DATA_DIR: there is no office in ${settings.dataDir} to copy`]);
  }
  // What a running server saved after the copy would be left behind.
  holdDataFolder(settings);

  const postgres = await reachDatabase(settings);
  try {
    if (!(await isEmpty(postgres))) {
      throw new Error(
        'DATABASE_URL already holds data. Nothing was changed. Give an empty database.',
      );
    }
    if (settings.s3) await copyFilesToBucket(settings);
    const tallies = await loadPostgres(postgres, settings.databaseFile);
    console.log(`Copied to PostgreSQL (${describeTally(tallies)}). Every count and total agrees.`);
    console.log(`Serve with these settings from now on. ${settings.databaseFile} is unchanged.`);
  } finally {
    await postgres.close();
  }
}

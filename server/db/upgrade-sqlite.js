import { statfsSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { snapshotSqlite } from './sqlite-file.js';

const MEGABYTE = 2 ** 20;
/** The copy, the log of the one transaction, and what the tables may grow by. */
const TIMES_THE_DATABASE = 3;
/** So that the office can work afterwards. */
const SPARE = 50 * MEGABYTE;

/** @param {string} file */
const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size ?? 0;

/** @param {string} databaseFile */
function checkRoom(databaseFile) {
  const folder = path.dirname(databaseFile);
  const { bavail, bsize } = statfsSync(folder);
  const free = bavail * bsize;
  const size = sizeOf(databaseFile) + sizeOf(`${databaseFile}-wal`);
  const needed = TIMES_THE_DATABASE * size + SPARE;
  if (free >= needed) return;
  throw new Error(
    `The upgrade needs ${Math.ceil(needed / MEGABYTE)} MB free in ${folder}, which has ` +
      `${Math.floor(free / MEGABYTE)} MB. Nothing was changed. Free some space, and start again.`,
  );
}

/**
 * Runs an upgrade once there is room for it, and leaves a copy of the old database beside the new.
 * @type {(databaseFile: string, format: string, upgrade: () => Promise<unknown>) => Promise<void>}
 */
export async function upgradeSqlite(databaseFile, format, upgrade) {
  const copy = databaseFile.replace(/\.sqlite$/, `.format-${format}.sqlite`);
  await rm(copy, { force: true });
  checkRoom(databaseFile);
  try {
    await snapshotSqlite(databaseFile, copy);
    await upgrade();
  } catch (error) {
    // The database is as it was, so the copy would only take up room.
    await rm(copy, { force: true });
    throw error;
  }
}

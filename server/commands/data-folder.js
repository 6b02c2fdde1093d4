/** @import { Settings } from '../settings.js' */
import { existsSync, mkdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { lockFile } from '../db/sqlite-file.js';
import { wrongSettings } from '../settings.js';

const DEMO_MARK = 'DEMO.txt';

/** @param {string} folder */
export const markAsDemo = (folder) =>
  writeFile(path.join(folder, DEMO_MARK), 'Made-up data, for `owm demo` only.\n');

/** @param {Settings} settings */
export function refuseDemoFolder({ dataDir }) {
  if (!existsSync(path.join(dataDir, DEMO_MARK))) return;
  throw wrongSettings([
    `DATA_DIR: ${dataDir} holds the demo. An office needs a folder of its own.`,
  ]);
}

/**
 * Keeps other servers and restores out of a data folder that holds the database.
 * @param {Pick<Settings, 'dataDir'>} settings
 */
export function holdDataFolder({ dataDir }) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = lockFile(path.join(dataDir, 'office.lock'));
    if (lock) return lock;
  } catch (error) {
    const { message } = /** @type {Error} */ (error);
    throw wrongSettings([`DATA_DIR: ${dataDir} cannot be written to (${message})`]);
  }
  throw new Error(`Another owm is running on ${dataDir}. Stop it first.`);
}

/** @import { Settings } from '../settings.js' */
import { existsSync, mkdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { wrongSettings } from '../settings.js';

const DEMO_MARK = 'DEMO.txt';

/** A lock that nothing refers to would be collected, and so released. */
const held = new Set();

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
 * Keeps other servers and restores out of a SQLite data folder. The lock is the operating
 * system's, so it ends with the process however that ends.
 * @param {Pick<Settings, 'dataDir'>} settings
 */
export function holdDataFolder({ dataDir }) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = new Sqlite(path.join(dataDir, 'office.lock'), { timeout: 0 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
    held.add(lock);
    return { release: () => held.delete(lock.close()) };
  } catch (error) {
    const { code, message } = /** @type {NodeJS.ErrnoException} */ (error);
    if (code !== 'SQLITE_BUSY') {
      throw wrongSettings([`DATA_DIR: ${dataDir} cannot be written to (${message})`]);
    }
    throw new Error(`Another owm is running on ${dataDir}. Stop it first.`, { cause: error });
  }
}

/** @import { Database } from './db/dialect.js' */
/** @import { Jobs } from './jobs/runner.js' */
/** @import { FileStore } from './outside/file-store.js' */
/** @import { Mailer } from './outside/mail.js' */
/** @import { Settings } from './settings.js' */
import { mkdir } from 'node:fs/promises';
import { loadSecret } from './auth/secret.js';
import { migrate } from './db/migrate.js';
import { reachDatabase } from './db/reach.js';
import { createJobs } from './jobs/runner.js';
import { openFileStore } from './outside/files.js';
import { smtpMailer } from './outside/mail.js';
import { readEpoch } from './restore/epoch.js';

/**
 * What routes, jobs and commands work with.
 * @typedef {object} Context
 * @property {Settings} settings
 * @property {Database} database
 * @property {FileStore} files
 * @property {Mailer} mail
 * @property {Jobs} jobs
 * @property {string} secret
 * @property {number} epoch Changes only at a restore, when no server runs.
 * @property {() => number} now The only clock that rules may read.
 * @property {import('node:https').Agent} [pushAgent] Carries the connections to Firebase.
 */

/**
 * @param {Settings} settings
 * @param {Partial<Pick<Context, 'mail' | 'now' | 'pushAgent'>>} [outside]
 * @returns {Promise<Context>}
 */
export async function openContext(settings, outside = {}) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = await reachDatabase(settings);
  try {
    await migrate(database, settings);
    const files = await openFileStore(settings);
    return {
      settings,
      database,
      files,
      mail: smtpMailer(settings),
      jobs: createJobs(),
      secret: await loadSecret(database, files),
      epoch: await readEpoch(database.db),
      now: Date.now,
      ...outside,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

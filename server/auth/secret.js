/** @import { Settings } from '../settings.js' */
import { createHmac, randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * The key lives outside the database, so that a copy of the database gives away no sign-in code.
 * @param {Settings} settings
 */
export async function loadSecret({ secretKey, dataDir }) {
  if (secretKey) return secretKey;
  const file = path.join(dataDir, 'secret.key');
  const fresh = randomBytes(32).toString('hex');
  await writeFile(file, fresh, { flag: 'wx', mode: 0o600, flush: true }).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  return readFile(file, 'utf8');
}

/** @type {(secret: string, text: string) => string} */
export const keyedHash = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url');

/** @import { Settings } from '../settings.js' */
/** @import { FileStore } from './file-store.js' */
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { diskStore } from './disk.js';

/**
 * Keys are ours and cannot be guessed; no part of one comes from a user.
 * @param {'logos' | 'attachments' | 'exports' | 'secrets' | 'uploads'} folder
 */
export const newFileKey = (folder) => `${folder}/${randomBytes(20).toString('hex')}`;

/** @type {(settings: Settings) => Promise<FileStore>} */
export async function openFileStore({ s3, dataDir }) {
  return s3
    ? (await import('./s3.js')).s3Store(s3, dataDir)
    : diskStore(path.join(dataDir, 'files'));
}

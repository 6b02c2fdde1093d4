/** @import { Readable } from 'node:stream' */
/** @import { Settings } from '../settings.js' */
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { diskStore } from './disk.js';

/**
 * Store a file before the row that names it is committed, and remove it after.
 * @typedef {object} FileStore
 * @property {string} place For messages to the operator.
 * @property {(key: string, content: Buffer | Readable) => Promise<void>} put Resolves once durable.
 * @property {(key: string) => Promise<Readable | undefined>} read
 * @property {(key: string) => Promise<void>} remove Also what a `put` that was cut short left.
 */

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

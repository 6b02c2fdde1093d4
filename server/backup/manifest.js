import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import { diskStore } from '../outside/disk.js';
import { forEachFile, readWhole, sha256 } from './copy-files.js';

export const BACKUP_FORMAT = 1;

const fileKey = z.string().regex(/^[a-z]+\/[0-9a-f]{40}$/);

const manifestSchema = z.object({
  backupFormat: z.literal(BACKUP_FORMAT),
  release: z.string(),
  createdAt: z.iso.datetime(),
  databaseSha256: z.string(),
  tables: z.record(
    z.string(),
    z.object({ rows: z.number(), totals: z.record(z.string(), z.string()) }),
  ),
  files: z.record(fileKey, z.string()),
  /** Named by a record, but already gone from the file store. */
  lostFiles: z.array(fileKey),
});

/** @typedef {z.output<typeof manifestSchema>} Manifest */

/**
 * A backup holds SQLite and plain files, whatever the office runs on, so it restores anywhere.
 * @param {string} folder
 */
export const partsOf = (folder) => ({
  manifestFile: path.join(folder, 'manifest.json'),
  databaseFile: path.join(folder, 'office.sqlite'),
  files: diskStore(path.join(folder, 'files')),
});

/** @param {string} file */
export async function hashFile(file) {
  const digest = createHash('sha256');
  for await (const chunk of createReadStream(file)) digest.update(chunk);
  return digest.digest('hex');
}

/** @param {string} file */
async function readManifest(file) {
  if (!existsSync(file)) throw new Error(`This is not a finished backup: ${file} is missing.`);
  const content = await readFile(file, 'utf8')
    .then(JSON.parse)
    .catch((error) => {
      if (!(error instanceof SyntaxError)) throw error;
    });
  if (content?.backupFormat > BACKUP_FORMAT) {
    throw new Error(`This backup needs release ${content.release} or a later one.`);
  }
  const { data } = manifestSchema.safeParse(content);
  if (!data) throw new Error(`The backup is damaged: ${file} cannot be read.`);
  return data;
}

/**
 * Reads every byte of a backup, and fails unless all is as its manifest says.
 * @param {string} folder
 */
export async function verifyBackup(folder) {
  const { manifestFile, databaseFile, files } = partsOf(folder);
  const manifest = await readManifest(manifestFile);
  /** @param {string} name */
  const damaged = (name) => new Error(`The backup is damaged: ${name} is missing or has changed.`);
  if (!existsSync(databaseFile) || (await hashFile(databaseFile)) !== manifest.databaseSha256) {
    throw damaged(path.basename(databaseFile));
  }
  await forEachFile(Object.keys(manifest.files), async (key) => {
    const content = await readWhole(files, key);
    if (!content || sha256(content) !== manifest.files[key]) throw damaged(`files/${key}`);
  });
  return manifest;
}

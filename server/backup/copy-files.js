/** @import { Db } from '../db/tables.js' */
/** @import { FileStore } from '../outside/file-store.js' */
import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

const AT_ONCE = 8;

/** @param {Buffer} content */
export const sha256 = (content) => hash('sha256', content);

/**
 * The files that the records name. Exports are left out: they last an hour.
 * @param {Db} db
 */
export async function listFileKeys(db) {
  const rows = await db
    .selectFrom('councils')
    .select('logoKey as key')
    .unionAll(db.selectFrom('attachments').select('fileKey as key'))
    .unionAll(db.selectFrom('attachments').select('thumbnailKey as key'))
    .unionAll(db.selectFrom('installation').select('secretKey as key'))
    .execute();
  // A backup can be of a database from before there were held records.
  const tables = await db.introspection.getTables();
  const held = tables.some(({ name }) => name === 'held_entries')
    ? await db.selectFrom('held_entries').select(['fileKey', 'thumbnailKey']).execute()
    : [];
  return [...rows, ...held].flatMap(Object.values).filter(Boolean);
}

/** @type {(store: FileStore, key: string) => Promise<Buffer | undefined>} */
export async function readWhole(store, key) {
  const content = await store.read(key);
  return content && buffer(content);
}

/**
 * Works on a few keys at a time. After a failure, it lets those that have begun end.
 * @type {(keys: string[], work: (key: string) => Promise<unknown>) => Promise<void>}
 */
export async function forEachFile(keys, work) {
  for (let start = 0; start < keys.length; start += AT_ONCE) {
    const outcomes = await Promise.allSettled(keys.slice(start, start + AT_ONCE).map(work));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}

/**
 * Copies the files and reads each back. A key's content never changes, so a file that is already
 * there is left alone, unless it is damaged.
 * @param {FileStore} source
 * @param {FileStore} target
 * @param {string[]} keys
 * @returns {Promise<Record<string, string>>} The SHA-256 of each file that the source had.
 */
export async function copyFiles(source, target, keys) {
  /** @type {Record<string, string>} */
  const hashes = {};
  await forEachFile(keys, async (key) => {
    const content = await readWhole(source, key);
    if (!content) return;
    const isThere = async () => (await readWhole(target, key))?.equals(content);
    if (!(await isThere())) {
      await target.put(key, content);
      if (!(await isThere()))
        throw new Error(`${target.place} did not keep ${key} as it was sent.`);
    }
    hashes[key] = sha256(content);
  });
  return hashes;
}

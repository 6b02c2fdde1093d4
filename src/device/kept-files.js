import { Directory, File, Paths } from 'expo-file-system';
import { OPENED } from './downloads';
import { handOver, safeFileName } from './hand-over';

// The cache folder is left out of the phone's backups, and gives way when the phone is full.
const folder = () => new Directory(Paths.cache, 'kept-documents');

/** @param {string} key */
const handedOver = (key) => new Directory(Paths.cache, OPENED, key);

/** Each kept file's address, by key. */
export async function listKeptFiles() {
  const files = folder().exists ? folder().list() : [];
  return new Map(files.map(({ name, uri }) => [name, uri]));
}

/**
 * A file that a crash cuts short never bears its key.
 * @type {(key: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string) => Promise<void>}
 */
export async function keepFile(key, bytes) {
  folder().create({ idempotent: true });
  const file = new File(folder(), `${key}.part`);
  file.write(bytes);
  await removeKeptFile(key);
  file.rename(key);
}

/** @type {(key: string) => Promise<string | null>} */
export async function readKeptText(key) {
  const file = new File(folder(), key);
  return file.exists ? file.text() : null;
}

/** @param {string} key */
export async function removeKeptFile(key) {
  for (const entry of [new File(folder(), key), handedOver(key)]) {
    if (entry.exists) entry.delete();
  }
}

/**
 * Offers the file to other apps, which go by its name.
 * @param {string} key
 * @param {{ name: string, mimeType: string }} as
 */
export async function handOverKeptFile(key, { name, mimeType }) {
  handedOver(key).create({ idempotent: true, intermediates: true });
  const copy = new File(handedOver(key), safeFileName(name));
  await new File(folder(), key).copy(copy, { overwrite: true });
  await handOver(copy, { name, mimeType });
}

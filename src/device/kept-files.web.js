import { createStore, del, entries, get, set } from 'idb-keyval';

const files = createStore('kept-documents', 'files');

/** @type {Map<string, string>} */
const objectUrls = new Map();

/** @param {string} key */
function forgetUrl(key) {
  URL.revokeObjectURL(objectUrls.get(key) ?? '');
  objectUrls.delete(key);
}

export async function listKeptFiles() {
  /** @type {Map<string, Blob>} */
  const blobs = new Map(await entries(files));
  // Another tab may have removed some.
  for (const key of objectUrls.keys()) if (!blobs.has(key)) forgetUrl(key);
  for (const [key, blob] of blobs) {
    if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
  }
  return new Map(objectUrls);
}

/** @type {(key: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string) => Promise<void>} */
export const keepFile = (key, bytes, type) => set(key, new Blob([bytes], { type }), files);

/** @type {(key: string) => Promise<string | null>} */
export const readKeptText = async (key) => (await get(key, files))?.text() ?? null;

/** @param {string} key */
export async function removeKeptFile(key) {
  await del(key, files);
  forgetUrl(key);
}

/**
 * @param {string} key
 * @param {{ name: string }} as
 */
export async function handOverKeptFile(key, { name }) {
  const href = (await listKeptFiles()).get(key);
  if (!href) throw new Error('The file is no longer kept.');
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

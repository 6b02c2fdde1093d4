import { createStore, del, get, keys, set } from 'idb-keyval';

const photos = createStore('unsent-photos', 'photos');

/** @type {Map<string, string>} */
const objectUrls = new Map();

/**
 * @param {string} id
 * @param {string} uri
 */
export async function savePhotoFile(id, uri) {
  await set(id, await (await fetch(uri)).blob(), photos);
}

/** @param {string} id */
export async function photoFileUri(id) {
  /** @type {Blob | undefined} */
  const blob = await get(id, photos);
  if (!blob) return null;
  const url = objectUrls.get(id) ?? URL.createObjectURL(blob);
  objectUrls.set(id, url);
  return url;
}

/** @param {string} id */
export async function removePhotoFile(id) {
  await del(id, photos);
  URL.revokeObjectURL(objectUrls.get(id) ?? '');
  objectUrls.delete(id);
}

/** @returns {Promise<string[]>} */
export const listPhotoFiles = () => keys(photos);

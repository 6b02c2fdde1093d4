import { Directory, File, Paths } from 'expo-file-system';

// Pickers leave their files in the cache folder, which the system empties at will.
const folder = () => new Directory(Paths.document, 'unsent-photos');

/** @param {string} id */
const fileOf = (id) => new File(folder(), `${id}.jpg`);

/**
 * @param {string} id
 * @param {string} uri
 */
export async function savePhotoFile(id, uri) {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(id));
}

/**
 * Looked up each time, because iOS moves the app's folder on every update.
 * @param {string} id
 */
export async function photoFileUri(id) {
  const file = fileOf(id);
  return file.exists ? file.uri : null;
}

/** @param {string} id */
export async function removePhotoFile(id) {
  const file = fileOf(id);
  if (file.exists) file.delete();
}

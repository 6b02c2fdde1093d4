import { Directory, File, Paths } from 'expo-file-system';

// Pickers leave their files in the cache folder, which the system empties at will.
// app.config.js keeps this one out of the phone's backups.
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

/** The ids of all the kept photos. */
export async function listPhotoFiles() {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name }) => name.replace(/\.jpg$/, ''));
}

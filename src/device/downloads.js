import { Directory, File, Paths } from 'expo-file-system';
import { handOver, safeFileName } from './hand-over';

/** @typedef {{ url: string, headers?: Record<string, string>, name: string, mimeType: string }} Download */

const DOWNLOADS = 'downloads';
/** The copies of kept files that were offered to other apps. */
export const OPENED = 'opened-documents';
/** Where the pickers leave their copies of what was chosen. */
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** @param {string} name */
function downloadNamed(name) {
  const folder = new Directory(Paths.cache, DOWNLOADS);
  folder.create({ idempotent: true });
  return new File(folder, safeFileName(name));
}

/**
 * Fetches a file of any size and hands it to another app. On Android the library gives up after ten
 * silent seconds, so it is not for a file that the server may be slow to make.
 * @param {Download} download
 */
export async function handOverDownload({ url, headers, name, mimeType }) {
  const target = downloadNamed(name);
  await File.downloadFileAsync(url, target, { headers, idempotent: true });
  await handOver(target, { name, mimeType });
}

/** @type {(bytes: Uint8Array<ArrayBuffer>, as: { name: string, mimeType: string }) => Promise<void>} */
export async function handOverBytes(bytes, { name, mimeType }) {
  const target = downloadNamed(name);
  target.write(bytes);
  await handOver(target, { name, mimeType });
}

/** Removes what was downloaded or picked. Unsent photos are kept elsewhere. */
export function clearDownloads() {
  for (const name of [DOWNLOADS, OPENED, ...PICKER_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

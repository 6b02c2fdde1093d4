import { Directory, File, Paths } from 'expo-file-system';
import { handOver, safeFileName } from './hand-over';

/** @typedef {{ url: string, headers?: Record<string, string>, name: string, mimeType: string }} Download */

const DOWNLOADS = 'downloads';
/** The copies of kept files that were offered to other apps. */
export const OPENED = 'opened-documents';
/** Where the pickers leave their copies of what was chosen. */
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** Only the library's message tells how the server answered. @param {Error} error */
function throwWithStatus(error) {
  const status = /response has status:? (\d+)/.exec(error.message)?.[1];
  throw status ? Object.assign(error, { status: Number(status) }) : error;
}

/**
 * Fetches a file and hands it to another app. The server's refusal has its HTTP `status`.
 * @param {Download} download
 */
export async function handOverDownload({ url, headers, name, mimeType }) {
  const folder = new Directory(Paths.cache, DOWNLOADS);
  folder.create({ idempotent: true });
  const target = new File(folder, safeFileName(name));
  await File.downloadFileAsync(url, target, { headers, idempotent: true }).catch(throwWithStatus);
  await handOver(target, { name, mimeType });
}

/** Removes what was downloaded or picked. Unsent photos are kept elsewhere. */
export function clearDownloads() {
  for (const name of [DOWNLOADS, OPENED, ...PICKER_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

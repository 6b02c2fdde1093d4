import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @typedef {{ url: string, headers?: Record<string, string>, name: string, mimeType: string }} Download */

const DOWNLOADS = 'downloads';
/** The copies of kept files that were offered to other apps. */
export const OPENED = 'opened-documents';
/** Where the pickers leave their copies of what was chosen. */
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** @param {string} name */
export const safeFileName = (name) => name.replace(/[\\/:*?"<>|#%]/g, '_');

/**
 * Fetches a file and hands it to the person through the share sheet.
 * @param {Download} download
 */
export async function handOverDownload({ url, headers, name, mimeType }) {
  const folder = new Directory(Paths.cache, DOWNLOADS);
  folder.create({ idempotent: true });
  const target = new File(folder, safeFileName(name));
  const { uri } = await File.downloadFileAsync(url, target, { headers, idempotent: true });
  await shareAsync(uri, { mimeType, dialogTitle: name });
}

/** Removes what was downloaded or picked. Unsent photos are kept elsewhere. */
export function clearDownloads() {
  for (const name of [DOWNLOADS, OPENED, ...PICKER_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

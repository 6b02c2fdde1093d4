/** @import { File } from 'expo-file-system' */
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { reportAs } from './report-error.js';

/** What cannot stand in a path, and what expo-file-system leaves unescaped though Android refuses it. */
const UNSAFE = /[\p{Cc}\\/:*?"<>|#%[\]^]|^\./gu;
/** File systems take 255. */
const MOST_BYTES = 240;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** @param {string} name */
export function safeFileName(name) {
  const safe = name.trim().replace(UNSAFE, '_');
  const extension = /\.\w{1,5}$/.exec(safe)?.[0] ?? '';
  const letters = Array.from(safe.slice(0, safe.length - extension.length));
  while (new TextEncoder().encode(letters.join('')).length > MOST_BYTES) letters.pop();
  return letters.join('') + extension;
}

/**
 * Gives a file to another app. iOS's share sheet can show a PDF; Android's can only send it, so
 * there a viewer opens it, if the phone has one.
 * @param {File} file
 * @param {{ name: string, mimeType: string }} as
 */
export async function handOver(file, { name, mimeType }) {
  if (Platform.OS === 'android' && mimeType === 'application/pdf') {
    const viewed = await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(reportAs('file.view'));
    if (viewed) return;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

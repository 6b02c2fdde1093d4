/** @import { LocalFile } from './local-file' */
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/** @typedef {LocalFile & { size?: number, isUnreadable?: boolean }} PickedFile */

// Android's providers give a CSV one of half a dozen types, so any file may be chosen on a phone.
const SPREADSHEETS =
  Platform.OS === 'web' ? ['.csv', '.tsv', '.txt', '.xlsx', '.xlsm', '.xls', '.ods'] : ['*/*'];

/**
 * @param {string[]} type
 * @param {boolean} multiple
 * @returns {Promise<PickedFile[]>}
 */
async function pick(type, multiple) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
    uri,
    name,
    size,
    mimeType: mimeType || 'application/octet-stream',
  }));
}

export const choosePictureFiles = () => pick(['image/*'], true);

export const choosePdfs = () => pick(['application/pdf'], true);

export const chooseSpreadsheet = async () => (await pick(SPREADSHEETS, false)).at(0);

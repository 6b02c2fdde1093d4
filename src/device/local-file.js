import { File } from 'expo-file-system';

/** @typedef {{uri: string, name: string, mimeType: string}} LocalFile */

/**
 * Bytes, not a Blob: React Native cannot make one from a part of a file.
 * @param {string} uri
 */
export const readBytes = (uri) => new File(uri).arrayBuffer();

/** @typedef {{uri: string, name: string, mimeType: string}} LocalFile */

/**
 * A multipart body with the one field `file`. React Native streams it from disk.
 * @param {LocalFile} file
 */
export async function fileForm({ uri, name, mimeType }) {
  const form = new FormData();
  /** @type {unknown} React Native takes this shape where the web takes a Blob. */
  const part = { uri, name, type: mimeType };
  form.append('file', /** @type {Blob} */ (part));
  return form;
}

/** @import { LocalFile } from './file-form' */

/**
 * A multipart body with the one field `file`.
 * @param {LocalFile} file its `uri` is a blob: or data: address
 */
export async function fileForm({ uri, name }) {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}

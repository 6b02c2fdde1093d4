/** @import { Download } from './downloads' */

/** @type {string[]} */
const objectUrls = [];

/** @type {(blob: Blob, name: string) => void} */
function save(blob, name) {
  const href = URL.createObjectURL(blob);
  objectUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/**
 * Fetches a file and saves it as a browser download. A plain link could not carry the headers.
 * @param {Download} download
 */
export async function handOverDownload({ url, headers, name }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download was answered with ${response.status}.`);
  save(await response.blob(), name);
}

/** @type {typeof import('./downloads').handOverBytes} */
export const handOverBytes = async (bytes, { name, mimeType }) =>
  save(new Blob([bytes], { type: mimeType }), name);

export function clearDownloads() {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

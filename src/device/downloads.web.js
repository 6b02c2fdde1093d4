/** @import { Download } from './downloads' */

/** @type {string[]} */
const objectUrls = [];

/**
 * Fetches a file and saves it as a browser download. A plain link could not carry the headers.
 * @param {Download} download
 */
export async function handOverDownload({ url, headers, name }) {
  const response = await fetch(url, { headers });
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error(`The download was answered with ${status}.`), { status });
  const href = URL.createObjectURL(await response.blob());
  objectUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function clearDownloads() {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

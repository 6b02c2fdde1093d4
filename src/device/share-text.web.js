/** @type {typeof import('./share-text.js').shareTextFile} */
export async function shareTextFile(name, text) {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

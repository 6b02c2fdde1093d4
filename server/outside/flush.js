import { open } from 'node:fs/promises';

/**
 * Waits until a file is on the disk. A new name is durable only once its folder is flushed too.
 * @param {string} fileOrFolder
 */
export async function flush(fileOrFolder) {
  // Windows flushes neither a folder nor a file that is open for reading.
  if (process.platform === 'win32') return;
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}
